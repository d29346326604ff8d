import type { PackageBridge, PackageListing } from '../../services/bridge/packages';
import { type AppSnapshot, type AppSummary, summarizeApp } from './AppSummary';

/** Every complete listing has this package. */
const FRAMEWORK_PACKAGE_NAME = 'android';

export class FilteredListingError extends Error {
  constructor(packageCount: number) {
    super(`listPackages returned ${packageCount} packages without "${FRAMEWORK_PACKAGE_NAME}"`);
    this.name = 'FilteredListingError';
  }
}

function isUnchanged(app: AppSummary, listing: PackageListing): boolean {
  return (
    app.updatedAt === listing.updatedAt &&
    app.versionCode === listing.versionCode &&
    app.isEnabled === listing.isEnabled &&
    app.isArchived === listing.isArchived
  );
}

/**
 * Lists the packages and reads only those that differ from `previous`. Returns `previous` itself
 * when nothing differs. Rejects with a `FilteredListingError` when a vendor hides packages.
 */
export async function syncApps(
  bridge: Pick<PackageBridge, 'listPackages' | 'readPackages'>,
  previous: AppSnapshot | undefined,
  languageTag: string,
): Promise<AppSnapshot> {
  const listings = await bridge.listPackages();
  if (!listings.some(listing => listing.packageName === FRAMEWORK_PACKAGE_NAME)) {
    throw new FilteredListingError(listings.length);
  }

  const reusableApps = previous?.languageTag === languageTag ? previous.apps : [];
  const reusableAppsByName = new Map(reusableApps.map(app => [app.packageName, app]));
  const apps: AppSummary[] = [];
  const changedPackageNames: string[] = [];
  for (const listing of listings) {
    const app = reusableAppsByName.get(listing.packageName);
    if (app && isUnchanged(app, listing)) {
      apps.push(app);
    } else {
      changedPackageNames.push(listing.packageName);
    }
  }

  if (changedPackageNames.length > 0) {
    const changedApps = await bridge.readPackages(changedPackageNames);
    apps.push(...changedApps.map(summarizeApp));
  } else if (previous && apps.length === previous.apps.length) {
    return previous;
  }

  const collator = new Intl.Collator(languageTag, { numeric: true });
  apps.sort((left, right) => collator.compare(left.label, right.label));
  return { languageTag, apps };
}
