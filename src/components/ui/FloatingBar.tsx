import { type ReactNode, useId } from 'react';
import { Animated, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { useLayout } from '../../hooks/ui/useLayout';
import { useOverlayStore } from '../../hooks/ui/useOverlays';
import { createStyleHook, FLOATING_SHADOW, layout, spacing, useColors } from '../../theme';

interface FloatingBarProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The surface of the tab bar and the selection bar. It hides for the keyboard. */
export function FloatingBar({ children, style }: FloatingBarProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const paddingHorizontal = useLayout().isNarrow ? spacing.sm : spacing.lg;
  const setBarHeight = useOverlayStore(state => state.setFloatingBarHeight);
  const entranceStyle = useEntranceStyle(24);
  if (useKeyboardHeight() > 0) {
    return null;
  }
  return (
    <View style={[styles.frame, { paddingBottom, paddingHorizontal }]}>
      <BottomFade height={paddingBottom + layout.floatingBarHeight} />
      <Animated.View
        onLayout={event => setBarHeight(event.nativeEvent.layout.height)}
        style={[styles.bar, style, entranceStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/** Fades rows out behind the bar, so that none shows between it and the navigation bar. */
function BottomFade({ height }: { height: number }) {
  const styles = useStyles();
  const { screen } = useColors();
  const gradientId = useId();
  return (
    <View style={[styles.fade, { height }]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={screen} stopOpacity={0} />
            <Stop offset="0.6" stopColor={screen} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: layout.maxPanelWidth,
    minHeight: layout.floatingBarHeight,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floatingBar,
    boxShadow: FLOATING_SHADOW,
  },
}));
