import { createState, showTab, waitForMessage } from './createState';

function createUpdatesState(name, scenario, ...steps) {
  return createState(name, scenario, showTab('Updates'), ...steps);
}

const checkAll = ({ t, pressButton }) => pressButton(t('updates.checkAll'));

const toggleGroup = ({ t, page }, group) =>
  page.getByRole('button', { name: `${t(`updates.groups.${group}`)},` }).click();

const openMenu = ({ t, pressButton }, label) => pressButton(t('updates.menu.open', { label }));

export const UPDATE_STATES = [
  createUpdatesState('updates', 'typical', waitForMessage('updates.checkAll')),
  createUpdatesState('updates-loading', 'stalled-device'),
  createUpdatesState('updates-failed', 'failing-device', waitForMessage('apps.failed.title')),
  createUpdatesState(
    'updates-failed-cached',
    'failing-device-cached',
    waitForMessage('apps.failed.title'),
  ),
  createUpdatesState(
    'updates-never-checked',
    'never-checked',
    waitForMessage('updates.empty.unchecked.title'),
  ),
  createUpdatesState('updates-checking', 'stalling-store', async preview => {
    await checkAll(preview);
    await preview.page.waitForFunction(() => window.phone.store.requests.length > 20);
  }),
  createUpdatesState('updates-cancelled', 'stalling-store', async preview => {
    await checkAll(preview);
    await preview.pressButton(preview.t('common.cancel'));
  }),
  createUpdatesState('updates-offline', 'offline', checkAll),
  createUpdatesState('updates-throttled', 'throttling-store', async preview => {
    await checkAll(preview);
    await preview.waitForText(preview.t('updates.stopped.throttled.title'));
  }),
  createUpdatesState(
    'updates-interrupted',
    'interrupted-run',
    waitForMessage('updates.stopped.interrupted.title'),
  ),
  createUpdatesState('updates-unknown', 'typical', async preview => {
    await toggleGroup(preview, 'available');
    await preview.getByText(preview.t('updates.groups.unknown')).scrollIntoViewIfNeeded();
  }),
  createUpdatesState('updates-ignored', 'typical', async preview => {
    await openMenu(preview, 'Atlas Maps');
    await preview.pressText(preview.t('updates.menu.skip', { version: '11.44.1' }));
    for (const group of ['available', 'unknown', 'ignored']) {
      await toggleGroup(preview, group);
    }
  }),
  createUpdatesState('updates-menu', 'typical', preview => openMenu(preview, 'Keystone Vault')),
  createUpdatesState('updates-menu-backed-up', 'typical', preview =>
    openMenu(preview, 'Atlas Maps'),
  ),
  createUpdatesState('updates-menu-unknown', 'typical', async preview => {
    await toggleGroup(preview, 'available');
    await openMenu(preview, 'Drift Browser');
  }),
];
