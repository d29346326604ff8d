import type { ByteCounts, NetworkStats, UidTraffic } from '../../services/bridge/usage';
import { groupBy } from '../../utils/groupBy';
import { sumBy } from '../../utils/sumBy';
import { FIRST_APP_UID, LAST_APP_UID, REMOVED_UID, TETHERING_UID, UIDS_PER_PROFILE } from './uids';

export const NETWORK_TYPES = ['mobile', 'wifi'] as const;

/** The device's counter and the per-UID counters always differ a little. */
const OVERCOUNT_TOLERANCE = 0.05;

export type TrafficOwner = 'app' | 'system' | 'hotspot' | 'removed' | 'otherProfiles' | 'remainder';

export interface TrafficRow {
  key: string;
  owner: TrafficOwner;
  /** One package, or the packages of a shared UID. Empty unless `owner` is `app`. */
  packageNames: string[];
  totalBytes: number;
  /** Null for the remainder, which is only a difference of totals. */
  byteCounts: ByteCounts | null;
}

export interface DataUsage {
  total: ByteCounts;
  /** Largest first, then the remainder to `total`. */
  rows: TrafficRow[];
  /** The rows add up to clearly more than `total`, as when a VPN is billed for other apps. */
  isOvercounted: boolean;
}

export function getTotalBytes({ rxBytes, txBytes }: ByteCounts): number {
  return rxBytes + txBytes;
}

/** The device's own counter, or the sum of the UIDs where Android gives none. */
export function getNetworkTotal({ deviceTotal, uids }: NetworkStats): ByteCounts {
  return deviceTotal ?? sumByteCounts(uids);
}

export function summarizeDataUsage(stats: NetworkStats): DataUsage {
  const rows = [...groupBy(stats.uids, getRowKey)]
    .map(([key, entries]) => createRow(key, entries))
    .filter(row => row.totalBytes > 0)
    .sort((left, right) => right.totalBytes - left.totalBytes);

  const total = getNetworkTotal(stats);
  const remainderBytes = getTotalBytes(total) - sumBy(rows, row => row.totalBytes);
  if (remainderBytes > 0) {
    const owner = 'remainder';
    rows.push({
      key: owner,
      owner,
      packageNames: [],
      totalBytes: remainderBytes,
      byteCounts: null,
    });
  }
  const isOvercounted = -remainderBytes > getTotalBytes(total) * OVERCOUNT_TOLERANCE;
  return { total, rows, isOvercounted };
}

/** The bytes of `packageName` over all `networks`. `isShared`: they include other apps' bytes. */
export function getAppTraffic(networks: readonly NetworkStats[], packageName: string) {
  const entries = networks
    .flatMap(stats => stats.uids)
    .filter(entry => entry.packageNames.includes(packageName));
  return {
    totalBytes: sumBy(entries, getTotalBytes),
    isShared: entries.some(entry => entry.packageNames.length > 1),
  };
}

export function sumByteCounts(entries: readonly ByteCounts[]): ByteCounts {
  return {
    rxBytes: sumBy(entries, entry => entry.rxBytes),
    txBytes: sumBy(entries, entry => entry.txBytes),
  };
}

function getOwner({ uid, packageNames }: UidTraffic): TrafficOwner {
  if (uid === TETHERING_UID) {
    return 'hotspot';
  }
  if (uid === REMOVED_UID) {
    return 'removed';
  }
  const uidInProfile = uid % UIDS_PER_PROFILE;
  if (uidInProfile < FIRST_APP_UID || uidInProfile > LAST_APP_UID) {
    return 'system';
  }
  if (packageNames.length > 0) {
    return 'app';
  }
  return uid >= UIDS_PER_PROFILE ? 'otherProfiles' : 'removed';
}

/** An app's UIDs in different profiles share a key, as do all UIDs of any other owner. */
function getRowKey(entry: UidTraffic): string {
  const owner = getOwner(entry);
  return owner === 'app' ? `app:${[...entry.packageNames].sort().join()}` : owner;
}

function createRow(key: string, entries: [UidTraffic, ...UidTraffic[]]): TrafficRow {
  const owner = getOwner(entries[0]);
  const packageNames = owner === 'app' ? [...entries[0].packageNames].sort() : [];
  const byteCounts = sumByteCounts(entries);
  return { key, owner, packageNames, totalBytes: getTotalBytes(byteCounts), byteCounts };
}
