import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyAction } from '../../hooks/device/useCopyAction';
import type { ReportRow } from '../../modules/device/deviceReport';
import type { Sensor } from '../../modules/device/parseSensors';
import { spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getSensorIcon } from './sensorIcons';

interface SensorRowProps {
  row: ReportRow;
  sensor: Sensor;
  onOpen(sensor: Sensor): void;
}

export function SensorRow({ row, sensor, onOpen }: SensorRowProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onOpen(sensor)} longPress={useCopyAction(row)} style={styles.row}>
      <IconTile icon={getSensorIcon(sensor)} size={36} />
      <Column isFlexible>
        <Text variant="value">{row.label}</Text>
        <Text variant="detail">{row.value ?? t('common.notAvailable')}</Text>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
