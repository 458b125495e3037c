// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';

import { registerApp } from '@/entry/registerApp';
import { createDeviceServices } from '@/platform/browser/device';
import { createInstrumentServices } from '@/platform/browser/instruments';
import { createMapServices } from '@/platform/browser/map';
import { createStorageServices } from '@/platform/browser/storage';

import { createSimulatedTransport } from './instruments';
import { createLocationServices } from './location';
import { createScriptedTrack } from './location/scriptedTrack';

const SYDNEY = { latitude: -33.8688, longitude: 151.2093 };

const track = createScriptedTrack(SYDNEY);
const { transports, playAlarm } = createInstrumentServices();

const services = {
  ...createDeviceServices(),
  ...createLocationServices(track),
  ...createMapServices(),
  ...createStorageServices(),
  transports: [createSimulatedTransport(track), ...transports],
  playAlarm,
};

registerApp(services, require.context('../src/app'));
