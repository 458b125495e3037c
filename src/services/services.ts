import { createContext, use } from 'react';

import { requireValue } from '@/core/outcome';

import type { DeviceServices } from './device';
import type { InstrumentServices } from './instruments';
import type { LocationServices } from './location';
import type { MapServices } from './map';
import type { StorageServices } from './storage';

/** Everything that differs between the phone, the browser, the dev app and tests. */
export type Services = DeviceServices &
  InstrumentServices &
  LocationServices &
  MapServices &
  StorageServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return requireValue(use(ServicesContext), 'ServicesContext');
}
