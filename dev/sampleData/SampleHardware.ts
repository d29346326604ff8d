import type {
  BatteryStatus,
  CameraSpec,
  CpuInfo,
  DisplayInfo,
  GpuInfo,
  MemoryStatus,
  SensorSpec,
  StorageStatus,
} from '../../src/services/bridge/hardware';
import type { BuildInfo } from '../../src/services/SystemInfo';

export interface SampleSensor extends Omit<SensorSpec, 'index'> {
  /** Empty for a sensor that stays silent; null for one whose listener Android refuses. */
  values: number[] | null;
}

/** Everything that one phone reports, in Android's raw units. */
export interface SampleHardware {
  build: BuildInfo;
  battery: BatteryStatus;
  cpu: CpuInfo;
  cpuFrequenciesKhz: (number | null)[];
  gpu: GpuInfo;
  memory: MemoryStatus;
  storage: StorageStatus;
  display: DisplayInfo;
  cameras: CameraSpec[];
  sensors: SampleSensor[];
}
