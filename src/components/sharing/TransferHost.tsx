import { useBackupSync } from '../../hooks/backups/useBackups';
import { useTransferFlowStore } from '../../hooks/sharing/useFlowStores';
import { useCacheExpiry } from '../../hooks/sharing/useTransferCache';
import { TransferSheet } from './TransferSheet';

/** Shows the share, backup and import flows, and cleans up their files. Mounted once, at the root. */
export function TransferHost() {
  const step = useTransferFlowStore(state => state.step);
  useCacheExpiry();
  useBackupSync();
  return step && <TransferSheet step={step} />;
}
