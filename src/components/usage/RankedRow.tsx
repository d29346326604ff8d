import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, type Tone } from '../../theme';
import { ListRow } from '../ui/ListRow';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

interface RankedRowProps {
  leading: ReactNode;
  title: string;
  value: string;
  /** The value relative to the largest in the list, from 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** The lines below the meter. */
  details?: string[];
  onPress?(): void;
  testID: string;
}

export function RankedRow({ value, fraction, tone, details = [], ...rowProps }: RankedRowProps) {
  const { isStacked } = useLayout();
  const valueText = <Text variant="value">{value}</Text>;
  return (
    <ListRow {...rowProps} accessory={!isStacked && valueText}>
      {isStacked && valueText}
      <View style={styles.meter}>
        <Meter segments={[{ fraction, tone }]} />
      </View>
      {details.map(detail => (
        <Text key={detail} variant="detail">
          {detail}
        </Text>
      ))}
    </ListRow>
  );
}

const styles = StyleSheet.create({ meter: { paddingVertical: spacing.xs } });
