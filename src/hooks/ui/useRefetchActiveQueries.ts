import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh action of a screen that shows several queries. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active', stale: true });
}
