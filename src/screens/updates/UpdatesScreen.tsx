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
import { useLastCheckedText } from '../../hooks/updates/useLastCheckedText';
import { useUpdateStore } from '../../hooks/updates/useUpdateStore';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const { data: apps, isError, refetch } = useAppList();
  const appsByName = useAppsByName();
  const subtitle = useLastCheckedText(useUpdateStore(state => state.lastCheckedAt));
  const [menuPackageName, setMenuPackageName] = useState<string>();
  const menuApp = menuPackageName && appsByName?.get(menuPackageName);
  if (menuPackageName && !menuApp) {
    // The app was uninstalled; installing it again must not reopen its menu.
    setMenuPackageName(undefined);
  }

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
