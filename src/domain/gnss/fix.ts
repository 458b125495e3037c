import type { CaptureSettings } from '@/model/captureSettings';
import { type GnssObservation, type GnssSolution, type HeightReference } from '@/model/observation';

import type { GeographicPosition } from '../geodesy/projectGrid';

/** What a directly connected receiver adds to a position. */
export interface ReceiverDetails {
  solution: GnssSolution;
  /** Metres from the top of the pole to the phase centre. */
  antennaOffset: number;
  requiresRtkFix: boolean;
  /** The receiver sent no geoid separation, so its height can be of any kind. */
  isHeightAmbiguous: boolean;
}

/** One position of the antenna, in degrees and metres. */
export interface Fix extends GeographicPosition {
  rawHeight: number | null;
  /** What the device's own receiver measures heights from. */
  heightReference: HeightReference;
  horizontalAccuracy: number | null;
  verticalAccuracy: number | null;
  /** Whether another app supplied the location; null on a platform that does not tell. */
  mocked: boolean | null;
  /** Milliseconds since the Unix epoch, on the receiver's clock. */
  fixTime: number;
  /** Milliseconds on the monotonic clock. */
  receivedAt: number;
  receiver?: ReceiverDetails;
}

export type AntennaSettings = Pick<CaptureSettings, 'poleHeight' | 'receiverHeightReference'>;

/** Worse than this, in metres, a fix usually comes from Wi-Fi or masts and not from satellites. */
export const POOR_ACCURACY_THRESHOLD = 20;

/** An unknown `accuracy` is never within a limit. */
export function isAccuracyWithin(accuracy: number | null, limit: number): boolean {
  // Android reports a 32-bit float: 0.05 arrives as 0.0500000007.
  return accuracy !== null && Math.fround(accuracy) <= Math.fround(limit);
}

export function lacksRequiredRtkFix({ receiver }: Fix): boolean {
  return receiver !== undefined && receiver.requiresRtkFix && receiver.solution.fixType !== 'fixed';
}

/** Null on a platform that does not tell whether another app supplied `fix`. */
function isHeightAmbiguous(fix: Fix): boolean | null {
  return fix.receiver?.isHeightAmbiguous ?? fix.mocked;
}

/** True when an external receiver supplies a height and neither it nor the user has stated its kind. */
export function needsHeightReference(fix: Fix, settings: AntennaSettings): boolean {
  return (
    isHeightAmbiguous(fix) === true &&
    fix.rawHeight !== null &&
    settings.receiverHeightReference === null
  );
}

/** Whether two fixes have the same source and kind of height, so that they can be averaged. */
export function isSameSource(first: Fix, second: Fix): boolean {
  return (
    isHeightAmbiguous(first) === isHeightAmbiguous(second) &&
    first.receiver?.antennaOffset === second.receiver?.antennaOffset
  );
}

/** The stated kind of height applies to every fix whose own kind is not certain. */
export function createObservation(fix: Fix, settings: AntennaSettings): GnssObservation {
  const { receiver } = fix;
  const statedReference =
    isHeightAmbiguous(fix) === false ? null : settings.receiverHeightReference;
  return {
    latitude: fix.latitude,
    longitude: fix.longitude,
    rawHeight: fix.rawHeight,
    heightReference: statedReference ?? fix.heightReference,
    poleHeight: settings.poleHeight,
    horizontalAccuracy: fix.horizontalAccuracy,
    verticalAccuracy: fix.verticalAccuracy,
    mocked: fix.mocked === true,
    fixTime: fix.fixTime,
    sampleCount: 1,
    spread: null,
    ...(receiver && { solution: receiver.solution, antennaOffset: receiver.antennaOffset }),
  };
}
