import type { LocationServices } from '@/services/location';

export function createLocationServices(): LocationServices {
  return { getMonotonicTime: () => performance.now() };
}
