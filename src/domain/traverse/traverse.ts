import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeRunningTotals } from '@/core/statistics';
import { isSamePosition } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  ORIGIN,
} from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import { type Closure, computeClosure } from './closure';

export type AdjustmentRule = 'bowditch' | 'transit';

export interface Leg {
  bearing: number;
  distance: number;
}

export interface TraverseInput {
  start: PlanePoint;
  /** Null for an open traverse. */
  close: PlanePoint | null;
  legs: readonly Leg[];
  /** Grid distance ÷ the distance of a leg. */
  scaleFactor: number;
  rule: AdjustmentRule;
}

export interface Station {
  raw: PlanePoint;
  correction: PlanePoint;
  adjusted: PlanePoint;
  cumulativeDistance: number;
}

export interface ComputedLeg extends Leg {
  /** Unadjusted departure and latitude on the grid. */
  delta: PlanePoint;
  adjusted: Leg;
}

/** Coordinates and their differences are on the grid. Distances are on the basis of the input. */
export interface Traverse {
  /** The start, then the end of each leg. */
  stations: Station[];
  legs: ComputedLeg[];
  totalLength: number;
  /** Null for an open traverse, whose corrections are 0. */
  closure: Closure | null;
  isLoop: boolean;
  scaleFactor: number;
}

/** The share of the misclosure on `axis` that each station takes, from 0 to 1. */
function computeShares(
  deltas: readonly PlanePoint[],
  cumulativeDistances: readonly number[],
  axis: keyof PlanePoint,
  rule: AdjustmentRule,
): number[] {
  const projections = computeRunningTotals(deltas.map((delta) => Math.abs(delta[axis])));
  // The transit rule is undefined when no leg has a component on the axis.
  const usesProjections = rule === 'transit' && projections[deltas.length] > 1e-6;
  const weights = usesProjections ? projections : cumulativeDistances;
  return weights.map((weight) => weight / weights[deltas.length]);
}

export function computeTraverse(input: TraverseInput): Outcome<Traverse> {
  const { start, close, legs, scaleFactor, rule } = input;
  const isLoop = close !== null && isSamePosition(start, close);
  if (isLoop && legs.length < 2) {
    return createFailure('tooFewLegs', ['legs'], msg('A loop needs at least 2 legs'));
  }

  // Sums are relative to the start, so their precision does not depend on the coordinates' size.
  const deltas = legs.map((leg) =>
    computePolarPoint(ORIGIN, leg.bearing, leg.distance * scaleFactor),
  );
  const offsetsE = computeRunningTotals(deltas.map((delta) => delta.e));
  const offsetsN = computeRunningTotals(deltas.map((delta) => delta.n));
  const distances = computeRunningTotals(legs.map((leg) => leg.distance));
  const totalLength = distances[legs.length];
  const end = { e: offsetsE[legs.length], n: offsetsN[legs.length] };
  const closure =
    close && computeClosure(end, { e: close.e - start.e, n: close.n - start.n }, totalLength);

  const sharesE = computeShares(deltas, distances, 'e', rule);
  const sharesN = computeShares(deltas, distances, 'n', rule);
  const stations = distances.map((cumulativeDistance, index): Station => {
    const raw = { e: start.e + offsetsE[index], n: start.n + offsetsN[index] };
    const correction = closure
      ? { e: 0 - closure.misE * sharesE[index], n: 0 - closure.misN * sharesN[index] }
      : ORIGIN;
    const adjustedPosition =
      close && index === legs.length
        ? { e: close.e, n: close.n }
        : { e: raw.e + correction.e, n: raw.n + correction.n };
    return { raw, correction, adjusted: adjustedPosition, cumulativeDistance };
  });
  const computedLegs = legs.map(({ bearing, distance }, index): ComputedLeg => {
    const from = stations[index].adjusted;
    const to = stations[index + 1].adjusted;
    const adjustedLeg = {
      bearing: computeBearing(from, to),
      distance: computeDistance(from, to) / scaleFactor,
    };
    return { bearing, distance, delta: deltas[index], adjusted: adjustedLeg };
  });
  return createSuccess(
    { stations, legs: computedLegs, totalLength, closure, isLoop, scaleFactor },
    closure ? [] : [{ code: 'noClosure', message: msg('No closure — not adjusted') }],
  );
}
