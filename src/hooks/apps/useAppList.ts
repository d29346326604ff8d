import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppSnapshot, AppSummary } from '../../modules/apps/AppSummary';
import { syncApps } from '../../modules/apps/syncApps';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { getAppCache } from '../../store/appCache';

/** Queries below this key are read again when a package is added, removed or changed. */
export const PACKAGES_QUERY_KEY = 'packages';

function getAppListOptions(services: Services) {
  const { deviceBridge } = services;
  const appCache = getAppCache(services);
  return queryOptions({
    queryKey: [PACKAGES_QUERY_KEY, 'list'],
    async queryFn({ client, queryKey }) {
      const previous = client.getQueryData<AppSnapshot>(queryKey);
      const { languageTag } = deviceBridge.getDeviceLocale();
      const snapshot = await syncApps(deviceBridge, previous, languageTag);
      if (snapshot !== previous) {
        appCache.write(snapshot);
      }
      return snapshot;
    },
    initialData: appCache.read,
    // syncApps keeps the identity of unchanged rows, also when their index changes.
    structuralSharing: false,
    refetchOnMount: false,
    retryOnMount: false,
  });
}

const selectApps = (snapshot: AppSnapshot) => snapshot.apps;

const appsByNameCache = new WeakMap<AppSnapshot, ReadonlyMap<string, AppSummary>>();

function selectAppsByName(snapshot: AppSnapshot): ReadonlyMap<string, AppSummary> {
  const appsByName =
    appsByNameCache.get(snapshot) ?? new Map(snapshot.apps.map(app => [app.packageName, app]));
  appsByNameCache.set(snapshot, appsByName);
  return appsByName;
}

/** The installed apps sorted by label. After a failed listing, `data` is the last complete one. */
export function useAppList() {
  return useQuery({ ...getAppListOptions(useServices()), select: selectApps });
}

/** The installed apps by package name; undefined before the first complete listing. */
export function useAppsByName() {
  return useQuery({ ...getAppListOptions(useServices()), select: selectAppsByName }).data;
}

/** Refreshes the list at launch, on package events and on resume. Mounted once, at the root. */
export function useAppListRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useQuery({ ...getAppListOptions(services), refetchOnMount: 'always', notifyOnChangeProps: [] });
  useEffect(
    () =>
      services.deviceBridge.subscribeToPackageChanges(async () => {
        // Invalidation alone would join a first listing that started before the change.
        await queryClient.cancelQueries({ queryKey: [PACKAGES_QUERY_KEY] });
        await queryClient.invalidateQueries({ queryKey: [PACKAGES_QUERY_KEY] });
      }),
    [services, queryClient],
  );
}
