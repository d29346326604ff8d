import type { AppSummary } from '../apps/AppSummary';
import {
  describeUpdate,
  isInUpdateScope,
  type UpdateGroup,
  type UpdateRecords,
} from './describeUpdate';
import { isPending } from './UpdateCheck';

export interface UpdateOverview {
  groups: Record<UpdateGroup, AppSummary[]>;
  /** The apps that "Check all" looks up: those in scope that the user has not ignored. */
  checkableApps: AppSummary[];
  /** The checkable apps that no run has reached, also those with a known update. */
  pendingApps: AppSummary[];
  /** The checkable apps whose last lookup failed. */
  failedApps: AppSummary[];
  excludedSystemCount: number;
}

/** Groups keep the order of `apps`, except that changed listings lead the group `unknown`. */
export function buildUpdateOverview(
  apps: AppSummary[],
  records: UpdateRecords,
  includesSystemApps: boolean,
): UpdateOverview {
  const scopedApps = apps.filter(app => isInUpdateScope(app, includesSystemApps));
  const groups: UpdateOverview['groups'] = {
    available: [],
    upToDate: [],
    unknown: [],
    pending: [],
    ignored: [],
  };
  const changedListingApps: AppSummary[] = [];
  for (const app of scopedApps) {
    const description = describeUpdate(app, records);
    const hasChangedListing = description.group === 'unknown' && description.listingChangedAt;
    (hasChangedListing ? changedListingApps : groups[description.group]).push(app);
  }

  const checkableApps = scopedApps.filter(
    app => records.exclusions.get(app.packageName)?.kind !== 'ignoredApp',
  );
  const getCheck = (app: AppSummary) => records.checks.get(app.packageName);
  return {
    groups: { ...groups, unknown: [...changedListingApps, ...groups.unknown] },
    checkableApps,
    pendingApps: checkableApps.filter(app => isPending(getCheck(app))),
    failedApps: checkableApps.filter(app => getCheck(app)?.status === 'error'),
    excludedSystemCount: apps.length - scopedApps.length,
  };
}
