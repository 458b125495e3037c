import { createDeviceServices } from '@/platform/browser/device';
import { enableOfflineUse } from '@/platform/browser/enableOfflineUse';
import { createLocationServices } from '@/platform/browser/location';
import { createMapServices } from '@/platform/browser/map';
import { createStorageServices } from '@/platform/browser/storage';

import { browserRoutes, preloadRoutes } from './browserRoutes';
import { registerApp } from './registerApp';

const services = {
  ...createDeviceServices(),
  ...createLocationServices(),
  ...createMapServices(),
  ...createStorageServices(),
};

registerApp(services, browserRoutes);
preloadRoutes();
enableOfflineUse();
