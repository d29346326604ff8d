import type { PickedDocument } from '../../services/DocumentPicker';
import { getVersionLabel } from '../apps/AppSummary';
import type { Flow } from '../sharing/Flow';
import { type Outcome, ProblemError, toProblem } from '../sharing/Problem';
import { runBatch } from '../sharing/runBatch';
import type { TransferContext } from '../sharing/TransferContext';
import type { TransferStep } from '../sharing/TransferStep';
import { adoptBackupFile, type Adoption } from './adoptBackupFile';
import { releaseUnusedGrants } from './backupRecords';

export interface ImportOutcome extends Outcome {
  /** Undefined after a problem. */
  result?: Adoption['result'];
}

export function throwPickerProblem(error: unknown): never {
  const isGrantRefused = toProblem(error).code === 'accessDenied';
  throw new ProblemError(
    { code: isGrantRefused ? 'grantRefused' : 'pickerFailed' },
    `The document picker rejected: ${error}`,
  );
}

async function importDocuments(
  context: TransferContext,
  flow: Flow<TransferStep>,
  documents: PickedDocument[],
): Promise<ImportOutcome[]> {
  const items = documents.map(({ uri, name, sizeBytes }) => ({
    label: name ?? uri,
    sizeBytes: sizeBytes ?? 0,
    file: { location: uri, name: name ?? '', sizeBytes },
  }));
  const adoptions: Adoption[] = [];
  const outcomes = await runBatch(context, flow, {
    operation: 'import',
    items,
    async processItem(item) {
      adoptions[items.indexOf(item)] = await adoptBackupFile(context, item.file);
    },
  });
  return outcomes.map((outcome, index) => {
    const { backup, result } = adoptions[index] ?? {};
    return backup
      ? { label: `${backup.label} ${getVersionLabel(backup)}`, problem: null, result }
      : outcome;
  });
}

/** Lists the picked files where they are, and keeps a grant only for those that it lists. */
export async function runImportFlow(context: TransferContext, flow: Flow<TransferStep>) {
  const documents = await context.documentPicker
    .pickPersistentDocuments()
    .catch(throwPickerProblem);
  if (documents.length === 0) {
    flow.close();
    return;
  }
  try {
    const outcomes = await importDocuments(context, flow, documents);
    flow.showStep({ name: 'importSummary', outcomes });
  } finally {
    const uris = documents.map(document => document.uri);
    await releaseUnusedGrants(context, uris);
  }
}
