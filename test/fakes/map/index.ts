import type { MapServices } from '@/services/map';

export function createMapServices(): MapServices {
  return {};
}
