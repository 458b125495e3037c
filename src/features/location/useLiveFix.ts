import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Fix } from '@/domain/gnss/fix';
import type { LocationSource } from '@/services/location';
import { useServices } from '@/services/services';

import { createLocationTracker, type LiveFix, type LocationTracker } from './locationTracker';
import { useLocationSource } from './receiver/useReceiver';

const trackersBySource = new WeakMap<LocationSource, LocationTracker>();

function getTracker(
  locationSource: LocationSource,
  getMonotonicTime: () => number,
): LocationTracker {
  const tracker =
    trackersBySource.get(locationSource) ?? createLocationTracker(locationSource, getMonotonicTime);
  trackersBySource.set(locationSource, tracker);
  return tracker;
}

/** False under a screen that measures with another instrument, so that it asks for no permission and uses no battery. */
export const LocationWatchContext = createContext(true);

/** Runs the location watch while the caller's screen is focused. A fix causes no render. */
export function useLocationTracker(): LocationTracker {
  const tracker = getTracker(useLocationSource(), useServices().getMonotonicTime);
  const isWatched = use(LocationWatchContext);
  useFocusEffect(
    useCallback(() => (isWatched ? tracker.retainWatch() : undefined), [isWatched, tracker]),
  );
  return tracker;
}

/** Re-renders on every fix, so it belongs in the leaf component that shows the position. */
export function useLiveFix(): LiveFix {
  return useStore(useLocationTracker().store);
}

/** Re-renders only when the selected value changes, by `Object.is`. */
export function useLiveFixSelector<Value>(selectValue: (state: LiveFix) => Value): Value {
  return useStore(useLocationTracker().store, selectValue);
}

/** The last fix, or null once it is stale. Re-renders on every fix. */
export function useCurrentFix(): Fix | null {
  return useLiveFixSelector(({ status, fix }) => (status === 'current' ? fix : null));
}
