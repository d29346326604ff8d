import type { ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../services/ShareSheet';
import { toFileUri } from './toFileUri';

async function openShareSheet(options: ShareOptions): Promise<void> {
  const { default: Share } = await import('react-native-share');
  await Share.open({ ...options, failOnCancel: false });
}

/** `url` sends `ACTION_SEND`, which more apps accept than the `ACTION_SEND_MULTIPLE` of `urls`. */
export function toFileShareOptions(paths: string[], mimeType: string): ShareOptions {
  const urls = paths.map(toFileUri);
  return urls.length === 1 ? { url: urls[0], type: mimeType } : { urls, type: mimeType };
}

export const shareSheet: ShareSheet = {
  shareFiles: (paths, mimeType) => openShareSheet(toFileShareOptions(paths, mimeType)),
  shareText: (title, text) => openShareSheet({ title, subject: title, message: text }),
};
