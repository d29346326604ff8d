import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook, layout, radius, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows only `icon`; `label` stays the accessible name. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<ButtonVariant, Tone> = {
  primary: 'onBrandFill',
  secondary: 'strong',
  destructive: 'critical',
  text: 'brand',
};

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled, isLabelHidden, style } = props;
  const styles = useStyles();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      {!isLabelHidden && (
        <Text variant="label" tone={tone} isCentered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => {
  const outlined = { backgroundColor: colors.field, borderWidth: 1, borderColor: colors.outline };
  return {
    button: {
      minHeight: layout.minTouchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    primary: { backgroundColor: colors.brandFill },
    secondary: outlined,
    destructive: outlined,
    text: { paddingHorizontal: spacing.md },
    disabled: { opacity: 0.45 },
    label: { flexShrink: 1 },
  };
});
