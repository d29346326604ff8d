import { getWeekEventRange, summarizeWeek } from '../../../src/modules/usage/screenTime';

const MINUTE_MS = 60_000;
const getTime = (day, hour = 0, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();
const NOW = getTime(10, 20);

function createEvents(packageName, start, end) {
  return [
    { timestamp: start, type: 'resumed', packageName, className: 'Main' },
    { timestamp: end, type: 'paused', packageName, className: 'Main' },
  ];
}

test('the event range starts a day before the week and ends now', () => {
  expect(getWeekEventRange(NOW)).toEqual({ from: getTime(3), to: NOW });
});

test('the week keeps only the last 7 days of a session from the day before', () => {
  const { days } = summarizeWeek(createEvents('a', getTime(3, 23), getTime(4, 0, 10)), NOW);

  expect(days.map(day => day.totalMs / MINUTE_MS)).toEqual([10, 0, 0, 0, 0, 0, 0]);
});

test('split screen counts once in the total and fully for each app', () => {
  const { today } = summarizeWeek(
    [
      ...createEvents('short', getTime(10, 9, 0), getTime(10, 9, 10)),
      ...createEvents('long', getTime(10, 9, 5), getTime(10, 9, 25)),
    ],
    NOW,
  );

  expect(today.totalMs).toBe(25 * MINUTE_MS);
  expect(today.apps).toMatchObject([
    { packageName: 'long', durationMs: 20 * MINUTE_MS },
    { packageName: 'short', durationMs: 10 * MINUTE_MS },
  ]);
});

test('a session is divided among the hours that it spans', () => {
  const { today } = summarizeWeek(createEvents('a', getTime(10, 8, 45), getTime(10, 10, 5)), NOW);

  expect(today.hours.slice(7, 12).map(hour => hour.durationMs / MINUTE_MS)).toEqual([
    0, 15, 60, 5, 0,
  ]);
});

test('days before the oldest event are not retained, and idle days after it are', () => {
  const { days } = summarizeWeek(createEvents('a', getTime(7, 14), getTime(7, 15)), NOW);

  expect(days.map(day => day.isRetained)).toEqual([false, false, false, true, true, true, true]);
});

test('only the day of the oldest event is partial', () => {
  const { days } = summarizeWeek(createEvents('a', getTime(7, 14), getTime(8, 1)), NOW);

  expect(days.filter(day => day.recordsStartAt !== null)).toMatchObject([
    { dayStart: getTime(7), recordsStartAt: getTime(7, 14) },
  ]);
});

test('without any event, today is 0 and not unknown', () => {
  expect(summarizeWeek([], NOW).today).toMatchObject({
    isRetained: true,
    recordsStartAt: null,
    totalMs: 0,
  });
});
