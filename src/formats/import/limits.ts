import { type Message, msg } from '@/core/message';
import { computeSum } from '@/core/statistics';

import { type FilePoint, ImportError } from './fileContents';

const MAX_FILE_BYTES = 50_000_000;
/** A DXF is read in chunks, so its text is never in memory whole. */
const MAX_DXF_BYTES = 200_000_000;
const MAX_POINT_COUNT = 200_000;
/** Vertices of lines and surfaces together. A text or a block instance counts as one. */
const MAX_VERTEX_COUNT = 1_000_000;
/** Vertices that block instances draw, which formats without blocks must hold. */
const MAX_DRAWN_VERTEX_COUNT = 20_000_000;
/** Larger than any coordinate on Earth in millimetres. */
const MAX_COORDINATE = 1e11;

/** False for NaN. */
export function isCoordinate(value: unknown): value is number {
  return typeof value === 'number' && Math.abs(value) < MAX_COORDINATE;
}

function assertLimit(count: number, limit: number, cause: Message): void {
  if (count > limit) {
    throw new ImportError(msg('{cause}. Split it, or export only the part you need', { cause }));
  }
}

export function assertFileSize(byteCount: number): void {
  assertLimit(byteCount, MAX_FILE_BYTES, msg('The file is larger than 50 MB'));
}

export function assertUnzippedSize(byteCount: number): void {
  assertLimit(byteCount, MAX_FILE_BYTES, msg('The file is larger than 50 MB when unzipped'));
}

export function assertPointCount(pointCount: number): void {
  assertLimit(pointCount, MAX_POINT_COUNT, msg('The file has more than 200,000 points'));
}

export function assertVertexCount(vertexCount: number): void {
  assertLimit(vertexCount, MAX_VERTEX_COUNT, msg('The file has more than 1,000,000 vertices'));
}

export function assertDxfSize(byteCount: number): void {
  if (byteCount <= MAX_DXF_BYTES) return;
  throw new ImportError(
    msg('The drawing is larger than 200 MB. Export only the layers that you need from CAD'),
  );
}

/** Why the chosen layers of a drawing cannot be imported; null when they can. */
export function findDrawingLimitError(size: {
  pointCount: number;
  vertexCount: number;
  drawnVertexCount: number;
}): Message | null {
  if (size.pointCount > MAX_POINT_COUNT) {
    return msg('These layers have more than 200,000 points. Choose fewer layers');
  }
  if (size.vertexCount > MAX_VERTEX_COUNT) {
    return msg('These layers have more than 1,000,000 vertices. Choose fewer layers');
  }
  return size.drawnVertexCount > MAX_DRAWN_VERTEX_COUNT
    ? msg('The symbols on these layers draw more than 20,000,000 vertices. Choose fewer layers')
    : null;
}

/** 50,000 points with 60 further columns. */
const MAX_ATTRIBUTE_COUNT = 3_000_000;

/** Not thrown, because the user can get under this limit in the preview. */
export function findAttributeLimitError(points: readonly FilePoint[]): Message | null {
  return computeSum(points, ({ attributes }) => attributes?.length ?? 0) > MAX_ATTRIBUTE_COUNT
    ? msg('The points have more than 3,000,000 attribute values. Set some columns to Not used')
    : null;
}

export function assertLineAttributeCount(valueCount: number): void {
  assertLimit(
    valueCount,
    MAX_ATTRIBUTE_COUNT,
    msg('The lines have more than 3,000,000 attribute values'),
  );
}
