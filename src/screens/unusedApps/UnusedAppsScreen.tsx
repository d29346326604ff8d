import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/apps/AppIcon';
import { AppQueryFallback } from '../../components/apps/AppQueryFallback';
import { ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ListHeader, ScreenList } from '../../components/ui/ScreenScroll';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { Text } from '../../components/ui/Text';
import { LastUsedText } from '../../components/unusedApps/LastUsedText';
import { UnusedAppSheet } from '../../components/unusedApps/UnusedAppSheet';
import { UsageAccessCard } from '../../components/usage/UsageAccessCard';
import { useUnusedApps } from '../../hooks/unusedApps/useUnusedApps';
import { useLocale } from '../../i18n/LocaleContext';
import {
  SHORTEST_PERIOD_DAYS,
  UNUSED_PERIODS_DAYS,
  type UnusedApp,
} from '../../modules/unusedApps/UnusedApp';

export function UnusedAppsScreen() {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const [days, setDays] = useState<number>(SHORTEST_PERIOD_DAYS);
  const [openPackageName, setOpenPackageName] = useState<string | null>(null);
  const query = useUnusedApps(days);
  const unusedApps = query.unusedApps ?? [];
  const openApp = unusedApps.find(({ app }) => app.packageName === openPackageName);

  const header = (
    <>
      <StackHeader title={t('unusedApps.title')} subtitle={t('unusedApps.subtitle')} />
      {!query.isDenied && (
        <ChipGroup
          label={t('unusedApps.period')}
          options={UNUSED_PERIODS_DAYS.map(value => ({
            value,
            label: t('unusedApps.dayCount', { days: value }),
          }))}
          value={days}
          onChange={setDays}
        />
      )}
    </>
  );
  const summary = (
    <SummaryCard caption={t('unusedApps.spaceCaption')}>
      <Text variant="figure">{formatBytes(query.totalBytes)}</Text>
      <Text tone="subtle">{t('unusedApps.summary', { count: unusedApps.length, days })}</Text>
    </SummaryCard>
  );

  function renderRow({ item: { app, lastUsedAt, totalBytes } }: { item: UnusedApp }) {
    return (
      <ListRow
        testID="unused-row"
        leading={<AppIcon packageName={app.packageName} />}
        title={app.label}
        accessory={<Text variant="value">{formatBytes(totalBytes)}</Text>}
        onPress={() => setOpenPackageName(app.packageName)}
      >
        <LastUsedText lastUsedAt={lastUsedAt} />
      </ListRow>
    );
  }

  return (
    <Screen header={header}>
      <ScreenList
        data={unusedApps}
        keyExtractor={({ app }) => app.packageName}
        renderItem={renderRow}
        onRefresh={query.refetch}
        ListHeaderComponent={<ListHeader>{unusedApps.length > 0 && summary}</ListHeader>}
        ListEmptyComponent={<Placeholder query={query} days={days} />}
      />
      {openApp && <UnusedAppSheet unusedApp={openApp} onClose={() => setOpenPackageName(null)} />}
    </Screen>
  );
}

function Placeholder({ query, days }: { query: ReturnType<typeof useUnusedApps>; days: number }) {
  const { t } = useTranslation();
  if (query.isDenied) {
    return <UsageAccessCard />;
  }
  if (!query.unusedApps) {
    return (
      <AppQueryFallback
        query={query}
        errorTitle={t('unusedApps.failedTitle')}
        errorMessage={t('unusedApps.failedMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="check-decagram-outline"
      tone="positive"
      title={t('unusedApps.emptyTitle')}
      message={t('unusedApps.none', { days })}
    />
  );
}
