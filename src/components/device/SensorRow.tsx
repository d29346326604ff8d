import { useTranslation } from 'react-i18next';
import { useCopyAction } from '../../hooks/device/useCopyAction';
import type { ReportRow } from '../../modules/device/deviceReport';
import type { Sensor } from '../../modules/device/parseSensors';
import { LinkRow } from '../ui/MenuRow';
import { getSensorIcon } from './sensorIcons';

interface SensorRowProps {
  row: ReportRow;
  sensor: Sensor;
  onOpen(sensor: Sensor): void;
}

export function SensorRow({ row, sensor, onOpen }: SensorRowProps) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon={getSensorIcon(sensor)}
      title={row.label}
      description={row.value ?? t('common.notAvailable')}
      onPress={() => onOpen(sensor)}
      longPress={useCopyAction(row)}
    />
  );
}
