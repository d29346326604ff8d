import type { AppSummary } from '../../modules/apps/AppSummary';

/** The store version that `app` can update to; null without one, or when skipped or ignored. */
export function useAvailableVersion(_app: AppSummary): string | null {
  return null;
}
