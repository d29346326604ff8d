import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatters } from '../../i18n/createFormatters';
import { useLocale } from '../../i18n/LocaleContext';

export type HardwareFormatters = ReturnType<typeof createHardwareFormatters>;

const KILOHERTZ_PER_GIGAHERTZ = 1e6;

/** Joins the present entries of `parts`; null when there is none. */
export function joinParts(parts: (string | null)[], separator = ' · '): string | null {
  return parts.filter(Boolean).join(separator) || null;
}

function passNull<Value>(formatValue: (value: Value) => string) {
  return (value: Value | null) => (value === null ? null : formatValue(value));
}

/** Each formatter returns null for a value that the device does not expose. */
function createHardwareFormatters(locale: Formatters, t: TFunction) {
  const { formatNumber, formatDecimal } = locale;

  /** Rounds `value` to at most `fractionDigits` decimals and appends `unit`. */
  function formatQuantity(value: number | null, unit: string | null, fractionDigits = 0) {
    return value === null
      ? null
      : joinParts([formatNumber(value, { maximumFractionDigits: fractionDigits }), unit], ' ');
  }

  /** For values of any magnitude, such as sensor ranges. */
  function formatPreciseQuantity(value: number | null, unit: string | null) {
    const isFractional = value !== null && value < 1;
    return isFractional
      ? joinParts([formatNumber(value, { maximumSignificantDigits: 3 }), unit], ' ')
      : formatQuantity(value, unit, 1);
  }

  function formatDimensions(width: number | null, height: number | null, unit: string) {
    const options = { useGrouping: false, maximumFractionDigits: 2 };
    return width === null || height === null
      ? null
      : `${formatNumber(width, options)} × ${formatNumber(height, options)} ${unit}`;
  }

  return {
    t,
    formatQuantity,
    formatPreciseQuantity,
    formatDimensions,
    formatDate: passNull<number>(locale.formatDate),
    formatStorageBytes: passNull(locale.formatBytes),
    formatMemoryBytes: passNull(locale.formatByteTotal),
    formatPercent: passNull((fraction: number) => formatNumber(fraction, { style: 'percent' })),
    formatTemperature: passNull((celsius: number) => `${formatDecimal(celsius, 1)} °C`),
    formatVoltage: passNull(
      (volts: number) =>
        `${formatNumber(volts, { minimumFractionDigits: 1, maximumFractionDigits: 2 })} V`,
    ),
    formatFrequency: passNull((kilohertz: number) =>
      kilohertz < KILOHERTZ_PER_GIGAHERTZ
        ? `${formatDecimal(Math.floor(kilohertz / 1000), 0)} MHz`
        : `${formatDecimal(kilohertz / KILOHERTZ_PER_GIGAHERTZ, 2)} GHz`,
    ),
    formatMegapixels: (megapixels: number | null) => formatQuantity(megapixels, 'MP', 1),
    formatAperture: (fNumber: number) => `f/${formatQuantity(fNumber, null, 2)}`,
    formatBoolean: passNull((isTrue: boolean) => t(isTrue ? 'device.yes' : 'device.no')),
  };
}

export function useHardwareFormatters(): HardwareFormatters {
  const locale = useLocale();
  const { t } = useTranslation();
  return useMemo(() => createHardwareFormatters(locale, t), [locale, t]);
}
