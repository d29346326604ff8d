import type { AppSummary } from '../../modules/apps/AppSummary';

const hasBackup = () => false;

/** A predicate for filtering: whether the installed version of an app has a usable backup. */
export function useHasBackup(): (app: AppSummary) => boolean {
  return hasBackup;
}
