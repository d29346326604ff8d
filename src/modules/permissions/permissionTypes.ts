import type { PermissionHolder } from '../../services/bridge/packages';
import type { AppSummary } from '../apps/AppSummary';
import { PLATFORM_PREFIX } from './permissionNames';

const PLATFORM_NAMES_BY_TYPE = {
  camera: ['CAMERA'],
  microphone: ['RECORD_AUDIO'],
  location: ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'],
  contacts: ['READ_CONTACTS', 'WRITE_CONTACTS', 'GET_ACCOUNTS'],
  messages: ['READ_SMS', 'SEND_SMS', 'RECEIVE_SMS', 'RECEIVE_MMS', 'RECEIVE_WAP_PUSH'],
  phone: [
    'CALL_PHONE',
    'ANSWER_PHONE_CALLS',
    'READ_PHONE_STATE',
    'READ_PHONE_NUMBERS',
    'READ_CALL_LOG',
    'WRITE_CALL_LOG',
    'PROCESS_OUTGOING_CALLS',
    'USE_SIP',
  ],
  files: [
    'MANAGE_EXTERNAL_STORAGE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_AUDIO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
  ],
};

export type PermissionType = keyof typeof PLATFORM_NAMES_BY_TYPE;

export const PERMISSION_TYPES = Object.keys(PLATFORM_NAMES_BY_TYPE) as PermissionType[];

export function listPermissionNames(type: PermissionType): string[] {
  return PLATFORM_NAMES_BY_TYPE[type].map(platformName => PLATFORM_PREFIX + platformName);
}

export interface HoldingApp {
  app: AppSummary;
  /** The granted permissions of the type. */
  permissionNames: string[];
}

export interface HoldingApps {
  userApps: HoldingApp[];
  systemApps: HoldingApp[];
}

/** The `apps` that hold a permission of `type`, in their given order. */
export function listHoldingApps(
  type: PermissionType,
  holders: PermissionHolder[],
  apps: AppSummary[],
): HoldingApps {
  const typeNames = listPermissionNames(type);
  const grantedNames = new Map(holders.map(holder => [holder.packageName, holder.permissionNames]));
  const holdingApps = apps
    .map(app => ({
      app,
      permissionNames: typeNames.filter(name => grantedNames.get(app.packageName)?.includes(name)),
    }))
    .filter(({ permissionNames }) => permissionNames.length > 0);
  return {
    userApps: holdingApps.filter(({ app }) => !app.isSystem),
    systemApps: holdingApps.filter(({ app }) => app.isSystem),
  };
}
