import { createI18n } from '../../../src/i18n/createI18n';

const LONG_PRESS_MS = 700;
/** A Sunday evening in the local time zone, so that today has a full day of usage. */
const START_TIME = new Date(2027, 0, 10, 21, 30);
const SAFE_AREA_INSETS = { top: 28, bottom: 16 };

/** Runs in the page. `page.clock` would also replace the timers, and delay animation frames. */
function shiftPageClock(offsetMs) {
  const SystemDate = Date;
  window.Date = class extends SystemDate {
    static now() {
      return SystemDate.now() + offsetMs;
    }

    constructor(...values) {
      super(...(values.length > 0 ? values : [Date.now()]));
    }
  };
}

/**
 * Opens `scenario` in the preview and returns the actions that tests drive it with. Find controls
 * through `t`, the app's own catalogue, so that the same steps work in each language.
 */
export async function openPreview(page, options = {}) {
  const { scenario = 'typical', language = 'en-GB', fontScale = 1 } = options;
  const consoleErrors = [];
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', error => consoleErrors.push(error.message));

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(shiftPageClock, START_TIME.getTime() - Date.now());
  await page.goto(`/?${new URLSearchParams({ scenario, language, fontScale })}`);
  await page.waitForFunction(() => window.phone);

  const { t } = createI18n(language);
  // The newest match is in the topmost sheet, if one is open.
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const getByText = text => page.getByText(text, { exact: true }).filter({ visible: true }).last();
  return {
    page,
    t,
    consoleErrors,
    getByRole,
    getByText,
    pressRole: (role, name) => getByRole(role, name).click(),
    pressButton: name => getByRole('button', name).click(),
    pressText: text => getByText(text).click(),
    longPressText: text => getByText(text).click({ delay: LONG_PRESS_MS }),
    waitForText: text => getByText(text).waitFor(),
    openTab: name => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click(),
    searchApps: query => getByRole('textbox', t('apps.search')).fill(query),
    chooseSystemOption: name =>
      page.getByTestId('system-page').getByRole('button', { name, exact: true }).click(),
  };
}
