import type { ReportGroup } from '../../../modules/device/deviceReport';
import type { Capacity, Memory } from '../../../modules/device/parseCapacity';
import type { HardwareFormatters } from '../useHardwareFormatters';

export function describeMemory(memory: Memory, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatMemoryBytes, formatStorageBytes } = formatters;
  const rows = [
    {
      label: t('device.memory.used'),
      value: formatMemoryBytes(memory.usedBytes),
      fraction: memory.usedFraction,
    },
    { label: t('device.memory.available'), value: formatMemoryBytes(memory.freeBytes) },
    { label: t('device.memory.total'), value: formatMemoryBytes(memory.totalBytes) },
    { label: t('device.memory.installed'), value: formatStorageBytes(memory.marketedBytes) },
  ];
  return [{ rows }];
}

export function describeStorage(storage: Capacity, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatStorageBytes } = formatters;
  const rows = [
    {
      label: t('device.storage.used'),
      value: formatStorageBytes(storage.usedBytes),
      fraction: storage.usedFraction,
    },
    { label: t('device.storage.free'), value: formatStorageBytes(storage.freeBytes) },
    { label: t('device.storage.total'), value: formatStorageBytes(storage.totalBytes) },
  ];
  return [{ rows }];
}
