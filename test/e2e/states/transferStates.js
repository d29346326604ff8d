async function openBackups({ openTab }) {
  await openTab('Backups');
}

async function openBackup(preview, label) {
  await openBackups(preview);
  await preview.pressText(label);
}

async function restoreBackup(preview, label) {
  await openBackup(preview, label);
  await preview.pressButton(preview.t('backups.actions.restore'));
}

/** Selects each app through the search field, then presses `action` in the selection bar. */
async function runOnApps(preview, action, labels) {
  const { t, pressButton, pressRole, pressText, searchApps } = preview;
  await pressButton(t('common.tabs.selectApps'));
  await pressRole('radio', t('apps.kind.all'));
  for (const label of labels) {
    await searchApps(label);
    await pressText(label);
  }
  await searchApps('');
  await pressButton(t(`apps.actions.${action}`));
}

async function pickFile(preview, menuKey, choice) {
  await openBackups(preview);
  await preview.pressButton(preview.t('backups.openFiles'));
  await preview.pressText(preview.t(menuKey));
  await preview.chooseSystemOption(choice);
}

const waitForProblem = ({ t, waitForText }, code) =>
  waitForText(t(`sharing.problems.${code}.title`));

const BACKUP_LIST_STATES = [
  { name: 'backups', open: openBackups },
  { name: 'backups-empty', scenario: 'no-backups', open: openBackups },
  { name: 'backups-loading', scenario: 'backups-loading', open: openBackups },
  { name: 'backups-failed', scenario: 'backups-unreadable', open: openBackups },
  { name: 'backups-failed-cached', scenario: 'backups-unreadable-cached', open: openBackups },
  { name: 'backups-actions', open: preview => openBackup(preview, 'Trail Compass') },
  {
    name: 'backups-missing',
    scenario: 'corrupted-backup',
    open: preview => openBackup(preview, 'Field Notes'),
  },
  {
    name: 'backups-no-results',
    async open(preview) {
      await openBackups(preview);
      await preview.getByRole('textbox', preview.t('backups.search')).fill('zzz');
    },
  },
  {
    name: 'backups-selection',
    async open(preview) {
      await openBackups(preview);
      await preview.longPressText(/^11\.42\.0 · \d+\s\D/);
      await preview.pressButton(preview.t('common.selection.selectAll'));
    },
  },
  {
    name: 'backups-delete',
    async open(preview) {
      await openBackup(preview, 'Trail Compass');
      await preview.pressButton(preview.t('backups.actions.delete'));
    },
  },
  {
    name: 'backups-file-menu',
    async open(preview) {
      await openBackups(preview);
      await preview.pressButton(preview.t('backups.openFiles'));
    },
  },
  {
    name: 'backups-imported',
    scenario: 'reinstalled',
    async open(preview) {
      await pickFile(preview, 'backups.import.action', 'Select all');
      await preview.getByRole('button', preview.t('common.done')).waitFor();
    },
  },
  {
    name: 'backups-app-detail',
    async open({ t, pressText, getByText }) {
      await pressText('Atlas Maps');
      await getByText(t('backups.detail.downgradeNote')).scrollIntoViewIfNeeded();
    },
  },
];

const BACKUP_FLOW_STATES = [
  {
    name: 'backups-replace',
    open: preview => runOnApps(preview, 'backUp', ['Atlas Maps', 'Loop Music', 'Reel']),
  },
  {
    name: 'backups-replace-corrupted',
    scenario: 'truncated-backup',
    open: preview => runOnApps(preview, 'backUp', ['Atlas Maps', 'Loop Music']),
  },
  {
    name: 'backups-progress',
    scenario: 'slow-storage',
    async open(preview) {
      await runOnApps(preview, 'backUp', ['Drift Browser', 'Beacon Chat']);
      await preview.page.waitForTimeout(2500);
    },
  },
  {
    name: 'backups-saved',
    async open(preview) {
      await runOnApps(preview, 'backUp', ['Beacon Chat']);
      await preview.waitForText(preview.t('backups.summary.noDataNote'));
    },
  },
  {
    name: 'backups-partly-saved',
    scenario: 'low-space',
    async open(preview) {
      await runOnApps(preview, 'backUp', ['Drift Browser', 'Beacon Chat']);
      await preview.waitForText(preview.t('backups.summary.noDataNote'));
    },
  },
];

