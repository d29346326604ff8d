import { screen } from '@testing-library/react-native';
import { getUpdateStore } from '../../src/store/updateStore';
import { pressButton } from '../support/renderApp';
import { createPhoneWithListings, NOTES_APP, renderUpdatesTab } from '../support/updatesTab';

test('checking while offline shows the no-connection message and creates no run', async () => {
  const phone = createPhoneWithListings([NOTES_APP]);
  phone.system.state.isOnline = false;
  await renderUpdatesTab(phone);

  await pressButton('Check all');

  expect(screen.getByText('No connection — connect to check for updates')).toBeOnTheScreen();
  expect(getUpdateStore(phone.createServices()).getState().run).toBeNull();
  expect(phone.store.requests).toEqual([]);
});
