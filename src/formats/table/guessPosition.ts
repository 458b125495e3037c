import { parseCellNumber } from './cellValues';
import type { PositionMatch } from './matchPosition';
import { COORDINATE_MEANINGS } from './parseHeaderCell';
import { type ColumnProfile, isNumericColumn, isRowNumber } from './profileColumns';
import type { IndexPair } from './tableLayout';

const MAX_RIVAL_COUNT = 5;

/** The decimal logarithm of the largest value. */
function getMagnitude({ texts }: ColumnProfile): number {
  return Math.log10(
    1 + Math.max(...texts.map((text) => Math.abs(parseCellNumber(text, '.') ?? 0))),
  );
}

/** Whether the first of three or more numeric columns can be the other of a name and a coordinate. */
function isFirstColumnAmbiguous(profiles: readonly ColumnProfile[]): boolean {
  const [first, second, third] = profiles.slice(0, 3).map(getMagnitude);
  const types = profiles.map(({ type }) => type);
  if (types[0] === 'decimal')
    return (
      (types[2] === 'decimal' && types[3] === 'decimal') || first + 1 < Math.min(second, third)
    );
  if (isRowNumber(profiles[0]) || /^0\d/.test(profiles[0].texts[0])) return false;
  const resemblesSecond = Math.abs(third - second) - Math.abs(first - second) > 1;
  const { texts } = profiles[0];
  return (
    resemblesSecond ||
    (!isNumericColumn(profiles[3]) &&
      (types[1] === 'integer' || new Set(texts).size < texts.length))
  );
}

function hasOtherRole({ cell }: ColumnProfile): boolean {
  return (
    cell !== null &&
    cell.isExact &&
    !COORDINATE_MEANINGS.flat().some((meaning) => meaning === cell.meaning)
  );
}

/** Pairs of decimal columns after `index` whose values are at least as large as those of the pair there. */
function listRivalStarts(profiles: readonly ColumnProfile[], index: number): number[] {
  const getPairMagnitude = (start: number): number =>
    Math.min(...profiles.slice(start, start + 2).map(getMagnitude));
  const rivalStarts: number[] = [];
  for (
    let start = index + 3;
    start + 1 < profiles.length && rivalStarts.length < MAX_RIVAL_COUNT;
    start++
  ) {
    const isPair = profiles
      .slice(start, start + 2)
      .every((column) => column.type === 'decimal' && !hasOtherRole(column));
    if (isPair && getPairMagnitude(start) >= getPairMagnitude(index)) rivalStarts.push(start++);
  }
  return rivalStarts;
}

/** The index of the first coordinate in each plausible reading of a table with no known header. */
function listPairStarts(profiles: readonly ColumnProfile[]): number[] {
  const isFree = (index: number): boolean =>
    isNumericColumn(profiles[index]) && !hasOtherRole(profiles[index]);
  const starts = profiles.flatMap(({ index }) => (isFree(index) && isFree(index + 1) ? index : []));
  const isDecimal = (index: number): boolean => profiles[index]?.type === 'decimal';
  const [start] = starts;
  if (start === undefined || !starts.includes(start + 1)) return starts.slice(0, 1);
  if (start === 0 && isFirstColumnAmbiguous(profiles)) return isDecimal(0) ? [0, 1] : [1, 0];
  if (start === 0 && isDecimal(0)) return [0];
  const first = Math.max(start, 1);
  // Whole numbers before two decimal columns can be a numeric code.
  const decimalStart = starts.find((index) => isDecimal(index) && isDecimal(index + 1)) ?? first;
  return decimalStart > first && !isDecimal(first) ? [decimalStart, first] : [first];
}

/** Finds [name] [code] coordinate coordinate [height] [code] from the values alone. */
export function guessPosition(
  profiles: readonly ColumnProfile[],
  chosenIndices?: IndexPair,
): PositionMatch {
  const starts = listPairStarts(profiles);
  if (starts.length > 0) starts.push(...listRivalStarts(profiles, starts[0]));
  const first = starts.find((index) => index === chosenIndices?.[0]) ?? starts.at(0);
  if (first === undefined) return { columns: {}, pairIndices: null, candidates: [] };
  const hasHeight = first + 2 < profiles.length && profiles[first + 2].type !== 'text';
  const code = profiles.at(
    first > 1 && profiles[1].type !== 'empty' ? 1 : first + 2 + Number(hasHeight),
  );
  return {
    columns: {
      name: first > 0 ? 0 : undefined,
      height: hasHeight ? first + 2 : undefined,
      code: code?.type === 'decimal' ? undefined : code?.index,
    },
    pairIndices: [first, first + 1],
    candidates: starts.map((index) => [index, index + 1]),
  };
}
