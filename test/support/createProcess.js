const SYNCHRONOUS_METHOD_PATTERN = /^(subscribe|isForeground|getDeviceLocale|getImageUri|getOwn)/;

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

/**
 * The services of one app process on `phone`. After `kill`, the process's pending code can no longer
 * reach the phone: asynchronous calls never settle and storage writes are dropped.
 * `interceptCall(methodName, callMethod, values)` runs in place of each such call until then.
 */
export function createProcess(phone, interceptCall = (_, callMethod) => callMethod()) {
  let isAlive = true;

  function wrapMethod(method, methodName) {
    if (typeof method !== 'function' || SYNCHRONOUS_METHOD_PATTERN.test(methodName)) {
      return method;
    }
    return async (...values) => {
      const result = isAlive && (await interceptCall(methodName, () => method(...values), values));
      return isAlive ? result : new Promise(() => {});
    };
  }

  function wrapWrite(methodName) {
    return (...values) =>
      isAlive && interceptCall(methodName, () => phone.storage[methodName](...values), values);
  }

  const services = {
    ...mapValues(phone.createServices(), service => mapValues(service, wrapMethod)),
    storage: { ...phone.storage, setString: wrapWrite('setString'), remove: wrapWrite('remove') },
  };
  return { services, kill: () => (isAlive = false) };
}
