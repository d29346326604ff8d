export function useUpdateCheckPruning() {
  return null;
}
