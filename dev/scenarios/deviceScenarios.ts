import { createSparseHardware } from '../sampleData/createSparseHardware';
import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalDeviceData({ hardware }: FakePhone): Promise<void> {
  hardware.state.noiseFraction = 0.04;
}

export const DEVICE_SCENARIOS: Scenario[] = [
  {
    id: 'sparse-hardware',
    title: 'Hardware that exposes almost nothing',
    setUp({ hardware }) {
      Object.assign(hardware.state, createSparseHardware());
    },
  },
  {
    id: 'failing-battery',
    title: 'Failing battery source',
    setUp({ monitor }) {
      monitor.failingMethods.add('getBatteryStatus');
    },
  },
];
