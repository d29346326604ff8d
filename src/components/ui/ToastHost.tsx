import { useEffect } from 'react';
import { Animated, View } from 'react-native';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { useBottomClearance } from '../../hooks/ui/useBottomClearance';
import { useLayout } from '../../hooks/ui/useLayout';
import { type Toast, useOverlayStore } from '../../hooks/ui/useOverlays';
import { createStyleHook, FLOATING_SHADOW, layout, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 3500;
const VISIBLE_WITH_ACTION_MS = 7000;
const ICONS = { success: 'check', info: 'information-outline', error: 'alert-outline' } as const;

/** Shows the message that `useShowToast` sets. Mounted once, at the root. */
export function ToastHost({ isAboveTabBar }: { isAboveTabBar: boolean }) {
  const toast = useOverlayStore(state => state.toast);
  const hideToast = useOverlayStore(state => state.hideToast);
  const styles = useStyles();
  const { sidePadding } = useLayout();
  const bottom = useBottomClearance(isAboveTabBar) + spacing.md;

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, hideToast]);

  return (
    <View
      testID="toast-frame"
      aria-live="polite"
      style={[styles.frame, { bottom, paddingHorizontal: sidePadding }]}
    >
      {toast && <ToastMessage key={toast.message} toast={toast} onHide={hideToast} />}
    </View>
  );
}

function ToastMessage({ toast, onHide }: { toast: Toast; onHide(): void }) {
  const { message, kind = 'success', action } = toast;
  const styles = useStyles();

  function runAction() {
    onHide();
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.toast, useEntranceStyle(12)]}>
      <Icon name={ICONS[kind]} size={18} tone="onInverseSurface" />
      <Text variant="value" tone="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text variant="label" tone="onInverseSurface">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: layout.maxPanelWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.md + 2 },
  action: {
    minWidth: layout.minTouchTarget,
    minHeight: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
