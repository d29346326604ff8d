import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook, spacing } from '../../theme';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'onPress' | 'longPress' | 'testID'> {
  leading: ReactNode;
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
  /** A badge or a value beside the title; below the other lines when the user's text is large. */
  accessory?: ReactNode;
  /** A control of its own at the end of the row. */
  action?: ReactNode;
  /** Makes the row a checkbox; undefined outside multi-select. */
  isSelected?: boolean;
}

/** The card row of every list. */
export function ListRow(props: ListRowProps) {
  const { leading, title, children, accessory, action, isSelected, ...touchableProps } = props;
  const styles = useStyles();
  const { card } = useCardStyles();
  const { isStacked } = useLayout();
  const isCheckbox = isSelected !== undefined;

  const content = (
    <>
      {leading}
      <Column isFlexible style={styles.lines}>
        <Row>
          <Text variant="label" numberOfLines={isStacked ? 2 : 1} style={styles.title}>
            {title}
          </Text>
          {!isStacked && accessory}
        </Row>
        {children}
        {isStacked && accessory && <Row>{accessory}</Row>}
      </Column>
      {isCheckbox && (
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={24}
          tone={isSelected ? 'brand' : 'subtle'}
        />
      )}
    </>
  );

  const contentStyle = [styles.content, Boolean(action) && styles.beforeAction];
  return (
    <View style={[card, styles.row, isSelected && styles.selected]}>
      {touchableProps.onPress ? (
        <Touchable
          {...touchableProps}
          role={isCheckbox ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible testID={touchableProps.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  selected: { borderColor: colors.brand, backgroundColor: colors.selectedCard },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
  },
  beforeAction: { paddingRight: 0 },
  lines: { gap: 1 },
  title: { flex: 1 },
}));
