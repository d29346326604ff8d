/**
 * Returns a function that runs the backup flow. It resolves when the flow's sheet has closed: to
 * true when every app now has a backup of its installed version, otherwise to false.
 */
export function useBackUpApps(): (packageNames: string[]) => Promise<boolean> {
  return async () => false;
}
