const FILE_SCHEME = 'file://';

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}
