import type { Unsubscribe } from './Unsubscribe';

/** The `content://` URIs that other apps hand to Kitscope through "Open with". */
export interface IncomingFiles {
  /** The URI that launched the activity, if any. */
  getLaunchUri(): Promise<string | null>;
  subscribe(listener: (uri: string) => void): Unsubscribe;
}
