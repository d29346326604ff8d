import type { UsageEvent } from '../services/bridge/usage';

/**
 * The form in which usage events cross the bridge. Event `i` has the time `timestamps[i]` and the
 * other fields of `kinds[kindIndexes[i]]`.
 */
export interface UsageEventTable {
  kinds: Omit<UsageEvent, 'timestamp'>[];
  timestamps: number[];
  kindIndexes: number[];
}

export function expandUsageEvents({
  kinds,
  timestamps,
  kindIndexes,
}: UsageEventTable): UsageEvent[] {
  return timestamps.map((timestamp, index) => {
    const kind = kinds[kindIndexes[index] ?? -1];
    if (!kind) {
      throw new RangeError(`kindIndexes[${index}] is not an index of kinds`);
    }
    return { timestamp, type: kind.type, packageName: kind.packageName, className: kind.className };
  });
}
