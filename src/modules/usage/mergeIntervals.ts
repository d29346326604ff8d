/** Epoch milliseconds; `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

/** The union of `intervals` in time order; gaps of at most `maxGapMs` are filled. */
export function mergeIntervals(intervals: readonly Interval[], maxGapMs = 0): Interval[] {
  const merged: Interval[] = [];
  let current: Interval | undefined;
  for (const { start, end } of [...intervals].sort((left, right) => left.start - right.start)) {
    if (current && start - current.end <= maxGapMs) {
      current.end = Math.max(current.end, end);
    } else {
      current = { start, end };
      merged.push(current);
    }
  }
  return merged;
}
