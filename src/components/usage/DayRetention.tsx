import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import type { DayScreenTime } from '../../modules/usage/screenTime';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

/** Explains that Android holds none or only a part of `day`; renders nothing for a whole day. */
export function DayRetention({ day }: { day: DayScreenTime }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  if (!day.isRetained) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('usage.screenTime.expired.title')}
        message={t('usage.screenTime.expired.message')}
      />
    );
  }
  if (day.recordsStartAt === null) {
    return null;
  }
  const time = formatTime(day.recordsStartAt);
  return <Notice message={t('usage.screenTime.partial', { time })} />;
}
