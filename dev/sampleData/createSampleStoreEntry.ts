import { STORE_PACKAGE_NAME } from '../../src/modules/apps/installers';
import type { InstalledApp } from '../../src/services/bridge/packages';
import type { FakeStoreEntry } from '../standIns/createFakeStore';
import { DAY_MS } from './durations';

const ROUTINE_NOTES = 'Bug fixes and performance improvements.';

function incrementMinorVersion(versionName: string | null): string {
  const [major, minor] = (versionName ?? '1.0').split('.');
  return `${major}.${Number(minor ?? 0) + 1}.0`;
}

function createUpdate(version: string, releaseNotes: string): FakeStoreEntry {
  return { version, releaseNotes, updatedAt: Date.now() - 2 * DAY_MS };
}

/** The listing of a fictional app; undefined when the store does not list it. */
export function createSampleStoreEntry(app: InstalledApp): FakeStoreEntry | undefined {
  const { packageName, versionName, updatedAt } = app;
  if (app.installerPackageName !== STORE_PACKAGE_NAME) {
    return undefined;
  }
  // Numbered variants, such as com.example.loop.v12, follow the app that they are derived from.
  switch (packageName.replace(/\.v\d+$/, '')) {
    case 'com.example.atlas':
      return createUpdate(
        '11.44.1',
        '• Offline maps now include cycling routes\n• Lane guidance on roundabouts\n• Fixed a crash when sharing a saved place',
      );
    case 'com.example.notes':
      return createUpdate('2.4.1', 'Pin notes to the top of a notebook. Search is much faster.');
    case 'com.example.keystone':
    case 'com.example.summit':
    case 'com.example.system.keyboard.services':
      return createUpdate(incrementMinorVersion(versionName), ROUTINE_NOTES);
    case 'com.example.drift':
      return { updatedAt: Date.now() - 1.5 * DAY_MS, releaseNotes: 'Tab groups now sync.' };
    case 'com.example.beacon':
    case 'com.example.mosaic':
      return { updatedAt: updatedAt - DAY_MS, releaseNotes: ROUTINE_NOTES };
    default:
      return { version: versionName, updatedAt: updatedAt - DAY_MS, releaseNotes: ROUTINE_NOTES };
  }
}
