import type { Unsubscribe } from '../Unsubscribe';

// Every value is in the unit that Android reports. A value that the device does not expose is
// null, but vendors also pass sentinels through, such as "unknown" and -2147483648.

export interface BatteryStatus {
  level: number | null;
  scale: number | null;
  /** `BatteryManager.BATTERY_STATUS_*`. */
  status: number | null;
  /** `BatteryManager.BATTERY_HEALTH_*`. */
  health: number | null;
  /** `BatteryManager.BATTERY_PLUGGED_*`; 0 on battery power. */
  plugged: number | null;
  /** Tenths of a degree Celsius. */
  temperature: number | null;
  /** Millivolts; whole volts on some devices. */
  voltage: number | null;
  technology: string | null;
  cycleCount: number | null;
  /** The remaining charge in microampere-hours. */
  chargeCounter: number | null;
}

export interface CpuCore {
  minFrequencyKhz: number | null;
  maxFrequencyKhz: number | null;
  governor: string | null;
}

export interface CpuInfo {
  socManufacturer: string | null;
  socModel: string | null;
  /** `Build.HARDWARE`. */
  hardware: string | null;
  supportedAbis: string[];
  cores: CpuCore[];
}

export interface GpuInfo {
  renderer: string | null;
  vendor: string | null;
  /** `GL_VERSION`, such as "OpenGL ES 3.2 v1.r46p0". */
  openGlVersion: string | null;
  /** Major, minor and patch packed into 10, 10 and 12 bits. */
  vulkanVersion: number | null;
}

export interface MemoryStatus {
  /** The memory that the kernel sees. */
  totalBytes: number;
  availableBytes: number;
  /** The retail figure; Android 14 and later. */
  advertisedBytes: number | null;
}

export interface StorageStatus {
  /** The size of the medium, which devices report in binary or in decimal multiples. */
  totalBytes: number | null;
  freeBytes: number | null;
}

export interface DisplayInfo {
  widthPixels: number;
  heightPixels: number;
  densityDpi: number;
  xDpi: number;
  yDpi: number;
  refreshRateHz: number;
  /** One entry per display mode, so rates can repeat. */
  supportedRefreshRatesHz: number[];
  /** `Display.HdrCapabilities.HDR_TYPE_*`. */
  hdrTypes: number[] | null;
  isWideColorGamut: boolean;
}

export interface CameraSpec {
  id: string;
  /** `CameraCharacteristics.LENS_FACING`: 0 front, 1 back, 2 external. */
  facing: number | null;
  /** The lenses of a logical camera. Each one also has its own entry. */
  physicalCameraIds: string[];
  widthPixels: number | null;
  heightPixels: number | null;
  apertures: number[];
  focalLengthsMm: number[];
  sensorWidthMm: number | null;
  sensorHeightMm: number | null;
  hasOpticalStabilization: boolean | null;
  hasVideoStabilization: boolean | null;
  hasFlash: boolean | null;
}

export interface SensorSpec {
  /** The index in `SensorManager.getSensorList(TYPE_ALL)`. */
  index: number;
  name: string;
  vendor: string;
  /** `Sensor.TYPE_*`. */
  type: number;
  /** `Sensor.REPORTING_MODE_*`: 0 continuous, 1 on change, 2 one shot, 3 special trigger. */
  reportingMode: number;
  maximumRange: number;
  resolution: number;
  powerMilliamps: number;
}

export interface HardwareBridge {
  getBatteryStatus(): Promise<BatteryStatus>;
  getCpuInfo(): Promise<CpuInfo>;
  /** The current frequency of each core in kHz; null for an offline or unreadable core. */
  getCpuFrequencies(): Promise<(number | null)[]>;
  getGpuInfo(): Promise<GpuInfo>;
  getMemoryStatus(): Promise<MemoryStatus>;
  getStorageStatus(): Promise<StorageStatus>;
  getDisplayInfo(): Promise<DisplayInfo>;
  cameraSpecs(): Promise<CameraSpec[]>;
  listSensors(): Promise<SensorSpec[]>;
  /**
   * Streams the values of one sensor at a time, about five times a second. Calls `onUnavailable`
   * when Android refuses the listener, as for a sensor that needs a permission.
   */
  subscribeToSensor(
    sensorIndex: number,
    onReading: (values: number[]) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}
