import type { MemoryStatus, StorageStatus } from '../../services/bridge/hardware';
import { getFraction, parsePositive } from './exposedValues';

const GIBIBYTE = 2 ** 30;
const TEBIBYTE = 2 ** 40;

export type Capacity = ReturnType<typeof createCapacity>;
export type Memory = ReturnType<typeof parseMemory>;

function createCapacity(totalBytes: number | null, reportedFreeBytes: number | null) {
  const freeBytes = reportedFreeBytes !== null && reportedFreeBytes >= 0 ? reportedFreeBytes : null;
  const usedBytes =
    totalBytes === null || freeBytes === null ? null : Math.max(totalBytes - freeBytes, 0);
  return { totalBytes, freeBytes, usedBytes, usedFraction: getFraction(usedBytes, totalBytes) };
}

/**
 * Media are sold in powers of two of decimal gigabytes or terabytes. Devices report that figure,
 * its binary counterpart, or a little less.
 */
function getMarketedStorageBytes(reportedBytes: number): number {
  let gigabytes = 1;
  while (gigabytes * GIBIBYTE < reportedBytes) {
    gigabytes *= 2;
  }
  const terabytes = (gigabytes * GIBIBYTE) / TEBIBYTE;
  return terabytes >= 1 ? terabytes * 1e12 : gigabytes * 1e9;
}

export function parseStorage(status: StorageStatus): Capacity {
  const reportedBytes = parsePositive(status.totalBytes);
  return createCapacity(reportedBytes && getMarketedStorageBytes(reportedBytes), status.freeBytes);
}

export function parseMemory(status: MemoryStatus) {
  const advertisedBytes = parsePositive(status.advertisedBytes);
  const isBinary = advertisedBytes !== null && advertisedBytes % GIBIBYTE === 0;
  return {
    ...createCapacity(parsePositive(status.totalBytes), status.availableBytes),
    /** The retail figure, in which 8 GiB is "8 GB". */
    marketedBytes: isBinary ? (advertisedBytes / GIBIBYTE) * 1e9 : advertisedBytes,
  };
}
