import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Sensor } from '../../modules/device/parseSensors';
import { useServices } from '../../services/ServicesContext';

type SensorReading =
  { status: 'waiting' | 'refused' | 'oneShot' } | { status: 'live'; values: number[] };

/** Streams the values of `sensor` while the caller is mounted and the app is in the foreground. */
export function useSensorReading({ index, reportingMode }: Sensor): SensorReading {
  const { appLifecycle, deviceBridge } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const [reading, setReading] = useState<SensorReading>({ status: 'waiting' });
  // Android accepts no listener for a one-shot sensor.
  const isOneShot = reportingMode === 'oneShot';

  useEffect(() => {
    if (isOneShot || !isForeground) {
      return;
    }
    return deviceBridge.subscribeToSensor(
      index,
      values => setReading({ status: 'live', values }),
      () => setReading({ status: 'refused' }),
    );
  }, [deviceBridge, index, isOneShot, isForeground]);

  return isOneShot ? { status: 'oneShot' } : reading;
}
