import type { TimeRange } from '../../services/bridge/usage';

const HOURS_PER_DAY = 24;

/**
 * The first instant of the local calendar day that is `dayOffset` days after the day of `time`.
 * Where a clock change skips midnight, that is the first time that exists.
 */
export function getDayStart(time: number, dayOffset = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** The last `dayCount` local calendar days, including the whole day of `now`. */
export function getRecentDaysRange(now: number, dayCount: number): TimeRange {
  return { from: getDayStart(now, 1 - dayCount), to: getDayStart(now, 1) };
}

/**
 * The 24 wall-clock hours of the day of `time`, which cover it without gap or overlap. An hour that
 * a clock change skips is empty, and an hour that it repeats includes both occurrences.
 */
export function listHourRanges(time: number): TimeRange[] {
  const date = new Date(time);
  const ranges: TimeRange[] = [];
  let to = getDayStart(time, 1);
  for (let hour = HOURS_PER_DAY - 1; hour >= 0; hour--) {
    const hourStart = new Date(date.getFullYear(), date.getMonth(), date.getDate(), hour);
    // Date moves a skipped hour forward, possibly past the start of the next one.
    const from = Math.min(hourStart.getTime(), to);
    ranges.unshift({ from, to });
    to = from;
  }
  return ranges;
}
