import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DeviceSection } from '../modules/device/deviceSections';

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
