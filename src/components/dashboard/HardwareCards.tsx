import { useTranslation } from 'react-i18next';
import { useBuild, useCameras } from '../../hooks/device/useHardware';
import { joinParts, useHardwareFormatters } from '../../hooks/device/useHardwareFormatters';
import { type Camera, CAMERA_FACINGS } from '../../modules/device/parseCameras';
import { EqualColumns } from '../ui/Stack';
import { HardwareRow } from './HardwareRow';
import { BatteryTile, CpuTile, MemoryTile, StorageTile } from './HardwareTiles';

export function HardwareCards() {
  return (
    <>
      <EqualColumns>
        <BatteryTile />
        <MemoryTile />
      </EqualColumns>
      <EqualColumns>
        <StorageTile />
        <CpuTile />
      </EqualColumns>
      <CamerasRow />
      <SystemRow />
    </>
  );
}

function CamerasRow() {
  const { t, formatMegapixels } = useHardwareFormatters();
  const query = useCameras();
  const count = query.data?.length ?? 0;

  function describeResolutions(cameras: Camera[]): string | null {
    const summaries = CAMERA_FACINGS.map(facing => {
      const lenses = cameras.filter(camera => camera.facing === facing);
      const resolutions = joinParts(
        lenses.map(lens => formatMegapixels(lens.megapixels)),
        ' + ',
      );
      return resolutions && t(`dashboard.cameras.${facing}`, { resolutions });
    });
    const summary = joinParts(summaries);
    return summary && `${summary}\n${t('dashboard.cameras.note')}`;
  }

  return (
    <HardwareRow
      section="cameras"
      icon="camera-outline"
      title={count > 0 ? t('dashboard.cameras.count', { count }) : t('device.sections.cameras')}
      query={query}
      describeData={describeResolutions}
    />
  );
}

function SystemRow() {
  const { t } = useTranslation();
  return (
    <HardwareRow
      section="system"
      icon="cellphone-information"
      title={t('device.title')}
      query={useBuild()}
      describeData={({ model, androidVersion: version }) =>
        joinParts([model, version && t('dashboard.androidVersion', { version })])
      }
    />
  );
}
