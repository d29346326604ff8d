import { groupBy } from '../../utils/groupBy';
import type { Backup } from './Backup';

/** Keeps the versions of one app together, highest first. The app with the newest backup leads. */
export function groupBackups(backups: Backup[]): Backup[] {
  const newestFirst = [...backups].sort((left, right) => right.createdAt - left.createdAt);
  const groups = groupBy(newestFirst, backup => backup.packageName);
  return [...groups.values()].flatMap(group =>
    group.sort(
      (left, right) => right.versionCode - left.versionCode || right.createdAt - left.createdAt,
    ),
  );
}
