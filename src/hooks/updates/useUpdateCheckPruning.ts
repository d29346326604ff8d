import { useEffect } from 'react';
import { useAppsByName } from '../apps/useAppList';
import { useUpdateRunner } from './useUpdateStore';

/** Drops the check of each app that a complete listing lacks. Mounted once, at the root. */
export function useUpdateCheckPruning(): void {
  const { dropUninstalledApps } = useUpdateRunner();
  const appsByName = useAppsByName();
  useEffect(() => {
    if (appsByName) {
      dropUninstalledApps(appsByName);
    }
  }, [appsByName, dropUninstalledApps]);
}
