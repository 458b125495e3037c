import type { ScriptedTrack } from '../location/scriptedTrack';
import { encodeEpoch } from './encodeNmea';
import type { SimulatedDevice } from './simulatedDevice';

const EPOCH_INTERVAL_MS = 1000;
const FIXED_QUALITY = 4;
/** Multiplies the accuracy of an epoch that is not fixed. */
const UNFIXED_ACCURACY_FACTOR = 20;

/** `script` repeats, with one character for each second: a GGA quality, or `x` to drop the link. */
export function createSimulatedReceiver(
  name: string,
  track: ScriptedTrack,
  script: string,
): SimulatedDevice {
  return {
    name,
    startDevice(port) {
      let epochIndex = 0;
      const timer = setInterval(() => {
        const step = script[epochIndex++ % script.length];
        if (step === 'x') return port.dropLink();
        const { coords, timestamp } = track.getSample();
        const factor = Number(step) === FIXED_QUALITY ? 1 : UNFIXED_ACCURACY_FACTOR;
        const accuracy = factor * (coords.accuracy ?? 0);
        const altitudeAccuracy = factor * (coords.altitudeAccuracy ?? 0);
        port.sendText(
          encodeEpoch(
            { coords: { ...coords, accuracy, altitudeAccuracy }, timestamp },
            Number(step),
          ),
        );
        track.advanceStep();
      }, EPOCH_INTERVAL_MS);
      return { stopDevice: () => clearInterval(timer) };
    },
  };
}
