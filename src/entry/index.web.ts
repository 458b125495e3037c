import { createDeviceServices } from '@/platform/browser/device';
import { enableOfflineUse } from '@/platform/browser/enableOfflineUse';
import { createInstrumentServices } from '@/platform/browser/instruments';
import { createLocationServices } from '@/platform/browser/location';
import { createMapServices } from '@/platform/browser/map';
import { createStorageServices } from '@/platform/browser/storage';

import { browserRoutes, preloadRoutes } from './browserRoutes';
import { registerApp } from './registerApp';

const services = {
  ...createDeviceServices(),
  ...createInstrumentServices(),
  ...createLocationServices(),
  ...createMapServices(),
  ...createStorageServices(),
};

registerApp(services, browserRoutes);
preloadRoutes();
enableOfflineUse();
