import { screen, within } from '@testing-library/react-native';
import { createSamplePermission } from '../../../dev/sampleData/createSampleApp';
import { listRowTitles } from '../../support/listRowTitles';
import { createPhone, openTab, pressText, renderApp, resumeApp } from '../../support/renderApp';

function createPermissionPhone() {
  return createPhone([
    {
      label: 'Atlas',
      permissions: [
        createSamplePermission('ACCESS_FINE_LOCATION'),
        createSamplePermission('CAMERA', false),
      ],
    },
    { label: 'Lens Service', isSystem: true, permissions: [createSamplePermission('CAMERA')] },
    { label: 'Reel', permissions: [createSamplePermission('CAMERA')] },
  ]);
}

async function openPermissionTypes(phone = createPermissionPhone()) {
  await renderApp(phone);
  await openTab('Dashboard');
  await pressText('Who has access');
  return phone;
}

test('the Dashboard card opens the seven types', async () => {
  await openPermissionTypes();

  expect(listRowTitles(/^permission-type-/)).toEqual([
    'Camera',
    'Microphone',
    'Location',
    'Contacts',
    'Messages',
    'Phone',
    'Files',
  ]);
});

test('a type counts user and system apps apart', async () => {
  await openPermissionTypes();

  const row = within(screen.getByTestId('permission-type-camera'));
  expect(row.getByText('1 of your apps · 1 system app')).toBeOnTheScreen();
});

test('a type lists only the apps that hold it now, user apps first', async () => {
  await openPermissionTypes();

  await pressText('Camera');

  expect(listRowTitles('holder-row')).toEqual(['Reel', 'Lens Service']);
});

test('a row names the permissions that the app holds', async () => {
  await openPermissionTypes();

  await pressText('Location');

  expect(screen.getByText('Precise location')).toBeOnTheScreen();
});

test('a row shows when the app was last opened', async () => {
  const phone = createPermissionPhone();
  phone.usage.state.lastUsedTimes.set('com.example.atlas', new Date(2025, 2, 12, 12).getTime());
  await openPermissionTypes(phone);

  await pressText('Location');

  expect(screen.getByText('Last opened 12 Mar 2025')).toBeOnTheScreen();
});

test('without usage access the holders are listed without a time', async () => {
  const phone = createPermissionPhone();
  phone.usage.state.hasAccess = false;
  await openPermissionTypes(phone);

  await pressText('Location');

  expect(listRowTitles('holder-row')).toEqual(['Atlas']);
  expect(screen.queryByText(/Last opened|No use recorded/)).toBeNull();
});

test('a permission revoked in Settings is gone on resume', async () => {
  const phone = await openPermissionTypes();
  await pressText('Location');

  await resumeApp(phone, () => (phone.packages.getApp('com.example.atlas').permissions = []));

  expect(screen.getByText('No app has this access')).toBeOnTheScreen();
});

test('a row opens App Detail', async () => {
  await openPermissionTypes();
  await pressText('Location');

  await pressText('Atlas');

  expect(screen.getByRole('button', { name: 'Open store page' })).toBeOnTheScreen();
});

test('a vendor-filtered listing is not reported as "No app"', async () => {
  const phone = await openPermissionTypes();

  await resumeApp(phone, () => (phone.packages.state.listAccess = 'denied'));

  expect(screen.getByText('Your phone is hiding its apps')).toBeOnTheScreen();
});

test('a failed read shows the error', async () => {
  const phone = createPermissionPhone();
  phone.monitor.failingMethods.add('listPermissionHolders');

  await openPermissionTypes(phone);

  expect(screen.getByText('Couldn’t read permissions')).toBeOnTheScreen();
});
