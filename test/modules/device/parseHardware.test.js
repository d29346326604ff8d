import { createTypicalHardware } from '../../../dev/sampleData/createTypicalHardware';
import { parseBattery } from '../../../src/modules/device/parseBattery';
import { parseBuild } from '../../../src/modules/device/parseBuild';
import { parseCameras } from '../../../src/modules/device/parseCameras';
import { parseMemory, parseStorage } from '../../../src/modules/device/parseCapacity';
import { parseCpu } from '../../../src/modules/device/parseCpu';
import { parseDisplay } from '../../../src/modules/device/parseDisplay';
import { parseGpu } from '../../../src/modules/device/parseGpu';
import { parseSensor, parseSensorReading } from '../../../src/modules/device/parseSensors';

const INTEGER_MIN_VALUE = -2147483648;
const { battery, build, cameras, cpu, display, gpu, memory, sensors } = createTypicalHardware();

describe('parseBuild', () => {
  test.each(['unknown', 'UNKNOWN', '', '  ', null])('a model of %p is not exposed', model => {
    expect(parseBuild({ ...build, model }).model).toBeNull();
  });

  test('the security patch is a local calendar day', () => {
    expect(parseBuild(build).securityPatchAt).toBe(new Date(2026, 11, 5).getTime());
  });

  test.each(['unknown', 'not a date'])('a security patch of %p is not exposed', securityPatch => {
    expect(parseBuild({ ...build, securityPatch }).securityPatchAt).toBeNull();
  });
});

describe('parseBattery', () => {
  test.each([
    [{ voltage: 4 }, { volts: 4 }],
    [{ voltage: 4200 }, { volts: 4.2 }],
    [{ voltage: 0 }, { volts: null }],
    [{ temperature: 250 }, { temperatureCelsius: 25 }],
    [{ temperature: 0 }, { temperatureCelsius: 0 }],
    [{ temperature: -55 }, { temperatureCelsius: -5.5 }],
    [{ temperature: INTEGER_MIN_VALUE }, { temperatureCelsius: null }],
    [
      { level: 51, scale: 255 },
      { levelFraction: 0.2, isLow: false },
    ],
    [{ level: 0 }, { levelFraction: 0, isLow: true }],
    [{ level: -1 }, { levelFraction: null, isLow: false }],
    [{ scale: 0 }, { levelFraction: null }],
    [{ health: 1 }, { health: null }],
    [{ health: 3 }, { health: 'overheated' }],
    [{ plugged: 0 }, { chargingType: 'none' }],
    [{ plugged: 4 }, { chargingType: 'wireless' }],
    [{ cycleCount: 0 }, { cycleCount: null }],
    [{ chargeCounter: 3_572_000 }, { chargeMilliampHours: 3572 }],
  ])('%j gives %j', (status, expected) => {
    expect(parseBattery({ ...battery, ...status })).toMatchObject(expected);
  });
});

describe('parseStorage', () => {
  test.each([
    [137_438_953_472, 128e9],
    [128_000_000_000, 128e9],
    [119_000_000_000, 128e9],
    [549_755_813_888, 512e9],
    [1_000_000_000_000, 1e12],
    [1_099_511_627_776, 1e12],
    [2_000_000_000_000, 2e12],
  ])('a total of %d bytes is marketed as %d', (totalBytes, expectedBytes) => {
    expect(parseStorage({ totalBytes, freeBytes: 0 }).totalBytes).toBe(expectedBytes);
  });

  test('used is the marketed total minus free', () => {
    expect(parseStorage({ totalBytes: 137_438_953_472, freeBytes: 41e9 }).usedBytes).toBe(87e9);
  });

  test('used is never negative', () => {
    expect(parseStorage({ totalBytes: 137_438_953_472, freeBytes: 130e9 }).usedBytes).toBe(0);
  });

  test('used is not exposed without the free space', () => {
    expect(parseStorage({ totalBytes: 128e9, freeBytes: null }).usedBytes).toBeNull();
  });
});

