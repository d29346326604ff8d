import {
  openDashboard,
  openDataUsage,
  openScreenTime,
  restartInEvening,
  resumeAfter,
  selectDay,
} from '../support/usageSteps';

/** An `open` function that runs `steps` in order. */
function chainSteps(...steps) {
  return async preview => {
    for (const runStep of steps) {
      await runStep(preview);
    }
  };
}

const pickDay = dayIndex => preview => selectDay(preview, dayIndex);
const pickRadio = (key, values) => preview => preview.pressRole('radio', preview.t(key, values));
const openRow = label => preview => preview.pressText(label);
const tapHourBar = ({ page }) => page.getByTestId('hour-bar-19').last().click();

const revokeAccess = preview =>
  resumeAfter(preview, () => void (window.phone.usage.state.hasAccess = false));
const failReads = preview =>
  resumeAfter(preview, () => {
    window.phone.monitor.failingMethods = new Set(['usageEvents', 'networkStats']);
  });
const stallReads = ({ page }) =>
  page.evaluate(() => {
    window.phone.monitor.stalledMethods = new Set(['usageEvents', 'networkStats']);
  });

async function scrollToEnd({ page }) {
  await page.getByTestId('data-usage-row').first().hover();
  await page.mouse.wheel(0, 5000);
}

const openAppDetail = openRow('Atlas Maps');
const openSessions = chainSteps(openScreenTime, openRow('Reel'));

export const USAGE_STATES = [
  { name: 'usage-cards-hour', open: chainSteps(openDashboard, tapHourBar) },
  { name: 'usage-cards-no-sim', scenario: 'no-sim', open: openDashboard },
  { name: 'usage-cards-failed', open: chainSteps(openDashboard, failReads) },
  {
    name: 'usage-cards-loading',
    open: chainSteps(stallReads, ({ openTab }) => openTab('Dashboard')),
  },
  { name: 'usage-cards-denied', scenario: 'usage-denied', open: openDashboard },
  {
    name: 'usage-access-help',
    scenario: 'usage-denied',
    open: chainSteps(openDashboard, ({ t, pressButton }) => pressButton(t('usage.access.help'))),
  },
  { name: 'usage-tiles', open: chainSteps(restartInEvening, openAppDetail) },
  { name: 'usage-tiles-loading', open: chainSteps(stallReads, openAppDetail) },
  { name: 'usage-tiles-failed', open: chainSteps(openAppDetail, failReads) },
  { name: 'usage-tiles-denied', scenario: 'usage-denied', open: openAppDetail },

  { name: 'screen-time', open: openScreenTime },
  { name: 'screen-time-earlier-day', open: chainSteps(openScreenTime, pickDay(4), tapHourBar) },
  {
    name: 'screen-time-expired-day',
    scenario: 'short-retention',
    open: chainSteps(openScreenTime, pickDay(1)),
  },
  {
    name: 'screen-time-partial-day',
    scenario: 'short-retention',
    open: chainSteps(openScreenTime, pickDay(3)),
  },
  { name: 'screen-time-empty', scenario: 'no-screen-time', open: openScreenTime },
  { name: 'screen-time-denied', open: chainSteps(openScreenTime, revokeAccess) },
  { name: 'screen-time-failed', open: chainSteps(openScreenTime, failReads) },

  { name: 'sessions', open: openSessions },
  {
    name: 'sessions-empty',
    open: chainSteps(openRow('Bramble Recipes'), ({ t, getByText }) =>
      getByText(
        t('usage.lastDays', { value: t('common.minutes', { minutes: 0 }), count: 7 }),
      ).click(),
    ),
  },

  { name: 'data-usage', open: openDataUsage },
  {
    name: 'data-usage-mobile-month',
    open: chainSteps(
      openDataUsage,
      pickRadio('usage.data.mobile'),
      pickRadio('usage.data.dayCount', { count: 30 }),
    ),
  },
  {
    name: 'data-usage-named-rows',
    open: chainSteps(openDataUsage, pickRadio('usage.data.dayCount', { count: 7 }), scrollToEnd),
  },
  {
    name: 'data-usage-no-sim',
    scenario: 'no-sim',
    open: chainSteps(openDataUsage, pickRadio('usage.data.mobile')),
  },
  {
    name: 'data-usage-loading',
    open: chainSteps(openDataUsage, stallReads, pickRadio('usage.data.dayCount', { count: 7 })),
  },
  { name: 'data-usage-denied', open: chainSteps(openDataUsage, revokeAccess) },
  { name: 'data-usage-failed', open: chainSteps(openDataUsage, failReads) },
];