const SHARE_STATES = [
  {
    name: 'sharing-review',
    open: preview => runOnApps(preview, 'share', ['Beacon Chat', 'Field Notes', 'Loop Music']),
  },
  {
    name: 'sharing-review-warnings',
    open: preview => runOnApps(preview, 'share', ['Quarry Quest', 'Atlas Maps', 'Audio Overlay']),
  },
  {
    name: 'sharing-review-many',
    async open({ t, longPressText, pressButton }) {
      await longPressText('Atlas Maps');
      await pressButton(t('common.selection.selectAll'));
      await pressButton(t('apps.actions.share'));
    },
  },
  {
    name: 'sharing-low-space',
    scenario: 'low-space',
    async open(preview) {
      await runOnApps(preview, 'share', ['Drift Browser']);
      await preview.pressButton(preview.t('sharing.review.bluetooth'));
      await waitForProblem(preview, 'lowSpace');
    },
  },
  {
    name: 'sharing-incomplete',
    async open(preview) {
      await runOnApps(preview, 'share', ['Beacon Chat', 'Field Notes']);
      await preview.page.evaluate(() => window.phone.packages.uninstallApp('com.example.notes'));
      await preview.pressButton(preview.t('sharing.review.bluetooth'));
      await waitForProblem(preview, 'notInstalled');
    },
  },
];

const INSTALL_STATES = [
  {
    name: 'install-corrupted',
    scenario: 'corrupted-backup',
    async open(preview) {
      await restoreBackup(preview, 'Loop Music');
      await waitForProblem(preview, 'corrupted');
    },
  },
  {
    name: 'install-permission',
    scenario: 'install-permission-denied',
    async open(preview) {
      await restoreBackup(preview, 'Trail Compass');
      await preview.waitForText(preview.t('install.permission.title'));
    },
  },
  {
    name: 'install-downgrade',
    async open(preview) {
      // The last row of this app is its older version.
      await restoreBackup(preview, 'Atlas Maps');
      await preview.waitForText(preview.t('install.downgrade.warningTitle'));
    },
  },
  {
    name: 'install-working',
    async open(preview) {
      await restoreBackup(preview, 'Trail Compass');
      await preview.chooseSystemOption('Tap outside');
    },
  },
  {
    name: 'install-unanswered',
    async open(preview) {
      await restoreBackup(preview, 'Trail Compass');
      await preview.chooseSystemOption('Tap outside');
      await preview.waitForText(preview.t('install.unanswered.title'));
    },
  },
  {
    name: 'install-restored',
    async open(preview) {
      await restoreBackup(preview, 'Trail Compass');
      await preview.chooseSystemOption('Install');
    },
  },
  {
    name: 'install-failed',
    scenario: 'install-differentSigner',
    async open(preview) {
      await restoreBackup(preview, 'Trail Compass');
      await preview.chooseSystemOption('Install');
      await waitForProblem(preview, 'differentSigner');
    },
  },
  {
    name: 'install-confirm',
    scenario: 'open-with',
    open: ({ t, waitForText }) => waitForText(t('install.confirm.warning')),
  },
  {
    name: 'install-refused-file',
    scenario: 'received-files',
    async open(preview) {
      await pickFile(preview, 'install.fromFile', 'variants.zip');
      await waitForProblem(preview, 'variants');
    },
  },
];

export const TRANSFER_STATES = [
  ...BACKUP_LIST_STATES,
  ...BACKUP_FLOW_STATES,
  ...SHARE_STATES,
  ...INSTALL_STATES,
];
