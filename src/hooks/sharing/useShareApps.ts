import type { Backup } from '../../modules/backups/Backup';
import { useServices } from '../../services/ServicesContext';
import { getTransferActions } from '../../store/transferActions';
import { useAppsByName } from '../apps/useAppList';
import { useFindApps } from '../apps/useFindApps';

function useOwnApp() {
  const { systemInfo } = useServices();
  return useAppsByName()?.get(systemInfo.getOwnPackageName());
}

/**
 * Returns a function that runs the share flow. It resolves when the flow's sheet has closed: to
 * true when the files reached the system share sheet, otherwise to false.
 */
export function useShareApps(): (packageNames: string[]) => Promise<boolean> {
  const services = useServices();
  const findApps = useFindApps();
  const ownApp = useOwnApp();
  return packageNames => getTransferActions(services).shareApps(findApps(packageNames), ownApp);
}

/** Like `useShareApps`, for backups. */
export function useShareBackups(): (backups: Backup[]) => Promise<boolean> {
  const services = useServices();
  const ownApp = useOwnApp();
  return backups => getTransferActions(services).shareBackups(backups, ownApp);
}
