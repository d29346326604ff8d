import { useQuery } from '@tanstack/react-query';
import { readLastUsedTimes } from '../../modules/unusedApps/readLastUsedTimes';
import { useServices } from '../../services/ServicesContext';

/** When each package was last used, by package name; `data` is null without usage access. */
export function useLastUsedTimes() {
  const { deviceBridge } = useServices();
  return useQuery({ queryKey: ['lastUsedTimes'], queryFn: () => readLastUsedTimes(deviceBridge) });
}
