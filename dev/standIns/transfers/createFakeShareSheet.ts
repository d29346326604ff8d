import type { ShareSheet } from '../../../src/services/ShareSheet';
import type { FakeFiles } from '../createFakeFiles';
import type { FakeSystemUi } from '../createFakeSystemUi';
import { type FileContent, getFileName } from './FileContent';
import { showSystemPage } from './showSystemPage';

interface FakeShareSheetState {
  fileShares: { mimeType: string; files: ({ name: string; path: string } & FileContent)[] }[];
  textShares: { title: string; text: string }[];
  isFailing: boolean;
}

/** Records what it receives. Each call resolves when the user leaves the sheet. */
export function createFakeShareSheet(systemUi: FakeSystemUi, files: FakeFiles) {
  const state: FakeShareSheetState = { fileShares: [], textShares: [], isFailing: false };

  async function showSheet(detail: string, recordShare: () => void): Promise<void> {
    if (state.isFailing) {
      throw new Error('Share.open failed: android.content.ActivityNotFoundException');
    }
    recordShare();
    await showSystemPage(systemUi, { title: 'Share', detail }, { Send: true, Back: false });
  }

  const service: ShareSheet = {
    async shareFiles(paths, mimeType) {
      // The library's provider covers only the cache, and drops other paths silently.
      const sharedFiles = paths
        .filter(path => path.startsWith(`${files.fileSystem.directories.cache}/`))
        .map(path => ({ name: getFileName(path), path, ...files.readContent(path) }));
      await showSheet(sharedFiles.map(file => file.name).join('\n'), () =>
        state.fileShares.push({ mimeType, files: sharedFiles }),
      );
    },
    shareText: (title, text) => showSheet(text, () => state.textShares.push({ title, text })),
  };
  return { state, service };
}
