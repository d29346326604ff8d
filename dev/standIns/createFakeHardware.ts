import type { HardwareBridge } from '../../src/services/bridge/hardware';
import type { SystemInfo } from '../../src/services/SystemInfo';
import { createRandom } from '../sampleData/createRandom';
import { createTypicalHardware } from '../sampleData/createTypicalHardware';
import { OWN_PACKAGE_NAME } from './createFakePackages';

const SENSOR_INTERVAL_MS = 200;

export function createFakeHardware() {
  const random = createRandom(1);
  const state = {
    ...createTypicalHardware(),
    /** The largest fraction by which a live value falls below its sample value. */
    noiseFraction: 0,
    /** The sensors that have a listener. */
    activeSensorIndexes: new Set<number>(),
  };

  function addNoise(value: number): number {
    return value * (1 - random.getFraction() * state.noiseFraction);
  }

  const bridge: HardwareBridge = {
    getBatteryStatus: async () => state.battery,
    getCpuInfo: async () => state.cpu,
    getCpuFrequencies: async () =>
      state.cpuFrequenciesKhz.map(frequency => frequency && Math.round(addNoise(frequency))),
    getGpuInfo: async () => state.gpu,
    getMemoryStatus: async () => state.memory,
    getStorageStatus: async () => state.storage,
    getDisplayInfo: async () => state.display,
    cameraSpecs: async () => state.cameras,
    listSensors: async () => state.sensors.map((sensor, index) => ({ ...sensor, index })),
    subscribeToSensor(sensorIndex, onReading, onUnavailable) {
      const timer = setInterval(() => {
        const values = state.sensors[sensorIndex]?.values;
        if (!values) {
          clearInterval(timer);
          onUnavailable();
        } else if (values.length > 0) {
          onReading(values.map(addNoise));
        }
      }, SENSOR_INTERVAL_MS);
      state.activeSensorIndexes.add(sensorIndex);
      return () => {
        clearInterval(timer);
        state.activeSensorIndexes.delete(sensorIndex);
      };
    },
  };

  const systemInfo: SystemInfo = {
    getBuildInfo: async () => state.build,
    getOwnPackageName: () => OWN_PACKAGE_NAME,
    getOwnVersionName: () => '1.0.0',
  };
  return { state, bridge, systemInfo };
}
