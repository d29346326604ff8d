import { getAppTraffic } from '../../modules/usage/dataUsage';
import { WEEK_DAY_COUNT } from '../../modules/usage/screenTime';
import { combineUsageStates, type UsageState } from './UsageState';
import { useNetworkStats } from './useNetworkStats';

export interface AppTraffic {
  todayBytes: number;
  weekBytes: number;
  /** The figures include other apps of the same UID. */
  isShared: boolean;
}

/** Mobile and Wi-Fi together. It takes four slow reads, so it refreshes on resume only. */
export function useAppTraffic(packageName: string): UsageState<AppTraffic> {
  const options = { isPolling: false };
  const state = combineUsageStates([
    combineUsageStates([
      useNetworkStats('mobile', 1, options),
      useNetworkStats('wifi', 1, options),
    ]),
    combineUsageStates([
      useNetworkStats('mobile', WEEK_DAY_COUNT, options),
      useNetworkStats('wifi', WEEK_DAY_COUNT, options),
    ]),
  ]);
  if (state.status !== 'granted') {
    return state;
  }
  const [todayStats = [], weekStats = []] = state.value;
  const week = getAppTraffic(weekStats, packageName);
  const todayBytes = getAppTraffic(todayStats, packageName).totalBytes;
  return { ...state, value: { todayBytes, weekBytes: week.totalBytes, isShared: week.isShared } };
}
