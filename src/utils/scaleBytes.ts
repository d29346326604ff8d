const UNITS = ['B', 'kB', 'MB', 'GB'] as const;

/**
 * Scales `byteCount` to the decimal unit in which it stays below 1,000 after rounding to
 * `fractionDigits` decimals, so that 999,999 bytes never reads "1,000 kB".
 */
export function scaleBytes(byteCount: number, fractionDigits: number) {
  let value = byteCount;
  for (const unit of UNITS) {
    if (Number(value.toFixed(fractionDigits)) < 1000) {
      return { value, unit };
    }
    value /= 1000;
  }
  return { value, unit: 'TB' };
}
