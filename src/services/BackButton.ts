import type { Unsubscribe } from './Unsubscribe';

/** Android's Back button and gesture. */
export interface BackButton {
  /** While subscribed, the newest listener receives Back in place of the navigator. */
  subscribe(listener: () => void): Unsubscribe;
}
