import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { getQueryClient } from '../../hooks/getQueryClient';
import { useServices } from '../../services/ServicesContext';

/** Provides React Query, which refetches on resume and pauses polling in the background. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  useEffect(() => {
    const { appLifecycle } = services;
    focusManager.setFocused(appLifecycle.isForeground());
    return appLifecycle.subscribe(isForeground => focusManager.setFocused(isForeground));
  }, [services]);
  return <QueryClientProvider client={getQueryClient(services)}>{children}</QueryClientProvider>;
}
