import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useOverlayStore } from './useOverlays';

/**
 * The height that the navigation bar covers, together with the keyboard or, on a tab, the floating
 * bar. The edge-to-edge window does not resize for the keyboard, and the floating bar hides for it.
 */
export function useBottomClearance(isOnTab: boolean): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const barHeight = useOverlayStore(state => state.floatingBarHeight);
  if (keyboardHeight > 0) {
    return insets.bottom + keyboardHeight;
  }
  return insets.bottom + (isOnTab ? spacing.md + barHeight : 0);
}

/** The padding that ends the current screen's content clear of whatever covers its bottom. */
export function useBottomPadding(): number {
  const isOnTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomClearance(isOnTab) + spacing.xl;
}
