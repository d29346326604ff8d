import { buildSessions } from '../../../src/modules/usage/buildSessions';

const NOON = new Date(2027, 0, 9, 12).getTime();

/** Takes `[seconds after noon, type, className]` of one app; returns `[start, end]` in seconds. */
function listSessionSeconds(...rows) {
  const events = rows.map(([seconds, type, className = 'Main']) => ({
    timestamp: NOON + seconds * 1000,
    type,
    packageName: 'com.example.notes',
    className,
  }));
  return buildSessions(events, { from: NOON, to: NOON + 3_600_000 }).map(({ start, end }) =>
    [start, end].map(time => (time - NOON) / 1000),
  );
}

test('a gap of exactly 2 s joins two activities', () => {
  expect(
    listSessionSeconds([0, 'resumed'], [10, 'paused'], [12, 'resumed', 'B'], [20, 'paused', 'B']),
  ).toEqual([[0, 20]]);
});

test('a gap above 2 s separates two sessions', () => {
  expect(
    listSessionSeconds([0, 'resumed'], [10, 'paused'], [12.5, 'resumed'], [20, 'paused']),
  ).toEqual([
    [0, 10],
    [12.5, 20],
  ]);
});

test('a session of exactly 1 s is kept', () => {
  expect(listSessionSeconds([0, 'resumed'], [1, 'paused'])).toEqual([[0, 1]]);
});

test('a session that clipping shortens below 1 s is dropped', () => {
  expect(listSessionSeconds([-60, 'resumed'], [0.5, 'paused'])).toEqual([]);
});

test('a stop without a pause closes the session', () => {
  expect(listSessionSeconds([0, 'resumed'], [30, 'stopped'])).toEqual([[0, 30]]);
});

test('pauses before an earlier stop do not account for a later stop', () => {
  const withDialog = [
    [0, 'resumed'],
    [10, 'paused'],
    [11, 'resumed'],
    [20, 'paused'],
    [21, 'stopped'],
  ];
  expect(listSessionSeconds(...withDialog, [100, 'resumed'], [130, 'stopped'])).toEqual([
    [0, 20],
    [100, 130],
  ]);
});

test('the late stops of two previous instances leave the third open', () => {
  const threeInstances = [
    [0, 'resumed'],
    [5, 'paused'],
    [5, 'resumed'],
    [6, 'paused'],
    [6, 'resumed'],
  ];
  expect(
    listSessionSeconds(...threeInstances, [7, 'stopped'], [8, 'stopped'], [60, 'paused']),
  ).toEqual([[0, 60]]);
});

test('a startup discards the open session', () => {
  expect(listSessionSeconds([0, 'resumed'], [600, 'startup'], [700, 'paused'])).toEqual([]);
});

test('a duplicate resume keeps the first start', () => {
  expect(listSessionSeconds([0, 'resumed'], [5, 'resumed'], [9, 'paused'])).toEqual([[0, 9]]);
});

test('events are paired in time order, not in delivery order', () => {
  expect(listSessionSeconds([9, 'paused'], [0, 'resumed'])).toEqual([[0, 9]]);
});

test('overlapping activities of one app count once', () => {
  expect(
    listSessionSeconds([0, 'resumed'], [5, 'resumed', 'B'], [8, 'paused', 'B'], [20, 'paused']),
  ).toEqual([[0, 20]]);
});
