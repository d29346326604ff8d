import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, ChipScroller } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { DataUsageList } from '../../components/usage/DataUsageList';
import { NetworkToggle } from '../../components/usage/NetworkToggle';
import { UsageFallback } from '../../components/usage/UsageFallback';
import { useNetworkStats } from '../../hooks/usage/useNetworkStats';
import { useLocale } from '../../i18n/LocaleContext';
import { getRecentDaysRange } from '../../modules/usage/localDays';
import type { NetworkType } from '../../services/bridge/usage';

const DAY_COUNTS = [1, 7, 30];

export function DataUsageScreen() {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState(1);
  // Every phone has Wi-Fi; not every phone has a SIM.
  const [network, setNetwork] = useState<NetworkType>('wifi');
  const state = useNetworkStats(network, dayCount);
  const period = usePeriodLabel(dayCount);

  const header = (
    <>
      <StackHeader title={t('usage.data.title')} subtitle={period} />
      {state.status !== 'denied' && (
        <Column gap="xs">
          <NetworkToggle value={network} onChange={setNetwork} />
          <ChipScroller>
            <ChipGroup
              label={t('usage.data.period')}
              options={DAY_COUNTS.map(count => ({
                value: count,
                label: count === 1 ? t('common.today') : t('usage.data.dayCount', { count }),
              }))}
              value={dayCount}
              onChange={setDayCount}
            />
          </ChipScroller>
        </Column>
      )}
    </>
  );

  return (
    <Screen header={header}>
      {state.status === 'granted' ? (
        <DataUsageList
          // A new list starts at the top.
          key={`${network}-${dayCount}`}
          stats={state.value}
          network={network}
          onRefresh={state.refetch}
          onShowWifi={() => setNetwork('wifi')}
        />
      ) : (
        <UsageFallback state={state} errorTitle={t('usage.data.failed')} chartHeight={32} />
      )}
    </Screen>
  );
}

/** "10 Jan", or "4 Jan – 10 Jan". */
function usePeriodLabel(dayCount: number): string {
  const { t } = useTranslation();
  const { formatShortDate } = useLocale();
  const now = Date.now();
  const start = formatShortDate(getRecentDaysRange(now, dayCount).from);
  return dayCount === 1 ? start : t('usage.timeRange', { start, end: formatShortDate(now) });
}
