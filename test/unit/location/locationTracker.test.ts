import { createLocationTracker } from '@/features/location/locationTracker';

import { createLocationServices } from '../../fakes/location';

function startTracker(options) {
  const { locationSource, locationControl } = createLocationServices(options);
  const clock = { offset: 0 };
  const tracker = createLocationTracker(locationSource, () => performance.now() + clock.offset);
  const releaseWatch = tracker.retainWatch();
  const getStatus = () => tracker.store.getState().status;
  return { ...locationControl, tracker, clock, releaseWatch, getStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('reports waiting after 30 s without a fix', () => {
  const { getStatus, emitFix } = startTracker({ coords: null });
  jest.advanceTimersByTime(29_999);
  expect(getStatus()).toBe('searching');
  jest.advanceTimersByTime(1);
  expect(getStatus()).toBe('waiting');
  emitFix();
  expect(getStatus()).toBe('current');
});

test('a fix expires 5 s after receipt, whatever the wall clock does', () => {
  const { getStatus, tracker } = startTracker({ maxFixAgeMs: 5000 });
  jest.setSystemTime(0);
  jest.advanceTimersByTime(4999);
  expect(tracker.getCurrentFix()).toMatchObject({ latitude: -33.8688, rawHeight: 80 });
  jest.advanceTimersByTime(1);
  expect([getStatus(), tracker.getCurrentFix()]).toEqual(['stale', null]);
});

test('an old fix is refused even before the expiry timer has run', () => {
  const { tracker, clock } = startTracker({ maxFixAgeMs: 5000 });
  clock.offset = 5001;
  expect(tracker.getCurrentFix()).toBeNull();
});

test('a fix from a source that reports only changes stays current', () => {
  const { tracker } = startTracker({ maxFixAgeMs: null });
  jest.advanceTimersByTime(3_600_000);
  expect(tracker.getCurrentFix()).not.toBeNull();
});

test('losing permission discards the fix', () => {
  const { tracker, setAccess } = startTracker();
  setAccess('denied');
  expect(tracker.store.getState()).toMatchObject({ access: 'denied', fix: null });
});

test.each([{ latitude: NaN }, { latitude: 91 }, { longitude: -181 }])('ignores %o', (coords) => {
  expect(startTracker({ coords }).tracker.getCurrentFix()).toBeNull();
});

test('users share one watch, which stops with the last of them', () => {
  const { tracker, releaseWatch, getWatchCount } = startTracker({ maxFixAgeMs: 5000 });
  const releaseSecondWatch = tracker.retainWatch();
  releaseWatch();
  expect(getWatchCount()).toBe(1);
  releaseSecondWatch();
  expect([getWatchCount(), jest.getTimerCount(), tracker.getCurrentFix()]).toEqual([0, 0, null]);
});
