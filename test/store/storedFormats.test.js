import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { getAppCache } from '../../src/store/appCache';
import { getSettingsStore } from '../../src/store/settingsStore';

// These literals are what released versions stored. Later versions must keep reading them.
const SETTINGS_V1 = {
  'settings/theme': '{"version":1,"value":"dark"}',
  'settings/includeSystemInUpdates': '{"version":1,"value":true}',
  'settings/onboarded': '{"version":1,"value":true}',
  'settings/appKind': '{"version":1,"value":"all"}',
  'settings/appFilters': '{"version":1,"value":["disabled"]}',
  'settings/appSortOrder': '{"version":1,"value":"size"}',
};
const APP_V1 = {
  packageName: 'com.example.atlas',
  label: 'Atlas',
  versionName: '1.0',
  versionCode: 1,
  isSystem: false,
  isUpdatedSystem: false,
  isEnabled: true,
  isArchived: false,
  isReadable: true,
  installedAt: 1,
  updatedAt: 2,
  sizeBytes: 3,
  installerPackageName: null,
  splitCount: 0,
  permissionCount: 4,
};

function createServices(entries) {
  const storage = createMemoryStorage();
  Object.entries(entries).forEach(([key, text]) => storage.setString(key, text));
  return { storage };
}

function readAppCache(apps) {
  const appCache = JSON.stringify({ version: 1, value: { languageTag: 'en', apps } });
  return getAppCache(createServices({ appCache })).read();
}

describe('settings', () => {
  test('an empty storage gives the defaults', () => {
    expect(getSettingsStore(createServices({})).getState()).toMatchObject({
      theme: 'system',
      includeSystemInUpdates: false,
      onboarded: false,
    });
  });

  test('format version 1 opens whole', () => {
    expect(getSettingsStore(createServices(SETTINGS_V1)).getState()).toMatchObject({
      theme: 'dark',
      includeSystemInUpdates: true,
      onboarded: true,
      appKind: 'all',
      appFilters: ['disabled'],
      appSortOrder: 'size',
    });
  });

  test.each([
    ['truncated JSON', '{"version":1,"val'],
    ['a value of the wrong type', '{"version":1,"value":7}'],
    ['an unknown format version', '{"version":99,"value":"dark"}'],
    ['no envelope', 'null'],
  ])('a setting with %s resets only itself', (_, text) => {
    const services = createServices({ ...SETTINGS_V1, 'settings/theme': text });

    expect(getSettingsStore(services).getState()).toMatchObject({
      theme: 'system',
      onboarded: true,
    });
  });
});

describe('app cache', () => {
  test('format version 1 opens whole', () => {
    expect(readAppCache([APP_V1])).toEqual({ languageTag: 'en', apps: [APP_V1] });
  });

  test('a damaged row drops only itself', () => {
    expect(readAppCache([{ ...APP_V1, sizeBytes: 'large' }, APP_V1]).apps).toEqual([APP_V1]);
  });
});
