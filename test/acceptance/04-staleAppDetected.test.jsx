import { pressElement } from '../support/renderApp';
import { getRow, NOTES_APP, queryGroupHeader, renderCheckedApps } from '../support/updatesTab';

test('an older version appears under Update available, and a tap opens its store page', async () => {
  const phone = await renderCheckedApps([NOTES_APP]);
  expect(queryGroupHeader('Update available, 1 app')).toBeOnTheScreen();
  expect(getRow('available').getByText('2.4.1')).toBeOnTheScreen();

  await pressElement(getRow('available').getByText('Field Notes'));

  expect(phone.monitor.getCalls('openStorePage')).toEqual([['com.example.notes']]);
});
