import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NETWORK_TYPES } from '../../modules/usage/dataUsage';
import type { NetworkType } from '../../services/bridge/usage';
import { createStyleHook, layout, radius, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const NETWORK_ICONS = { mobile: 'signal-cellular-3', wifi: 'wifi' } as const;

interface NetworkToggleProps {
  value: NetworkType;
  onChange(network: NetworkType): void;
}

export function NetworkToggle({ value, onChange }: NetworkToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('usage.data.network')} style={styles.toggle}>
      {NETWORK_TYPES.map(network => {
        const label = t(`usage.data.${network}`);
        const isSelected = network === value;
        const tone = isSelected ? 'onBrandFill' : 'body';
        return (
          <Touchable
            key={network}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(network)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Icon name={NETWORK_ICONS[network]} size={16} tone={tone} />
              <Text variant="value" tone={tone}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  toggle: {
    flexDirection: 'row',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.chip,
  },
  target: { flex: 1, minHeight: layout.minTouchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.brandFill },
}));
