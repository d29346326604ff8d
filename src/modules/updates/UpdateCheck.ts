import type { StoreListing, StoreLookupErrorKind } from '../../services/StoreVersionSource';
import type { AppSummary } from '../apps/AppSummary';
import { getUpdateStatus } from './getUpdateStatus';

export const CHECK_STATUSES = ['pending', 'available', 'upToDate', 'unknown', 'error'] as const;
export const CHECK_REASONS = [
  'varies',
  'notListed',
  'notComparable',
  'timeout',
  'network',
  'throttled',
  'unreadable',
] as const;

export type CheckReason = (typeof CHECK_REASONS)[number];

export interface UpdateCheck {
  packageName: string;
  /** As of `checkedAt`. Screens compare `storeVersion` with the version that is installed now. */
  status: (typeof CHECK_STATUSES)[number];
  reason: CheckReason | null;
  /** When the last lookup ended, in epoch milliseconds; null before the first one. */
  checkedAt: number | null;
  /** These three are from the last listing that was read; an error or a cancel keeps them. */
  storeVersion: string | null;
  listingUpdatedAt: number | null;
  releaseNotes: string | null;
}

/** The user's choice to hide the updates of one app. */
export type UpdateExclusion = { kind: 'ignoredApp' } | { kind: 'skippedVersion'; version: string };

export type LookupResult = StoreListing | { status: 'error'; errorKind: StoreLookupErrorKind };

const UNKNOWN_REASONS = { found: 'notComparable', varies: 'varies', missing: 'notListed' } as const;

export function compareWithStore(app: AppSummary, storeVersion: string | null) {
  return storeVersion === null ? 'unknown' : getUpdateStatus(app.versionName ?? '', storeVersion);
}

export function createPendingCheck(packageName: string, previous?: UpdateCheck): UpdateCheck {
  return {
    packageName,
    checkedAt: null,
    storeVersion: null,
    listingUpdatedAt: null,
    releaseNotes: null,
    ...previous,
    status: 'pending',
    reason: null,
  };
}

export function createFinishedCheck(
  app: AppSummary,
  result: LookupResult,
  checkedAt: number,
  previous?: UpdateCheck,
): UpdateCheck {
  if (result.status === 'error') {
    const lastKnown = createPendingCheck(app.packageName, previous);
    return { ...lastKnown, status: 'error', reason: result.errorKind, checkedAt };
  }
  const status = compareWithStore(app, result.version);
  return {
    packageName: app.packageName,
    status,
    reason: status === 'unknown' ? UNKNOWN_REASONS[result.status] : null,
    checkedAt,
    storeVersion: result.version,
    listingUpdatedAt: result.updatedAt,
    releaseNotes: result.releaseNotes,
  };
}

export function isPending(check: UpdateCheck | undefined): boolean {
  return check === undefined || check.status === 'pending';
}
