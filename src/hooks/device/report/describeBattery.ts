import type { ReportGroup } from '../../../modules/device/deviceReport';
import type { Battery } from '../../../modules/device/parseBattery';
import type { HardwareFormatters } from '../useHardwareFormatters';

export function describeBattery(battery: Battery, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatPercent, formatQuantity, formatTemperature, formatVoltage } = formatters;
  const { levelFraction, status, health, chargingType, temperatureCelsius } = battery;
  const rows = [
    {
      label: t('device.battery.level'),
      value: formatPercent(levelFraction),
      fraction: levelFraction,
    },
    { label: t('device.battery.status'), value: status && t(`device.battery.statuses.${status}`) },
    {
      label: t('device.battery.health'),
      value: health && t(`device.battery.healthStates.${health}`),
    },
    { label: t('device.battery.temperature'), value: formatTemperature(temperatureCelsius) },
    { label: t('device.battery.voltage'), value: formatVoltage(battery.volts) },
    {
      label: t('device.battery.chargingType'),
      value: chargingType && t(`device.battery.chargingTypes.${chargingType}`),
    },
    { label: t('device.battery.technology'), value: battery.technology },
    { label: t('device.battery.cycles'), value: formatQuantity(battery.cycleCount, null) },
    {
      label: t('device.battery.charge'),
      value: formatQuantity(battery.chargeMilliampHours, 'mAh'),
    },
  ];
  return [{ rows }];
}
