import type { Services } from './types';

let registeredServices: Services | undefined;

export function registerServices(services: Services): void {
  registeredServices = services;
}

/** For code outside React, such as stores. Call it on use, not while a module is being imported. */
export function getServices(): Services {
  if (!registeredServices) throw new Error('getServices() was called before registerServices().');
  return registeredServices;
}
