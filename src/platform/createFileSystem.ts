import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  ExternalStorageDirectoryPath,
  mkdir,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { FileError } from '../services/FileError';
import type { DirectoryEntry, FileSystem } from '../services/FileSystem';
import type { Spec } from './NativeDeviceBridge';
import { throwFileError, toFileError } from './toFileError';
import { toFileUri } from './toFileUri';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  if (!(await exists(path))) {
    return [];
  }
  return (await readDir(path)).map(entry => ({
    name: entry.name,
    path: entry.path,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.size,
    modifiedAt: entry.mtime?.getTime() ?? 0,
  }));
}

async function getFileSize(path: string): Promise<number | null> {
  try {
    return (await stat(path)).size;
  } catch (error) {
    return toFileError(error).code === 'notFound' ? null : throwFileError(error);
  }
}

async function deletePath(path: string): Promise<void> {
  if (!(await exists(path))) {
    return;
  }
  await unlink(path);
  // `unlink` also resolves when Android refuses the deletion.
  if (await exists(path)) {
    throw new FileError('accessDenied', `Could not delete ${path}`);
  }
}

/**
 * react-native-fs takes plain paths and encodes them itself; it does not decode a `file://` URI. It
 * reads a colon in a path as the end of a URI scheme, so no file name may contain one.
 */
export function createFileSystem(nativeBridge: Pick<Spec, 'deleteDocument'>): FileSystem {
  return {
    directories: {
      cache: CachesDirectoryPath,
      iconCache: `${CachesDirectoryPath}/icons`,
      data: DocumentDirectoryPath,
      backups: `${ExternalStorageDirectoryPath}/Documents/Kitscope`,
    },
    createDirectory: path => mkdir(path).catch(throwFileError),
    listDirectory: path => listDirectory(path).catch(throwFileError),
    getFileSize,
    copyFile: (source, destinationPath) => copyFile(source, destinationPath).catch(throwFileError),
    deleteFile(location) {
      const isDocument = location.startsWith('content://');
      const deletion = isDocument ? nativeBridge.deleteDocument(location) : deletePath(location);
      return deletion.catch(throwFileError);
    },
    readTextFile: path => readFile(path, 'utf8').catch(throwFileError),
    writeTextFile: (path, text) => writeFile(path, text, 'utf8').catch(throwFileError),
    getImageUri: toFileUri,
  };
}
