import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import { buildBaseSurface } from '@/domain/surface/baseSurface';
import { buildSurface, type SurfacePoint } from '@/domain/surface/buildSurface';
import { DepthMap } from '@/domain/surface/depthMap';
import { measureSurface } from '@/domain/surface/measureSurface';
import { type SurfaceVertex, traceOutline } from '@/domain/surface/outline';
import { drapeRing } from '@/domain/surface/profile';
import { computeSurfaceVolume, getFacetOrigin, type SurfaceVolume } from '@/domain/surface/volume';
import type { DatasetPayload } from '@/model/dataset';
import type { Surface } from '@/model/datasets/surface';
import { type PlanePoint, type Relief } from '@/model/geometry';
import type { Sketch } from '@/model/sketch';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { CalculationContext } from '../core/definition';
import { getAppliedFactor } from '../core/distanceScale';
import { type ContourDrawing, drawContours } from './contourSketch';
import { drawCutFill } from './cutFillSketch';
import { readBoundary } from './readBoundary';
import {
  MIN_PLAN_AREA,
  type ResolvedSurface,
  resolveSavedSurface,
  resolveSurface,
} from './resolveSurface';
import type { VolumeInput } from './surfaceFields';
import { buildSurfaceDataset } from './surfaceReport';

export interface VolumeResult {
  ground: ResolvedSurface;
  /** On the chosen grid or ground basis. */
  volume: SurfaceVolume;
  /** Null for a saved surface. */
  contours: ContourDrawing | null;
  cutFillSketch: Sketch;
  relief: Relief;
  dataset: DatasetPayload | null;
}

/** The boundary of a volume on a saved surface, whose faces it must not change. */
interface Region {
  ring: SurfacePoint[];
  surface: Surface;
  planArea: number;
}

/** A smaller share of the area is the rounding of a common edge, not a partial overlap. */
const MIN_UNCOVERED_RATIO = 0.001;
/** A heap has this share of its volume below its base only if the base misses the toe. */
const MIN_OPPOSITE_VOLUME_RATIO = 0.02;

function* buildRegion(ring: SurfacePoint[], scaleFactor: number): Job<Region> {
  const boundary = ring.map((corner) => ({ ...corner, z: 0 }));
  const { surface } = yield* buildSurface({ points: [], breaklines: [], boundary });
  const { planArea } = yield* measureSurface(surface, scaleFactor);
  return { ring, surface, planArea };
}

function* resolveBase(
  input: VolumeInput,
  surface: Surface,
  outline: SurfaceVertex[][],
  region: Region | null,
): Job<Outcome<number | Surface>> {
  if (input.base === 'level') return createSuccess(requireValue(input.baseLevel, 'baseLevel'));
  if (input.baseSurface) {
    const base = yield* resolveSavedSurface(input.baseSurface.content, 'baseSurface', 1);
    return base.ok ? createSuccess(base.value.surface) : base;
  }
  const toe = region ? [yield* scaleProgress(drapeRing(surface, region.ring), 0, 0.5)] : outline;
  const isOnSurface = toe.every((ring) => ring.every(({ z }) => !Number.isNaN(z)));
  const base = isOnSurface ? yield* scaleProgress(buildBaseSurface(toe), 0.5, 1) : null;
  return base?.triangles.length
    ? createSuccess(base)
    : createFailure(
        'offSurface',
        ['boundary'],
        msg('For its own base, the stockpile needs a boundary that lies wholly on the surface'),
      );
}

/** Heights are true lengths already, so areas and volumes both scale with the square of the factor. */
function scaleVolume(volume: SurfaceVolume, scaleFactor: number): SurfaceVolume {
  const scaledVolume = { ...volume };
  for (const key of ['cutVolume', 'fillVolume', 'cutArea', 'fillArea', 'planArea'] as const)
    scaledVolume[key] /= scaleFactor ** 2;
  return scaledVolume;
}

function measurePerimeter(ring: PlanePoint[]): number {
  return computeSum(ring, (vertex, index) =>
    computeDistance(vertex, ring[(index + 1) % ring.length]),
  );
}

