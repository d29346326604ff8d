import { useTranslation } from 'react-i18next';
import { formatReport, type ReportSection } from '../../modules/device/deviceReport';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../ui/useOverlays';

export function useShareReport() {
  const { shareSheet } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (sections: ReportSection[]) => {
    const title = t('device.report.title');
    return shareSheet
      .shareText(title, formatReport(title, sections, t('common.notAvailable')))
      .catch(() => showToast({ kind: 'error', message: t('device.report.failed') }));
  };
}
