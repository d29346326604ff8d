import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '../../theme';

const NARROW_WIDTH = 360;
/** Below this width, counted in units of the user's font scale, side-by-side text is stacked. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isNarrow = width < NARROW_WIDTH;
  const gutter = isNarrow ? spacing.lg : spacing.xl;
  const centeringMargin = (width - layout.maxContentWidth) / 2;
  return {
    /** The horizontal padding that centres content and keeps it inside the safe area. */
    sidePadding: Math.max(gutter + Math.max(insets.left, insets.right), centeringMargin),
    isNarrow,
    isStacked: width / fontScale < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
