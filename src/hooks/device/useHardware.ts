import { type QueryClient, useQuery } from '@tanstack/react-query';
import { parseBattery } from '../../modules/device/parseBattery';
import { parseBuild } from '../../modules/device/parseBuild';
import { parseCameras } from '../../modules/device/parseCameras';
import { parseMemory, parseStorage } from '../../modules/device/parseCapacity';
import { parseCpu } from '../../modules/device/parseCpu';
import { parseDisplay } from '../../modules/device/parseDisplay';
import { parseGpu } from '../../modules/device/parseGpu';
import { parseSensor } from '../../modules/device/parseSensors';
import type { DeviceSection } from '../../modules/device/deviceSections';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { usePollingInterval } from '../ui/usePollingInterval';

/** The other sections are read on mount, on resume and on refresh. */
const POLLING_INTERVALS_MS: Partial<Record<DeviceSection, number>> = {
  cpu: 1_000,
  memory: 3_000,
  battery: 5_000,
  storage: 10_000,
};
const NO_POLLING = 0;
const CPU_INFO_STALE_TIME_MS = 60_000;

/** One query per section, so that a failing source affects nothing else. */
function useHardwareQuery<Data>(
  section: DeviceSection,
  readData: (services: Services, client: QueryClient) => Promise<Data>,
) {
  const services = useServices();
  const intervalMs = usePollingInterval(POLLING_INTERVALS_MS[section] ?? NO_POLLING);
  return useQuery({
    queryKey: ['hardware', section],
    queryFn: ({ client }) => readData(services, client),
    // Polling a failing source would alternate its error with its skeleton.
    refetchInterval: query => (query.state.status === 'error' ? false : intervalMs),
  });
}

export function useBuild() {
  return useHardwareQuery('system', ({ systemInfo }) => systemInfo.getBuildInfo().then(parseBuild));
}

export function useCpu() {
  return useHardwareQuery('cpu', async ({ deviceBridge }, client) => {
    const [info, frequenciesKhz] = await Promise.all([
      client.fetchQuery({
        queryKey: ['hardware', 'cpuInfo'],
        queryFn: () => deviceBridge.getCpuInfo(),
        staleTime: CPU_INFO_STALE_TIME_MS,
      }),
      deviceBridge.getCpuFrequencies(),
    ]);
    return parseCpu(info, frequenciesKhz);
  });
}

export function useGpu() {
  return useHardwareQuery('gpu', ({ deviceBridge }) => deviceBridge.getGpuInfo().then(parseGpu));
}

export function useMemory() {
  return useHardwareQuery('memory', ({ deviceBridge }) =>
    deviceBridge.getMemoryStatus().then(parseMemory),
  );
}

export function useStorage() {
  return useHardwareQuery('storage', ({ deviceBridge }) =>
    deviceBridge.getStorageStatus().then(parseStorage),
  );
}

export function useDisplay() {
  return useHardwareQuery('display', ({ deviceBridge }) =>
    deviceBridge.getDisplayInfo().then(parseDisplay),
  );
}

export function useBattery() {
  return useHardwareQuery('battery', ({ deviceBridge }) =>
    deviceBridge.getBatteryStatus().then(parseBattery),
  );
}

export function useCameras() {
  return useHardwareQuery('cameras', ({ deviceBridge }) =>
    deviceBridge.cameraSpecs().then(parseCameras),
  );
}

export function useSensors() {
  return useHardwareQuery('sensors', async ({ deviceBridge }) =>
    (await deviceBridge.listSensors()).map(parseSensor),
  );
}
