import { Linking } from 'react-native';
import type { IncomingFiles } from '../services/IncomingFiles';

// An explicit intent bypasses the manifest's filter, and a `file://` URI could name a private file.
function isContentUri(uri: string | null | undefined): uri is string {
  return uri?.startsWith('content://') ?? false;
}

export const incomingFiles: IncomingFiles = {
  async getLaunchUri() {
    const uri = await Linking.getInitialURL();
    return isContentUri(uri) ? uri : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (isContentUri(url)) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
