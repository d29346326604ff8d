import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';

/** The upper-case heading of the card below it. */
export function GroupCaption({ title }: { title: string }) {
  return (
    <Text variant="caption" role="heading" style={styles.caption}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
