import { screen } from '@testing-library/react-native';
import { chooseSystemOption, pressButton, pressText, renderApp } from '../../support/renderApp';
import { BROWSER, createUsagePhone, getTime, listTexts, NOTES } from '../../support/usage';

function createPhoneWithUsage() {
  const phone = createUsagePhone();
  phone.usage.recordActivity(NOTES, getTime(8, 9), getTime(8, 10));
  phone.usage.recordActivity(NOTES, getTime(10, 9), getTime(10, 9, 42));
  phone.usage.recordTraffic({ owner: NOTES, network: 'mobile', rxBytes: 8e6 });
  phone.usage.recordTraffic({ owner: NOTES, network: 'wifi', txBytes: 30e6 });
  phone.usage.recordTraffic({ owner: NOTES, rxBytes: 374e6, time: getTime(5) });
  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 1e6 });
  return phone;
}

async function openAppDetail(phone) {
  await renderApp(phone);
  await pressText('Field Notes');
}

test('the tiles show screen time and data for today and 7 days', async () => {
  await openAppDetail(createPhoneWithUsage());

  expect(listTexts('screen-time-tile')).toEqual([
    ['Screen time', '42m', 'today', '1h 42m in 7 days'],
  ]);
  expect(listTexts('data-tile')).toEqual([['Data', '38 MB', 'today', '412 MB in 7 days']]);
});

test('the screen time tile counts only the days that Android holds', async () => {
  const phone = createPhoneWithUsage();
  const { state } = phone.usage;
  state.events = state.events.filter(event => event.timestamp >= getTime(8));

  await openAppDetail(phone);

  expect(screen.getByText('1h 42m in 3 days')).toBeOnTheScreen();
});

test('the screen time tile opens the sessions of today', async () => {
  await openAppDetail(createPhoneWithUsage());

  await pressText('Screen time');

  expect(listTexts('session-row')).toEqual([['09:00 – 09:42', '42m 00s']]);
});

test('the data tile says when it includes the other apps of a shared UID', async () => {
  const phone = createPhoneWithUsage();
  phone.usage.shareUid(NOTES, BROWSER);

  await openAppDetail(phone);

  expect(screen.getByTestId('data-tile')).toHaveTextContent(/39 MB.*Includes apps/);
});

test('the tiles replace the grant card after access is granted', async () => {
  const phone = createPhoneWithUsage();
  phone.usage.state.hasAccess = false;
  await openAppDetail(phone);

  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');

  expect(screen.getByText('412 MB in 7 days')).toBeOnTheScreen();
});
