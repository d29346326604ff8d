/** Android bills the traffic of uninstalled apps to this UID. */
export const REMOVED_UID = -4;
export const TETHERING_UID = -5;

/** `uid % UIDS_PER_PROFILE` is the ID within a profile; apps take the range below. */
export const UIDS_PER_PROFILE = 100_000;
export const FIRST_APP_UID = 10_000;
export const LAST_APP_UID = 19_999;
