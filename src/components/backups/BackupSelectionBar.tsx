import { useTranslation } from 'react-i18next';
import { type BackupAction, useBackupActions } from '../../hooks/backups/useBackupActions';
import { useLocale } from '../../i18n/LocaleContext';
import { type Backup, sumStoredBytes } from '../../modules/backups/Backup';
import { SelectionBar } from '../ui/SelectionBar';

export function BackupSelectionBar({ backups, onDone }: { backups: Backup[]; onDone(): void }) {
  const { t } = useTranslation();
  const { formatByteTotal } = useLocale();
  const actions = useBackupActions();
  const buttons = [
    { name: 'delete', icon: 'trash-can-outline', variant: 'destructive' },
    { name: 'share', icon: 'share-variant', variant: 'secondary' },
    { name: 'restore', icon: 'backup-restore', variant: 'primary' },
  ] as const;

  /** Keeps the selection after a cancel or a failure, so that the user can try again. */
  async function runAction(action: BackupAction) {
    if (await action(backups)) {
      onDone();
    }
  }

  return (
    <SelectionBar
      totalSize={formatByteTotal(sumStoredBytes(backups))}
      itemCount={t('backups.count', { count: backups.length })}
      actions={buttons.map(({ name, icon, variant }) => ({
        label: t(`backups.actions.${name}`),
        icon,
        variant,
        isDisabled: backups.length === 0,
        onPress: () => runAction(actions[name]),
      }))}
    />
  );
}
