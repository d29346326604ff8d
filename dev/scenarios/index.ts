import { createTypicalApps } from '../sampleData/createTypicalApps';
import { createFakePhone, type FakePhone } from '../standIns/createFakePhone';
import { APP_SCENARIOS } from './appScenarios';
import { DEVICE_SCENARIOS, setUpTypicalDeviceData } from './deviceScenarios';
import { INSIGHT_SCENARIOS } from './insightScenarios';
import { setUpTypicalTransferData, TRANSFER_SCENARIOS } from './transferScenarios';
import { setUpTypicalUpdateData, UPDATE_SCENARIOS } from './updateScenarios';
import { setUpTypicalUsageData, USAGE_SCENARIOS } from './usageScenarios';

export const DEFAULT_SCENARIO_ID = 'typical';

export const SCENARIO_GROUPS = {
  Apps: APP_SCENARIOS,
  Updates: UPDATE_SCENARIOS,
  'Sharing and backups': TRANSFER_SCENARIOS,
  Usage: USAGE_SCENARIOS,
  Device: DEVICE_SCENARIOS,
  Insights: INSIGHT_SCENARIOS,
};

const BRIDGE_LATENCY_MS = 60;

export async function createScenarioPhone(
  scenarioId: string,
  languageTag?: string,
): Promise<FakePhone> {
  const scenarios = Object.values(SCENARIO_GROUPS).flat();
  const scenario = scenarios.find(({ id }) => id === scenarioId);
  if (!scenario) {
    const knownIds = scenarios.map(({ id }) => id).join(', ');
    throw new Error(`Unknown scenario "${scenarioId}"; expected one of: ${knownIds}`);
  }

  const phone = createFakePhone();
  phone.system.state.locale.languageTag = languageTag ?? phone.system.state.locale.languageTag;
  createTypicalApps().forEach(phone.packages.installApp);
  phone.packages.state.defaultApps = {
    launcherPackageName: 'com.example.system.launcher.services',
    keyboardPackageName: 'com.example.system.keyboard.services',
  };
  await setUpTypicalUpdateData(phone);
  await setUpTypicalTransferData(phone);
  await setUpTypicalUsageData(phone);
  await setUpTypicalDeviceData(phone);
  await scenario.setUp?.(phone);
  phone.monitor.latencyMs = BRIDGE_LATENCY_MS;
  return phone;
}
