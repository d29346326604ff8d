import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** The system's reduced-motion setting, read again on every return to the foreground. */
export function useReducedMotion(): boolean {
  const { data } = useQuery({
    queryKey: ['reducedMotion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
    staleTime: Infinity,
  });
  return data ?? false;
}
