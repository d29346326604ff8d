import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, layout, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** A radio or checkbox chip announces `isSelected`. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibleName?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, isSelected = false, icon, role = 'button', accessibleName } = props;
  const styles = useStyles();
  const tone = isSelected ? 'onBrandFill' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}

        <Text variant="value" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Chips of which exactly one is selected. They wrap, unless they are inside a `ChipScroller`. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One row of chips that scrolls sideways, out to the edges of the screen. */
export function ChipScroller(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  const { sidePadding } = useLayout();
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -sidePadding }]}
      contentContainerStyle={[styles.scrollerContent, { paddingHorizontal: sidePadding }]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  target: { minHeight: layout.minTouchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.chip,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { flexGrow: 1, gap: spacing.sm },
}));
