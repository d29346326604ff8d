import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/ui/useLayout';
import { useAvailableVersion } from '../../hooks/updates/useAvailableVersion';
import { useLocale } from '../../i18n/LocaleContext';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { AppActions } from './AppActions';
import { AppIcon } from './AppIcon';

const LONG_LABEL_LENGTH = 30;

export function AppSummaryCard({ app }: { app: AppSummary }) {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const version = useAvailableVersion(app);
  const { isStacked } = useLayout();
  const Identity = isStacked ? Column : Row;
  return (
    <SummaryCard>
      <Column gap="lg">
        <Identity gap="md">
          <AppIcon packageName={app.packageName} size={64} />
          <Column isFlexible={!isStacked}>
            <Text
              variant={app.label.length > LONG_LABEL_LENGTH ? 'heading' : 'title'}
              role="heading"
            >
              {app.label}
            </Text>
            <Text tone="subtle" selectable>
              {app.packageName}
            </Text>
          </Column>
        </Identity>
        <Row isWrapping>
          {version !== null && (
            <Badge tone="positive" label={t('apps.detail.versionAvailable', { version })} />
          )}
          {app.splitCount > 0 && (
            <Badge
              tone="informative"
              label={t('apps.detail.splitCount', { count: app.splitCount })}
            />
          )}
          {app.isArchived ? (
            <Badge label={t('apps.badge.archived')} />
          ) : (
            <Badge tone="brand" label={formatBytes(app.sizeBytes)} />
          )}
          {app.isSystem && <Badge label={t('apps.badge.system')} />}
          {!app.isEnabled && <Badge tone="caution" label={t('apps.badge.disabled')} />}
        </Row>
        <AppActions app={app} />
      </Column>
    </SummaryCard>
  );
}
