export function UsageAccessCard() {
  return null;
}
