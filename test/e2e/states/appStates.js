import { createState, waitForMessage } from './createState';

async function openAppDetail({ t, pressRole, searchApps, pressText, waitForText }, label) {
  await pressRole('radio', t('apps.kind.all'));
  await searchApps(label.slice(0, -1));
  await pressText(label);
  await waitForText(t('apps.detail.targetSdk'));
}

export const APP_STATES = [
  { name: 'apps', open: ({ waitForText }) => waitForText('Atlas Maps') },
  {
    name: 'apps-loading',
    scenario: 'stalled-device',
    open: ({ t, getByRole }) => getByRole('progressbar', t('common.loading')).waitFor(),
  },
  createState('apps-failed', 'failing-device', waitForMessage('apps.failed.title')),
  createState('apps-failed-cached', 'failing-device-cached', waitForMessage('apps.failed.title')),
  createState('apps-hidden', 'filtered-list', waitForMessage('apps.hidden.title')),
  { name: 'apps-system', open: ({ t, pressRole }) => pressRole('radio', t('apps.kind.system')) },
  { name: 'apps-no-results', open: ({ searchApps }) => searchApps('zzz') },
  { name: 'apps-long-label', open: ({ searchApps }) => searchApps('Library') },
  { name: 'apps-rtl-label', open: ({ searchApps }) => searchApps('prayer') },
  {
    name: 'apps-sort',
    open: ({ t, pressButton }) =>
      pressButton(t('apps.sort.current', { order: t('apps.sort.name') })),
  },
  { name: 'apps-filters', open: ({ t, pressButton }) => pressButton(t('apps.filter.title')) },
  {
    name: 'apps-selection',
    async open({ longPressText, pressText }) {
      await longPressText('Atlas Maps');
      await pressText('Aurora Weather');
    },
  },
  {
    name: 'apps-selection-limit',
    async open({ t, longPressText, pressButton }) {
      await longPressText('Atlas Maps');
      await pressButton(t('common.selection.selectAll'));
    },
  },
  {
    name: 'apps-filtered',
    async open({ t, pressButton, pressRole }) {
      await pressButton(t('apps.filter.title'));
      await pressRole('switch', new RegExp(t('apps.filter.notFromStore')));
      await pressButton(t('common.done'));
    },
  },
  { name: 'app-detail', open: preview => openAppDetail(preview, 'Atlas Maps') },
  {
    name: 'app-detail-permissions',
    async open(preview) {
      await openAppDetail(preview, 'Atlas Maps');
      await preview.getByText('android.permission.INTERNET').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'app-detail-long-label',
    open: preview =>
      openAppDetail(preview, 'Municipal Library Catalogue and Reading Room Booking Service'),
  },
  { name: 'app-detail-archived', open: preview => openAppDetail(preview, 'Jetway') },
  {
    name: 'app-detail-unreadable',
    async open(preview) {
      await openAppDetail(preview, 'Audio Overlay');
      await preview.pressButton(preview.t('apps.actions.share'));
    },
  },
  {
    name: 'app-detail-removed',
    async open(preview) {
      await openAppDetail(preview, 'Atlas Maps');
      await preview.pressButton(preview.t('apps.actions.settingsName'));
      await preview.chooseSystemOption('Uninstall');
    },
  },
  {
    name: 'app-detail-failed',
    scenario: 'failing-device-cached',
    open: ({ pressText }) => pressText('Atlas Maps'),
  },
  {
    ...createState('crash', 'render-error', waitForMessage('common.crash.title')),
    logsErrors: true,
  },
];
