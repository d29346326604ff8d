import { useQuery } from '@tanstack/react-query';
import {
  getWeekEventRange,
  summarizeWeek,
  type WeekScreenTime,
} from '../../modules/usage/screenTime';
import type { UsageResult } from '../../services/bridge/usage';
import { useServices } from '../../services/ServicesContext';
import { usePollingInterval } from '../ui/usePollingInterval';
import { getUsageState, type UsageState } from './UsageState';

/** Kitscope's own time grows, and the date can change, while a screen stays open. */
const POLLING_INTERVAL_MS = 60_000;

/** The last 7 days from one bridge call. The result is kept in memory only. */
export function useScreenTime({ refetchOnMount = true } = {}): UsageState<WeekScreenTime> {
  const { deviceBridge } = useServices();
  const query = useQuery({
    queryKey: ['screenTime'],
    async queryFn(): Promise<UsageResult<WeekScreenTime>> {
      const now = Date.now();
      const { from, to } = getWeekEventRange(now);
      const result = await deviceBridge.usageEvents(from, to);
      return result.status === 'granted'
        ? { status: 'granted', value: summarizeWeek(result.value, now) }
        : result;
    },
    refetchOnMount,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
    // Comparing a week of sessions costs more than rendering the visible rows again.
    structuralSharing: false,
  });
  return getUsageState(query);
}
