import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppFacts } from '../../components/apps/AppFacts';
import { AppSummaryCard } from '../../components/apps/AppSummaryCard';
import { AppBackupsSection } from '../../components/backups/AppBackupsSection';
import { PermissionList } from '../../components/permissions/PermissionList';
import { EmptyState, ErrorState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SkeletonValueRows } from '../../components/ui/Skeleton';
import { AppUsageSection } from '../../components/usage/AppUsageSection';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useInstalledApp } from '../../hooks/apps/useInstalledApp';
import { useRefetchActiveQueries } from '../../hooks/ui/useRefetchActiveQueries';
import { summarizeApp } from '../../modules/apps/AppSummary';

export function AppDetailScreen({ route }: StaticScreenProps<{ packageName: string }>) {
  return (
    <Screen header={<StackHeader />}>
      <ScreenScrollView onRefresh={useRefetchActiveQueries()}>
        <AppDetail packageName={route.params.packageName} />
      </ScreenScrollView>
    </Screen>
  );
}

function AppDetail({ packageName }: { packageName: string }) {
  const { t } = useTranslation();
  const listedApp = useAppsByName()?.get(packageName);
  const { data: app, isError, refetch } = useInstalledApp(packageName);

  if (app === null) {
    return (
      <>
        <EmptyState
          icon="package-variant-remove"
          title={t('apps.detail.removedTitle')}
          message={t('apps.detail.removedMessage', { packageName })}
        />
        <AppBackupsSection packageName={packageName} />
      </>
    );
  }

  function renderDetails() {
    if (isError) {
      return (
        <ErrorState
          title={t('apps.detail.failedTitle')}
          message={t('apps.detail.failedMessage')}
          onRetry={refetch}
        />
      );
    }
    if (!app) {
      return <SkeletonValueRows rowCount={8} />;
    }
    return (
      <>
        <AppFacts app={app} />
        <AppBackupsSection packageName={packageName} />
        <PermissionList permissions={app.permissions} />
      </>
    );
  }

  const summary = app ? summarizeApp(app) : listedApp;
  return (
    <>
      {summary && <AppSummaryCard app={summary} />}
      <AppUsageSection packageName={packageName} />
      {renderDetails()}
    </>
  );
}
