import { useQuery } from '@tanstack/react-query';
import { usePollingInterval } from './usePollingInterval';

const POLLING_INTERVAL_MS = 60_000;

/** The time of this render. Renders again on focus, on resume, and each minute while visible. */
export function useCurrentTime(): number {
  useQuery({
    queryKey: ['currentTime'],
    queryFn: () => Date.now(),
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
    notifyOnChangeProps: ['data'],
  });
  return Date.now();
}
