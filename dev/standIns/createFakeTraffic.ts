import { sumByteCounts } from '../../src/modules/usage/dataUsage';
import { FIRST_APP_UID, REMOVED_UID } from '../../src/modules/usage/uids';
import type {
  ByteCounts,
  NetworkStats,
  NetworkType,
  TimeRange,
} from '../../src/services/bridge/usage';
import type { FakePackages } from './createFakePackages';

export interface TrafficRecord extends ByteCounts {
  /** A package name, a UID, or null for bytes that only the device's counter sees. */
  owner: string | number | null;
  network: NetworkType;
  time: number;
}

/** Android's per-UID network counters. */
export function createFakeTraffic(packages: FakePackages) {
  const records: TrafficRecord[] = [];
  const uidsByPackageName = new Map([['android', 1000]]);

  function getUid(packageName: string): number {
    const uid = uidsByPackageName.get(packageName) ?? FIRST_APP_UID + uidsByPackageName.size;
    uidsByPackageName.set(packageName, uid);
    return uid;
  }

  function getBilledUid({ owner }: TrafficRecord): number | null {
    if (typeof owner !== 'string') {
      return owner;
    }
    return packages.getApp(owner) ? getUid(owner) : REMOVED_UID;
  }

  function listPackageNames(uid: number): string[] {
    return [...uidsByPackageName.keys()].filter(
      packageName => getUid(packageName) === uid && packages.getApp(packageName),
    );
  }

  function readStats({ from, to }: TimeRange, network: NetworkType): NetworkStats {
    const matches = records.filter(
      record => record.network === network && record.time >= from && record.time < to,
    );
    const uids = [...new Set(matches.map(getBilledUid))].filter(uid => uid !== null);
    return {
      uids: uids.map(uid => ({
        uid,
        packageNames: listPackageNames(uid),
        ...sumByteCounts(matches.filter(record => getBilledUid(record) === uid)),
      })),
      deviceTotal: sumByteCounts(matches),
    };
  }

  /** By default the bytes are on Wi-Fi, now. */
  function recordTraffic(record: Pick<TrafficRecord, 'owner'> & Partial<TrafficRecord>): void {
    records.push({ network: 'wifi', time: Date.now(), rxBytes: 0, txBytes: 0, ...record });
  }

  function clearTraffic(): void {
    records.length = 0;
  }

  /** Gives `otherPackageName` the UID of `packageName`. */
  function shareUid(packageName: string, otherPackageName: string): void {
    uidsByPackageName.set(otherPackageName, getUid(packageName));
  }

  return { readStats, recordTraffic, clearTraffic, shareUid };
}
