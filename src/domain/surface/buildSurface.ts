import { type Job, scaleProgress } from '@/core/job';
import { t } from '@/core/message';
import { computeSum } from '@/core/statistics';
import type { Surface } from '@/model/datasets/surface';
import type { SpatialPoint } from '@/model/geometry';

import {
  type HeightLine,
  type LineCrossing,
  type NamedVertex,
  splitAtCrossings,
} from './lineCrossings';
import { buildTriangles, type VertexPath } from './mesh/buildTriangles';
import { type SurfaceVertex, traceOutline } from './outline';
import { drapeRing } from './profile';
import { VertexSet } from './vertexSet';

export interface SurfacePoint extends SpatialPoint {
  name: string;
}

/** A closed line ends with its first point. */
export interface Breakline {
  name: string;
  points: readonly SurfacePoint[];
}

export interface SurfaceData {
  points: readonly SurfacePoint[];
  breaklines: readonly Breakline[];
  /** A simple ring, without a repeat of its first point. Null gives the convex hull. */
  boundary: readonly SurfacePoint[] | null;
}

/** Two heights at one position. The surface has `usedLevel`. */
export interface HeightConflict {
  type: 'duplicate' | 'crossing';
  e: number;
  n: number;
  usedName: string;
  usedLevel: number;
  otherName: string;
  otherLevel: number;
}

export interface BuiltSurface {
  /** Has no triangles when the points are collinear or all outside the boundary. */
  surface: Surface;
  breaklines: HeightLine[];
  heightlessNames: string[];
  conflicts: HeightConflict[];
}

/** Metres. Heights that differ by one unit of the third decimal still agree. */
const HEIGHT_TOLERANCE = 0.0015;
const POINTS_PER_STEP = 2000;
const INDICES_PER_STEP = 15_000;

function hasHeight(point: SurfacePoint): point is NamedVertex {
  return point.z !== null;
}

export function addRing(vertices: VertexSet, ring: SurfaceVertex[]): VertexPath {
  return [...ring, ring[0]].map(({ e, n, z }) => vertices.addVertex(e, n, z));
}

/** A junction at one height is no conflict, and neither is a breakline that crosses the boundary. */
function listCrossingConflicts(
  crossings: LineCrossing[],
  breaklines: HeightLine[],
): HeightConflict[] {
  return crossings.flatMap(({ lineIndices, points: [usedPoint, other], isJunction }) => {
    if (lineIndices.some((index) => index >= breaklines.length)) return [];
    if (isJunction && Math.abs(usedPoint.z - other.z) <= HEIGHT_TOLERANCE) return [];
    const [usedName, otherName] = lineIndices.map((index) => breaklines[index].name);
    const { e, n } = usedPoint;
    return [
      { type: 'crossing', e, n, usedName, usedLevel: usedPoint.z, otherName, otherLevel: other.z },
    ];
  });
}

/** Removes the triangles that have a vertex with a NaN height, and then the unused vertices. */
function* compactSurface({ coordinates, triangles }: Surface): Job<Surface> {
  const compact: Surface = { coordinates: [], triangles: [] };
  const newIndices = new Int32Array(coordinates.length / 3).fill(-1);
  for (let first = 0; first < triangles.length; first += 3) {
    if (first % INDICES_PER_STEP === 0) yield first / triangles.length;
    let heightSum = 0;
    for (let index = first; index < first + 3; index++)
      heightSum += coordinates[3 * triangles[index] + 2];
    if (Number.isNaN(heightSum)) continue;
    for (let index = first; index < first + 3; index++) {
      const vertex = triangles[index];
      if (newIndices[vertex] < 0) {
        newIndices[vertex] = compact.coordinates.length / 3;
        compact.coordinates.push(
          coordinates[3 * vertex],
          coordinates[3 * vertex + 1],
          coordinates[3 * vertex + 2],
        );
      }
      compact.triangles.push(newIndices[vertex]);
    }
  }
  return compact;
}

