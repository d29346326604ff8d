import { useLocale } from '../../i18n/LocaleContext';
import type { DayScreenTime } from '../../modules/usage/screenTime';

/** Returns a function that names a day: "Friday 8 January". */
export function useDayFormatter() {
  const { formatDate } = useLocale();
  return ({ dayStart }: DayScreenTime) =>
    formatDate(dayStart, { weekday: 'long', day: 'numeric', month: 'long' });
}
