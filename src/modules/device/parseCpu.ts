import type { CpuCore, CpuInfo } from '../../services/bridge/hardware';
import { getFraction, listExposed, parsePositive, parseText } from './exposedValues';

export type Cpu = ReturnType<typeof parseCpu>;

interface Core {
  minKhz: number | null;
  maxKhz: number | null;
  currentKhz: number | null;
  /** `currentKhz` as a fraction of `maxKhz`. */
  speedFraction: number | null;
}

export interface Cluster {
  coreCount: number;
  minKhz: number | null;
  maxKhz: number;
}

function parseCore(core: CpuCore, frequencyKhz: number | null | undefined): Core {
  const maxKhz = parsePositive(core.maxFrequencyKhz);
  const currentKhz = parsePositive(frequencyKhz);
  return {
    minKhz: parsePositive(core.minFrequencyKhz),
    maxKhz,
    currentKhz,
    speedFraction: getFraction(currentKhz, maxKhz),
  };
}

/** Groups cores by maximum frequency, slowest first. A core without one is in no cluster. */
function listClusters(cores: Core[]): Cluster[] {
  return listExposed(cores.map(core => core.maxKhz))
    .sort((left, right) => left - right)
    .map(maxKhz => {
      const members = cores.filter(core => core.maxKhz === maxKhz);
      const minKhz = listExposed(members.map(core => core.minKhz))[0] ?? null;
      return { coreCount: members.length, minKhz, maxKhz };
    });
}

export function parseCpu(info: CpuInfo, frequenciesKhz: (number | null)[]) {
  const cores = info.cores.map((core, index) => parseCore(core, frequenciesKhz[index]));
  return {
    socModel: parseText(info.socModel) ?? parseText(info.hardware),
    socManufacturer: parseText(info.socManufacturer),
    /** The preferred ABI comes first. */
    abis: listExposed(info.supportedAbis.map(parseText)),
    governors: listExposed(info.cores.map(core => parseText(core.governor))),
    cores,
    clusters: listClusters(cores),
    /** The current frequency of the fastest readable core. */
    peakKhz: parsePositive(Math.max(...listExposed(cores.map(core => core.currentKhz)))),
  };
}
