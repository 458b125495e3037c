import { ImportError } from './fileContents';

const MAX_FILE_BYTES = 50_000_000;
const MAX_POINT_COUNT = 200_000;
/** Vertices of lines and surfaces together. Also bounds DXF entities after blocks are expanded. */
const MAX_VERTEX_COUNT = 1_000_000;
/** Larger than any coordinate on Earth in millimetres. */
const MAX_COORDINATE = 1e11;

/** False for NaN. */
export function isCoordinate(value: unknown): value is number {
  return typeof value === 'number' && Math.abs(value) < MAX_COORDINATE;
}

function assertLimit(count: number, limit: number, description: string): void {
  if (count > limit) {
    throw new ImportError(`The file ${description}. Split it, or export only the part you need`);
  }
}

export function assertFileSize(byteCount: number): void {
  assertLimit(byteCount, MAX_FILE_BYTES, 'is larger than 50 MB');
}

export function assertUnzippedSize(byteCount: number): void {
  assertLimit(byteCount, MAX_FILE_BYTES, 'is larger than 50 MB when unzipped');
}

export function assertPointCount(pointCount: number): void {
  assertLimit(pointCount, MAX_POINT_COUNT, 'has more than 200,000 points');
}

export function assertVertexCount(vertexCount: number): void {
  assertLimit(vertexCount, MAX_VERTEX_COUNT, 'has more than 1,000,000 vertices');
}
