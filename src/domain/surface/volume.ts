import type { Surface } from '@/model/datasets/surface';

import { computeBounds, type PlanePoint } from '../geometry/plane';
import { scaleProgress, type Job } from '../job';
import {
  clipAboveLevel,
  clipBelowLevel,
  clipToTriangle,
  computeSide,
  interpolateHeight,
  measureFacet,
  readFacet,
  type Facet,
} from './facet';
import { indexTriangles } from './sampleSurface';

export interface VolumeRequest {
  surface: Surface;
  /** A level in metres, or a second surface. */
  base: number | Surface;
  /** Limits the volume to the plan extent of these triangles. */
  region?: Surface | null;
  /** Receives each part of the compared area, relative to `getFacetOrigin`, with its depth as `z`. */
  onFacet?: (facet: Facet) => void;
}

/** In grid units. Cut is where the surface is above the base. */
export interface SurfaceVolume {
  cutVolume: number;
  fillVolume: number;
  cutArea: number;
  fillArea: number;
  planArea: number;
  maxCutDepth: number;
  maxFillDepth: number;
}

/** Lists the triangles whose bounding boxes meet that of `facet`. */
type TriangleFinder = (facet: Facet) => number[];

/** Square metres. The plane of a smaller triangle is rounding error. */
const MIN_AREA = 1e-9;
/** Metres. A smaller depth is rounding error between coincident surfaces. */
const MIN_DEPTH = 1e-7;
const CLIPS_PER_STEP = 500;

export function getFacetOrigin({ coordinates, triangles }: Surface): PlanePoint {
  return { e: coordinates[3 * triangles[0]], n: coordinates[3 * triangles[0] + 1] };
}

function* createTriangleFinder(surface: Surface, { e, n }: PlanePoint): Job<TriangleFinder> {
  const spatialIndex = yield* indexTriangles(surface);
  return (facet) => {
    const bounds = computeBounds(facet);
    return bounds
      ? spatialIndex.search(bounds.minE + e, bounds.minN + n, bounds.maxE + e, bounds.maxN + n)
      : [];
  };
}

function intersectFacet(facet: Facet, triangle: Facet): Facet {
  return computeSide(triangle[0], triangle[1], triangle[2]) < MIN_AREA
    ? []
    : clipToTriangle(facet, triangle);
}

function subtractPlane(facet: Facet, [first, second, third]: Facet): Facet {
  return facet.map((vertex) => ({
    e: vertex.e,
    n: vertex.n,
    z: vertex.z - interpolateHeight(first, second, third, vertex),
  }));
}

/** Adds a facet of depths to `totals`, split at the zero line. Returns false if it has no area. */
function accumulateFacet(totals: SurfaceVolume, facet: Facet): boolean {
  const whole = measureFacet(facet);
  if (whole.area < MIN_AREA) return false;
  let cutDepth = 0;
  let fillDepth = 0;
  for (let index = 0; index < facet.length; index++) {
    const { z } = facet[index];
    if (z > cutDepth) cutDepth = z;
    else if (-z > fillDepth) fillDepth = -z;
  }
  totals.planArea += whole.area;
  if (cutDepth > MIN_DEPTH) {
    const cut = fillDepth > 0 ? measureFacet(clipAboveLevel(facet, 0)) : whole;
    totals.cutArea += cut.area;
    totals.cutVolume += cut.volume;
    if (cutDepth > totals.maxCutDepth) totals.maxCutDepth = cutDepth;
  }
  if (fillDepth > MIN_DEPTH) {
    const fill = cutDepth > 0 ? measureFacet(clipBelowLevel(facet, 0)) : whole;
    totals.fillArea += fill.area;
    totals.fillVolume -= fill.volume;
    if (fillDepth > totals.maxFillDepth) totals.maxFillDepth = fillDepth;
  }
  return true;
}

/**
 * Exact volumes where the surface, the base and the region overlap. The depth is linear over the
 * intersection of a surface triangle with a base triangle, so each is a truncated prism. Every
 * surface must have at least one triangle.
 */
export function* computeSurfaceVolume({
  surface,
  base,
  region,
  onFacet,
}: VolumeRequest): Job<SurfaceVolume> {
  const origin = getFacetOrigin(surface);
  const findInBase =
    typeof base === 'number'
      ? null
      : yield* scaleProgress(createTriangleFinder(base, origin), 0, 0.1);
  const findInRegion =
    region && (yield* scaleProgress(createTriangleFinder(region, origin), 0.1, 0.1));
  const totals = {
    cutVolume: 0,
    fillVolume: 0,
    cutArea: 0,
    fillArea: 0,
    planArea: 0,
    maxCutDepth: 0,
    maxFillDepth: 0,
  };
  const addDepths = (facet: Facet): void => {
    if (accumulateFacet(totals, facet)) onFacet?.(facet);
  };
  const clipToRegion = (facet: Facet): Facet[] =>
    region && findInRegion
      ? findInRegion(facet).map((index) => intersectFacet(facet, readFacet(region, index, origin)))
      : [facet];

  const triangleCount = surface.triangles.length / 3;
  let clipCount = 0;
  for (let triangleIndex = 0; triangleIndex < triangleCount; triangleIndex++) {
    const progress = 0.1 + (0.9 * triangleIndex) / triangleCount;
    if (++clipCount % CLIPS_PER_STEP === 0) yield progress;
    for (const facet of clipToRegion(readFacet(surface, triangleIndex, origin))) {
      if (++clipCount % CLIPS_PER_STEP === 0) yield progress;
      if (facet.length < 3) continue;
      if (typeof base === 'number') {
        addDepths(facet.map(({ e, n, z }) => ({ e, n, z: z - base })));
        continue;
      }
      for (const baseIndex of findInBase?.(facet) ?? []) {
        if (++clipCount % CLIPS_PER_STEP === 0) yield progress;
        const baseTriangle = readFacet(base, baseIndex, origin);
        const overlap = intersectFacet(facet, baseTriangle);
        if (overlap.length > 2) addDepths(subtractPlane(overlap, baseTriangle));
      }
    }
  }
  return totals;
}
