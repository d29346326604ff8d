import type { ReportGroup } from '../../../modules/device/deviceReport';
import type { Build } from '../../../modules/device/parseBuild';
import type { HardwareFormatters } from '../useHardwareFormatters';

export function describeSystem(build: Build, formatters: HardwareFormatters): ReportGroup[] {
  const { t, formatDate, formatQuantity } = formatters;
  const rows = [
    { label: t('device.system.model'), value: build.model },
    { label: t('device.system.androidVersion'), value: build.androidVersion },
    { label: t('device.system.sdkLevel'), value: formatQuantity(build.sdkLevel, null) },
    { label: t('device.system.buildId'), value: build.buildId },
    { label: t('device.system.securityPatch'), value: formatDate(build.securityPatchAt) },
    { label: t('device.manufacturer'), value: build.manufacturer },
    { label: t('device.system.brand'), value: build.brand },
    { label: t('device.system.codename'), value: build.deviceCodename },
    { label: t('device.system.bootloader'), value: build.bootloader },
  ];
  return [{ rows }];
}
