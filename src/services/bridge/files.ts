import type { FileLocation } from '../FileSystem';

export interface ArchiveEntry {
  /** Untrusted text: never use it as a path. */
  name: string;
  /** The declared uncompressed size. */
  sizeBytes: number;
}

export type ArchiveListing =
  | { status: 'ok'; entries: ArchiveEntry[] }
  /** The file does not start with a ZIP signature. */
  | { status: 'notArchive' }
  /** The file starts like a ZIP archive, but its central directory is missing or invalid. */
  | { status: 'damaged' }
  | { status: 'encrypted' }
  | { status: 'tooManyEntries'; entryCount: number };

export interface DocumentInfo {
  name: string | null;
  sizeBytes: number | null;
}

/** Every method that takes a file rejects with a `FileError`. */
export interface FileBridge {
  /** Resolves to the SHA-256 of the file as 64 lower-case hexadecimal digits. */
  hashFile(location: FileLocation): Promise<string>;
  /** Flushes the file at `path` to the storage medium. */
  syncFile(path: string): Promise<void>;
  /** Renames within one directory. Rejects with code `exists` when `destinationPath` is taken. */
  renameFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** The bytes that Kitscope can write on the volume of `directoryPath`, which need not exist. */
  getFreeSpace(directoryPath: string): Promise<number>;
  /** Resolves to null when the document is deleted or its grant is revoked. */
  getDocumentInfo(uri: string): Promise<DocumentInfo | null>;
  /**
   * Lists the files of a ZIP archive from its central directory. An APK (an archive with
   * `AndroidManifest.xml` at its root) is exempt from `maxEntryCount` and lists only that entry.
   */
  listArchiveEntries(archivePath: string, maxEntryCount: number): Promise<ArchiveListing>;
  /** Rejects with code `damaged` when the data differs from the entry's declared size or CRC. */
  extractArchiveEntry(
    archivePath: string,
    entryName: string,
    destinationPath: string,
  ): Promise<void>;
}
