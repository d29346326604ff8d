import type { AppSummary } from '../apps/AppSummary';
import type { UpdateStatus } from './getUpdateStatus';
import {
  type CheckReason,
  compareWithStore,
  isPending,
  type UpdateCheck,
  type UpdateExclusion,
} from './UpdateCheck';

export const UPDATE_GROUPS = ['available', 'upToDate', 'unknown', 'pending', 'ignored'] as const;

export type UpdateGroup = (typeof UPDATE_GROUPS)[number];

export type UpdateDescription =
  /** `errorReason` is set when the version is from an earlier lookup, because the last one failed. */
  | { group: 'available'; storeVersion: string; errorReason: CheckReason | null }
  | { group: 'upToDate' }
  /** `listingChangedAt` is set when the version varies and the listing is newer than the app. */
  | { group: 'unknown'; reason: CheckReason; listingChangedAt: number | null }
  | { group: 'pending' }
  | { group: 'ignored'; exclusion: UpdateExclusion };

export interface UpdateRecords {
  checks: ReadonlyMap<string, UpdateCheck>;
  exclusions: ReadonlyMap<string, UpdateExclusion>;
}

export function isInUpdateScope(app: AppSummary, includesSystemApps: boolean): boolean {
  return includesSystemApps || !app.isSystem;
}

/** Each new result describes every app again, so the comparisons of the other checks are reused. */
const comparisons = new WeakMap<UpdateCheck, { app: AppSummary; status: UpdateStatus }>();

function getCurrentStatus(app: AppSummary, check: UpdateCheck): UpdateStatus {
  const comparison = comparisons.get(check);
  if (comparison?.app === app) {
    return comparison.status;
  }
  const status = compareWithStore(app, check.storeVersion);
  comparisons.set(check, { app, status });
  return status;
}

function describeUnknown(app: AppSummary, check: UpdateCheck): UpdateDescription {
  const { reason, listingUpdatedAt } = check;
  const isListingNewer = reason === 'varies' && (listingUpdatedAt ?? 0) > app.updatedAt;
  return {
    group: 'unknown',
    reason: reason ?? 'notComparable',
    listingChangedAt: isListingNewer ? listingUpdatedAt : null,
  };
}

/** Decides the group of `app` from its last check and the version that is installed now. */
export function describeUpdate(app: AppSummary, records: UpdateRecords): UpdateDescription {
  const check = records.checks.get(app.packageName);
  const exclusion = records.exclusions.get(app.packageName);
  if (exclusion?.kind === 'ignoredApp') {
    return { group: 'ignored', exclusion };
  }
  if (!check) {
    return { group: 'pending' };
  }

  const { storeVersion } = check;
  const status = getCurrentStatus(app, check);
  const errorReason = check.status === 'error' ? check.reason : null;
  if (storeVersion !== null && status === 'available') {
    return exclusion?.version === storeVersion
      ? { group: 'ignored', exclusion }
      : { group: 'available', storeVersion, errorReason };
  }
  if (isPending(check)) {
    return { group: 'pending' };
  }
  return status === 'upToDate' && !errorReason ? { group: status } : describeUnknown(app, check);
}

/** The store version that `app` can update to; null without one, or when the user has hidden it. */
export function getAvailableVersion(
  app: AppSummary,
  records: UpdateRecords,
  includesSystemApps: boolean,
): string | null {
  const description = describeUpdate(app, records);
  return description.group === 'available' && isInUpdateScope(app, includesSystemApps)
    ? description.storeVersion
    : null;
}
