import { createDeviceServices } from '@/platform/browser/device';
import { enableOfflineUse } from '@/platform/browser/enableOfflineUse';
import { createLocationServices } from '@/platform/browser/location';
import { createMapServices } from '@/platform/browser/map';
import { createStorageServices } from '@/platform/browser/storage';

import { registerApp } from './registerApp';

const services = {
  ...createDeviceServices(),
  ...createLocationServices(),
  ...createMapServices(),
  ...createStorageServices(),
};

// Lazy mode gives each route its own chunk. It must agree with `asyncRoutes` in app.json.
registerApp(services, require.context('../app', true, /\.tsx?$/, 'lazy'));
enableOfflineUse();
