import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook, radius, spacing } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardProps extends Pick<TouchableProps, 'onPress' | 'aria-label' | 'testID'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An outlined surface; a button when it has `onPress`. */
export function Card({ onPress, style, ...props }: CardProps) {
  const cardStyle = [useCardStyles().card, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export const useCardStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
