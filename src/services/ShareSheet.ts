/** Android never reports delivery. Both methods also resolve when the user dismisses the sheet. */
export interface ShareSheet {
  /** Every path must be below the cache directory. */
  shareFiles(paths: string[], mimeType: string): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
}
