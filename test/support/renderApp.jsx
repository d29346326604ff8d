import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createSampleApp } from '../../dev/sampleData/createSampleApp';
import { createFakePhone } from '../../dev/standIns/createFakePhone';
import { App } from '../../src/App';
import { DOUBLE_TAP_WINDOW_MS } from '../../src/hooks/ui/useDoubleTapGuard';

/** A fake phone with one app per entry of `appOptions` (see `createSampleApp`). */
export function createPhone(appOptions = []) {
  const phone = createFakePhone();
  appOptions.map(createSampleApp).forEach(phone.packages.installApp);
  return phone;
}

/** Advances the clock by `durationMs` and lets pending promises and renders finish. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets stand-ins without latency answer, including queries that depend on other queries. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) {
    await advanceTime(20);
  }
}

/** Runs `changePhone`, a change from outside the app, and lets the app react. */
export async function applyChange(changePhone) {
  await act(async () => changePhone());
  await flushUpdates();
}

export async function renderApp(phone) {
  render(<App services={phone.createServices()} />);
  await flushUpdates();
}

/** Starts a new app instance, which has only what `phone` stored. */
export async function restartApp(phone) {
  screen.unmount();
  await renderApp(phone);
}

/** Sends the app to the background, runs `changePhone`, and returns to the app. */
export async function resumeApp(phone, changePhone = () => {}) {
  await applyChange(phone.systemUi.leaveApp);
  await applyChange(changePhone);
  await applyChange(phone.systemUi.returnToApp);
}

export async function chooseSystemOption(phone, label) {
  await applyChange(() => phone.systemUi.chooseOption(label));
}

/** A sheet ignores touches at first, so a press in one waits as a user's would. */
export async function pressElement(element) {
  if (screen.UNSAFE_queryAllByType(Modal).length > 0) {
    await advanceTime(DOUBLE_TAP_WINDOW_MS);
  }
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressRole(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressButton(name) {
  await pressRole('button', name);
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function longPressText(text) {
  fireEvent(await screen.findByText(text), 'longPress');
  await flushUpdates();
}

export async function openTab(name) {
  await pressRole('tab', name);
}

export async function typeText(fieldLabel, text) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await flushUpdates();
}

/** Long-presses the first of `labels` and taps the others. */
export async function selectRows([firstLabel, ...otherLabels]) {
  await longPressText(firstLabel);
  for (const label of otherLabels) {
    await pressText(label);
  }
}
