import type { AppSummary } from '../apps/AppSummary';
import type { Backup } from '../backups/Backup';
import { createFileNamer } from './createFileNamer';
import { type Flow, throwIfAborted, waitForEvent } from './Flow';
import { requireFreeSpace } from './freeSpace';
import { type Outcome, ProblemError } from './Problem';
import { runBatch } from './runBatch';
import { type ShareItem, type ShareMode, toAppShareItem, toBackupShareItem } from './ShareItem';
import type { TransferContext } from './TransferContext';
import type { ShareChoice, TransferStep } from './TransferStep';
import { getCopyRestriction } from './writePackageFile';
import { getRequiredShareSpace, writeShareFile } from './writeShareFile';

const APK_MIME_TYPE = 'application/vnd.android.package-archive';

export interface ShareSelection {
  items: ShareItem[];
  leftOut: Outcome[];
}

export function selectAppsToShare(apps: AppSummary[]): ShareSelection {
  return {
    items: apps.filter(app => !getCopyRestriction(app)).map(toAppShareItem),
    leftOut: apps.flatMap(app => {
      const code = getCopyRestriction(app);
      return code ? { label: app.label, problem: { code } } : [];
    }),
  };
}

export function selectBackupsToShare(backups: Backup[]): ShareSelection {
  const isMissing = (backup: Backup) => backup.status === 'missing';
  return {
    items: backups.filter(backup => !isMissing(backup)).map(toBackupShareItem),
    leftOut: backups
      .filter(isMissing)
      .map(({ label }) => ({ label, problem: { code: 'fileMissing' } })),
  };
}

async function openShareSheet(context: TransferContext, signal: AbortSignal, paths: string[]) {
  const { appLifecycle, shareSheet } = context;
  // Android blocks an activity start from the background.
  while (!appLifecycle.isForeground()) {
    await waitForEvent<boolean>(signal, appLifecycle.subscribe);
  }
  throwIfAborted(signal);
  // Bluetooth accepts several ZIP files only as "*/*", and a bundle has no type of its own.
  const mimeType = paths.every(path => path.endsWith('.apk')) ? APK_MIME_TYPE : '*/*';
  await shareSheet.shareFiles(paths, mimeType).catch(error => {
    throw new ProblemError({ code: 'shareSheetFailed' }, `shareFiles rejected: ${error}`);
  });
}

async function sendItems(
  context: TransferContext,
  flow: Flow<TransferStep>,
  items: ShareItem[],
  mode: ShareMode,
): Promise<void> {
  const directory = await context.transferCache.createDirectory('retained');
  const destination = { directoryPath: directory.path, mode, createFileName: createFileNamer() };
  const paths: string[] = [];
  try {
    const outcomes = await runBatch(context, flow, {
      operation: 'share',
      items,
      prepare: () =>
        requireFreeSpace(context.deviceBridge, directory.path, getRequiredShareSpace(items, mode)),
      processItem: async (item, task) =>
        paths.push(await writeShareFile(context, item, destination, task)),
    });
    if (paths.length < items.length) {
      await flow.requestAnswer(onContinue => ({ name: 'shareIncomplete', outcomes, onContinue }));
    }
    await openShareSheet(context, flow.signal, paths);
    directory.release();
  } catch (error) {
    await directory.remove();
    throw error;
  }
}

/** Resolves after the files have reached the system share sheet. */
export async function runShareFlow(
  context: TransferContext,
  flow: Flow<TransferStep>,
  { items, leftOut }: ShareSelection,
  ownApp: AppSummary | undefined,
): Promise<void> {
  const needsInstaller =
    items.some(item => item.isBundle) &&
    !items.some(item => item.packageName === ownApp?.packageName);
  // As a bundle, Kitscope would itself need an installer.
  const kitscopeItem = needsInstaller && ownApp?.splitCount === 0 ? toAppShareItem(ownApp) : null;

  const { mode, includesKitscope } = await flow.requestAnswer<ShareChoice>(onSend => ({
    name: 'shareReview',
    items,
    leftOut,
    kitscopeItem,
    onSend,
  }));
  const extraItems = includesKitscope && kitscopeItem ? [kitscopeItem] : [];
  await sendItems(context, flow, [...items, ...extraItems], mode);
}
