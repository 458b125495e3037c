import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '@/domain/gnss/fix';
import type { LocationAccess, LocationSample, LocationSource } from '@/services/location';

/** Without a fix for this long, `searching` becomes `waiting`. */
const FIRST_FIX_TIMEOUT_MS = 30_000;

export interface LiveFix {
  /** Null until the source has reported it. */
  access: LocationAccess | null;
  status: 'searching' | 'waiting' | 'current' | 'stale';
  /** The last fix. It may be measured with only while `status` is `current`. */
  fix: Fix | null;
}

/** Shares one watch among its users, outside React, so a fix re-renders only its subscribers. */
export interface LocationTracker {
  store: StoreApi<LiveFix>;
  /** Runs the watch until every returned function has been called. */
  retainWatch(): () => void;
  /** Starts again, which asks for permission if the platform still allows that. */
  restartWatch(): void;
  /** Tests the age on the clock, because the expiry timer can run late. */
  getCurrentFix(): Fix | null;
}

const INITIAL_STATE: LiveFix = { access: null, status: 'searching', fix: null };

export function isAccessBlocked(access: LocationAccess | null): boolean {
  return access !== null && access !== 'precise' && access !== 'approximate';
}

export function createLocationTracker(
  source: LocationSource,
  getMonotonicTime: () => number,
): LocationTracker {
  const store = createStore<LiveFix>(() => INITIAL_STATE);
  let referenceCount = 0;
  let stopSource: (() => void) | null = null;
  let statusTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStatus(status: LiveFix['status'], delayMs: number | null): void {
    clearTimeout(statusTimer);
    if (delayMs !== null) statusTimer = setTimeout(() => store.setState({ status }), delayMs);
  }

  function handleSample({ coords, timestamp, mocked, receiver }: LocationSample): void {
    // The negated comparison also rejects NaN.
    if (!(Math.abs(coords.latitude) <= 90 && Math.abs(coords.longitude) <= 180)) return;
    const fix: Fix = {
      latitude: coords.latitude,
      longitude: coords.longitude,
      rawHeight: coords.altitude,
      heightReference: source.heightReference,
      horizontalAccuracy: coords.accuracy,
      verticalAccuracy: coords.altitudeAccuracy,
      mocked,
      fixTime: Math.round(timestamp),
      receivedAt: getMonotonicTime(),
      receiver,
    };
    scheduleStatus('stale', source.maxFixAgeMs);
    store.setState({ status: 'current', fix });
  }

  function handleAccessChange(access: LocationAccess): void {
    const previous = store.getState();
    if (access === previous.access) return;
    if (isAccessBlocked(access)) {
      clearTimeout(statusTimer);
      store.setState({ ...INITIAL_STATE, access });
      return;
    }
    if (!previous.fix) scheduleStatus('waiting', FIRST_FIX_TIMEOUT_MS);
    store.setState({ access });
  }

  function startWatch(): void {
    scheduleStatus('waiting', FIRST_FIX_TIMEOUT_MS);
    stopSource = source.watchPosition({
      onSample: handleSample,
      onAccessChange: handleAccessChange,
      onInterruption() {
        if (store.getState().status === 'current') store.setState({ status: 'stale' });
      },
    });
  }

  function stopWatch(): void {
    stopSource?.();
    stopSource = null;
    clearTimeout(statusTimer);
    store.setState(INITIAL_STATE);
  }

  return {
    store,
    retainWatch() {
      if (referenceCount++ === 0) startWatch();
      return () => {
        if (--referenceCount === 0) stopWatch();
      };
    },
    restartWatch() {
      if (!stopSource) return;
      stopWatch();
      startWatch();
    },
    getCurrentFix() {
      const { status, fix } = store.getState();
      if (status !== 'current' || !fix) return null;
      return getMonotonicTime() - fix.receivedAt <= (source.maxFixAgeMs ?? Infinity) ? fix : null;
    },
  };
}
