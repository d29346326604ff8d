import type { Services } from '../../services/Services';
import type { AppSummary } from '../apps/AppSummary';
import { readLastUsedTimes } from './readLastUsedTimes';
import { isUnusedFor, rankBySpace, SHORTEST_PERIOD_DAYS, type UnusedApp } from './UnusedApp';

/**
 * The `apps` that are unused for the shortest period, largest first; null without usage access.
 * System apps cannot be uninstalled and archived ones already are, so neither is included.
 */
export async function findUnusedApps(
  { deviceBridge, systemInfo }: Pick<Services, 'deviceBridge' | 'systemInfo'>,
  apps: AppSummary[],
  now: number,
): Promise<UnusedApp[] | null> {
  const [lastUsedTimes, { launcherPackageName, keyboardPackageName }] = await Promise.all([
    readLastUsedTimes(deviceBridge),
    deviceBridge.getDefaultApps(),
  ]);
  if (!lastUsedTimes) {
    return null;
  }

  const activeNames = [launcherPackageName, keyboardPackageName, systemInfo.getOwnPackageName()];
  const candidates = apps
    .filter(app => !app.isSystem && !app.isArchived && !activeNames.includes(app.packageName))
    .map(app => ({ app, lastUsedAt: lastUsedTimes.get(app.packageName) ?? null }))
    .filter(candidate => isUnusedFor(candidate, SHORTEST_PERIOD_DAYS, now));
  const storage = await deviceBridge.listStorageUsage(candidates.map(({ app }) => app.packageName));
  return storage.status === 'granted' ? rankBySpace(candidates, storage.value) : null;
}
