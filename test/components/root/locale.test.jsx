import { screen } from '@testing-library/react-native';
import { createPhone, renderApp, resumeApp } from '../../support/renderApp';

const APPS = [{ label: 'Atlas', sizeBytes: 96_400_000 }];

test('a Spanish device gets Spanish text and its own number format', async () => {
  const phone = createPhone(APPS);
  phone.system.state.locale = { languageTag: 'es-ES', uses24HourClock: true };

  await renderApp(phone);

  expect(screen.getByText('1.0.0 · 96,4 MB · 0 permisos')).toBeOnTheScreen();
});

test('another language gets English text and its own number format', async () => {
  const phone = createPhone(APPS);
  phone.system.state.locale = { languageTag: 'de-DE', uses24HourClock: true };

  await renderApp(phone);

  expect(screen.getByText('1.0.0 · 96,4 MB · 0 permissions')).toBeOnTheScreen();
});

test('a language changed in Settings applies on resume', async () => {
  const phone = createPhone(APPS);
  await renderApp(phone);

  await resumeApp(phone, () => {
    phone.system.state.locale = { languageTag: 'es-MX', uses24HourClock: false };
  });

  expect(screen.getByLabelText('Buscar apps')).toBeOnTheScreen();
});
