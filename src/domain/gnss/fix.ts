import type { CaptureSettings } from '@/model/captureSettings';
import type { GnssObservation, HeightReference } from '@/model/observation';

import type { GeographicPosition } from '../geodesy/projectGrid';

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
}

export type AntennaSettings = Pick<CaptureSettings, 'poleHeight' | 'receiverHeightReference'>;

/** Worse than this, in metres, a fix usually comes from Wi-Fi or masts and not from satellites. */
export const POOR_ACCURACY_THRESHOLD = 20;

/** An unknown `accuracy` is never within a limit. */
export function isAccuracyWithin(accuracy: number | null, limit: number): boolean {
  // Android reports a 32-bit float: 0.05 arrives as 0.0500000007.
  return accuracy !== null && Math.fround(accuracy) <= Math.fround(limit);
}

/** True when a receiver's app supplies a height and the user has not stated its kind. */
export function needsHeightReference(fix: Fix, settings: AntennaSettings): boolean {
  return fix.mocked === true && fix.rawHeight !== null && settings.receiverHeightReference === null;
}

/** The stated kind of height applies to every fix that is not known to be the device's own. */
export function createObservation(fix: Fix, settings: AntennaSettings): GnssObservation {
  const statedReference = fix.mocked === false ? null : settings.receiverHeightReference;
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
  };
}
