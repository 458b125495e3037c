import { type Job, scaleProgress } from '@/core/job';
import type { Dataset } from '@/model/dataset';
import { createId } from '@/model/id';
import {
  convertGivenPosition,
  isPlotted,
  type PlottedPoint,
  type SurveyPoint,
} from '@/model/point';

import { computeDistance } from '../../geometry/plane';
import { CONVERSION_BATCH_SIZE, convertDataset, type GridConversion } from './gridConversion';
import { MIN_CHANGE_METRES } from './recomputePoints';

/** The records whose authoritative coordinates are eastings and northings. */
export interface GridRecords {
  points: PlottedPoint[];
  datasets: Dataset[];
}

/** The records that keep their place on the ground in another grid, with their new coordinates. */
export interface Conversion extends GridRecords {
  /** The largest change of coordinates, in metres. */
  maxDistance: number;
  /** These have no position in one of the two grids. */
  unconvertible: GridRecords;
}

export function isGridPoint(point: SurveyPoint): point is PlottedPoint {
  return !point.observation && isPlotted(point);
}

export function countRecords({ points, datasets }: GridRecords): number {
  return points.length + datasets.length;
}

/** A point that `conversion` returns as it is counts as neither converted nor unconvertible. */
export function* convertRecords(
  { points, datasets }: GridRecords,
  conversion: GridConversion,
): Job<Conversion> {
  const unconvertible: GridRecords = { points: [], datasets: [] };
  const result: Conversion = { points: [], datasets: [], maxDistance: 0, unconvertible };
  const convertPoint: GridConversion = (point) => {
    const position = conversion(point);
    if (position)
      result.maxDistance = Math.max(result.maxDistance, computeDistance(point, position));
    return position;
  };

  const stepCount = datasets.length + 1;

  for (let index = 0; index < points.length; index++) {
    if (index % CONVERSION_BATCH_SIZE === 0) yield index / points.length / stepCount;
    const point = points[index];
    const position = convertPoint(point);
    if (position === point) continue;
    if (position) result.points.push({ ...convertGivenPosition(point, conversion), ...position });
    else unconvertible.points.push(point);
  }
  for (const [index, dataset] of datasets.entries()) {
    const job = convertDataset(dataset, convertPoint);
    const payload = yield* scaleProgress(job, (index + 1) / stepCount, (index + 2) / stepCount);
    if (payload) result.datasets.push({ ...dataset, ...payload, revision: createId() });
    else unconvertible.datasets.push(dataset);
  }
  return result.maxDistance < MIN_CHANGE_METRES ? { ...result, points: [], datasets: [] } : result;
}
