import { screen } from '@testing-library/react-native';
import { createSparseHardware } from '../../../dev/sampleData/createSparseHardware';
import { getCard, openDashboard, openDeviceInfo } from '../../support/openDeviceInfo';
import {
  advanceTime,
  applyChange,
  createPhone,
  openTab,
  pressElement,
  resumeApp,
} from '../../support/renderApp';

const LIVE_METHODS = [
  'getBatteryStatus',
  'getCpuFrequencies',
  'getMemoryStatus',
  'getStorageStatus',
];

/** The number of calls of each live method during the next 30 seconds. */
async function countPolls({ monitor }) {
  const countsBefore = LIVE_METHODS.map(methodName => monitor.getCalls(methodName).length);
  await advanceTime(30_000);
  return LIVE_METHODS.map((name, index) => monitor.getCalls(name).length - countsBefore[index]);
}

test.each([
  ['battery', '76%', 'Good · 31.4 °C'],
  ['memory', '4.9 GB', 'used of 7.8 GB'],
  ['storage', '87 GB', 'used of 128 GB'],
  ['cpu', '2.25 GHz', '8 cores'],
  ['cameras', '3 cameras', '50 MP + 12 MP back · 10.5 MP front Resolution apps can access'],
  ['system', 'Device info', 'Example One · Android 16'],
])('the %s card shows "%s" and "%s"', async (section, figure, detail) => {
  await openDashboard(createPhone());

  expect(getCard(section).getByText(figure)).toBeOnTheScreen();
  expect(getCard(section).getByText(detail)).toBeOnTheScreen();
});

test.each([
  ['battery', 'Battery'],
  ['memory', 'Memory'],
  ['storage', 'Storage'],
  ['cpu', 'CPU'],
  ['cameras', 'Cameras'],
])('the %s card opens Device Info at its section', async (section, chipLabel) => {
  await openDeviceInfo(createPhone(), section);

  expect(screen.getByRole('radio', { name: chipLabel })).toBeChecked();
});

test('cards of values that the hardware does not expose show "Not available"', async () => {
  const phone = createPhone();
  Object.assign(phone.hardware.state, createSparseHardware());
  await openDashboard(phone);

  for (const section of ['storage', 'cpu', 'cameras']) {
    expect(getCard(section).getByText('Not available')).toBeOnTheScreen();
  }
});

test('a failing source affects only its own card', async () => {
  const phone = createPhone();
  phone.monitor.failingMethods.add('getBatteryStatus');
  await openDashboard(phone);

  expect(getCard('battery').getByText('Android didn’t answer')).toBeOnTheScreen();
  expect(screen.getAllByText('Android didn’t answer')).toHaveLength(1);
});

test('Retry fills in a card that failed', async () => {
  const phone = createPhone();
  phone.monitor.failingMethods.add('getBatteryStatus');
  await openDashboard(phone);
  phone.monitor.failingMethods.clear();

  await pressElement(getCard('battery').getByRole('button', { name: 'Retry' }));

  expect(getCard('battery').getByText('76%')).toBeOnTheScreen();
});

test('live values poll while the Dashboard is visible', async () => {
  const phone = createPhone();
  await openDashboard(phone);

  expect(await countPolls(phone)).not.toContain(0);
});

test('nothing polls from another tab', async () => {
  const phone = createPhone();
  await openDashboard(phone);

  await openTab('Apps');

  expect(await countPolls(phone)).toEqual([0, 0, 0, 0]);
});

test('nothing polls in the background', async () => {
  const phone = createPhone();
  await openDashboard(phone);

  await applyChange(phone.systemUi.leaveApp);

  expect(await countPolls(phone)).toEqual([0, 0, 0, 0]);
});

test('returning to the app reads the values again', async () => {
  const phone = createPhone();
  await openDashboard(phone);

  await resumeApp(phone, () => (phone.hardware.state.battery.level = 41));

  expect(getCard('battery').getByText('41%')).toBeOnTheScreen();
});

test('pull to refresh reads the values again', async () => {
  const phone = createPhone();
  await openDashboard(phone);
  phone.hardware.state.battery.level = 41;

  await applyChange(screen.getByTestId('dashboard').props.refreshControl.props.onRefresh);

  expect(getCard('battery').getByText('41%')).toBeOnTheScreen();
});

test('the date advances at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 50));
  await openDashboard(createPhone());

  await advanceTime(70_000);

  expect(screen.getByText(/^Monday,? 11 January$/)).toBeOnTheScreen();
});
