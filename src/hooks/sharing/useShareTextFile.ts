import { shareTextFile } from '../../modules/sharing/shareTextFile';
import { useTransferContext } from './useTransferContext';

/**
 * Returns a function that writes `text` to the cache as `fileName` and opens the system share sheet.
 * It resolves when that sheet has closed, and rejects when the write or the sheet fails.
 */
export function useShareTextFile() {
  const context = useTransferContext();
  return (fileName: string, mimeType: string, text: string): Promise<void> =>
    shareTextFile(context, { fileName, mimeType, text });
}
