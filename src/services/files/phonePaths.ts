/** A name can hold `%`, `#` and spaces, so every crossing between a path and a URI is explicit. */
export const encodePath = (path: string): string =>
  path.split('/').map(encodeURIComponent).join('/');

export const withoutScheme = (uri: string): string => uri.replace(/^file:\/\//, '');

export const uriOf = (path: string): string => `file://${encodePath(path)}`;

export const pathOf = (uri: string): string => decodeURIComponent(withoutScheme(uri));
