import type { PermissionEntry } from '../../services/bridge/packages';
import { getPlatformName } from './permissionNames';

const PERMISSION_GROUPS = ['sensitive', 'special', 'other'] as const;

type PermissionGroup = (typeof PERMISSION_GROUPS)[number];

export type PermissionState = 'granted' | 'denied' | 'inSettings';

/** The user switches these on in Settings, which leaves Android's granted flag false. */
const SPECIAL_ACCESS_NAMES = new Set<string | null>([
  'MANAGE_EXTERNAL_STORAGE',
  'MANAGE_MEDIA',
  'PACKAGE_USAGE_STATS',
  'REQUEST_INSTALL_PACKAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_SETTINGS',
]);

function getPermissionGroup({ name, dangerous }: PermissionEntry): PermissionGroup {
  if (dangerous) {
    return 'sensitive';
  }
  return SPECIAL_ACCESS_NAMES.has(getPlatformName(name)) ? 'special' : 'other';
}

export function getPermissionState(permission: PermissionEntry): PermissionState {
  if (permission.granted) {
    return 'granted';
  }
  return getPermissionGroup(permission) === 'special' ? 'inSettings' : 'denied';
}

/** The non-empty groups, sensitive first; within a group, granted permissions come first. */
export function groupPermissions(permissions: PermissionEntry[]) {
  const grantedFirst = [...permissions].sort((a, b) => Number(b.granted) - Number(a.granted));
  return PERMISSION_GROUPS.map(group => ({
    group,
    permissions: grantedFirst.filter(permission => getPermissionGroup(permission) === group),
  })).filter(section => section.permissions.length > 0);
}
