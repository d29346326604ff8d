import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { useLocale } from '../../i18n/LocaleContext';
import type { DayScreenTime } from '../../modules/usage/screenTime';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BarChart } from './BarChart';

const CHART_HEIGHT = 92;

interface WeekCardProps {
  days: DayScreenTime[];
  selectedDay: DayScreenTime;
  getDurationMs(day: DayScreenTime): number;
  onSelect(dayStart: number): void;
}

/** The selected day's duration above the week's bars, which are also the day picker. */
export function WeekCard({ days, selectedDay, getDurationMs, onSelect }: WeekCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatDuration } = useLocale();
  const weekday = useLayout().isStacked ? 'narrow' : 'short';
  const selectedIndex = days.indexOf(selectedDay);

  const formatValue = (day: DayScreenTime) =>
    day.isRetained ? formatDuration(getDurationMs(day)) : t('usage.screenTime.noRecord');

  function renderStepButton(icon: 'chevron-left' | 'chevron-right', label: string, step: number) {
    const day = days[selectedIndex + step];
    return (
      <IconButton
        isPlain
        icon={icon}
        label={label}
        isDisabled={!day}
        onPress={() => day && onSelect(day.dayStart)}
      />
    );
  }

  return (
    <SummaryCard>
      <Column gap="sm" accessible aria-live="polite">
        <Text variant="caption">{t('usage.screenTime.total')}</Text>
        <Text variant="figure" tone={selectedDay.isRetained ? 'strong' : 'subtle'}>
          {formatValue(selectedDay)}
        </Text>
      </Column>
      <View style={styles.stepButtons}>
        {renderStepButton('chevron-left', t('usage.screenTime.previousDay'), -1)}
        {renderStepButton('chevron-right', t('usage.screenTime.nextDay'), 1)}
      </View>
      <View role="radiogroup" aria-label={t('usage.screenTime.day')} style={styles.chart}>
        <BarChart
          values={days.map(day => (day.isRetained ? getDurationMs(day) : null))}
          selectedIndex={selectedIndex}
          height={CHART_HEIGHT}
        >
          {days.map(day => (
            <Touchable
              key={day.dayStart}
              role="radio"
              aria-checked={day === selectedDay}
              aria-label={`${formatDay(day.dayStart)}: ${formatValue(day)}`}
              onPress={() => onSelect(day.dayStart)}
              style={styles.day}
            >
              <Text
                variant={day === selectedDay ? 'tag' : 'detail'}
                tone={day === selectedDay ? 'brand' : 'subtle'}
                numberOfLines={1}
                isCentered
              >
                {formatDate(day.dayStart, { weekday })}
              </Text>
            </Touchable>
          ))}
        </BarChart>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  stepButtons: { position: 'absolute', top: spacing.xs, right: spacing.xs, flexDirection: 'row' },
  chart: { marginHorizontal: -spacing.xs },
  day: { flex: 1, paddingTop: CHART_HEIGHT + spacing.sm },
});
