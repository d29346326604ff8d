import { useMemo } from 'react';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { buildUpdateOverview } from '../../modules/updates/buildUpdateOverview';
import { useSetting } from '../settings/useSetting';
import { useUpdateStore } from './useUpdateStore';

export function useUpdateOverview(apps: AppSummary[]) {
  const [includesSystemApps] = useSetting('includeSystemInUpdates');
  const checks = useUpdateStore(state => state.checks);
  const exclusions = useUpdateStore(state => state.exclusions);
  return useMemo(
    () => buildUpdateOverview(apps, { checks, exclusions }, includesSystemApps),
    [apps, checks, exclusions, includesSystemApps],
  );
}
