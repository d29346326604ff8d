import { screen } from '@testing-library/react-native';
import { REMOVED_UID, TETHERING_UID } from '../../../src/modules/usage/uids';
import {
  advanceTime,
  applyChange,
  chooseSystemOption,
  pressButton,
  pressRole,
  resumeApp,
} from '../../support/renderApp';
import {
  BROWSER,
  createUsagePhone,
  getTime,
  listTexts,
  NOTES,
  openDataUsage,
} from '../../support/usage';

const listTotals = () => listTexts('data-usage-row').map(([title, total]) => [title, total]);

function createPhoneWithTraffic() {
  const phone = createUsagePhone();
  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 1e6 });
  return phone;
}

test.each([
  ['Today', '1 MB'],
  ['7 days', '21 MB'],
  ['30 days', '321 MB'],
])('the period "%s" counts whole local days', async (period, expectedTotal) => {
  const phone = createPhoneWithTraffic();
  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 20e6, time: getTime(4) });
  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 300e6, time: getTime(10 - 29) });
  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 4e9, time: getTime(10 - 29) - 1 });
  await openDataUsage(phone);

  await pressRole('radio', period);

  expect(listTotals()).toEqual([['Drift Browser', expectedTotal]]);
});

test('hotspot, removed apps, system and the remainder have named rows', async () => {
  const phone = createUsagePhone();
  phone.usage.recordTraffic({ owner: TETHERING_UID, rxBytes: 4e6 });
  phone.usage.recordTraffic({ owner: REMOVED_UID, rxBytes: 3e6 });
  phone.usage.recordTraffic({ owner: 'android', rxBytes: 2e6 });
  phone.usage.recordTraffic({ owner: null, rxBytes: 1e6 });

  await openDataUsage(phone);

  expect(listTotals()).toEqual([
    ['Hotspot', '4 MB'],
    ['Removed apps', '3 MB'],
    ['Android system', '2 MB'],
    ['Other traffic', '1 MB'],
  ]);
  expect(screen.getByText('10 MB')).toBeOnTheScreen();
});

test('apps that share a UID are one row', async () => {
  const phone = createPhoneWithTraffic();
  phone.usage.shareUid(BROWSER, NOTES);

  await openDataUsage(phone);

  expect(listTotals()).toEqual([['Drift Browser, Field Notes', '1 MB']]);
});

test('a phone without a SIM explains Mobile and still shows Wi-Fi', async () => {
  const phone = createPhoneWithTraffic();
  phone.usage.state.hasSim = false;
  await openDataUsage(phone);

  await pressRole('radio', 'Mobile');
  expect(screen.getByText('No mobile data')).toBeOnTheScreen();

  await pressButton('Show Wi-Fi');
  expect(listTotals()).toEqual([['Drift Browser', '1 MB']]);
});

test('a period without traffic says so', async () => {
  await openDataUsage(createUsagePhone());

  expect(screen.getByText('No data used')).toBeOnTheScreen();
});

test('the list refreshes while it is visible', async () => {
  const phone = createPhoneWithTraffic();
  await openDataUsage(phone);

  phone.usage.recordTraffic({ owner: BROWSER, rxBytes: 5e6 });
  await advanceTime(21_000);

  expect(listTotals()).toEqual([['Drift Browser', '6 MB']]);
});

test('nothing is polled in the background', async () => {
  const phone = createPhoneWithTraffic();
  await openDataUsage(phone);
  await applyChange(phone.systemUi.leaveApp);
  const callCount = phone.monitor.getCalls('networkStats').length;

  await advanceTime(60_000);

  expect(phone.monitor.getCalls('networkStats')).toHaveLength(callCount);
});

test('the list fills in after access is granted again', async () => {
  const phone = createPhoneWithTraffic();
  await openDataUsage(phone);
  await resumeApp(phone, () => (phone.usage.state.hasAccess = false));

  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');

  expect(listTotals()).toEqual([['Drift Browser', '1 MB']]);
});
