import { isWithinLimit } from '@/core/numbers';
import type { PlanePoint } from '@/model/geometry';

/** A linear misclosure below this many metres is a perfect closure. */
const PERFECT_MISCLOSURE = 0.0005;

export interface LinearClosure {
  linearMisclosure: number;
  totalLength: number;
}

/** `misE` and `misN` are the computed end minus the known end. */
export interface Closure extends LinearClosure {
  misE: number;
  misN: number;
}

export function computeClosure(
  end: PlanePoint,
  knownPoint: PlanePoint,
  totalLength: number,
): Closure {
  const misE = end.e - knownPoint.e;
  const misN = end.n - knownPoint.n;
  return { misE, misN, linearMisclosure: Math.hypot(misE, misN), totalLength };
}

/** The unrounded N of 1:N; null for a perfect closure. */
export function computePrecision({ linearMisclosure, totalLength }: LinearClosure): number | null {
  return linearMisclosure < PERFECT_MISCLOSURE ? null : totalLength / linearMisclosure;
}

/** True for a perfect closure, or a precision of 1:`denominator` or better. */
export function isClosureAccepted(closure: LinearClosure, denominator: number): boolean {
  return (
    closure.linearMisclosure < PERFECT_MISCLOSURE ||
    isWithinLimit(closure.linearMisclosure, closure.totalLength / denominator)
  );
}
