import { fromByteArray } from 'base64-js';
import type { FileSystem } from '../../src/services/FileSystem';

export type FakeFiles = ReturnType<typeof createFakeFiles>;

export function createFakeFiles() {
  const contents = new Map<string, Uint8Array>();
  const fileSystem = {
    directories: {
      cache: '/data/user/0/app.kitscope/cache',
      iconCache: '/data/user/0/app.kitscope/cache/icons',
      data: '/data/user/0/app.kitscope/files',
      backups: '/storage/emulated/0/Documents/Kitscope',
    },
    getImageUri: (path: string) =>
      `data:image/png;base64,${fromByteArray(contents.get(path) ?? new Uint8Array())}`,
  } as FileSystem;
  return {
    fileSystem,
    writeFile: (path: string, bytes: Uint8Array) => contents.set(path, bytes),
  };
}
