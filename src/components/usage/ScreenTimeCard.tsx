import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { UsageState } from '../../hooks/usage/UsageState';
import { useLocale } from '../../i18n/LocaleContext';
import type { WeekScreenTime } from '../../modules/usage/screenTime';
import { SkeletonBlock } from '../ui/Skeleton';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { CardFallback } from './CardFallback';
import { HourlyChart } from './HourlyChart';

export function ScreenTimeCard({ state }: { state: UsageState<WeekScreenTime> }) {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const navigation = useNavigation();
  const cardProps = {
    caption: t('usage.screenTime.today'),
    testID: 'screen-time-card',
    // A failed card contains the Retry button, so it is not a button itself.
    onPress: state.status === 'error' ? undefined : () => navigation.navigate('ScreenTime'),
  };

  if (state.status !== 'granted') {
    return (
      <SummaryCard {...cardProps}>
        <CardFallback state={state} errorMessage={t('usage.screenTime.failed')}>
          <SkeletonBlock width="50%" height={44} />
          <SkeletonBlock height={88} />
        </CardFallback>
      </SummaryCard>
    );
  }

  const { totalMs, hours } = state.value.today;
  const total = <Text variant="figure">{formatDuration(totalMs)}</Text>;
  return (
    <SummaryCard {...cardProps}>
      <HourlyChart hours={hours} height={64} heading={total} />
    </SummaryCard>
  );
}
