import type { TimeRange, UsageEvent } from '../../services/bridge/usage';
import { getRecentDaysRange } from './localDays';
import { mergeIntervals } from './mergeIntervals';
import { pairActivityEvents } from './pairActivityEvents';

const MAX_ACTIVITY_GAP_MS = 2000;
const MIN_SESSION_MS = 1000;

/** Times are epoch milliseconds. */
export interface UsageSession {
  packageName: string;
  start: number;
  end: number;
  durationMs: number;
}

/**
 * The sessions between `from` and `to`, ordered by start and cut at the device's local midnight.
 * `events` should begin before `from`, so that a session that crosses it is clipped and not lost.
 * A session that is still open ends at `to`, which therefore must not be in the future.
 */
export function buildSessions(
  events: readonly UsageEvent[],
  { from, to }: TimeRange,
): UsageSession[] {
  const intervals = mergeIntervals(pairActivityEvents(events, to), {
    maxGapMs: MAX_ACTIVITY_GAP_MS,
    getKey: interval => interval.packageName,
  });

  // Intervals are ordered by start, so most of them share a day; `Date` arithmetic is slow.
  let day = { from: 0, to: 0 };
  const sessions: UsageSession[] = [];
  for (const { packageName, start: intervalStart, end: intervalEnd } of intervals) {
    const clippedEnd = Math.min(intervalEnd, to);
    let start = Math.max(intervalStart, from);
    while (start < clippedEnd) {
      if (start < day.from || start >= day.to) {
        day = getRecentDaysRange(start, 1);
      }
      const end = Math.min(day.to, clippedEnd);
      sessions.push({ packageName, start, end, durationMs: end - start });
      start = end;
    }
  }
  return sessions
    .filter(session => session.durationMs >= MIN_SESSION_MS)
    .sort((left, right) => left.start - right.start);
}
