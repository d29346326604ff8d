import type { Services } from './Services';

/**
 * Returns a getter that calls `createInstance` once per `Services` object, on first use. Stores and
 * queues are declared with it, so that each app instance has its own and none is a global.
 */
export function memoizeByServices<Instance>(
  createInstance: (services: Services) => Instance,
): (services: Services) => Instance {
  const instances = new WeakMap<Services, Instance>();
  return services => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}
