import { type Job, scaleProgress } from '@/core/job';
import { computeDistance } from '@/domain/geometry/plane';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import type { PlanePoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import { createId } from '@/model/id';
import { isPlotted, type SurveyPoint } from '@/model/point';

import { isHorizontalPair } from '../calibration/fitCalibration';
import type { ProjectGrid } from '../projectGrid';
import {
  CONVERSION_BATCH_SIZE,
  convertDataset,
  createGridConversion,
  type GridConversion,
} from './gridConversion';

export interface GeoreferenceChange {
  georeference: Georeference;
  previousGrid: ProjectGrid;
  grid: ProjectGrid;
  points: readonly SurveyPoint[];
  datasets: readonly Dataset[];
}

/** What recomputing the observed points from their raw positions does. Lengths are in metres. */
export interface Recomputation {
  observedCount: number;
  /** The points whose coordinates or elevation change, with their new values. */
  points: SurveyPoint[];
  maxDistance: number;
  /** The change of elevation with the largest magnitude. */
  maxElevationChange: number;
  gainedPositionCount: number;
  lostPositionCount: number;
}

/** What converting the grid points and datasets, so that they stay in place, would do. */
export interface Conversion {
  points: SurveyPoint[];
  datasets: Dataset[];
  /** The largest change of coordinates, in metres. */
  maxDistance: number;
  /** These have no position in one of the two grids and always keep their coordinates. */
  unconvertiblePointCount: number;
  unconvertibleDatasetNames: string[];
}

export interface ChangePlan {
  georeference: Georeference;
  recomputation: Recomputation;
  conversion: Conversion;
}

/** Under the millimetre that is displayed, and over the error of converting there and back. */
export const MIN_CHANGE_METRES = 0.0005;

function* recomputePoints({ points, grid }: GeoreferenceChange): Job<Recomputation> {
  const result: Recomputation = {
    observedCount: 0,
    points: [],
    maxDistance: 0,
    maxElevationChange: 0,
    gainedPositionCount: 0,
    lostPositionCount: 0,
  };
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    if (!point.observation) continue;
    if (++result.observedCount % CONVERSION_BATCH_SIZE === 0) yield index / points.length;
    const updated = { ...point, ...grid.reduceObservation(point.observation) };
    if (point.levelOrigin) updated.z = point.z;
    if (updated.e === point.e && updated.n === point.n && updated.z === point.z) continue;
    result.points.push(updated);

    if (isPlotted(point) && isPlotted(updated)) {
      result.maxDistance = Math.max(result.maxDistance, computeDistance(point, updated));
    } else if (isPlotted(updated)) result.gainedPositionCount++;
    else if (isPlotted(point)) result.lostPositionCount++;
    const elevationChange = updated.z === null || point.z === null ? 0 : updated.z - point.z;
    if (Math.abs(elevationChange) > Math.abs(result.maxElevationChange)) {
      result.maxElevationChange = elevationChange;
    }
  }
  return result;
}

function* convertRecords(change: GeoreferenceChange): Job<Conversion> {
  const { points, datasets, georeference } = change;
  const result: Conversion = {
    points: [],
    datasets: [],
    maxDistance: 0,
    unconvertiblePointCount: 0,
    unconvertibleDatasetNames: [],
  };
  const conversion = createGridConversion(change.previousGrid, change.grid);
  const convertPoint: GridConversion = (point) => {
    const converted = conversion(point);
    if (converted)
      result.maxDistance = Math.max(result.maxDistance, computeDistance(point, converted));
    return converted;
  };
  // The known marks of the calibration define the new grid, so they are already in it.
  const marks = georeference.calibration?.pairs.filter(isHorizontalPair) ?? [];
  const isMark = (point: PlanePoint): boolean =>
    marks.some((mark) => computeDistance(mark, point) < MIN_CHANGE_METRES);

  const stepCount = datasets.length + 1;
  for (let index = 0; index < points.length; index++) {
    if (index % CONVERSION_BATCH_SIZE === 0) yield index / points.length / stepCount;
    const point = points[index];
    if (point.observation || !isPlotted(point) || isMark(point)) continue;
    const converted = convertPoint(point);
    // Its calculation still holds bearings and typed coordinates of the previous grid.
    if (converted) result.points.push({ ...point, ...converted, positionOrigin: null });
    else result.unconvertiblePointCount++;
  }
  for (const [index, dataset] of datasets.entries()) {
    const job = convertDataset(dataset, convertPoint);
    const payload = yield* scaleProgress(job, (index + 1) / stepCount, (index + 2) / stepCount);
    if (payload) result.datasets.push({ ...dataset, ...payload, revision: createId() });
    else result.unconvertibleDatasetNames.push(dataset.name);
  }
  return result.maxDistance < MIN_CHANGE_METRES ? { ...result, points: [], datasets: [] } : result;
}

/** Computes everything that a new georeference would change, without writing it. */
export function* planGeoreferenceChange(change: GeoreferenceChange): Job<ChangePlan> {
  return {
    georeference: change.georeference,
    recomputation: yield* scaleProgress(recomputePoints(change), 0, 0.4),
    conversion: yield* scaleProgress(convertRecords(change), 0.4, 1),
  };
}

/** The one write that applies `plan`. Grid points and datasets change only with `shouldConvert`. */
export function buildChangeSet(plan: ChangePlan, shouldConvert: boolean): ChangeSet {
  const { georeference, recomputation, conversion } = plan;
  return {
    project: { georeference },
    points: { put: recomputation.points.concat(shouldConvert ? conversion.points : []) },
    datasets: { put: shouldConvert ? conversion.datasets : [] },
  };
}
