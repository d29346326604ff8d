import { getDayStart } from '../../src/modules/usage/localDays';
import { discardEventsBefore, recordTypicalUsage } from '../sampleData/recordTypicalUsage';
import type { FakePhone } from '../standIns/createFakePhone';
import type { Scenario } from './Scenario';

export async function setUpTypicalUsageData(phone: FakePhone): Promise<void> {
  recordTypicalUsage(phone.usage, Date.now());
}

export const USAGE_SCENARIOS: Scenario[] = [
  {
    id: 'usage-denied',
    title: 'Usage access denied',
    setUp({ usage }) {
      usage.state.hasAccess = false;
    },
  },
  {
    id: 'no-sim',
    title: 'No SIM',
    setUp({ usage }) {
      usage.state.hasSim = false;
    },
  },
  {
    id: 'short-retention',
    title: 'Android keeps 4 days of screen time',
    setUp({ usage }) {
      discardEventsBefore(usage, new Date(getDayStart(Date.now(), -3)).setHours(14));
    },
  },
  {
    id: 'no-usage',
    title: 'No screen time or data recorded',
    setUp({ usage }) {
      usage.state.events = [];
      usage.clearTraffic();
    },
  },
];
