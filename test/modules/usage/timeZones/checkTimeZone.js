// Runs in plain Node under the time zone in `TZ`; ../timeZones.test.js starts it once per zone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildSessions } from '../../../../src/modules/usage/buildSessions';
import { summarizeWeek } from '../../../../src/modules/usage/screenTime';
import { groupBy } from '../../../../src/utils/groupBy';
import { sumBy } from '../../../../src/utils/sumBy';
import { CLOCK_CHANGES } from './clockChanges';
import SESSION_CASES from './sessionCases.json';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const timeZone = process.env.TZ;
const clockChanges = CLOCK_CHANGES[timeZone];

for (const row of SESSION_CASES.filter(candidate => candidate.timeZone === timeZone)) {
  test(row.name, () => {
    const events = row.events.map(event => ({ ...event, timestamp: Date.parse(event.timestamp) }));
    const expected = row.expected.map(({ packageName, start, end }) => ({
      packageName,
      start: Date.parse(start),
      end: Date.parse(end),
      durationMs: Date.parse(end) - Date.parse(start),
    }));

    const range = { from: Date.parse(row.from), to: Date.parse(row.to) };
    assert.deepEqual(buildSessions(events, range), expected);
  });
}

for (const { dayStart, hourCount } of clockChanges) {
  test(`an app that is open all day on ${dayStart} has ${hourCount} hours`, () => {
    const start = Date.parse(dayStart);
    const event = { timestamp: start - HOUR_MS, type: 'resumed', packageName: 'a', className: 'A' };

    const { days } = summarizeWeek([event], start + 2 * DAY_MS);

    const day = days.find(candidate => candidate.dayStart === start);
    assert.equal(day.totalMs, hourCount * HOUR_MS);
    assert.equal(day.apps[0].durationMs, hourCount * HOUR_MS);
  });
}

/** Events of any type in any order, over the 8 days before a `now` soon after a clock change. */
const streamArbitrary = fc
  .record({
    anchor: fc.constantFrom('2027-01-09T00:00:00Z', ...clockChanges.map(day => day.dayStart)),
    nowOffsetMs: fc.integer({ min: 0, max: 3 * DAY_MS }),
    steps: fc.array(
      fc.record({
        gapMs: fc.oneof(...[3000, HOUR_MS, DAY_MS / 2].map(max => fc.integer({ min: -500, max }))),
        type: fc.oneof(
          { weight: 5, arbitrary: fc.constantFrom('resumed', 'resumed', 'paused', 'stopped') },
          { weight: 1, arbitrary: fc.constantFrom('screenOff', 'shutdown', 'startup') },
        ),
        packageName: fc.constantFrom('a', 'b', 'c'),
        className: fc.constantFrom('Main', 'Detail', null),
      }),
      { maxLength: 120, size: 'max' },
    ),
  })
  .map(({ anchor, nowOffsetMs, steps }) => {
    const now = Date.parse(anchor) + nowOffsetMs;
    let timestamp = now;
    const events = steps.map(({ gapMs, ...event }) => ({
      ...event,
      timestamp: (timestamp -= gapMs),
    }));
    const range = { from: now - 7 * DAY_MS, to: now };
    return { events: events.reverse(), now, range };
  });

function testProperty(name, checkStream) {
  test(name, () => fc.assert(fc.property(streamArbitrary, checkStream), { seed: 4, numRuns: 150 }));
}

// Intl is independent of the Date arithmetic under test.
const { format: formatLocalDate } = new Intl.DateTimeFormat('en', { timeZone });

testProperty('the sessions of one app never overlap', ({ events, range }) => {
  for (const sessions of groupBy(buildSessions(events, range), item => item.packageName).values()) {
    sessions.slice(1).forEach((session, index) => assert.ok(session.start >= sessions[index].end));
  }
});

testProperty('no session crosses local midnight', ({ events, range }) => {
  for (const { start, end } of buildSessions(events, range)) {
    assert.equal(formatLocalDate(end - 1), formatLocalDate(start));
  }
});

testProperty('each session is inside the range and lasts at least 1 s', ({ events, range }) => {
  for (const { start, end } of buildSessions(events, range)) {
    assert.ok(start >= range.from && end <= range.to && end - start >= 1000);
  }
});

testProperty('the total of a day never exceeds its elapsed time', ({ events, now }) => {
  const { days } = summarizeWeek(events, now);
  days.forEach((day, index) => {
    assert.ok(day.totalMs <= (days[index + 1]?.dayStart ?? now) - day.dayStart);
  });
});

testProperty('the hourly bars add up to the union of the sessions', ({ events, now }) => {
  for (const day of summarizeWeek(events, now).days) {
    const unionMs = measureUnion(day.apps.flatMap(app => app.sessions));
    assert.equal(day.totalMs, unionMs);
    assert.equal(
      sumBy(day.hours, hour => hour.durationMs),
      unionMs,
    );
  }
});

/** Brute force: sums each span between two consecutive boundaries that some session covers. */
function measureUnion(sessions) {
  const times = sessions.flatMap(({ start, end }) => [start, end]).sort((a, b) => a - b);
  const spans = times.slice(1).map((to, index) => ({ from: times[index], to }));
  const coveredSpans = spans.filter(({ from, to }) =>
    sessions.some(({ start, end }) => start <= from && end >= to),
  );
  return sumBy(coveredSpans, ({ from, to }) => to - from);
}
