export type FileErrorCode = 'notFound' | 'accessDenied' | 'noSpace' | 'exists' | 'damaged' | 'io';

/** The rejection of every file operation in `FileSystem`, `Archiver` and `DeviceBridge`. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string) {
    super(message);
    this.name = 'FileError';
    this.code = code;
  }
}
