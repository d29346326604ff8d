import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalTransferData(_phone: FakePhone): Promise<void> {}

export const TRANSFER_SCENARIOS: Scenario[] = [];
