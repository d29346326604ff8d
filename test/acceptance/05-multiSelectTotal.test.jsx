import { screen, within } from '@testing-library/react-native';
import { createPhone, renderApp, selectRows } from '../support/renderApp';

test('selecting 3 apps shows 3 and the exact summed size', async () => {
  const phone = createPhone([
    { label: 'Beacon Chat', sizeBytes: 96_440_000 },
    { label: 'Drift Browser', sizeBytes: 248_000_000 },
    { label: 'Field Notes', sizeBytes: 12_840_000 },
    { label: 'Loop Music', sizeBytes: 71_240_000 },
  ]);
  await renderApp(phone);

  await selectRows(['Beacon Chat', 'Field Notes', 'Loop Music']);

  const selectionBar = within(screen.getByTestId('selection-bar'));
  expect(selectionBar.getByText('3 apps')).toBeOnTheScreen();
  expect(selectionBar.getByText('180.5 MB')).toBeOnTheScreen();
});
