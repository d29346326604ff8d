import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { createStyleHook, FLOATING_SHADOW, radius, spacing } from '../../theme';
import { Text } from './Text';

const VISIBLE_MS = 4000;

/** Floats above its parent view and calls `onHide` after a few seconds; keep `onHide` stable. */
export function Tooltip({ text, onHide }: { text: string; onHide(): void }) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle(6);
  useEffect(() => {
    const timer = setTimeout(onHide, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [onHide]);

  return (
    <View style={styles.frame}>
      <Animated.View role="alert" style={[styles.bubble, entranceStyle]}>
        <View style={styles.arrow} />
        <Text tone="onInverseSurface" isCentered>
          {text}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: 340,
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  arrow: {
    position: 'absolute',
    bottom: -5,
    width: 12,
    height: 12,
    backgroundColor: colors.inverseSurface,
    transform: [{ rotate: '45deg' }],
  },
}));
