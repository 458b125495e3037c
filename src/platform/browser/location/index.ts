import type { LocationServices } from '@/services/location';

import { hasCoarsePointer } from '../pointer';
import { watchHeading } from './compass';
import { createLocationSource } from './locationSource';

/** A browser can refuse the lock, for example on low battery, and releases it on a hidden page. */
function keepScreenAwake(): () => void {
  let pendingLock: Promise<WakeLockSentinel | null> | undefined;
  function requestLock(): void {
    if (!document.hidden) pendingLock = navigator.wakeLock?.request('screen').catch(() => null);
  }
  document.addEventListener('visibilitychange', requestLock);
  requestLock();
  return () => {
    document.removeEventListener('visibilitychange', requestLock);
    void pendingLock?.then((lock) => lock?.release());
  };
}

export function createLocationServices(): LocationServices {
  return {
    locationSource: createLocationSource(hasCoarsePointer()),
    compass: { watchHeading },
    keepScreenAwake,
    // A page cannot open the browser's settings.
    openLocationSettings: async () => false,
    getMonotonicTime: () => performance.now(),
  };
}
