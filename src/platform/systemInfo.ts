import {
  getApiLevel,
  getBootloader,
  getBrand,
  getBuildId,
  getBundleId,
  getDevice,
  getManufacturer,
  getModel,
  getSecurityPatch,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type { SystemInfo } from '../services/SystemInfo';

export const systemInfo: SystemInfo = {
  getBuildInfo: async () => ({
    manufacturer: await getManufacturer(),
    brand: getBrand(),
    model: getModel(),
    deviceCodename: await getDevice(),
    androidVersion: getSystemVersion(),
    sdkLevel: await getApiLevel(),
    buildId: await getBuildId(),
    securityPatch: await getSecurityPatch(),
    bootloader: await getBootloader(),
  }),
  getOwnPackageName: () => getBundleId(),
  getOwnVersionName: () => getVersion(),
};