describe('parseMemory', () => {
  test('used is the total of the device minus what is available', () => {
    expect(parseMemory({ ...memory, totalBytes: 7.8e9, availableBytes: 3e9 }).usedBytes).toBe(
      4.8e9,
    );
  });

  test.each([12e9, 12 * 2 ** 30])('%d advertised bytes are marketed as 12 GB', advertisedBytes => {
    expect(parseMemory({ ...memory, advertisedBytes }).marketedBytes).toBe(12e9);
  });
});

describe('parseCpu', () => {
  test('cores form clusters by maximum frequency, slowest first', () => {
    expect(parseCpu({ ...cpu, cores: cpu.cores.toReversed() }, []).clusters).toEqual([
      { coreCount: 4, minKhz: 820_000, maxKhz: 1_950_000 },
      { coreCount: 3, minKhz: 357_000, maxKhz: 2_600_000 },
      { coreCount: 1, minKhz: 700_000, maxKhz: 3_105_000 },
    ]);
  });

  test('the peak is the fastest readable core', () => {
    expect(parseCpu(cpu, [900_000, null, 1_200_000]).peakKhz).toBe(1_200_000);
  });

  test('there is no peak without a readable core', () => {
    expect(parseCpu(cpu, [null, 0]).peakKhz).toBeNull();
  });

  test('the hardware name replaces an unknown SoC model', () => {
    expect(parseCpu({ ...cpu, socModel: 'unknown', hardware: 'qcom' }, []).socModel).toBe('qcom');
  });
});

describe('parseGpu', () => {
  test('the GL version splits into the API version and the driver', () => {
    const info = { ...gpu, openGlVersion: 'OpenGL ES 3.2 V@0615.73 (GIT@8f5499e)' };
    expect(parseGpu(info)).toMatchObject({
      openGlVersion: '3.2',
      driver: 'V@0615.73 (GIT@8f5499e)',
    });
  });

  test('the Vulkan version is unpacked', () => {
    expect(parseGpu({ ...gpu, vulkanVersion: 0x401080 }).vulkanVersion).toBe('1.1.128');
  });
});

describe('parseDisplay', () => {
  test('refresh rates are rounded, distinct and ascending', () => {
    const info = { ...display, supportedRefreshRatesHz: [120.00001, 59.94, 90, 60] };
    expect(parseDisplay(info).supportedRefreshRatesHz).toEqual([60, 90, 120]);
  });

  test('there is no size without a physical density', () => {
    expect(parseDisplay({ ...display, xDpi: 0 }).diagonalInches).toBeNull();
  });
});

describe('parseCameras', () => {
  const [logicalCamera, , mainLens] = cameras;

  test('each lens is listed once, back before front and highest resolution first', () => {
    expect(parseCameras(cameras).map(camera => [camera.facing, camera.widthPixels])).toEqual([
      ['back', 8160],
      ['back', 4000],
      ['front', 3744],
    ]);
  });

  test('a logical camera whose lenses are hidden is listed itself', () => {
    expect(parseCameras([logicalCamera])).toHaveLength(1);
  });

  test('a lens has the flash of its logical camera', () => {
    expect(parseCameras([logicalCamera, { ...mainLens, hasFlash: false }])[0].hasFlash).toBe(true);
  });
});

describe('parseSensor', () => {
  const createSensor = overrides => parseSensor({ ...sensors[0], index: 0, ...overrides });

  test.each([2 ** 32, 3.4e38, 0])('a range of %d is not exposed', maximumRange => {
    expect(createSensor({ maximumRange }).maximumRange).toBeNull();
  });

  test('a light reading drops its padding values', () => {
    expect(parseSensorReading(createSensor({ type: 5 }), [212, 0, 0])).toEqual([{ value: 212 }]);
  });

  test('a reading of a vendor type keeps every value', () => {
    expect(parseSensorReading(createSensor({ type: 65_547 }), [1, 2, 3, 4])).toHaveLength(4);
  });
});
