import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { getUpdateStore } from '../../store/updateStore';
import { usePollingInterval } from '../ui/usePollingInterval';
import { useUpdateStore } from './useUpdateStore';

const POLLING_INTERVAL_MS = 2000;

/** True from a check that found no connection until the connection returns. */
export function useIsBlockedOffline(): boolean {
  const services = useServices();
  const isBlockedOffline = useUpdateStore(state => state.isBlockedOffline);
  useQuery({
    queryKey: ['isConnected'],
    async queryFn() {
      const isConnected = await services.connectivity.isConnected();
      if (isConnected) {
        getUpdateStore(services).setState({ isBlockedOffline: false });
      }
      return isConnected;
    },
    enabled: isBlockedOffline,
    refetchInterval: usePollingInterval(POLLING_INTERVAL_MS),
  });
  return isBlockedOffline;
}
