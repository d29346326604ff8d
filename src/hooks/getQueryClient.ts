import { QueryClient } from '@tanstack/react-query';
import { memoizeByServices } from '../services/memoizeByServices';

/** Every query reads the device, so none depends on the network, and a repeat would fail alike. */
export const getQueryClient = memoizeByServices(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: 'always' },
        mutations: { networkMode: 'always' },
      },
    }),
);
