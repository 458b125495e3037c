import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { LocationServices, LocationSource } from '@/services/location';
import { useServices } from '@/services/services';

import { createLocationTracker, type LiveFix, type LocationTracker } from './locationTracker';

const trackersBySource = new WeakMap<LocationSource, LocationTracker>();

function getTracker({ locationSource, getMonotonicTime }: LocationServices): LocationTracker {
  const tracker =
    trackersBySource.get(locationSource) ?? createLocationTracker(locationSource, getMonotonicTime);
  trackersBySource.set(locationSource, tracker);
  return tracker;
}

/**
 * Runs the location watch while the caller's screen is focused and `isWatching` is true. A fix does
 * not re-render the caller.
 */
export function useLocationTracker(isWatching = true): LocationTracker {
  const tracker = getTracker(useServices());
  useFocusEffect(
    useCallback(() => (isWatching ? tracker.retainWatch() : undefined), [tracker, isWatching]),
  );
  return tracker;
}

/**
 * Re-renders on every fix, so it belongs in the leaf component that shows the position. With
 * `isWatching` false it asks for no permission and reports only a watch that another caller runs.
 */
export function useLiveFix(isWatching = true): LiveFix {
  return useStore(useLocationTracker(isWatching).store);
}

/** Re-renders only when the selected value changes, by `Object.is`. */
export function useLiveFixSelector<Value>(selectValue: (state: LiveFix) => Value): Value {
  return useStore(useLocationTracker().store, selectValue);
}
