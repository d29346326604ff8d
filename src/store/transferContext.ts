import { createFileQueue } from '../modules/sharing/createFileQueue';
import { createTransferCache } from '../modules/sharing/createTransferCache';
import type { TransferContext } from '../modules/sharing/TransferContext';
import { memoizeByServices } from '../services/memoizeByServices';
import { getBackupStore } from './backupStore';
import { createPendingInstall } from './createPendingInstall';

export const getTransferContext = memoizeByServices((services): TransferContext => ({
  ...services,
  backupIndex: getBackupStore(services).getState(),
  fileQueue: createFileQueue(services.deviceBridge),
  pendingInstall: createPendingInstall(services.storage),
  transferCache: createTransferCache(services.fileSystem),
}));
