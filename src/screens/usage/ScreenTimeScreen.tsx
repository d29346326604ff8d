import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { DayRetention } from '../../components/usage/DayRetention';
import { HourlyChart } from '../../components/usage/HourlyChart';
import { ScreenTimeRow } from '../../components/usage/ScreenTimeRow';
import { UsageFallback } from '../../components/usage/UsageFallback';
import { UsageList } from '../../components/usage/UsageList';
import { WeekCard } from '../../components/usage/WeekCard';
import { useScreenTime } from '../../hooks/usage/useScreenTime';
import { useLocale } from '../../i18n/LocaleContext';
import { getDayOrToday } from '../../modules/usage/screenTime';

export function ScreenTimeScreen() {
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  const state = useScreenTime();
  const [dayStart, setDayStart] = useState<number>();
  const title = t('usage.screenTime.title');

  if (state.status !== 'granted') {
    return (
      <Screen header={<StackHeader title={title} />}>
        <UsageFallback state={state} errorTitle={t('usage.screenTime.failed')} />
      </Screen>
    );
  }

  const day = getDayOrToday(state.value, dayStart);
  const chartHeading = <Text variant="caption">{t('usage.screenTime.byHour')}</Text>;
  return (
    <Screen header={<StackHeader title={title} subtitle={formatDay(day.dayStart)} />}>
      <UsageList
        data={day.apps}
        keyExtractor={app => app.packageName}
        renderItem={({ item }) => <ScreenTimeRow app={item} day={day} />}
        onRefresh={state.refetch}
      >
        <WeekCard
          days={state.value.days}
          selectedDay={day}
          getDurationMs={({ totalMs }) => totalMs}
          onSelect={setDayStart}
        />
        <DayRetention day={day} />
        {day.apps.length > 0 && (
          <>
            <Card>
              <HourlyChart hours={day.hours} height={48} heading={chartHeading} />
            </Card>
            <SectionHeader title={t('usage.screenTime.mostUsed')} />
          </>
        )}
        {day.isRetained && day.apps.length === 0 && (
          <EmptyState
            icon="timer-sand-empty"
            title={t('usage.screenTime.empty.title')}
            message={t('usage.screenTime.empty.message')}
          />
        )}
      </UsageList>
    </Screen>
  );
}
