import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { useCurrentTime } from '../ui/useCurrentTime';

/** "Last checked today, 21:14"; "today" becomes "yesterday" at midnight. */
export function useLastCheckedText(checkedAt: number | null): string {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useLocale();
  const now = useCurrentTime();
  return checkedAt === null
    ? t('updates.neverChecked')
    : t('updates.lastChecked', { time: formatRelativeDateTime(checkedAt, now) });
}
