import { createLine } from '@/calculators/core/geometryParts';
import {
  chooseEnlargement,
  createMarker,
  createPath,
  createPlanSketch,
} from '@/calculators/core/sketchParts';
import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { computeMean } from '@/core/statistics';
import { createEllipseLine } from '@/domain/geometry/ellipse';
import { interpolatePoint } from '@/domain/geometry/plane';
import type { Adjustment } from '@/domain/network/adjustNetwork';
import { scaleEllipse } from '@/domain/network/ellipses';
import { hasPlanPosition } from '@/domain/network/network';
import type { RelativePrecision } from '@/domain/network/relativePrecision';
import { type Geometry, type GeometryEllipse } from '@/model/geometry';
import { type Shape, type ShapeRole, type Sketch } from '@/model/sketch';

/** More ellipses than this would cover each other, so only the largest are drawn. */
const MAX_ELLIPSE_COUNT = 300;

/** The 95% ellipses of the points, and those of the observed lines at their midpoints. */
function listEllipses(
  { points, confidenceFactor }: Adjustment,
  lines: readonly RelativePrecision[],
): GeometryEllipse[][] {
  return [
    points
      .filter(hasPlanPosition)
      .flatMap(({ e, n, ellipse }) =>
        ellipse ? { e, n, ...scaleEllipse(ellipse, confidenceFactor) } : [],
      ),
    lines.flatMap(({ from, to, ellipse }) =>
      from.ellipse && to.ellipse ? { ...interpolatePoint(from, to, 0.5), ...ellipse } : [],
    ),
  ].map((ellipses) =>
    sortByKey(ellipses, ({ semiMajor }) => -semiMajor).slice(0, MAX_ELLIPSE_COUNT),
  );
}

export function buildNetworkGeometry(
  adjustment: Adjustment,
  pairs: readonly RelativePrecision[],
): Geometry {
  const lines = pairs.filter(({ isObserved }) => isObserved);
  return {
    lines: lines.map(({ from, to }) => createLine('reference', [from, to])),
    stations: [],
    ellipses: listEllipses(adjustment, lines).flat(),
  };
}

/** Empty for a network of heights alone. */
export function drawNetwork(adjustment: Adjustment, pairs: readonly RelativePrecision[]): Sketch[] {
  const lines = pairs.filter(({ isObserved }) => isObserved);
  if (lines.length === 0) return [];
  const [pointEllipses, lineEllipses] = listEllipses(adjustment, lines);
  const enlargement = chooseEnlargement(
    2 * computeMean(lines, ({ distance }) => distance),
    pointEllipses[0]?.semiMajor || Infinity,
  );
  const drawEllipses = (role: ShapeRole, ellipses: GeometryEllipse[]): Shape[] =>
    ellipses.map((ellipse) => ({ type: 'path', role, ...createEllipseLine(ellipse, enlargement) }));
  const shapes = [
    ...adjustment.points
      .filter(hasPlanPosition)
      .filter(({ ellipse }) => !ellipse || pointEllipses.length < MAX_ELLIPSE_COUNT)
      .map((point) => createMarker(point.ellipse ? 'result' : 'known', point, point.name)),
    ...lines.map(({ from, to }) => createPath('construction', [from, to])),
    ...drawEllipses('error', lineEllipses),
    ...drawEllipses('result', pointEllipses),
  ];
  return [
    {
      ...createPlanSketch(msg('Network'), shapes),
      caption: msg('95% ellipses, {enlargement} times their size', { enlargement }),
      legend: [
        { role: 'result', label: msg('Point') },
        { role: 'error', label: msg('Relative') },
      ],
    },
  ];
}
