import type { UsageEvent } from '../../services/bridge/usage';
import type { Interval } from './mergeIntervals';

export interface ForegroundInterval extends Interval {
  packageName: string;
}

/** Android exposes no instance IDs, so all instances of one activity class share this state. */
interface ActivityState {
  packageName: string;
  className: string | null;
  /** Null while the activity is not in the foreground. */
  resumedAt: number | null;
  /** The number of `paused` events whose `stopped` has not arrived. */
  pendingStopCount: number;
}

/** The foreground intervals of each activity. One that is still open ends at `openEnd`. */
export function pairActivityEvents(
  events: readonly UsageEvent[],
  openEnd: number,
): ForegroundInterval[] {
  const intervals: ForegroundInterval[] = [];
  // The activities seen since the screen was last off. An app has few, so a list serves.
  const activitiesByApp = new Map<string, ActivityState[]>();

  function getActivity({ packageName, className }: UsageEvent): ActivityState {
    const activities = activitiesByApp.get(packageName) ?? [];
    let activity = activities.find(candidate => candidate.className === className);
    if (!activity) {
      activity = { packageName, className, resumedAt: null, pendingStopCount: 0 };
      activitiesByApp.set(packageName, [...activities, activity]);
    }
    return activity;
  }

  function closeActivity(activity: ActivityState, end: number): void {
    const { packageName, resumedAt } = activity;
    if (resumedAt !== null && resumedAt <= end) {
      intervals.push({ packageName, start: resumedAt, end });
    }
    activity.resumedAt = null;
  }

  function closeAllActivities(end: number): void {
    activitiesByApp.forEach(activities => activities.forEach(item => closeActivity(item, end)));
    activitiesByApp.clear();
  }

  function pauseActivity(activity: ActivityState, time: number): void {
    closeActivity(activity, time);
    activity.pendingStopCount++;
  }

  function stopActivity(activity: ActivityState, time: number): void {
    // The previous instance of a class stops after the next instance has resumed.
    const isPreviousInstance = activity.resumedAt !== null && activity.pendingStopCount > 0;
    if (isPreviousInstance) {
      activity.pendingStopCount--;
    } else {
      closeActivity(activity, time);
      // An instance can pause many times, as under a dialog, but it stops once.
      activity.pendingStopCount = 0;
    }
  }

  for (const event of [...events].sort((left, right) => left.timestamp - right.timestamp)) {
    switch (event.type) {
      case 'resumed':
        getActivity(event).resumedAt ??= event.timestamp;
        break;
      case 'paused':
        pauseActivity(getActivity(event), event.timestamp);
        break;
      case 'stopped':
        stopActivity(getActivity(event), event.timestamp);
        break;
      case 'screenOff':
      case 'shutdown':
        closeAllActivities(event.timestamp);
        break;
      case 'startup':
        // The device lost power without a `shutdown`, so the end of what is open is unknown.
        activitiesByApp.clear();
        break;
    }
  }
  closeAllActivities(openEnd);
  return intervals;
}
