import { useTranslation } from 'react-i18next';
import { useAppList } from '../../hooks/apps/useAppList';
import { useOpenSystemPage } from '../../hooks/ui/useOpenSystemPage';
import { FilteredListingError } from '../../modules/apps/syncApps';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

/**
 * Explains a failed or vendor-filtered listing: as a notice above the last complete list, or as the
 * whole content when there is none. Renders nothing while the listing works.
 */
export function AppListProblem() {
  const { t } = useTranslation();
  const { data: apps, error, refetch } = useAppList();
  const openSystemPage = useOpenSystemPage();
  if (!error) {
    return null;
  }

  const requestAccess = () => openSystemPage(bridge => bridge.requestPackageListAccess());
  const { cause, icon, tone, action } =
    error instanceof FilteredListingError
      ? ({
          cause: 'hidden',
          icon: 'eye-off-outline',
          tone: 'caution',
          action: { label: t('apps.hidden.allow'), onPress: requestAccess },
        } as const)
      : ({
          cause: 'failed',
          icon: 'alert-circle-outline',
          tone: 'critical',
          action: { label: t('common.retry'), onPress: () => refetch() },
        } as const);

  const heading = { icon, tone, title: t(`apps.${cause}.title`) };
  return apps ? (
    <Notice {...heading} message={t(`apps.${cause}.cachedMessage`)} action={action} />
  ) : (
    <EmptyState {...heading} message={t(`apps.${cause}.message`)}>
      <Button {...action} />
    </EmptyState>
  );
}
