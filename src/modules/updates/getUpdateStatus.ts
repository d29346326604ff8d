export type UpdateStatus = 'available' | 'upToDate' | 'unknown';

/** The digit runs that follow one run of letters; `letters` is empty for a leading number. */
interface VersionPart {
  letters: string;
  numbers: string[];
}

/** "v2.4-rc.1 (88)" becomes `[{letters: '', numbers: ['2', '4']}, {letters: 'rc', numbers: ['1']}]`. */
function splitVersion(version: string): VersionPart[] {
  const runs = version
    .toLowerCase()
    .replace(/\([^)]*\)/g, ' ')
    .replace(/^\s*v(?![a-z])/, '')
    .match(/\d+|[a-z]+/g);
  const parts: VersionPart[] = [];
  for (const run of runs ?? []) {
    const lastPart = parts[parts.length - 1];
    if (!/^\d/.test(run)) {
      parts.push({ letters: run, numbers: [] });
    } else if (lastPart) {
      lastPart.numbers.push(run);
    } else {
      parts.push({ letters: '', numbers: [run] });
    }
  }
  return parts;
}

/** Positive when `left` is greater. A missing number is zero; numbers may have any length. */
function compareNumbers(left: string[], right: string[]): number {
  for (let index = 0; index < Math.max(left.length, right.length); index++) {
    const difference = BigInt(left[index] ?? 0) - BigInt(right[index] ?? 0);
    if (difference) {
      return Number(difference);
    }
  }
  return 0;
}

/** Compares the numbers of two version names, up to the first letters that differ. */
export function getUpdateStatus(installedVersion: string, storeVersion: string): UpdateStatus {
  if (installedVersion === storeVersion) {
    return 'upToDate';
  }
  const installedParts = splitVersion(installedVersion);
  let hasComparedNumbers = false;
  for (const [index, storePart] of splitVersion(storeVersion).entries()) {
    const installedPart = installedParts[index];
    if (installedPart?.letters !== storePart.letters) {
      break;
    }
    hasComparedNumbers ||= installedPart.numbers.length > 0 && storePart.numbers.length > 0;
    const order = compareNumbers(storePart.numbers, installedPart.numbers);
    if (hasComparedNumbers && order !== 0) {
      return order > 0 ? 'available' : 'upToDate';
    }
  }
  return hasComparedNumbers ? 'upToDate' : 'unknown';
}
