/** Converts between file URIs, which are percent-encoded, and the paths that react-native-fs takes. */

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/*/, '/'));
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
