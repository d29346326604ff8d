import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSensorReading } from '../../hooks/device/useSensorReading';
import { useLocale } from '../../i18n/LocaleContext';
import { parseSensorReading, type Sensor } from '../../modules/device/parseSensors';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

const FRACTION_DIGITS = 2;

export function SensorReading({ sensor }: { sensor: Sensor }) {
  const { t } = useTranslation();
  const { formatDecimal } = useLocale();
  const reading = useSensorReading(sensor);
  if (reading.status !== 'live') {
    const tone = reading.status === 'refused' ? 'caution' : 'informative';
    return <Notice tone={tone} message={t(`device.sensors.${reading.status}`)} />;
  }

  const components = parseSensorReading(sensor, reading.values);
  return (
    <SummaryCard caption={t('device.sensors.liveReading')}>
      <Row isWrapping gap="md">
        {components.map(({ axis, value }, index) => (
          <Column key={index} accessible style={styles.component}>
            {components.length > 1 && (
              <Text variant="tag" tone="brand">
                {axis ?? t('device.sensors.value', { number: index + 1 })}
              </Text>
            )}
            <Text variant={components.length > 1 ? 'title' : 'figure'} style={styles.digits}>
              {value === null ? t('common.notAvailable') : formatDecimal(value, FRACTION_DIGITS)}
            </Text>
            {sensor.unit && <Text variant="detail">{sensor.unit}</Text>}
          </Column>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  component: { flexGrow: 1, minWidth: '29%' },
  digits: { fontVariant: ['tabular-nums'] },
});
