import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useAppsByName } from './useAppList';

export const APP_ICON_QUERY_KEY = 'appIcon';

/** Undefined while loading; null when the package is not installed or has no readable icon. */
export function useAppIconUri(packageName: string): string | null | undefined {
  const { deviceBridge, fileSystem } = useServices();
  const updatedAt = useAppsByName()?.get(packageName)?.updatedAt;
  const { data, isError } = useQuery({
    queryKey: [APP_ICON_QUERY_KEY, packageName, updatedAt],
    async queryFn() {
      const path = await deviceBridge.getAppIcon(packageName);
      return path && fileSystem.getImageUri(path);
    },
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
  return isError ? null : data;
}
