import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { createStyleHook, radius, spacing } from '../../theme';
import { Overlay, type OverlayOptions } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BottomSheetProps extends OverlayOptions {
  title: string;
  subtitle?: string;
  /** An app icon or an icon tile before the title. */
  leading?: ReactNode;
  /** Scrolls with the title when the sheet is taller than the screen. */
  children?: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/** Shows while it is mounted. */
export function BottomSheet(props: BottomSheetProps) {
  const { title, subtitle, leading, children, footer, ...overlayOptions } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(80);
  return (
    <Overlay label={title} {...overlayOptions}>
      <View style={[styles.frame, { paddingTop: insets.top + spacing.xxxl }]}>
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xl }, entranceStyle]}
        >
          <View style={styles.handle} />
          <ScrollView contentContainerStyle={styles.content}>
            <Row gap="md">
              {leading}
              <Column isFlexible>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {subtitle && <Text tone="subtle">{subtitle}</Text>}
              </Column>
            </Row>
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { paddingTop: spacing.lg },
}));
