import type { DeviceBridge } from '../services/DeviceBridge';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { Spec } from './NativeDeviceBridge';

export interface SensorReading {
  sensorIndex: number;
  values: number[];
}

/** Keeps the native broadcast receiver registered only while there is a listener. */
export function createPackageSubscriber(
  nativeBridge: Spec,
): DeviceBridge['subscribeToPackageChanges'] {
  const subscriptions = new Set<unknown>();
  return listener => {
    const subscription = nativeBridge.onPackagesChanged(() => listener());
    subscriptions.add(subscription);
    nativeBridge.startPackageObserver();
    return () => {
      subscription.remove();
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) {
        nativeBridge.stopPackageObserver();
      }
    };
  };
}

/** A new subscription ends the previous one, because the native side streams one sensor. */
export function createSensorSubscriber(nativeBridge: Spec): DeviceBridge['subscribeToSensor'] {
  let unsubscribeActive: Unsubscribe | null = null;
  return (sensorIndex, onReading, onUnavailable) => {
    unsubscribeActive?.();
    const subscription = nativeBridge.onSensorReading(json => {
      const reading: SensorReading = JSON.parse(json);
      if (reading.sensorIndex === sensorIndex) {
        onReading(reading.values);
      }
    });
    function unsubscribe() {
      if (unsubscribeActive === unsubscribe) {
        unsubscribeActive = null;
        subscription.remove();
        nativeBridge.stopSensor();
      }
    }
    unsubscribeActive = unsubscribe;
    nativeBridge.startSensor(sensorIndex).catch(() => {
      if (unsubscribeActive === unsubscribe) {
        onUnavailable();
      }
    });
    return unsubscribe;
  };
}
