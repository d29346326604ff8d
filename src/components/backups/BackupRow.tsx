import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useLocale } from '../../i18n/LocaleContext';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import type { Backup } from '../../modules/backups/Backup';
import { spacing } from '../../theme';
import { joinFacts } from '../../utils/joinFacts';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { FileIcon } from './FileIcon';

interface BackupRowProps {
  backup: Backup;
  /** Indents the row below a higher version of the same app. */
  isNested: boolean;
  isSelected: boolean | undefined;
  onOpen(): void;
  onToggle(): void;
}

export function BackupRow({ backup, isNested, isSelected, onOpen, onToggle }: BackupRowProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDate, formatShortDate } = useLocale();
  const isThisYear = dayjs().isSame(backup.createdAt, 'year');
  const date = isThisYear ? formatShortDate(backup.createdAt) : formatDate(backup.createdAt);
  return (
    <View style={isNested && styles.nested}>
      <ListRow
        testID="backup-row"
        leading={<FileIcon path={backup.iconPath} size={isNested ? 32 : undefined} />}
        title={backup.label}
        accessory={<BackupBadge backup={backup} />}
        isSelected={isSelected}
        onPress={isSelected === undefined ? onOpen : onToggle}
        longPress={{ label: t('common.selection.select'), onLongPress: onToggle }}
      >
        <Text variant="detail" numberOfLines={3}>
          {joinFacts([getVersionLabel(backup), date, formatBytes(backup.sizeBytes)])}
        </Text>
      </ListRow>
    </View>
  );
}

/** The status of `backup` with the highest priority, if it has one. */
export function BackupBadge({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const appsByName = useAppsByName();
  if (backup.status !== 'ok') {
    return <Badge label={t(`backups.badge.${backup.status}`)} tone="critical" />;
  }
  if (!backup.isVerified) {
    return <Badge label={t('backups.badge.unverified')} />;
  }
  const isUninstalled = appsByName?.has(backup.packageName) === false;
  return isUninstalled && <Badge label={t('backups.badge.notInstalled')} tone="caution" />;
}

const styles = StyleSheet.create({ nested: { marginLeft: spacing.xxl } });
