import type { Backup } from './Backup';

/** Keeps the versions of one app together, highest first. The app with the newest backup leads. */
export function groupBackups(backups: Backup[]): Backup[] {
  const groups = new Map<string, Backup[]>();
  for (const backup of [...backups].sort((left, right) => right.createdAt - left.createdAt)) {
    groups.set(backup.packageName, [...(groups.get(backup.packageName) ?? []), backup]);
  }
  return [...groups.values()].flatMap(group =>
    group.sort(
      (left, right) => right.versionCode - left.versionCode || right.createdAt - left.createdAt,
    ),
  );
}
