import { createState, pressMessage, showTab } from './createState';

/** The state that the Dashboard reaches by pressing the text of each of `textKeys` in turn. */
function createDashboardState(name, scenario, ...textKeys) {
  return createState(name, scenario, showTab('Dashboard'), ...textKeys.map(pressMessage));
}

const UNUSED_CARD = 'unusedApps.title';
const PERMISSIONS_CARD = 'permissions.card.title';

export const INSIGHT_STATES = [
  createDashboardState('unused-apps', 'typical', UNUSED_CARD),
  createDashboardState('unused-apps-sheet', 'typical', UNUSED_CARD, 'unusedApps.noRecord'),
  createDashboardState('unused-apps-empty', 'all-apps-used', UNUSED_CARD),
  createDashboardState('unused-apps-denied', 'usage-denied', UNUSED_CARD),
  createDashboardState('unused-apps-failed', 'failing-device', UNUSED_CARD),
  createDashboardState('permission-types', 'typical', PERMISSIONS_CARD),
  createDashboardState('permission-types-loading', 'stalled-device', PERMISSIONS_CARD),
  createDashboardState(
    'permission-holders',
    'typical',
    PERMISSIONS_CARD,
    'permissions.types.location',
  ),
  createDashboardState(
    'permission-holders-denied',
    'usage-denied',
    PERMISSIONS_CARD,
    'permissions.types.files',
  ),
  createDashboardState(
    'permission-holders-empty',
    'no-grants',
    PERMISSIONS_CARD,
    'permissions.types.camera',
  ),
];
