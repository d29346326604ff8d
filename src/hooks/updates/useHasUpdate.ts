import { useCallback } from 'react';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { getAvailableVersion } from '../../modules/updates/describeUpdate';
import { useSetting } from '../settings/useSetting';
import { useUpdateStore } from './useUpdateStore';

/** A predicate for filtering. While `isEnabled` is false, new results cause no render. */
export function useHasUpdate(isEnabled: boolean): (app: AppSummary) => boolean {
  const [includesSystemApps] = useSetting('includeSystemInUpdates');
  const checks = useUpdateStore(state => (isEnabled ? state.checks : null));
  const exclusions = useUpdateStore(state => state.exclusions);
  return useCallback(
    app =>
      checks !== null &&
      getAvailableVersion(app, { checks, exclusions }, includesSystemApps) !== null,
    [checks, exclusions, includesSystemApps],
  );
}
