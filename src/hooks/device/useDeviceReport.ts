import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ReportGroup, ReportSection } from '../../modules/device/deviceReport';
import type { DeviceSection } from '../../modules/device/deviceSections';
import { describeBattery } from './report/describeBattery';
import { describeCameras } from './report/describeCameras';
import { describeMemory, describeStorage } from './report/describeCapacity';
import { describeDisplay } from './report/describeDisplay';
import { describeCpu, describeGpu } from './report/describeProcessors';
import { describeSensors } from './report/describeSensors';
import { describeSystem } from './report/describeSystem';
import {
  useBattery,
  useBuild,
  useCameras,
  useCpu,
  useDisplay,
  useGpu,
  useMemory,
  useSensors,
  useStorage,
} from './useHardware';
import { type HardwareFormatters, useHardwareFormatters } from './useHardwareFormatters';

/** Keeps its identity while `data` is unchanged, so that a poll renders only its own section. */
function useReportSection<Data>(
  id: DeviceSection,
  { status, data, refetch }: UseQueryResult<Data>,
  describeData: (data: Data, formatters: HardwareFormatters) => ReportGroup[],
): ReportSection {
  const formatters = useHardwareFormatters();
  return useMemo(
    () => ({
      id,
      title: formatters.t(`device.sections.${id}`),
      status,
      groups: status === 'success' ? describeData(data, formatters) : [],
      retry: refetch,
    }),
    [id, status, data, refetch, describeData, formatters],
  );
}

/** Every section of Device Info, in display order. */
export function useDeviceReport(): ReportSection[] {
  return [
    useReportSection('system', useBuild(), describeSystem),
    useReportSection('cpu', useCpu(), describeCpu),
    useReportSection('gpu', useGpu(), describeGpu),
    useReportSection('memory', useMemory(), describeMemory),
    useReportSection('storage', useStorage(), describeStorage),
    useReportSection('display', useDisplay(), describeDisplay),
    useReportSection('battery', useBattery(), describeBattery),
    useReportSection('cameras', useCameras(), describeCameras),
    useReportSection('sensors', useSensors(), describeSensors),
  ];
}
