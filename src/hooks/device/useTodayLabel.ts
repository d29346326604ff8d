import { useQuery } from '@tanstack/react-query';
import { useLocale } from '../../i18n/LocaleContext';
import { usePollingInterval } from '../ui/usePollingInterval';

const POLLING_INTERVAL_MS = 60_000;

/** Today as "Sunday 10 January". It advances while the screen stays open, and on resume. */
export function useTodayLabel(): string {
  const { formatDay } = useLocale();
  const { data } = useQuery({
    queryKey: ['currentTime'],
    queryFn: () => Date.now(),
    initialData: () => Date.now(),
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
    select: formatDay,
  });
  return data;
}
