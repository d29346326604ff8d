import { derivePermissionName } from '../../../src/modules/permissions/permissionNames';

test.each([
  ['com.example.SYNC_TRIPS', null, 'Sync trips'],
  ['com.example.SYNC_TRIPS', 'share your trips', 'Share your trips'],
  ['com.example.SYNC_TRIPS', 'com.example.SYNC_TRIPS', 'Sync trips'],
  ['custom', null, 'Custom'],
])('%s with the label %j reads "%s"', (name, label, expectedName) => {
  expect(derivePermissionName(name, label)).toBe(expectedName);
});
