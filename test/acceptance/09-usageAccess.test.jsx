import { screen } from '@testing-library/react-native';
import { chooseSystemOption, pressButton, pressText } from '../support/renderApp';
import { createUsagePhone, getTime, listTexts, NOTES, openDashboard } from '../support/usage';

test('Screen Time shows the grant card while access is denied, and times after the grant', async () => {
  const phone = createUsagePhone();
  phone.usage.recordActivity(NOTES, getTime(10, 9), getTime(10, 9, 42));
  phone.usage.state.hasAccess = false;
  await openDashboard(phone);

  await pressText('Screen time');
  expect(screen.getByRole('heading', { name: 'Screen time' })).toBeOnTheScreen();
  expect(screen.getByText('Grant usage access')).toBeOnTheScreen();
  expect(listTexts('screen-time-row')).toEqual([]);

  await pressButton('Open settings');
  await chooseSystemOption(phone, 'Allow');

  expect(screen.queryByText('Grant usage access')).toBeNull();
  expect(listTexts('screen-time-row')).toEqual([['Field Notes', '42m']]);
});
