import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type FieldPath, type Outcome } from '@/core/outcome';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import type { ElementShape } from '@/model/datasets/alignment';

import { type CircularCurve, computeCircularCurve } from './circularCurve';
import { computeTangentOffset } from './clothoid';

/** A clothoid from a straight to an arc. Angles are in degrees. */
export interface Transition {
  length: number;
  /** A, where A² = R × length. */
  parameter: number;
  /** θ, the change of direction. */
  angle: number;
  /** X and Y of the arc's start, from the straight. */
  endAbscissa: number;
  endOffset: number;
  /** p, by which the arc moves away from the straight. */
  shift: number;
  /** k, along the straight to the foot of the arc's centre. */
  shiftAbscissa: number;
  longTangent: number;
  shortTangent: number;
  longChord: number;
  /** At the arc's start, the angle between the long chord and the tangent. */
  backAngle: number;
}

export interface CurveDesign {
  /** Total deflection in degrees, in (0, 180). */
  delta: number;
  radius: number;
  /** Transition lengths; 0 for none. */
  entryLength: number;
  exitLength: number;
}

/** An arc between two straights, with an optional transition at each end. */
export interface HorizontalCurve {
  delta: number;
  circular: CircularCurve;
  entry: Transition | null;
  exit: Transition | null;
  /** From the PI to the start and to the end of the whole curve. */
  entryTangent: number;
  exitTangent: number;
  /** From the PI to the circle. */
  external: number;
  length: number;
}

function computeTransition(radius: number, length: number): Transition {
  const { along, offset, turn } = computeTangentOffset(0, 1 / (radius * length), length);
  return {
    length,
    parameter: Math.sqrt(radius * length),
    angle: turn / RADIANS_PER_DEGREE,
    endAbscissa: along,
    endOffset: offset,
    shift: offset - 2 * radius * Math.sin(turn / 2) ** 2,
    shiftAbscissa: along - radius * Math.sin(turn),
    longTangent: along - offset / Math.tan(turn),
    shortTangent: offset / Math.sin(turn),
    longChord: Math.hypot(along, offset),
    backAngle: (turn - Math.atan2(offset, along)) / RADIANS_PER_DEGREE,
  };
}

/** Fails at `transitionPath` when the transitions turn through more than the deflection. */
export function solveHorizontalCurve(
  { delta, radius, entryLength, exitLength }: CurveDesign,
  transitionPath: FieldPath,
): Outcome<HorizontalCurve> {
  const simple = computeCircularCurve(delta, radius);
  const arcLength = simple.arc - (entryLength + exitLength) / 2;
  if (arcLength < -LENGTH_TOLERANCE) {
    return createFailure(
      'transitionsOverlap',
      transitionPath,
      msg('The transitions overlap. Together they can be at most {length}', {
        length: { kind: 'length', value: 2 * simple.arc },
      }),
    );
  }
  const entry = entryLength > 0 ? computeTransition(radius, entryLength) : null;
  const exit = exitLength > 0 ? computeTransition(radius, exitLength) : null;
  const arcAngle = Math.max(0, delta - (entry?.angle ?? 0) - (exit?.angle ?? 0));
  const circular = computeCircularCurve(arcAngle, radius);
  const entryShift = entry?.shift ?? 0;
  const exitShift = exit?.shift ?? 0;
  const skew = (exitShift - entryShift) / computeSinCos(delta).sin;
  // Distances from the PI to the feet of the perpendiculars from the arc's centre.
  const entryFoot = simple.tangent * (1 + entryShift / radius) + skew;
  const exitFoot = simple.tangent * (1 + exitShift / radius) - skew;
  return createSuccess({
    delta,
    circular,
    entry,
    exit,
    entryTangent: entryFoot + (entry?.shiftAbscissa ?? 0),
    exitTangent: exitFoot + (exit?.shiftAbscissa ?? 0),
    external: entry || exit ? Math.hypot(entryFoot, radius + entryShift) - radius : simple.external,
    length: entryLength + circular.arc + exitLength,
  });
}

/** The curve's elements. `turnSign` is 1 for a right turn and -1 for a left turn. */
export function listCurveShapes(curve: HorizontalCurve, turnSign: number): ElementShape[] {
  const curvature = turnSign / curve.circular.radius;
  return [
    { length: curve.entry?.length ?? 0, startCurvature: 0, endCurvature: curvature },
    { length: curve.circular.arc, startCurvature: curvature, endCurvature: curvature },
    { length: curve.exit?.length ?? 0, startCurvature: curvature, endCurvature: 0 },
  ].filter((shape) => shape.length > 0);
}
