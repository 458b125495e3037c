import { createDeviceServices } from '@/platform/phone/device';
import { installTextDecoder } from '@/platform/phone/installTextDecoder';
import { createInstrumentServices } from '@/platform/phone/instruments';
import { createLocationServices } from '@/platform/phone/location';
import { createMapServices } from '@/platform/phone/map';
import { createStorageServices } from '@/platform/phone/storage';

import { registerApp } from './registerApp';

installTextDecoder();

const services = {
  ...createDeviceServices(),
  ...createInstrumentServices(),
  ...createLocationServices(),
  ...createMapServices(),
  ...createStorageServices(),
};

registerApp(services, require.context('../app'));
