import type { AppSummary } from './AppSummary';

export const STORE_PACKAGE_NAME = 'com.android.vending';

/** False for a preinstalled app: it has no installer, but the user did not sideload it. */
export function isInstalledOutsideStore(app: AppSummary): boolean {
  return !app.isSystem && app.installerPackageName !== STORE_PACKAGE_NAME;
}
