import { sumBy } from '../../utils/sumBy';
import { summarizeApp } from '../apps/AppSummary';
import { verifyBackup } from '../backups/verifyBackup';
import { throwIfAborted } from './Flow';
import { addSpaceMargin } from './freeSpace';
import type { BatchTask } from './runBatch';
import { type ShareItem, type ShareMode, toAppShareItem } from './ShareItem';
import type { TransferContext } from './TransferContext';
import { confirmAppUnchanged, readCopyableApp, writePackageFile } from './writePackageFile';

export interface ShareDestination {
  directoryPath: string;
  mode: ShareMode;
  createFileName(item: ShareItem): string;
}

/** Bluetooth mode holds one single APK twice while it archives it. */
export function getRequiredShareSpace(items: ShareItem[], mode: ShareMode): number {
  const stagedItems = mode === 'bluetooth' ? items.filter(item => !item.isBundle) : [];
  const stagedBytes = Math.max(0, ...stagedItems.map(item => item.sizeBytes));
  return addSpaceMargin(sumBy(items, item => item.sizeBytes) + stagedBytes);
}

/** Resolves to the current state of `item` and a function that writes its APK or bundle. */
async function openSource(context: TransferContext, item: ShareItem) {
  const { backup } = item;
  if (backup) {
    await verifyBackup(context, backup);
    const copyBackup = (path: string) => context.fileSystem.copyFile(backup.filePath, path);
    return { currentItem: item, writeFile: copyBackup };
  }
  const app = await readCopyableApp(context, item.packageName);
  async function copyApp(path: string): Promise<void> {
    await writePackageFile(context, app, path);
    await confirmAppUnchanged(context, app);
  }
  return { currentItem: toAppShareItem(summarizeApp(app)), writeFile: copyApp };
}

function getExtension({ isBundle }: ShareItem, mode: ShareMode): string {
  if (mode === 'bluetooth') {
    return 'zip';
  }
  return isBundle ? 'apks' : 'apk';
}

/** Writes the file that the receiver gets for `item` and resolves to its path. */
export async function writeShareFile(
  context: TransferContext,
  item: ShareItem,
  { directoryPath, mode, createFileName }: ShareDestination,
  { signal, watchFiles }: BatchTask,
): Promise<string> {
  const { currentItem, writeFile } = await openSource(context, item);
  const fileName = createFileName(currentItem);
  const path = `${directoryPath}/${fileName}.${getExtension(currentItem, mode)}`;

  // The archiver names an entry after its source file, so the APK is first copied under its name.
  async function writeZippedApk(stagingDirectoryPath: string): Promise<void> {
    const apkPath = `${stagingDirectoryPath}/${fileName}.apk`;
    watchFiles([apkPath, path]);
    await writeFile(apkPath);
    throwIfAborted(signal);
    await context.archiver.createArchive([apkPath], path);
  }

  throwIfAborted(signal);
  try {
    if (mode === 'bluetooth' && !currentItem.isBundle) {
      await context.transferCache.runInTemporaryDirectory(writeZippedApk);
    } else {
      watchFiles([path]);
      await writeFile(path);
    }
    return path;
  } catch (error) {
    await context.fileSystem.deleteFile(path);
    throw error;
  }
}
