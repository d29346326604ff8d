import type { FileBridge } from '../../services/bridge/files';
import { ProblemError } from './Problem';

/** Size + 10%. */
export function addSpaceMargin(sizeBytes: number): number {
  return sizeBytes + Math.ceil(sizeBytes / 10);
}

export async function requireFreeSpace(
  bridge: Pick<FileBridge, 'getFreeSpace'>,
  directoryPath: string,
  requiredBytes: number,
): Promise<void> {
  const missingBytes = requiredBytes - (await bridge.getFreeSpace(directoryPath));
  if (missingBytes > 0) {
    const message = `${directoryPath} lacks ${missingBytes} of ${requiredBytes} required bytes`;
    throw new ProblemError({ code: 'lowSpace', missingBytes }, message);
  }
}
