import { sortByKey } from '@/core/lists';

import { isNonZero } from './cellValues';
import { OBJECT_SIZE_WORD } from './headerWords';
import { normalizeHeader } from './parseHeaderCell';
import { type ColumnProfile, isNumericColumn, isRowNumber, omitRepeats } from './profileColumns';

export interface RoleMatch {
  /** Provisional when there are `candidates`. */
  index: number | undefined;
  /** The columns between which the user must choose; empty when the match is certain. */
  candidates: number[];
}

/** Whole numbers up to this can be storeys, or the heights of trees. */
const MAX_STOREY_NUMBER = 40;
/** The geoid varies by less across a site, in metres or in feet. */
const MAX_SEPARATION_RANGE = 2;
/** Above the rank of any header. */
const UNSUITABLE_RATING = 10;
const MAX_GUESSED_NAME_LENGTH = 32;
const DATE_OR_TIME = /^\d{1,4}([-/.])\d\d?\1\d\d|^\d\d?:\d\d/;
const CHAINAGE = /^\d+\+\d/;

function acceptColumn(column: ColumnProfile | undefined): RoleMatch {
  return { index: column?.index, candidates: [] };
}

function chooseAmong(columns: readonly ColumnProfile[]): RoleMatch {
  const indices = omitRepeats(columns, (column) => [column]).map(({ index }) => index);
  return { index: indices.at(0), candidates: indices.length > 1 ? indices : [] };
}

/** The columns with the lowest rating. */
function selectBest(
  columns: readonly ColumnProfile[],
  rateColumn: (column: ColumnProfile) => number,
): ColumnProfile[] {
  const ratings = columns.map(rateColumn);
  const bestRating = Math.min(...ratings);
  return columns.filter((_, index) => ratings[index] === bestRating);
}

function isMostlyUnique({ texts }: ColumnProfile): boolean {
  return new Set(texts).size * 2 > texts.length;
}

function rateName(column: ColumnProfile): number {
  const { cell, type, texts } = column;
  // A station can be a chainage.
  const isMeasurement = type === 'decimal' || CHAINAGE.test(texts[0] ?? '');
  const penalty =
    UNSUITABLE_RATING * (type === 'empty' ? 2 : Number(isMeasurement || !isMostlyUnique(column)));
  return penalty + (cell?.rank ?? 0) + (isRowNumber(column) ? 0.5 : 0);
}

/** `columns` are those without a role. A column before `positionIndex` can be a name under any header. */
export function matchName(columns: readonly ColumnProfile[], positionIndex: number): RoleMatch {
  const namedColumns = columns.filter(({ cell }) => cell?.meaning === 'name');
  const bestColumns = selectBest(
    namedColumns.filter(({ cell }) => cell?.isExact),
    rateName,
  );
  const best = bestColumns.at(0);
  if (best && rateName(best) <= 1) return chooseAmong(bestColumns);

  const otherColumns = columns.filter((column) => {
    const { cell, index, type, texts } = column;
    const isEligible = cell ? cell.meaning === 'name' && !cell.isExact : index < positionIndex;
    if (!isEligible || rateName(column) >= UNSUITABLE_RATING) return false;
    if (type === 'integer') return !best && (cell !== null || index === 0);
    return texts.every(
      (text) => text.length <= MAX_GUESSED_NAME_LENGTH && !DATE_OR_TIME.test(text),
    );
  });
  const identifier = otherColumns.find(({ texts }) =>
    texts.every((text) => /^[^\d\s]{1,12} ?\d\S*$/.test(text)),
  );
  if (identifier) return acceptColumn(identifier);
  if (best)
    return chooseAmong([best, ...otherColumns.filter(({ index }) => index < positionIndex)]);
  // Text in the first column that repeats can be a name with several rows, or a code.
  const isFirstText =
    positionIndex > 0 &&
    columns.some(({ index, cell, type }) => index === 0 && !cell && type === 'text');
  if (otherColumns.length === 0 && isFirstText) return { index: undefined, candidates: [0] };
  return acceptColumn(
    selectBest(otherColumns, (column) => Number(!column.cell) + 2 * Number(isRowNumber(column))).at(
      0,
    ),
  );
}

