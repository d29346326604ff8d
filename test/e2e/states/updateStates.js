/** A state of the Updates tab; `runSteps` starts once the tab is open. */
function createState(name, scenario, runSteps = async () => {}) {
  return {
    name,
    scenario,
    async open(preview) {
      await preview.openTab('Updates');
      await runSteps(preview);
    },
  };
}

const checkAll = ({ t, pressButton }) => pressButton(t('updates.checkAll'));

const toggleGroup = ({ t, page }, group) =>
  page.getByRole('button', { name: `${t(`updates.groups.${group}`)},` }).click();

const openMenu = ({ t, pressButton }, label) => pressButton(t('updates.menu.open', { label }));

export const UPDATE_STATES = [
  createState('updates', 'typical', ({ t, waitForText }) => waitForText(t('updates.checkAll'))),
  createState('updates-loading', 'stalled-device'),
  createState('updates-failed', 'failing-device', ({ t, waitForText }) =>
    waitForText(t('apps.failed.title')),
  ),
  createState('updates-failed-cached', 'failing-device-cached', ({ t, waitForText }) =>
    waitForText(t('apps.failed.title')),
  ),
  createState('updates-never-checked', 'never-checked', ({ t, waitForText }) =>
    waitForText(t('updates.empty.unchecked.title')),
  ),
  createState('updates-checking', 'stalling-store', async preview => {
    await checkAll(preview);
    await preview.page.waitForFunction(() => window.phone.store.requests.length > 20);
  }),
  createState('updates-cancelled', 'stalling-store', async preview => {
    await checkAll(preview);
    await preview.pressButton(preview.t('common.cancel'));
  }),
  createState('updates-offline', 'offline', checkAll),
  createState('updates-throttled', 'throttling-store', async preview => {
    await checkAll(preview);
    await preview.waitForText(preview.t('updates.stopped.throttled.title'));
  }),
  createState('updates-interrupted', 'interrupted-run', ({ t, waitForText }) =>
    waitForText(t('updates.stopped.interrupted.title')),
  ),
  createState('updates-unknown', 'typical', async preview => {
    await toggleGroup(preview, 'available');
    await preview.getByText(preview.t('updates.groups.unknown')).scrollIntoViewIfNeeded();
  }),
  createState('updates-ignored', 'typical', async preview => {
    await openMenu(preview, 'Atlas Maps');
    await preview.pressText(preview.t('updates.menu.skip', { version: '11.44.1' }));
    for (const group of ['available', 'unknown', 'ignored']) {
      await toggleGroup(preview, group);
    }
  }),
  createState('updates-menu', 'typical', preview => openMenu(preview, 'Keystone Vault')),
  createState('updates-menu-backed-up', 'typical', preview => openMenu(preview, 'Atlas Maps')),
  createState('updates-menu-unknown', 'typical', async preview => {
    await toggleGroup(preview, 'available');
    await openMenu(preview, 'Drift Browser');
  }),
];
