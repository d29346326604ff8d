import { screen } from '@testing-library/react-native';
import { chooseSystemOption, pressButton, pressText, resumeApp } from '../support/renderApp';
import {
  createUsagePhone,
  getTime,
  listTexts,
  NOTES,
  openDashboard,
  openScreenTime,
} from '../support/usage';

function createPhoneWithSession() {
  const phone = createUsagePhone();
  phone.usage.recordActivity(NOTES, getTime(10, 9), getTime(10, 9, 42));
  return phone;
}

async function grantAccess(phone) {
  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');
}

test('Screen Time shows the grant card while access is denied, and times after the grant', async () => {
  const phone = createPhoneWithSession();
  await openScreenTime(phone);
  await resumeApp(phone, () => (phone.usage.state.hasAccess = false));
  expect(screen.getByRole('heading', { name: 'Screen time' })).toBeOnTheScreen();
  expect(screen.getByText('Grant usage access')).toBeOnTheScreen();
  expect(listTexts('screen-time-row')).toEqual([]);

  await grantAccess(phone);

  expect(screen.queryByText('Grant usage access')).toBeNull();
  expect(listTexts('screen-time-row')).toEqual([['Field Notes', '42m']]);
});

test('a first grant from the Dashboard leads to the per-app times', async () => {
  const phone = createPhoneWithSession();
  phone.usage.state.hasAccess = false;
  await openDashboard(phone);
  expect(screen.getByText('Grant usage access')).toBeOnTheScreen();

  await grantAccess(phone);
  await pressText('Screen time today');

  expect(listTexts('screen-time-row')).toEqual([['Field Notes', '42m']]);
});
