import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';

export interface AngleChain {
  /** Bearing of the first leg before adjustment. */
  firstBearing: number;
  /** False when the first bearing includes a measured angle that the closure checks. */
  isFirstBearingFixed: boolean;
  /** The clockwise angle at the start of each later leg. */
  angles: readonly number[];
  /** The angle at the last station, and the known bearing of its foresight. */
  closingSight: { angle: number; bearing: number } | null;
}

export interface CarriedBearings {
  /** The adjusted bearing of each leg. */
  bearings: number[];
  /** Carried minus known closing bearing, in degrees; null without a closing sight. */
  angularMisclosure: number | null;
  /** The number of angles that share the misclosure. */
  angleCount: number;
  /** Added to each of those angles, in degrees. */
  correction: number;
}

/** The bearing of the next leg, after turning `angle` clockwise from the back bearing. */
function turnBearing(bearing: number, angle: number): number {
  return normalizeBearing(bearing + 180 + angle);
}

/** The number of corrected angles that the bearing of leg `legIndex` includes. */
export function countCorrectedAngles(chain: AngleChain, legIndex: number): number {
  return chain.isFirstBearingFixed ? legIndex : legIndex + 1;
}

/** Carries the bearing through the angles and shares the angular misclosure equally among them. */
export function carryBearings(chain: AngleChain): CarriedBearings {
  const { firstBearing, angles, closingSight } = chain;
  const rawBearings = [firstBearing];
  angles.forEach((angle, index) => rawBearings.push(turnBearing(rawBearings[index], angle)));
  const angularMisclosure =
    closingSight &&
    normalizeSignedAngle(
      turnBearing(rawBearings[angles.length], closingSight.angle) - closingSight.bearing,
    );
  const angleCount = countCorrectedAngles(chain, rawBearings.length);
  const correction = 0 - (angularMisclosure ?? 0) / angleCount;
  const bearings = rawBearings.map((bearing, index) =>
    normalizeBearing(bearing + correction * countCorrectedAngles(chain, index)),
  );
  return { bearings, angularMisclosure, angleCount, correction };
}
