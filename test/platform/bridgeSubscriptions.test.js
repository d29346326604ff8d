import { EventEmitter } from 'node:events';
import {
  createPackageSubscriber,
  createSensorSubscriber,
} from '../../src/platform/bridgeSubscriptions';

const REFUSED_SENSOR_INDEX = 9;

function createNativeBridge() {
  const events = new EventEmitter();
  const createEmitter = name => listener => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  return {
    isObserving: false,
    runningSensorIndex: null,
    emitPackageChange: () => events.emit('packages'),
    emitReading: reading => events.emit('sensor', JSON.stringify(reading)),
    onPackagesChanged: createEmitter('packages'),
    onSensorReading: createEmitter('sensor'),
    startPackageObserver() {
      this.isObserving = true;
    },
    stopPackageObserver() {
      this.isObserving = false;
    },
    async startSensor(sensorIndex) {
      if (sensorIndex === REFUSED_SENSOR_INDEX) {
        throw new Error('Android refused the listener');
      }
      this.runningSensorIndex = sensorIndex;
    },
    stopSensor() {
      this.runningSensorIndex = null;
    },
  };
}

let nativeBridge;

beforeEach(() => {
  nativeBridge = createNativeBridge();
});

describe('package changes', () => {
  test('reach a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = createPackageSubscriber(nativeBridge)(listener);

    nativeBridge.emitPackageChange();
    unsubscribe();
    nativeBridge.emitPackageChange();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('are observed until the last listener unsubscribes', () => {
    const subscribe = createPackageSubscriber(nativeBridge);
    const unsubscribeFirst = subscribe(jest.fn());
    const unsubscribeSecond = subscribe(jest.fn());

    unsubscribeFirst();
    expect(nativeBridge.isObserving).toBe(true);

    unsubscribeSecond();
    expect(nativeBridge.isObserving).toBe(false);
  });
});

describe('a sensor subscription', () => {
  test('receives only the readings of its sensor', () => {
    const onReading = jest.fn();
    createSensorSubscriber(nativeBridge)(1, onReading, jest.fn());

    nativeBridge.emitReading({ sensorIndex: 0, values: [5] });
    nativeBridge.emitReading({ sensorIndex: 1, values: [7] });

    expect(onReading.mock.calls).toEqual([[[7]]]);
  });

  test('stops its sensor on unsubscribe', () => {
    const unsubscribe = createSensorSubscriber(nativeBridge)(1, jest.fn(), jest.fn());

    unsubscribe();

    expect(nativeBridge.runningSensorIndex).toBeNull();
  });

  test('does not stop the sensor of a newer subscription', () => {
    const subscribe = createSensorSubscriber(nativeBridge);
    const unsubscribeFirst = subscribe(1, jest.fn(), jest.fn());
    subscribe(2, jest.fn(), jest.fn());

    unsubscribeFirst();

    expect(nativeBridge.runningSensorIndex).toBe(2);
  });

  test('reports a refused listener', async () => {
    const onUnavailable = jest.fn();

    createSensorSubscriber(nativeBridge)(REFUSED_SENSOR_INDEX, jest.fn(), onUnavailable);
    await Promise.resolve();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
