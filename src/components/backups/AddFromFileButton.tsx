import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePickerActions } from '../../hooks/backups/useBackupActions';
import { BottomSheet } from '../ui/BottomSheet';
import { IconButton } from '../ui/IconButton';
import { LinkRow } from '../ui/MenuRow';
import { Column } from '../ui/Stack';

/** The header button that offers "Import backups" and "Install from a file". */
export function AddFromFileButton() {
  const { t } = useTranslation();
  const { importBackups, installFromFile } = usePickerActions();
  const [isOpen, setIsOpen] = useState(false);

  const createHandler = (runAction: () => void) => () => {
    setIsOpen(false);
    runAction();
  };

  return (
    <>
      <IconButton
        icon="folder-open-outline"
        label={t('backups.openFiles')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('backups.openFiles')} onClose={() => setIsOpen(false)}>
          <Column>
            <LinkRow
              icon="tray-arrow-down"
              title={t('backups.import.action')}
              description={t('backups.import.description')}
              onPress={createHandler(importBackups)}
            />
            <LinkRow
              icon="package-down"
              title={t('install.fromFile')}
              description={t('install.fromFileDescription')}
              onPress={createHandler(installFromFile)}
            />
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
