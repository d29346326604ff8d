import type { InstallResult } from '../../services/bridge/install';

export type InstallFailureCode =
  | 'newerInstalled'
  | 'differentSigner'
  | 'conflict'
  | 'wrongProcessor'
  | 'needsNewerAndroid'
  | 'tooOld'
  | 'missingSplit'
  | 'incompatible'
  | 'noSpace'
  | 'damaged'
  | 'blocked'
  | 'playProtect'
  | 'developerBlocked'
  | 'developerCheckOffline'
  | 'vendorBlocked'
  | 'timeout'
  | 'cancelled'
  | 'installFailed';

const STATUS_SUCCESS = 0;
const VERIFICATION_REASON_NO_NETWORK = 1;

/** The message is more specific than the status, but is not a stable API. */
const CODES_BY_MESSAGE: [RegExp, InstallFailureCode][] = [
  [/INSTALL_FAILED_VERSION_DOWNGRADE/, 'newerInstalled'],
  [/INSTALL_FAILED_UPDATE_INCOMPATIBLE/, 'differentSigner'],
  [/INSTALL_FAILED_NO_MATCHING_ABIS/, 'wrongProcessor'],
  [/INSTALL_FAILED_OLDER_SDK/, 'needsNewerAndroid'],
  [/INSTALL_FAILED_DEPRECATED_SDK_VERSION/, 'tooOld'],
  [/INSTALL_FAILED_MISSING_SPLIT/, 'missingSplit'],
  [/INSTALL_FAILED_INSUFFICIENT_STORAGE/, 'noSpace'],
  [/INSTALL_FAILED_VERIFICATION_FAILURE/, 'playProtect'],
  [/INSTALL_FAILED_USER_RESTRICTED/, 'blocked'],
  [/INSTALL_FAILED_INTERNAL_ERROR: Permission Denied/, 'vendorBlocked'],
];

/** By `PackageInstaller.STATUS_FAILURE_…`. */
const CODES_BY_STATUS: Record<number, InstallFailureCode> = {
  2: 'blocked',
  3: 'cancelled',
  4: 'damaged',
  5: 'conflict',
  6: 'noSpace',
  7: 'incompatible',
  8: 'timeout',
};

/** Returns null when `result` is a success. */
export function getInstallFailure(result: InstallResult): InstallFailureCode | null {
  const { status, message, developerVerificationFailureReason: reason } = result;
  if (status === STATUS_SUCCESS) {
    return null;
  }
  if (reason !== null) {
    return reason === VERIFICATION_REASON_NO_NETWORK ? 'developerCheckOffline' : 'developerBlocked';
  }
  const codeFromMessage = CODES_BY_MESSAGE.find(([pattern]) => pattern.test(message ?? ''))?.[1];
  return codeFromMessage ?? CODES_BY_STATUS[status] ?? 'installFailed';
}
