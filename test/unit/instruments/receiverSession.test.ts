import { computeMarkElevation } from '@/domain/geodesy/geoid';
import { averageGnssObservations } from '@/domain/gnss/averageObservations';
import { advanceAveraging, startAveraging } from '@/domain/gnss/averaging';
import { applyHeightCorrection } from '@/domain/gnss/correctHeights';
import { createObservation, lacksRequiredRtkFix, needsHeightReference } from '@/domain/gnss/fix';
import { createLocationTracker } from '@/features/location/locationTracker';
import { ReceiverSession } from '@/features/location/receiver/ReceiverSession';

import { createInstrumentServices, FAKE_LINK } from '../../fakes/instruments';
import { buildEpoch, GSA_SENTENCES } from '../../support/nmea';

const PROFILE = {
  name: 'Rover 1',
  link: FAKE_LINK,
  isActive: true,
  antennaOffset: 0.134,
  requiresRtkFix: null,
};
const SETTINGS = { poleHeight: 2, receiverHeightReference: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession(profileChanges = {}) {
  const services = createInstrumentServices();
  const callbacks = { onFirstRtkFix: jest.fn(), onUnwatchedDrop: jest.fn() };
  const getMonotonicTime = () => performance.now();
  const session = new ReceiverSession({ ...services, ...callbacks, getMonotonicTime });
  const tracker = createLocationTracker(session, getMonotonicTime);
  const releaseWatch = tracker.retainWatch();
  session.setProfile({ ...PROFILE, ...profileChanges });
  await jest.advanceTimersByTimeAsync(0);
  const control = services.instrumentControl;
  function emitEpoch(options) {
    jest.advanceTimersByTime(1000);
    control.emitText(buildEpoch(options));
    return tracker.getCurrentFix();
  }
  return { ...callbacks, session, tracker, control, emitEpoch, releaseWatch };
}

test('the elevation is altitude + separation − pole − antenna offset − geoid, whatever kind of height the project states', async () => {
  const { emitEpoch } = await startSession();
  const observation = createObservation(emitEpoch(), {
    ...SETTINGS,
    receiverHeightReference: 'seaLevel',
  });
  expect(computeMarkElevation(observation, { getHeight: () => 22.42 })).toBeCloseTo(55.446, 9);
  expect(observation.solution).toEqual({
    fixType: 'fixed',
    satelliteCount: 17,
    pdop: 1.4,
    correctionAge: 1.5,
  });
});

test("a corrected antenna offset keeps the original, and leaves the device's own fixes unchanged", async () => {
  const fix = (await startSession()).emitEpoch();
  const observation = applyHeightCorrection(createObservation(fix, SETTINGS), {
    antennaOffset: 0.034,
  });
  expect(computeMarkElevation(observation, { getHeight: () => 22.42 })).toBeCloseTo(55.546, 9);
  expect(observation.original.antennaOffset).toBe(0.134);
  const ownObservation = createObservation({ ...fix, receiver: undefined }, SETTINGS);
  expect(applyHeightCorrection(ownObservation, { antennaOffset: 0.034 })).toBe(ownObservation);
});

test('only a height without a separation needs its kind stated', async () => {
  const { emitEpoch } = await startSession();
  expect(needsHeightReference(emitEpoch(), SETTINGS)).toBe(false);
  expect(needsHeightReference(emitEpoch({ separation: '' }), SETTINGS)).toBe(true);
});

test('the first RTK fix makes a fix required, and each loss gives one alarm', async () => {
  const { emitEpoch, control, onFirstRtkFix } = await startSession();
  const refusals = [1, 5, 4, 5, 2, 4].map((quality) => lacksRequiredRtkFix(emitEpoch({ quality })));
  expect(refusals).toEqual([false, false, false, true, true, false]);
  expect(emitEpoch({ quality: 0 })).toBeNull();
  expect(control.alarmCount).toBe(2);
  expect(onFirstRtkFix).toHaveBeenCalledTimes(1);
});

test("the user's choice to store without a fix holds", async () => {
  const { emitEpoch, onFirstRtkFix } = await startSession({ requiresRtkFix: false });
  emitEpoch();
  expect(lacksRequiredRtkFix(emitEpoch({ quality: 5 }))).toBe(false);
  expect(onFirstRtkFix).not.toHaveBeenCalled();
});

test('an average pauses on a float, and one that began on a float is stored as a float', async () => {
  const { emitEpoch } = await startSession();
  const [fixedFix, floatFix] = [4, 5].map((quality) => emitEpoch({ quality }));
  expect(advanceAveraging(startAveraging(fixedFix, 0), floatFix, 500, null).isPaused).toBe(true);
  expect(advanceAveraging(startAveraging(floatFix, 0), floatFix, 500, null).isPaused).toBe(false);
  const samples = [floatFix, fixedFix].map((fix) => createObservation(fix, SETTINGS));
  expect(averageGnssObservations(samples).solution.fixType).toBe('float');
});

test('an average skips a regained fix until its accuracy has arrived', async () => {
  const fix = (await startSession()).emitEpoch();
  const regainedFix = { ...fix, fixTime: fix.fixTime + 1000, horizontalAccuracy: null };
  expect(advanceAveraging(startAveraging(fix, 0), regainedFix, 500, null).fixes).toEqual([fix]);
});

test('20 Hz reaches the screens at 5 Hz, and a change of fix type at once', async () => {
  const { control, tracker } = await startSession();
  const listener = jest.fn();
  tracker.store.subscribe(listener);
  for (let index = 0; index < 19; index++) {
    control.emitText(buildEpoch());
    jest.advanceTimersByTime(50);
  }
  expect(listener).toHaveBeenCalledTimes(5);
  control.emitText(buildEpoch({ quality: 5 }));
  expect(tracker.getCurrentFix().receiver.solution.fixType).toBe('float');
});

test.each([
  ['noData', ''],
  ['noNmea', '\xb5b\x01\x07$\xfe*'],
  ['noGga', GSA_SENTENCES],
])('%s ends the position, until an epoch arrives', async (fault, text) => {
  const { emitEpoch, control, session, tracker } = await startSession();
  emitEpoch();
  for (let second = 0; second < 3; second++) {
    if (text) control.emitText(text);
    jest.advanceTimersByTime(1000);
  }
  expect([session.faultStore.getState(), tracker.getCurrentFix(), control.alarmCount]).toEqual([
    fault,
    null,
    1,
  ]);
  expect(emitEpoch()).not.toBeNull();
  expect(session.faultStore.getState()).toBeNull();
});

test('a dropped link ends the position at once and reconnects', async () => {
  const { emitEpoch, control, session, tracker } = await startSession();
  emitEpoch();
  control.failure = 'unreachable';
  control.dropLink();
  await jest.advanceTimersByTimeAsync(0);
  expect(tracker.getCurrentFix()).toBeNull();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(session.connection.store.getState()).toEqual({
    status: 'reconnecting',
    failure: 'unreachable',
  });
  control.failure = null;
  await jest.advanceTimersByTimeAsync(5000);
  expect(emitEpoch()).not.toBeNull();
  expect(control.alarmCount).toBe(1);
});

test('a silent link is reopened, and a denied permission is not asked for again', async () => {
  const { control, session } = await startSession();
  control.failure = 'denied';
  await jest.advanceTimersByTimeAsync(120_000);
  expect(control.attemptCount).toBe(2);
  expect(session.connection.store.getState()).toEqual({ status: 'failed', failure: 'denied' });
});

test('the link outlives its watch, reopens for a new baud rate, and closes with no timer left', async () => {
  const { control, session, releaseWatch, onUnwatchedDrop } = await startSession();
  releaseWatch();
  expect(control.isOpen()).toBe(true);
  session.setProfile({ ...PROFILE, link: { ...FAKE_LINK, baudRate: 4800 } });
  await jest.advanceTimersByTimeAsync(0);
  expect([control.attemptCount, session.connection.store.getState().status]).toEqual([
    2,
    'connected',
  ]);
  control.dropLink();
  await jest.advanceTimersByTimeAsync(1000);
  expect([onUnwatchedDrop.mock.calls.length, control.alarmCount]).toEqual([1, 0]);
  session.setProfile(null);
  await jest.advanceTimersByTimeAsync(0);
  expect([control.isOpen(), jest.getTimerCount()]).toEqual([false, 0]);
});

test('the raw log keeps every byte value, and only the latest traffic', async () => {
  const { control, session } = await startSession();
  const text = String.fromCharCode(...Array(256).keys());
  for (let index = 0; index < 5000; index++) control.emitText(text);
  const lines = session.connection.log.formatEntries().trimEnd().split('\n');
  expect(lines.length).toBeLessThan(1300);
  expect(JSON.parse(lines.at(-1).replace(/^\S+ < /, ''))).toBe(text);
});
