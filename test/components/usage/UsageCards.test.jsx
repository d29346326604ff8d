import { screen, within } from '@testing-library/react-native';
import { OWN_PACKAGE_NAME } from '../../../dev/standIns/createFakePackages';
import { advanceTime, chooseSystemOption, openTab, pressButton } from '../../support/renderApp';
import { createUsagePhone, getTime, listTexts, NOTES, openDashboard } from '../../support/usage';

function createPhoneWithUsage() {
  const phone = createUsagePhone();
  phone.usage.recordActivity(NOTES, getTime(10, 9), getTime(10, 12, 42));
  phone.usage.recordTraffic({ owner: NOTES, network: 'mobile', rxBytes: 300e6, txBytes: 18e6 });
  phone.usage.recordTraffic({ owner: NOTES, network: 'wifi', rxBytes: 1142e6 });
  return phone;
}

test('the cards show the screen time and the data split of today', async () => {
  await openDashboard(createPhoneWithUsage());

  expect(within(screen.getByTestId('screen-time-card')).getByText('3h 42m')).toBeOnTheScreen();
  expect(listTexts('data-card')).toEqual([
    ['Data today', '1.46 GB', 'Mobile 318 MB', 'Wi-Fi 1.14 GB'],
  ]);
});

test.each([
  ['usageEvents', 'Couldn’t read screen time', '1.46 GB'],
  ['networkStats', 'Couldn’t read data usage', '3h 42m'],
])('a failing %s affects only its own card', async (methodName, errorMessage, otherFigure) => {
  const phone = createPhoneWithUsage();
  phone.monitor.failingMethods.add(methodName);

  await openDashboard(phone);

  expect(screen.getByText(errorMessage)).toBeOnTheScreen();
  expect(screen.getByText(otherFigure)).toBeOnTheScreen();
});

test('the data card shows Wi-Fi when only the mobile read fails', async () => {
  const phone = createPhoneWithUsage();
  const { networkStats } = phone.monitor.bridge;
  phone.monitor.bridge.networkStats = (range, type) =>
    type === 'mobile' ? Promise.reject(new Error('No telephony')) : networkStats(range, type);

  await openDashboard(phone);

  expect(listTexts('data-card')).toEqual([
    ['Data today', '1.14 GB', 'Mobile: Not available', 'Wi-Fi 1.14 GB'],
  ]);
});

test('the cards stop polling when another tab is shown', async () => {
  const phone = createPhoneWithUsage();
  const listCalls = () => ['usageEvents', 'networkStats'].map(phone.monitor.getCalls);
  await openDashboard(phone);
  await openTab('Apps');
  const callsBefore = listCalls();

  await advanceTime(120_000);

  expect(listCalls()).toEqual(callsBefore);
});

test('the cards replace the grant card after access is granted', async () => {
  const phone = createPhoneWithUsage();
  phone.usage.state.hasAccess = false;
  await openDashboard(phone);

  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');

  expect(screen.getByText('3h 42m')).toBeOnTheScreen();
  expect(screen.getByText('1.46 GB')).toBeOnTheScreen();
});

test('the help for restricted settings opens the system page of Kitscope', async () => {
  const phone = createPhoneWithUsage();
  phone.usage.state.hasAccess = false;
  await openDashboard(phone);

  await pressButton('Switch greyed out?');
  await pressButton('Open App info');

  expect(phone.systemUi.getPage()).toMatchObject({ title: 'App info', detail: OWN_PACKAGE_NAME });
});
