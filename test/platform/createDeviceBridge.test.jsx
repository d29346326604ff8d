import { Linking, PermissionsAndroid } from 'react-native';
import { createDeviceBridge } from '../../src/platform/createDeviceBridge';

test('parses the JSON of a result', async () => {
  const bridge = createDeviceBridge({ getCpuFrequencies: async () => '[1800000,null]' });

  await expect(bridge.getCpuFrequencies()).resolves.toEqual([1800000, null]);
});

test('usageEvents expands the table into events', async () => {
  const resumed = { type: 'resumed', packageName: 'com.example.notes', className: 'Main' };
  const screenOff = { type: 'screenOff', packageName: 'android', className: null };
  const value = { kinds: [resumed, screenOff], timestamps: [10, 20, 30], kindIndexes: [0, 1, 0] };
  const json = JSON.stringify({ status: 'granted', value });
  const bridge = createDeviceBridge({ usageEvents: async () => json });

  await expect(bridge.usageEvents(0, 40)).resolves.toEqual({
    status: 'granted',
    value: [
      { timestamp: 10, ...resumed },
      { timestamp: 20, ...screenOff },
      { timestamp: 30, ...resumed },
    ],
  });
});

test('usageEvents passes a denied result through', async () => {
  const bridge = createDeviceBridge({ usageEvents: async () => '{"status":"denied"}' });

  await expect(bridge.usageEvents(0, 40)).resolves.toEqual({ status: 'denied' });
});

test.each([
  'hashFile',
  'syncFile',
  'renameFile',
  'getFreeSpace',
  'getDocumentInfo',
  'listArchiveEntries',
  'extractArchiveEntry',
  'readPackageFile',
  'installPackage',
])('%s rejects with a FileError', async methodName => {
  const rejection = Object.assign(new Error('/a.apk'), { code: 'notFound' });
  const bridge = createDeviceBridge({ [methodName]: () => Promise.reject(rejection) });

  await expect(bridge[methodName]('/a.apk')).rejects.toMatchObject({
    name: 'FileError',
    code: 'notFound',
  });
});

test.each([
  { access: 'denied', dialogResult: 'granted', expectedOpenCount: 0 },
  { access: 'denied', dialogResult: 'denied', expectedOpenCount: 0 },
  { access: 'denied', dialogResult: 'never_ask_again', expectedOpenCount: 1 },
  { access: 'notRequired', dialogResult: 'denied', expectedOpenCount: 1 },
])(
  'requestPackageListAccess opens settings $expectedOpenCount times for $access and $dialogResult',
  async ({ access, dialogResult, expectedOpenCount }) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(dialogResult);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
    const bridge = createDeviceBridge({ getPackageListAccess: async () => JSON.stringify(access) });

    await bridge.requestPackageListAccess();

    expect(openSettings).toHaveBeenCalledTimes(expectedOpenCount);
  },
);
