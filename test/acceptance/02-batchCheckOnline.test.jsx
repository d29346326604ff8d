import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';
import { createAppOptions, queryGroupHeader, renderCheckedApps } from '../support/updatesTab';

const STORE_ENTRIES = [
  { version: '1.1.0', delayMs: 1000 },
  { version: '1.0.0', delayMs: 1000 },
  { version: null, delayMs: 1000 },
];

test('checking 30 user apps reaches 30 of 30 and puts each in a section', async () => {
  await renderCheckedApps(createAppOptions(30, index => STORE_ENTRIES[index % 3]));

  await advanceTime(3000);
  expect(screen.getByRole('progressbar', { name: '12 of 30 apps checked' })).toBeOnTheScreen();

  await advanceTime(5000);
  expect(screen.getByText('30 of 30 apps checked')).toBeOnTheScreen();
  expect(queryGroupHeader('Update available, 10 apps')).toBeOnTheScreen();
  expect(queryGroupHeader('Up to date, 10 apps')).toBeOnTheScreen();
  expect(queryGroupHeader('Unknown, 10 apps')).toBeOnTheScreen();
});
