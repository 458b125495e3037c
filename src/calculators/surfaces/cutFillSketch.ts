import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { roundUpStep } from '@/domain/surface/contourInterval';
import type { DepthMap } from '@/domain/surface/depthMap';
import type { SurfaceVolume } from '@/domain/surface/volume';
import { type PlanePoint, type Polyline, type Relief } from '@/model/geometry';
import type { Sketch } from '@/model/sketch';

import { drawDepthBands, drawPolylines } from '../core/drawGeometry';
import { reducePaths, roundVertex } from './sketchPaths';

/** More shades of one colour cannot be told apart in sunlight. */
const MAX_BAND_COUNT = 6;
const MAX_OUTLINE_VERTEX_COUNT = 2000;

/** `origin` is that of the facets in `depthMap`. */
export function* drawCutFill(
  depthMap: DepthMap,
  origin: PlanePoint,
  { maxCutDepth, maxFillDepth }: SurfaceVolume,
  outlines: Polyline[],
  unitLength: number,
): Job<{ relief: Relief; sketch: Sketch }> {
  const step = roundUpStep(Math.max(maxCutDepth, maxFillDepth) / MAX_BAND_COUNT, unitLength);
  const { polygons, cellSize } = yield* depthMap.listPolygons(step);
  const bands = [...new Set(polygons.map(({ band }) => band))].sort(
    (first, second) => second - first,
  );
  const depthBands = bands.map((band) => ({
    depth: band * step,
    rings: polygons
      .filter((polygon) => polygon.band === band)
      .map(({ vertices }) =>
        vertices.map(({ e, n }) => roundVertex({ e: origin.e + e, n: origin.n + n })),
      ),
  }));
  const { shapes, legend } = drawDepthBands(depthBands);
  const { paths } = yield* scaleProgress(reducePaths(outlines, MAX_OUTLINE_VERTEX_COUNT), 1, 1);
  const sketch: Sketch = {
    title: msg('Cut and fill'),
    frame: { type: 'project' },
    shapes: [...shapes, ...drawPolylines('known', paths)],
    legend,
    ...(cellSize !== null && {
      caption: msg('Shaded in cells of {cellSize}. The volumes use the full surface.', {
        cellSize: { kind: 'length', value: cellSize },
      }),
    }),
  };
  return { relief: { edges: paths, breaklines: [], contours: [], depthBands }, sketch };
}
