import { useTranslation } from 'react-i18next';
import { useOpenSystemPage } from '../../hooks/ui/useOpenSystemPage';
import { useUsageAccess } from '../../hooks/usage/useUsageAccess';
import { useServices } from '../../services/ServicesContext';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const STEPS = ['trySwitch', 'allow', 'turnOn'] as const;

/** Android 15 and later lock the usage access switch of a sideloaded app until these steps. */
export function RestrictedSettingsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { systemInfo } = useServices();
  const { requestAccess } = useUsageAccess();
  const openSystemPage = useOpenSystemPage();
  const openAppInfo = () =>
    openSystemPage(bridge => bridge.openAppSettings(systemInfo.getOwnPackageName()));

  const footer = (
    <>
      <Button label={t('usage.access.restricted.openAppInfo')} onPress={openAppInfo} />
      <Button variant="secondary" label={t('usage.access.openSettings')} onPress={requestAccess} />
    </>
  );
  return (
    <BottomSheet
      title={t('usage.access.restricted.title')}
      subtitle={t('usage.access.restricted.message')}
      onClose={onClose}
      footer={footer}
    >
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" accessible>
          <Badge label={String(index + 1)} tone="brand" />
          <Column isFlexible>
            <Text>{t(`usage.access.restricted.${step}`)}</Text>
          </Column>
        </Row>
      ))}
    </BottomSheet>
  );
}
