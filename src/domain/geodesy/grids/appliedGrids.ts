import { type Georeference, GRID_KINDS, type GridKind } from '@/model/georeference';

import type { Geoid } from '../geoid';
import type { GeographicPosition } from '../projectGrid';
import { GridFileError } from './gridFile';
import type { LoadedGridFile } from './gridFileCache';
import { createGridGeoid, createGridShift } from './sampleGrid';

/** Why a grid gives no value. */
export interface AppliedGridError {
  kind: GridKind;
  name: string;
  reason: 'missing' | 'damaged' | 'outside';
}

export type LoadedGridFiles = Partial<Record<GridKind, LoadedGridFile>>;

/** Each direction gives null where the shift is not known. */
export interface DatumTransform {
  shiftToDatum(position: GeographicPosition): GeographicPosition | null;
  shiftFromDatum(position: GeographicPosition): GeographicPosition | null;
}

/** The grid files of a project. One that has an error gives no value, with no fallback. */
export interface AppliedGrids {
  /** Null when the project has no such grid. */
  datumTransform: DatumTransform | null;
  geoid: Geoid | null;
  /** Without `position`, only the faults of the files themselves. */
  listErrors(position?: GeographicPosition): AppliedGridError[];
}

export function applyGrids(
  { grids = {} }: Georeference,
  loadedFiles: LoadedGridFiles,
): AppliedGrids {
  const files = { ...loadedFiles };
  const shift = typeof files.shift === 'object' ? createGridShift(files.shift) : undefined;
  const geoid = typeof files.geoid === 'object' ? createGridGeoid(files.geoid) : undefined;

  /** A compressed block shows its damage only when it is first read. */
  function catchDamage<Value>(
    kind: GridKind,
    sampleFile: ((position: GeographicPosition) => Value) | undefined,
    missingValue: Value,
  ): (position: GeographicPosition) => Value {
    return (position) => {
      try {
        return sampleFile && files[kind] !== 'damaged' ? sampleFile(position) : missingValue;
      } catch (error) {
        if (!(error instanceof GridFileError)) throw error;
        files[kind] = 'damaged';
        return missingValue;
      }
    };
  }

  const [forward, inverse] = [shift?.shiftForward, shift?.shiftInverse].map((shiftPosition) =>
    catchDamage('shift', shiftPosition, null),
  );
  const [shiftToDatum, shiftFromDatum] = grids.shift?.isReversed
    ? [forward, inverse]
    : [inverse, forward];
  const getHeight = catchDamage('geoid', geoid?.getHeight, NaN);
  return {
    datumTransform: grids.shift ? { shiftToDatum, shiftFromDatum } : null,
    geoid: grids.geoid ? { getHeight } : null,
    listErrors: (position) =>
      GRID_KINDS.flatMap((kind): AppliedGridError[] => {
        const name = grids[kind]?.name;
        if (name === undefined) return [];
        const isOutside =
          position &&
          (kind === 'shift' ? !shiftToDatum(position) : Number.isNaN(getHeight(position)));
        const file = files[kind] ?? 'missing';
        if (typeof file === 'string') return [{ kind, name, reason: file }];
        return isOutside ? [{ kind, name, reason: 'outside' }] : [];
      }),
  };
}
