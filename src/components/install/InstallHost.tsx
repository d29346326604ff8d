export function InstallHost() {
  return null;
}
