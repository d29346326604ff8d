export interface StoreListing {
  status: 'found' | 'varies' | 'missing';
  version: string | null;
  /** When the listing last changed, in epoch milliseconds. */
  updatedAt: number | null;
  /** Plain text. */
  releaseNotes: string | null;
}

export type StoreLookupErrorKind = 'timeout' | 'network' | 'throttled' | 'unreadable';

export class StoreLookupError extends Error {
  readonly kind: StoreLookupErrorKind;

  constructor(kind: StoreLookupErrorKind, message: string) {
    super(message);
    this.name = 'StoreLookupError';
    this.kind = kind;
  }
}

export interface StoreVersionSource {
  /** Makes one request. Rejects with a `StoreLookupError`. */
  lookup(packageName: string, options?: { signal?: AbortSignal }): Promise<StoreListing>;
}
