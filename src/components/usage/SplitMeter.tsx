import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import { sumBy } from '../../utils/sumBy';
import { Icon } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface SplitMeterProps {
  parts: { label: string; value: number; tone: Tone }[];
}

/** The shares of a total, with a legend. */
export function SplitMeter({ parts }: SplitMeterProps) {
  const total = sumBy(parts, part => part.value);
  const segments = parts.map(({ value, tone }) => ({ fraction: total && value / total, tone }));
  return (
    <>
      <Meter segments={segments} />
      <Row isWrapping gap="xs" style={styles.legend}>
        {parts.map(({ label, tone }) => (
          <Row key={tone} gap="xs" style={styles.entry}>
            <Icon name="circle" size={8} tone={tone} />
            <Text variant="detail" tone="body" style={styles.entry}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'space-between' },
  entry: { flexShrink: 1 },
});
