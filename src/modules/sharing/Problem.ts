import { FileError, type FileErrorCode } from '../../services/FileError';
import type { InstallFailureCode } from '../install/getInstallFailure';

export type ProblemCode =
  | InstallFailureCode
  // The installed app
  | 'notInstalled'
  | 'unreadable'
  | 'archived'
  | 'updatedMeanwhile'
  // Storage
  | 'lowSpace'
  | 'fileMissing'
  | 'accessDenied'
  | 'corrupted'
  | 'unexpected'
  // A received or imported file
  | 'notPackage'
  | 'encrypted'
  | 'tooManyEntries'
  | 'variants'
  | 'needsObb'
  | 'noBaseApk'
  | 'multipleApps'
  // The system's sheets
  | 'shareSheetFailed'
  | 'pickerFailed'
  | 'grantRefused';

/** The cause of a failed share, backup, import or install, which the catalogue explains. */
export interface Problem {
  code: ProblemCode;
  /** For `lowSpace`. */
  missingBytes?: number;
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem, message: string) {
    super(message);
    this.name = 'ProblemError';
    this.problem = problem;
  }
}

const CODES_BY_FILE_ERROR: Record<FileErrorCode, ProblemCode> = {
  notFound: 'fileMissing',
  accessDenied: 'accessDenied',
  noSpace: 'noSpace',
  damaged: 'damaged',
  exists: 'unexpected',
  io: 'unexpected',
};

export function toProblem(error: unknown): Problem {
  if (error instanceof ProblemError) {
    return error.problem;
  }
  return { code: error instanceof FileError ? CODES_BY_FILE_ERROR[error.code] : 'unexpected' };
}

/** The result of one item of a batch. */
export interface Outcome {
  label: string;
  /** Null on success. */
  problem: Problem | null;
}

export async function captureOutcome(label: string, task: Promise<unknown>): Promise<Outcome> {
  return { label, problem: await task.then(() => null, toProblem) };
}
