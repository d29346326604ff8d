import { useTranslation } from 'react-i18next';
import type { usePermissionHolders } from '../../hooks/permissions/usePermissionHolders';
import { AppListFailure } from '../apps/AppListProblem';
import { ErrorState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';

/** The loading and error states of `usePermissionHolders`. */
export function HoldersPlaceholder(query: ReturnType<typeof usePermissionHolders>) {
  const { t } = useTranslation();
  if (query.isListingFailed) {
    return <AppListFailure />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('permissions.byType.failedTitle')}
        message={t('permissions.byType.failedMessage')}
        onRetry={query.refetch}
      />
    );
  }
  return <SkeletonRows />;
}
