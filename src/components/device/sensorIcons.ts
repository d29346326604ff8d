import type { Sensor } from '../../modules/device/parseSensors';
import type { IconName } from '../ui/Icon';

const ICONS: Record<NonNullable<Sensor['kind']>, IconName> = {
  accelerometer: 'axis-arrow',
  uncalibratedAccelerometer: 'axis-arrow',
  linearAcceleration: 'speedometer',
  gravity: 'arrow-collapse-down',
  magnetometer: 'magnet',
  uncalibratedMagnetometer: 'magnet',
  orientation: 'compass-outline',
  gyroscope: 'rotate-orbit',
  uncalibratedGyroscope: 'rotate-orbit',
  rotation: 'rotate-3d-variant',
  gameRotation: 'rotate-3d-variant',
  geomagneticRotation: 'rotate-3d-variant',
  light: 'brightness-6',
  pressure: 'gauge',
  proximity: 'signal-distance-variant',
  humidity: 'water-percent',
  ambientTemperature: 'thermometer',
  significantMotion: 'run',
  stepDetector: 'shoe-print',
  stepCounter: 'shoe-print',
  heartRate: 'heart-pulse',
  hingeAngle: 'angle-acute',
};

export function getSensorIcon({ kind }: Sensor): IconName {
  return kind ? ICONS[kind] : 'access-point';
}
