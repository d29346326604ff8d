import type { CameraSpec, CpuCore } from '../../src/services/bridge/hardware';
import type { SampleHardware, SampleSensor } from './SampleHardware';

const MAIN_LENS: CameraSpec = {
  id: '2',
  facing: 1,
  physicalCameraIds: [],
  widthPixels: 8160,
  heightPixels: 6128,
  apertures: [1.68],
  focalLengthsMm: [6.9],
  sensorWidthMm: 9.79,
  sensorHeightMm: 7.37,
  hasOpticalStabilization: true,
  hasVideoStabilization: true,
  hasFlash: true,
};

type SensorColumns = [
  type: number,
  name: string,
  vendor: string,
  reportingMode: number,
  maximumRange: number,
  resolution: number,
  powerMilliamps: number,
  values: number[] | null,
];

const SENSORS: SensorColumns[] = [
  [1, 'LSM6DSV', 'STMicro', 0, 156.9064, 0.004788, 0.17, [0.21, 4.87, 8.49]],
  [2, 'MMC5616', 'MEMSIC', 0, 3198.157, 0.0976, 1.1, [-12.4, 21.7, -38.9]],
  [4, 'LSM6DSV', 'STMicro', 0, 34.9066, 0.001222, 0.55, [0.02, -0.04, 0.01]],
  [5, 'TMD3733', 'AMS', 1, 65535, 0.01, 0.08, [212, 0, 0]],
  [6, 'ICP20100', 'InvenSense', 0, 1100, 0.0001, 0.005, [1009.42]],
  [8, 'TMD3733', 'AMS', 1, 5, 1, 0.08, [5]],
  [9, 'Gravity Sensor', 'Example', 0, 9.81, 0.00001, 0.72, [0.2, 4.88, 8.5]],
  [10, 'Linear Acceleration', 'Example', 0, 156.9064, 0.00001, 0.72, [0.01, -0.01, 0.02]],
  [11, 'Rotation Vector', 'Example', 0, 1, 0.00001, 1.82, [0.25, 0.04, 0.31, 0.92, 0.1]],
  [17, 'Significant Motion', 'Example', 2, 1, 1, 0.025, null],
  [18, 'Step Detector', 'Example', 3, 1, 1, 0.025, null],
  [19, 'Step Counter', 'Example', 1, 4_294_967_296, 1, 0.025, null],
  [65_547, 'Device Pickup Sensor', 'Example', 1, 1, 1, 0.25, []],
];

function createSensor(columns: SensorColumns): SampleSensor {
  const [type, name, vendor, reportingMode, maximumRange, resolution, powerMilliamps, values] =
    columns;
  return { type, name, vendor, reportingMode, maximumRange, resolution, powerMilliamps, values };
}

function createCluster(coreCount: number, minKhz: number, maxKhz: number): CpuCore[] {
  return Array.from({ length: coreCount }, () => ({
    minFrequencyKhz: minKhz,
    maxFrequencyKhz: maxKhz,
    governor: 'schedutil',
  }));
}

export function createTypicalHardware(): SampleHardware {
  return {
    build: {
      manufacturer: 'Example Devices',
      brand: 'Example',
      model: 'Example One',
      deviceCodename: 'heron',
      androidVersion: '16',
      sdkLevel: 36,
      buildId: 'BP3A.261105.004',
      securityPatch: '2026-12-05',
      bootloader: 'heron-16.2-13291547',
    },
    battery: {
      level: 76,
      scale: 100,
      status: 3,
      health: 2,
      plugged: 0,
      temperature: 314,
      voltage: 4087,
      technology: 'Li-ion',
      cycleCount: 212,
      chargeCounter: 3_572_000,
    },
    cpu: {
      socManufacturer: 'Example Silicon',
      socModel: 'EX8450',
      hardware: 'heron',
      supportedAbis: ['arm64-v8a', 'armeabi-v7a', 'armeabi'],
      cores: [
        ...createCluster(4, 820_000, 1_950_000),
        ...createCluster(3, 357_000, 2_600_000),
        ...createCluster(1, 700_000, 3_105_000),
      ],
    },
    cpuFrequenciesKhz: [
      955_000, 955_000, 1_197_000, 1_098_000, 1_795_000, 1_328_000, 1_795_000, 2_253_000,
    ],
    gpu: {
      renderer: 'Mali-G715',
      vendor: 'ARM',
      openGlVersion: 'OpenGL ES 3.2 v1.r46p0',
      vulkanVersion: 0x403000,
    },
    memory: { totalBytes: 7_812_000_000, availableBytes: 2_930_000_000, advertisedBytes: 8e9 },
    storage: { totalBytes: 137_438_953_472, freeBytes: 41e9 },
    display: {
      widthPixels: 1080,
      heightPixels: 2424,
      densityDpi: 420,
      xDpi: 422.03,
      yDpi: 421.71,
      refreshRateHz: 120.00001,
      supportedRefreshRatesHz: [120.00001, 60.000004, 90, 60.000004],
      hdrTypes: [2, 3, 4],
      isWideColorGamut: true,
    },
    cameras: [
      { ...MAIN_LENS, id: '0', physicalCameraIds: ['2', '3'] },
      {
        ...MAIN_LENS,
        id: '1',
        facing: 0,
        widthPixels: 3744,
        heightPixels: 2808,
        apertures: [2.2],
        focalLengthsMm: [2.74],
        sensorWidthMm: 4.57,
        sensorHeightMm: 3.43,
        hasOpticalStabilization: false,
        hasFlash: false,
      },
      { ...MAIN_LENS },
      {
        ...MAIN_LENS,
        id: '3',
        widthPixels: 4000,
        heightPixels: 3000,
        apertures: [2.2],
        focalLengthsMm: [1.95],
        sensorWidthMm: 5,
        sensorHeightMm: 3.75,
        hasOpticalStabilization: false,
      },
    ],
    sensors: SENSORS.map(createSensor),
  };
}
