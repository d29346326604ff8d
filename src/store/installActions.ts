import type { Backup } from '../modules/backups/Backup';
import { throwPickerProblem } from '../modules/backups/importBackups';
import { isInstallInProgress } from '../modules/install/InstallStep';
import { installReceivedFile, runReceiveFlow } from '../modules/install/runReceiveFlow';
import { runRestoreFlow } from '../modules/install/runRestoreFlow';
import { memoizeByServices } from '../services/memoizeByServices';
import { getInstallFlowStore } from './flowStores';
import { getTransferContext } from './transferContext';

/** The entry points of the restore and receive flows. Each resolves when its sheet has closed. */
export const getInstallActions = memoizeByServices(services => {
  const context = getTransferContext(services);
  const store = getInstallFlowStore(services);
  const { runFlow, closeFlow, waitUntilClosed } = store.getState();

  /** Resolves to whether every backup was installed. */
  async function restoreBackups(backups: Backup[]): Promise<boolean> {
    const outcomes = await runFlow(flow => runRestoreFlow(context, flow, backups));
    return outcomes?.every(outcome => outcome.problem === null) ?? false;
  }

  /** Waits for an install in progress, and replaces a sheet that has none. */
  async function receiveFile(uri: string): Promise<void> {
    if (!isInstallInProgress(store.getState().step)) {
      closeFlow();
    }
    while (store.getState().step !== null) {
      await waitUntilClosed();
    }
    await runFlow(flow => runReceiveFlow(context, flow, uri));
  }

  async function pickAndReceiveFile(): Promise<void> {
    await runFlow(async flow => {
      const document = await services.documentPicker.pickDocument().catch(throwPickerProblem);
      return document ? runReceiveFlow(context, flow, document.uri) : flow.close();
    });
  }

  async function resumePendingInstall(): Promise<void> {
    const request = context.pendingInstall.take();
    if (request?.kind === 'file') {
      const directory = context.transferCache.acquireDirectory(request.directoryPath);
      await runFlow(flow => installReceivedFile(context, flow, { file: request.file, directory }));
    } else if (request) {
      const index = context.backupIndex.listBackups();
      const backups = request.backupIds.flatMap(id => index.filter(backup => backup.id === id));
      if (backups.length > 0) {
        await restoreBackups(backups);
      }
    }
  }

  /**
   * Opens the file that launched the activity, or continues an install that a kill interrupted.
   * The process, and an open flow with it, can outlive an activity.
   */
  async function handleLaunch(): Promise<void> {
    const uri = await services.incomingFiles.getLaunchUri().catch(() => null);
    if (uri) {
      await receiveFile(uri);
    } else if (store.getState().step === null) {
      await resumePendingInstall();
    }
  }

  return { restoreBackups, receiveFile, pickAndReceiveFile, handleLaunch };
});
