import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../../src/hooks/ui/useDoubleTapGuard';
import { openDeviceInfo } from '../../support/openDeviceInfo';
import {
  advanceTime,
  applyChange,
  createPhone,
  longPressText,
  pressButton,
  pressText,
  resumeApp,
} from '../../support/renderApp';

const READING_INTERVAL_MS = 200;

async function openSensor(title) {
  const phone = createPhone();
  await openDeviceInfo(phone);
  await pressText(title);
  await advanceTime(READING_INTERVAL_MS);
  return phone;
}

test('a tapped sensor shows each new reading', async () => {
  const phone = await openSensor('Accelerometer');
  expect(screen.getByText('8.49')).toBeOnTheScreen();

  phone.hardware.state.sensors[0].values = [0, 0, 9.81];
  await advanceTime(READING_INTERVAL_MS);

  expect(screen.getByText('9.81')).toBeOnTheScreen();
});

test('closing the sheet removes the listener', async () => {
  const phone = await openSensor('Accelerometer');

  await pressButton('Close');

  expect(phone.hardware.state.activeSensorIndexes.size).toBe(0);
});

test('leaving the app removes the listener', async () => {
  const phone = await openSensor('Accelerometer');

  await applyChange(phone.systemUi.leaveApp);

  expect(phone.hardware.state.activeSensorIndexes.size).toBe(0);
});

test('returning to the app restores the listener', async () => {
  const phone = await openSensor('Accelerometer');

  await resumeApp(phone);

  expect([...phone.hardware.state.activeSensorIndexes]).toEqual([0]);
});

test.each([
  ['Step counter', /doesn’t let Kitscope read this sensor/],
  ['Significant motion', /has no live reading/],
  ['Device Pickup Sensor', /Waiting for a reading/],
])('%s explains why it has no reading', async (title, expectedMessage) => {
  await openSensor(title);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a long-press copies a detail of the sensor', async () => {
  const phone = await openSensor('Accelerometer');
  await advanceTime(DOUBLE_TAP_WINDOW_MS);

  await longPressText('STMicro');

  expect(phone.system.state.clipboardText).toBe('STMicro');
});
