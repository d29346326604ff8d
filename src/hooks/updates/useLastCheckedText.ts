import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { useServices } from '../../services/ServicesContext';

/** "Last checked today, 21:14". Read again on resume, so that "today" becomes "yesterday". */
export function useLastCheckedText(checkedAt: number | null): string {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useLocale();
  return useSyncExternalStore(useServices().appLifecycle.subscribe, () =>
    checkedAt === null
      ? t('updates.neverChecked')
      : t('updates.lastChecked', { time: formatRelativeDateTime(checkedAt) }),
  );
}
