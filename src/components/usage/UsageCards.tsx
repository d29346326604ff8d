export function UsageCards() {
  return null;
}
