import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable, type TouchableProps } from './Touchable';

interface MenuRowProps extends Pick<
  TouchableProps,
  'onPress' | 'longPress' | 'role' | 'aria-checked' | 'testID'
> {
  icon?: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** A badge or a value; below the text when the user's text is large. */
  accessory?: ReactNode;
  /** A chevron, a check mark or a toggle. */
  indicator?: ReactNode;
}

/** A row of a `RowGroup` or a `BottomSheet`. */
export function MenuRow(props: MenuRowProps) {
  const { icon, tone, title, description, accessory, indicator, ...touchableProps } = props;
  const { isStacked } = useLayout();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <Column isFlexible>
        <Text variant="value">{title}</Text>
        {description && <Text variant="detail">{description}</Text>}
        {isStacked && accessory && <Row style={styles.stackedAccessory}>{accessory}</Row>}
      </Column>
      {!isStacked && accessory}
      {indicator}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID={touchableProps.testID} style={styles.row}>
      {content}
    </View>
  );
}

type PresetRowProps = Omit<MenuRowProps, 'indicator' | 'role' | 'aria-checked'>;

export function LinkRow(props: PresetRowProps) {
  return <MenuRow {...props} indicator={<Icon name="chevron-right" />} />;
}

interface CheckableRowProps extends PresetRowProps {
  isChecked: boolean;
}

export function SwitchRow({ isChecked, ...props }: CheckableRowProps) {
  const toggle = <Toggle isOn={isChecked} />;
  return <MenuRow {...props} role="switch" aria-checked={isChecked} indicator={toggle} />;
}

export function RadioRow({ isChecked, ...props }: CheckableRowProps) {
  const mark = (
    <Icon
      name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
      tone={isChecked ? 'brand' : 'subtle'}
    />
  );
  return <MenuRow {...props} role="radio" aria-checked={isChecked} indicator={mark} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  stackedAccessory: { marginTop: spacing.xs },
});
