import { openDashboard, openDataUsage, openScreenTime, selectDay } from '../support/usageSteps';
import { createState, pressMessage, showTab, waitForMessage } from './createState';

const pickDay = dayIndex => preview => selectDay(preview, dayIndex);
const pickRadio = (key, values) => preview => preview.pressRole('radio', preview.t(key, values));
const openRow = label => preview => preview.pressText(label);

const showDashboard = showTab('Dashboard');
const tapHourBar = ({ page }) => page.getByTestId('hour-bar-19').last().click();
const pressScreenTimeTile = ({ page }) => page.getByTestId('screen-time-tile').click();
const pressScreenTimeCard = pressMessage('usage.screenTime.today');
const pressDataCard = pressMessage('usage.data.today');
const waitForDataRows = waitForMessage('usage.data.byApp');
const waitForToday = ({ t, page }) =>
  page.getByText(t('usage.today'), { exact: true }).nth(1).waitFor();

/** Makes the usage reads fail from now on, and resumes the app so that it reads again. */
async function failReads({ t, page, getByRole }) {
  await page.evaluate(() => {
    const { monitor, systemUi } = window.phone;
    monitor.failingMethods = new Set(['usageEvents', 'networkStats']);
    systemUi.leaveApp();
    systemUi.returnToApp();
  });
  await getByRole('button', t('common.retry')).waitFor();
}

async function stallReads({ page }) {
  await page.evaluate(() => {
    window.phone.monitor.stalledMethods = new Set(['usageEvents', 'networkStats']);
  });
}

async function scrollToEnd({ page }) {
  await page.getByTestId('data-usage-row').first().hover();
  await page.mouse.wheel(0, 5000);
}

export const USAGE_STATES = [
  createState('usage-cards-hour', 'typical', openDashboard, tapHourBar),
  createState('usage-cards-no-sim', 'no-sim', openDashboard, tapHourBar),
  createState('usage-cards-loading', 'typical', stallReads, showDashboard),
  createState('usage-cards-failed', 'typical', showDashboard, failReads),
  createState(
    'usage-cards-denied',
    'usage-denied',
    showDashboard,
    waitForMessage('usage.access.title'),
  ),
  createState(
    'usage-access-help',
    'usage-denied',
    showDashboard,
    pressMessage('usage.access.help'),
  ),

  createState('usage-tiles', 'typical', openRow('Atlas Maps'), waitForToday),
  createState('usage-tiles-loading', 'typical', stallReads, openRow('Atlas Maps')),
  createState('usage-tiles-failed', 'typical', openRow('Atlas Maps'), failReads),
  createState(
    'usage-tiles-denied',
    'usage-denied',
    openRow('Atlas Maps'),
    waitForMessage('usage.access.title'),
  ),

  createState('screen-time', 'typical', openScreenTime),
  createState('screen-time-earlier-day', 'typical', openScreenTime, pickDay(4), tapHourBar),
  createState('screen-time-expired-day', 'short-retention', openScreenTime, pickDay(1)),
  createState('screen-time-partial-day', 'short-retention', openScreenTime, pickDay(3)),
  createState('screen-time-empty', 'no-usage', openScreenTime),
  createState('screen-time-loading', 'typical', stallReads, showDashboard, pressScreenTimeCard),
  createState('screen-time-failed', 'typical', showDashboard, pressScreenTimeCard, failReads),
  createState(
    'screen-time-denied',
    'usage-denied',
    showDashboard,
    pressMessage('usage.screenTime.title'),
  ),

  createState('sessions', 'typical', openScreenTime, openRow('Reel')),
  createState(
    'sessions-empty',
    'no-usage',
    openRow('Atlas Maps'),
    waitForToday,
    pressScreenTimeTile,
  ),

  createState('data-usage', 'typical', openDataUsage),
  createState(
    'data-usage-mobile-month',
    'typical',
    openDataUsage,
    pickRadio('usage.data.mobile'),
    pickRadio('usage.data.dayCount', { count: 30 }),
    waitForDataRows,
  ),
  createState('data-usage-named-rows', 'typical', openDataUsage, scrollToEnd),
  createState(
    'data-usage-no-sim',
    'no-sim',
    openDataUsage,
    pickRadio('usage.data.mobile'),
    waitForMessage('usage.data.noMobile.title'),
  ),
  createState(
    'data-usage-empty',
    'no-usage',
    showDashboard,
    pressDataCard,
    waitForMessage('usage.data.empty.title'),
  ),
  createState('data-usage-loading', 'typical', stallReads, showDashboard, pressDataCard),
  createState('data-usage-failed', 'typical', showDashboard, pressDataCard, failReads),
  createState('data-usage-denied', 'usage-denied', showDashboard, pressMessage('usage.data.title')),
];
