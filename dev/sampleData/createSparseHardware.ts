import type { SampleHardware } from './SampleHardware';

const INTEGER_MIN_VALUE = -2_147_483_648;
const CORE_COUNT = 4;

/** A phone that exposes almost nothing, with each of the sentinels that vendors report. */
export function createSparseHardware(): SampleHardware {
  return {
    build: {
      manufacturer: 'unknown',
      brand: 'unknown',
      model: 'Example Lite',
      deviceCodename: 'unknown',
      androidVersion: '11',
      sdkLevel: 30,
      buildId: 'unknown',
      securityPatch: '',
      bootloader: 'unknown',
    },
    battery: {
      level: 12,
      scale: 100,
      status: 1,
      health: 1,
      plugged: null,
      temperature: INTEGER_MIN_VALUE,
      voltage: 4,
      technology: 'unknown',
      cycleCount: 0,
      chargeCounter: INTEGER_MIN_VALUE,
    },
    cpu: {
      socManufacturer: null,
      socModel: null,
      hardware: 'unknown',
      supportedAbis: ['armeabi-v7a'],
      cores: Array.from({ length: CORE_COUNT }, () => ({
        minFrequencyKhz: null,
        maxFrequencyKhz: null,
        governor: null,
      })),
    },
    cpuFrequenciesKhz: Array.from({ length: CORE_COUNT }, () => null),
    gpu: { renderer: null, vendor: null, openGlVersion: null, vulkanVersion: null },
    memory: { totalBytes: 1_930_000_000, availableBytes: 410_000_000, advertisedBytes: null },
    storage: { totalBytes: null, freeBytes: null },
    display: {
      widthPixels: 720,
      heightPixels: 1440,
      densityDpi: 280,
      xDpi: 0,
      yDpi: 0,
      refreshRateHz: 60,
      supportedRefreshRatesHz: [60],
      hdrTypes: null,
      isWideColorGamut: false,
    },
    cameras: [],
    sensors: [],
  };
}
