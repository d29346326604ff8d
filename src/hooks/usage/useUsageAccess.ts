import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { useOpenSystemPage } from '../ui/useOpenSystemPage';

/** `isGranted` is undefined until the first answer, and is read again on every resume. */
export function useUsageAccess() {
  const { deviceBridge } = useServices();
  const openSystemPage = useOpenSystemPage();
  const { data, isError, isFetching } = useQuery({
    queryKey: ['usageAccess'],
    queryFn: () => deviceBridge.hasUsageAccess(),
  });
  return {
    isGranted: isError ? false : data,
    isChecking: isFetching,
    requestAccess: () => openSystemPage(bridge => bridge.openUsageSettings()),
  };
}
