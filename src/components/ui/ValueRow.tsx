import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ValueRowProps extends Pick<TouchableProps, 'onPress' | 'longPress'> {
  label: string;
  /** Null shows "Not available". */
  value: string | null;
}

/** A label and its value; the value moves below the label when both do not fit on one line. */
export function ValueRow({ label, value, ...touchableProps }: ValueRowProps) {
  const { t } = useTranslation();
  const content = (
    <>
      <Text tone="subtle" style={styles.text}>
        {label}
      </Text>
      <Text
        variant={value ? 'value' : 'body'}
        tone={value ? 'strong' : 'subtle'}
        style={styles.text}
      >
        {value ?? t('common.notAvailable')}
      </Text>
    </>
  );
  return touchableProps.onPress || touchableProps.longPress ? (
    <Touchable {...touchableProps} testID="value-row" style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible testID="value-row" style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { maxWidth: '100%' },
});
