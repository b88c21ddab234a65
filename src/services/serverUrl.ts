/** The server that this build talks to, without a closing slash. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the school's server, and build again.");
  return url.replace(/\/+$/, '');
}
