import { t } from '@/core/message';
import { parseAngle } from '@/quantities/parseAngle';

import { unescapeFormula } from '../csv/formulaEscape';
import type { FileMeasurement, FilePoint } from '../import/fileContents';
import {
  isIntegerCell,
  isMissingValue,
  isNumericCell,
  isScientificCell,
  parseCellAngle,
  parseCellNumber,
} from './cellValues';
import type { TableStructure } from './inferLayout';
import type { TableRow } from './splitRows';
import { findFirstValue, findSystemCell, parseHeightReference } from './tableDeclarations';

/** Returns the point, or the reason why the row is left out. */
type RowReader = (row: TableRow) => FilePoint | string;

const NUMERIC_ROLES = ['easting', 'northing', 'latitude', 'longitude', 'height'] as const;
const ROLE_NOUNS = ['easting', 'northing', 'latitude', 'longitude', 'elevation'];
const TOTAL_ROW_NAME = /^((grand |sub)?total[es]?|sum|summe|gesamt):?$/i;
/** ISO 8601, and Emlid's `2024-04-25 12:25:00.6 UTC-06:00`. A time with no zone is not read. */
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)? ?(?:UTC)?(Z|[+-]\d\d:\d\d)$/;

function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined || index >= cells.length ? '' : cells[index];
}

function parseTime(text: string): number | null {
  const match = ZONED_TIME.exec(text);
  if (!match) return null;
  const time = Date.parse(`${match[1]}T${match[2]}${match[4]}`);
  return Number.isNaN(time) ? null : time + Math.round(Number(match[3] ?? 0) * 1000);
}

function readMeasurement(
  cells: readonly string[],
  { layout: { columns, decimalSeparator } }: TableStructure,
): FileMeasurement {
  const readNumber = (index: number | undefined): number | null =>
    index === undefined ? null : parseCellNumber(getCell(cells, index), decimalSeparator);
  const readPositive = (index: number | undefined): number | null => {
    const value = readNumber(index);
    return value !== null && value > 0 ? value : null;
  };
  const measurement: FileMeasurement = {
    horizontalAccuracy: readPositive(columns.horizontalAccuracy),
    verticalAccuracy: readPositive(columns.verticalAccuracy),
    sampleCount: readPositive(columns.sampleCount) ?? 1,
    spread: readNumber(columns.spread),
    mocked: getCell(cells, columns.externalReceiver) === 'yes',
    // The time of a typed or computed point is when it was stored, not that of a fix.
    fixTime: /^(typed|computed)$/i.test(getCell(cells, columns.source))
      ? null
      : parseTime(getCell(cells, columns.time)),
  };
  const heightReference = parseHeightReference(getCell(cells, columns.heightReference));
  if (!heightReference || columns.rawHeight === undefined) return measurement;
  const poleHeight = readNumber(columns.poleHeight) ?? 0;
  return { ...measurement, heightReference, rawHeight: readNumber(columns.rawHeight), poleHeight };
}

export function createRowReader(structure: TableStructure): RowReader {
  const { layout, columnCount } = structure;
  const { columns, delimiter, decimalSeparator, header, ambiguousNumber } = layout;
  const numericIndices = NUMERIC_ROLES.map((role) => columns[role]);
  const lastNumericIndex = Math.max(...numericIndices.map((index) => index ?? -1));
  const lastIndex = Math.max(...Object.values(columns).map((index) => index ?? -1));
  const systemCell = findSystemCell(structure);
  // Without a raw height, the stated reference is that of the elevation, and must not vary.
  const referenceCell =
    columns.rawHeight === undefined ? findFirstValue(structure, 'heightReference') : '';
  const hasPackedAngles = /dms|mmss/i.test(getCell(header ?? [], columns.latitude));
  const canSplitValues = delimiter === ',' || delimiter === ' ';
  // An unquoted description continues into the cells after it.
  const isCodeOpen =
    canSplitValues &&
    columns.code === lastIndex &&
    (lastIndex >= columnCount - 1 || (delimiter === ' ' && !header));

  /** A separator inside a name or number gives an integer, and pushes a number past the last. */
  function isShifted(cells: readonly string[]): boolean {
    return (
      canSplitValues &&
      cells.length > columnCount &&
      numericIndices.some((index) => isIntegerCell(getCell(cells, index))) &&
      isNumericCell(getCell(cells, lastNumericIndex + 1))
    );
  }

  function parseValue(text: string, role: (typeof NUMERIC_ROLES)[number]): number | null {
    if (role === 'latitude' || role === 'longitude') {
      if (!hasPackedAngles || !/^[+-]?\d+[.,]\d+$/.test(text)) return parseCellAngle(text, role);
      const parseResult = parseAngle(text, 'dms');
      return parseResult.ok ? parseCellAngle(parseResult.value.toFixed(12), role) : null;
    }
    const value = parseCellNumber(text, decimalSeparator);
    if (ambiguousNumber !== null || text.includes(decimalSeparator)) return value;
    // The sample had no such value, so the user has not said what its separator means.
    return value === parseCellNumber(text, decimalSeparator === '.' ? ',' : '.') ? value : null;
  }

  function readCode(cells: readonly string[]): string {
    if (!isCodeOpen || cells.length <= lastIndex + 1) return getCell(cells, columns.code);
    const parts = cells.slice(lastIndex).filter(Boolean);
    return parts.join(delimiter === ',' ? ', ' : ' ');
  }

  return ({ cells, lineNumber }) => {
    if (isShifted(cells)) return t('It has more values than the other rows');
    const values: (number | null)[] = [];
    for (let roleIndex = 0; roleIndex < NUMERIC_ROLES.length; roleIndex++) {
      const text = getCell(cells, numericIndices[roleIndex]);
      const value = text === '' ? null : parseValue(text, NUMERIC_ROLES[roleIndex]);
      if (value === null && text !== '' && !isMissingValue(text)) {
        const advice = isScientificCell(text) ? t('. A spreadsheet may have rounded it') : '';
        return t('"{text}" cannot be read as the {roleNoun}{advice}', {
          text: text.slice(0, 40),
          roleNoun: ROLE_NOUNS[roleIndex],
          advice,
        });
      }
      values.push(value);
    }
    const [e, n, latitude, longitude, height] = values;
    const hasGrid = e !== null && n !== null;
    const hasPosition = latitude !== null && longitude !== null;
    if (!hasGrid && !hasPosition) return t('It does not have both coordinates');
    const rowSystem = getCell(cells, columns.system);
    if (hasGrid && systemCell && rowSystem && rowSystem !== systemCell) {
      return t('It is on {rowSystem}, and the first row is on {systemCell}', {
        rowSystem,
        systemCell,
      });
    }
    const rowReference = getCell(cells, columns.heightReference);
    if (referenceCell && rowReference && rowReference !== referenceCell) {
      return t(
        'Its height reference is {rowReference}, and that of the first row is {referenceCell}',
        { rowReference, referenceCell },
      );
    }
    if (TOTAL_ROW_NAME.test(getCell(cells, columns.name)))
      return t("It is a spreadsheet's total row");
    return {
      name: unescapeFormula(getCell(cells, columns.name)),
      code: unescapeFormula(readCode(cells)),
      e: hasGrid ? e : null,
      n: hasGrid ? n : null,
      latitude: hasPosition ? latitude : null,
      longitude: hasPosition ? longitude : null,
      height,
      measurement: hasPosition ? readMeasurement(cells, structure) : null,
      lineNumber,
    };
  };
}
