import type { AppSummary } from '../modules/apps/AppSummary';
import { type Backup, createBackupLookup } from '../modules/backups/Backup';
import { runImportFlow } from '../modules/backups/importBackups';
import { runBackupFlow } from '../modules/backups/runBackupFlow';
import {
  runShareFlow,
  selectAppsToShare,
  selectBackupsToShare,
  type ShareSelection,
} from '../modules/sharing/runShareFlow';
import { memoizeByServices } from '../services/memoizeByServices';
import { getTransferFlowStore } from './flowStores';
import { getTransferContext } from './transferContext';

/** The entry points of the share, backup and import flows. Each resolves when its sheet has closed. */
export const getTransferActions = memoizeByServices(services => {
  const context = getTransferContext(services);
  const { runFlow } = getTransferFlowStore(services).getState();

  /** Resolves to whether the files reached the system share sheet. */
  async function shareSelection(selection: ShareSelection, ownApp: AppSummary | undefined) {
    if (selection.items.length + selection.leftOut.length === 0) {
      return false;
    }
    let isShared = false;
    await runFlow(async flow => {
      await runShareFlow(context, flow, selection, ownApp);
      isShared = true;
      flow.close();
    });
    return isShared;
  }

  return {
    shareApps: (apps: AppSummary[], ownApp: AppSummary | undefined) =>
      shareSelection(selectAppsToShare(apps), ownApp),
    shareBackups: (backups: Backup[], ownApp: AppSummary | undefined) =>
      shareSelection(selectBackupsToShare(backups), ownApp),
    /** Resolves to whether the batch ended and left every app with a backup of its version. */
    async backUpApps(apps: AppSummary[]): Promise<boolean> {
      if (apps.length === 0) {
        return false;
      }
      const hasEnded = await runFlow(flow => runBackupFlow(context, flow, apps).then(() => true));
      return hasEnded === true && apps.every(createBackupLookup(context.backupIndex.listBackups()));
    },
    importBackups: () => runFlow(flow => runImportFlow(context, flow)),
  };
});
