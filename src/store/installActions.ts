import type { Backup } from '../modules/backups/Backup';
import { throwPickerProblem } from '../modules/backups/importBackups';
import { installReceivedFile, runReceiveFlow } from '../modules/install/runReceiveFlow';
import { runRestoreFlow } from '../modules/install/runRestoreFlow';
import { memoizeByServices } from '../services/memoizeByServices';
import { getInstallFlowStore } from './flowStores';
import { getTransferContext } from './transferContext';

/** The entry points of the restore and receive flows. Each resolves when its sheet has closed. */
export const getInstallActions = memoizeByServices(services => {
  const context = getTransferContext(services);
  const { runFlow, closeFlow } = getInstallFlowStore(services).getState();
  let hasLaunched = false;

  /** Resolves to whether every backup was installed. */
  async function restoreBackups(backups: Backup[]): Promise<boolean> {
    const outcomes = await runFlow(flow => runRestoreFlow(context, flow, backups));
    return outcomes?.every(outcome => outcome.problem === null) ?? false;
  }

  /** Replaces an open flow, so that the sheet is never about another file than the one opened. */
  async function receiveFile(uri: string): Promise<void> {
    closeFlow();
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

  /** Opens the file that launched the app, or continues an install that a kill interrupted. */
  async function handleLaunch(): Promise<void> {
    if (hasLaunched) {
      return;
    }
    hasLaunched = true;
    const uri = await services.incomingFiles.getLaunchUri().catch(() => null);
    await (uri ? receiveFile(uri) : resumePendingInstall());
  }

  return { restoreBackups, receiveFile, pickAndReceiveFile, handleLaunch };
});
