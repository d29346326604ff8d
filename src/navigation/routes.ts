import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DeviceSection } from '../modules/device/deviceSections';
import type { PermissionType } from '../modules/permissions/permissionTypes';

export type TabParamList = {
  Apps: undefined;
  Updates: undefined;
  Backups: undefined;
  Dashboard: undefined;
};

/** Routes carry IDs, never objects. */
export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  AppDetail: { packageName: string };
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
  UnusedApps: undefined;
  PermissionTypes: undefined;
  PermissionHolders: { type: PermissionType };
  ScreenTime: undefined;
  /** `dayStart` is a local midnight in epoch milliseconds. */
  Sessions: { packageName: string; dayStart: number };
  DataUsage: undefined;
  DeviceInfo: { section: DeviceSection };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
