import { screen } from '@testing-library/react-native';
import * as ListRowModule from '../../../src/components/ui/ListRow';
import { createPhone, pressButton, renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a render error shows the crash screen, and "Try again" mounts the app again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderRow = jest.spyOn(ListRowModule, 'ListRow').mockImplementation(() => {
    throw new Error('ListRow failed to render');
  });
  await renderApp(createPhone([{ label: 'Atlas' }]));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  renderRow.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('Atlas')).toBeOnTheScreen();
});
