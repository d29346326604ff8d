import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/apps/AppIcon';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { DayRetention } from '../../components/usage/DayRetention';
import { SessionRow } from '../../components/usage/SessionRow';
import { UsageFallback } from '../../components/usage/UsageFallback';
import { UsageList } from '../../components/usage/UsageList';
import { WeekCard } from '../../components/usage/WeekCard';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useScreenTime } from '../../hooks/usage/useScreenTime';
import { useLocale } from '../../i18n/LocaleContext';
import { getAppScreenTime, getDayOrToday } from '../../modules/usage/screenTime';

export function SessionsScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['Sessions']>) {
  const { packageName } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useLocale();
  // The screen that opens this one has already read the week.
  const state = useScreenTime({ refetchOnMount: false });
  const [dayStart, setDayStart] = useState(route.params.dayStart);
  const headerProps = {
    title: useAppsByName()?.get(packageName)?.label ?? packageName,
    trailing: <AppIcon packageName={packageName} />,
  };

  if (state.status !== 'granted') {
    return (
      <Screen header={<StackHeader {...headerProps} />}>
        <UsageFallback state={state} errorTitle={t('usage.screenTime.failed')} />
      </Screen>
    );
  }

  const day = getDayOrToday(state.value, dayStart);
  const newestSessionsFirst = [...getAppScreenTime(day, packageName).sessions].reverse();
  const count = newestSessionsFirst.length;
  return (
    <Screen header={<StackHeader {...headerProps} subtitle={formatDay(day.dayStart)} />}>
      <UsageList
        data={newestSessionsFirst}
        keyExtractor={session => String(session.start)}
        renderItem={({ item }) => <SessionRow session={item} />}
        onRefresh={state.refetch}
      >
        <WeekCard
          days={state.value.days}
          selectedDay={day}
          getDurationMs={weekDay => getAppScreenTime(weekDay, packageName).durationMs}
          onSelect={setDayStart}
        />
        <DayRetention day={day} />
        {count > 0 && (
          <SectionHeader
            title={t('usage.sessions.title')}
            trailing={<Text tone="subtle">{t('usage.sessions.count', { count })}</Text>}
          />
        )}
        {day.isRetained && count === 0 && (
          <EmptyState
            icon="timer-sand-empty"
            title={t('usage.sessions.empty.title')}
            message={t('usage.sessions.empty.message')}
          />
        )}
      </UsageList>
    </Screen>
  );
}
