import { parseAngle } from '@/quantities/parseAngle';

import { getCell, parseCellAngle } from '../table/cellValues';
import { parseHemisphere } from '../table/matchAngleParts';
import { parseHeaderCell } from '../table/parseHeaderCell';
import type { GeographicAxis } from '../table/tableLayout';
import type { TableStructure } from './inferLayout';

/** Gives signed degrees from the cell `text` and the rest of its row, or null when they are unreadable. */
type AngleReader = (text: string, cells: readonly string[]) => number | null;

/** Reads a latitude or longitude whose minutes, seconds or hemisphere can be in other columns or in the header. */
export function createAngleReader(
  { layout: { header, columns }, sample }: TableStructure,
  axis: GeographicAxis,
): AngleReader {
  const headerText = getCell(header ?? [], columns[axis]);
  const isPacked = /dms|mmss/i.test(headerText);
  const partIndices = [columns[`${axis}Minutes`], columns[`${axis}Seconds`]].filter(
    (index) => index !== undefined,
  );
  const hemisphereIndex = columns[`${axis}Hemisphere`];
  // Under "Longitude (W)", values that are all negative already have their sign.
  const isNegated =
    parseHeaderCell(headerText)?.isNegated &&
    sample.some((cells) => /^\+?\d/.test(getCell(cells, columns[axis])));

  function parseDegrees(text: string, cells: readonly string[]): number | null {
    if (partIndices.length > 0) {
      return parseCellAngle(
        [text, ...partIndices.map((index) => getCell(cells, index) || '0')].join(' '),
        axis,
      );
    }
    if (!isPacked || !/^[+-]?\d+[.,]\d+$/.test(text)) return parseCellAngle(text, axis);
    const parseResult = parseAngle(text, 'dms');
    return parseResult.ok ? parseCellAngle(parseResult.value.toFixed(12), axis) : null;
  }

  return (text, cells) => {
    const degrees = parseDegrees(text, cells);
    if (degrees === null) return null;
    if (hemisphereIndex === undefined)
      return isNegated && !/[NSEW]/i.test(text) ? -degrees : degrees;
    const sign = parseHemisphere(getCell(cells, hemisphereIndex), axis);
    return sign === null || (sign > 0 && degrees < 0) ? null : sign * Math.abs(degrees);
  };
}
