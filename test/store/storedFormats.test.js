import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { getAppCache } from '../../src/store/appCache';
import { getBackupStore } from '../../src/store/backupStore';
import { createPendingInstall } from '../../src/store/createPendingInstall';
import { getSettingsStore } from '../../src/store/settingsStore';
import { getUpdateStore } from '../../src/store/updateStore';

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
const BACKUP_V1 = {
  id: 7,
  packageName: 'com.example.atlas',
  label: 'Atlas',
  versionName: '1.0',
  versionCode: 1,
  filePath: 'content://documents/7',
  isBundle: true,
  sizeBytes: 3,
  createdAt: 4,
  sha256: '001c2a6e42bcdcf7',
  isVerified: true,
  iconPath: null,
  status: 'ok',
};
const UPDATE_CHECK_V1 = {
  packageName: 'com.example.atlas',
  status: 'available',
  reason: null,
  checkedAt: 5,
  storeVersion: '2.0',
  listingUpdatedAt: 4,
  releaseNotes: 'Faster',
};
const UPDATE_RUN_V1 = {
  id: 1,
  scope: 'all',
  startedAt: 4,
  finishedAt: 6,
  total: 1,
  done: 1,
  state: 'done',
  failure: null,
};

function createServices(entries) {
  const storage = createMemoryStorage();
  Object.entries(entries).forEach(([key, text]) => storage.setString(key, text));
  return { storage };
}

const encodeV1 = value => JSON.stringify({ version: 1, value });

function readAppCache(apps) {
  return getAppCache(createServices({ appCache: encodeV1({ languageTag: 'en', apps }) })).read();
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

describe('backup index', () => {
  test('format version 1 opens whole', () => {
    const services = createServices({ 'backups/7': encodeV1(BACKUP_V1) });

    expect(getBackupStore(services).getState().backups).toEqual([BACKUP_V1]);
  });

  test('a record with a time that no formatter accepts drops only itself', () => {
    const services = createServices({
      'backups/7': encodeV1(BACKUP_V1),
      'backups/8': encodeV1({ ...BACKUP_V1, id: 8, createdAt: 1e300 }),
    });

    expect(getBackupStore(services).getState().backups).toEqual([BACKUP_V1]);
  });
});

test('update records of format version 1 open whole', () => {
  const exclusion = { kind: 'skippedVersion', version: '2.0' };
  const services = createServices({
    'updateChecks/com.example.atlas': encodeV1(UPDATE_CHECK_V1),
    'updateExclusions/com.example.atlas': encodeV1(exclusion),
    updateRun: encodeV1(UPDATE_RUN_V1),
    updateLastCheckedAt: encodeV1(6),
  });

  expect(getUpdateStore(services).getState()).toMatchObject({
    checks: new Map([['com.example.atlas', UPDATE_CHECK_V1]]),
    exclusions: new Map([['com.example.atlas', exclusion]]),
    run: UPDATE_RUN_V1,
    lastCheckedAt: 6,
  });
});

test('a pending install of format version 1 opens whole', () => {
  const request = { kind: 'backups', backupIds: [7] };
  const { storage } = createServices({
    pendingInstall: encodeV1({ request, savedAt: Date.now() }),
  });

  expect(createPendingInstall(storage).take()).toEqual(request);
});
