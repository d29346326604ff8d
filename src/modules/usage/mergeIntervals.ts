/** Epoch milliseconds; `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

interface MergeOptions<Item> {
  /** Gaps up to this length are filled. */
  maxGapMs?: number;
  /** Only intervals with the same key are merged. */
  getKey?(item: Item): string;
}

/** The union of `items`, ordered by start. Each result is a copy of its first item, extended. */
export function mergeIntervals<Item extends Interval>(
  items: readonly Item[],
  { maxGapMs = 0, getKey }: MergeOptions<Item> = {},
): Item[] {
  const merged: Item[] = [];
  const latestByKey = new Map<string | undefined, Item>();
  for (const item of [...items].sort((left, right) => left.start - right.start)) {
    const key = getKey?.(item);
    const latest = latestByKey.get(key);
    if (latest && item.start - latest.end <= maxGapMs) {
      latest.end = Math.max(latest.end, item.end);
    } else {
      const copy = { ...item };
      latestByKey.set(key, copy);
      merged.push(copy);
    }
  }
  return merged;
}
