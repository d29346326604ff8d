import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalDeviceData(_phone: FakePhone): Promise<void> {}

export const DEVICE_SCENARIOS: Scenario[] = [];
