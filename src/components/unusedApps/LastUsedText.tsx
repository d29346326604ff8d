import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { Text } from '../ui/Text';

const RECENT_MS = 24 * 60 * 60 * 1000;

export function LastUsedText({ lastUsedAt }: { lastUsedAt: number | null }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDateTime } = useLocale();
  if (lastUsedAt === null) {
    return <Text variant="detail">{t('unusedApps.noRecord')}</Text>;
  }
  const formatTime = Date.now() - lastUsedAt < RECENT_MS ? formatRelativeDateTime : formatDate;
  return (
    <Text variant="detail">{t('unusedApps.lastOpened', { time: formatTime(lastUsedAt) })}</Text>
  );
}
