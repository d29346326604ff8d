import { screen } from '@testing-library/react-native';
import { createSamplePermission } from '../../dev/sampleData/createSampleApp';
import { listRowTitles } from '../support/listRowTitles';
import { createPhone, pressButton, pressRole, pressText, renderApp } from '../support/renderApp';

test('after a fresh install, the System filter lists system apps with their permissions', async () => {
  const permissions = [createSamplePermission('CAMERA'), createSamplePermission('VIBRATE')];
  const phone = createPhone([
    { label: 'Field Notes' },
    { label: 'Camera Services', isSystem: true, permissions },
  ]);
  phone.storage.listKeys().forEach(phone.storage.remove);
  await renderApp(phone);
  await pressButton('Skip');

  await pressRole('radio', 'System');

  expect(listRowTitles('app-row')).toEqual(['Android System', 'Camera Services']);
  expect(screen.getByText(/2 permissions/)).toBeOnTheScreen();
  await pressText('Camera Services');
  expect(listRowTitles('permission-row')).toEqual(['Camera', 'Vibration']);
});
