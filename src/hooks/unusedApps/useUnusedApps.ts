import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { findUnusedApps } from '../../modules/unusedApps/findUnusedApps';
import { isUnusedFor } from '../../modules/unusedApps/UnusedApp';
import { useServices } from '../../services/ServicesContext';
import { sumBy } from '../../utils/sumBy';
import { useAppList } from '../apps/useAppList';

export function useUnusedApps(periodDays: number) {
  const services = useServices();
  const { data: apps, isError: isListingFailed } = useAppList();
  // An installation or an update raises the latest update time; a removal lowers the count.
  const listVersion = apps && [apps.length, Math.max(...apps.map(app => app.updatedAt))];
  const { data, isError, refetch } = useQuery({
    queryKey: ['unusedApps', listVersion],
    queryFn: apps ? () => findUnusedApps(services, apps, Date.now()) : skipToken,
    placeholderData: keepPreviousData,
  });

  const unusedApps = data?.filter(unusedApp => isUnusedFor(unusedApp, periodDays, Date.now()));
  return {
    /** Undefined while loading, after a failure, and without usage access. */
    unusedApps: isError || isListingFailed ? undefined : unusedApps,
    totalBytes: sumBy(unusedApps ?? [], unusedApp => unusedApp.totalBytes),
    isDenied: data === null,
    isError,
    refetch,
  };
}
