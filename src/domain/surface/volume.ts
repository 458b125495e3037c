import { type Job, scaleProgress } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import {
  clipAboveLevel,
  clipBelowLevel,
  clipToTriangle,
  type Facet,
  interpolateHeight,
  measureFacet,
  MIN_FACET_AREA,
  readFacet,
} from './facet';
import { createFacetFinder } from './facetFinder';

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

/** Metres. A smaller depth is rounding error between coincident surfaces. */
const MIN_DEPTH = 1e-7;
const CLIPS_PER_STEP = 500;

export function getFacetOrigin({ coordinates, triangles }: Surface): PlanePoint {
  return { e: coordinates[3 * triangles[0]], n: coordinates[3 * triangles[0] + 1] };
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
  if (whole.area < MIN_FACET_AREA) return false;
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
 * intersection of a surface triangle with a base triangle, so each is a truncated prism.
 */
export function* computeSurfaceVolume({
  surface,
  base,
  region,
  onFacet,
}: VolumeRequest): Job<SurfaceVolume> {
  const origin = getFacetOrigin(surface);
  const findInBase =
    typeof base === 'number' ? null : yield* scaleProgress(createFacetFinder(base, origin), 0, 0.1);
  const findInRegion =
    region && (yield* scaleProgress(createFacetFinder(region, origin), 0.1, 0.1));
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
    findInRegion?.(facet).map((triangle) => clipToTriangle(facet, triangle)) ?? [facet];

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
      for (const baseTriangle of findInBase?.(facet) ?? []) {
        if (++clipCount % CLIPS_PER_STEP === 0) yield progress;
        const overlap = clipToTriangle(facet, baseTriangle);
        if (overlap.length > 2) addDepths(subtractPlane(overlap, baseTriangle));
      }
    }
  }
  return totals;
}
