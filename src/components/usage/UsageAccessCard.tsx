import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsageAccess } from '../../hooks/usage/useUsageAccess';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { RestrictedSettingsSheet } from './RestrictedSettingsSheet';

/** Takes the position of content that needs usage access. */
export function UsageAccessCard() {
  const { t } = useTranslation();
  const { requestAccess } = useUsageAccess();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <SummaryCard>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon="shield-key-outline" />
          <Column isFlexible>
            <Text variant="heading" role="heading">
              {t('usage.access.title')}
            </Text>
          </Column>
        </Row>
        <Text>{t('usage.access.message')}</Text>
        <Column gap="xs">
          <Button label={t('usage.access.openSettings')} onPress={requestAccess} />
          <Button
            variant="text"
            label={t('usage.access.help')}
            onPress={() => setIsHelpOpen(true)}
          />
        </Column>
      </Column>
      {isHelpOpen && <RestrictedSettingsSheet onClose={() => setIsHelpOpen(false)} />}
    </SummaryCard>
  );
}
