import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimatedProgress';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';
import { useColors } from '../../theme';

export interface OverlayOptions {
  /** Called for Android's Back and for a tap on the scrim. */
  onClose(): void;
  /** Names the current step of content that changes; each new step ignores a double tap. */
  contentKey?: string;
  /** Ignores taps on the scrim, so that a stray touch does not cancel an operation. */
  isBusy?: boolean;
}

interface OverlayProps extends OverlayOptions {
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** The modal window and scrim below a sheet or a dialog. It shows while it is mounted. */
export function Overlay({ label, onClose, contentKey, isBusy, children }: OverlayProps) {
  const { t } = useTranslation();
  const { scrim } = useColors();
  const opacity = useAnimatedProgress(true);
  const isGuarded = useDoubleTapGuard(contentKey);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.window, isGuarded && styles.inert]}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: scrim }]}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            disabled={isBusy}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
