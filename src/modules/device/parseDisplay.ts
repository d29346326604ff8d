import type { DisplayInfo } from '../../services/bridge/hardware';
import { listExposed, parseConstant, parsePositive } from './exposedValues';

const HDR_FORMATS = { 1: 'Dolby Vision', 2: 'HDR10', 3: 'HLG', 4: 'HDR10+' } as const;

export type Display = ReturnType<typeof parseDisplay>;

/** Modes report rates such as 59.94 and 120.00001. */
function parseRefreshRate(rateHz: number): number | null {
  return parsePositive(Math.round(rateHz));
}

export function parseDisplay(info: DisplayInfo) {
  const { widthPixels, heightPixels, xDpi, yDpi, hdrTypes } = info;
  const hasPhysicalDpi = xDpi > 0 && yDpi > 0;
  const diagonalInches = hasPhysicalDpi
    ? parsePositive(Math.hypot(widthPixels / xDpi, heightPixels / yDpi))
    : null;
  return {
    widthPixels: parsePositive(widthPixels),
    heightPixels: parsePositive(heightPixels),
    diagonalInches,
    pixelsPerInch: diagonalInches && Math.hypot(widthPixels, heightPixels) / diagonalInches,
    densityDpi: parsePositive(info.densityDpi),
    refreshRateHz: parseRefreshRate(info.refreshRateHz),
    supportedRefreshRatesHz: listExposed(info.supportedRefreshRatesHz.map(parseRefreshRate)).sort(
      (left, right) => left - right,
    ),
    /** Empty for a display without HDR; null when the device does not say. */
    hdrFormats: hdrTypes && listExposed(hdrTypes.map(type => parseConstant(type, HDR_FORMATS))),
    isWideColorGamut: info.isWideColorGamut,
  };
}
