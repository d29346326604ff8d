import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, spacing } from '../../theme';
import { Card } from './Card';

/** A card of `ValueRow`s or `MenuRow`s with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  group: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
