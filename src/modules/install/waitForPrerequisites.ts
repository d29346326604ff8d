import { getVersionLabel } from '../apps/AppSummary';
import { throwIfAborted, waitForEvent } from '../sharing/Flow';
import { ProblemError } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import type { InstallFlow, InstallRequest, InstallStep, InstallSubject } from './InstallStep';

/** Calls `listener` when the user returns to the app or a package changes. */
function subscribeToChanges({ appLifecycle, deviceBridge }: TransferContext, listener: () => void) {
  const subscriptions = [
    appLifecycle.subscribe(isForeground => isForeground && listener()),
    deviceBridge.subscribeToPackageChanges(listener),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/**
 * Leads the user to grant the install permission and then to uninstall a newer version, in this
 * order so that nobody erases an app and then refuses the permission. Saves `request` before it
 * opens a system page. Resolves to whether it had to wait.
 */
export async function waitForPrerequisites(
  context: TransferContext,
  flow: InstallFlow,
  subject: InstallSubject,
  request: InstallRequest,
): Promise<boolean> {
  const { deviceBridge, pendingInstall } = context;
  const { packageName, versionCode } = subject;
  let hasChanged = false;
  let isSkipped = false;
  let wakeUp = () => {};

  async function findBlockingStep(): Promise<InstallStep | null> {
    const leaveFor = (openPage: () => Promise<void>) => async () => {
      pendingInstall.save(request);
      await openPage();
    };
    if (!(await deviceBridge.canInstallPackages())) {
      const onOpenSettings = leaveFor(() => deviceBridge.openInstallPermissionSettings());
      return { name: 'permission', subject, onOpenSettings };
    }
    const [installedApp] = await deviceBridge.readPackages([packageName]);
    if (!installedApp || installedApp.versionCode <= versionCode) {
      return null;
    }
    return {
      name: 'downgrade',
      subject,
      installedVersion: getVersionLabel(installedApp),
      onOpenSettings: leaveFor(() => deviceBridge.openAppSettings(packageName)),
      onSkip() {
        isSkipped = true;
        wakeUp();
      },
    };
  }

  // Subscribed throughout, so that a change during `findBlockingStep` is not missed.
  const unsubscribe = subscribeToChanges(context, () => {
    hasChanged = true;
    wakeUp();
  });
  try {
    for (let hasWaited = false; !isSkipped; hasWaited = true) {
      hasChanged = false;
      const step = await findBlockingStep();
      throwIfAborted(flow.signal);
      if (!step) {
        return hasWaited;
      }
      flow.showStep(step);
      if (!hasChanged) {
        await waitForEvent(flow.signal, emit => {
          wakeUp = emit;
        });
      }
    }
  } finally {
    unsubscribe();
    pendingInstall.clear();
  }
  throw new ProblemError({ code: 'newerInstalled' }, `A newer ${packageName} is installed`);
}
