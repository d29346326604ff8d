import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isAccessDenied, type UsageState } from '../../hooks/usage/UsageState';
import { type AppTraffic, useAppTraffic } from '../../hooks/usage/useAppTraffic';
import { useScreenTime } from '../../hooks/usage/useScreenTime';
import { useLocale } from '../../i18n/LocaleContext';
import {
  getAppScreenTime,
  WEEK_DAY_COUNT,
  type WeekScreenTime,
} from '../../modules/usage/screenTime';
import { sumBy } from '../../utils/sumBy';
import { MetricTile } from '../ui/MetricTile';
import { SkeletonBlock } from '../ui/Skeleton';
import { EqualColumns, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CardFallback } from './CardFallback';
import { UsageAccessCard } from './UsageAccessCard';
import { DATA_TILE, SCREEN_TIME_TILE } from './usageAppearance';

/** One app's screen time and data, today and in the last 7 days. */
export function AppUsageSection({ packageName }: { packageName: string }) {
  const screenTime = useScreenTime();
  const traffic = useAppTraffic(packageName);
  if (isAccessDenied(screenTime, traffic)) {
    return <UsageAccessCard />;
  }
  return (
    <EqualColumns>
      <ScreenTimeTile state={screenTime} packageName={packageName} />
      <DataTile state={traffic} />
    </EqualColumns>
  );
}

function ScreenTimeTile(props: { state: UsageState<WeekScreenTime>; packageName: string }) {
  const { state, packageName } = props;
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const navigation = useNavigation();
  const tileProps = {
    ...SCREEN_TIME_TILE,
    caption: t('usage.screenTime.title'),
    testID: 'screen-time-tile',
  };

  if (state.status !== 'granted') {
    return (
      <MetricTile {...tileProps}>
        <TileFallback state={state} errorMessage={t('usage.screenTime.failed')} />
      </MetricTile>
    );
  }

  const { days, today } = state.value;
  const retainedDays = days.filter(day => day.isRetained);
  const weekMs = sumBy(retainedDays, day => getAppScreenTime(day, packageName).durationMs);
  return (
    <MetricTile
      {...tileProps}
      onPress={() => navigation.navigate('Sessions', { packageName, dayStart: today.dayStart })}
    >
      <TileFigures
        todayValue={formatDuration(getAppScreenTime(today, packageName).durationMs)}
        periodValue={formatDuration(weekMs)}
        dayCount={retainedDays.length}
      />
    </MetricTile>
  );
}

function DataTile({ state }: { state: UsageState<AppTraffic> }) {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  return (
    <MetricTile {...DATA_TILE} caption={t('usage.data.caption')} testID="data-tile">
      {state.status === 'granted' ? (
        <>
          <TileFigures
            todayValue={formatBytes(state.value.todayBytes)}
            periodValue={formatBytes(state.value.weekBytes)}
            dayCount={WEEK_DAY_COUNT}
          />
          {state.value.isShared && (
            <Text variant="detail">{t('usage.data.includesOtherApps')}</Text>
          )}
        </>
      ) : (
        <TileFallback state={state} errorMessage={t('usage.data.failed')} />
      )}
    </MetricTile>
  );
}

function TileFigures(props: { todayValue: string; periodValue: string; dayCount: number }) {
  const { todayValue, periodValue, dayCount } = props;
  const { t } = useTranslation();
  return (
    <>
      <Row isWrapping style={styles.figure}>
        <Text variant="title">{todayValue}</Text>
        <Text variant="detail">{t('usage.today')}</Text>
      </Row>
      <Text variant="detail">{t('usage.lastDays', { value: periodValue, count: dayCount })}</Text>
    </>
  );
}

function TileFallback(props: { state: UsageState<unknown>; errorMessage: string }) {
  return (
    <CardFallback {...props}>
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="85%" height={16} />
    </CardFallback>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'baseline', rowGap: 0 } });
