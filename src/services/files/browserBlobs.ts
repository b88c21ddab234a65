/** The files that this page holds in memory, by their `blob:` address. */
export const browserBlobs = new Map<string, Blob>();

export function holdBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  browserBlobs.set(uri, blob);
  return uri;
}

export function releaseBlob(uri: string): void {
  URL.revokeObjectURL(uri);
  browserBlobs.delete(uri);
}
