import { openDashboard } from '../support/usageSteps';

async function showHardwareCards(preview) {
  await openDashboard(preview);
  await preview.page.getByTestId('card-cpu').evaluate(card => {
    card.scrollIntoView({ block: 'center' });
  });
}

/** Opens Device Info through the Dashboard card of `section`. */
export async function openHardwareCard(preview, section) {
  await openDashboard(preview);
  await preview.page.getByTestId(`card-${section}`).click();
}

async function openSection(preview, section) {
  await openHardwareCard(preview, 'system');
  await preview.pressRole('radio', preview.t(`device.sections.${section}`));
}

async function openSensor(preview, kind) {
  await openSection(preview, 'sensors');
  await preview.pressText(preview.t(`device.sensors.kinds.${kind}`));
}

async function searchReport(preview, query) {
  await openHardwareCard(preview, 'system');
  await preview.getByRole('textbox', preview.t('device.search.label')).fill(query);
}

function createSectionState(name, section, scenario) {
  return { name, scenario, open: preview => openSection(preview, section) };
}

export const DEVICE_STATES = [
  { name: 'dashboard', open: openDashboard },
  { name: 'dashboard-hardware', open: showHardwareCards },
  { name: 'dashboard-loading', scenario: 'stalled-device', open: showHardwareCards },
  { name: 'dashboard-failed', scenario: 'failing-device', open: showHardwareCards },
  { name: 'dashboard-failing-source', scenario: 'failing-battery', open: showHardwareCards },
  { name: 'dashboard-sparse', scenario: 'sparse-hardware', open: showHardwareCards },
  ...['system', 'cpu', 'gpu', 'display', 'battery', 'cameras', 'sensors'].map(section =>
    createSectionState(`device-${section}`, section),
  ),
  createSectionState('device-loading', 'memory', 'stalled-device'),
  createSectionState('device-failing-source', 'battery', 'failing-battery'),
  createSectionState('device-sparse', 'battery', 'sparse-hardware'),
  {
    name: 'device-copied',
    async open(preview) {
      await openHardwareCard(preview, 'system');
      await preview.longPressText(preview.t('device.system.buildId'));
    },
  },
  { name: 'device-search', open: preview => searchReport(preview, 'hz') },
  { name: 'device-no-results', open: preview => searchReport(preview, 'zzz') },
  { name: 'device-sensor-axes', open: preview => openSensor(preview, 'accelerometer') },
  { name: 'device-sensor-scalar', open: preview => openSensor(preview, 'light') },
  { name: 'device-sensor-refused', open: preview => openSensor(preview, 'stepCounter') },
  { name: 'device-sensor-one-shot', open: preview => openSensor(preview, 'significantMotion') },
];
