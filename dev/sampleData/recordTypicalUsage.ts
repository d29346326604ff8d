import { getDayStart } from '../../src/modules/usage/localDays';
import { REMOVED_UID, TETHERING_UID } from '../../src/modules/usage/uids';
import type { NetworkType } from '../../src/services/bridge/usage';
import { OWN_PACKAGE_NAME } from '../standIns/createFakePackages';
import type { TrafficRecord } from '../standIns/createFakeTraffic';
import type { FakeUsage } from '../standIns/createFakeUsage';
import { createRandom, type Random } from './createRandom';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { USER_APP_LABELS } from './sampleNames';

const HISTORY_DAY_COUNT = 30;
const EVENT_RETENTION_DAY_COUNT = 9;

const LAUNCHER = 'com.example.system.launcher.services';
const SHARED_UID_APPS = ['com.example.cobalt', 'com.example.orbit'] as const;

/** `weight` is the relative frequency of launches. The last app has since been uninstalled. */
const HABITS = [
  { packageName: 'com.example.reel', weight: 7, maxMinutes: 19, kBPerMinute: 9000 },
  { packageName: 'com.example.beacon', weight: 13, maxMinutes: 7, kBPerMinute: 700 },
  { packageName: 'com.example.drift', weight: 7, maxMinutes: 10, kBPerMinute: 2800 },
  { packageName: 'com.example.atlas', weight: 4, maxMinutes: 12, kBPerMinute: 1100 },
  { packageName: 'com.example.loop', weight: 3, maxMinutes: 5, kBPerMinute: 12_000 },
  { packageName: 'com.example.notes', weight: 3, maxMinutes: 5, kBPerMinute: 60 },
  { packageName: 'com.example.cobalt', weight: 3, maxMinutes: 3, kBPerMinute: 900 },
  { packageName: 'com.example.lantern', weight: 2, maxMinutes: 6, kBPerMinute: 1500 },
  { packageName: 'com.example.aurora', weight: 1, maxMinutes: 1, kBPerMinute: 800 },
  { packageName: 'com.example.library', weight: 1, maxMinutes: 3, kBPerMinute: 400 },
  { packageName: 'com.example.prayer', weight: 1, maxMinutes: 2, kBPerMinute: 50 },
  { packageName: OWN_PACKAGE_NAME, weight: 1, maxMinutes: 2, kBPerMinute: 300 },
  { packageName: 'com.example.puzzlebox', weight: 1, maxMinutes: 9, kBPerMinute: 500 },
].flatMap(habit => Array.from({ length: habit.weight }, () => habit));

/** The most times that the phone is unlocked in each hour of the day. */
const UNLOCKS_BY_HOUR = [1, 0, 0, 0, 0, 0, 1, 3, 4, 2, 1, 2, 4, 3, 2, 1, 2, 3, 4, 5, 5, 4, 3, 1];
const COMMUTE_AND_LUNCH_HOURS = [8, 12, 13, 17];

/** Null is an app without a usage record. */
const UNUSED_DAY_COUNTS: Record<string, number | null> = {
  'com.example.marble': 34,
  'com.example.summit': 47,
  'com.example.quarry': 96,
  'com.example.yonder': 135,
  'com.example.fable': 212,
  'com.example.ember': 310,
  'com.example.deckhand': 400,
  'com.example.tempo': null,
  'com.example.umbra': null,
};

/** Records 9 days of events, 30 days of traffic and last-used times that agree with them. */
export function recordTypicalUsage(usage: FakeUsage, now: number): void {
  usage.shareUid(...SHARED_UID_APPS);
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    recordDay(usage, createRandom(daysAgo + 1), getDayStart(now, -daysAgo), now);
  }
  discardEventsBefore(usage, now - EVENT_RETENTION_DAY_COUNT * DAY_MS);
  recordLastUsedTimes(usage, now);
}

export function discardEventsBefore({ state }: FakeUsage, time: number): void {
  state.events = state.events.filter(event => event.timestamp >= time);
}

function recordDay(usage: FakeUsage, random: Random, dayStart: number, now: number): void {
  function recordBytes(
    owner: TrafficRecord['owner'],
    network: NetworkType,
    time: number,
    kilobytes: number,
  ) {
    const rxBytes = Math.round(kilobytes * 1000);
    const txBytes = Math.round(rxBytes * (0.03 + random.getFraction() * 0.12));
    usage.recordTraffic({ owner, network, time, rxBytes, txBytes });
  }

  /** The launcher, then one app that moves to a second activity, then the screen turns off. */
  function recordUnlock(time: number, maxDurationMs: number, network: NetworkType) {
    const { packageName, maxMinutes, kBPerMinute } = random.pickItem(HABITS);
    const start = time + random.getInteger(2000, 9000);
    const limitMs = Math.min(maxMinutes * MINUTE_MS, maxDurationMs);
    const durationMs = random.getInteger(Math.ceil(limitMs / 3), limitMs);
    const end = start + durationMs;
    if (end < now) {
      usage.recordActivity(LAUNCHER, time, start);
      usage.recordActivity(packageName, start, start + 8000);
      usage.recordActivity(packageName, start + 8040, end, 'Detail');
      usage.recordScreenOff(end);
      recordBytes(packageName, network, end, (durationMs / MINUTE_MS) * kBPerMinute);
    }
  }

  UNLOCKS_BY_HOUR.forEach((maxUnlockCount, hour) => {
    const hourStart = dayStart + hour * HOUR_MS;
    const network = COMMUTE_AND_LUNCH_HOURS.includes(hour) ? 'mobile' : 'wifi';
    const unlockCount = random.getInteger(Math.floor(maxUnlockCount / 2), maxUnlockCount);
    for (let index = 0; index < unlockCount; index++) {
      const slotMs = Math.floor(HOUR_MS / unlockCount);
      const delayMs = random.getInteger(0, Math.floor(slotMs / 5));
      recordUnlock(hourStart + index * slotMs + delayMs, slotMs - delayMs - MINUTE_MS, network);
    }
    if (hourStart < now) {
      recordBytes('android', network, hourStart, random.getInteger(200, 1800));
      recordBytes(null, network, hourStart, random.getInteger(50, 500));
    }
  });

  const noon = dayStart + 12 * HOUR_MS;
  if (noon < now) {
    recordBytes(TETHERING_UID, 'mobile', noon, random.getInteger(5000, 90_000));
    recordBytes(REMOVED_UID, 'wifi', noon, random.getInteger(500, 4000));
  }
}

/** Apps outside `HABITS` were last used before the oldest retained event. */
function recordLastUsedTimes({ state }: FakeUsage, now: number): void {
  const random = createRandom(1);
  for (const packageName of Object.keys(USER_APP_LABELS)) {
    const { [packageName]: dayCount = random.getInteger(10, 27) } = UNUSED_DAY_COUNTS;
    if (dayCount !== null && !state.lastUsedTimes.has(packageName)) {
      state.lastUsedTimes.set(packageName, now - dayCount * DAY_MS);
    }
  }
}
