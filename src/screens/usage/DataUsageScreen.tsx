export function DataUsageScreen() {
  return null;
}
