import { useIsFocused } from '@react-navigation/native';

/**
 * A `refetchInterval` that polls every `intervalMs` only while the screen is focused. React Query
 * itself pauses it in the background.
 */
export function usePollingInterval(intervalMs: number): number | false {
  return useIsFocused() ? intervalMs : false;
}
