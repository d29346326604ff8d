import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { Logo } from '../../components/ui/Logo';
import { LinkRow } from '../../components/ui/MenuRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Column, Row } from '../../components/ui/Stack';
import { SummaryCard } from '../../components/ui/SummaryCard';
import { Text } from '../../components/ui/Text';
import { type LicenseNotice, listLicenseNotices } from '../../modules/settings/listLicenseNotices';
import { useServices } from '../../services/ServicesContext';

export function AboutScreen() {
  const { t } = useTranslation();
  const version = useServices().systemInfo.getOwnVersionName();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  const closeNotice = () => setOpenNotice(null);

  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScreenScrollView>
        <SummaryCard>
          <Row gap="lg">
            <Logo size={64} />
            <Column isFlexible>
              <Text variant="title">{t('settings.about.name')}</Text>
              <Text tone="subtle">{t('settings.about.version', { version })}</Text>
            </Column>
          </Row>
        </SummaryCard>
        <SectionHeader title={t('settings.about.licenses')} />
        <RowGroup>
          {listLicenseNotices().map(notice => (
            <LinkRow
              key={notice.name}
              title={notice.name}
              description={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
      {openNotice && (
        <BottomSheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onClose={closeNotice}
          footer={<Button variant="secondary" label={t('common.close')} onPress={closeNotice} />}
        >
          <Text variant="detail" tone="body">
            {openNotice.text}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}
