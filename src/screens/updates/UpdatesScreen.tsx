export function UpdatesScreen() {
  return null;
}
