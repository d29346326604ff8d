import { useTranslation } from 'react-i18next';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import type { Backup } from '../../modules/backups/Backup';
import { deleteBackups } from '../../modules/backups/deleteBackups';
import { useServices } from '../../services/ServicesContext';
import { getInstallActions } from '../../store/installActions';
import { getTransferActions } from '../../store/transferActions';
import { useShareBackups } from '../sharing/useShareApps';
import { useTransferContext } from '../sharing/useTransferContext';
import { useRequestConfirmation, useShowToast } from '../ui/useOverlays';

/** Resolves to whether the action succeeded for every backup. */
export type BackupAction = (backups: Backup[]) => Promise<boolean>;

function useDeleteBackups(): BackupAction {
  const { t } = useTranslation();
  const context = useTransferContext();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();

  function confirmDeletion(backups: Backup[]): Promise<boolean> {
    const [first] = backups;
    const count = backups.length;
    const app = first && `${first.label} ${getVersionLabel(first)}`;
    return requestConfirmation({
      title: t('backups.delete.title', { count }),
      message: t('backups.delete.message', { count, app }),
      confirmLabel: t('backups.actions.delete'),
      isDestructive: true,
    });
  }

  return async backups => {
    const hasFiles = backups.some(backup => backup.status !== 'missing');
    if (hasFiles && !(await confirmDeletion(backups))) {
      return false;
    }
    const failures = (await deleteBackups(context, backups)).filter(outcome => outcome.problem);
    showToast(
      failures.length > 0
        ? { kind: 'error', message: t('backups.delete.failed', { count: failures.length }) }
        : {
            message: t(hasFiles ? 'backups.delete.done' : 'backups.delete.removed', {
              count: backups.length,
            }),
          },
    );
    return failures.length === 0;
  };
}

export function useBackupActions(): Record<'restore' | 'share' | 'delete', BackupAction> {
  const services = useServices();
  return {
    restore: backups => getInstallActions(services).restoreBackups(backups),
    share: useShareBackups(),
    delete: useDeleteBackups(),
  };
}

/** The two actions that start with the system picker. */
export function usePickerActions() {
  const services = useServices();
  return {
    importBackups: () => getTransferActions(services).importBackups(),
    installFromFile: () => getInstallActions(services).pickAndReceiveFile(),
  };
}
