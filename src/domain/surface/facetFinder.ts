import Flatbush from 'flatbush';

import type { Job } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import { type Bounds, computeBounds } from '../geometry/plane';
import { clipToEastings, type Facet, measureFacet, MIN_FACET_AREA, readFacet } from './facet';

/** Lists, once each, the triangles that may overlap `facet` in plan. */
export type FacetFinder = (facet: Facet) => Facet[];

const MAX_STRIPS_PER_TRIANGLE = 64;
const MAX_STRIP_COUNT = 40_000;
/** A triangle gets one strip for each time that its bounding box holds this multiple of its area. */
const BOX_AREA_RATIO = 4;
const TRIANGLES_PER_STEP = 20;
const BOXES_PER_STEP = 4000;

/** A long diagonal triangle, as in a stockpile's base, is cut into strips, or every search would find it. */
function listBoxes(triangle: Facet, maxStripCount: number): Bounds[] {
  const { area } = measureFacet(triangle);
  const bounds = computeBounds(triangle);
  if (!bounds || area < MIN_FACET_AREA) return [];
  const { minE, maxE, minN, maxN } = bounds;
  const stripCount = Math.floor(
    Math.min(maxStripCount, ((maxE - minE) * (maxN - minN)) / (BOX_AREA_RATIO * area)),
  );
  if (stripCount < 2) return [bounds];
  const stripWidth = (maxE - minE) / stripCount;
  return Array.from({ length: stripCount }, (_, index) =>
    computeBounds(
      clipToEastings(triangle, minE + index * stripWidth, minE + (index + 1) * stripWidth),
    ),
  ).filter((box) => box !== null);
}

/** Facets, both given and returned, are relative to `origin`. Triangles with no area are omitted. */
export function* createFacetFinder(surface: Surface, origin: PlanePoint): Job<FacetFinder> {
  const triangleCount = surface.triangles.length / 3;
  const maxStripCount = Math.min(MAX_STRIPS_PER_TRIANGLE, MAX_STRIP_COUNT / triangleCount);
  const boxes: Bounds[] = [];
  const trianglesByBox: Facet[] = [];
  for (let index = 0; index < triangleCount; index++) {
    if (index % TRIANGLES_PER_STEP === 0) yield index / triangleCount;
    const triangle = readFacet(surface, index, origin);
    for (const box of listBoxes(triangle, maxStripCount)) {
      boxes.push(box);
      trianglesByBox.push(triangle);
    }
  }
  if (boxes.length === 0) return () => [];

  const spatialIndex = new Flatbush(boxes.length, 8);
  for (const { minE, minN, maxE, maxN } of boxes) {
    if (spatialIndex.add(minE, minN, maxE, maxN) % BOXES_PER_STEP === 0) yield 1;
  }
  spatialIndex.finish();
  return (facet) => {
    const bounds = computeBounds(facet);
    if (!bounds) return [];
    const triangles = spatialIndex
      .search(bounds.minE, bounds.minN, bounds.maxE, bounds.maxN)
      .map((index) => trianglesByBox[index]);
    return maxStripCount < 2 ? triangles : [...new Set(triangles)];
  };
}
