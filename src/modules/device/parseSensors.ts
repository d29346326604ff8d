import type { SensorSpec } from '../../services/bridge/hardware';
import { parseConstant, parseNumber, parsePositive, parseText } from './exposedValues';

/** By `Sensor.TYPE_*`. `valueCount` is the number of leading values that form the reading. */
const SENSOR_TYPES = {
  1: { kind: 'accelerometer', unit: 'm/s²', valueCount: 3 },
  2: { kind: 'magnetometer', unit: 'µT', valueCount: 3 },
  3: { kind: 'orientation', unit: '°', valueCount: null },
  4: { kind: 'gyroscope', unit: 'rad/s', valueCount: 3 },
  5: { kind: 'light', unit: 'lx', valueCount: 1 },
  6: { kind: 'pressure', unit: 'hPa', valueCount: 1 },
  8: { kind: 'proximity', unit: 'cm', valueCount: 1 },
  9: { kind: 'gravity', unit: 'm/s²', valueCount: 3 },
  10: { kind: 'linearAcceleration', unit: 'm/s²', valueCount: 3 },
  11: { kind: 'rotation', unit: null, valueCount: 3 },
  12: { kind: 'humidity', unit: '%', valueCount: 1 },
  13: { kind: 'ambientTemperature', unit: '°C', valueCount: 1 },
  14: { kind: 'uncalibratedMagnetometer', unit: 'µT', valueCount: 3 },
  15: { kind: 'gameRotation', unit: null, valueCount: 3 },
  16: { kind: 'uncalibratedGyroscope', unit: 'rad/s', valueCount: 3 },
  17: { kind: 'significantMotion', unit: null, valueCount: 1 },
  18: { kind: 'stepDetector', unit: null, valueCount: 1 },
  19: { kind: 'stepCounter', unit: null, valueCount: 1 },
  20: { kind: 'geomagneticRotation', unit: null, valueCount: 3 },
  21: { kind: 'heartRate', unit: 'bpm', valueCount: 1 },
  35: { kind: 'uncalibratedAccelerometer', unit: 'm/s²', valueCount: 3 },
  36: { kind: 'hingeAngle', unit: '°', valueCount: 1 },
} as const;

const REPORTING_MODES = { 0: 'continuous', 1: 'onChange', 2: 'oneShot', 3: 'onEvent' } as const;
const AXES = ['X', 'Y', 'Z'];

/** Drivers state a missing range as the largest value of an integer or float type. */
const UNBOUNDED_RANGE = 2 ** 31 - 1;

export type Sensor = ReturnType<typeof parseSensor>;

export function parseSensor(spec: SensorSpec) {
  const type = parseConstant<(typeof SENSOR_TYPES)[keyof typeof SENSOR_TYPES]>(
    spec.type,
    SENSOR_TYPES,
  );
  return {
    index: spec.index,
    name: parseText(spec.name),
    vendor: parseText(spec.vendor),
    /** Null for a vendor's own type. */
    kind: type?.kind ?? null,
    unit: type?.unit ?? null,
    valueCount: type?.valueCount ?? null,
    reportingMode: parseConstant(spec.reportingMode, REPORTING_MODES),
    maximumRange: spec.maximumRange < UNBOUNDED_RANGE ? parsePositive(spec.maximumRange) : null,
    resolution: parsePositive(spec.resolution),
    powerMilliamps: parsePositive(spec.powerMilliamps),
  };
}

/** Drops the bias, accuracy and padding values that follow the reading of a known type. */
export function parseSensorReading({ valueCount }: Sensor, values: number[]) {
  return values.slice(0, valueCount ?? values.length).map((value, index) => ({
    axis: valueCount === AXES.length ? AXES[index] : undefined,
    value: parseNumber(value),
  }));
}
