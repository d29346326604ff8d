import type { AppSummary } from '../../modules/apps/AppSummary';
import { useAppsByName } from './useAppList';

/** Returns a function that gives the listed apps among `packageNames`. */
export function useFindApps(): (packageNames: string[]) => AppSummary[] {
  const appsByName = useAppsByName();
  return packageNames => packageNames.flatMap(packageName => appsByName?.get(packageName) ?? []);
}
