import type { ShareOptions } from 'react-native-share';
import type { AppLifecycle } from '../services/AppLifecycle';
import type { ShareSheet } from '../services/ShareSheet';
import { toFileUri } from './toFileUri';

/**
 * Settles with `shareResult` or on the return to the foreground. react-native-share leaves its
 * promise pending when the target sets a custom result code or when a second sheet opens.
 */
export function waitUntilSheetCloses(
  shareResult: Promise<unknown>,
  appLifecycle: AppLifecycle,
): Promise<void> {
  let unsubscribe = () => {};
  return new Promise<void>((resolve, reject) => {
    unsubscribe = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        resolve();
      }
    });
    shareResult.then(() => resolve(), reject);
  }).finally(() => unsubscribe());
}

/** `url` sends `ACTION_SEND`, which more apps accept than the `ACTION_SEND_MULTIPLE` of `urls`. */
export function toFileShareOptions(paths: string[], mimeType: string): ShareOptions {
  const urls = paths.map(toFileUri);
  return urls.length === 1 ? { url: urls[0], type: mimeType } : { urls, type: mimeType };
}

export function createShareSheet(appLifecycle: AppLifecycle): ShareSheet {
  async function openShareSheet(options: ShareOptions): Promise<void> {
    const { default: Share } = await import('react-native-share');
    await waitUntilSheetCloses(Share.open({ ...options, failOnCancel: false }), appLifecycle);
  }

  return {
    shareFiles: (paths, mimeType) => openShareSheet(toFileShareOptions(paths, mimeType)),
    shareText: (title, text) => openShareSheet({ title, subject: title, message: text }),
  };
}