function listVolumeWarnings(
  input: VolumeInput,
  { planArea, cutVolume, fillVolume }: SurfaceVolume,
  requestedArea: number,
  hasRegion: boolean,
): Warning[] {
  const warnings: Warning[] = [];
  const uncoveredArea = requestedArea - planArea;
  if (uncoveredArea > MIN_UNCOVERED_RATIO * requestedArea) {
    warnings.push({
      code: 'partialOverlap',
      message: hasRegion
        ? msg(
            'Part of the boundary is off a surface. The volumes leave out {uncoveredArea} of {requestedArea}.',
            {
              uncoveredArea: { kind: 'area', value: uncoveredArea },
              requestedArea: { kind: 'area', value: requestedArea },
            },
          )
        : msg(
            'The surfaces only partly overlap. The volumes leave out {uncoveredArea} of {requestedArea}.',
            {
              uncoveredArea: { kind: 'area', value: uncoveredArea },
              requestedArea: { kind: 'area', value: requestedArea },
            },
          ),
    });
  }
  if (
    input.base === 'own' &&
    Math.min(cutVolume, fillVolume) > MIN_OPPOSITE_VOLUME_RATIO * Math.max(cutVolume, fillVolume)
  ) {
    warnings.push({
      code: 'baseCrossesGround',
      message: msg(
        'The ground is partly above its own base and partly below it. Check that the edge follows the toe, or set a boundary there.',
      ),
    });
  }
  return warnings;
}

export function* computeVolumeResult(
  input: VolumeInput,
  { scale, format, readCodedGround }: CalculationContext,
): Job<Outcome<VolumeResult>> {
  const scaleFactor = getAppliedFactor({ ...scale, basis: input.basis });
  const unitLength = METRES_PER_UNIT[format.lengthUnit];
  const ring = input.surface ? readBoundary(input, [], []) : createSuccess(null);
  if (!ring.ok) return ring;
  const region = ring.value && (yield* scaleProgress(buildRegion(ring.value, scaleFactor), 0, 0));
  if (region && region.planArea < MIN_PLAN_AREA)
    return createFailure('noArea', ['boundary'], msg('This boundary encloses no area'));
  const surfaceOutcome = yield* scaleProgress(
    resolveSurface(input, scaleFactor, readCodedGround),
    0,
    0.2,
  );
  if (!surfaceOutcome.ok) return surfaceOutcome;
  const ground = surfaceOutcome.value;
  const { surface } = ground;
  const outline = yield* scaleProgress(traceOutline(surface), 0.2, 0.25);
  const contours = input.surface
    ? createSuccess(null)
    : yield* scaleProgress(
        drawContours(ground, outline, input.contourInterval, unitLength),
        0.25,
        0.35,
      );
  if (!contours.ok) return contours;
  const base = yield* scaleProgress(resolveBase(input, surface, outline, region), 0.35, 0.4);
  if (!base.ok) return base;

  const requestedArea = (region ?? ground.measures).planArea;
  const limits: PlanePoint[][] = region ? [region.ring] : outline;
  const perimeter = computeSum(limits, (limit) => measurePerimeter(limit));
  const depthMap = new DepthMap(Math.min(requestedArea, ground.measures.planArea), perimeter);
  const volumeJob = computeSurfaceVolume({
    surface,
    base: base.value,
    region: region?.surface,
    onFacet: (facet) => depthMap.addFacet(facet),
  });
  const volume = scaleVolume(yield* scaleProgress(volumeJob, 0.4, 0.95), scaleFactor);
  if (volume.planArea < MIN_PLAN_AREA) {
    return input.baseSurface
      ? createFailure(
          'noOverlap',
          ['baseSurface'],
          region
            ? msg('The two surfaces do not overlap inside the boundary')
            : msg('The two surfaces do not overlap'),
        )
      : createFailure(
          'noOverlap',
          ['boundary'],
          msg('None of the surface is inside this boundary'),
        );
  }
  const limitPaths = limits.map((vertices) => ({ vertices, isClosed: true }));
  const cutFill = yield* scaleProgress(
    drawCutFill(depthMap, getFacetOrigin(surface), volume, limitPaths, unitLength),
    0.95,
    1,
  );
  const dataset = buildSurfaceDataset(ground, contours.value, input);
  const relief = { ...(contours.value ?? cutFill).relief, depthBands: cutFill.relief.depthBands };
  return createSuccess(
    { ground, volume, contours: contours.value, cutFillSketch: cutFill.sketch, relief, dataset },
    [
      ...listVolumeWarnings(input, volume, requestedArea, region !== null),
      ...surfaceOutcome.warnings,
    ],
  );
}
