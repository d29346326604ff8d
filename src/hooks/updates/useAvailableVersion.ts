import type { AppSummary } from '../../modules/apps/AppSummary';
import { getAvailableVersion } from '../../modules/updates/describeUpdate';
import { useSetting } from '../settings/useSetting';
import { useUpdateStore } from './useUpdateStore';

/** The store version that `app` can update to; null without one, or when skipped or ignored. */
export function useAvailableVersion(app: AppSummary): string | null {
  const [includesSystemApps] = useSetting('includeSystemInUpdates');
  return useUpdateStore(state => getAvailableVersion(app, state, includesSystemApps));
}
