import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { getTotalBytes, summarizeDataUsage } from '../../modules/usage/dataUsage';
import type { NetworkStats, NetworkType } from '../../services/bridge/usage';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ScreenScrollView } from '../ui/ScreenScroll';
import { SectionHeader } from '../ui/SectionHeader';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { DataUsageRow } from './DataUsageRow';
import { NETWORK_TONES } from './usageAppearance';
import { SplitMeter } from './SplitMeter';
import { UsageList } from './UsageList';

interface DataUsageListProps {
  stats: NetworkStats;
  network: NetworkType;
  onRefresh(): Promise<unknown>;
  onShowWifi(): void;
}

export function DataUsageList({ stats, network, onRefresh, onShowWifi }: DataUsageListProps) {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const { total, rows, isOvercounted } = summarizeDataUsage(stats);

  if (rows.length === 0) {
    const hasNoSim = network === 'mobile' && stats.deviceTotal === null;
    const cause = hasNoSim ? 'noMobile' : 'empty';
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <EmptyState
          icon={hasNoSim ? 'sim-off-outline' : 'swap-vertical'}
          title={t(`usage.data.${cause}.title`)}
          message={t(`usage.data.${cause}.message`)}
        >
          {network === 'mobile' && <Button label={t('usage.data.showWifi')} onPress={onShowWifi} />}
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const tone = NETWORK_TONES[network];
  const maxBytes = Math.max(...rows.map(row => row.totalBytes));
  const { rxBytes, txBytes } = total;
  const received = t('usage.data.received', { size: formatBytes(rxBytes) });
  const sent = t('usage.data.sent', { size: formatBytes(txBytes) });
  return (
    <UsageList
      data={rows}
      keyExtractor={row => row.key}
      renderItem={({ item }) => <DataUsageRow row={item} maxBytes={maxBytes} tone={tone} />}
      onRefresh={onRefresh}
    >
      <SummaryCard caption={t(`usage.data.total.${network}`)} testID="data-usage-total">
        <Text variant="figure">{formatBytes(getTotalBytes(total))}</Text>
        <SplitMeter
          parts={[
            { label: received, value: rxBytes, tone },
            { label: sent, value: txBytes, tone: 'brand' },
          ]}
        />
      </SummaryCard>
      {isOvercounted && <Notice message={t('usage.data.overcounted')} />}
      <SectionHeader title={t('usage.data.byApp')} />
    </UsageList>
  );
}
