import type { DeviceBridge } from '../../src/services/DeviceBridge';
import { waitForDelay } from './waitForDelay';

type MethodName = keyof DeviceBridge;

const SYNCHRONOUS_METHODS: MethodName[] = [
  'getDeviceLocale',
  'subscribeToPackageChanges',
  'subscribeToSensor',
];

const ACTION_METHOD_PATTERN = /^(open|request|set|cancel|install)/;

/** Wraps the asynchronous methods of `target`, to record calls and to delay, stall or fail them. */
export function createBridgeMonitor(target: DeviceBridge) {
  const asyncMethods = (Object.keys(target) as MethodName[]).filter(
    methodName => !SYNCHRONOUS_METHODS.includes(methodName),
  );
  const calls: { methodName: MethodName; values: unknown[] }[] = [];
  const monitor = {
    bridge: { ...target },
    /** The asynchronous methods that only read. */
    readMethods: asyncMethods.filter(methodName => !ACTION_METHOD_PATTERN.test(methodName)),
    latencyMs: 0,
    /** These methods reject. */
    failingMethods: new Set<MethodName>(),
    /** These methods never settle. */
    stalledMethods: new Set<MethodName>(),
    /** The arguments of each call of `methodName` so far. */
    getCalls: (methodName: MethodName) =>
      calls.filter(call => call.methodName === methodName).map(call => call.values),
  };

  async function callMethod(methodName: MethodName, values: unknown[]): Promise<unknown> {
    calls.push({ methodName, values });
    await waitForDelay(monitor.latencyMs);
    if (monitor.stalledMethods.has(methodName)) {
      return new Promise(() => {});
    }
    if (monitor.failingMethods.has(methodName)) {
      throw new Error(`DeviceBridge.${methodName} failed: android.os.DeadObjectException`);
    }
    return Reflect.apply(target[methodName], target, values);
  }

  for (const methodName of asyncMethods) {
    Object.assign(monitor.bridge, {
      [methodName]: (...values: unknown[]) => callMethod(methodName, values),
    });
  }
  return monitor;
}
