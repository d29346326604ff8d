import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/renderApp';
import { pressSheetButton } from '../../support/transfers';
import { chooseMenuItem, NOTES_APP, renderCheckedApps } from '../../support/updatesTab';

async function backUpFromMenu() {
  const phone = await renderCheckedApps([NOTES_APP]);
  await chooseMenuItem('Field Notes', 'Back up 2.3.9 first');
  await pressSheetButton('Done');
  return phone;
}

test('backing up first leads on to the store page', async () => {
  const phone = await backUpFromMenu();

  await pressButton('Update');

  expect(phone.monitor.getCalls('openStorePage')).toEqual([[NOTES_APP.packageName]]);
});

test('the menu says when the installed version has a backup', async () => {
  await backUpFromMenu();

  await pressButton('More options for Field Notes');

  expect(screen.getByText(/Going back means uninstalling/)).toBeOnTheScreen();
  expect(screen.queryByText('Back up 2.3.9 first')).toBeNull();
});
