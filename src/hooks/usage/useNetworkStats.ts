import { useQuery } from '@tanstack/react-query';
import { getRecentDaysRange } from '../../modules/usage/localDays';
import type { NetworkStats, NetworkType } from '../../services/bridge/usage';
import { useServices } from '../../services/ServicesContext';
import { usePollingInterval } from '../ui/usePollingInterval';
import { getUsageState, type UsageState } from './UsageState';

/** Android updates its counters for a query at most every 15 s. */
const POLLING_INTERVAL_MS = 20_000;

/**
 * The traffic of the last `dayCount` local days. The range ends at the next midnight, because
 * Android prorates its current two-hour bucket for a range that ends now.
 */
export function useNetworkStats(
  network: NetworkType,
  dayCount: number,
  { isPolling = true } = {},
): UsageState<NetworkStats> {
  const { deviceBridge } = useServices();
  const pollingInterval = usePollingInterval(POLLING_INTERVAL_MS);
  const query = useQuery({
    queryKey: ['networkStats', network, dayCount],
    queryFn: () => deviceBridge.networkStats(getRecentDaysRange(Date.now(), dayCount), network),
    refetchInterval: isPolling && pollingInterval,
  });
  return getUsageState(query);
}
