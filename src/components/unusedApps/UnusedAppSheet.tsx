import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBackUpApps } from '../../hooks/backups/useBackUpApps';
import { useHasBackup } from '../../hooks/backups/useHasBackup';
import { useOpenSystemPage } from '../../hooks/ui/useOpenSystemPage';
import { useLocale } from '../../i18n/LocaleContext';
import type { UnusedApp } from '../../modules/unusedApps/UnusedApp';
import { AppIcon } from '../apps/AppIcon';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { EqualColumns } from '../ui/Stack';
import { ValueRow } from '../ui/ValueRow';

export function UnusedAppSheet({ unusedApp, onClose }: { unusedApp: UnusedApp; onClose(): void }) {
  const { app, storage, totalBytes } = unusedApp;
  const { packageName } = app;
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const navigation = useNavigation();
  const openSystemPage = useOpenSystemPage();
  const backUpApps = useBackUpApps();
  const needsBackup = !useHasBackup()(app) && app.isReadable;

  function openUninstallPage() {
    onClose();
    void openSystemPage(bridge => bridge.openAppSettings(packageName));
  }

  async function backUpAndUninstall() {
    onClose();
    if (await backUpApps([packageName])) {
      await openSystemPage(bridge => bridge.openAppSettings(packageName));
    }
  }

  function openDetail() {
    onClose();
    navigation.navigate('AppDetail', { packageName });
  }

  const buttons = (
    <>
      {needsBackup && (
        <Button
          icon="archive-arrow-down-outline"
          label={t('unusedApps.backUpAndUninstall')}
          onPress={backUpAndUninstall}
        />
      )}
      <EqualColumns>
        <Button variant="secondary" label={t('unusedApps.details')} onPress={openDetail} />
        <Button
          variant="destructive"
          label={t('unusedApps.uninstall')}
          onPress={openUninstallPage}
        />
      </EqualColumns>
    </>
  );
  return (
    <BottomSheet
      leading={<AppIcon packageName={packageName} />}
      title={app.label}
      subtitle={formatBytes(totalBytes)}
      onClose={onClose}
      footer={buttons}
    >
      {storage && (
        <RowGroup>
          <ValueRow label={t('unusedApps.appBytes')} value={formatBytes(storage.appBytes)} />
          <ValueRow
            label={t('unusedApps.dataBytes')}
            value={formatBytes(storage.dataBytes - storage.cacheBytes)}
          />
          <ValueRow label={t('unusedApps.cacheBytes')} value={formatBytes(storage.cacheBytes)} />
        </RowGroup>
      )}
      <Notice message={t('unusedApps.uninstallHint')} />
    </BottomSheet>
  );
}
