import { execFileSync } from 'node:child_process';
import { createFormatters } from '../../src/i18n/createFormatters';
import { createI18n } from '../../src/i18n/createI18n';

function getFormatters(languageTag = 'en-GB', uses24HourClock = true) {
  return createFormatters({ languageTag, uses24HourClock }, createI18n(languageTag).t);
}

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1000, '1 kB'],
  [999_999, '1 MB'],
  [96_440_000, '96.4 MB'],
  [1_456_000_000, '1.46 GB'],
])('formatBytes(%d) is "%s"', (byteCount, expectedText) => {
  expect(getFormatters().formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [182_000_000, '182.0 MB'],
  [999_940_000, '999.9 MB'],
  [999_960_000, '1.0 GB'],
])('formatByteTotal(%d) is "%s"', (byteCount, expectedText) => {
  expect(getFormatters().formatByteTotal(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0m'],
  [35_000, '35s'],
  [42 * 60_000 + 59_000, '42m'],
  [62 * 60_000, '1h 02m'],
])('formatDuration(%d) is "%s"', (durationMs, expectedText) => {
  expect(getFormatters().formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [true, /^21:14$/],
  [false, /^9:14\sPM$/],
])('with uses24HourClock %s, formatTime matches %s', (uses24HourClock, expectedPattern) => {
  const time = new Date(2027, 0, 9, 21, 14).getTime();

  expect(getFormatters('en-US', uses24HourClock).formatTime(time)).toMatch(expectedPattern);
});

test('formatTime follows a change of the time zone', () => {
  // Jest ignores a change of `TZ`, so it is made in a process of its own.
  const script = `
    const { createFormatters } = require('./src/i18n/createFormatters');
    const { formatTime } = createFormatters({ languageTag: 'en-GB', uses24HourClock: true });
    for (const timeZone of ['Europe/London', 'Europe/Madrid']) {
      process.env.TZ = timeZone;
      console.log(formatTime(Date.UTC(2027, 0, 11, 12)));
    }`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script]);

  expect(String(output).trim().split('\n')).toEqual(['12:00', '13:00']);
});
