import type { AppSummary } from '../apps/AppSummary';
import type { Flow } from '../sharing/Flow';
import { runBatch } from '../sharing/runBatch';
import type { TransferContext } from '../sharing/TransferContext';
import type { TransferStep } from '../sharing/TransferStep';
import { createBackupLookup, getVersionKey } from './Backup';
import { createBackup } from './createBackup';

/** Asks once before replacing backup files, backs up `apps`, and resolves while the summary shows. */
export async function runBackupFlow(
  context: TransferContext,
  flow: Flow<TransferStep>,
  apps: AppSummary[],
): Promise<void> {
  const versionKeys = new Set(apps.map(getVersionKey));
  const replaceableBackups = context.backupIndex
    .listBackups()
    .filter(backup => versionKeys.has(getVersionKey(backup)));
  const hasBackupFile = createBackupLookup(replaceableBackups, ['ok', 'corrupted']);
  const hasUsableBackup = createBackupLookup(replaceableBackups);
  const backedUpApps = apps.filter(hasBackupFile);
  const otherApps = apps.filter(app => !hasBackupFile(app));

  const shouldReplace =
    backedUpApps.length > 0 &&
    (await flow.requestAnswer<boolean>(onAnswer => ({
      name: 'replaceQuestion',
      apps: backedUpApps,
      corruptedApps: backedUpApps.filter(app => !hasUsableBackup(app)),
      hasOtherApps: otherApps.length > 0,
      onAnswer,
    })));

  const outcomes = await runBatch(context, flow, {
    operation: 'backUp',
    items: shouldReplace ? apps : otherApps,
    processItem: (app, task) => createBackup(context, app.packageName, replaceableBackups, task),
  });
  flow.showStep({ name: 'backupSummary', outcomes });
}
