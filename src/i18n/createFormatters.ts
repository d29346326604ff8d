import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { DeviceLocale } from '../services/bridge/system';
import { scaleBytes } from '../utils/scaleBytes';

export type Formatters = ReturnType<typeof createFormatters>;

/**
 * Caches by options, because constructing an `Intl` formatter is slow on Hermes. A formatter keeps
 * the time zone that it was created in, so the device's offset is part of the key.
 */
function memoizeByOptions<Options, Formatter>(createFormatter: (options: Options) => Formatter) {
  const formatters = new Map<string, Formatter>();
  return (options: Options): Formatter => {
    const key = JSON.stringify([options, new Date().getTimezoneOffset()]);
    const formatter = formatters.get(key) ?? createFormatter(options);
    formatters.set(key, formatter);
    return formatter;
  };
}

/** Times are epoch milliseconds. Sizes use decimal units, as Android's Settings does. */
export function createFormatters({ languageTag, uses24HourClock }: DeviceLocale, t: TFunction) {
  const getNumberFormat = memoizeByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  const getDateFormat = memoizeByOptions(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, {
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        ...options,
      }),
  );

  function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
    return getNumberFormat(options).format(value);
  }

  /** Formats `value` with exactly `fractionDigits` decimals. */
  function formatDecimal(value: number, fractionDigits: number): string {
    return formatNumber(value, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  }

  /** Three significant digits: "182 MB", "96.4 MB", "1.46 GB". */
  function formatBytes(byteCount: number): string {
    const { value, unit } = scaleBytes(byteCount, 0);
    return `${formatNumber(value, { maximumSignificantDigits: 3 })} ${unit}`;
  }

  /** One decimal: "180.4 MB". */
  function formatByteTotal(byteCount: number): string {
    const { value, unit } = scaleBytes(byteCount, 1);
    return `${formatDecimal(value, unit === 'B' ? 0 : 1)} ${unit}`;
  }

  function formatDate(
    time: number,
    options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short', year: 'numeric' },
  ): string {
    return getDateFormat(options).format(time);
  }

  /** "8 Jan". */
  function formatShortDate(time: number): string {
    return formatDate(time, { day: 'numeric', month: 'short' });
  }

  /** "Friday 8 January". */
  function formatDay(time: number): string {
    return formatDate(time, { weekday: 'long', day: 'numeric', month: 'long' });
  }

  function formatTime(time: number): string {
    return formatDate(time, { hour: uses24HourClock ? '2-digit' : 'numeric', minute: '2-digit' });
  }

  /** For use inside a sentence: "today, 21:14", "yesterday, 21:14" or "3 Jan 2027, 21:14". */
  function formatRelativeDateTime(time: number, now = Date.now()): string {
    const today = dayjs(now);
    if (today.isSame(time, 'day')) {
      return t('common.todayAt', { time: formatTime(time) });
    }
    if (today.subtract(1, 'day').isSame(time, 'day')) {
      return t('common.yesterdayAt', { time: formatTime(time) });
    }
    return `${formatDate(time)}, ${formatTime(time)}`;
  }

  /** "1h 02m", "42m" or "35s"; with `showsSeconds`, "2m 05s" below one hour. */
  function formatDuration(durationMs: number, { showsSeconds = false } = {}): string {
    const totalSeconds = Math.floor(durationMs / 1000);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = totalSeconds % 60;
    if (hours > 0) {
      return t('common.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
    }
    if (minutes === 0 && seconds > 0) {
      return t('common.seconds', { seconds });
    }
    return showsSeconds
      ? t('common.minutesSeconds', { minutes, seconds: String(seconds).padStart(2, '0') })
      : t('common.minutes', { minutes });
  }

  return {
    formatNumber,
    formatDecimal,
    formatBytes,
    formatByteTotal,
    formatDate,
    formatShortDate,
    formatDay,
    formatTime,
    formatRelativeDateTime,
    formatDuration,
  };
}
