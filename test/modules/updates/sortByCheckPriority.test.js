import { sortByCheckPriority } from '../../../src/modules/updates/sortByCheckPriority';

const listNames = apps => apps.map(app => app.packageName);

test('pending apps come first, then the oldest results', () => {
  const checks = new Map([
    ['recent', { status: 'upToDate', checkedAt: 300 }],
    ['old', { status: 'error', checkedAt: 100 }],
    ['pending', { status: 'pending', checkedAt: 200 }],
  ]);
  const apps = [...checks.keys(), 'neverChecked'].map(packageName => ({ packageName }));

  expect(listNames(sortByCheckPriority(apps, checks))).toEqual([
    'neverChecked',
    'pending',
    'old',
    'recent',
  ]);
});

test('updated system apps come first and the other system apps last', () => {
  const apps = [
    { packageName: 'system', isSystem: true },
    { packageName: 'user' },
    { packageName: 'updatedSystem', isSystem: true, isUpdatedSystem: true },
  ];

  expect(listNames(sortByCheckPriority(apps, new Map()))).toEqual([
    'updatedSystem',
    'user',
    'system',
  ]);
});
