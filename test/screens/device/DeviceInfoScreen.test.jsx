import { screen } from '@testing-library/react-native';
import { getRowValue, getSection, openDeviceInfo } from '../../support/openDeviceInfo';
import {
  advanceTime,
  createPhone,
  longPressText,
  pressButton,
  typeText,
} from '../../support/renderApp';

test('search keeps only the matching rows', async () => {
  await openDeviceInfo(createPhone());

  await typeText('Search device info', 'volt');

  expect(getRowValue('battery', 'Voltage')).toBe('4.09 V');
  expect(screen.queryByText('Temperature')).toBeNull();
  expect(screen.queryByTestId('section-system')).toBeNull();
});

test('a search without matches says so', async () => {
  await openDeviceInfo(createPhone());

  await typeText('Search device info', 'zzz');

  expect(screen.getByText('No matching details')).toBeOnTheScreen();
});

test('a row without a value copies nothing', async () => {
  const phone = createPhone();
  phone.hardware.state.build.bootloader = 'unknown';
  await openDeviceInfo(phone);

  await longPressText('Bootloader');

  expect(phone.system.state.clipboardText).toBeNull();
});

test('a failing source affects only its own section', async () => {
  const phone = createPhone();
  phone.monitor.failingMethods.add('getGpuInfo');
  await openDeviceInfo(phone);

  expect(getSection('gpu').getByText(/Android didn’t answer/)).toBeOnTheScreen();
  expect(screen.getAllByText(/Android didn’t answer/)).toHaveLength(1);
});

test('Retry fills in a section that failed', async () => {
  const phone = createPhone();
  phone.monitor.failingMethods.add('getGpuInfo');
  await openDeviceInfo(phone);
  phone.monitor.failingMethods.clear();

  await pressButton('Retry');

  expect(getRowValue('gpu', 'Renderer')).toBe('Mali-G715');
});

test('the frequency of a core is live', async () => {
  const phone = createPhone();
  await openDeviceInfo(phone);

  phone.hardware.state.cpuFrequenciesKhz[0] = 1_950_000;
  await advanceTime(1_100);

  expect(getRowValue('cpu', 'Core 1')).toBe('1.95 GHz');
});
