import type { DocumentPicker, PickedDocument } from '../../../src/services/DocumentPicker';
import type { IncomingFiles } from '../../../src/services/IncomingFiles';
import { createEmitter } from '../createEmitter';
import type { FakeFiles } from '../createFakeFiles';
import type { FakeSystemUi } from '../createFakeSystemUi';
import { SHARED_STORAGE_PATH } from './createFakeVolume';
import { getFileName } from './FileContent';
import { showSystemPage } from './showSystemPage';

/** The system picker over shared storage, and "Open with". */
export function createFakeDocuments(systemUi: FakeSystemUi, files: FakeFiles) {
  const openedUris = createEmitter<[string]>();
  let launchUri: string | null = null;
  let isPicking = false;

  async function pickDocuments(allowsMany: boolean): Promise<PickedDocument[]> {
    if (isPicking) {
      return [];
    }
    isPicking = true;
    const paths = files.volume.listPaths(SHARED_STORAGE_PATH);
    const pickedPaths = await showSystemPage<string[]>(
      systemUi,
      { title: 'Choose a file' },
      {
        ...Object.fromEntries(paths.map(path => [getFileName(path), [path]])),
        ...(allowsMany && { 'Select all': paths }),
        Cancel: [],
      },
    );
    isPicking = false;
    return (pickedPaths ?? []).map(path => {
      const uri = files.grantDocument(path);
      return { uri, name: getFileName(path), sizeBytes: files.readContent(uri).sizeBytes };
    });
  }

  const documentPicker: DocumentPicker = {
    pickDocument: async () => (await pickDocuments(false))[0] ?? null,
    pickPersistentDocuments: () => pickDocuments(true),
    releaseDocuments: async uris => uris.forEach(uri => files.grants.delete(uri)),
  };

  const incomingFiles: IncomingFiles = {
    async getLaunchUri() {
      const uri = launchUri;
      launchUri = null;
      return uri;
    },
    subscribe: openedUris.subscribe,
  };

  return {
    documentPicker,
    incomingFiles,
    /** Hands the file at `path` to the running app. */
    openFile: (path: string) => openedUris.emit(files.grantDocument(path)),
    /** Hands the file at `path` to the next launch. */
    setLaunchFile(path: string): void {
      launchUri = files.grantDocument(path);
    },
  };
}
