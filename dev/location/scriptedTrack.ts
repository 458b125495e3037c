import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import { applyLocalOffset, computeLocalOffset } from '@/domain/gnss/localOffset';
import type { LocationSample } from '@/services/location';

const ZERO_OFFSET = { e: 0, n: 0 };
/** Corners of a plot, in metres from the centre of the track. */
const WAYPOINTS = [
  { e: 0, n: 0 },
  { e: 28, n: 9 },
  { e: 22, n: 27 },
  { e: -7, n: 19 },
];
const WALKING_STEP_LENGTH = 1.4;
/** Steps spent standing on each corner, enough for a short average. */
const DWELL_STEP_COUNT = 8;
/** From further than this, in metres, the track jumps to `APPROACH_OFFSET` from its destination. */
const MAX_WALKING_DISTANCE = 300;
const APPROACH_OFFSET = { e: -9, n: -12 };
const NOISE_AMPLITUDE = 0.004;

export interface ScriptedTrack {
  /** Walks for one second. */
  advanceStep(): void;
  getSample(): LocationSample;
  /** Direction of the last step, in degrees from true north. */
  getHeading(): number;
  setDestination(position: GeographicPosition | null): void;
}

/** Deterministic noise from -1 to 1; `frequency` separates the channels. */
function computeNoise(stepIndex: number, frequency: number): number {
  return Math.sin(stepIndex * frequency) * Math.cos(stepIndex * frequency * 0.37);
}

/** A surveyor with an RTK rover who walks round a plot, or to a destination while there is one. */
export function createScriptedTrack(start: GeographicPosition): ScriptedTrack {
  let centre = start;
  let position = start;
  let destination: GeographicPosition | null = null;
  let heading = 0;
  let stepIndex = 0;
  let waypointIndex = 0;
  let dwellCount = 0;

  /** Returns the distance to `target` before the step. */
  function moveTowards(target: GeographicPosition, getStep: (distance: number) => number): number {
    const offset = computeLocalOffset(position, target);
    const distance = computeDistance(ZERO_OFFSET, offset);
    if (distance < 0.001) return 0;
    heading = computeBearing(ZERO_OFFSET, offset);
    const step = computePolarPoint(ZERO_OFFSET, heading, Math.min(distance, getStep(distance)));
    position = applyLocalOffset(position, step);
    return distance;
  }

  return {
    advanceStep() {
      stepIndex++;
      if (destination) {
        // Fast while far, at walking pace when near, and in ever smaller steps over the mark.
        moveTowards(destination, (distance) =>
          Math.max(distance / 5, Math.min(WALKING_STEP_LENGTH, distance * 0.6)),
        );
        return;
      }
      const waypoint = applyLocalOffset(centre, WAYPOINTS[waypointIndex]);
      const isAtWaypoint = moveTowards(waypoint, () => WALKING_STEP_LENGTH) === 0;
      if (isAtWaypoint && ++dwellCount >= DWELL_STEP_COUNT) {
        dwellCount = 0;
        waypointIndex = (waypointIndex + 1) % WAYPOINTS.length;
      }
    },
    getSample() {
      const { e, n } = computeLocalOffset(centre, position);
      const noise = {
        e: NOISE_AMPLITUDE * computeNoise(stepIndex, 1.3),
        n: NOISE_AMPLITUDE * computeNoise(stepIndex, 2.1),
      };
      return {
        coords: {
          ...applyLocalOffset(position, noise),
          altitude: 58 + 0.02 * e + 0.035 * n + 2 * NOISE_AMPLITUDE * computeNoise(stepIndex, 0.9),
          accuracy: 0.014 + 0.003 * computeNoise(stepIndex, 0.2),
          altitudeAccuracy: 0.022 + 0.004 * computeNoise(stepIndex, 0.2),
        },
        timestamp: Date.now(),
        mocked: null,
      };
    },
    getHeading: () => heading,
    setDestination(target) {
      destination = target;
      if (!target) return;
      const distance = computeDistance(ZERO_OFFSET, computeLocalOffset(position, target));
      if (distance <= MAX_WALKING_DISTANCE) return;
      centre = target;
      position = applyLocalOffset(target, APPROACH_OFFSET);
    },
  };
}
