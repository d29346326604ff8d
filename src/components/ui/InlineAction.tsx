import { StyleSheet } from 'react-native';
import { layout, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text button that ends a card or a notice, in line with the text above it. */
export function InlineAction({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="label" tone="brand">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: layout.minTouchTarget,
    minHeight: layout.minTouchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
});
