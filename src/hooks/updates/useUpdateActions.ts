import { useTranslation } from 'react-i18next';
import { type AppSummary, getVersionLabel } from '../../modules/apps/AppSummary';
import type { UpdateExclusion } from '../../modules/updates/UpdateCheck';
import { useOpenStorePage } from '../apps/useOpenStorePage';
import { useBackUpApps } from '../backups/useBackUpApps';
import { useShowToast } from '../ui/useOverlays';
import { useUpdateRunner, useUpdateStore } from './useUpdateStore';

/** The actions in the menu of one app on the Updates tab. */
export function useUpdateActions(app: AppSummary) {
  const { packageName, label } = app;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const backUpApps = useBackUpApps();
  const openStorePage = useOpenStorePage(app);
  const { checkApps } = useUpdateRunner();
  const currentExclusion = useUpdateStore(state => state.exclusions.get(packageName));
  const setExclusion = useUpdateStore(state => state.setExclusion);

  function changeExclusion(exclusion: UpdateExclusion | undefined, message: string) {
    setExclusion(packageName, exclusion);
    const undoChange = () => setExclusion(packageName, currentExclusion);
    showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
  }

  return {
    openStorePage,
    async backUpInstalledVersion() {
      if (await backUpApps([packageName])) {
        showToast({
          message: t('updates.menu.backedUp', { version: getVersionLabel(app) }),
          action: { label: t('updates.toast.update'), onPress: openStorePage },
        });
      }
    },
    async checkApp() {
      // The screen's own notice may be scrolled out of view.
      if ((await checkApps([app], 'subset')) === 'blockedOffline') {
        showToast({ kind: 'error', message: t('updates.offline') });
      }
    },
    skipVersion: (version: string) =>
      changeExclusion({ kind: 'skippedVersion', version }, t('updates.row.skipped', { version })),
    ignoreApp: () => changeExclusion({ kind: 'ignoredApp' }, t('updates.toast.ignored', { label })),
    removeExclusion: () => changeExclusion(undefined, t('updates.toast.restored', { label })),
  };
}
