import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import type { UsageSession } from '../../modules/usage/buildSessions';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function SessionRow({ session }: { session: UsageSession }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useLocale();
  const duration = formatDuration(session.durationMs, { showsSeconds: true });
  return (
    <ListRow
      testID="session-row"
      leading={<IconTile icon="clock-outline" size={36} />}
      title={t('usage.timeRange', {
        start: formatTime(session.start),
        end: formatTime(session.end),
      })}
    >
      <Text>{duration}</Text>
    </ListRow>
  );
}
