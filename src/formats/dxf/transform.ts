import { computeSinCos } from '@/core/angles';
import type { BlockInstance } from '@/model/datasets/linework';

import { type DxfEntity, getNumber, GROUP } from './entities';

/** A DXF position always has a Z, which is 0 in a 2D drawing. */
export interface DxfVertex {
  e: number;
  n: number;
  z: number;
  bulge?: number;
}

/** E = ee·e + en·n + shift.e, N = ne·e + nn·n + shift.n and Z = zz·z + shift.z. */
export interface Transform {
  ee: number;
  en: number;
  ne: number;
  nn: number;
  zz: number;
  shift: DxfVertex;
}

const ORIGIN: DxfVertex = { e: 0, n: 0, z: 0 };
export const IDENTITY: Transform = { ee: 1, en: 0, ne: 0, nn: 1, zz: 1, shift: ORIGIN };
/** The arbitrary axis algorithm for the normal (0, 0, −1), which CAD gives mirrored entities. */
const MIRRORED_PLANE: Transform = { ...IDENTITY, ee: -1, zz: -1 };
/** A tilt or distortion of this size moves a 10,000 km coordinate by 1 mm. */
const TOLERANCE = 1e-10;

/** The position whose X has group `code`. A missing X or Y gives NaN. */
export function readPosition(entity: DxfEntity, code: number = GROUP.x): DxfVertex {
  return {
    e: getNumber(entity, code, NaN),
    n: getNumber(entity, code + 10, NaN),
    z: getNumber(entity, code + 20, getNumber(entity, GROUP.elevation)),
  };
}

export function transformVertex(transform: Transform, vertex: DxfVertex): DxfVertex {
  if (transform === IDENTITY) return vertex;
  const { ee, en, ne, nn, zz, shift } = transform;
  const { e, n, z, bulge } = vertex;
  const result = {
    e: ee * e + en * n + shift.e,
    n: ne * e + nn * n + shift.n,
    z: zz * z + shift.z,
  };
  return bulge ? { ...result, bulge: bulge * Math.sign(ee * nn - en * ne) } : result;
}

/** Applies `inner` first. */
export function combineTransforms(outer: Transform, inner: Transform): Transform {
  if (inner === IDENTITY) return outer;
  return {
    ee: outer.ee * inner.ee + outer.en * inner.ne,
    en: outer.ee * inner.en + outer.en * inner.nn,
    ne: outer.ne * inner.ee + outer.nn * inner.ne,
    nn: outer.ne * inner.en + outer.nn * inner.nn,
    zz: outer.zz * inner.zz,
    shift: transformVertex(outer, inner.shift),
  };
}

/** A Z of 0 stands for no elevation. */
export function createInstance(
  { ee, en, ne, nn, zz, shift }: Transform,
  { layer, color }: Pick<BlockInstance, 'layer' | 'color'>,
  blockIndex = 0,
): BlockInstance {
  const { e, n } = shift;
  const instance = { blockIndex, layer, e, n, z: shift.z || null, ee, en, ne, nn, zz };
  return color ? { ...instance, color } : instance;
}

/** From the entity's object coordinate system to its parent's; null when its plane is tilted. */
export function readPlaneTransform(entity: DxfEntity): Transform | null {
  const tilt = Math.hypot(getNumber(entity, GROUP.normal), getNumber(entity, GROUP.normal + 10));
  if (!(tilt <= TOLERANCE)) return null;
  return getNumber(entity, GROUP.normal + 20, 1) < 0 ? MIRRORED_PLANE : IDENTITY;
}

/** From the coordinates of `block` to the plane of `insert`, for one cell of its array. */
export function readInsertTransform(
  insert: DxfEntity,
  block: DxfEntity,
  columnIndex: number,
  rowIndex: number,
): Transform {
  const { sin, cos } = computeSinCos(getNumber(insert, GROUP.angle));
  const rotation = { ee: cos, en: -sin, ne: sin, nn: cos, zz: 1, shift: readPosition(insert) };
  const [ee, nn, zz] = [GROUP.xScale, GROUP.yScale, GROUP.zScale].map((code) =>
    getNumber(insert, code, 1),
  );
  const shift = {
    e: columnIndex * getNumber(insert, GROUP.columnSpacing) - ee * getNumber(block, GROUP.x),
    n: rowIndex * getNumber(insert, GROUP.rowSpacing) - nn * getNumber(block, GROUP.y),
    z: -zz * getNumber(block, GROUP.z),
  };
  return combineTransforms(rotation, { ee, en: 0, ne: 0, nn, zz, shift });
}
