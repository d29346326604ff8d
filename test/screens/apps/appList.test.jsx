import { screen } from '@testing-library/react-native';
import { createNumberedApps } from '../../../dev/sampleData/createTypicalApps';
import { listRowTitles } from '../../support/listRowTitles';
import {
  createPhone,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
  typeText,
} from '../../support/renderApp';

const APPS = [
  {
    label: 'Zephyr',
    sizeBytes: 2000,
    installedAt: Date.UTC(2026, 5),
    updatedAt: Date.UTC(2026, 6),
  },
  {
    label: 'Café Finder',
    packageName: 'org.sample.espresso',
    sizeBytes: 1000,
    installedAt: Date.UTC(2026, 1),
    updatedAt: Date.UTC(2026, 9),
  },
  { label: 'atlas', sizeBytes: 3000, installedAt: Date.UTC(2026, 3), updatedAt: Date.UTC(2026, 4) },
];

async function sortBy(order) {
  await pressButton(/^Sort by/);
  await pressRole('radio', order);
}

describe('rows', () => {
  test('a row shows package name, version, size and permission count', async () => {
    await renderApp(createPhone([{ label: 'Reel', versionName: '3.1', sizeBytes: 96_400_000 }]));

    expect(screen.getByText('com.example.reel')).toBeOnTheScreen();
    expect(screen.getByText('3.1 · 96.4 MB · 0 permissions')).toBeOnTheScreen();
  });

  test('a row without a version name shows the version code', async () => {
    await renderApp(createPhone([{ label: 'Reel', versionName: null, versionCode: 42 }]));

    expect(screen.getByText(/^42 · /)).toBeOnTheScreen();
  });

  test.each([
    ['Disabled', { isEnabled: false }],
    ['Archived', { isArchived: true, apkPaths: [], sizeBytes: 0 }],
  ])('a row shows the badge %s', async (badge, fields) => {
    await renderApp(createPhone([{ label: 'Reel', ...fields }]));

    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  test('icons are requested only for rendered rows', async () => {
    const phone = createPhone(createNumberedApps(200));

    await renderApp(phone);

    expect(phone.monitor.getCalls('getAppIcon').length).toBeGreaterThan(0);
    expect(phone.monitor.getCalls('getAppIcon').length).toBeLessThan(40);
  });
});

describe('search', () => {
  test.each([
    ['the label, ignoring case and accents', 'CAFE'],
    ['the package name', 'espresso'],
  ])('matches %s', async (_, query) => {
    await renderApp(createPhone(APPS));

    await typeText('Search apps', query);

    expect(listRowTitles('app-row')).toEqual(['Café Finder']);
  });

  test('without a match, offers to search system apps too', async () => {
    await renderApp(createPhone(APPS));
    await typeText('Search apps', 'android');

    await pressButton('Search all apps');

    expect(listRowTitles('app-row')).toEqual(['Android System']);
  });
});

describe('sort', () => {
  test.each([
    ['Name', ['atlas', 'Café Finder', 'Zephyr']],
    ['Size', ['atlas', 'Zephyr', 'Café Finder']],
    ['Install date', ['Zephyr', 'atlas', 'Café Finder']],
    ['Last updated', ['Café Finder', 'Zephyr', 'atlas']],
  ])('orders by %s', async (order, expectedTitles) => {
    await renderApp(createPhone(APPS));

    await sortBy(order);

    expect(listRowTitles('app-row')).toEqual(expectedTitles);
  });

  test('the kind and the sort order persist across a restart', async () => {
    const phone = createPhone(APPS);
    await renderApp(phone);
    await pressRole('radio', 'All');
    await sortBy('Size');

    await restartApp(phone);

    expect(listRowTitles('app-row')).toEqual(['Android System', 'atlas', 'Zephyr', 'Café Finder']);
  });
});
