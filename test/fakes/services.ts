import { createDeviceServices } from './device';
import { createLocationServices } from './location';
import { createMapServices } from './map';
import { createStorageServices } from './storage';

export function createFakeServices(overrides = {}) {
  return {
    ...createDeviceServices(),
    ...createLocationServices(),
    ...createMapServices(),
    ...createStorageServices(),
    ...overrides,
  };
}
