import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { createNumberedApps } from '../../../dev/sampleData/createTypicalApps';
import { applyChange, createPhone, pressButton, renderApp } from '../../support/renderApp';

const KEYBOARD_HEIGHT = 300;

async function showKeyboard() {
  const event = { endCoordinates: { height: KEYBOARD_HEIGHT } };
  await applyChange(() => DeviceEventEmitter.emit('keyboardDidShow', event));
}

test('the tab bar hides for the keyboard', async () => {
  await renderApp(createPhone());

  await showKeyboard();

  expect(screen.queryByRole('tab')).toBeNull();
});

test('a toast shows above the keyboard', async () => {
  await renderApp(createPhone(createNumberedApps(51)));
  await pressButton('Select apps to share or back up');
  await showKeyboard();

  await pressButton('Select all');

  const { bottom } = StyleSheet.flatten(screen.getByTestId('toast-frame').props.style);
  expect(bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});
