import type { TimeRange, UsageEvent } from '../../services/bridge/usage';
import { groupBy } from '../../utils/groupBy';
import { sumBy } from '../../utils/sumBy';
import { buildSessions, type UsageSession } from './buildSessions';
import { getDayStart, listHourRanges } from './localDays';
import { type Interval, mergeIntervals } from './mergeIntervals';

export const WEEK_DAY_COUNT = 7;

export interface AppScreenTime {
  packageName: string;
  durationMs: number;
  /** Ordered by start. */
  sessions: UsageSession[];
}

export interface HourScreenTime extends TimeRange {
  durationMs: number;
}

export interface DayScreenTime {
  dayStart: number;
  /** False when the day ended before Android's oldest event: its screen time is unknown, not 0. */
  isRetained: boolean;
  /** The time of Android's oldest event when that is inside this day; otherwise null. */
  recordsStartAt: number | null;
  /** The union of the day's sessions, so apps in split screen count once. */
  totalMs: number;
  /** 24 entries that add up to `totalMs`. */
  hours: HourScreenTime[];
  /** Longest first. */
  apps: AppScreenTime[];
}

export interface WeekScreenTime {
  /** Oldest first; the last is `today`. */
  days: DayScreenTime[];
  today: DayScreenTime;
}

/** The range to query: the week, and the day before it for sessions that cross its start. */
export function getWeekEventRange(now: number): TimeRange {
  return { from: getDayStart(now, -WEEK_DAY_COUNT), to: now };
}

/** Summarises the last 7 local days from the `events` of `getWeekEventRange(now)`. */
export function summarizeWeek(events: readonly UsageEvent[], now: number): WeekScreenTime {
  const sessions = buildSessions(events, { from: getDayStart(now, 1 - WEEK_DAY_COUNT), to: now });
  const oldestEventTime = events.reduce((time, event) => Math.min(time, event.timestamp), now);

  function summarizeDay(dayOffset: number): DayScreenTime {
    const dayStart = getDayStart(now, dayOffset);
    const dayEnd = getDayStart(now, dayOffset + 1);
    const daySessions = sessions.filter(({ start }) => start >= dayStart && start < dayEnd);
    const hours = sumByHour(daySessions, dayStart);
    const isPartial = events.length > 0 && oldestEventTime > dayStart && oldestEventTime < dayEnd;
    return {
      dayStart,
      isRetained: oldestEventTime < dayEnd,
      recordsStartAt: isPartial ? oldestEventTime : null,
      totalMs: sumBy(hours, hour => hour.durationMs),
      hours,
      apps: rankApps(daySessions),
    };
  }

  const earlierDays = Array.from({ length: WEEK_DAY_COUNT - 1 }, (_, index) =>
    summarizeDay(index + 1 - WEEK_DAY_COUNT),
  );
  const today = summarizeDay(0);
  return { days: [...earlierDays, today], today };
}

/** The screen time of `packageName` on `day`; 0 and no sessions when the app was not used. */
export function getAppScreenTime(day: DayScreenTime, packageName: string): AppScreenTime {
  const app = day.apps.find(candidate => candidate.packageName === packageName);
  return app ?? { packageName, durationMs: 0, sessions: [] };
}

/** The day of `week` that starts at `dayStart`, or today when there is none. */
export function getDayOrToday(week: WeekScreenTime, dayStart: number | undefined): DayScreenTime {
  return week.days.find(day => day.dayStart === dayStart) ?? week.today;
}

function sumByHour(daySessions: Interval[], dayStart: number): HourScreenTime[] {
  const union = mergeIntervals(daySessions);
  let firstIndex = 0;
  return listHourRanges(dayStart).map(({ from, to }) => {
    // The union is ordered, so each hour continues from the first interval that reaches into it.
    let durationMs = 0;
    for (let index = firstIndex; index < union.length; index++) {
      const { start, end } = union[index] as Interval;
      if (start >= to) {
        break;
      }
      durationMs += Math.min(end, to) - Math.max(start, from);
      firstIndex = end <= to ? index + 1 : index;
    }
    return { from, to, durationMs };
  });
}

function rankApps(daySessions: UsageSession[]): AppScreenTime[] {
  return [...groupBy(daySessions, session => session.packageName)]
    .map(([packageName, sessions]) => ({
      packageName,
      durationMs: sumBy(sessions, session => session.durationMs),
      sessions,
    }))
    .sort((left, right) => right.durationMs - left.durationMs);
}
