import { useTranslation } from 'react-i18next';
import type { ReportRow } from '../../modules/device/deviceReport';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from '../ui/useOverlays';

/** The long-press action that copies the value of a row; undefined when it has no value. */
export function useCopyAction({ label, value }: ReportRow) {
  const { clipboard } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();
  if (value === null) {
    return undefined;
  }
  return {
    label: t('device.copy'),
    onLongPress() {
      clipboard.copyText(value);
      showToast({ kind: 'success', message: t('device.copied', { label }) });
    },
  };
}
