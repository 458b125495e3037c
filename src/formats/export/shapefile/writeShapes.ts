import type { Job } from '@/core/job';
import { computeMaximum, computeMinimum, computeSum } from '@/core/statistics';

import {
  SHAPE_TYPES,
  type ShapeKind,
  SHP_FILE_CODE,
  SHP_HEADER_SIZE,
  SHP_RECORD_HEADER_SIZE,
  Z_TYPE_OFFSET,
} from '../../shapefile/shapeTypes';

/** X, Y and Z of each vertex of a shape with one part. */
export type ShapeCoordinates = [x: number, y: number, z: number][];

export interface ShapeType {
  kind: Exclude<ShapeKind, 'multiPoint'>;
  hasZ: boolean;
}

const SHP_VERSION = 1000;
const INDEX_RECORD_SIZE = 8;
const POINTS_PER_STEP = 200;
/** The shape type, the bounding box, two counts and the start of one part. */
const LINE_HEADER_SIZE = 48;
/** A PointZ always has a measure, and any value below -1e38 means that it has none. */
const NO_MEASURE = -1e39;

/** Xmin, Ymin, Xmax, Ymax, Zmin and Zmax. */
function computeBox(vertices: ShapeCoordinates): number[] {
  const [x, y, z] = [0, 1, 2].map((axis) =>
    [computeMinimum, computeMaximum].map((computeExtreme) =>
      computeExtreme(vertices, (vertex) => vertex[axis]),
    ),
  );
  return [x[0], y[0], x[1], y[1], ...z];
}

/** Returns the offset after the values. */
function writeDoubles(view: DataView, offset: number, values: readonly number[]): number {
  values.forEach((value, index) => view.setFloat64(offset + 8 * index, value, true));
  return offset + 8 * values.length;
}

function getContentSize({ kind, hasZ }: ShapeType, vertexCount: number): number {
  if (kind === 'point') return hasZ ? 36 : 20;
  return LINE_HEADER_SIZE + 16 * vertexCount + (hasZ ? 16 + 8 * vertexCount : 0);
}

/** Writes what follows the shape type of the record content at `offset`. */
function writeContent(
  view: DataView,
  offset: number,
  { kind, hasZ }: ShapeType,
  vertices: ShapeCoordinates,
): void {
  if (kind === 'point') {
    writeDoubles(view, offset + 4, hasZ ? [...vertices[0], NO_MEASURE] : vertices[0].slice(0, 2));
    return;
  }
  const box = computeBox(vertices);
  writeDoubles(view, offset + 4, box.slice(0, 4));
  view.setInt32(offset + 36, 1, true);
  view.setInt32(offset + 40, vertices.length, true);
  const zOffset = writeDoubles(
    view,
    offset + LINE_HEADER_SIZE,
    vertices.flatMap(([x, y]) => [x, y]),
  );
  if (hasZ) writeDoubles(view, zOffset, [...box.slice(4), ...vertices.map(([, , z]) => z)]);
}

/** The main file and its index. Offsets and lengths in their headers count 16-bit words. */
export function* writeShapes(
  type: ShapeType,
  shapes: readonly ShapeCoordinates[],
): Job<{ shp: Uint8Array; shx: Uint8Array }> {
  const typeCode = SHAPE_TYPES[type.kind] + (type.hasZ ? Z_TYPE_OFFSET : 0);
  const box = computeBox(shapes.flat());
  const [shp, shx] = [
    computeSum(shapes, ({ length }) => SHP_RECORD_HEADER_SIZE + getContentSize(type, length)),
    INDEX_RECORD_SIZE * shapes.length,
  ].map((bodySize) => {
    const view = new DataView(new ArrayBuffer(SHP_HEADER_SIZE + bodySize));
    view.setInt32(0, SHP_FILE_CODE);
    view.setInt32(24, view.byteLength / 2);
    view.setInt32(28, SHP_VERSION, true);
    view.setInt32(32, typeCode, true);
    writeDoubles(view, 36, box);
    return view;
  });

  let offset = SHP_HEADER_SIZE;
  for (let index = 0; index < shapes.length; index++) {
    if (type.kind !== 'point' || index % POINTS_PER_STEP === 0) yield index / shapes.length;
    const contentSize = getContentSize(type, shapes[index].length);
    shx.setInt32(SHP_HEADER_SIZE + INDEX_RECORD_SIZE * index, offset / 2);
    shx.setInt32(SHP_HEADER_SIZE + INDEX_RECORD_SIZE * index + 4, contentSize / 2);
    shp.setInt32(offset, index + 1);
    shp.setInt32(offset + 4, contentSize / 2);
    offset += SHP_RECORD_HEADER_SIZE;
    shp.setInt32(offset, typeCode, true);
    writeContent(shp, offset, type, shapes[index]);
    offset += contentSize;
  }
  return { shp: new Uint8Array(shp.buffer), shx: new Uint8Array(shx.buffer) };
}
