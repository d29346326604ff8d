import type { DirectoryEntry, FileSystem } from '../../services/FileSystem';
import { sumBy } from '../../utils/sumBy';

export const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

/** `retained` files outlive their operation and the process; `temporary` files do not. */
type Lifetime = 'retained' | 'temporary';

export interface CacheDirectory {
  path: string;
  /** Ends the use of the directory and leaves its files to expire. */
  release(): void;
  /** Never rejects: a later cleanup deletes what this call could not. */
  remove(): Promise<void>;
}

export type TransferCache = ReturnType<typeof createTransferCache>;

/** Gives each operation its own directory, `<cache>/<lifetime>/<creation time>-<number>`. */
export function createTransferCache(fileSystem: FileSystem) {
  const pathsInUse = new Set<string>();
  let directoryCount = 0;

  const getRootPath = (lifetime: Lifetime) => `${fileSystem.directories.cache}/${lifetime}`;
  const listEntries = (lifetime: Lifetime) => fileSystem.listDirectory(getRootPath(lifetime));

  /** Marks the directory at `path` as in use, which protects it from every cleanup. */
  function acquireDirectory(path: string): CacheDirectory {
    pathsInUse.add(path);
    function releaseDirectory(): void {
      pathsInUse.delete(path);
    }
    return {
      path,
      release: releaseDirectory,
      remove: () => fileSystem.deleteFile(path).then(releaseDirectory, releaseDirectory),
    };
  }

  async function createDirectory(lifetime: Lifetime): Promise<CacheDirectory> {
    const path = `${getRootPath(lifetime)}/${Date.now()}-${++directoryCount}`;
    const directory = acquireDirectory(path);
    await fileSystem.createDirectory(path);
    return directory;
  }

  async function runInTemporaryDirectory<Result>(
    runTask: (directoryPath: string) => Promise<Result>,
  ): Promise<Result> {
    const directory = await createDirectory('temporary');
    return runTask(directory.path).finally(directory.remove);
  }

  async function deleteUnused(entries: DirectoryEntry[]): Promise<void> {
    for (const { path } of entries) {
      if (!pathsInUse.has(path)) {
        await fileSystem.deleteFile(path);
      }
    }
  }

  async function deleteExpired(): Promise<void> {
    // A creation time far in the future comes from a clock that was set back since.
    const isExpired = ({ name }: DirectoryEntry) =>
      Math.abs(Date.now() - parseInt(name, 10)) >= CACHE_LIFETIME_MS;
    await deleteUnused(await listEntries('temporary'));
    await deleteUnused((await listEntries('retained')).filter(isExpired));
  }

  async function measureDirectory(path: string): Promise<number> {
    const entries = await fileSystem.listDirectory(path);
    const sizes = await Promise.all(
      entries.map(entry => (entry.isDirectory ? measureDirectory(entry.path) : entry.sizeBytes)),
    );
    return sumBy(sizes, size => size);
  }

  async function measureCache() {
    const retainedBytes = await measureDirectory(getRootPath('retained'));
    const temporaryBytes = await measureDirectory(getRootPath('temporary'));
    const iconBytes = await measureDirectory(fileSystem.directories.iconCache);
    return { retainedBytes, totalBytes: retainedBytes + temporaryBytes + iconBytes };
  }

  async function clearCache(): Promise<{ hasSkippedFiles: boolean }> {
    const entries = [...(await listEntries('temporary')), ...(await listEntries('retained'))];
    await deleteUnused(entries);
    await fileSystem.deleteFile(fileSystem.directories.iconCache);
    return { hasSkippedFiles: entries.some(({ path }) => pathsInUse.has(path)) };
  }

  return {
    acquireDirectory,
    createDirectory,
    runInTemporaryDirectory,
    deleteExpired,
    measureCache,
    clearCache,
  };
}
