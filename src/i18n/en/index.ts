import { apps } from './apps';
import { backups } from './backups';
import { common } from './common';
import { dashboard } from './dashboard';
import { device } from './device';
import { install } from './install';
import { onboarding } from './onboarding';
import { permissions } from './permissions';
import { settings } from './settings';
import { sharing } from './sharing';
import { unusedApps } from './unusedApps';
import { updates } from './updates';
import { usage } from './usage';

export const en = {
  apps,
  backups,
  common,
  dashboard,
  device,
  install,
  onboarding,
  permissions,
  settings,
  sharing,
  unusedApps,
  updates,
  usage,
};
