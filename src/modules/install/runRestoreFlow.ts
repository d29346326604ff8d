import { type Backup, isDocumentUri } from '../backups/Backup';
import { verifyBackup } from '../backups/verifyBackup';
import { throwIfAborted } from '../sharing/Flow';
import { captureOutcome, type Outcome } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import { copyDocument } from './inspectPackageFile';
import type { InstallFlow, InstallRequest, InstallSubject } from './InstallStep';
import { readPackageLayout } from './readPackageLayout';
import { runInstaller } from './runInstaller';
import { waitForPrerequisites } from './waitForPrerequisites';

function restoreBackup(
  context: TransferContext,
  flow: InstallFlow,
  backup: Backup & InstallSubject,
  request: InstallRequest,
): Promise<void> {
  const { deviceBridge, fileQueue, transferCache } = context;

  function runVerificationTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    flow.showStep({ name: 'verifying', subject: backup });
    return fileQueue.enqueueLongTask(() => {
      throwIfAborted(flow.signal);
      return runTask();
    });
  }

  flow.showStep({ name: 'verifying', subject: backup });
  return transferCache.runInTemporaryDirectory(async directoryPath => {
    const path = isDocumentUri(backup.filePath)
      ? await runVerificationTask(() =>
          copyDocument(context, backup.filePath, backup.sizeBytes, directoryPath),
        )
      : backup.filePath;
    const verifyFile = () => runVerificationTask(() => verifyBackup(context, backup, path));

    // First, so that nobody uninstalls an app for the sake of a corrupted backup.
    await verifyFile();
    const { apkEntries } = await readPackageLayout(deviceBridge, path);
    if (await waitForPrerequisites(context, flow, backup, request)) {
      // Another app can have changed the file during the wait.
      await verifyFile();
    }
    const entryNames = apkEntries.map(entry => entry.name);
    await runInstaller(context, flow, backup, { path, entryNames });
  });
}

/** Restores `backups` one after another, past any failure, and resolves while the summary shows. */
export async function runRestoreFlow(
  context: TransferContext,
  flow: InstallFlow,
  backups: Backup[],
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const [itemIndex, backup] of backups.entries()) {
    const backupIds = backups.slice(itemIndex).map(({ id }) => id);
    const position = backups.length > 1 ? { itemIndex, itemCount: backups.length } : undefined;
    const request = { kind: 'backups', backupIds } as const;
    const restoration = restoreBackup(context, flow, { ...backup, position }, request);
    outcomes.push(await captureOutcome(backup.label, restoration));
    throwIfAborted(flow.signal);
  }
  flow.showStep({ name: 'summary', operation: 'restore', outcomes });
  return outcomes;
}
