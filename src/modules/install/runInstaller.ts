import { waitForEvent } from '../sharing/Flow';
import { type Problem, ProblemError, toProblem } from '../sharing/Problem';
import type { TransferContext } from '../sharing/TransferContext';
import { getInstallFailure } from './getInstallFailure';
import type { PackageFile } from './inspectPackageFile';
import type { InstallFlow, InstallSubject } from './InstallStep';

/** How long after the user's return the progress bar shows without a status from Android. */
export const STATUS_TIMEOUT_MS = 8000;

type InstallSource = Pick<PackageFile, 'path' | 'entryNames'>;
type AttemptResult = Problem | 'installed' | 'retry';

/**
 * Android may send no status after its dialog is dismissed, and a slow install looks the same. So
 * the timeout only replaces the progress bar with a choice, and a late status still counts.
 */
async function runAttempt(
  { appLifecycle, deviceBridge }: TransferContext,
  flow: InstallFlow,
  subject: InstallSubject,
  { path, entryNames }: InstallSource,
): Promise<AttemptResult> {
  const readInstalledApp = async () => (await deviceBridge.readPackages([subject.packageName]))[0];
  flow.showStep({ name: 'installing', subject });
  const previousApp = await readInstalledApp();

  return waitForEvent<AttemptResult>(flow.signal, settle => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isOpen = true;

    async function handleTimeout(): Promise<void> {
      const app = await readInstalledApp().catch(() => undefined);
      if (app?.versionCode === subject.versionCode && app.updatedAt !== previousApp?.updatedAt) {
        settle('installed');
      } else if (isOpen) {
        const onSkip = () => settle({ code: 'cancelled' });
        flow.showStep({ name: 'unanswered', subject, onRetry: () => settle('retry'), onSkip });
      }
    }

    const unsubscribe = appLifecycle.subscribe(isForeground => {
      clearTimeout(timer);
      timer = isForeground ? setTimeout(handleTimeout, STATUS_TIMEOUT_MS) : undefined;
    });
    deviceBridge
      .installPackage(path, entryNames)
      .then(getInstallFailure)
      .then(code => settle(code ? { code } : 'installed'))
      .catch(error => settle(toProblem(error)));

    return () => {
      isOpen = false;
      clearTimeout(timer);
      unsubscribe();
      void deviceBridge.cancelInstall().catch(() => {});
    };
  });
}

/** Installs the base and the splits in one session. Rejects with the cause of a failure. */
export async function runInstaller(
  context: TransferContext,
  flow: InstallFlow,
  subject: InstallSubject,
  source: InstallSource,
): Promise<void> {
  const result = await runAttempt(context, flow, subject, source);
  if (result === 'retry') {
    return runInstaller(context, flow, subject, source);
  }
  if (result !== 'installed') {
    throw new ProblemError(result, `Installing ${subject.packageName} failed: ${result.code}`);
  }
}
