/** Android decodes a URI's path, and reads an unencoded `#` or `?` as the end of the path. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
