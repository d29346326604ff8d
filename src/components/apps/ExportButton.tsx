import { useTranslation } from 'react-i18next';
import { useExportApps } from '../../hooks/apps/useExportApps';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { IconButton } from '../ui/IconButton';

export function ExportButton({ apps }: { apps: AppSummary[] }) {
  const { t } = useTranslation();
  const exportApps = useExportApps();
  return (
    <IconButton
      icon="table-arrow-right"
      label={t('apps.export.action')}
      onPress={() => exportApps(apps)}
    />
  );
}
