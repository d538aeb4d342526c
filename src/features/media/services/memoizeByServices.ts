import type { Services } from '@shared/services';

/** Returns a getter that calls `createInstance` once for each `Services` object. */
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
