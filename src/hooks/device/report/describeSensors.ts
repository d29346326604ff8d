import type { ReportGroup, ReportRow } from '../../../modules/device/deviceReport';
import type { Sensor } from '../../../modules/device/parseSensors';
import { type HardwareFormatters, joinParts } from '../useHardwareFormatters';

/** The name of a standard sensor type, or the vendor's name for its own type. */
export function getSensorTitle({ kind, name }: Sensor, { t }: HardwareFormatters): string {
  return kind ? t(`device.sensors.kinds.${kind}`) : (name ?? t('device.sensors.unnamed'));
}

export function describeSensorDetails(sensor: Sensor, formatters: HardwareFormatters): ReportRow[] {
  const { t, formatPreciseQuantity } = formatters;
  const { unit, reportingMode } = sensor;
  return [
    { label: t('device.vendor'), value: sensor.vendor },
    { label: t('device.sensors.range'), value: formatPreciseQuantity(sensor.maximumRange, unit) },
    { label: t('device.resolution'), value: formatPreciseQuantity(sensor.resolution, unit) },
    { label: t('device.sensors.power'), value: formatPreciseQuantity(sensor.powerMilliamps, 'mA') },
    {
      label: t('device.sensors.reporting'),
      value: reportingMode && t(`device.sensors.reportingModes.${reportingMode}`),
    },
  ];
}

function summarizeSensor(sensor: Sensor, formatters: HardwareFormatters): ReportRow {
  const { t, formatPreciseQuantity } = formatters;
  const range = formatPreciseQuantity(sensor.maximumRange, sensor.unit);
  const power = formatPreciseQuantity(sensor.powerMilliamps, 'mA');
  const lines = [
    joinParts([sensor.kind && sensor.name, sensor.vendor]),
    joinParts([range && t('device.sensors.rangeSummary', { range }), power]),
  ];
  return { label: getSensorTitle(sensor, formatters), value: joinParts(lines, '\n'), sensor };
}

export function describeSensors(sensors: Sensor[], formatters: HardwareFormatters): ReportGroup[] {
  const rows = sensors.map(sensor => summarizeSensor(sensor, formatters));
  return rows.length > 0 ? [{ rows }] : [];
}
