import { includeIf } from '@/core/lists';

import { hasCoordinates } from './cellValues';
import { guessPosition } from './guessPosition';
import { matchPosition } from './matchPosition';
import { continuesHeader } from './parseHeaderCell';
import { profileColumns } from './profileColumns';
import type { TableRow } from './splitRows';
import { type Delimiter, type Rows } from './tableLayout';

/**
 * The cells of a space-separated header, whose own words are also separated by spaces. Wider gaps
 * decide where the line has them.
 */
export function groupHeaderWords(
  { text, cells }: TableRow,
  isHeader: (cells: string[]) => boolean,
): string[] {
  const alignedCells = text
    .replace(/^\s*(#|\/\/) (?=\S)/, '')
    .trim()
    .split(/\s{2,}|\t/);
  const groups: string[] = [];
  for (const word of cells) {
    const previousGroup = groups.at(-1);
    if (previousGroup && previousGroup !== '#' && continuesHeader(previousGroup, word))
      groups[groups.length - 1] += ` ${word}`;
    else groups.push(word);
  }
  return !text.includes('"') && isHeader(alignedCells) ? alignedCells : groups;
}

/**
 * A header with more or fewer cells than its rows can be shifted against them. It is kept only if
 * it puts the coordinates where the values alone would.
 */
export function alignHeader(
  header: string[] | null,
  sample: Rows,
  delimiter: Delimiter | null,
): string[] | null {
  const valueRows = sample.filter(hasCoordinates);
  if (!header || valueRows.length === 0) return header;
  const isAligned = (cells: string[]): boolean => {
    const hasSameWidth =
      delimiter === ' '
        ? valueRows.every(({ length }) => length === cells.length)
        : valueRows.some(({ length }) => length <= cells.length);
    if (hasSameWidth || delimiter === null) return true;
    const start = matchPosition(profileColumns(cells, valueRows))?.candidates[0][0];
    const guessedStart = guessPosition(profileColumns(null, valueRows)).pairIndices?.[0];
    if (start === undefined) return false;
    // Other delimiters shift a header only where it omits a column of row names, as R does.
    return delimiter === ' ' ? guessedStart === start : guessedStart !== start + 1;
  };
  const isMarked = /^(#|\/\/)$/.test(header[0]);
  return [header, ...includeIf(isMarked, header.slice(1))].find(isAligned) ?? null;
}
