/** The browser app is served by its own server. */
export const serverUrl = (): string => window.location.origin;
