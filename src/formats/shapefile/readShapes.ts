import type { Job } from '@/core/job';
import type { SpatialPoint } from '@/model/geometry';

import { FEATURES_PER_STEP } from '../geo/FeatureCollector';
import { ImportError } from '../import/fileContents';
import { DAMAGED_FILE } from '../import/zipArchive';
import {
  SHAPE_TYPES,
  type ShapeKind,
  SHP_FILE_CODE,
  SHP_HEADER_SIZE,
  SHP_RECORD_HEADER_SIZE,
  Z_TYPE_OFFSET,
} from './shapeTypes';

export interface ShapeRecord {
  /** Null for a null shape and for a multipatch. */
  kind: ShapeKind | null;
  parts: SpatialPoint[][];
}

const SHAPE_KINDS = Object.keys(SHAPE_TYPES) as ShapeKind[];
const MULTIPATCH_TYPE = 31;

function readRecord(view: DataView): ShapeRecord {
  const type = view.getInt32(0, true);
  const kind = SHAPE_KINDS.find((candidate) => SHAPE_TYPES[candidate] === type % Z_TYPE_OFFSET);
  if (!kind || type >= MULTIPATCH_TYPE) return { kind: null, parts: [] };
  const hasZ = type === SHAPE_TYPES[kind] + Z_TYPE_OFFSET;
  const readPosition = (offset: number, zOffset: number): SpatialPoint => {
    const z = hasZ ? view.getFloat64(zOffset, true) : NaN;
    // NaN and values below -1e38 mean "no data".
    return {
      e: view.getFloat64(offset, true),
      n: view.getFloat64(offset + 8, true),
      z: z > -1e38 ? z : null,
    };
  };
  if (kind === 'point') return { kind, parts: [[readPosition(4, 20)]] };

  // The counts follow the type and a bounding box.
  const partCount = kind === 'multiPoint' ? 0 : view.getUint32(36, true);
  const pointCount = view.getUint32(kind === 'multiPoint' ? 36 : 40, true);
  const pointOffset = kind === 'multiPoint' ? 40 : 44 + 4 * partCount;
  const endOffset = pointOffset + 16 * pointCount;
  if (endOffset > view.byteLength) throw new ImportError(DAMAGED_FILE);
  const positions = Array.from({ length: pointCount }, (_, index) =>
    readPosition(pointOffset + 16 * index, endOffset + 16 + 8 * index),
  );
  const starts = Array.from({ length: partCount }, (_, index) =>
    view.getUint32(44 + 4 * index, true),
  );
  if (starts.some((start, index) => start < starts[index - 1])) throw new ImportError(DAMAGED_FILE);
  return {
    kind,
    parts:
      partCount > 1
        ? starts.map((start, index) => positions.slice(start, starts[index + 1]))
        : [positions],
  };
}

/** The records of a `.shp` file. Throws `RangeError` when one is truncated. */
export function* readShapes(bytes: Uint8Array): Job<ShapeRecord[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // Lengths are in 16-bit words.
  const fileLength = 2 * view.getUint32(24);
  if (view.getInt32(0) !== SHP_FILE_CODE || fileLength > bytes.length)
    throw new ImportError(DAMAGED_FILE);
  const records: ShapeRecord[] = [];
  for (let offset = SHP_HEADER_SIZE; offset < fileLength;) {
    if (records.length % FEATURES_PER_STEP === 0) yield offset / fileLength;
    const startOffset = offset + SHP_RECORD_HEADER_SIZE;
    offset = startOffset + 2 * view.getUint32(offset + 4);
    if (offset > bytes.length) throw new ImportError(DAMAGED_FILE);
    records.push(
      readRecord(new DataView(bytes.buffer, bytes.byteOffset + startOffset, offset - startOffset)),
    );
  }
  return records;
}
