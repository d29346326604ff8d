import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import type { UpdateGroup } from '../../modules/updates/describeUpdate';
import { layout, spacing, type Tone } from '../../theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const BADGE_TONES: Partial<Record<UpdateGroup, Tone>> = {
  available: 'positive',
  unknown: 'caution',
};

interface UpdateGroupHeaderProps {
  group: UpdateGroup;
  appCount: number;
  isExpanded: boolean;
  onToggle(group: UpdateGroup): void;
}

export const UpdateGroupHeader = memo(UpdateGroupHeaderContent);

function UpdateGroupHeaderContent(props: UpdateGroupHeaderProps) {
  const { group, appCount, isExpanded, onToggle } = props;
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const title = t(`updates.groups.${group}`);
  return (
    <Touchable
      aria-label={`${title}, ${t('common.appCount', { count: appCount })}`}
      aria-expanded={isExpanded}
      onPress={() => onToggle(group)}
      style={styles.header}
    >
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      <Badge label={formatNumber(appCount)} tone={BADGE_TONES[group]} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
