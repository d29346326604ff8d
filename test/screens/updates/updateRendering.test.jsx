import { screen } from '@testing-library/react-native';
import * as listRowModule from '../../../src/components/ui/ListRow';
import { advanceTime, openTab, pressButton } from '../../support/renderApp';
import {
  createAppOptions,
  createPhoneWithListings,
  renderCheckedApps,
  renderUpdatesTab,
} from '../../support/updatesTab';

// The rows of both tabs are ListRows, so the spy records each render of a row.
const listRowSpy = jest.spyOn(listRowModule, 'ListRow');

function listRenderedTitles(testIdPrefix) {
  const rowProps = listRowSpy.mock.calls.map(([props]) => props);
  return [
    ...new Set(
      rowProps.filter(props => props.testID.startsWith(testIdPrefix)).map(props => props.title),
    ),
  ];
}

/** Leaves a run in which the result of App 3, an update, arrives within 1 s and no other does. */
async function startRunWithOneResult() {
  const phone = await renderCheckedApps(createAppOptions(4, () => ({ version: null })));
  for (const packageName of phone.store.entries.keys()) {
    phone.store.entries.set(packageName, { failure: 'stalled' });
  }
  phone.store.entries.set('com.example.app3', { version: '2.0', delayMs: 1000 });
  await pressButton('Check all');
}

test('one result renders only the affected row on Updates', async () => {
  await startRunWithOneResult();
  listRowSpy.mockClear();

  await advanceTime(1000);

  expect(listRenderedTitles('update-row')).toEqual(['App 3']);
});

test('one result renders only the affected row on Apps', async () => {
  await startRunWithOneResult();
  await openTab('Apps');
  listRowSpy.mockClear();

  await advanceTime(1000);

  expect(screen.getByText('Update')).toBeOnTheScreen();
  expect(listRenderedTitles('app-row').filter(title => title !== 'App 3')).toEqual([]);
});

test('a run over 2,000 apps renders only the rows near the viewport', async () => {
  const phone = createPhoneWithListings(createAppOptions(2000, () => ({ version: '2.0' })));
  await renderUpdatesTab(phone);
  listRowSpy.mockClear();

  await pressButton('Check all');

  expect(screen.getByText('2,000 of 2,000 apps checked')).toBeOnTheScreen();
  expect(listRenderedTitles('update-row').length).toBeLessThan(50);
});
