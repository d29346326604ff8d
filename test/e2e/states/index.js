import { APP_STATES } from './appStates';
import { DEVICE_STATES } from './deviceStates';
import { INSIGHT_STATES } from './insightStates';
import { SETTINGS_STATES } from './settingsStates';
import { TRANSFER_STATES } from './transferStates';
import { UPDATE_STATES } from './updateStates';
import { USAGE_STATES } from './usageStates';

/**
 * Every screen and state, as `{ name, scenario, open(preview) }`. The screenshots and the
 * accessibility check both walk this list.
 */
export const STATES = [
  ...APP_STATES,
  ...SETTINGS_STATES,
  ...UPDATE_STATES,
  ...TRANSFER_STATES,
  ...USAGE_STATES,
  ...DEVICE_STATES,
  ...INSIGHT_STATES,
];
