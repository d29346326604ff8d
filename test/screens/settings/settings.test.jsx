import { readFileSync } from 'node:fs';
import { screen, within } from '@testing-library/react-native';
import {
  chooseSystemOption,
  createPhone,
  pressButton,
  pressRole,
  pressText,
  renderApp,
  restartApp,
} from '../../support/renderApp';

async function openSettings(phone = createPhone()) {
  await renderApp(phone);
  await pressButton('Settings');
  return phone;
}

test('the dark theme applies to the system bars and persists', async () => {
  const phone = await openSettings();
  await pressRole('radio', 'Dark');
  phone.system.state.hasLightSystemBars = true;

  await restartApp(phone);

  expect(phone.system.state.hasLightSystemBars).toBe(false);
});

test('system apps are excluded from the update check by default', async () => {
  await openSettings();

  expect(screen.getByRole('switch', { name: /Include system apps/ })).not.toBeChecked();
});

test('including system apps persists', async () => {
  const phone = await openSettings();
  await pressRole('switch', /Include system apps/);

  await restartApp(phone);
  await pressButton('Settings');

  expect(screen.getByRole('switch', { name: /Include system apps/ })).toBeChecked();
});

test('the backup directory is shown', async () => {
  await openSettings();

  expect(screen.getByText(/^Documents\/\u200b?Kitscope$/)).toBeOnTheScreen();
});

test.each([
  ['Usage access', 'usage', phone => (phone.usage.state.hasAccess = false)],
  ['App list', 'packageList', phone => (phone.packages.state.listAccess = 'denied')],
])('"%s" can be requested again and shows its new state', async (title, name, denyAccess) => {
  const phone = createPhone();
  denyAccess(phone);
  await openSettings(phone);
  const row = within(screen.getByTestId(`access-${name}`));
  expect(row.getByText('Not allowed')).toBeOnTheScreen();

  await pressText(title);
  await chooseSystemOption(phone, 'Allow');

  expect(row.getByText('Allowed')).toBeOnTheScreen();
});

test('"Install apps" leads to the install permission', async () => {
  const phone = await openSettings();

  await pressText('Install apps');

  expect(phone.monitor.getCalls('openInstallPermissionSettings')).toHaveLength(1);
});

test('Privacy lists exactly the permissions that the manifest requests', async () => {
  const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
  const expectedNames = manifest
    .match(/<uses-permission[^>]*>/g)
    .filter(element => !element.includes('tools:node="remove"'))
    .map(element => element.match(/permission\.(\w+)"/)[1]);
  await openSettings();

  await pressText('Privacy');

  const names = screen
    .getAllByTestId(/^privacy-/)
    .map(row => row.props.testID.replace('privacy-', ''));
  expect(names.sort()).toEqual(expectedNames.sort());
});

test('About shows the version', async () => {
  await openSettings();

  await pressText('About');

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('a row of About opens its licence text', async () => {
  await openSettings();
  await pressText('About');

  await pressText('Roboto');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
