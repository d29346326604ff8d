import type { DirectoryEntry } from '../../services/FileSystem';
import type { TransferContext } from '../sharing/TransferContext';
import { addNamedBackup, adoptBackupFile } from './adoptBackupFile';
import { type Backup, isDocumentUri } from './Backup';
import { isTemporaryFileName, parseBackupFileName } from './backupFileName';
import { getIconDirectoryPath, setBackupStatus } from './backupRecords';

/** Looks at presence and size only; `verifyBackup` hashes the file before each use. */
async function readBackupStatus(
  { deviceBridge }: TransferContext,
  backup: Backup,
  ownFiles: DirectoryEntry[],
): Promise<Backup['status']> {
  const file = isDocumentUri(backup.filePath)
    ? await deviceBridge.getDocumentInfo(backup.filePath).catch(() => null)
    : ownFiles.find(({ path }) => path === backup.filePath);
  if (!file) {
    return 'missing';
  }
  if (file.sizeBytes !== null && file.sizeBytes !== backup.sizeBytes) {
    return 'corrupted';
  }
  return backup.status === 'missing' ? 'ok' : backup.status;
}

async function indexFile(context: TransferContext, { path, name, sizeBytes }: DirectoryEntry) {
  const file = { location: path, name, sizeBytes };
  const fields = parseBackupFileName(name);
  const hasMissingBackup = context.backupIndex
    .listBackups()
    .some(
      backup => backup.status === 'missing' && fields && backup.sha256.startsWith(fields.sha256),
    );
  if (fields && !hasMissingBackup) {
    await addNamedBackup(context, file, fields);
  } else {
    // The user has renamed this file. It stays unlisted and untouched when it is no package.
    await adoptBackupFile(context, file).catch(() => {});
  }
}

async function deleteUnusedIcons(context: TransferContext): Promise<void> {
  const usedPaths = new Set(context.backupIndex.listBackups().map(backup => backup.iconPath));
  const icons = await context.fileSystem.listDirectory(getIconDirectoryPath(context));
  for (const { path } of icons.filter(icon => !usedPaths.has(icon.path))) {
    await context.fileSystem.deleteFile(path);
  }
}

/**
 * Brings the index in line with the files: marks missing ones, lists unknown ones, and deletes the
 * temporary files of an interrupted backup. It never deletes a backup.
 */
export function syncBackups(context: TransferContext): Promise<void> {
  const { backupIndex, fileQueue, fileSystem } = context;
  return fileQueue.enqueueTask(async () => {
    const entries = await fileSystem.listDirectory(fileSystem.directories.backups);
    const ownFiles = entries.filter(entry => !entry.isDirectory);
    for (const backup of backupIndex.listBackups()) {
      setBackupStatus(context, backup.id, await readBackupStatus(context, backup, ownFiles));
    }

    const indexedPaths = new Set(backupIndex.listBackups().map(backup => backup.filePath));
    for (const file of ownFiles.filter(({ path }) => !indexedPaths.has(path))) {
      await (isTemporaryFileName(file.name)
        ? fileSystem.deleteFile(file.path)
        : indexFile(context, file));
    }
    await deleteUnusedIcons(context);
  });
}
