import { View } from 'react-native';
import { createStyleHook, layout, radius } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Without the round outlined surface, for use inside a row or a field. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={!isPlain && styles.surface}>
        <Icon name={icon} tone={isPlain ? 'subtle' : 'strong'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  target: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  surface: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
