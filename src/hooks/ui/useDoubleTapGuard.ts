import { useEffect, useState } from 'react';

/** Android's double-tap timeout is 300 ms. */
export const DOUBLE_TAP_WINDOW_MS = 350;

/**
 * True for a moment after mounting and after each change of `contentKey`. Content that a tap has
 * just brought up ignores touches meanwhile, because the second tap of a double tap would land on it.
 */
export function useDoubleTapGuard(contentKey = ''): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey !== contentKey;
}
