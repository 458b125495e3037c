import { computeSinCos, normalizeBearing } from '@/core/angles';
import { type Message, msg } from '@/core/message';
import { isSamePosition } from '@/domain/geometry/coincidence';
import { computeBulge } from '@/domain/geometry/polyline';
import type { LineworkLine } from '@/model/datasets/linework';

import { isCoordinate } from '../import/limits';
import { parseDecimal } from '../import/parseDecimal';
import { type DxfEntity, getNumber, GROUP } from './entities';
import type { EntityStyle } from './layerTable';
import {
  combineTransforms,
  type DxfVertex,
  IDENTITY,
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
type ShapeReader = (entity: DxfEntity) => (DxfShape & { isPlanar: boolean }) | Message;

export const TILTED_PLANE = msg('It is drawn on a tilted plane');
export const INVALID_COORDINATES = msg('Its coordinates are missing or unreadable');

/** A sweep of 359.9998°. More gives a radius too large to draw. */
const MAX_BULGE = 1e6;
/** In degrees. The chord of a longer arc is too short to fix its centre. */
const MAX_SEGMENT_SWEEP = 350;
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
  if (flags & MESH_FLAGS) return msg('Meshes are not imported. Explode it to 3D faces in CAD');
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
  if (!(radius > 0)) return msg('It has no radius');
  const startAngle = getNumber(entity, GROUP.angle);
  const statedSweep = normalizeBearing(getNumber(entity, GROUP.endAngle) - startAngle);
  const isClosed = statedSweep === 0;
  const segmentCount = isClosed || statedSweep > MAX_SEGMENT_SWEEP ? 2 : 1;
  const sweep = (isClosed ? 360 : statedSweep) / segmentCount;
  const vertices = Array.from({ length: isClosed ? 2 : segmentCount + 1 }, (_, index) => {
    const { sin, cos } = computeSinCos(startAngle + index * sweep);
    const vertex: DxfVertex = { e: e + radius * cos, n: n + radius * sin, z };
    if (index < segmentCount) vertex.bulge = computeBulge(-sweep);
    return vertex;
  });
  return { vertices, isClosed, isPlanar: true };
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
  ['LWPOLYLINE', readLightPolyline],
  ['POLYLINE', readPolyline],
  ['ARC', readArc],
  ['CIRCLE', readArc],
]);

function isValidVertex({ e, n, z, bulge = 0 }: DxfVertex): boolean {
  return isCoordinate(e) && isCoordinate(n) && isCoordinate(z) && Math.abs(bulge) < MAX_BULGE;
}

/** The geometry of `entity` in world coordinates, or the reason why it is left out. */
export function readShape(entity: DxfEntity, parentTransform: Transform): DxfShape | Message {
  const shape =
    SHAPE_READERS.get(entity.type)?.(entity) ?? msg('This kind of entity is not imported');
  if ('id' in shape) return shape;
  const plane = shape.isPlanar ? readPlaneTransform(entity) : IDENTITY;
  if (!plane) return TILTED_PLANE;
  const transform = combineTransforms(parentTransform, plane);
  const vertices = shape.vertices.map((vertex) => transformVertex(transform, vertex));
  if (vertices.length === 0 || !vertices.every(isValidVertex)) {
    return INVALID_COORDINATES;
  }
  return { vertices, isClosed: shape.isClosed };
}

/** The line of a LINE, polyline, ARC or CIRCLE in its parent's coordinates, or the reason for none. */
export function readLine(entity: DxfEntity, style: EntityStyle): LineworkLine | Message {
  const shape = readShape(entity, IDENTITY);
  if ('id' in shape) return shape;
  const vertices = shape.vertices.filter(
    (vertex, index, path) => index === path.length - 1 || !isSamePosition(vertex, path[index + 1]),
  );
  const isLoop = vertices.length > 2 && isSamePosition(vertices[0], vertices[vertices.length - 1]);
  if (isLoop) vertices.pop();
  if (vertices.length < 2) return msg('It has no length in plan');
  const isClosed = shape.isClosed || isLoop;
  const line: LineworkLine = { name: '', layer: style.layer, vertices, isClosed };
  if (style.color) line.color = style.color;
  if (vertices.every(({ z }) => z === 0)) for (const vertex of line.vertices) vertex.z = null;
  return line;
}
