import { createDeviceServices } from './device';
import { createInstrumentServices } from './instruments';
import { createLocationServices } from './location';
import { createMapServices } from './map';
import { createStorageServices } from './storage';

export function createFakeServices(overrides = {}) {
  return {
    ...createDeviceServices(),
    ...createInstrumentServices(),
    ...createLocationServices(),
    ...createMapServices(),
    ...createStorageServices(),
    ...overrides,
  };
}
