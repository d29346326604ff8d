import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { PACKAGES_QUERY_KEY } from './useAppList';

/** Reads one app with its current grants on each visit and resume; null when it is not installed. */
export function useInstalledApp(packageName: string) {
  const { deviceBridge } = useServices();
  return useQuery({
    queryKey: [PACKAGES_QUERY_KEY, 'detail', packageName],
    async queryFn() {
      const [app] = await deviceBridge.readPackages([packageName]);
      return app ?? null;
    },
  });
}
