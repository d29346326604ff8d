import type { AppSummary } from './AppSummary';
import { isInstalledOutsideStore } from './installers';

export const APP_KINDS = ['user', 'system', 'all'] as const;
export const APP_FILTERS = ['hasUpdate', 'notFromStore', 'disabled', 'noBackup'] as const;

export type AppFilter = (typeof APP_FILTERS)[number];

interface FilterCriteria {
  kind: (typeof APP_KINDS)[number];
  /** An app must pass all of them. */
  filters: AppFilter[];
  hasUpdate(app: AppSummary): boolean;
  hasBackup(app: AppSummary): boolean;
}

export function filterApps(apps: AppSummary[], criteria: FilterCriteria): AppSummary[] {
  const { kind, filters, hasUpdate, hasBackup } = criteria;
  const predicates: Record<AppFilter, (app: AppSummary) => boolean> = {
    hasUpdate,
    notFromStore: isInstalledOutsideStore,
    disabled: app => !app.isEnabled,
    noBackup: app => !hasBackup(app),
  };
  return apps.filter(
    app =>
      (kind === 'all' || app.isSystem === (kind === 'system')) &&
      filters.every(filter => predicates[filter](app)),
  );
}