/** Triangulates inside a boundary that takes its heights from the unbounded surface. */
function* buildDrapedTriangles(
  vertices: VertexSet,
  breaklines: VertexPath[],
  boundary: readonly SurfacePoint[],
): Job<number[]> {
  const { coordinates } = vertices;
  const triangles = yield* scaleProgress(buildTriangles(coordinates, breaklines, []), 0, 0.35);
  if (triangles.length === 0) return triangles;
  const [hull] = yield* scaleProgress(traceOutline({ coordinates, triangles }), 0.35, 0.4);
  const drapedRing = yield* scaleProgress(
    drapeRing({ coordinates, triangles }, boundary),
    0.4,
    0.55,
  );
  const paths = [...breaklines, addRing(vertices, hull)];
  const ring = addRing(vertices, drapedRing);
  return yield* scaleProgress(buildTriangles(coordinates, paths, [ring]), 0.55, 1);
}

/**
 * A constrained Delaunay surface. Where heights conflict, points take precedence over breaklines,
 * and earlier ones over later ones. A boundary with a height at every corner is also a breakline.
 */
export function* buildSurface({ points, breaklines, boundary }: SurfaceData): Job<BuiltSurface> {
  const vertices = new VertexSet(
    points.length + computeSum(breaklines, (line) => line.points.length),
  );
  const { coordinates } = vertices;
  const vertexNames: string[] = [];
  const conflicts = new Map<string, HeightConflict>();
  const addConflict = (conflict: HeightConflict): void => {
    const key = [conflict.usedName, conflict.otherName, conflict.e, conflict.n].join('\n');
    conflicts.set(key, conflict);
  };
  const addPoint = ({ name, e, n, z }: NamedVertex): number => {
    const vertex = vertices.addVertex(e, n, z);
    if (vertex === vertexNames.length) vertexNames.push(name);
    else if (Math.abs(z - coordinates[3 * vertex + 2]) > HEIGHT_TOLERANCE) {
      const usedFields = { usedName: vertexNames[vertex], usedLevel: coordinates[3 * vertex + 2] };
      addConflict({ type: 'duplicate', e, n, ...usedFields, otherName: name, otherLevel: z });
    }
    return vertex;
  };

  const heightlessNames = new Set<string>();
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield (0.1 * index) / points.length;
    const point = points[index];
    if (hasHeight(point)) addPoint(point);
    else heightlessNames.add(point.name);
  }
  const lines: HeightLine[] = [];
  for (const line of breaklines) {
    for (const point of line.points) if (!hasHeight(point)) heightlessNames.add(point.name);
    const lineVertices = line.points.filter(hasHeight);
    if (lineVertices.length > 1) lines.push({ name: line.name, vertices: lineVertices });
  }
  const boundaryLines = boundary?.every(hasHeight)
    ? [{ name: t('Boundary'), vertices: [...boundary, boundary[0]] }]
    : [];
  const splitResult = yield* scaleProgress(
    splitAtCrossings(lines.concat(boundaryLines)),
    0.1,
    0.15,
  );
  const paths: VertexPath[] = [];
  for (const line of splitResult.lines) {
    yield 0.15;
    paths.push(line.vertices.map(addPoint));
  }
  listCrossingConflicts(splitResult.crossings, lines).forEach(addConflict);

  const job =
    boundary && boundaryLines.length === 0
      ? buildDrapedTriangles(vertices, paths, boundary)
      : buildTriangles(coordinates, paths.slice(0, lines.length), paths.slice(lines.length));
  const surface = { coordinates, triangles: yield* scaleProgress(job, 0.15, 0.95) };
  return {
    surface: boundary ? yield* scaleProgress(compactSurface(surface), 0.95, 1) : surface,
    breaklines: lines,
    heightlessNames: [...heightlessNames],
    conflicts: [...conflicts.values()],
  };
}
