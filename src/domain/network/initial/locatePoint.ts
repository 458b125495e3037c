import { includeIf, sampleItems, sortByKey } from '@/core/lists';
import { computeSum, findMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { intersectCircles, intersectLineAndCircle, intersectLines } from '../../cogo/intersection';
import { type Direction, solveResection } from '../../cogo/resection';
import {
  computeBearing,
  computeDistance,
  computePolarPoint,
  type Line,
  ORIGIN,
} from '../../geometry/plane';
import { applySimilarity, fitSimilarity } from '../../geometry/similarity';

/** What ties a point to those that have positions. */
export interface PointTies {
  rays: Line[];
  circles: { centre: PlanePoint; radius: number }[];
  /** For each unoriented set at the point, its sights to known points. */
  stationSights: (Direction & { distance: number | undefined })[][];
}

/** Bounds the number of pairs and triples that are tried. */
const MAX_TIE_COUNT = 5;
/** The wrong one of two solutions must miss the other ties by this fraction of their separation. */
const MIN_MISFIT_RATIO = 0.005;

/** The sum of the distances by which `point` misses its ties. */
function computeMisfit(point: PlanePoint, { rays, circles, stationSights }: PointTies): number {
  const computeMiss = (origin: PlanePoint, bearing: number, target: PlanePoint): number =>
    computeDistance(computePolarPoint(origin, bearing, computeDistance(origin, target)), target);
  return (
    computeSum(rays, ({ origin, bearing }) => computeMiss(origin, bearing, point)) +
    computeSum(circles, ({ centre, radius }) => Math.abs(computeDistance(centre, point) - radius)) +
    computeSum(stationSights, ([first, ...others]) =>
      computeSum(others, (sight) =>
        computeMiss(
          point,
          computeBearing(point, first.point) + sight.direction - first.direction,
          sight.point,
        ),
      ),
    )
  );
}

function listPairs<Item>(items: readonly Item[]): [Item, Item][] {
  const sample = sampleItems(items, MAX_TIE_COUNT);
  return sample.flatMap((second, index) =>
    sample.slice(0, index).map((first): [Item, Item] => [first, second]),
  );
}

/** Polar points and free stations. */
function listMeasuredPositions({ rays, circles, stationSights }: PointTies): PlanePoint[] {
  const polarPoints = rays.flatMap(({ origin, bearing }) =>
    circles
      .filter(({ centre }) => centre === origin)
      .map(({ radius }) => computePolarPoint(origin, bearing, radius)),
  );
  const freeStations = stationSights.flatMap((sights) => {
    const pairs = sights.flatMap(({ point, direction, distance }) =>
      distance === undefined
        ? []
        : { source: computePolarPoint(ORIGIN, direction, distance), target: point },
    );
    const similarity = fitSimilarity(pairs, 1);
    return similarity ? applySimilarity(similarity, ORIGIN) : [];
  });
  return sampleItems([...freeStations, ...polarPoints], MAX_TIE_COUNT);
}

/** Intersections and resections. An intersection with two solutions counts only if another tie decides. */
function listIntersections(ties: PointTies): PlanePoint[] {
  const { rays, circles, stationSights } = ties;
  const outcomes = [
    ...listPairs(rays).map(([first, second]) => intersectLines(first, second, [])),
    ...listPairs(circles).map(([first, second]) => intersectCircles(first, second, [])),
    ...rays
      .slice(0, 2)
      .flatMap((ray) =>
        circles.slice(0, 2).map((circle) => intersectLineAndCircle(ray, circle, [])),
      ),
  ];
  const intersections = outcomes.flatMap((outcome): PlanePoint[] => {
    if (!outcome.ok) return [];
    const [best, other] = sortByKey(outcome.value.solutions, (point) => computeMisfit(point, ties));
    const isDecided =
      !other ||
      computeMisfit(other, ties) - computeMisfit(best, ties) >
        MIN_MISFIT_RATIO * computeDistance(best, other);
    return includeIf(isDecided, best);
  });
  const resections = stationSights.flatMap(([first, ...others]) =>
    listPairs(others).flatMap((pair) => {
      const outcome = solveResection([first, ...pair]);
      return outcome.ok ? outcome.value : [];
    }),
  );
  return [...intersections, ...resections];
}

/** The closed-form position that fits `ties` best; null when they give none, or two. */
export function locatePoint(ties: PointTies): PlanePoint | null {
  const measuredPositions = listMeasuredPositions(ties);
  const candidates = measuredPositions.length > 0 ? measuredPositions : listIntersections(ties);
  return candidates.length > 0
    ? findMaximum(candidates, (point) => -computeMisfit(point, ties))
    : null;
}
