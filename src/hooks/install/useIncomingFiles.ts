import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { getInstallActions } from '../../store/installActions';

/** Starts the install flow for "Open with", and for an install that a process kill interrupted. */
export function useIncomingFiles(): void {
  const services = useServices();
  useEffect(() => {
    const { handleLaunch, receiveFile } = getInstallActions(services);
    void handleLaunch();
    return services.incomingFiles.subscribe(receiveFile);
  }, [services]);
}
