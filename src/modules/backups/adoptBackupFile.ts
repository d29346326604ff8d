import type { FileLocation } from '../../services/FileSystem';
import { copyDocument, inspectPackageFile } from '../install/inspectPackageFile';
import { ProblemError } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import { type Backup, isDocumentUri } from './Backup';
import { type BackupNameFields, parseBackupFileName } from './backupFileName';
import { addBackupRecord, releaseUnusedGrants } from './backupRecords';
import { verifyBackup } from './verifyBackup';

export interface BackupFile {
  location: FileLocation;
  name: string;
  /** Null when the document's provider does not report it. */
  sizeBytes: number | null;
}

export interface Adoption {
  result: 'added' | 'addedUnverified' | 'alreadyListed';
  backup: Backup;
}

/** Reads the app's details from the file. A document is copied to the cache for this, briefly. */
function readBackupFile(context: TransferContext, file: BackupFile) {
  return context.transferCache.runInTemporaryDirectory(async directoryPath => {
    const path = isDocumentUri(file.location)
      ? await copyDocument(context, file.location, file.sizeBytes, directoryPath)
      : file.location;
    const { entryNames, ...details } = await inspectPackageFile(context, path, file.name);
    const { packageName, label, versionName, versionCode, iconPath, sizeBytes } = details;
    const isBundle = entryNames.length > 0;
    return { packageName, label, versionName, versionCode, iconPath, sizeBytes, isBundle };
  });
}

/** Lists a file that has a backup's name. The name is enough when the content cannot be read. */
export async function addNamedBackup(
  context: TransferContext,
  file: BackupFile,
  fields: BackupNameFields,
): Promise<Backup> {
  const details = await readBackupFile(context, file).catch(() => ({
    label: fields.packageName,
    versionName: null,
    iconPath: null,
    sizeBytes: file.sizeBytes ?? 0,
  }));
  const filePath = file.location;
  return addBackupRecord(context, { ...fields, ...details, filePath, isVerified: true });
}

async function relinkBackup(context: TransferContext, backup: Backup, filePath: FileLocation) {
  context.backupIndex.saveBackup({ ...backup, filePath, status: 'ok' });
  await releaseUnusedGrants(context, [backup.filePath]);
}

/** Lists `file` where it is, unless a listed backup has the same content. */
export async function adoptBackupFile(
  context: TransferContext,
  file: BackupFile,
): Promise<Adoption> {
  const sha256 = await context.deviceBridge.hashFile(file.location);
  const listedBackup = context.backupIndex
    .listBackups()
    .find(({ filePath }) => filePath === file.location);
  const fields = parseBackupFileName(file.name);
  const expectedHash = (fields ?? listedBackup)?.sha256;
  if (expectedHash && !sha256.startsWith(expectedHash)) {
    const message = `${file.name} has the SHA-256 ${sha256}; expected ${expectedHash}`;
    throw new ProblemError({ code: 'corrupted' }, message);
  }

  const listEqualBackups = () =>
    context.backupIndex.listBackups().filter(backup => sha256.startsWith(backup.sha256));
  // The recorded status can be out of date, and an intact copy of a damaged backup is no duplicate.
  for (const backup of listEqualBackups()) {
    await verifyBackup(context, backup).catch(() => {});
  }
  const intactBackup = listEqualBackups().find(backup => backup.status === 'ok');
  if (intactBackup) {
    return { result: 'alreadyListed', backup: intactBackup };
  }
  const missingBackup = listEqualBackups().find(backup => backup.status === 'missing');
  if (missingBackup) {
    await relinkBackup(context, missingBackup, file.location);
    return { result: 'added', backup: missingBackup };
  }
  if (fields) {
    return { result: 'added', backup: await addNamedBackup(context, file, { ...fields, sha256 }) };
  }
  const newBackup = await addBackupRecord(context, {
    ...(await readBackupFile(context, file)),
    filePath: file.location,
    createdAt: Date.now(),
    sha256,
    isVerified: false,
  });
  return { result: 'addedUnverified', backup: newBackup };
}
