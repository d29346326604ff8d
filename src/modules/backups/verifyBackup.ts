import { ProblemError, toProblem } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import type { Backup } from './Backup';
import { setBackupStatus } from './backupRecords';

/** Hashes the file of `backup`, or its copy at `location`, and records the result in the index. */
export async function verifyBackup(
  context: TransferContext,
  backup: Backup,
  location = backup.filePath,
): Promise<void> {
  const sha256 = await context.deviceBridge.hashFile(location).catch(error => {
    if (toProblem(error).code === 'fileMissing' && location === backup.filePath) {
      setBackupStatus(context, backup.id, 'missing');
    }
    throw error;
  });
  const isIntact = sha256.startsWith(backup.sha256);
  setBackupStatus(context, backup.id, isIntact ? 'ok' : 'corrupted');
  if (!isIntact) {
    const message = `${location} has the SHA-256 ${sha256}; expected ${backup.sha256}`;
    throw new ProblemError({ code: 'corrupted' }, message);
  }
}
