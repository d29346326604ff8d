import { screen } from '@testing-library/react-native';
import { CACHE_LIFETIME_MS } from '../../../src/modules/sharing/createTransferCache';
import { listBackupPaths, listCacheCopies } from '../../support/phoneFiles';
import {
  chooseSystemOption,
  pressButton,
  pressText,
  renderApp,
  restartApp,
  resumeApp,
} from '../../support/renderApp';
import {
  createPhoneWithBackups,
  NOTES,
  pressSheetButton,
  slowDownStorage,
  startSharing,
} from '../../support/transfers';

async function shareApp(setUp = () => {}) {
  const phone = await createPhoneWithBackups([NOTES], [{ ...NOTES, sizeBytes: 5_000_000 }]);
  setUp(phone);
  await renderApp(phone);
  await startSharing(['Field Notes']);
  await pressSheetButton('Share');
  return phone;
}

describe.each([
  ['on resume', resumeApp],
  ['at launch', restartApp],
])('%s', (_, reopenApp) => {
  test.each([
    ['is kept just before 24 h', CACHE_LIFETIME_MS - 60_000, 1],
    ['is deleted after 24 h', CACHE_LIFETIME_MS, 0],
  ])('a shared copy %s', async (__, ageMs, expectedCount) => {
    const phone = await shareApp();
    await chooseSystemOption(phone, 'Send');

    jest.setSystemTime(Date.now() + ageMs);
    await reopenApp(phone);

    expect(listCacheCopies(phone)).toHaveLength(expectedCount);
  });
});

test('Settings shows the size of the cache and clears it, without touching backups', async () => {
  const phone = await shareApp();
  await chooseSystemOption(phone, 'Send');
  await pressButton('Settings');
  expect(screen.getByText('5 MB')).toBeOnTheScreen();

  await pressText('Clear cache');
  await pressSheetButton('Clear');

  expect(screen.getByText('Cache cleared')).toBeOnTheScreen();
  expect(screen.queryByText('5 MB')).toBeNull();
  expect(listCacheCopies(phone)).toEqual([]);
  expect(listBackupPaths(phone)).toHaveLength(1);
});

test('clearing the cache skips a file that is still being written', async () => {
  const phone = await shareApp(slowDownStorage);
  await pressSheetButton('Cancel');
  await pressButton('Exit selection');
  await pressButton('Settings');

  await pressText('Clear cache');
  await pressSheetButton('Clear');

  expect(screen.getByText('Cache cleared, except for files in use')).toBeOnTheScreen();
  expect(listCacheCopies(phone)).toHaveLength(1);
});
