export function AppUsageSection(_props: { packageName: string }) {
  return null;
}
