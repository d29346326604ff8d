import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { useAnimatedProgress } from '../../hooks/ui/useAnimatedProgress';
import { useColors } from '../../theme';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's Back and for a tap on the scrim. */
  onClose(): void;
  children: ReactNode;
}

/** The modal window and scrim below a sheet or a dialog. It shows while it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const { scrim } = useColors();
  const opacity = useAnimatedProgress(true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: scrim }]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </Modal>
  );
}
