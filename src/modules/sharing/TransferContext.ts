import type { Services } from '../../services/Services';
import type { BackupIndex } from '../backups/Backup';
import type { PendingInstall } from '../install/InstallStep';
import type { FileQueue } from './createFileQueue';
import type { TransferCache } from './createTransferCache';

/** What the share, backup and install operations work with. */
export interface TransferContext extends Services {
  backupIndex: BackupIndex;
  fileQueue: FileQueue;
  pendingInstall: PendingInstall;
  transferCache: TransferCache;
}
