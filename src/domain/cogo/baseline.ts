import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type FieldPath,
  type Outcome,
  type Warning,
} from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { areCoincident, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeDistance, computeLineOffset, computePolarPoint } from '@/domain/geometry/plane';
import { type Arc, computeArc, computeBulge } from '@/domain/geometry/polyline';
import { createPolylineStakeLine } from '@/domain/stakeout/polylineStakeLine';
import type { LineStation, StakeLine } from '@/domain/stakeout/stakeLine';
import { type PlanePoint, type Polyline, type SpatialPoint } from '@/model/geometry';

import { computeCircle } from './circle';
import { checkMagnification } from './strength';

const MAX_PART_COUNT = 500;

/** An arc when it has a `middle` point or a `radius`; otherwise straight. */
export interface BaselineInput {
  start: SpatialPoint;
  end: SpatialPoint;
  middle: PlanePoint | null;
  /** Gives the shorter of the two arcs. */
  radius: number | null;
  turn: 'left' | 'right' | null;
}

/** Distances and offsets are grid distances ÷ `line.scaleFactor`. `arc` is on the grid. */
export interface Baseline {
  polyline: Polyline;
  line: StakeLine;
  length: number;
  arc: Arc | null;
}

export interface OffsetPosition extends PlanePoint {
  /** The foot of the perpendicular. */
  foot: LineStation;
  /** Positive to the right. */
  offset: number;
}

function resolveSweep(
  { start, middle, end, radius, turn }: BaselineInput,
  scaleFactor: number,
): Outcome<number> {
  if (middle) {
    // Positions along the arc are well fixed even where its centre is not, so no warning is kept.
    const circle = computeCircle(start, middle, end);
    return circle.ok ? createSuccess(circle.value.sweep) : circle;
  }
  if (radius === null) return createSuccess(0);
  const halfChord = computeDistance(start, end) / scaleFactor / 2;
  if (halfChord - radius >= LENGTH_TOLERANCE) {
    return createFailure(
      'radiusTooSmall',
      ['radius'],
      msg('The radius must be at least half the chord: {halfChord}', {
        halfChord: { kind: 'length', value: halfChord },
      }),
    );
  }
  const halfSweep = Math.asin(Math.min(1, halfChord / radius));
  // The mid-ordinate changes by sec(Δ/2) − 1 per unit of radius. That is unbounded at a semicircle,
  // so it is evaluated at the largest radius that rounds to the given one.
  const sensitivity = 1 / Math.sqrt(1 - (halfChord / (radius + LENGTH_TOLERANCE)) ** 2) - 1;
  return createSuccess(
    ((turn === 'left' ? -2 : 2) * halfSweep) / RADIANS_PER_DEGREE,
    checkMagnification(
      sensitivity,
      msg('The arc is nearly a semicircle, which three points fix better than a radius.'),
      msg('its middle'),
    ),
  );
}

export function createBaseline(input: BaselineInput, scaleFactor: number): Outcome<Baseline> {
  const sweep = resolveSweep(input, scaleFactor);
  if (!sweep.ok) return sweep;
  const [start, end] = [input.start, input.end].map(({ e, n, z }) => ({ e, n, z }));
  const bulge = computeBulge(sweep.value);
  const polyline = { vertices: [bulge ? { ...start, bulge } : start, end], isClosed: false };
  const line = areCoincident(start, end) ? null : createPolylineStakeLine(polyline, scaleFactor);
  if (!line)
    return createFailure(
      'coincidentPoints',
      ['end'],
      msg('The end is at the same position as the start'),
    );
  const arc = bulge ? computeArc(start, end, bulge) : null;
  return createSuccess({ polyline, line, length: line.keyDistances[1], arc }, sweep.warnings);
}

function checkExtension({ length }: Baseline, positions: readonly OffsetPosition[]): Warning[] {
  const outsideCount = positions.filter(({ foot }) => foot.isBeyondEnd).length;
  if (outsideCount === 0) return [];
  const getReach = ({ foot }: OffsetPosition): number =>
    Math.max(foot.distance, length - foot.distance);

  return [
    {
      code: 'beyondEnd',
      message: msg(
        '{outsideCount, plural, one {# point is} other {# points are}} beyond an end, so the line or arc is extended.',
        { outsideCount },
      ),
    },
    ...checkMagnification(
      getReach(findMaximum(positions, getReach)) / length,
      msg('The extension is much longer than the line or arc.'),
      msg('the farthest point'),
    ),
  ];
}

/** `getOffsetPath` locates the offset of the request at an index, for errors. */
export function computeOffsetPositions(
  baseline: Baseline,
  requests: readonly { distance: number; offset: number }[],
  getOffsetPath: (index: number) => FieldPath,
): Outcome<OffsetPosition[]> {
  const { line, arc } = baseline;
  const invalidIndex = requests.findIndex(
    ({ offset }) =>
      arc && offset * line.scaleFactor * Math.sign(arc.sweep) - arc.radius >= LENGTH_TOLERANCE,
  );
  if (invalidIndex >= 0) {
    return createFailure(
      'beyondCentre',
      getOffsetPath(invalidIndex),
      msg('This offset goes past the centre of the arc'),
    );
  }
  const positions = requests.map(({ distance, offset }) => {
    const foot = line.computeStation(distance);
    return {
      ...computePolarPoint(foot, foot.bearing + 90, offset * line.scaleFactor),
      foot,
      offset,
    };
  });
  return createSuccess(positions, checkExtension(baseline, positions));
}

export function measureOffsets(
  baseline: Baseline,
  points: readonly PlanePoint[],
): Outcome<OffsetPosition[]> {
  const { line, arc } = baseline;
  const centreIndex = points.findIndex((point) => arc && areCoincident(point, arc.centre));
  if (centreIndex >= 0) {
    return createFailure(
      'atCentre',
      ['points', centreIndex, 'point'],
      msg('This point is the centre of the arc, so it has no single chainage'),
    );
  }
  const positions = points.map(({ e, n }) => {
    const foot = line.findNearestStation({ e, n });
    return {
      e,
      n,
      foot,
      offset: computeLineOffset(foot, foot.bearing, { e, n }).offset / line.scaleFactor,
    };
  });
  return createSuccess(positions, checkExtension(baseline, positions));
}

/** Distances from 0 to `length` inclusive. The last part is the remainder. */
export function divideByInterval(length: number, interval: number): Outcome<number[]> {
  const partCount = Math.max(1, Math.ceil((length - LENGTH_TOLERANCE) / interval));
  if (partCount > MAX_PART_COUNT) {
    return createFailure(
      'tooManyParts',
      ['interval'],
      msg('This gives more than {limit} parts. Use a longer interval.', { limit: MAX_PART_COUNT }),
    );
  }
  if (partCount === 1) {
    return createFailure(
      'range',
      ['interval'],
      msg('The interval must be less than the length of {length}', {
        length: { kind: 'length', value: length },
      }),
    );
  }
  return createSuccess([
    ...Array.from({ length: partCount }, (_, index) => index * interval),
    length,
  ]);
}

/** Distances from 0 to `length` inclusive. */
export function divideEqually(length: number, partCount: number): Outcome<number[]> {
  if (!Number.isInteger(partCount) || partCount < 2 || partCount > MAX_PART_COUNT) {
    return createFailure(
      'range',
      ['partCount'],
      msg('Enter a whole number from 2 to {limit}', { limit: MAX_PART_COUNT }),
    );
  }
  return createSuccess(
    Array.from({ length: partCount + 1 }, (_, index) => (length * index) / partCount),
  );
}
