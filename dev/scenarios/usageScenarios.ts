import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalUsageData(_phone: FakePhone): Promise<void> {}

export const USAGE_SCENARIOS: Scenario[] = [];
