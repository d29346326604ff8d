import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  /** Screen readers offer it as an action named `label`. */
  longPress?: { label: string; onLongPress(): void };
}

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, onPress, longPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && (() => onPress())}
      onLongPress={longPress && (() => longPress.onLongPress())}
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress && (() => longPress.onLongPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
