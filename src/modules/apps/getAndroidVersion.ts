const ANDROID_VERSIONS: Record<number, string> = {
  14: '4.0',
  15: '4.0.3',
  16: '4.1',
  17: '4.2',
  18: '4.3',
  19: '4.4',
  21: '5',
  22: '5.1',
  23: '6',
  24: '7',
  25: '7.1',
  26: '8',
  27: '8.1',
  28: '9',
  29: '10',
  30: '11',
  31: '12',
  32: '12L',
  33: '13',
  34: '14',
  35: '15',
  36: '16',
  37: '17',
};

/** The release that introduced `sdkLevel`; undefined for a very old or a future level. */
export function getAndroidVersion(sdkLevel: number): string | undefined {
  return ANDROID_VERSIONS[sdkLevel];
}
