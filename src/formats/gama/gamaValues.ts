import { type Message, msg } from '@/core/message';
import type { CovarianceBlock } from '@/domain/network/network';

import { ImportError } from '../import/fileContents';
import { isCoordinate } from '../import/limits';
import type { XmlElement } from '../xml/element';
import { DEGREES_PER_CC, DEGREES_PER_GON } from './gamaUnits';

/** The statistics of a block cost the cube of its size. */
const MAX_BLOCK_SIZE = 150;
const SEXAGESIMAL_ANGLE = /^([+-]?)(\d+)-(\d+)-(\d+(?:\.\d*)?)$/;

export function rejectElement({ lineNumber = 0 }: XmlElement, reason: Message): never {
  throw new ImportError(msg('Line {lineNumber}: {reason}', { lineNumber, reason }));
}

/** Null when the attribute is absent or blank. */
export function readOptionalNumber(element: XmlElement, name: string): number | null {
  const text = element.attributes[name];
  if (!text) return null;
  const value = Number(text);
  return isCoordinate(value)
    ? value
    : rejectElement(element, msg('“{name}” is not a number', { name }));
}

export function readRequiredNumber(element: XmlElement, name: string): number {
  return (
    readOptionalNumber(element, name) ??
    rejectElement(element, msg('“{name}” is missing', { name }))
  );
}

/** An angle in gon, or as d-m-s. `sigmaUnit` is the unit of its standard deviation, in degrees. */
export function readGamaAngle(element: XmlElement): { value: number; sigmaUnit: number } {
  const match = SEXAGESIMAL_ANGLE.exec(element.attributes.val ?? '');
  if (!match)
    return {
      value: readRequiredNumber(element, 'val') * DEGREES_PER_GON,
      sigmaUnit: DEGREES_PER_CC,
    };
  const [degrees, minutes, seconds] = match.slice(2).map(Number);
  return {
    value: (match[1] === '-' ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600),
    sigmaUnit: 1 / 3600,
  };
}

/**
 * Splits a `cov-mat`, the upper band by rows, into independent blocks. `units` converts each row and
 * column, and is negative where the observation changes sign.
 */
export function readCovarianceBlocks(
  element: XmlElement,
  units: readonly number[],
): CovarianceBlock[] {
  const size = units.length;
  const band = readRequiredNumber(element, 'band');
  const entries = element.text.split(/\s+/).map(Number);
  let offset = 0;
  const bandRows = units.map((_, row) =>
    entries.slice(offset, (offset += Math.min(band + 1, size - row))),
  );
  if (
    readRequiredNumber(element, 'dim') !== size ||
    offset !== entries.length ||
    !entries.every(Number.isFinite)
  )
    rejectElement(element, msg('The covariance matrix does not match its observations'));
  const blocks: CovarianceBlock[] = [];
  let [startIndex, lastIndex] = [0, 0];
  bandRows.forEach((bandRow, index) => {
    lastIndex = Math.max(lastIndex, index + bandRow.findLastIndex((entry) => entry !== 0));
    if (lastIndex - startIndex >= MAX_BLOCK_SIZE)
      rejectElement(
        element,
        msg('More than {count} observations are correlated with each other', {
          count: MAX_BLOCK_SIZE,
        }),
      );
    if (lastIndex > index) return;
    const indices = Array.from(
      { length: index + 1 - startIndex },
      (_, order) => startIndex + order,
    );
    const matrix = indices.map((row) =>
      indices.map(
        (column) =>
          (bandRows[Math.min(row, column)][Math.abs(row - column)] ?? 0) *
          units[row] *
          units[column],
      ),
    );
    blocks.push({ startIndex, matrix });
    startIndex = index + 1;
  });
  return blocks;
}
