import type { Job } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import type { PlanePoint } from '@/model/geometry';

import type { ErrorEllipse } from '../geometry/ellipse';
import { computeDistance } from '../geometry/plane';
import { type AdjustedPoint, type Adjustment } from './adjustNetwork';
import { type CofactorReader, computeRelativeEllipse, scaleEllipse } from './ellipses';
import { hasPlanPosition } from './network';
import { AXIS_COUNT } from './observationModel';

/** The ALTA/NSPS limit of relative positional precision: 2 cm + 50 ppm. */
const ALTA_CONSTANT = 0.02;
const ALTA_RATIO = 50e-6;

/** Every pair needs the full inverse, so a larger network is tested along its observed lines. */
const MAX_FULL_INVERSE_POINT_COUNT = 80;

export interface RelativePrecision {
  from: AdjustedPoint & PlanePoint;
  to: AdjustedPoint & PlanePoint;
  distance: number;
  /** At 95%. Its semi-major axis is the relative positional precision. */
  ellipse: ErrorEllipse;
  allowedPrecision: number;
  isObserved: boolean;
}

export interface RelativePrecisions {
  pairs: RelativePrecision[];
  hasEveryPair: boolean;
}

/** Omits the pairs of two fixed points that no observation joins. */
export function* computeRelativePrecisions(adjustment: Adjustment): Job<RelativePrecisions> {
  const { points, system, confidenceFactor } = adjustment;
  const getPairKey = (first: number, second: number): number =>
    Math.min(first, second) * points.length + Math.max(first, second);
  const observedKeys = new Set<number>();
  for (const {
    observation: { kind, from, to, backsight },
    weight,
  } of system.equations) {
    if (weight === 0 || from === to || kind === 'heightDifference' || kind === 'deltaN') continue;
    observedKeys.add(getPairKey(from, to)).add(getPairKey(from, backsight ?? to));
  }
  const planIndices = [...points.keys()].filter((index) => hasPlanPosition(points[index]));
  const hasEveryPair = planIndices.length <= MAX_FULL_INVERSE_POINT_COUNT;
  const pairKeys = new Set(observedKeys);
  const columns: Float64Array[] = [];
  for (const index of hasEveryPair ? planIndices : []) {
    for (const parameter of [index * AXIS_COUNT, index * AXIS_COUNT + 1])
      columns[parameter] = adjustment.computeCovarianceColumn(parameter);
    for (const otherIndex of planIndices)
      if (points[index].ellipse && otherIndex !== index)
        pairKeys.add(getPairKey(index, otherIndex));
    yield 0;
  }
  const getCovariance: CofactorReader = hasEveryPair
    ? (first, second) => columns[first][second]
    : adjustment.getCovariance;
  const pairs = yield* mapInSlices([...pairKeys], (key): RelativePrecision | null => {
    const [fromIndex, toIndex] = [Math.floor(key / points.length), key % points.length];
    const [from, to] = [points[fromIndex], points[toIndex]];
    if (!hasPlanPosition(from) || !hasPlanPosition(to)) return null;
    const distance = computeDistance(from, to);
    const ellipse = scaleEllipse(
      computeRelativeEllipse(getCovariance, fromIndex, toIndex),
      confidenceFactor,
    );
    return {
      from,
      to,
      distance,
      ellipse,
      allowedPrecision: ALTA_CONSTANT + ALTA_RATIO * distance,
      isObserved: observedKeys.has(key),
    };
  });
  return { pairs: pairs.filter((pair) => pair !== null), hasEveryPair };
}
