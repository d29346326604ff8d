import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that reads every mounted query again, and resolves when all have settled. */
export function useRefetchActiveQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: 'active' });
}
