import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SELECTED_APPS } from '../../modules/apps/selectionLimits';
import { useServices } from '../../services/ServicesContext';
import { getAppSelectionStore } from '../../store/appSelectionStore';
import { createStoreHook } from '../createStoreHook';
import { useShowToast } from '../ui/useOverlays';
import { useAppsByName } from './useAppList';
import { useFindApps } from './useFindApps';

export const useAppSelectionStore = createStoreHook(getAppSelectionStore);

/** Returns a function that adds apps to the selection and says so when the limit cuts it short. */
export function useSelectApps() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const selectApps = useAppSelectionStore(state => state.selectApps);
  return useCallback(
    (packageNames: string[]) => {
      if (!selectApps(packageNames)) {
        const message = t('apps.selection.limitReached', { limit: MAX_SELECTED_APPS });
        showToast({ kind: 'info', message });
      }
    },
    [selectApps, showToast, t],
  );
}

export function useSelectedApps() {
  const packageNames = useAppSelectionStore(state => state.packageNames);
  const findApps = useFindApps();
  return findApps([...packageNames]);
}

/** Removes uninstalled apps from the selection. */
export function useSelectionPruning(): void {
  const store = getAppSelectionStore(useServices());
  const appsByName = useAppsByName();
  useEffect(() => {
    const { packageNames, deselectApps } = store.getState();
    deselectApps([...packageNames].filter(packageName => !appsByName?.has(packageName)));
  }, [store, appsByName]);
}
