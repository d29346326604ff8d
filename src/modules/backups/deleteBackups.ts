import { captureOutcome, type Outcome } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import type { Backup } from './Backup';
import { deleteBackup } from './backupRecords';

/** Continues past a backup that cannot be deleted. */
export function deleteBackups(context: TransferContext, backups: Backup[]): Promise<Outcome[]> {
  return context.fileQueue.enqueueTask(async () => {
    const outcomes: Outcome[] = [];
    for (const backup of backups) {
      outcomes.push(await captureOutcome(backup.label, deleteBackup(context, backup)));
    }
    return outcomes;
  });
}
