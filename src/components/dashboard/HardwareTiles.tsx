import { useTranslation } from 'react-i18next';
import { useBattery, useCpu, useMemory, useStorage } from '../../hooks/device/useHardware';
import { joinParts, useHardwareFormatters } from '../../hooks/device/useHardwareFormatters';
import type { Capacity } from '../../modules/device/parseCapacity';
import type { Tone } from '../../theme';
import { Meter } from '../ui/Meter';
import { CoreBars } from './CoreBars';
import { HardwareTile, TileContent } from './HardwareTile';

export function BatteryTile() {
  const { t, formatPercent, formatTemperature } = useHardwareFormatters();
  const query = useBattery();
  const isCharging = query.data?.status === 'charging';
  const tone = query.data?.isLow ? 'critical' : 'positive';
  return (
    <HardwareTile
      section="battery"
      icon={isCharging ? 'battery-charging' : 'battery'}
      tone={tone}
      caption={t('device.sections.battery')}
      query={query}
    >
      {({ levelFraction, health, temperatureCelsius }) => (
        <TileContent
          figure={formatPercent(levelFraction)}
          detail={joinParts([
            health && t(`device.battery.healthStates.${health}`),
            formatTemperature(temperatureCelsius),
          ])}
        >
          <Meter segments={[{ fraction: levelFraction ?? 0, tone }]} />
        </TileContent>
      )}
    </HardwareTile>
  );
}

export function MemoryTile() {
  const { t, formatMemoryBytes } = useHardwareFormatters();
  return (
    <HardwareTile
      section="memory"
      icon="memory"
      tone="brand"
      caption={t('dashboard.memory')}
      query={useMemory()}
    >
      {memory => <CapacityContent capacity={memory} tone="brand" formatBytes={formatMemoryBytes} />}
    </HardwareTile>
  );
}

export function StorageTile() {
  const { t, formatStorageBytes } = useHardwareFormatters();
  return (
    <HardwareTile
      section="storage"
      icon="harddisk"
      tone="informative"
      caption={t('dashboard.storage')}
      query={useStorage()}
    >
      {storage => (
        <CapacityContent capacity={storage} tone="informative" formatBytes={formatStorageBytes} />
      )}
    </HardwareTile>
  );
}

export function CpuTile() {
  const { t, formatFrequency } = useHardwareFormatters();
  return (
    <HardwareTile
      section="cpu"
      icon="speedometer"
      tone="caution"
      caption={t('device.sections.cpu')}
      query={useCpu()}
    >
      {({ peakKhz, cores }) => (
        <TileContent
          figure={formatFrequency(peakKhz)}
          detail={cores.length > 0 ? t('dashboard.coreCount', { count: cores.length }) : null}
        >
          <CoreBars cores={cores} />
        </TileContent>
      )}
    </HardwareTile>
  );
}

interface CapacityContentProps {
  capacity: Capacity;
  tone: Tone;
  formatBytes(byteCount: number | null): string | null;
}

function CapacityContent({ capacity, tone, formatBytes }: CapacityContentProps) {
  const { t } = useTranslation();
  const total = formatBytes(capacity.totalBytes);
  return (
    <TileContent
      figure={formatBytes(capacity.usedBytes)}
      detail={total && t('dashboard.usedOf', { total })}
    >
      <Meter segments={[{ fraction: capacity.usedFraction ?? 0, tone }]} />
    </TileContent>
  );
}
