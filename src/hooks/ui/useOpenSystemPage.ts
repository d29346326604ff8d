import { useTranslation } from 'react-i18next';
import type { DeviceBridge } from '../../services/DeviceBridge';
import { useServices } from '../../services/ServicesContext';
import { useShowToast } from './useOverlays';

/** Returns a function that runs a bridge call that leaves the app, and shows its failure. */
export function useOpenSystemPage() {
  const { deviceBridge } = useServices();
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (openPage: (bridge: DeviceBridge) => Promise<void>) =>
    openPage(deviceBridge).catch(() =>
      showToast({ kind: 'error', message: t('common.cannotOpen') }),
    );
}
