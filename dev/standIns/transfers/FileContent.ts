export interface FileContent {
  bytes: Uint8Array;
  /** The reported length. It exceeds `bytes.length` for a file that is too large to hold. */
  sizeBytes: number;
  /** For an archive of such files, the reported length of each entry. */
  entrySizes?: Record<string, number>;
}

export function toContent(bytes: Uint8Array): FileContent {
  return { bytes, sizeBytes: bytes.length };
}

/** The first `sizeBytes` of `content`, as an interrupted write leaves them. */
export function truncateContent(content: FileContent, sizeBytes: number): FileContent {
  const byteCount = Math.floor((content.bytes.length * sizeBytes) / content.sizeBytes);
  return { bytes: content.bytes.slice(0, byteCount), sizeBytes };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
