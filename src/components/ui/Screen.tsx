import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, radius, spacing } from '../../theme';

interface ScreenProps {
  /** Stays above the scrolling content: a `ScreenHeader`, then any search field or chips. */
  header?: ReactNode;
  /** Usually a `ScreenScrollView` or a `ScreenList`. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useLayout();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      {header && <View style={[styles.header, { paddingHorizontal: sidePadding }]}>{header}</View>}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: radius.round },
  topCircle: { top: -120, right: -60, width: 260, height: 260, backgroundColor: colors.topGlow },
  bottomCircle: {
    bottom: 120,
    left: -100,
    width: 220,
    height: 220,
    backgroundColor: colors.bottomGlow,
  },
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
