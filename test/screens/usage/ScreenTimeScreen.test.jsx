import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressRole,
  pressText,
  resumeApp,
} from '../../support/renderApp';
import {
  BROWSER,
  createUsagePhone,
  getTime,
  listTexts,
  NOTES,
  openScreenTime,
} from '../../support/usage';

function createPhoneWithWeek() {
  const phone = createUsagePhone();
  phone.usage.recordActivity(BROWSER, getTime(9, 18), getTime(9, 19, 5));
  phone.usage.recordActivity(NOTES, getTime(10, 9), getTime(10, 9, 10));
  phone.usage.recordActivity(BROWSER, getTime(10, 13), getTime(10, 13, 20));
  phone.usage.recordActivity(BROWSER, getTime(10, 15), getTime(10, 15, 5));
  return phone;
}

test('the apps of today are ranked by time', async () => {
  await openScreenTime(createPhoneWithWeek());

  expect(screen.getByText('35m')).toBeOnTheScreen();
  expect(listTexts('screen-time-row')).toEqual([
    ['Drift Browser', '25m'],
    ['Field Notes', '10m'],
  ]);
});

test('tapping the bar of a day shows that day', async () => {
  await openScreenTime(createPhoneWithWeek());

  await pressRole('radio', /^Saturday.*: 1h 05m$/);

  expect(listTexts('screen-time-row')).toEqual([['Drift Browser', '1h 05m']]);
});

test('the previous-day button selects the day before', async () => {
  await openScreenTime(createPhoneWithWeek());

  await pressButton('Previous day');

  expect(screen.getByRole('radio', { name: /^Saturday/ })).toBeChecked();
});

test('tapping the bar of an hour shows its value', async () => {
  await openScreenTime(createPhoneWithWeek());

  await pressElement(screen.getByTestId('hour-bar-13'));

  expect(screen.getByText('13:00 – 14:00 · 20m')).toBeOnTheScreen();
});

test('the hourly chart has a text summary', async () => {
  await openScreenTime(createPhoneWithWeek());

  expect(screen.getByRole('img', { name: /^Screen time by hour/ })).toHaveAccessibleName(
    'Screen time by hour. 09:00 – 10:00: 10m, 13:00 – 14:00: 20m, 15:00 – 16:00: 5m',
  );
});

test('the sessions of an app are listed newest first', async () => {
  await openScreenTime(createPhoneWithWeek());

  await pressText('Drift Browser');

  expect(listTexts('session-row')).toEqual([
    ['15:00 – 15:05', '5m 00s'],
    ['13:00 – 13:20', '20m 00s'],
  ]);
});

test('Sessions opens on the selected day', async () => {
  await openScreenTime(createPhoneWithWeek());
  await pressButton('Previous day');

  await pressText('Drift Browser');

  expect(listTexts('session-row')).toEqual([['18:00 – 19:05', '1h 05m']]);
});

test('Sessions says when the app was not used on a day', async () => {
  await openScreenTime(createPhoneWithWeek());
  await pressText('Field Notes');

  await pressButton('Previous day');

  expect(screen.getByText('No sessions')).toBeOnTheScreen();
});

test('changing the day and opening sessions make no bridge call', async () => {
  const phone = createPhoneWithWeek();
  const { readMethods, getCalls } = phone.monitor;
  await openScreenTime(phone);
  const callsBefore = readMethods.map(getCalls);

  await pressButton('Previous day');
  await pressText('Drift Browser');
  await pressButton('Next day');

  expect(readMethods.map(getCalls)).toEqual(callsBefore);
});

test('an uninstalled app keeps its time under its package name', async () => {
  const phone = createPhoneWithWeek();
  phone.packages.uninstallApp(NOTES);

  await openScreenTime(phone);

  expect(listTexts('screen-time-row')).toContainEqual([NOTES, '10m', 'Not installed']);
});

test('a day that Android no longer holds says so and does not show 0', async () => {
  const phone = createUsagePhone();
  phone.usage.state.events = [];
  phone.usage.recordScreenOff(getTime(8, 14));
  await openScreenTime(phone);

  await pressRole('radio', /^Thursday.*: No record$/);

  expect(screen.getByText('Android no longer holds this day')).toBeOnTheScreen();
  expect(screen.queryByText('0m')).toBeNull();
});

test('a day that Android holds in part says when its records start', async () => {
  const phone = createUsagePhone();
  phone.usage.state.events = [];
  phone.usage.recordScreenOff(getTime(9, 14));
  await openScreenTime(phone);

  await pressButton('Previous day');

  expect(screen.getByText('Android’s records for this day start at 14:00.')).toBeOnTheScreen();
});

test('the screen moves to the new day after midnight', async () => {
  await openScreenTime(createPhoneWithWeek());

  jest.setSystemTime(getTime(11));
  await advanceTime(61_000);

  expect(screen.getByRole('radio', { name: /^Monday.*11 January: 0m$/ })).toBeChecked();
});

test('Retry recovers from a failed read', async () => {
  const phone = createPhoneWithWeek();
  await openScreenTime(phone);
  await resumeApp(phone, () => phone.monitor.failingMethods.add('usageEvents'));
  expect(screen.getByText('Couldn’t read screen time')).toBeOnTheScreen();

  phone.monitor.failingMethods.clear();
  await pressButton('Retry');

  expect(listTexts('screen-time-row')).toHaveLength(2);
});
