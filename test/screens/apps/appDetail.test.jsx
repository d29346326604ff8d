import { screen, within } from '@testing-library/react-native';
import { createSamplePermission } from '../../../dev/sampleData/createSampleApp';
import { listRowTitles } from '../../support/listRowTitles';
import {
  chooseSystemOption,
  createPhone,
  pressButton,
  pressText,
  renderApp,
  resumeApp,
} from '../../support/renderApp';

async function openDetail(appFields, otherApps = []) {
  const phone = createPhone([{ label: 'Atlas', ...appFields }, ...otherApps]);
  phone.storeSetting('appKind', 'all');
  await renderApp(phone);
  await pressText('Atlas');
  return phone;
}

function getFactRow(label) {
  return screen.getAllByTestId('value-row').find(row => within(row).queryByText(label));
}

test.each([
  ['Version', { versionName: '11.42.0' }, '11.42.0'],
  ['Version', { versionName: null }, 'Not available'],
  ['Version code', { versionCode: 1142003 }, '1142003'],
  ['Installed', { installedAt: new Date(2026, 2, 12, 12).getTime() }, '12 Mar 2026'],
  ['Installed', { installedAt: 0, isSystem: true }, 'Came with the phone'],
  ['Updated', { updatedAt: new Date(2026, 11, 28, 12).getTime() }, '28 Dec 2026'],
  ['Package size', { sizeBytes: 182_040_000 }, '182.0 MB'],
  ['Splits', { splitCount: 3 }, '3'],
  ['Installed by', {}, 'Google Play'],
  ['Installed by', { installerPackageName: null }, 'Unknown source'],
  ['Installed by', { installerPackageName: 'com.example.shelf' }, 'Shelf'],
  ['Target SDK', { targetSdk: 36 }, '36 (Android 16)'],
  ['Minimum SDK', { minSdk: 9 }, '9'],
])('"%s" of %j reads "%s"', async (label, appFields, expectedValue) => {
  await openDetail(appFields, [{ label: 'Shelf' }]);

  expect(within(getFactRow(label)).getByText(expectedValue)).toBeOnTheScreen();
});

describe('permissions', () => {
  test('sensitive permissions come first, with readable names', async () => {
    await openDetail({
      permissions: [
        createSamplePermission('INTERNET'),
        { name: 'com.example.SYNC_TRIPS', label: null, granted: true, dangerous: false },
        createSamplePermission('RECORD_AUDIO', false),
      ],
    });

    expect(listRowTitles('permission-row')).toEqual([
      'Microphone',
      'Internet access',
      'Sync trips',
    ]);
  });

  test('a row shows the raw name and the state', async () => {
    await openDetail({ permissions: [createSamplePermission('CAMERA', false)] });

    const row = within(screen.getByTestId('permission-row'));
    expect(row.getByText('android.permission.CAMERA')).toBeOnTheScreen();
    expect(row.getByText('Denied')).toBeOnTheScreen();
  });

  test('special access is not reported as denied, because Android does not tell', async () => {
    await openDetail({ permissions: [createSamplePermission('SYSTEM_ALERT_WINDOW', false)] });

    expect(screen.getByText('See Settings')).toBeOnTheScreen();
  });

  test('a grant made in Settings shows on resume', async () => {
    const phone = await openDetail({ permissions: [createSamplePermission('CAMERA', false)] });
    const app = phone.packages.getApp('com.example.atlas');

    await resumeApp(phone, () =>
      phone.packages.installApp({ ...app, permissions: [createSamplePermission('CAMERA', true)] }),
    );

    expect(screen.getByText('Granted')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each([
    ['Open store page', 'Store page'],
    ['Open system app settings', 'App info'],
  ])('"%s" opens the page of the app', async (buttonName, title) => {
    const phone = await openDetail();

    await pressButton(buttonName);

    expect(phone.systemUi.getPage()).toMatchObject({ title, detail: 'com.example.atlas' });
  });

  test('a page that Android cannot open is reported', async () => {
    const phone = await openDetail();
    phone.monitor.failingMethods.add('openStorePage');

    await pressButton('Open store page');

    expect(screen.getByText('Android couldn’t open that page')).toBeOnTheScreen();
  });

  test.each(['Share', 'Back up'])('"%s" of an unreadable app shows the tooltip', async name => {
    await openDetail({ isReadable: false });

    await pressButton(name);

    expect(screen.getByText(/doesn’t let Kitscope read this app’s files/)).toBeOnTheScreen();
  });
});

test('an app that is uninstalled meanwhile says so', async () => {
  const phone = await openDetail();
  await pressButton('Open system app settings');

  await chooseSystemOption(phone, 'Uninstall');

  expect(screen.getByText('This app isn’t installed')).toBeOnTheScreen();
});

test('a failed read shows the error below the cached summary', async () => {
  const phone = await openDetail();

  await resumeApp(phone, () => phone.monitor.failingMethods.add('readPackages'));

  expect(screen.getByText('Couldn’t read this app')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open store page' })).toBeOnTheScreen();
});
