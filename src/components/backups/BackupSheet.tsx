import { useTranslation } from 'react-i18next';
import { type BackupAction, useBackupActions } from '../../hooks/backups/useBackupActions';
import { useDescribeProblem } from '../../hooks/sharing/useSheetTools';
import { useLocale } from '../../i18n/LocaleContext';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import type { Backup } from '../../modules/backups/Backup';
import { joinFacts } from '../../utils/joinFacts';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { EqualColumns } from '../ui/Stack';
import { FileIcon } from './FileIcon';

/** The actions of one backup. Each closes this sheet and opens its own. */
export function BackupSheet({ backup, onClose }: { backup: Backup; onClose(): void }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useLocale();
  const actions = useBackupActions();
  const facts = [
    getVersionLabel(backup),
    formatDate(backup.createdAt),
    formatBytes(backup.sizeBytes),
  ];

  const createHandler = (runAction: BackupAction) => () => {
    onClose();
    void runAction([backup]);
  };

  const buttons =
    backup.status === 'missing' ? (
      <Button
        variant="destructive"
        label={t('backups.actions.remove')}
        onPress={createHandler(actions.delete)}
      />
    ) : (
      <>
        <Button
          icon="backup-restore"
          label={t('backups.actions.restore')}
          onPress={createHandler(actions.restore)}
        />
        <EqualColumns>
          <Button
            variant="secondary"
            label={t('backups.actions.share')}
            onPress={createHandler(actions.share)}
          />
          <Button
            variant="destructive"
            label={t('backups.actions.delete')}
            onPress={createHandler(actions.delete)}
          />
        </EqualColumns>
      </>
    );

  return (
    <BottomSheet
      title={backup.label}
      subtitle={joinFacts(facts)}
      leading={<FileIcon path={backup.iconPath} />}
      onClose={onClose}
      footer={buttons}
    >
      <BackupNotice backup={backup} />
    </BottomSheet>
  );
}

function BackupNotice({ backup }: { backup: Backup }) {
  const { t } = useTranslation();
  const describeProblem = useDescribeProblem();
  if (backup.status === 'missing') {
    return <Notice tone="critical" message={t('backups.missingNote')} />;
  }
  if (backup.status === 'corrupted') {
    return <Notice tone="critical" {...describeProblem({ code: 'corrupted' })} />;
  }
  return (
    !backup.isVerified && <Notice tone="caution" message={t('backups.import.addedUnverified')} />
  );
}
