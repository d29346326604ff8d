import { getVersionLabel } from '../apps/AppSummary';
import type { CacheDirectory } from '../sharing/createTransferCache';
import { throwIfAborted } from '../sharing/Flow';
import { captureOutcome } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import { copyDocument, inspectPackageFile, type PackageFile } from './inspectPackageFile';
import type { InstallFlow } from './InstallStep';
import { runInstaller } from './runInstaller';
import { waitForPrerequisites } from './waitForPrerequisites';

/** Installs a received file that the user has confirmed, and then deletes its directory. */
export async function installReceivedFile(
  context: TransferContext,
  flow: InstallFlow,
  { file, directory }: { file: PackageFile; directory: CacheDirectory },
): Promise<void> {
  async function installFile(): Promise<void> {
    const request = { kind: 'file', file, directoryPath: directory.path } as const;
    await waitForPrerequisites(context, flow, file, request);
    await runInstaller(context, flow, file, file);
  }

  flow.showStep({ name: 'installing', subject: file });
  const outcome = await captureOutcome(file.label, installFile());
  flow.showStep({ name: 'summary', operation: 'install', outcomes: [outcome] });
  await directory.remove();
}

/** Reads the document at `uri`, shows what it is, and installs it after the user confirms. */
export async function runReceiveFlow(
  context: TransferContext,
  flow: InstallFlow,
  uri: string,
): Promise<void> {
  const { deviceBridge, fileQueue, transferCache } = context;
  flow.showStep({ name: 'reading' });
  // Retained, because the grant of `uri` ends with the process and the install may continue later.
  const directory = await transferCache.createDirectory('retained');
  try {
    const file = await fileQueue.enqueueLongTask(async () => {
      throwIfAborted(flow.signal);
      // A provider need not answer this query in order to give the content.
      const document = await deviceBridge.getDocumentInfo(uri).catch(() => null);
      const path = await copyDocument(context, uri, document?.sizeBytes ?? null, directory.path);
      throwIfAborted(flow.signal);
      return inspectPackageFile(context, path, document?.name ?? '');
    });
    const [installedApp] = await deviceBridge.readPackages([file.packageName]);
    await flow.requestAnswer(onInstall => ({
      name: 'confirm',
      subject: file,
      installedVersion: installedApp ? getVersionLabel(installedApp) : null,
      onInstall,
    }));
    await installReceivedFile(context, flow, { file, directory });
  } catch (error) {
    await directory.remove();
    throw error;
  }
}
