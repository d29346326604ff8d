export interface Archiver {
  /**
   * Writes a ZIP archive without compression. Each source becomes a root entry under its file name.
   * `destinationPath` must not exist. Rejects with a `FileError` and can leave a partial file.
   */
  createArchive(sourcePaths: string[], destinationPath: string): Promise<void>;
}
