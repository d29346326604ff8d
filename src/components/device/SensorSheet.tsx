import { describeSensorDetails, getSensorTitle } from '../../hooks/device/report/describeSensors';
import { useHardwareFormatters } from '../../hooks/device/useHardwareFormatters';
import type { Sensor } from '../../modules/device/parseSensors';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { RowGroup } from '../ui/RowGroup';
import { ReportRowView } from './ReportRowView';
import { getSensorIcon } from './sensorIcons';
import { SensorReading } from './SensorReading';

export function SensorSheet({ sensor, onClose }: { sensor: Sensor; onClose(): void }) {
  const formatters = useHardwareFormatters();
  return (
    <BottomSheet
      title={getSensorTitle(sensor, formatters)}
      subtitle={(sensor.kind && sensor.name) ?? undefined}
      leading={<IconTile icon={getSensorIcon(sensor)} />}
      onClose={onClose}
      footer={<Button variant="secondary" label={formatters.t('common.close')} onPress={onClose} />}
    >
      <SensorReading sensor={sensor} />
      <RowGroup>
        {describeSensorDetails(sensor, formatters).map(row => (
          <ReportRowView key={row.label} row={row} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
