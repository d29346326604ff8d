import type { ReportGroup, ReportRow } from '../../../modules/device/deviceReport';
import type { Camera } from '../../../modules/device/parseCameras';
import { type HardwareFormatters, joinParts } from '../useHardwareFormatters';

function describeCamera(camera: Camera, formatters: HardwareFormatters): ReportRow[] {
  const { t, formatAperture, formatBoolean, formatDimensions, formatMegapixels, formatQuantity } =
    formatters;
  const { facing, widthPixels, heightPixels, sensorWidthMm, sensorHeightMm } = camera;
  return [
    { label: t('device.cameras.facing'), value: facing && t(`device.cameras.facings.${facing}`) },
    { label: t('device.cameras.megapixels'), value: formatMegapixels(camera.megapixels) },
    {
      label: t('device.cameras.imageSize'),
      value: formatDimensions(widthPixels, heightPixels, 'px'),
    },
    { label: t('device.cameras.aperture'), value: joinParts(camera.apertures.map(formatAperture)) },
    {
      label: t('device.cameras.focalLength'),
      value: joinParts(camera.focalLengthsMm.map(length => formatQuantity(length, 'mm', 2))),
    },
    {
      label: t('device.cameras.equivalentFocalLength'),
      value: joinParts(camera.equivalentFocalLengthsMm.map(length => formatQuantity(length, 'mm'))),
    },
    {
      label: t('device.cameras.sensorSize'),
      value: formatDimensions(sensorWidthMm, sensorHeightMm, 'mm'),
    },
    {
      label: t('device.cameras.opticalStabilization'),
      value: formatBoolean(camera.hasOpticalStabilization),
    },
    {
      label: t('device.cameras.videoStabilization'),
      value: formatBoolean(camera.hasVideoStabilization),
    },
    { label: t('device.cameras.flash'), value: formatBoolean(camera.hasFlash) },
  ];
}

export function describeCameras(cameras: Camera[], formatters: HardwareFormatters): ReportGroup[] {
  return cameras.map((camera, index) => ({
    title: formatters.t('device.cameras.camera', { number: index + 1 }),
    rows: describeCamera(camera, formatters),
  }));
}
