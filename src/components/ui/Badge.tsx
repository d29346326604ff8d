import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius, spacing, type Tone, useColors } from '../../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'body' }: { label: string; tone?: Tone }) {
  const backgroundColor = applyOpacity(useColors()[tone], 0.13);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="tag" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    // As tall as a row's title, so that a badge does not change the row's height.
    paddingVertical: 3,
    borderRadius: radius.round,
  },
});
