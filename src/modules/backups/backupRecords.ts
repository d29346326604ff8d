import type { TransferContext } from '../sharing/TransferContext';
import { copyIcon } from '../sharing/writePackageFile';
import { type Backup, isDocumentUri } from './Backup';

/** `iconPath` is the file to copy the icon from. */
export type NewBackup = Omit<Backup, 'id' | 'status'>;

/** Outside the cache, so that a row keeps its icon after the cache is cleared. */
export function getIconDirectoryPath({ fileSystem }: TransferContext): string {
  return `${fileSystem.directories.data}/backup-icons`;
}

export async function addBackupRecord(
  context: TransferContext,
  backup: NewBackup,
): Promise<Backup> {
  const { backupIndex, fileSystem } = context;
  // Derived from the clock, so that the ID of a deleted record is not given to another one.
  const id = Math.max(Date.now(), ...backupIndex.listBackups().map(record => record.id + 1));
  const directoryPath = getIconDirectoryPath(context);
  await fileSystem.createDirectory(directoryPath);
  const iconPath = await copyIcon(context, backup.iconPath, `${directoryPath}/${id}.png`);
  const record: Backup = { ...backup, id, iconPath, status: 'ok' };
  backupIndex.saveBackup(record);
  return record;
}

export function setBackupStatus(
  { backupIndex }: TransferContext,
  id: number,
  status: Backup['status'],
): void {
  const backup = backupIndex.listBackups().find(record => record.id === id);
  if (backup && backup.status !== status) {
    backupIndex.saveBackup({ ...backup, status });
  }
}

/** Releases the grants of those `locations` that no record uses. A grant that stays does no harm. */
export async function releaseUnusedGrants(
  { backupIndex, documentPicker }: TransferContext,
  locations: string[],
): Promise<void> {
  const usedLocations = new Set(backupIndex.listBackups().map(backup => backup.filePath));
  const uris = locations.filter(uri => isDocumentUri(uri) && !usedLocations.has(uri));
  if (uris.length > 0) {
    await documentPicker.releaseDocuments(uris).catch(() => {});
  }
}

/**
 * Deletes the file before the record, so that a failure leaves the backup listed. For a missing
 * backup it deletes only the record: the path may now hold a file of another app.
 */
export async function deleteBackup(context: TransferContext, backup: Backup): Promise<void> {
  if (backup.status !== 'missing') {
    await context.fileSystem.deleteFile(backup.filePath);
  }
  context.backupIndex.removeBackup(backup.id);
  await releaseUnusedGrants(context, [backup.filePath]);
}
