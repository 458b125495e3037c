import { computeSinCos, normalizeBearing } from '@/core/angles';
import { computeBulge } from '@/domain/geometry/polyline';

import { isCoordinate } from '../import/limits';
import { parseDecimal } from '../import/parseDecimal';
import { type DxfEntity, getNumber, GROUP } from './entities';
import {
  combineTransforms,
  type DxfVertex,
  IDENTITY,
  isConformal,
  readPlaneTransform,
  readPosition,
  type Transform,
  transformVertex,
} from './transform';

export interface DxfShape {
  vertices: DxfVertex[];
  isClosed: boolean;
}

/** `isPlanar` means that the vertices are in the entity's object coordinate system. */
type ShapeReader = (entity: DxfEntity) => (DxfShape & { isPlanar: boolean }) | string;

/** A sweep of 359.9998°. More gives a radius too large to draw. */
const MAX_BULGE = 1e6;
const CLOSED_FLAG = 1;
const POLYLINE_3D_FLAG = 8;
const MESH_FLAGS = 16 | 64;
const SPLINE_FRAME_VERTEX_FLAG = 16;

const readLightPolyline: ShapeReader = (entity) => {
  const z = getNumber(entity, GROUP.elevation);
  const vertices: DxfVertex[] = [];
  entity.codes.forEach((code, index) => {
    const vertex = vertices.at(-1);
    if (code === GROUP.x) vertices.push({ e: parseDecimal(entity.values[index]), n: NaN, z });
    else if (code === GROUP.y && vertex) vertex.n = parseDecimal(entity.values[index]);
    else if (code === GROUP.bulge && vertex) vertex.bulge = parseDecimal(entity.values[index]);
  });
  const isClosed = (getNumber(entity, GROUP.flags) & CLOSED_FLAG) !== 0;
  return { vertices, isClosed, isPlanar: true };
};

const readPolyline: ShapeReader = (entity) => {
  const flags = getNumber(entity, GROUP.flags);
  if (flags & MESH_FLAGS) return 'Meshes are not imported. Explode it to 3D faces in CAD';
  const isPlanar = !(flags & POLYLINE_3D_FLAG);
  const elevation = getNumber(entity, GROUP.z, getNumber(entity, GROUP.elevation));
  const vertices = entity.children
    .filter((child) => !(getNumber(child, GROUP.flags) & SPLINE_FRAME_VERTEX_FLAG))
    .map((child) => {
      const vertex = readPosition(child);
      const bulge = getNumber(child, GROUP.bulge);
      if (isPlanar && elevation !== 0) vertex.z = elevation;
      if (isPlanar && bulge !== 0) vertex.bulge = bulge;
      return vertex;
    });
  return { vertices, isClosed: (flags & CLOSED_FLAG) !== 0, isPlanar };
};

/** Angles run counter-clockwise from east. A circle becomes two semicircles. */
const readArc: ShapeReader = (entity) => {
  const { e, n, z } = readPosition(entity);
  const radius = getNumber(entity, GROUP.size);
  if (!(radius > 0)) return 'It has no radius';
  const startAngle = getNumber(entity, GROUP.angle);
  const statedSweep = normalizeBearing(getNumber(entity, GROUP.endAngle) - startAngle);
  const isClosed = statedSweep === 0;
  const sweep = isClosed ? 180 : statedSweep;
  const [start, end] = [startAngle, startAngle + sweep].map((angle): DxfVertex => {
    const { sin, cos } = computeSinCos(angle);
    return { e: e + radius * cos, n: n + radius * sin, z };
  });
  start.bulge = computeBulge(-sweep);
  if (isClosed) end.bulge = start.bulge;
  return { vertices: [start, end], isClosed, isPlanar: true };
};

/** Justified text (groups 72 and 73) is anchored at its second position. */
const readTextAnchor: ShapeReader = (entity) => {
  const isJustified = getNumber(entity, 72) !== 0 || getNumber(entity, 73) !== 0;
  const code = isJustified && entity.codes.includes(GROUP.x + 1) ? GROUP.x + 1 : GROUP.x;
  return { vertices: [readPosition(entity, code)], isClosed: false, isPlanar: true };
};

function readPositions(
  entity: DxfEntity,
  count: number,
  isPlanar = false,
): ReturnType<ShapeReader> {
  const vertices: DxfVertex[] = [];
  while (vertices.length < count) vertices.push(readPosition(entity, GROUP.x + vertices.length));
  return { vertices, isClosed: false, isPlanar };
}

const SHAPE_READERS = new Map<string, ShapeReader>([
  ['POINT', (entity) => readPositions(entity, 1)],
  ['LINE', (entity) => readPositions(entity, 2)],
  ['3DFACE', (entity) => readPositions(entity, entity.codes.includes(GROUP.x + 3) ? 4 : 3)],
  ['INSERT', (entity) => readPositions(entity, 1, true)],
  ['MTEXT', (entity) => readPositions(entity, 1)],
  ['TEXT', readTextAnchor],
  ['LWPOLYLINE', readLightPolyline],
  ['POLYLINE', readPolyline],
  ['ARC', readArc],
  ['CIRCLE', readArc],
]);

function isValidVertex({ e, n, z, bulge = 0 }: DxfVertex): boolean {
  return isCoordinate(e) && isCoordinate(n) && isCoordinate(z) && Math.abs(bulge) < MAX_BULGE;
}

/** The geometry of `entity` in world coordinates, or the reason why it is left out. */
export function readShape(entity: DxfEntity, parentTransform: Transform): DxfShape | string {
  const shape = SHAPE_READERS.get(entity.type)?.(entity) ?? 'This kind of entity is not imported';
  if (typeof shape === 'string') return shape;
  const plane = shape.isPlanar ? readPlaneTransform(entity) : IDENTITY;
  if (!plane) return 'It is drawn on a tilted plane';
  const transform = combineTransforms(parentTransform, plane);
  const vertices = shape.vertices.map((vertex) => transformVertex(transform, vertex));
  if (vertices.length === 0 || !vertices.every(isValidVertex)) {
    return 'Its coordinates are missing or unreadable';
  }
  if (!isConformal(transform) && shape.vertices.some(({ bulge }) => bulge)) {
    return 'Its block is stretched, so its arcs are not circular';
  }
  return { vertices, isClosed: shape.isClosed };
}
