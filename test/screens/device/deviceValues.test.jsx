import { screen } from '@testing-library/react-native';
import { createSparseHardware } from '../../../dev/sampleData/createSparseHardware';
import {
  getRowValue,
  getRowValues,
  getSection,
  openDeviceInfo,
} from '../../support/openDeviceInfo';
import { createPhone, openTab, pressElement, renderApp } from '../../support/renderApp';

/** A phone whose hardware `source` reports `values` in place of the typical ones. */
function createPhoneReporting(source, values) {
  const phone = createPhone();
  Object.assign(phone.hardware.state[source], values);
  return phone;
}

test.each([
  ['battery', { voltage: 4 }, 'Voltage', '4.0 V'],
  ['battery', { voltage: 4200 }, 'Voltage', '4.2 V'],
  ['battery', { temperature: 250 }, 'Temperature', '25.0 °C'],
  ['battery', { temperature: -2147483648 }, 'Temperature', 'Not available'],
  ['battery', { technology: 'unknown' }, 'Technology', 'Not available'],
  ['battery', { cycleCount: null }, 'Charge cycles', 'Not available'],
  ['battery', { plugged: 2 }, 'Charging type', 'USB'],
  ['storage', { totalBytes: 137438953472 }, 'Total capacity', '128 GB'],
  ['storage', { totalBytes: 128000000000 }, 'Total capacity', '128 GB'],
  ['storage', { totalBytes: 137438953472, freeBytes: 28e9 }, 'Used space', '100 GB'],
  ['memory', { totalBytes: 7.8e9, availableBytes: 3e9 }, 'RAM in use', '4.8 GB'],
  ['display', { hdrTypes: [1, 4] }, 'HDR', 'Dolby Vision · HDR10+'],
  ['display', { hdrTypes: [] }, 'HDR', 'Not supported'],
  ['display', { hdrTypes: null }, 'HDR', 'Not available'],
])('%s %j shows %s as "%s"', async (source, values, label, expectedValue) => {
  await openDeviceInfo(createPhoneReporting(source, values));

  expect(getRowValue(source, label)).toBe(expectedValue);
});

test('the temperature follows the notation of the locale', async () => {
  const phone = createPhoneReporting('battery', { temperature: 250 });
  phone.system.state.locale.languageTag = 'es-ES';
  await renderApp(phone);
  await openTab('Panel');

  await pressElement(screen.getByTestId('card-battery'));

  expect(getRowValue('battery', 'Temperatura')).toBe('25,0 °C');
});

test('one unreadable core affects only that core', async () => {
  const phone = createPhone();
  phone.hardware.state.cpuFrequenciesKhz[1] = null;
  await openDeviceInfo(phone);

  const values = ['Core 1', 'Core 2', 'Core 3'].map(label => getRowValue('cpu', label));
  expect(values).toEqual(['955 MHz', 'Not available', '1.20 GHz']);
});

test('the CPU section names the SoC, the ABIs and the clusters', async () => {
  await openDeviceInfo(createPhone());

  expect(getRowValue('cpu', 'Chip (SoC)')).toBe('EX8450');
  expect(getRowValue('cpu', 'Supported ABIs')).toBe('arm64-v8a, armeabi-v7a, armeabi');
  expect(getRowValue('cpu', 'Cluster 1 · 4 cores')).toBe('820 MHz – 1.95 GHz');
});

test('each camera is described, with megapixels labelled as what apps can access', async () => {
  await openDeviceInfo(createPhone());

  const getValues = label => getRowValues('cameras', label);
  expect(getValues('Resolution apps can access')).toEqual(['50 MP', '12 MP', '10.5 MP']);
  expect(getValues('Facing')).toEqual(['Back', 'Back', 'Front']);
  expect(getValues('Aperture')).toEqual(['f/1.68', 'f/2.2', 'f/2.2']);
  expect(getValues('Focal length')).toEqual(['6.9 mm', '1.95 mm', '2.74 mm']);
  expect(getValues('35 mm equivalent')).toEqual(['24 mm', '13 mm', '21 mm']);
  expect(getValues('Optical stabilisation')).toEqual(['Yes', 'No', 'No']);
  expect(getValues('Flash')).toEqual(['Yes', 'Yes', 'No']);
});

test('a sensor row has the vendor, the range and the power', async () => {
  await openDeviceInfo(createPhone());

  expect(getRowValue('sensors', 'Accelerometer')).toBe(
    'LSM6DSV · STMicro\nRange 156.9 m/s² · 0.17 mA',
  );
});

test('hardware that exposes almost nothing shows no raw sentinel', async () => {
  const phone = createPhone();
  Object.assign(phone.hardware.state, createSparseHardware());
  await openDeviceInfo(phone);

  expect(screen.queryAllByText(/unknown|null|undefined|NaN|∞|214,?748/)).toEqual([]);
  expect(getSection('sensors').getByText('This device doesn’t report any.')).toBeOnTheScreen();
});
