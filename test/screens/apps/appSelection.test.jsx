import { screen, within } from '@testing-library/react-native';
import { createNumberedApps } from '../../../dev/sampleData/createTypicalApps';
import * as ListRowModule from '../../../src/components/ui/ListRow';
import {
  applyChange,
  createPhone,
  longPressText,
  openTab,
  pressButton,
  pressText,
  renderApp,
  selectRows,
  typeText,
} from '../../support/renderApp';

const APPS = [{ label: 'Atlas' }, { label: 'Beacon' }, { label: 'Reel' }];
const LARGE_SELECTION_WARNING = /Over 2 GB/;

afterEach(() => jest.restoreAllMocks());

test('the selection bar takes the position of the tab bar', async () => {
  await renderApp(createPhone(APPS));

  await longPressText('Atlas');

  expect(screen.getByTestId('selection-bar')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('the centre button opens Apps in multi-select from another tab', async () => {
  await renderApp(createPhone(APPS));
  await openTab('Updates');

  await pressButton('Select apps to share or back up');

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

test('Back ends the selection and restores the tab bar', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);
  await longPressText('Atlas');

  await applyChange(phone.systemUi.pressBack);

  expect(screen.queryByTestId('selection-bar')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Apps' })).toBeOnTheScreen();
});

test('a second tap deselects a row', async () => {
  await renderApp(createPhone(APPS));

  await selectRows(['Atlas', 'Beacon', 'Beacon']);

  expect(screen.getByRole('checkbox', { name: /Beacon/ })).not.toBeChecked();
});

test('a selected app stays selected while a search hides it', async () => {
  await renderApp(createPhone(APPS));
  await longPressText('Atlas');

  await typeText('Search apps', 'reel');
  await pressText('Reel');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

test('an uninstalled app leaves the selection', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);
  await selectRows(['Atlas', 'Beacon']);

  await applyChange(() => phone.packages.uninstallApp('com.example.beacon'));

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('Select all stops at 50 apps and says so', async () => {
  await renderApp(createPhone(createNumberedApps(51)));
  await pressButton('Select apps to share or back up');

  await pressButton('Select all');

  expect(screen.getByText('50 selected')).toBeOnTheScreen();
  expect(screen.getByText('You can select up to 50 apps at once')).toBeOnTheScreen();
});

test('a total of exactly 2 GB shows no warning', async () => {
  await renderApp(createPhone([{ label: 'Quarry', sizeBytes: 2_000_000_000 }]));

  await longPressText('Quarry');

  expect(screen.queryByText(LARGE_SELECTION_WARNING)).toBeNull();
});

test('a total above 2 GB shows a warning', async () => {
  await renderApp(createPhone([{ label: 'Quarry', sizeBytes: 2_000_000_001 }]));

  await longPressText('Quarry');

  expect(screen.getByText(LARGE_SELECTION_WARNING)).toBeOnTheScreen();
});

test('a selection of only unreadable apps disables Share and Back up', async () => {
  await renderApp(createPhone([{ label: 'Overlay', isReadable: false }]));

  await longPressText('Overlay');

  const selectionBar = within(screen.getByTestId('selection-bar'));
  expect(selectionBar.getByRole('button', { name: 'Share' })).toBeDisabled();
  expect(selectionBar.getByRole('button', { name: 'Back up' })).toBeDisabled();
});

test('toggling a selection renders only the affected row', async () => {
  const renderRow = jest.spyOn(ListRowModule, 'ListRow');
  await renderApp(createPhone(APPS));
  await longPressText('Atlas');
  renderRow.mockClear();

  await pressText('Beacon');

  expect(renderRow.mock.calls.map(([props]) => props.title)).toEqual(['Beacon']);
});
