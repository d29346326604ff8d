import { screen } from '@testing-library/react-native';
import { createSampleApp } from '../../../dev/sampleData/createSampleApp';
import { listRowTitles } from '../../support/listRowTitles';
import {
  advanceTime,
  applyChange,
  chooseSystemOption,
  createPhone,
  pressButton,
  renderApp,
  restartApp,
  resumeApp,
} from '../../support/renderApp';

async function renderTwoApps() {
  const phone = createPhone([{ label: 'Atlas' }, { label: 'Reel' }]);
  await renderApp(phone);
  return phone;
}

test('a cold start shows a skeleton until the bridge answers', async () => {
  const phone = createPhone([{ label: 'Atlas' }]);
  phone.monitor.stalledMethods.add('listPackages');

  await renderApp(phone);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a warm start shows the cached rows without a bridge reply', async () => {
  const phone = await renderTwoApps();
  phone.monitor.stalledMethods = new Set(phone.monitor.readMethods);

  await restartApp(phone);

  expect(listRowTitles('app-row')).toEqual(['Atlas', 'Reel']);
});

test('a warm start picks up an app that was installed while Kitscope was closed', async () => {
  const phone = await renderTwoApps();
  screen.unmount();
  phone.packages.installApp(createSampleApp({ label: 'Beacon' }));

  await renderApp(phone);

  expect(listRowTitles('app-row')).toEqual(['Atlas', 'Beacon', 'Reel']);
});

test('an installed app appears on its package event', async () => {
  const phone = await renderTwoApps();

  await applyChange(() => phone.packages.installApp(createSampleApp({ label: 'Beacon' })));

  expect(listRowTitles('app-row')).toEqual(['Atlas', 'Beacon', 'Reel']);
});

test('an uninstalled app disappears on its package event', async () => {
  const phone = await renderTwoApps();

  await applyChange(() => phone.packages.uninstallApp('com.example.reel'));

  expect(listRowTitles('app-row')).toEqual(['Atlas']);
});

test('an app installed during the first listing appears', async () => {
  const phone = createPhone([{ label: 'Atlas' }]);
  phone.monitor.latencyMs = 1000;
  await renderApp(phone);
  await advanceTime(1200);

  await applyChange(() => phone.packages.installApp(createSampleApp({ label: 'Beacon' })));
  await advanceTime(5000);

  expect(listRowTitles('app-row')).toEqual(['Atlas', 'Beacon']);
});

test('a resume picks up a change that sent no event', async () => {
  const phone = await renderTwoApps();

  await resumeApp(phone, () => (phone.packages.getApp('com.example.reel').isEnabled = false));

  expect(screen.getByText('Disabled')).toBeOnTheScreen();
});

describe('a failed listing', () => {
  test('without a cache shows the error, and Retry recovers', async () => {
    const phone = createPhone([{ label: 'Atlas' }]);
    phone.monitor.failingMethods.add('listPackages');
    await renderApp(phone);
    expect(screen.getByText('Couldn’t read your apps')).toBeOnTheScreen();
    phone.monitor.failingMethods.clear();

    await pressButton('Retry');

    expect(listRowTitles('app-row')).toEqual(['Atlas']);
  });

  test('keeps the cached rows below a notice', async () => {
    const phone = await renderTwoApps();

    await resumeApp(phone, () => phone.monitor.failingMethods.add('listPackages'));

    expect(screen.getByText('Couldn’t read your apps')).toBeOnTheScreen();
    expect(listRowTitles('app-row')).toEqual(['Atlas', 'Reel']);
  });
});

describe('a vendor-filtered listing', () => {
  test('does not replace the stored cache', async () => {
    const phone = await renderTwoApps();
    await resumeApp(phone, () => (phone.packages.state.listAccess = 'denied'));

    await restartApp(phone);

    expect(screen.getByText('Your phone is hiding its apps')).toBeOnTheScreen();
    expect(listRowTitles('app-row')).toEqual(['Atlas', 'Reel']);
  });

  test('leads to the permission and fills in on return', async () => {
    const phone = createPhone([{ label: 'Atlas' }]);
    phone.packages.state.listAccess = 'denied';
    await renderApp(phone);

    await pressButton('Allow access');
    await chooseSystemOption(phone, 'Allow');

    expect(listRowTitles('app-row')).toEqual(['Atlas']);
  });
});
