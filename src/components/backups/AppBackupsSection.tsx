export function AppBackupsSection(_props: { packageName: string }) {
  return null;
}
