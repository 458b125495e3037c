// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';

import { registerApp } from '@/entry/registerApp';
import { createDeviceServices } from '@/platform/browser/device';
import { createMapServices } from '@/platform/browser/map';
import { createStorageServices } from '@/platform/browser/storage';

import { createLocationServices } from './location';

const services = {
  ...createDeviceServices(),
  ...createLocationServices(),
  ...createMapServices(),
  ...createStorageServices(),
};

registerApp(services, require.context('../src/app'));
