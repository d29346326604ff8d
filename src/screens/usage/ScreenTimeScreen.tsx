export function ScreenTimeScreen() {
  return null;
}
