/** The result of a read that needs usage access. */
export type UsageResult<Value> = { status: 'granted'; value: Value } | { status: 'denied' };

export type UsageEventType =
  'resumed' | 'paused' | 'stopped' | 'screenOff' | 'shutdown' | 'startup';

export interface UsageEvent {
  /** Epoch milliseconds. Neighbouring events can be out of order. */
  timestamp: number;
  type: UsageEventType;
  packageName: string;
  className: string | null;
}

/** Epoch milliseconds; `to` is exclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

export type NetworkType = 'mobile' | 'wifi';

export interface ByteCounts {
  rxBytes: number;
  txBytes: number;
}

export interface UidTraffic extends ByteCounts {
  /** Android's UID: -4 is removed apps, -5 is tethering, `uid / 100000` is the profile. */
  uid: number;
  /** The packages that share `uid`; empty when Android names none. */
  packageNames: string[];
}

export interface NetworkStats {
  /** One entry per UID. */
  uids: UidTraffic[];
  /** The device's own counter; null when Android gives none, as without a SIM. */
  deviceTotal: ByteCounts | null;
}

export interface LastUsedTime {
  packageName: string;
  /** Epoch milliseconds, greater than 0. */
  lastUsedAt: number;
}

export interface AppStorageUsage {
  packageName: string;
  appBytes: number;
  /** Includes `cacheBytes`. */
  dataBytes: number;
  cacheBytes: number;
}

export interface UsageBridge {
  hasUsageAccess(): Promise<boolean>;
  openUsageSettings(): Promise<void>;
  /** Only events of a `UsageEventType` are returned. Android retains about 7 to 10 days. */
  usageEvents(from: number, to: number): Promise<UsageResult<UsageEvent[]>>;
  networkStats(range: TimeRange, type: NetworkType): Promise<UsageResult<NetworkStats>>;
  /** One entry per package that has a usage record. */
  listLastUsedTimes(): Promise<UsageResult<LastUsedTime[]>>;
  /** Packages whose statistics cannot be read are omitted. */
  listStorageUsage(packageNames: string[]): Promise<UsageResult<AppStorageUsage[]>>;
}
