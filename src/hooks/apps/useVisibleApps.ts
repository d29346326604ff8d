import { useMemo } from 'react';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { createAppSearch } from '../../modules/apps/createAppSearch';
import { filterApps } from '../../modules/apps/filterApps';
import { sortApps } from '../../modules/apps/sortApps';
import { useHasBackup } from '../backups/useHasBackup';
import { useSetting } from '../settings/useSetting';
import { useHasUpdate } from '../updates/useHasUpdate';

/** Applies the stored filters and sort order once; a keystroke then only scans the result. */
export function useVisibleApps(apps: AppSummary[] | undefined, query: string): AppSummary[] {
  const [kind] = useSetting('appKind');
  const [filters] = useSetting('appFilters');
  const [sortOrder] = useSetting('appSortOrder');
  const hasUpdate = useHasUpdate(filters.includes('hasUpdate'));
  const hasBackup = useHasBackup();

  const searchApps = useMemo(() => {
    const filteredApps = filterApps(apps ?? [], { kind, filters, hasUpdate, hasBackup });
    return createAppSearch(sortApps(filteredApps, sortOrder));
  }, [apps, kind, filters, hasUpdate, hasBackup, sortOrder]);
  return useMemo(() => searchApps(query), [searchApps, query]);
}
