import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createPhone, pressButton, pressText, renderApp } from '../../support/renderApp';

const countIcons = () => screen.UNSAFE_queryAllByType(Image).length;

test('an icon that failed to load is loaded again after the cache is cleared', async () => {
  const phone = createPhone([{ label: 'Atlas' }]);
  await renderApp(phone);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(countIcons()).toBe(0);
  phone.monitor.latencyMs = 10;

  await pressButton('Settings');
  await pressText('Clear cache');
  await pressButton('Back');

  expect(countIcons()).toBe(1);
});
