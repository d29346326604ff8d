import type { ReportGroup } from '../../../modules/device/deviceReport';
import type { Display } from '../../../modules/device/parseDisplay';
import { type HardwareFormatters, joinParts } from '../useHardwareFormatters';

export function describeDisplay(display: Display, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatBoolean, formatDimensions, formatQuantity } = formatters;
  const { widthPixels, heightPixels, hdrFormats } = display;
  const formatRate = (rateHz: number | null) => formatQuantity(rateHz, 'Hz');
  const rows = [
    { label: t('device.resolution'), value: formatDimensions(widthPixels, heightPixels, 'px') },
    {
      label: t('device.display.size'),
      value: formatQuantity(display.diagonalInches, t('device.display.inches'), 1),
    },
    {
      label: t('device.display.pixelDensity'),
      value: formatQuantity(display.pixelsPerInch, 'ppi'),
    },
    { label: t('device.display.density'), value: formatQuantity(display.densityDpi, 'dpi') },
    { label: t('device.display.refreshRate'), value: formatRate(display.refreshRateHz) },
    {
      label: t('device.display.refreshRates'),
      value: joinParts(display.supportedRefreshRatesHz.map(formatRate)),
    },
    {
      label: t('device.display.hdr'),
      value: hdrFormats && (joinParts(hdrFormats) ?? t('device.display.noHdr')),
    },
    { label: t('device.display.wideColor'), value: formatBoolean(display.isWideColorGamut) },
  ];
  return [{ rows }];
}
