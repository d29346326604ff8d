/** An absolute path, or a `content://` URI. */
export type FileLocation = string;

export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface Directories {
  /** Private; Android may clear it. Only files below it can be shared. */
  cache: string;
  /** `<cache>/icons`, where `DeviceBridge` writes app icons. */
  iconCache: string;
  /** Private; kept until Kitscope is uninstalled. */
  data: string;
  /** `Documents/Kitscope` on shared storage. Only files that this installation wrote are listed. */
  backups: string;
}

/** Every asynchronous method rejects with a `FileError`. */
export interface FileSystem {
  directories: Directories;
  /** Creates missing parent directories too. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to an empty array when the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Resolves to null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Overwrites the destination, cannot be cancelled, and leaves a partial file on failure. */
  copyFile(source: FileLocation, destinationPath: string): Promise<void>;
  /**
   * Deletes a file, a document or a directory tree. Resolves when it does not exist. Rejects with
   * code `accessDenied` for a document whose grant is revoked.
   */
  deleteFile(location: FileLocation): Promise<void>;
  readTextFile(path: string): Promise<string>;
  /** Writes UTF-8. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** The URI with which `Image` loads the file at `path`. */
  getImageUri(path: string): string;
}
