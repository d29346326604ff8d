import type { PermissionType } from '../../modules/permissions/permissionTypes';
import type { IconName } from '../ui/Icon';

export const PERMISSION_TYPE_ICONS: Record<PermissionType, IconName> = {
  camera: 'camera-outline',
  microphone: 'microphone-outline',
  location: 'map-marker-outline',
  contacts: 'account-box-outline',
  messages: 'message-text-outline',
  phone: 'phone-outline',
  files: 'folder-outline',
};
