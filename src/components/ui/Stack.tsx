import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps) {
  return (
    <View {...props} style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />
  );
}

/** Lays its children out horizontally, centred vertically. */
export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }) {
  return <Column gap="sm" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

/** Gives its children equal widths, or stacks them when the user's text is large. */
export function EqualColumns({ children }: { children: ReactNode }) {
  if (useLayout().isStacked) {
    return <Column gap="md">{children}</Column>;
  }
  return (
    <View style={styles.columns}>
      {Children.map(children, child => child && <View style={styles.flexible}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  columns: { flexDirection: 'row', gap: spacing.md },
});
