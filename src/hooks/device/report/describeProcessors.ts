import type { ReportGroup, ReportRow } from '../../../modules/device/deviceReport';
import type { Cpu } from '../../../modules/device/parseCpu';
import type { Gpu } from '../../../modules/device/parseGpu';
import { type HardwareFormatters, joinParts } from '../useHardwareFormatters';

function describeClusters(cpu: Cpu, { t, formatFrequency }: HardwareFormatters): ReportRow[] {
  if (cpu.clusters.length === 0) {
    return [{ label: t('device.cpu.clusters'), value: null }];
  }
  return cpu.clusters.map(({ coreCount, minKhz, maxKhz }, index) => ({
    label: t('device.cpu.cluster', { number: index + 1, count: coreCount }),
    value: joinParts([formatFrequency(minKhz), formatFrequency(maxKhz)], ' – '),
  }));
}

export function describeCpu(cpu: Cpu, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatFrequency, formatQuantity } = formatters;
  const rows = [
    { label: t('device.cpu.soc'), value: cpu.socModel },
    { label: t('device.manufacturer'), value: cpu.socManufacturer },
    { label: t('device.cpu.cores'), value: formatQuantity(cpu.cores.length || null, null) },
    ...describeClusters(cpu, formatters),
    { label: t('device.cpu.architecture'), value: cpu.abis[0] ?? null },
    { label: t('device.cpu.abis'), value: joinParts(cpu.abis, ', ') },
    { label: t('device.cpu.governor'), value: joinParts(cpu.governors, ', ') },
  ];
  const coreRows = cpu.cores.map((core, index) => ({
    label: t('device.cpu.core', { number: index + 1 }),
    value: formatFrequency(core.currentKhz),
    // A core that goes offline keeps its empty meter, so that the rows below do not move.
    fraction: cpu.peakKhz === null ? null : (core.speedFraction ?? 0),
  }));
  return coreRows.length > 0
    ? [{ rows }, { title: t('device.cpu.liveFrequency'), rows: coreRows }]
    : [{ rows }];
}

export function describeGpu(gpu: Gpu, { t }: HardwareFormatters): ReportGroup[] {
  const rows = [
    { label: t('device.gpu.renderer'), value: gpu.renderer },
    { label: t('device.vendor'), value: gpu.vendor },
    { label: t('device.gpu.openGl'), value: gpu.openGlVersion },
    { label: t('device.gpu.vulkan'), value: gpu.vulkanVersion },
    { label: t('device.gpu.driver'), value: gpu.driver },
  ];
  return [{ rows }];
}
