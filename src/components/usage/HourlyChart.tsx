import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { useLocale } from '../../i18n/LocaleContext';
import type { HourScreenTime } from '../../modules/usage/screenTime';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BarChart } from './BarChart';

interface HourlyChartProps {
  hours: HourScreenTime[];
  height: number;
  /** Shown above the bars, before the value of the tapped hour. */
  heading: ReactNode;
}

/** The bars are too narrow for a screen reader, which gets every value from one summary. */
export function HourlyChart({ hours, height, heading }: HourlyChartProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useLocale();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedHour = selectedIndex === null ? undefined : hours[selectedIndex];

  const formatHour = ({ from, to }: HourScreenTime) =>
    t('usage.timeRange', { start: formatTime(from), end: formatTime(to) });
  const usedHours = hours
    .filter(hour => hour.durationMs > 0)
    .map(hour => `${formatHour(hour)}: ${formatDuration(hour.durationMs)}`);
  const summary = t('usage.screenTime.hourlySummary', {
    hours: usedHours.join(', ') || t('usage.screenTime.noHours'),
  });

  return (
    <Column gap="sm">
      <Row isWrapping style={styles.spread}>
        {heading}
        {selectedHour && (
          <Text variant="tag" tone="brand">
            {formatHour(selectedHour)} · {formatDuration(selectedHour.durationMs)}
          </Text>
        )}
      </Row>
      <View accessible role="img" aria-label={summary}>
        <BarChart
          values={hours.map(hour => hour.durationMs)}
          selectedIndex={selectedIndex}
          height={height}
        >
          {hours.map((hour, index) => (
            <Pressable
              key={index}
              testID={`hour-bar-${index}`}
              accessible={false}
              tabIndex={-1}
              disabled={hour.from === hour.to}
              onPress={() => setSelectedIndex(index === selectedIndex ? null : index)}
              style={styles.target}
            />
          ))}
        </BarChart>
      </View>
      <HourAxis />
    </Column>
  );
}

function HourAxis() {
  const { formatDate } = useLocale();
  const axisHours = useLayout().isStacked ? [0, 12, 24] : [0, 6, 12, 18, 24];
  return (
    <Row style={styles.spread} aria-hidden>
      {axisHours.map(hour => (
        <Text key={hour} variant="detail">
          {formatDate(Date.UTC(2000, 0, 1, hour), { hour: 'numeric', timeZone: 'UTC' })}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  target: { flex: 1 },
});
