import { strToU8 } from 'fflate';
import { FileError } from '../../../src/services/FileError';
import { sumBy } from '../../../src/utils/sumBy';
import { waitForDelay } from '../waitForDelay';
import { type FileContent, getFileName, getParentPath, truncateContent } from './FileContent';

export const SHARED_STORAGE_PATH = '/storage/emulated/0';

const WRITE_INTERVAL_MS = 100;
const MAX_NAME_BYTES = 255;

interface StoredFile {
  content: FileContent;
  modifiedAt: number;
  /** False for a file of another app or installation: it is unlisted, but blocks its name. */
  isOwned: boolean;
  isSynced: boolean;
}

/** The phone's storage: files, directories, free space and write speed. */
export function createFakeVolume() {
  const files = new Map<string, StoredFile>();
  const directories = new Set<string>();
  const state = { capacityBytes: 41_000_000_000, bytesPerSecond: Infinity };

  const getUsedSpace = () => sumBy([...files.values()], file => file.content.sizeBytes);
  const getFreeSpace = () => Math.max(state.capacityBytes - getUsedSpace(), 0);

  function createDirectory(path: string): void {
    for (let current = path; current !== ''; current = getParentPath(current)) {
      directories.add(current);
    }
  }

  /** Stores a file at once, with its parent directories and regardless of free space. */
  function putFile(path: string, content: FileContent, isOwned = true): void {
    createDirectory(getParentPath(path));
    files.set(path, { content, modifiedAt: Date.now(), isOwned, isSynced: true });
  }

  function getOwnedFile(path: string): StoredFile {
    const file = files.get(path);
    if (!file) {
      throw new FileError('notFound', `${path} (No such file or directory)`);
    }
    if (!file.isOwned) {
      throw new FileError('accessDenied', `${path} (Permission denied)`);
    }
    return file;
  }

  function requireWritablePath(path: string): void {
    if (!directories.has(getParentPath(path))) {
      throw new FileError('notFound', `${path} (No such file or directory)`);
    }
    if (path.includes(':') || strToU8(getFileName(path)).length > MAX_NAME_BYTES) {
      throw new FileError('io', `${path} (Invalid file name)`);
    }
    if (files.get(path)?.isOwned === false) {
      throw new FileError('accessDenied', `${path} (Permission denied)`);
    }
  }

  /** Grows the file at `state.bytesPerSecond`. A full volume leaves a partial file. */
  async function streamFile(path: string, content: FileContent): Promise<void> {
    requireWritablePath(path);
    const file = {
      content: truncateContent(content, 0),
      modifiedAt: Date.now(),
      isOwned: true,
      isSynced: false,
    };
    files.set(path, file);
    while (file.content.sizeBytes < content.sizeBytes) {
      await waitForDelay(state.bytesPerSecond === Infinity ? 0 : WRITE_INTERVAL_MS);
      const chunkBytes = Math.min(
        Math.ceil((state.bytesPerSecond * WRITE_INTERVAL_MS) / 1000),
        content.sizeBytes - file.content.sizeBytes,
      );
      const writtenBytes = Math.min(chunkBytes, getFreeSpace());
      file.content = truncateContent(content, file.content.sizeBytes + writtenBytes);
      if (writtenBytes < chunkBytes) {
        throw new FileError('noSpace', `write failed for ${path} (No space left on device)`);
      }
    }
    file.content = content;
  }

  function renameFile(sourcePath: string, destinationPath: string): void {
    const file = getOwnedFile(sourcePath);
    if (files.has(destinationPath)) {
      throw new FileError('exists', `${destinationPath} (File exists)`);
    }
    requireWritablePath(destinationPath);
    files.delete(sourcePath);
    files.set(destinationPath, file);
  }

  /** Removes the file or the directory tree at `path`, whoever owns it. */
  function removePath(path: string): void {
    const isRemoved = (candidate: string) => candidate === path || candidate.startsWith(`${path}/`);
    [...files.keys()].filter(isRemoved).forEach(candidate => files.delete(candidate));
    [...directories].filter(isRemoved).forEach(candidate => directories.delete(candidate));
  }

  /** Drops the second half of every file that was written and not synced. */
  function losePower(): void {
    for (const file of [...files.values()].filter(({ isSynced }) => !isSynced)) {
      file.content = truncateContent(file.content, Math.floor(file.content.sizeBytes / 2));
    }
  }

  return {
    state,
    files,
    directories,
    createDirectory,
    putFile,
    getOwnedFile,
    streamFile,
    renameFile,
    removePath,
    losePower,
    getFreeSpace,
    setFreeSpace(freeBytes: number): void {
      state.capacityBytes = getUsedSpace() + freeBytes;
    },
    /** The paths of all files at any depth below `directoryPath`. */
    listPaths: (directoryPath: string) =>
      [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`)),
  };
}
