import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppListControls } from '../../components/apps/AppListControls';
import { AppListProblem } from '../../components/apps/AppListProblem';
import { AppRow } from '../../components/apps/AppRow';
import { AppSelectionBar, AppSelectionHeader } from '../../components/apps/AppSelection';
import { ExportButton } from '../../components/apps/ExportButton';
import { NoMatchingApps } from '../../components/apps/NoMatchingApps';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ListHeader, ScreenList, ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useAppList } from '../../hooks/apps/useAppList';
import { useAppSelectionStore, useSelectionPruning } from '../../hooks/apps/useAppSelection';
import { useVisibleApps } from '../../hooks/apps/useVisibleApps';
import { useSetting } from '../../hooks/settings/useSetting';
import { useLocale } from '../../i18n/LocaleContext';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { sumBy } from '../../utils/sumBy';

const getAppKey = (app: AppSummary) => app.packageName;
const renderAppRow = ({ item }: { item: AppSummary }) => <AppRow app={item} />;

export function AppsScreen() {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const { data: apps, isError, refetch } = useAppList();
  const [query, setQuery] = useState('');
  const visibleApps = useVisibleApps(apps, query);
  const isSelecting = useAppSelectionStore(state => state.isSelecting);
  const listRef = useScrollReset(query);
  useSelectionPruning();

  const appCount = t('common.appCount', { count: visibleApps.length });
  const totalSize = formatBytes(sumBy(visibleApps, app => app.sizeBytes));
  const header = (
    <>
      {isSelecting ? (
        <AppSelectionHeader visibleApps={visibleApps} />
      ) : (
        <TabHeader
          title={t('apps.title')}
          subtitle={apps && `${appCount} · ${totalSize}`}
          trailing={visibleApps.length > 0 && <ExportButton apps={visibleApps} />}
        />
      )}
      {(apps || !isError) && <AppListControls query={query} onChangeQuery={setQuery} />}
    </>
  );

  return (
    <Screen header={header}>
      {apps ? (
        <ScreenList
          ref={listRef}
          data={visibleApps}
          keyExtractor={getAppKey}
          renderItem={renderAppRow}
          onRefresh={refetch}
          ListHeaderComponent={<ListHeader>{isError && <AppListProblem />}</ListHeader>}
          ListEmptyComponent={<NoMatchingApps query={query} onClearQuery={() => setQuery('')} />}
        />
      ) : (
        <ScreenScrollView>{isError ? <AppListProblem /> : <SkeletonRows />}</ScreenScrollView>
      )}
      {isSelecting && <AppSelectionBar />}
    </Screen>
  );
}

/** Returns a list ref that scrolls to the top when the query, a filter or the order changes. */
function useScrollReset(query: string) {
  const listRef = useRef<FlashListRef<AppSummary>>(null);
  const [kind] = useSetting('appKind');
  const [filters] = useSetting('appFilters');
  const [sortOrder] = useSetting('appSortOrder');
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, kind, filters, sortOrder]);
  return listRef;
}
