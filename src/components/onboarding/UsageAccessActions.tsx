import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsageAccess } from '../../hooks/usage/useUsageAccess';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Leads to the system page, and shows the result when the user returns. */
export function UsageAccessActions({ onFinish }: { onFinish(): void }) {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const { isGranted, isChecking, requestAccess } = useUsageAccess();
  const [phase, setPhase] = useState<'idle' | 'requested' | 'returned'>('idle');

  useEffect(() => {
    if (phase === 'requested') {
      return appLifecycle.subscribe(isForeground => isForeground && setPhase('returned'));
    }
  }, [appLifecycle, phase]);

  function openUsageSettings() {
    setPhase('requested');
    void requestAccess();
  }

  if (isGranted) {
    return (
      <>
        <Notice tone="positive" message={t('onboarding.usage.granted')} />
        <Button label={t('onboarding.finish')} onPress={onFinish} />
      </>
    );
  }
  return (
    <>
      {phase === 'returned' && !isChecking && (
        <Notice tone="caution" message={t('onboarding.usage.stillDenied')} />
      )}
      <Button label={t('onboarding.usage.grant')} onPress={openUsageSettings} />
      <Button variant="text" label={t('onboarding.notNow')} onPress={onFinish} />
    </>
  );
}
