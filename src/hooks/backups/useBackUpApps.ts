import { useServices } from '../../services/ServicesContext';
import { getTransferActions } from '../../store/transferActions';
import { useFindApps } from '../apps/useFindApps';

/**
 * Returns a function that runs the backup flow. It resolves when the flow's sheet has closed: to
 * true when every app now has a backup of its installed version, otherwise to false.
 */
export function useBackUpApps(): (packageNames: string[]) => Promise<boolean> {
  const services = useServices();
  const findApps = useFindApps();
  return packageNames => getTransferActions(services).backUpApps(findApps(packageNames));
}
