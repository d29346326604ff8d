import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalUpdateData(_phone: FakePhone): Promise<void> {}

export const UPDATE_SCENARIOS: Scenario[] = [];
