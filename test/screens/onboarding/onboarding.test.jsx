import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_WINDOW_MS } from '../../../src/hooks/ui/useDoubleTapGuard';
import {
  advanceTime,
  applyChange,
  chooseSystemOption,
  createPhone,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';

async function launchFirstTime() {
  const phone = createPhone([{ label: 'Atlas' }]);
  phone.storeSetting('onboarded', false);
  phone.usage.state.hasAccess = false;
  await renderApp(phone);
  return phone;
}

async function pressContinue() {
  await pressButton('Continue');
  await advanceTime(DOUBLE_TAP_WINDOW_MS);
}

async function openUsageStep() {
  const phone = await launchFirstTime();
  await pressContinue();
  await pressContinue();
  return phone;
}

test('the privacy step says what stays on the phone and what an update check sends', async () => {
  await launchFirstTime();

  await pressButton('Continue');

  expect(screen.getByText('Everything stays on your phone')).toBeOnTheScreen();
  expect(screen.getByText(/update check sends your apps’ package names/)).toBeOnTheScreen();
});

test('a double tap on Continue does not skip the privacy step', async () => {
  await launchFirstTime();

  await pressButton('Continue');
  await pressButton('Continue');

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('Back returns to the previous step', async () => {
  const phone = await openUsageStep();

  await applyChange(phone.systemUi.pressBack);

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test.each([
  ['Allow', 'Usage access is on.'],
  ['Deny', /Usage access is still off/],
])('after "%s" on the system page, the step shows the result', async (choice, expectedText) => {
  const phone = await openUsageStep();

  await pressButton('Grant usage access');
  await chooseSystemOption(phone, choice);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('skipping the usage step leads to Apps', async () => {
  await openUsageStep();

  await pressButton('Not now');

  expect(screen.getByText('Atlas')).toBeOnTheScreen();
});

test('onboarding does not show on the second launch', async () => {
  const phone = await launchFirstTime();
  await pressButton('Skip');

  await restartApp(phone);

  expect(screen.getByText('Atlas')).toBeOnTheScreen();
});
