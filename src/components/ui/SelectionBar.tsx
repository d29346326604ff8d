import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useBackButton } from '../../hooks/ui/useBackButton';
import { useLayout } from '../../hooks/ui/useLayout';
import { radius, spacing } from '../../theme';
import { Button } from './Button';
import { FloatingBar } from './FloatingBar';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SelectionHeaderProps {
  selectedCount: number;
  subtitle?: string;
  onSelectAll(): void;
  /** Also called for Android's Back; keep its identity stable. */
  onExit(): void;
}

/** Takes the position of a tab's header during multi-select. */
export function SelectionHeader(props: SelectionHeaderProps) {
  const { selectedCount, subtitle, onSelectAll, onExit } = props;
  const { t } = useTranslation();
  useBackButton(onExit);
  return (
    <ScreenHeader
      title={t('common.selection.count', { count: selectedCount })}
      subtitle={subtitle}
      leading={<IconButton icon="close" label={t('common.selection.exit')} onPress={onExit} />}
      trailing={
        <IconButton
          icon="select-all"
          label={t('common.selection.selectAll')}
          onPress={onSelectAll}
        />
      }
    />
  );
}

export interface SelectionAction {
  label: string;
  icon: IconName;
  variant: 'primary' | 'secondary' | 'destructive';
  onPress(): void;
  isDisabled: boolean;
}

interface SelectionBarProps {
  totalSize: string;
  itemCount: string;
  warning?: string;
  actions: SelectionAction[];
}

const MAX_LABELLED_ACTIONS = 2;
/** Below this width, even one labelled action among more leaves no room for the total size. */
const MIN_CROWDED_LABEL_WIDTH = 380;

/** Takes the position of the tab bar while it is mounted. */
export function SelectionBar({ totalSize, itemCount, warning, actions }: SelectionBarProps) {
  const navigation = useNavigation();
  const { isStacked } = useLayout();

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  const isNarrow = useWindowDimensions().width < MIN_CROWDED_LABEL_WIDTH;
  const isCrowded = actions.length > MAX_LABELLED_ACTIONS;
  return (
    <FloatingBar style={styles.bar}>
      {warning && (
        <Row style={styles.warning} aria-live="polite">
          <Icon name="alert-outline" size={16} tone="caution" />
          <Text variant="detail" tone="caution" style={styles.warningText}>
            {warning}
          </Text>
        </Row>
      )}
      <Row testID="selection-bar">
        <Column isFlexible accessible aria-live="polite">
          <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {totalSize}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {itemCount}
          </Text>
        </Column>
        {actions.map(({ icon, ...action }) => {
          const isIconOnly = isStacked || (isCrowded && (isNarrow || action.variant !== 'primary'));
          return (
            <Button
              key={action.label}
              {...action}
              icon={isIconOnly ? icon : undefined}
              isLabelHidden={isIconOnly}
            />
          );
        })}
      </Row>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  warning: { paddingTop: spacing.xs },
  warningText: { flex: 1 },
});
