import type { PackageFileInfo } from '../../services/bridge/install';
import type { Flow } from '../sharing/Flow';
import type { Outcome, Problem } from '../sharing/Problem';
import type { PackageFile } from './inspectPackageFile';

/** The app that a step is about, and its position in a batch. */
export interface InstallSubject extends PackageFileInfo {
  sizeBytes: number;
  position?: { itemIndex: number; itemCount: number };
}

/** The steps of the restore and receive flows. */
export type InstallStep =
  | { name: 'reading' }
  | { name: 'confirm'; subject: InstallSubject; installedVersion: string | null; onInstall(): void }
  | { name: 'verifying'; subject: InstallSubject }
  | { name: 'installing'; subject: InstallSubject }
  | { name: 'permission'; subject: InstallSubject; onOpenSettings(): Promise<void> }
  | {
      name: 'downgrade';
      subject: InstallSubject;
      installedVersion: string;
      onOpenSettings(): Promise<void>;
      onSkip(): void;
    }
  | { name: 'unanswered'; subject: InstallSubject; onRetry(): void; onSkip(): void }
  | { name: 'summary'; operation: 'restore' | 'install'; outcomes: Outcome[] }
  | { name: 'failed'; problem: Problem };

/** Whether closing the sheet at `step` abandons an install that the user has asked for. */
export function isInstallInProgress(step: InstallStep | null): boolean {
  return step !== null && !['reading', 'confirm', 'summary', 'failed'].includes(step.name);
}

export type InstallFlow = Flow<InstallStep>;

/** What remains to be installed while the user is in Android's settings. */
export type InstallRequest =
  | { kind: 'backups'; backupIds: number[] }
  | { kind: 'file'; file: PackageFile; directoryPath: string };

/** Outlives the process, which Android 11 kills when the user grants the install permission. */
export interface PendingInstall {
  save(request: InstallRequest): void;
  clear(): void;
  /** Removes the saved request and returns it, unless it has expired. */
  take(): InstallRequest | null;
}
