import dayjs from 'dayjs';
import type { AppStorageUsage } from '../../services/bridge/usage';
import type { AppSummary } from '../apps/AppSummary';

export const UNUSED_PERIODS_DAYS = [30, 90, 180] as const;
export const SHORTEST_PERIOD_DAYS = UNUSED_PERIODS_DAYS[0];

export interface UnusedApp {
  app: AppSummary;
  /** Null when Android has no record. */
  lastUsedAt: number | null;
  /** Null when Android gave no statistics for the package. */
  storage: AppStorageUsage | null;
  /** App, data and cache; the package size without statistics. */
  totalBytes: number;
}

/** Whether the app was both installed and last used more than `periodDays` before `now`. */
export function isUnusedFor(
  { app, lastUsedAt }: Pick<UnusedApp, 'app' | 'lastUsedAt'>,
  periodDays: number,
  now: number,
): boolean {
  const periodStart = dayjs(now).subtract(periodDays, 'day').valueOf();
  return Math.max(app.installedAt, lastUsedAt ?? 0) < periodStart;
}

/** Pairs each app with the space it takes, largest first. */
export function rankBySpace(
  candidates: Pick<UnusedApp, 'app' | 'lastUsedAt'>[],
  storageUsage: AppStorageUsage[],
): UnusedApp[] {
  const storageByName = new Map(storageUsage.map(storage => [storage.packageName, storage]));
  return candidates
    .map(candidate => {
      const storage = storageByName.get(candidate.app.packageName) ?? null;
      const totalBytes = storage ? storage.appBytes + storage.dataBytes : candidate.app.sizeBytes;
      return { ...candidate, storage, totalBytes };
    })
    .sort((left, right) => right.totalBytes - left.totalBytes);
}
