import {
  isMarkedAngle,
  isNonZero,
  isNumericCell,
  parseCellAngle,
  parseCellNumber,
} from './cellValues';
import { COORDINATE_MEANINGS, type HeaderRole } from './parseHeaderCell';
import { canHoldDegrees, type ColumnProfile, isNumericColumn, omitRepeats } from './profileColumns';
import { type ColumnMap, type IndexPair } from './tableLayout';

export interface PositionMatch {
  /** Without the columns of `pairIndices`. */
  columns: ColumnMap;
  /** Two coordinate columns that the table does not identify, from left to right. */
  pairIndices: IndexPair | null;
  /** Every pair that could be the position. The user chooses when there are several. */
  candidates: IndexPair[];
}

type ColumnPair = [ColumnProfile, ColumnProfile];

/** No survey on a grid fits in a square of this side, in any unit, and every site in degrees does. */
export const MAX_DEGREE_SPREAD = 0.5;

function getIndices([first, second]: ColumnPair): IndexPair {
  return [Math.min(first.index, second.index), Math.max(first.index, second.index)];
}

/** Pairs each column of the first meaning with one of the second: by their other words, else in order. */
function listPairs(
  profiles: readonly ColumnProfile[],
  meanings: readonly HeaderRole[],
): ColumnPair[] {
  const [firstColumns, secondColumns] = meanings.map((meaning) =>
    profiles.filter(({ cell }) => cell?.meaning === meaning),
  );
  const pairs: ColumnPair[] = [];
  const pairedColumns = new Set<ColumnProfile>();
  for (const needsSameContext of [true, false]) {
    for (const first of firstColumns.filter((column) => !pairedColumns.has(column))) {
      const second = secondColumns.find(
        (column) =>
          !pairedColumns.has(column) &&
          (!needsSameContext || column.cell?.context === first.cell?.context),
      );
      if (!second) continue;
      pairedColumns.add(first).add(second);
      pairs.push([first, second]);
    }
  }
  return pairs;
}

/** Lower is better: numbers under headers that are fully understood, other numbers, then the rest. */
function ratePair(pair: ColumnPair): number {
  const isExact = pair.every(({ cell }) => cell?.isExact);
  const hasValues = pair.every(isNumericColumn) && pair.some(({ texts }) => texts.some(isNonZero));
  return Number(!isExact) + (hasValues ? 0 : 2);
}

function looksLikeDegrees(pair: ColumnPair): boolean {
  return (
    canHoldDegrees(pair) &&
    pair.every(({ texts }) => {
      const values = texts.flatMap((text) => parseCellNumber(text, '.') ?? []);
      return (
        texts.some(isMarkedAngle) ||
        (texts.some((text) => /[.,]\d{4,}[1-9]/.test(text)) &&
          Math.max(...values) - Math.min(...values) < MAX_DEGREE_SPREAD)
      );
    })
  );
}

/** Whether most numbers under a latitude or a longitude header are out of its range. */
function contradictsDegrees(pair: ColumnPair): boolean {
  return pair.some(({ texts }, index) => {
    const numbers = texts.filter(isNumericCell);
    const axis = index === 0 ? 'latitude' : 'longitude';
    return (
      numbers.filter((text) => parseCellAngle(text, axis) === null).length * 2 > numbers.length
    );
  });
}

/** Finds the coordinate columns that the header names, and checks them against their values. */
export function matchPosition(
  profiles: readonly ColumnProfile[],
  chosenIndices?: IndexPair,
): PositionMatch | null {
  const pairsByKind = COORDINATE_MEANINGS.map((meanings) => listPairs(profiles, meanings));
  const bestRating = Math.min(...pairsByKind.flat().map(ratePair));
  const bestPairsByKind = pairsByKind.map((pairs) =>
    omitRepeats(
      pairs.filter((pair) => ratePair(pair) === bestRating),
      (pair) => pair,
    ),
  );
  const candidates = bestPairsByKind.find((pairs) => pairs.length > 0)?.map(getIndices);
  if (!candidates) return null;

  const [grid, geographic, xy] = bestPairsByKind.map(
    (pairs): ColumnPair | undefined =>
      pairs.find((pair) => getIndices(pair)[0] === chosenIndices?.[0]) ?? pairs[0],
  );
  const isGrid = grid && !looksLikeDegrees(grid);
  const isGeographic = geographic && !contradictsDegrees(geographic);
  const unlabelledPair = isGrid
    ? undefined
    : (grid ?? xy ?? (isGeographic ? undefined : geographic));
  // GIS programs repeat the longitude and latitude as X and Y.
  const isRepeat = unlabelledPair && isGeographic && canHoldDegrees(unlabelledPair);
  return {
    columns: {
      ...(isGrid && { easting: grid[0].index, northing: grid[1].index }),
      ...(isGeographic && { latitude: geographic[0].index, longitude: geographic[1].index }),
    },
    pairIndices: unlabelledPair && !isRepeat ? getIndices(unlabelledPair) : null,
    candidates,
  };
}
