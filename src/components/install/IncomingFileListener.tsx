import { useIncomingFiles } from '../../hooks/install/useIncomingFiles';

/**
 * Mounted once per activity, above the error boundary, so that recovering from an error does not
 * open the launch file again.
 */
export function IncomingFileListener() {
  useIncomingFiles();
  return null;
}
