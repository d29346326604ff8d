import type { InstalledApp } from '../../services/bridge/packages';
import { FileError } from '../../services/FileError';
import { summarizeApp } from '../apps/AppSummary';
import { throwIfAborted } from '../sharing/Flow';
import { addSpaceMargin, requireFreeSpace } from '../sharing/freeSpace';
import type { BatchTask } from '../sharing/runBatch';
import type { TransferContext } from '../sharing/TransferContext';
import {
  confirmAppUnchanged,
  findAppIcon,
  hasSplits,
  readCopyableApp,
  writePackageFile,
} from '../sharing/writePackageFile';
import { type Backup, getVersionKey } from './Backup';
import {
  type BackupNameFields,
  formatBackupFileName,
  formatTemporaryFileName,
} from './backupFileName';
import { addBackupRecord, deleteBackup } from './backupRecords';

/**
 * Gives the file its final name. A name that a record or a file has, even the unlisted file of an
 * earlier installation, moves the creation time on by one second.
 */
async function renameToUnusedName(
  context: TransferContext,
  temporaryPath: string,
  fields: BackupNameFields,
): Promise<BackupNameFields & { filePath: string }> {
  const filePath = `${context.fileSystem.directories.backups}/${formatBackupFileName(fields)}`;
  const tryNextName = () =>
    renameToUnusedName(context, temporaryPath, { ...fields, createdAt: fields.createdAt + 1000 });
  if (context.backupIndex.listBackups().some(backup => backup.filePath === filePath)) {
    return tryNextName();
  }
  try {
    await context.deviceBridge.renameFile(temporaryPath, filePath);
    return { ...fields, filePath };
  } catch (error) {
    if (error instanceof FileError && error.code === 'exists') {
      return tryNextName();
    }
    throw error;
  }
}

/** The file gets a backup's name only when it is complete, on the medium and of one app version. */
async function writeBackupFile(context: TransferContext, app: InstalledApp, task: BatchTask) {
  const { deviceBridge, fileSystem } = context;
  const { packageName, versionCode } = app;
  const createdAt = Date.now();
  const temporaryPath = `${fileSystem.directories.backups}/${formatTemporaryFileName(packageName, createdAt)}`;
  try {
    task.watchFiles([temporaryPath]);
    const sizeBytes = await writePackageFile(context, app, temporaryPath);
    throwIfAborted(task.signal);
    await deviceBridge.syncFile(temporaryPath);
    const sha256 = await deviceBridge.hashFile(temporaryPath);
    await confirmAppUnchanged(context, app);
    throwIfAborted(task.signal);
    const fields = { packageName, versionCode, createdAt, sha256, isBundle: hasSplits(app) };
    return { ...(await renameToUnusedName(context, temporaryPath, fields)), sizeBytes };
  } catch (error) {
    // `syncBackups` deletes the temporary file when this deletion fails too.
    await fileSystem.deleteFile(temporaryPath).catch(() => {});
    throw error;
  }
}

/** Backs up an app, then deletes those `replaceableBackups` that hold the same version code. */
export async function createBackup(
  context: TransferContext,
  packageName: string,
  replaceableBackups: Backup[],
  task: BatchTask,
): Promise<void> {
  const { deviceBridge, fileSystem } = context;
  const app = await readCopyableApp(context, packageName);
  const directoryPath = fileSystem.directories.backups;
  await requireFreeSpace(deviceBridge, directoryPath, addSpaceMargin(app.sizeBytes));
  await fileSystem.createDirectory(directoryPath);

  const file = await writeBackupFile(context, app, task);
  const { label, versionName } = summarizeApp(app);
  const iconPath = await findAppIcon(context, packageName);
  await addBackupRecord(context, { ...file, label, versionName, iconPath, isVerified: true });

  for (const backup of replaceableBackups) {
    if (getVersionKey(backup) === getVersionKey(app)) {
      // The new backup is complete, so an older one that cannot be deleted just stays listed.
      await deleteBackup(context, backup).catch(() => {});
    }
  }
}
