export const DEVICE_SECTIONS = [
  'system',
  'cpu',
  'gpu',
  'memory',
  'storage',
  'display',
  'battery',
  'cameras',
  'sensors',
] as const;

export type DeviceSection = (typeof DEVICE_SECTIONS)[number];
