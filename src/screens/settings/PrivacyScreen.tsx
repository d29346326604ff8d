import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/ui/IconTile';
import { MenuRow } from '../../components/ui/MenuRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { Text } from '../../components/ui/Text';

/** Every permission in the Android manifest. */
const PERMISSIONS = [
  { name: 'QUERY_ALL_PACKAGES', icon: 'apps' },
  { name: 'GET_INSTALLED_APPS', icon: 'format-list-bulleted' },
  { name: 'PACKAGE_USAGE_STATS', icon: 'chart-bar' },
  { name: 'REQUEST_INSTALL_PACKAGES', icon: 'download-box-outline' },
  { name: 'INTERNET', icon: 'web' },
  { name: 'ACCESS_NETWORK_STATE', icon: 'wifi-check' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy.title')} />}>
      <ScreenScrollView>
        <SummaryCard>
          <IconTile icon="shield-lock-outline" tone="positive" size={56} isRound />
          <Text variant="heading" role="heading">
            {t('settings.privacy.headline')}
          </Text>
          <Text>{t('settings.privacy.message')}</Text>
        </SummaryCard>
        <SectionHeader title={t('settings.privacy.permissions')} />
        <RowGroup>
          {PERMISSIONS.map(({ name, icon }) => (
            <MenuRow
              key={name}
              testID={`privacy-${name}`}
              icon={icon}
              title={t(`permissions.names.${name}`)}
              description={t(`settings.privacy.reasons.${name}`)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
