import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppListProblem } from '../../components/apps/AppListProblem';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { UpdateList } from '../../components/updates/UpdateList';
import { UpdateMenuSheet } from '../../components/updates/UpdateMenuSheet';
import { UpdateSkeleton } from '../../components/updates/UpdateSkeleton';
import { useAppList, useAppsByName } from '../../hooks/apps/useAppList';
import { useUpdateStore } from '../../hooks/updates/useUpdateStore';
import { useLocale } from '../../i18n/LocaleContext';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useLocale();
  // Reading dataUpdatedAt renders on each resume, so that "today" becomes "yesterday".
  const { data: apps, isError, refetch, dataUpdatedAt: _dataUpdatedAt } = useAppList();
  const appsByName = useAppsByName();
  const lastCheckedAt = useUpdateStore(state => state.lastCheckedAt);
  const [menuPackageName, setMenuPackageName] = useState<string>();
  const menuApp = menuPackageName && appsByName?.get(menuPackageName);

  const subtitle =
    lastCheckedAt === null
      ? t('updates.neverChecked')
      : t('updates.lastChecked', { time: formatRelativeDateTime(lastCheckedAt) });
  return (
    <Screen header={<TabHeader title={t('updates.title')} subtitle={subtitle} />}>
      {apps ? (
        <UpdateList apps={apps} onRefresh={refetch} onOpenMenu={setMenuPackageName} />
      ) : (
        <ScreenScrollView>{isError ? <AppListProblem /> : <UpdateSkeleton />}</ScreenScrollView>
      )}
      {menuApp && <UpdateMenuSheet app={menuApp} onClose={() => setMenuPackageName(undefined)} />}
    </Screen>
  );
}
