import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';

/** Distances are positive. A fall has a negative `rise` and `gradient`. */
export interface SlopeInput {
  horizontal: number | null;
  rise: number | null;
  slopeDistance: number | null;
  /** Rise ÷ horizontal distance. */
  gradient: number | null;
}

export type SolvedSlope = SlopeInput & { gradient: number };

function createSlope(horizontal: number, gradient: number): Outcome<SolvedSlope> {
  const rise = horizontal * gradient;
  return createSuccess({ horizontal, rise, slopeDistance: Math.hypot(horizontal, rise), gradient });
}

/** Solves a slope from any two values. A gradient alone gives a slope with no lengths. */
export function solveSlope(input: SlopeInput): Outcome<SolvedSlope> {
  const { horizontal, rise, slopeDistance, gradient } = input;
  const valueCount = Object.values(input).filter((value) => value !== null).length;
  if (valueCount === 1 && gradient !== null) return createSuccess({ ...input, gradient });
  if (valueCount !== 2) {
    const message = msg('Enter exactly two of the four values, or only the grade');
    return createFailure('valueCount', ['horizontal'], message);
  }
  if (gradient !== null) {
    if (horizontal !== null) return createSlope(horizontal, gradient);
    if (slopeDistance !== null)
      return createSlope(slopeDistance / Math.hypot(1, gradient), gradient);
    const run = requireValue(rise, 'rise') / gradient;
    return run > 0 && Number.isFinite(run)
      ? createSlope(run, gradient)
      : createFailure(
          'range',
          ['rise'],
          msg('The rise and the grade must both go up, or both go down'),
        );
  }
  if (slopeDistance === null) {
    const run = requireValue(horizontal, 'horizontal');
    return createSlope(run, requireValue(rise, 'rise') / run);
  }
  const knownSide = requireValue(horizontal ?? rise, 'horizontal or rise');
  if (horizontal === null ? slopeDistance <= Math.abs(knownSide) : slopeDistance < horizontal) {
    const length: Quantity = { kind: 'length', value: Math.abs(knownSide) };
    return createFailure('range', ['slopeDistance'], msg('Must be more than {length}', { length }));
  }
  const otherSide = Math.sqrt(slopeDistance ** 2 - knownSide ** 2);
  const run = horizontal ?? otherSide;
  return createSlope(run, (rise ?? otherSide) / run);
}
