import type { AppSummary } from './AppSummary';

export const APP_SORT_ORDERS = ['name', 'size', 'installed', 'updated'] as const;

export type AppSortOrder = (typeof APP_SORT_ORDERS)[number];

const SORT_FIELDS = { size: 'sizeBytes', installed: 'installedAt', updated: 'updatedAt' } as const;

/** Sorts largest or newest first. `appsByLabel` is sorted by label, which also breaks ties. */
export function sortApps(appsByLabel: AppSummary[], sortOrder: AppSortOrder): AppSummary[] {
  if (sortOrder === 'name') {
    return appsByLabel;
  }
  const field = SORT_FIELDS[sortOrder];
  return [...appsByLabel].sort((left, right) => right[field] - left[field]);
}
