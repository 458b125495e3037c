import { computeSum } from '@/core/statistics';
import type { Alignment, ElementShape } from '@/model/datasets/alignment';

export function createAlignment(
  values: Pick<Alignment, 'elements'> & Partial<Alignment>,
): Alignment {
  return { startChainage: 0, scaleFactor: 1, equations: [], profile: [], ...values };
}

export function computeAlignmentLength({ elements }: Pick<Alignment, 'elements'>): number {
  return computeSum(elements, (element) => element.length);
}

export function getElementType(shape: ElementShape): 'line' | 'arc' | 'clothoid' {
  if (shape.startCurvature !== shape.endCurvature) return 'clothoid';
  return shape.startCurvature === 0 ? 'line' : 'arc';
}

export function createLineShape(length: number): ElementShape {
  return { length, startCurvature: 0, endCurvature: 0 };
}

/** Index of the last span that starts at or before `distance`, or 0. `spans` is sorted. */
export function findSpanIndex(
  spans: readonly { startDistance: number }[],
  distance: number,
): number {
  let low = 0;
  let high = spans.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (spans[middle].startDistance <= distance) low = middle;
    else high = middle - 1;
  }
  return low;
}
