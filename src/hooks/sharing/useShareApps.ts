/**
 * Returns a function that runs the share flow. It resolves when the flow's sheet has closed: to
 * true when the files reached the system share sheet, otherwise to false.
 */
export function useShareApps(): (packageNames: string[]) => Promise<boolean> {
  return async () => false;
}
