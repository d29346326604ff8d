import type {
  BookmarkingResponse,
  DocumentPickerOptions,
  DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../services/DocumentPicker';
import { FileError } from '../services/FileError';

/** Throws when a requested grant was not persisted, which the library reports only in a field. */
export function toPickedDocument(
  response: DocumentPickerResponse | (DocumentPickerResponse & BookmarkingResponse),
): PickedDocument {
  const { uri, name, size } = response;
  if ('bookmarkStatus' in response && response.bookmarkStatus === 'error') {
    throw new FileError('accessDenied', `No persisted grant for ${uri}: ${response.bookmarkError}`);
  }
  return { uri, name, sizeBytes: size };
}

// Providers report package bundles under arbitrary MIME types, so no call restricts the type.
async function pickDocuments(options: DocumentPickerOptions): Promise<PickedDocument[]> {
  const { errorCodes, isErrorWithCode, pick } = await import('@react-native-documents/picker');
  try {
    const documents = await pick(options);
    return documents.map(toPickedDocument);
  } catch (error) {
    const code = isErrorWithCode(error) ? error.code : null;
    // IN_PROGRESS rejects the second call of a double tap; the first call keeps the picker.
    if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) {
      return [];
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  pickDocument: async () => (await pickDocuments({ mode: 'open' }))[0] ?? null,
  pickPersistentDocuments: () =>
    pickDocuments({ mode: 'open', requestLongTermAccess: true, allowMultiSelection: true }),
  async releaseDocuments(uris) {
    const { releaseLongTermAccess } = await import('@react-native-documents/picker');
    await releaseLongTermAccess(uris);
  },
};
