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
  const { data: apps, isError } = useAppList();
  const { heading, cachedMessage, action } = useProblemDescription();
  if (!isError) {
    return null;
  }
  return apps ? (
    <Notice {...heading} message={cachedMessage} action={action} />
  ) : (
    <AppListFailure />
  );
}

/** The whole content of a screen that cannot be shown without a current listing. */
export function AppListFailure() {
  const { heading, message, action } = useProblemDescription();
  return (
    <EmptyState {...heading} message={message}>
      <Button {...action} />
    </EmptyState>
  );
}

const APPEARANCES = {
  hidden: { icon: 'eye-off-outline', tone: 'caution' },
  failed: { icon: 'alert-circle-outline', tone: 'critical' },
} as const;

function useProblemDescription() {
  const { t } = useTranslation();
  const { error, refetch } = useAppList();
  const openSystemPage = useOpenSystemPage();
  const cause = error instanceof FilteredListingError ? 'hidden' : 'failed';
  const requestAccess = () => openSystemPage(bridge => bridge.requestPackageListAccess());
  return {
    heading: { ...APPEARANCES[cause], title: t(`apps.${cause}.title`) },
    message: t(`apps.${cause}.message`),
    cachedMessage: t(`apps.${cause}.cachedMessage`),
    action:
      cause === 'hidden'
        ? { label: t('apps.hidden.allow'), onPress: requestAccess }
        : { label: t('common.retry'), icon: 'refresh' as const, onPress: () => refetch() },
  };
}
