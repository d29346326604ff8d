import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { type Confirmation, useOverlayStore } from '../../hooks/ui/useOverlays';
import { createStyleHook, radius, spacing } from '../../theme';
import { Button } from './Button';
import { useCardStyles } from './Card';
import { Overlay } from './Overlay';
import { EqualColumns } from './Stack';
import { Text } from './Text';

/** Shows the dialog that `useRequestConfirmation` asks for. Mounted once, at the root. */
export function ConfirmationHost() {
  const confirmation = useOverlayStore(state => state.confirmation);
  return confirmation && <ConfirmationDialog {...confirmation} />;
}

function ConfirmationDialog({ title, message, confirmLabel, isDestructive }: Confirmation) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { card } = useCardStyles();
  const entranceStyle = useEntranceStyle(12);
  const answerConfirmation = useOverlayStore(state => state.answerConfirmation);
  const cancelDialog = () => answerConfirmation(false);
  return (
    <Overlay label={title} onClose={cancelDialog}>
      <View style={styles.frame}>
        <Animated.View style={[card, styles.dialog, entranceStyle]}>
          <View style={[styles.accent, isDestructive && styles.destructiveAccent]} />
          <ScrollView contentContainerStyle={styles.text}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text>{message}</Text>
          </ScrollView>
          <EqualColumns>
            <Button variant="secondary" label={t('common.cancel')} onPress={cancelDialog} />
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
          </EqualColumns>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 420, maxHeight: '90%', gap: spacing.lg, padding: spacing.xl },
  accent: { height: 4, borderRadius: radius.round, backgroundColor: colors.brandFill },
  destructiveAccent: { backgroundColor: colors.critical },
  text: { gap: spacing.sm },
}));
