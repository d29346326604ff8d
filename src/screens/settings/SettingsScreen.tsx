import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessRows } from '../../components/settings/AccessRows';
import { ThemePicker } from '../../components/settings/ThemePicker';
import { ClearCacheRow } from '../../components/sharing/ClearCacheRow';
import { GroupCaption } from '../../components/ui/GroupCaption';
import { LinkRow, MenuRow, SwitchRow } from '../../components/ui/MenuRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { useSetting } from '../../hooks/settings/useSetting';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [includesSystem, setIncludesSystem] = useSetting('includeSystemInUpdates');

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScreenScrollView>
        <GroupCaption title={t('settings.theme.title')} />
        <ThemePicker />

        <GroupCaption title={t('settings.updates.title')} />
        <RowGroup>
          <SwitchRow
            icon="update"
            title={t('settings.updates.includeSystem')}
            description={t('settings.updates.includeSystemDescription')}
            isChecked={includesSystem}
            onPress={() => setIncludesSystem(!includesSystem)}
          />
        </RowGroup>

        <GroupCaption title={t('settings.storage.title')} />
        <RowGroup>
          <MenuRow
            icon="folder-outline"
            title={t('settings.storage.backupDirectory')}
            description={t('backups.directory')}
          />
          <ClearCacheRow />
        </RowGroup>

        <GroupCaption title={t('settings.access.title')} />
        <AccessRows />

        <GroupCaption title={t('settings.about.section')} />
        <RowGroup>
          <LinkRow
            icon="shield-lock-outline"
            title={t('settings.privacy.title')}
            description={t('settings.privacy.description')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="information-outline"
            title={t('settings.about.title')}
            description={t('settings.about.description')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
