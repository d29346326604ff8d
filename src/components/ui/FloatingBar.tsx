import type { ReactNode } from 'react';
import { Animated, type StyleProp, View, type ViewStyle } from 'react-native';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { useKeyboardHeight } from '../../hooks/ui/useKeyboardHeight';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, FLOATING_SHADOW, layout } from '../../theme';

interface FloatingBarProps {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The surface of the tab bar and the selection bar. It hides for the keyboard. */
export function FloatingBar({ children, style }: FloatingBarProps) {
  const styles = useStyles();
  const { floatingBarBottom } = useLayout();
  const entranceStyle = useEntranceStyle(24);
  if (useKeyboardHeight() > 0) {
    return null;
  }
  return (
    <View style={[styles.frame, { bottom: floatingBarBottom }]}>
      <Animated.View style={[styles.bar, style, entranceStyle]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    position: 'absolute',
    left: layout.floatingBarMargin,
    right: layout.floatingBarMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: layout.maxFloatingBarWidth,
    minHeight: layout.floatingBarHeight,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floatingBar,
    boxShadow: FLOATING_SHADOW,
  },
}));
