import type { AppSummary } from '../apps/AppSummary';
import type { ImportOutcome } from '../backups/importBackups';
import type { Outcome, Problem } from './Problem';
import type { ShareItem, ShareMode } from './ShareItem';

export interface Progress {
  /** The item in progress; null while an earlier file operation finishes. */
  label: string | null;
  itemIndex: number;
  itemCount: number;
  doneBytes: number;
  totalBytes: number;
}

export interface ShareChoice {
  mode: ShareMode;
  includesKitscope: boolean;
}

/** The steps of the share, backup and import flows. */
export type TransferStep =
  | {
      name: 'shareReview';
      items: ShareItem[];
      leftOut: Outcome[];
      /** Set when the receiver needs an installer for a bundle. */
      kitscopeItem: ShareItem | null;
      onSend(choice: ShareChoice): void;
    }
  | { name: 'shareIncomplete'; outcomes: Outcome[]; onContinue(): void }
  | {
      name: 'replaceQuestion';
      apps: AppSummary[];
      /** Those of `apps` whose only backup files of this version are corrupted. */
      corruptedApps: AppSummary[];
      hasOtherApps: boolean;
      onAnswer(shouldReplace: boolean): void;
    }
  | { name: 'progress'; operation: 'share' | 'backUp' | 'import'; progress: Progress }
  | { name: 'backupSummary'; outcomes: Outcome[] }
  | { name: 'importSummary'; outcomes: ImportOutcome[] }
  | { name: 'failed'; problem: Problem };
