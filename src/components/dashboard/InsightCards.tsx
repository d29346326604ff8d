export function InsightCards() {
  return null;
}
