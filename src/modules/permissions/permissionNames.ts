export const PLATFORM_PREFIX = 'android.permission.';

/** "CAMERA" for "android.permission.CAMERA"; null for a permission of an app or a vendor. */
export function getPlatformName(name: string): string | null {
  return name.startsWith(PLATFORM_PREFIX) ? name.slice(PLATFORM_PREFIX.length) : null;
}

/**
 * A readable name for a permission outside the catalogue: its package's `label`, or else the last
 * part of `name` as words ("com.example.SYNC_TRIPS" gives "Sync trips").
 */
export function derivePermissionName(name: string, label: string | null): string {
  const lastPart = name.slice(name.lastIndexOf('.') + 1).replace(/_/g, ' ');
  const words = label && label !== name ? label : lastPart.trim().toLowerCase() || name;
  return words.charAt(0).toUpperCase() + words.slice(1);
}
