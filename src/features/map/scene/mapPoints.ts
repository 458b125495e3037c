import type { Job } from '@/core/job';
import { diffLists } from '@/core/lists';
import { visitInSlices } from '@/core/slices';
import { createSquareBounds, intersectsBounds, mergeBounds } from '@/domain/geometry/bounds';
import { type Bounds, computeBounds } from '@/domain/geometry/plane';
import { MIN_CLUSTER_EXTENT, PointIndex } from '@/domain/geometry/pointIndex';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';

/** An index of the points at one time, and the few changes since. */
export interface MapPoints {
  all: readonly SurveyPoint[];
  /** Null without a point on the grid. */
  bounds: Bounds | null;
  index: PointIndex<PlottedPoint>;
  unindexedPoints: PlottedPoint[];
  removedPoints: ReadonlySet<SurveyPoint>;
}

export interface PointSelection {
  points: PlottedPoint[];
  /** One point from each group that is too dense to draw whole. */
  samples: PlottedPoint[];
}

const MAX_CHANGE_COUNT = 200;
const MAX_COINCIDENT_COUNT = 12;

/** The maps of several screens share one index. */
const mapPointsByList = new WeakMap<readonly SurveyPoint[], MapPoints>();

function buildMapPoints(all: readonly SurveyPoint[]): MapPoints {
  const index = new PointIndex(all.filter(isPlotted));
  const bounds = computeBounds(index.points);
  return { all, bounds, index, unindexedPoints: [], removedPoints: new Set() };
}

function deriveMapPoints(all: readonly SurveyPoint[], previous: MapPoints): MapPoints {
  const { removed, added } = diffLists(previous.all, all);
  const { index, unindexedPoints, removedPoints } = previous;
  if (
    unindexedPoints.length + removedPoints.size + removed.length + added.length >
    MAX_CHANGE_COUNT
  )
    return buildMapPoints(all);
  const addedPoints = added.filter(isPlotted);
  return {
    all,
    bounds:
      removed.length > 0
        ? computeBounds(all.filter(isPlotted))
        : mergeBounds(previous.bounds, computeBounds(addedPoints)),
    index,
    unindexedPoints: unindexedPoints
      .filter((point) => !removed.includes(point))
      .concat(addedPoints),
    removedPoints: new Set([...removedPoints, ...removed]),
  };
}

/** Keeps the index of `previous` when `all` differs little from its list. */
export function getMapPoints(all: readonly SurveyPoint[], previous?: MapPoints): MapPoints {
  const mapPoints =
    mapPointsByList.get(all) ?? (previous ? deriveMapPoints(all, previous) : buildMapPoints(all));
  mapPointsByList.set(all, mapPoints);
  return mapPoints;
}

/**
 * The visible points within `bounds`, or an evenly spaced sample of at most `maxCount` of them.
 * Recently written points are added to the sample, so a point that was just captured is always drawn.
 */
export function* selectPoints(
  { index, unindexedPoints, removedPoints }: MapPoints,
  bounds: Bounds,
  maxCount: number,
  isVisible: (point: PlottedPoint) => boolean,
): Job<PointSelection> {
  const clusters = yield* index.listClusters(bounds, maxCount);
  // Earlier labels have priority, so the newest point comes first.
  const points = unindexedPoints
    .filter((point) => intersectsBounds(createSquareBounds(point, 0), bounds) && isVisible(point))
    .reverse();
  const samples: PlottedPoint[] = [];
  const isDrawn = (point: PlottedPoint): boolean => !removedPoints.has(point) && isVisible(point);
  yield* visitInSlices(clusters, ({ indices, extent }) => {
    const isCoincident = extent <= Math.SQRT2 * MIN_CLUSTER_EXTENT;
    const members: PlottedPoint[] = [];
    for (const pointIndex of isCoincident ? indices.slice(-MAX_COINCIDENT_COUNT) : indices) {
      if (isDrawn(index.points[pointIndex])) members.push(index.points[pointIndex]);
      if (members.length > 1 && !isCoincident) return void samples.push(members[0]);
    }
    points.push(...members);
  });
  return { points, samples };
}
