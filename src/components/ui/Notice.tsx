import { StyleSheet, View } from 'react-native';
import { applyOpacity, getGraphicColor, radius, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';
import { Column } from './Stack';
import { Text } from './Text';

const DEFAULT_ICONS = {
  informative: 'information-outline',
  positive: 'check-circle-outline',
  caution: 'alert-outline',
  critical: 'alert-circle-outline',
} as const;

interface NoticeProps {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline message beside content that stays usable. */
export function Notice({ tone = 'informative', icon, title, message, action }: NoticeProps) {
  const colors = useColors();
  const color = getGraphicColor(colors, tone);
  const surface = { backgroundColor: colors.chip, borderColor: applyOpacity(color, 0.3) };
  return (
    <View style={[styles.notice, surface]} aria-live="polite">
      <View style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(color, 0.08) }]} />
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} tone={tone} />
      <Column isFlexible>
        {title && <Text variant="value">{title}</Text>}
        <Text>{message}</Text>
        {action && <InlineAction {...action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
