import { screen } from '@testing-library/react-native';
import { getRowValue, getSection, openDeviceInfo } from '../support/openDeviceInfo';
import { createPhone, longPressText } from '../support/renderApp';

test('Device Info shows the OS version, SDK, security patch, refresh rate and sensors', async () => {
  await openDeviceInfo(createPhone());

  expect(getRowValue('system', 'Android version')).toBe('16');
  expect(getRowValue('system', 'SDK level')).toBe('36');
  expect(getRowValue('system', 'Security patch')).toBe('5 Dec 2026');
  expect(getRowValue('display', 'Refresh rate')).toBe('120 Hz');
  expect(getSection('sensors').getAllByRole('button')).toHaveLength(13);
});

test('a long-press copies the value of a row', async () => {
  const phone = createPhone();
  await openDeviceInfo(phone);

  await longPressText('Build ID');

  expect(phone.system.state.clipboardText).toBe('BP3A.261105.004');
  expect(screen.getByText('Build ID copied')).toBeOnTheScreen();
});
