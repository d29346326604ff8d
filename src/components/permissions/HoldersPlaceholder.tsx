import { useTranslation } from 'react-i18next';
import type { usePermissionHolders } from '../../hooks/permissions/usePermissionHolders';
import { AppQueryFallback } from '../apps/AppQueryFallback';

/** The loading and error states of `usePermissionHolders`. */
export function HoldersPlaceholder(query: ReturnType<typeof usePermissionHolders>) {
  const { t } = useTranslation();
  return (
    <AppQueryFallback
      query={query}
      errorTitle={t('permissions.byType.failedTitle')}
      errorMessage={t('permissions.byType.failedMessage')}
    />
  );
}
