export const APP_STATES = [
  { name: 'apps', open: ({ waitForText }) => waitForText('Atlas Maps') },
  {
    name: 'apps-loading',
    scenario: 'stalled-device',
    open: ({ t, getByRole }) => getByRole('progressbar', t('common.loading')).waitFor(),
  },
  {
    name: 'apps-failed',
    scenario: 'failing-device',
    open: ({ t, waitForText }) => waitForText(t('apps.failed.title')),
  },
  {
    name: 'apps-failed-cached',
    scenario: 'failing-device-cached',
    open: ({ t, waitForText }) => waitForText(t('apps.failed.title')),
  },
  {
    name: 'apps-hidden',
    scenario: 'filtered-list',
    open: ({ t, waitForText }) => waitForText(t('apps.hidden.title')),
  },
  { name: 'apps-system', open: ({ t, pressRole }) => pressRole('radio', t('apps.kind.system')) },
  { name: 'apps-no-results', open: ({ searchApps }) => searchApps('zzz') },
  { name: 'apps-unusual-labels', open: ({ searchApps }) => searchApps('ray') },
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
];
