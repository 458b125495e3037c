import type { RichText } from '@/core/message';

import { type Draft, type DraftValue, type PointSnapshot } from './draft';
import {
  EMPTY_GEOMETRY,
  type Geometry,
  type LineKind,
  type Polyline,
  type Relief,
  type SpatialPoint,
  type Station,
} from './geometry';
import { type OutputPoint, type Report } from './report';
import {
  isContourRole,
  type MarkerShape,
  type PathShape,
  type ShapeRole,
  type Sketch,
} from './sketch';

// Format version 1 stored only sketches. This is the one place where a sketch's styles are read as meaning.

/** The kind of a path with the role `result`, by calculation type. */
const RESULT_KINDS: Partial<Record<string, LineKind>> = {
  area: 'boundary',
  deed: 'boundary',
  traverse: 'traverse',
  'angle-traverse': 'traverse',
  curve: 'centreline',
  alignment: 'centreline',
};
const SIGHT_TYPES = ['radiation', 'set-out', 'free-station'];
const SURFACE_TYPES = ['surface', 'surface-volume'];
/** In metres. A marker that was located from a chainage and offset is its point only to rounding. */
const MARKER_TOLERANCE = 1e-5;

function findLineKind(type: string, { role, isBorderless }: PathShape): LineKind | null {
  if (isBorderless || role === 'error') return null;
  if (SIGHT_TYPES.includes(type)) return 'sight';
  if (role === 'result') return RESULT_KINDS[type] ?? 'computed';
  if (role === 'known') return 'reference';
  return role === 'cut' ? 'division' : null;
}

function findQuantityValue(label: RichText | undefined): number | null {
  if (typeof label !== 'object') return null;
  for (const part of Array.isArray(label) ? label : Object.values(label.values ?? {}))
    if (typeof part === 'object' && 'value' in part) return part.value;
  return null;
}

/** A volume has a sketch of contours, unless it reads a saved surface, and then one of cut and fill. */
function migrateRelief(type: string, sketches: Sketch[]): Relief {
  const depthSketch = type === 'surface-volume' ? sketches.at(-1) : undefined;
  const contourSketch = sketches.find((sketch) => sketch !== depthSketch);
  const listPaths = (sketch?: Sketch): PathShape[] =>
    sketch?.shapes.filter((shape) => shape.type === 'path') ?? [];
  const listPolylines = (sketch: Sketch | undefined, role: ShapeRole): Polyline[] =>
    listPaths(sketch)
      .filter((path) => path.role === role)
      .map(({ vertices, isClosed }) => ({ vertices, isClosed }));
  return {
    edges: contourSketch
      ? listPolylines(contourSketch, 'result')
      : listPolylines(depthSketch, 'known'),
    breaklines: listPolylines(contourSketch, 'known'),
    contours: listPaths(contourSketch)
      .filter(({ role }) => isContourRole(role))
      .map(({ role, label, vertices, isClosed }) => {
        return {
          level: findQuantityValue(label),
          isMajor: role === 'majorContour',
          vertices,
          isClosed,
        };
      }),
    depthBands: (depthSketch?.legend ?? []).map(({ role, shade, label }) => ({
      depth: (findQuantityValue(label) ?? 0) * (role === 'cut' ? 1 : -1),
      rings: listPaths(depthSketch)
        .filter((path) => path.role === role && path.shade === shade)
        .map(({ vertices }) => vertices),
    })),
  };
}

function listSnapshots(values: Readonly<Record<string, DraftValue>>): PointSnapshot[] {
  return Object.values(values).flatMap((value) => {
    if (typeof value !== 'object' || value.type === 'dataset') return [];
    if (value.type === 'table') return value.rows.flatMap(({ cells }) => listSnapshots(cells));
    if (value.type === 'pointSet') return value.points;
    return value.type === 'point' && value.link && !value.isDetached ? value.link : [];
  });
}

function migrateStation(
  { role, e, n, label }: MarkerShape,
  outputs: readonly OutputPoint[],
  snapshots: readonly PointSnapshot[],
): Station {
  const [firstPart] = [label].flat();
  const name = typeof firstPart === 'string' ? firstPart.replace(/\s+Δ $/, '').trim() : '';
  const findPoint = <Point extends SpatialPoint & { name: string }>(
    points: readonly Point[],
  ): Point | undefined => {
    const matches = points.filter(
      (point) =>
        Math.abs(point.e - e) < MARKER_TOLERANCE && Math.abs(point.n - n) < MARKER_TOLERANCE,
    );
    return matches.find((point) => point.name === name) ?? matches[0];
  };
  const snapshot = findPoint(snapshots);
  const output = snapshot && role === 'known' ? undefined : findPoint(outputs);
  const isDepthLabel = role === 'cut' || role === 'fill';
  return {
    kind: role === 'result' ? 'computed' : 'known',
    name: (output ?? snapshot)?.name ?? (isDepthLabel ? '' : name),
    code: output?.code ?? null,
    e,
    n,
    z: (output ?? snapshot)?.z ?? null,
    outputKey: output?.key ?? null,
    pointId: output ? null : (snapshot?.pointId ?? null),
  };
}

/** The geometry that the sketches of a version 1 report depict. */
export function migrateGeometry(type: string, draft: Draft, report: Report): Geometry {
  // Its markers are staked points under the names of their design points.
  if (type === 'as-staked') return EMPTY_GEOMETRY;
  const sketches = report.sketches.filter(({ frame }) => frame.type === 'project');
  if (SURFACE_TYPES.includes(type))
    return { ...EMPTY_GEOMETRY, relief: migrateRelief(type, sketches) };
  const shapes = sketches.flatMap((sketch) => sketch.shapes);
  const snapshots = shapes.length > 0 ? listSnapshots(draft.values) : [];
  const stations = shapes
    .filter((shape) => shape.type === 'marker')
    .map((marker) => migrateStation(marker, report.points, snapshots));
  const lines = shapes.flatMap((shape) => {
    const kind = shape.type === 'path' && findLineKind(type, shape);
    return kind ? { kind, vertices: shape.vertices, isClosed: shape.isClosed } : [];
  });
  return { lines, stations };
}
