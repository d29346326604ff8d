export function ClearCacheRow() {
  return null;
}
