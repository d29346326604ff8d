import type { BatteryStatus } from '../../services/bridge/hardware';
import { getFraction, parseConstant, parseNumber, parsePositive, parseText } from './exposedValues';

const STATUSES = { 2: 'charging', 3: 'discharging', 4: 'notCharging', 5: 'full' } as const;
const HEALTH_STATES = {
  2: 'good',
  3: 'overheated',
  4: 'dead',
  5: 'overvoltage',
  6: 'failure',
  7: 'cold',
} as const;
const CHARGING_TYPES = { 0: 'none', 1: 'ac', 2: 'usb', 4: 'wireless', 8: 'dock' } as const;

/** Some vendors report whole volts; no battery runs below this many millivolts. */
const MIN_MILLIVOLTS = 100;
const LOW_LEVEL_FRACTION = 0.15;

export type Battery = ReturnType<typeof parseBattery>;

export function parseBattery(status: BatteryStatus) {
  const level = status.level !== null && status.level >= 0 ? status.level : null;
  const levelFraction = getFraction(level, parsePositive(status.scale));
  const temperature = parseNumber(status.temperature);
  const voltage = parsePositive(status.voltage);
  const chargeMicroampHours = parsePositive(status.chargeCounter);
  return {
    levelFraction,
    isLow: levelFraction !== null && levelFraction <= LOW_LEVEL_FRACTION,
    status: parseConstant(status.status, STATUSES),
    health: parseConstant(status.health, HEALTH_STATES),
    chargingType: parseConstant(status.plugged, CHARGING_TYPES),
    temperatureCelsius: temperature === null ? null : temperature / 10,
    volts: voltage !== null && voltage >= MIN_MILLIVOLTS ? voltage / 1000 : voltage,
    technology: parseText(status.technology),
    cycleCount: parsePositive(status.cycleCount),
    chargeMilliampHours: chargeMicroampHours === null ? null : chargeMicroampHours / 1000,
  };
}
