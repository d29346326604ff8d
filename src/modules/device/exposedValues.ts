/** `Integer.MIN_VALUE`, which Android returns for an unsupported property. */
const UNSUPPORTED_NUMBER = -2_147_483_648;

/** Returns null for blank text and for `Build.UNKNOWN` in any case. */
export function parseText(text: string | null | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' || trimmedText.toLowerCase() === 'unknown' ? null : trimmedText;
}

export function parseNumber(value: number | null | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) && value !== UNSUPPORTED_NUMBER
    ? value
    : null;
}

/** For quantities of which 0 or a negative value can only mean that the device exposes none. */
export function parsePositive(value: number | null | undefined): number | null {
  const number = parseNumber(value);
  return number !== null && number > 0 ? number : null;
}

/** Returns the name of the Android constant `code`, or null when `namesByCode` lacks it. */
export function parseConstant<Name>(
  code: number | null,
  namesByCode: Readonly<Record<number, Name>>,
): Name | null {
  return code === null ? null : (namesByCode[code] ?? null);
}

/** Returns `part / whole` limited to the range 0 to 1, or null when either is not exposed. */
export function getFraction(part: number | null, whole: number | null): number | null {
  return part === null || !whole ? null : Math.min(Math.max(part / whole, 0), 1);
}

/** Returns the distinct exposed entries of `values`, in their order. */
export function listExposed<Value>(values: readonly (Value | null)[]): Value[] {
  return [...new Set(values)].filter(value => value !== null);
}
