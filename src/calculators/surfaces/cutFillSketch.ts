import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { roundUpStep } from '@/domain/surface/contourInterval';
import type { DepthMap } from '@/domain/surface/depthMap';
import type { SurfaceVolume } from '@/domain/surface/volume';
import type { PlanePoint } from '@/model/geometry';
import type { PathShape, Sketch } from '@/model/sketch';

import { reducePaths, roundVertex } from './sketchPaths';

/** More shades of one colour cannot be told apart in sunlight. */
const MAX_BAND_COUNT = 6;
const MAX_OUTLINE_VERTEX_COUNT = 2000;

/** `origin` is that of the facets in `depthMap`. */
export function* drawCutFill(
  depthMap: DepthMap,
  origin: PlanePoint,
  { maxCutDepth, maxFillDepth }: SurfaceVolume,
  outlines: PathShape[],
  unitLength: number,
): Job<Sketch> {
  const step = roundUpStep(Math.max(maxCutDepth, maxFillDepth) / MAX_BAND_COUNT, unitLength);
  const { polygons, cellSize } = yield* depthMap.listPolygons(step);
  const bands = [...new Set(polygons.map(({ band }) => band))].sort(
    (first, second) => second - first,
  );
  const bandCount = Math.max(2, ...bands.map(Math.abs));
  const getStyle = (band: number): { role: 'cut' | 'fill'; shade: number } => ({
    role: band > 0 ? 'cut' : 'fill',
    shade: Math.round((90 * Math.abs(band)) / bandCount) / 100,
  });
  const shades = polygons.map(({ band, vertices }): PathShape => ({
    type: 'path',
    ...getStyle(band),
    isBorderless: true,
    isClosed: true,
    vertices: vertices.map(({ e, n }) => roundVertex({ e: origin.e + e, n: origin.n + n })),
  }));
  const { paths } = yield* scaleProgress(reducePaths(outlines, MAX_OUTLINE_VERTEX_COUNT), 1, 1);
  return {
    title: msg('Cut and fill'),
    frame: { type: 'project' },
    shapes: [...shades, ...paths],
    legend: bands.map((band) => ({
      ...getStyle(band),
      label:
        band > 0
          ? msg('Cut up to {depth}', { depth: { kind: 'length', value: Math.abs(band) * step } })
          : msg('Fill up to {depth}', { depth: { kind: 'length', value: Math.abs(band) * step } }),
    })),
    ...(cellSize !== null && {
      caption: msg('Shaded in cells of {cellSize}. The volumes use the full surface.', {
        cellSize: { kind: 'length', value: cellSize },
      }),
    }),
  };
}
