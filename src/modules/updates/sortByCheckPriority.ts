import type { AppSummary } from '../apps/AppSummary';
import { isPending, type UpdateCheck } from './UpdateCheck';

/** A system app that the store has never updated is rarely listed there. */
function getKindRank(app: AppSummary): number {
  if (app.isUpdatedSystem) {
    return 0;
  }
  return app.isSystem ? 2 : 1;
}

/**
 * Orders pending apps first, then the oldest results, so that runs that stop early still reach
 * every app in turn. Among equals: updated system apps, user apps, then the other system apps.
 */
export function sortByCheckPriority(
  apps: AppSummary[],
  checks: ReadonlyMap<string, UpdateCheck>,
): AppSummary[] {
  return apps
    .map(app => {
      const check = checks.get(app.packageName);
      return { app, statusRank: isPending(check) ? 0 : 1, checkedAt: check?.checkedAt ?? 0 };
    })
    .sort(
      (left, right) =>
        left.statusRank - right.statusRank ||
        left.checkedAt - right.checkedAt ||
        getKindRank(left.app) - getKindRank(right.app),
    )
    .map(({ app }) => app);
}
