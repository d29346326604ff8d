import type {
  AppStorageUsage,
  UsageBridge,
  UsageEvent,
  UsageResult,
} from '../../src/services/bridge/usage';
import type { FakePackages } from './createFakePackages';
import type { FakeSystemUi } from './createFakeSystemUi';
import { createFakeTraffic } from './createFakeTraffic';

/** Android stops an activity shortly after it pauses it. */
const STOP_DELAY_MS = 600;

interface FakeUsageState {
  hasAccess: boolean;
  hasSim: boolean;
  events: UsageEvent[];
  /** By package name. A package without an entry has no usage record. */
  lastUsedTimes: Map<string, number>;
  /** By package name. An installed app without an entry gets sizes in proportion to its APKs. */
  storageUsage: Map<string, Omit<AppStorageUsage, 'packageName'>>;
}

export type FakeUsage = ReturnType<typeof createFakeUsage>;

export function createFakeUsage(systemUi: FakeSystemUi, packages: FakePackages) {
  const { readStats, recordTraffic, clearTraffic, shareUid } = createFakeTraffic(packages);
  const state: FakeUsageState = {
    hasAccess: true,
    hasSim: true,
    events: [],
    lastUsedTimes: new Map(),
    storageUsage: new Map(),
  };

  /** Adds the events of one activity that is in the foreground from `start` to `end`. */
  function recordActivity(packageName: string, start: number, end: number, className = 'Main') {
    state.events.push(
      { timestamp: start, type: 'resumed', packageName, className },
      { timestamp: end, type: 'paused', packageName, className },
      { timestamp: end + STOP_DELAY_MS, type: 'stopped', packageName, className },
    );
    state.lastUsedTimes.set(packageName, Math.max(end, state.lastUsedTimes.get(packageName) ?? 0));
  }

  function recordScreenOff(timestamp: number): void {
    state.events.push({ timestamp, type: 'screenOff', packageName: 'android', className: null });
  }

  function readStorageUsage(packageName: string): AppStorageUsage[] {
    const app = packages.getApp(packageName);
    if (!app) {
      return [];
    }
    const sizes = state.storageUsage.get(packageName) ?? {
      appBytes: Math.round(app.sizeBytes * 1.2),
      dataBytes: Math.round(app.sizeBytes * 0.4),
      cacheBytes: Math.round(app.sizeBytes * 0.1),
    };
    return [{ packageName, ...sizes }];
  }

  async function requireAccess<Value>(value: Value): Promise<UsageResult<Value>> {
    return state.hasAccess ? { status: 'granted', value } : { status: 'denied' };
  }

  const bridge: UsageBridge = {
    hasUsageAccess: async () => state.hasAccess,
    openUsageSettings: async () =>
      systemUi.openPage({
        title: 'Usage access',
        choices: {
          Allow: () => (state.hasAccess = true),
          Deny: () => (state.hasAccess = false),
        },
      }),
    usageEvents: (from, to) =>
      requireAccess(state.events.filter(({ timestamp }) => timestamp >= from && timestamp < to)),
    networkStats: (range, type) =>
      requireAccess(
        type === 'mobile' && !state.hasSim
          ? { uids: [], deviceTotal: null }
          : readStats(range, type),
      ),
    listLastUsedTimes: () =>
      requireAccess(
        [...state.lastUsedTimes].map(([packageName, lastUsedAt]) => ({ packageName, lastUsedAt })),
      ),
    listStorageUsage: packageNames => requireAccess(packageNames.flatMap(readStorageUsage)),
  };
  return { state, bridge, recordActivity, recordScreenOff, recordTraffic, clearTraffic, shareUid };
}
