import type { AppSummary } from '../../modules/apps/AppSummary';

const hasUpdate = () => false;

/** A predicate for filtering. While `isEnabled` is false, new results cause no render. */
export function useHasUpdate(_isEnabled: boolean): (app: AppSummary) => boolean {
  return hasUpdate;
}
