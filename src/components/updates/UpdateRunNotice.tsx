import { useTranslation } from 'react-i18next';
import { useIsBlockedOffline } from '../../hooks/updates/useIsBlockedOffline';
import { useUpdateRunner, useUpdateStore } from '../../hooks/updates/useUpdateStore';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { Notice } from '../ui/Notice';

const APPEARANCES = {
  cancelled: { tone: 'informative', icon: 'pause-circle-outline' },
  interrupted: { tone: 'informative', icon: 'pause-circle-outline' },
  offline: { tone: 'caution', icon: 'wifi-off' },
  throttled: { tone: 'caution', icon: 'timer-sand' },
} as const;

/** Says why a check did not start, or why the last one left `pendingApps` unchecked. */
export function UpdateRunNotice({ pendingApps }: { pendingApps: AppSummary[] }) {
  const { t } = useTranslation();
  const { checkApps } = useUpdateRunner();
  const isBlockedOffline = useIsBlockedOffline();
  const stopCause = useUpdateStore(({ run }) =>
    run?.state === 'cancelled' ? run.state : run?.failure,
  );

  if (isBlockedOffline) {
    return <Notice {...APPEARANCES.offline} message={t('updates.offline')} />;
  }
  if (!stopCause || pendingApps.length === 0) {
    return null;
  }
  const continueAction = {
    label: t('updates.checkRemaining', { count: pendingApps.length }),
    onPress: () => checkApps(pendingApps, 'all'),
  };
  return (
    <Notice
      {...APPEARANCES[stopCause]}
      title={t(`updates.stopped.${stopCause}.title`)}
      message={t(`updates.stopped.${stopCause}.message`)}
      action={continueAction}
    />
  );
}
