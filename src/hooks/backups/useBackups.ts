import { useQuery } from '@tanstack/react-query';
import type { Backup } from '../../modules/backups/Backup';
import { syncBackups } from '../../modules/backups/syncBackups';
import { useServices } from '../../services/ServicesContext';
import { getBackupStore } from '../../store/backupStore';
import { createStoreHook } from '../createStoreHook';
import { useTransferContext } from '../sharing/useTransferContext';

const useBackupStore = createStoreHook(getBackupStore);

/** The index, in no particular order. */
export function useBackups(): Backup[] {
  return useBackupStore(state => state.backups);
}

/** Compares the index with the files on mount and on every return to the foreground. */
export function useBackupSync() {
  const context = useTransferContext();
  return useQuery({
    queryKey: ['backups', 'sync'],
    queryFn: () => syncBackups(context).then(() => null),
  });
}

/** The phone's storage, read again when the backups' total `backupBytes` changes. */
export function useBackupStorage(backupBytes: number) {
  const { deviceBridge } = useServices();
  return useQuery({
    queryKey: ['backups', 'storage', backupBytes],
    queryFn: () => deviceBridge.getStorageStatus(),
    placeholderData: previous => previous,
  }).data;
}
