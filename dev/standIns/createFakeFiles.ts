import { fromByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { FileError } from '../../src/services/FileError';
import type { DirectoryEntry, FileLocation, FileSystem } from '../../src/services/FileSystem';
import { createFakeVolume, SHARED_STORAGE_PATH } from './transfers/createFakeVolume';
import { type FileContent, getFileName, getParentPath, toContent } from './transfers/FileContent';

const PRIVATE_STORAGE_PATH = '/data/user/0/app.kitscope';
const DOCUMENT_URI_PREFIX = 'content://com.android.externalstorage.documents/document/';

const DIRECTORIES = {
  cache: `${PRIVATE_STORAGE_PATH}/cache`,
  iconCache: `${PRIVATE_STORAGE_PATH}/cache/icons`,
  data: `${PRIVATE_STORAGE_PATH}/files`,
  backups: `${SHARED_STORAGE_PATH}/Documents/Kitscope`,
};

export type FakeFiles = ReturnType<typeof createFakeFiles>;

export function createFakeFiles() {
  const volume = createFakeVolume();
  /** The path behind each `content://` URI that Kitscope may open. */
  const grants = new Map<string, string>();
  let readInstalledApk: (path: string) => FileContent | undefined = () => undefined;

  function readContent(location: FileLocation): FileContent {
    if (!location.startsWith('content://')) {
      return readInstalledApk(location) ?? volume.getOwnedFile(location).content;
    }
    const path = grants.get(location);
    if (path === undefined) {
      throw new FileError('accessDenied', `Permission Denial: reading ${location}`);
    }
    const file = volume.files.get(path);
    if (!file) {
      throw new FileError('notFound', `The provider does not know ${location}`);
    }
    return file.content;
  }

  function toDirectoryEntry(path: string): DirectoryEntry {
    const file = volume.files.get(path);
    return {
      name: getFileName(path),
      path,
      isDirectory: !file,
      sizeBytes: file?.content.sizeBytes ?? 4096,
      modifiedAt: file?.modifiedAt ?? 0,
    };
  }

  const fileSystem: FileSystem = {
    directories: DIRECTORIES,
    createDirectory: async path => volume.createDirectory(path),
    listDirectory: async directoryPath =>
      [...volume.directories, ...volume.files.keys()]
        .filter(path => getParentPath(path) === directoryPath)
        .filter(path => volume.files.get(path)?.isOwned !== false)
        .map(toDirectoryEntry),
    getFileSize: async path => volume.files.get(path)?.content.sizeBytes ?? null,
    copyFile: async (source, destination) => volume.streamFile(destination, readContent(source)),
    async deleteFile(location) {
      const isRevoked = location.startsWith('content://') && !grants.has(location);
      if (isRevoked || volume.files.get(location)?.isOwned === false) {
        throw new FileError('accessDenied', `Could not delete ${location}`);
      }
      volume.removePath(grants.get(location) ?? location);
    },
    readTextFile: async path => strFromU8(readContent(path).bytes),
    writeTextFile: async (path, text) => volume.streamFile(path, toContent(strToU8(text))),
    getImageUri: path =>
      `data:image/png;base64,${fromByteArray(volume.files.get(path)?.content.bytes ?? new Uint8Array())}`,
  };

  volume.createDirectory(DIRECTORIES.cache);
  volume.createDirectory(DIRECTORIES.data);
  return {
    fileSystem,
    volume,
    grants,
    readContent,
    readFile: (location: FileLocation) => readContent(location).bytes,
    writeFile: (path: string, bytes: Uint8Array) => volume.putFile(path, toContent(bytes)),
    /** Makes the APK files of installed apps readable, without storing them. */
    mountInstalledApks(readApk: typeof readInstalledApk): void {
      readInstalledApk = readApk;
    },
    /** Gives Kitscope access to the file at `path` and returns its `content://` URI. */
    grantDocument(path: string): string {
      const uri = DOCUMENT_URI_PREFIX + encodeURIComponent(path);
      grants.set(uri, path);
      return uri;
    },
    /** Saves a file of another app in the download directory and returns its path. */
    addDownload(name: string, content: FileContent): string {
      const path = `${SHARED_STORAGE_PATH}/Download/${name}`;
      volume.putFile(path, content, false);
      return path;
    },
    /** Inverts one byte in the middle of the file at `path`, which keeps its length. */
    flipByte(path: string): void {
      const content = readContent(path);
      const middleIndex = Math.floor(content.bytes.length / 2);
      const bytes = content.bytes.map((byte, index) => (index === middleIndex ? 255 - byte : byte));
      volume.putFile(path, { ...content, bytes });
    },
    /** Erases the private files and the grants, and disowns the files on shared storage. */
    reinstallKitscope(): void {
      volume.listPaths(PRIVATE_STORAGE_PATH).forEach(volume.removePath);
      volume.files.forEach(file => (file.isOwned = false));
      grants.clear();
    },
  };
}
