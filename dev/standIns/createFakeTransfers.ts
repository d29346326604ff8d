import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { Archiver } from '../../src/services/Archiver';
import type { FileBridge } from '../../src/services/bridge/files';
import { FileError } from '../../src/services/FileError';
import { createSampleApks } from '../sampleData/sampleApks';
import type { FakeFiles } from './createFakeFiles';
import type { FakePackages } from './createFakePackages';
import type { FakeSystemUi } from './createFakeSystemUi';
import { createFakeDocuments } from './transfers/createFakeDocuments';
import { createFakeInstaller } from './transfers/createFakeInstaller';
import { createFakeShareSheet } from './transfers/createFakeShareSheet';
import { getFileName } from './transfers/FileContent';
import { createZip, listZipEntries, readZipEntry } from './transfers/zipArchives';

function createFileBridge({ volume, grants, readContent, readFile }: FakeFiles): FileBridge {
  return {
    hashFile: async location => bytesToHex(sha256(readFile(location))),
    async syncFile(path) {
      volume.getOwnedFile(path).isSynced = true;
    },
    renameFile: async (source, destination) => volume.renameFile(source, destination),
    getFreeSpace: async () => volume.getFreeSpace(),
    async getDocumentInfo(uri) {
      const path = grants.get(uri) ?? '';
      const file = volume.files.get(path);
      return file ? { name: getFileName(path), sizeBytes: file.content.sizeBytes } : null;
    },
    listArchiveEntries: async (path, maxCount) => listZipEntries(readContent(path), maxCount),
    extractArchiveEntry: async (path, entryName, destinationPath) =>
      volume.streamFile(destinationPath, readZipEntry(readContent(path), entryName)),
  };
}

function createArchiver({ volume, readContent }: FakeFiles): Archiver {
  return {
    async createArchive(sourcePaths, destinationPath) {
      if (volume.files.has(destinationPath)) {
        throw new FileError('exists', `The library would append to ${destinationPath}`);
      }
      const entries = sourcePaths.map(path => [getFileName(path), readContent(path)]);
      await volume.streamFile(destinationPath, createZip(Object.fromEntries(entries)));
    },
  };
}

export function createFakeTransfers(
  systemUi: FakeSystemUi,
  files: FakeFiles,
  packages: FakePackages,
) {
  const installer = createFakeInstaller(systemUi, files, packages);
  const shareSheet = createFakeShareSheet(systemUi, files);
  const { documentPicker, incomingFiles, ...documents } = createFakeDocuments(systemUi, files);

  files.mountInstalledApks(path => {
    const app = packages.listApps().find(({ apkPaths }) => apkPaths.includes(path));
    if (app?.isReadable === false) {
      throw new FileError('accessDenied', `${path} (Permission denied)`);
    }
    return app && createSampleApks(app)[getFileName(path)];
  });

  return {
    bridge: { ...createFileBridge(files), ...installer.bridge },
    services: {
      archiver: createArchiver(files),
      documentPicker,
      incomingFiles,
      shareSheet: shareSheet.service,
    },
    installer: installer.state,
    shareSheet: shareSheet.state,
    ...documents,
  };
}
