import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { mapInSlices } from '@/core/slices';
import { computeMinimum } from '@/core/statistics';
import type { DatasetPayload } from '@/model/dataset';
import { type Alignment, type ProfileCurve } from '@/model/datasets/alignment';
import type { Linework } from '@/model/datasets/linework';
import { type PlanePoint, type SpatialPoint, type Vertex } from '@/model/geometry';
import { createId } from '@/model/id';
import { convertGivenPosition } from '@/model/point';

import { computeDistance } from '../../geometry/plane';
import { scaleRoad } from '../../roads/scaleRoad';
import type { ProjectGrid } from '../projectGrid';
import type { GridRecords } from './convertRecords';

/** Another reading of the numbers that were entered as coordinates. */
export interface Reinterpretation {
  /** The length of their true unit ÷ the length of the unit that they were read in. */
  unitRatio: number;
  swapsAxes: boolean;
}

export const NO_REINTERPRETATION: Reinterpretation = { unitRatio: 1, swapsAxes: false };

const MAX_SAMPLE_COUNT = 50;
/** Metres. The site is known to 0.01°, so readings whose distances from it differ by less are tied. */
const DISTANCE_RESOLUTION = 2000;
/** Metres. Beyond this, being nearer to the site is no evidence for a reading. */
const MAX_SITE_DISTANCE = 50_000;

export function changesNumbers({ unitRatio, swapsAxes }: Reinterpretation): boolean {
  return unitRatio !== 1 || swapsAxes;
}

export function reinterpretPoint<Point extends Vertex>(
  point: Point,
  { unitRatio, swapsAxes }: Reinterpretation,
): Point {
  return {
    ...point,
    e: (swapsAxes ? point.n : point.e) * unitRatio,
    n: (swapsAxes ? point.e : point.n) * unitRatio,
    ...(typeof point.z === 'number' && { z: point.z * unitRatio }),
    ...(swapsAxes && point.bulge !== undefined && { bulge: -point.bulge }),
  };
}

function reinterpretAlignment(alignment: Alignment, reinterpretation: Reinterpretation): Alignment {
  const { unitRatio: ratio, swapsAxes } = reinterpretation;
  const curvatureRatio = (swapsAxes ? -1 : 1) / ratio;
  const scaleCurve = (curve: ProfileCurve): ProfileCurve =>
    curve.type === 'circle'
      ? { ...curve, radius: curve.radius * ratio }
      : { ...curve, inLength: curve.inLength * ratio, outLength: curve.outLength * ratio };
  return {
    ...alignment,
    startChainage: alignment.startChainage * ratio,
    elements: alignment.elements.map((element) => ({
      ...reinterpretPoint(element, reinterpretation),
      bearing: swapsAxes ? normalizeBearing(90 - element.bearing) : element.bearing,
      length: element.length * ratio,
      startCurvature: element.startCurvature * curvatureRatio,
      endCurvature: element.endCurvature * curvatureRatio,
    })),
    equations: alignment.equations.map(({ distance, aheadChainage }) => ({
      distance: distance * ratio,
      aheadChainage: aheadChainage * ratio,
    })),
    profile: alignment.profile.map(({ distance, z, curve }) => ({
      distance: distance * ratio,
      z: z * ratio,
      curve: curve && scaleCurve(curve),
    })),
    ...(alignment.road && { road: scaleRoad(alignment.road, ratio) }),
  };
}

function reinterpretLinework(linework: Linework, reinterpretation: Reinterpretation): Linework {
  const { unitRatio, swapsAxes } = reinterpretation;
  return {
    ...linework,
    lines: linework.lines.map((line) => ({
      ...line,
      vertices: line.vertices.map((vertex) => reinterpretPoint(vertex, reinterpretation)),
    })),
    texts: linework.texts?.map((text) => ({
      ...reinterpretPoint(text, reinterpretation),
      height: text.height * unitRatio,
      rotation: swapsAxes ? 90 - text.rotation : text.rotation,
    })),
    instances: linework.instances?.map((instance) => {
      const { e: ee, n: ne } = reinterpretPoint(
        { e: instance.ee, n: instance.ne },
        reinterpretation,
      );
      const { e: en, n: nn } = reinterpretPoint(
        { e: instance.en, n: instance.nn },
        reinterpretation,
      );
      return {
        ...reinterpretPoint(instance, reinterpretation),
        ee,
        en,
        ne,
        nn,
        zz: instance.zz * unitRatio,
      };
    }),
  };
}

