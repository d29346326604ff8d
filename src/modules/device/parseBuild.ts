import dayjs from 'dayjs';
import type { BuildInfo } from '../../services/SystemInfo';
import { parsePositive, parseText } from './exposedValues';

export type Build = ReturnType<typeof parseBuild>;

export function parseBuild(info: BuildInfo) {
  const securityPatchDay = dayjs(parseText(info.securityPatch));
  return {
    manufacturer: parseText(info.manufacturer),
    brand: parseText(info.brand),
    model: parseText(info.model),
    deviceCodename: parseText(info.deviceCodename),
    androidVersion: parseText(info.androidVersion),
    sdkLevel: parsePositive(info.sdkLevel),
    buildId: parseText(info.buildId),
    /** Local midnight, so that the date reads the same in every time zone. */
    securityPatchAt: securityPatchDay.isValid() ? securityPatchDay.valueOf() : null,
    bootloader: parseText(info.bootloader),
  };
}
