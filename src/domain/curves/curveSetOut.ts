import { RADIANS_PER_DEGREE } from '@/core/angles';
import { clampValue } from '@/core/numbers';
import { createLineShape } from '@/domain/alignment/alignment';
import { chainShapes } from '@/domain/alignment/elements';
import type { KeyPoint } from '@/domain/alignment/stations';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computePolarPoint } from '@/domain/geometry/plane';
import type { AlignmentElement } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { computeTangentOffset, type TangentOffset } from './clothoid';
import { type HorizontalCurve, listCurveShapes } from './horizontalCurve';

export interface CurvePlacement {
  pi: PlanePoint;
  /** Bearing of the straight that leads to the PI. */
  bearing: number;
  /** 1 for a right turn and -1 for a left turn. */
  turnSign: number;
  scaleFactor: number;
}

/** A peg as seen from a tangent point. The angle and offset are towards the inside of the curve. */
export interface Sighting {
  /** Label of the instrument's tangent point. */
  origin: string;
  deflection: number;
  chord: number;
  tangentDistance: number;
  tangentOffset: number;
}

/** The curve's elements on the grid, with `straightLength` of each straight. */
export function placeCurve(
  curve: HorizontalCurve,
  { pi, bearing, turnSign, scaleFactor }: CurvePlacement,
  straightLength = 0,
): AlignmentElement[] {
  const start = computePolarPoint(
    pi,
    bearing,
    -(curve.entryTangent + straightLength) * scaleFactor,
  );
  const straights = straightLength > 0 ? [createLineShape(straightLength)] : [];
  const shapes = [...straights, ...listCurveShapes(curve, turnSign), ...straights];
  return chainShapes({ ...start, bearing }, shapes, scaleFactor);
}

/** BC and EC, or TS, SC, CS and ST, by distance from the start of the curve. */
export function listTangentPoints({ entry, exit, length }: HorizontalCurve): KeyPoint[] {
  return [
    { distance: 0, label: entry ? 'TS' : 'BC' },
    ...(entry ? [{ distance: entry.length, label: 'SC' }] : []),
    ...(exit ? [{ distance: length - exit.length, label: 'CS' }] : []),
    { distance: length, label: exit ? 'ST' : 'EC' },
  ];
}

function createSighting(origin: string, { along, offset }: TangentOffset): Sighting {
  return {
    origin,
    deflection: Math.atan2(offset, along) / RADIANS_PER_DEGREE,
    chord: Math.hypot(along, offset),
    tangentDistance: along,
    tangentOffset: offset,
  };
}

/**
 * Sights the entry transition from TS, the arc from BC or SC, and the exit transition back from ST.
 * `distance` is from the start of the curve. Returns null on the straights.
 */
export function computeSighting(curve: HorizontalCurve, distance: number): Sighting | null {
  const { entry, exit, circular, length } = curve;
  if (distance < -LENGTH_TOLERANCE || distance > length + LENGTH_TOLERANCE) return null;
  const run = clampValue(distance, 0, length);
  if (entry && run <= entry.length + LENGTH_TOLERANCE) {
    return createSighting('TS', computeTangentOffset(0, entry.parameter ** -2, run));
  }
  if (exit && run > length - exit.length + LENGTH_TOLERANCE) {
    return createSighting('ST', computeTangentOffset(0, exit.parameter ** -2, length - run));
  }
  const arcRun = run - (entry?.length ?? 0);
  return createSighting(entry ? 'SC' : 'BC', computeTangentOffset(1 / circular.radius, 0, arcRun));
}
