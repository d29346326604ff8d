export interface PickedDocument {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Picks one document, readable until the process ends. Resolves to null on cancel. */
  pickDocument(): Promise<PickedDocument | null>;
  /**
   * Picks documents with persisted read and write grants. Resolves to an empty array on cancel, and
   * rejects with a `FileError` when a grant cannot be persisted.
   */
  pickPersistentDocuments(): Promise<PickedDocument[]>;
  /** Releases the persisted grants of `uris`; Android limits their number. */
  releaseDocuments(uris: string[]): Promise<void>;
}