function reinterpretDataset(
  dataset: DatasetPayload,
  reinterpretation: Reinterpretation,
): DatasetPayload {
  switch (dataset.kind) {
    case 'linework':
      return {
        kind: dataset.kind,
        content: reinterpretLinework(dataset.content, reinterpretation),
      };
    case 'surface': {
      const sourceOffsets = reinterpretation.swapsAxes ? [1, -1, 0] : [0, 0, 0];
      const coordinates = dataset.content.coordinates.map(
        (_, index, values) => values[index + sourceOffsets[index % 3]] * reinterpretation.unitRatio,
      );
      return { kind: dataset.kind, content: { ...dataset.content, coordinates } };
    }
    case 'alignment':
      return {
        kind: dataset.kind,
        content: reinterpretAlignment(dataset.content, reinterpretation),
      };
  }
}

function getFirstVertex({ kind, content }: DatasetPayload): PlanePoint | undefined {
  if (kind === 'linework')
    return content.lines[0]?.vertices[0] ?? content.instances?.[0] ?? content.texts?.[0];
  if (kind === 'alignment') return content.elements[0];
  const [e, n] = content.coordinates;
  return content.coordinates.length > 0 ? { e, n } : undefined;
}

/** False for assumed coordinates, even where the grid's area includes its zero. */
function isOnGrid({ e, n }: PlanePoint, grid: ProjectGrid): boolean {
  return grid.getCombinedFactor({ e, n, z: null }) !== null;
}

/** Null when `reinterpretation` changes nothing, or does not put `point` on a non-null `grid`. */
export function reinterpretOnGrid<Point extends Vertex>(
  point: Point,
  reinterpretation: Reinterpretation,
  grid: ProjectGrid | null,
): Point | null {
  const newPoint = changesNumbers(reinterpretation) && reinterpretPoint(point, reinterpretation);
  return newPoint && (!grid || isOnGrid(newPoint, grid)) ? newPoint : null;
}

/** The first record that `reinterpretation` puts on `grid`, at its new position. */
export function findReinterpretedExample(
  records: GridRecords,
  reinterpretation: Reinterpretation,
  grid: ProjectGrid,
): (SpatialPoint & { name: string }) | undefined {
  return listSamplesOnGrid(records, reinterpretation, grid)[0];
}

function listSamplesOnGrid(
  { points, datasets }: GridRecords,
  reinterpretation: Reinterpretation,
  grid: ProjectGrid,
): (SpatialPoint & { name: string })[] {
  const vertices = datasets.flatMap((dataset) => {
    const vertex = getFirstVertex(dataset);
    return vertex ? { e: vertex.e, n: vertex.n, z: null, name: dataset.name } : [];
  });
  return [...sampleItems(points, MAX_SAMPLE_COUNT), ...vertices]
    .map((point) => reinterpretPoint(point, reinterpretation))
    .filter((point) => isOnGrid(point, grid));
}

/**
 * The reading that puts `records` on `grid`, and nearest to `site` where that is known. Of tied
 * readings, the one that keeps the numbers in the grid's unit and in their order is preferred.
 */
export function findReinterpretation(
  records: GridRecords,
  unitRatio: number,
  grid: ProjectGrid,
  site: PlanePoint | null,
): Reinterpretation {
  const candidates = [false, true].flatMap((swapsAxes) =>
    [unitRatio, 1].map((ratio) => ({ unitRatio: ratio, swapsAxes })),
  );
  const distances = candidates.map((candidate) =>
    computeMinimum(listSamplesOnGrid(records, candidate, grid), (point) =>
      site ? Math.min(computeDistance(site, point), MAX_SITE_DISTANCE) : 0,
    ),
  );
  const maxDistance = Math.min(...distances) + DISTANCE_RESOLUTION;
  return candidates.find((_, index) => distances[index] < maxDistance) ?? NO_REINTERPRETATION;
}

/**
 * The records that `reinterpretation` puts on `grid`, with their new values. Any other, such as a
 * point that was entered correctly or on assumed coordinates, is left out.
 */
export function* reinterpretRecords(
  records: GridRecords,
  reinterpretation: Reinterpretation,
  grid: ProjectGrid | null,
): Job<GridRecords> {
  const points = yield* mapInSlices(records.points, (point) => {
    const newPoint = reinterpretOnGrid(
      convertGivenPosition(point, (position) => reinterpretPoint(position, reinterpretation)),
      reinterpretation,
      grid,
    );
    const { levelOrigin } = point;
    if (!newPoint || !levelOrigin?.previousZ) return newPoint ?? [];
    const previousZ = levelOrigin.previousZ * reinterpretation.unitRatio;
    return { ...newPoint, levelOrigin: { ...levelOrigin, previousZ } };
  });
  const datasets = records.datasets.flatMap((dataset) => {
    const vertex = getFirstVertex(dataset);
    if (!vertex || !reinterpretOnGrid(vertex, reinterpretation, grid)) return [];
    return { ...dataset, ...reinterpretDataset(dataset, reinterpretation), revision: createId() };
  });
  return { points: points.flat(), datasets };
}