export function matchCode(columns: readonly ColumnProfile[]): RoleMatch {
  const codeColumns = columns.filter(({ cell }) => cell?.meaning === 'code' && cell.isExact);
  return chooseAmong(
    selectBest(
      codeColumns,
      ({ cell, type }) => (cell?.rank ?? 0) + (type === 'empty' ? UNSUITABLE_RATING : 0),
    ),
  );
}

function isSpecific({ cell }: ColumnProfile): boolean {
  return cell?.rank === 0;
}

function canBeStorey(column: ColumnProfile): boolean {
  return (
    !isSpecific(column) &&
    column.type === 'integer' &&
    column.texts.every((text) => !(Math.abs(Number(text)) > MAX_STOREY_NUMBER))
  );
}

/** Whether the columns differ by a near-constant amount, as an elevation and its ellipsoidal height do. */
function isParallel(first: ColumnProfile, second: ColumnProfile): boolean {
  const parseValue = (text = ''): number => parseFloat(text.replace(',', '.'));
  const differences = first.texts.map(
    (text, index) => parseValue(text) - parseValue(second.texts[index]),
  );
  return Math.max(...differences) - Math.min(...differences) < MAX_SEPARATION_RANGE;
}

/** A table with no elevation asks about each column of numbers that has no other meaning. */
export function listUnusedNumbers(columns: readonly ColumnProfile[]): RoleMatch {
  const candidates = columns.filter(
    (column) =>
      isNumericColumn(column) &&
      !column.cell?.isExact &&
      !isRowNumber(column) &&
      column.texts.some(isNonZero) &&
      (!column.cell || column.cell.meaning === 'height'),
  );
  return { index: undefined, candidates: candidates.map(({ index }) => index) };
}

export function matchHeight(columns: readonly ColumnProfile[]): RoleMatch {
  const namedColumns = columns.filter(({ cell }) => cell?.meaning === 'height');
  let heights = namedColumns.filter(
    (column) => isNumericColumn(column) && column.texts.some(isNonZero),
  );
  if (heights.length === 0) {
    // Text under a certain header stays the elevation, so that each such row is reported.
    const exactColumn = namedColumns.find(
      (column) =>
        column.cell?.isExact &&
        (column.type !== 'text' || column.texts.some((text) => /^-?\d/.test(text))),
    );
    return exactColumn ? acceptColumn(exactColumn) : listUnusedNumbers(columns);
  }

  const preferColumns = (isPreferred: (column: ColumnProfile) => boolean): void => {
    if (heights.some(isPreferred)) heights = heights.filter(isPreferred);
  };
  const isEllipsoidal = ({ cell }: ColumnProfile): boolean => cell?.heightReference === 'ellipsoid';
  preferColumns((column) => !canBeStorey(column));
  if (
    heights.some((column) => isSpecific(column) && column.cell?.isExact && !isEllipsoidal(column))
  ) {
    preferColumns(({ cell }) => cell?.isExact === true);
  }
  const ellipsoidal = heights.find(isEllipsoidal);
  if (ellipsoidal) {
    preferColumns(
      (column) => !isEllipsoidal(column) && (isSpecific(column) || isParallel(column, ellipsoidal)),
    );
  }

  const match = chooseAmong(sortByKey(heights, (column) => Number(!isSpecific(column))));
  const [height] = heights;
  const describesObjects = columns.some(({ header }) =>
    OBJECT_SIZE_WORD.test(normalizeHeader(header)),
  );
  const isDoubtful =
    namedColumns.some((column) => isSpecific(column) && column.type === 'empty') ||
    !height.cell?.isExact ||
    canBeStorey(height) ||
    (describesObjects && height.cell.context === '');
  return heights.length === 1 && !isSpecific(height) && isDoubtful
    ? { index: undefined, candidates: [height.index] }
    : match;
}
