import { type Message, msg } from '@/core/message';
import { FIX_TYPES } from '@/model/observation';

import { unescapeFormula } from '../csv/formulaEscape';
import type { FileMeasurement, FilePoint } from '../import/fileContents';
import { createAttributeReader } from '../table/attributeReader';
import {
  describeUnreadableCell,
  getCell,
  isIntegerCell,
  isMissingValue,
  isNumericCell,
  parseCellNumber,
} from '../table/cellValues';
import { isSummaryLabel } from '../table/rowKinds';
import type { TableRow } from '../table/splitRows';
import { createAngleReader } from './angleReader';
import type { TableStructure } from './inferLayout';
import { countOwnColumns } from './ownColumns';
import { findFirstValue, parseHeightReference } from './tableDeclarations';

/** Returns the point, or the reason why the row is left out. `remainingCount` rows follow it. */
type RowReader = (row: TableRow, remainingCount: number) => FilePoint | Message;

export const SUMMARY_ROW = msg('It is a total or an average of other rows');

const NUMERIC_ROLES = ['easting', 'northing', 'latitude', 'longitude', 'height'] as const;
/** ISO 8601, and Emlid's `2024-04-25 12:25:00.6 UTC-06:00`. A time with no zone is not read. */
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)? ?(?:UTC)?(Z|[+-]\d\d:\d\d)$/;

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
  const fixType = FIX_TYPES.find((type) => type === getCell(cells, columns.fixType));
  const measurement: FileMeasurement = {
    solution: fixType && {
      fixType,
      satelliteCount: readNumber(columns.satelliteCount),
      pdop: readPositive(columns.pdop),
      correctionAge: readNumber(columns.correctionAge),
    },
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
  return {
    ...measurement,
    heightReference,
    rawHeight: readNumber(columns.rawHeight),
    poleHeight,
    antennaOffset: readNumber(columns.antennaOffset) ?? undefined,
  };
}

export function createRowReader(structure: TableStructure, keepsAllRows = false): RowReader {
  const { layout, columnCount, isCodeOpen } = structure;
  const { columns, delimiter, decimalSeparator, ambiguousNumber } = layout;
  const numericIndices = NUMERIC_ROLES.map((role) => columns[role]);
  const lastNumericIndex = Math.max(...numericIndices.map((index) => index ?? -1));
  const { code: codeIndex = 0 } = columns;
  const systemCell = findFirstValue(structure, 'system');
  // Without a raw height, the stated reference is that of the elevation, and must not vary.
  const referenceCell =
    columns.rawHeight === undefined ? findFirstValue(structure, 'heightReference') : '';
  const angleReaders = {
    latitude: createAngleReader(structure, 'latitude'),
    longitude: createAngleReader(structure, 'longitude'),
  };
  const readAttributes = createAttributeReader(layout);
  const canHaveSummary = !keepsAllRows && countOwnColumns(layout.header) === 0;
  const canSplitValues = delimiter === ',' || delimiter === ' ';

  /** A separator inside a name or number gives an integer, and pushes a number past the last. */
  function isShifted(cells: readonly string[]): boolean {
    return (
      canSplitValues &&
      cells.length > columnCount &&
      numericIndices.some((index) => isIntegerCell(getCell(cells, index))) &&
      isNumericCell(getCell(cells, lastNumericIndex + 1))
    );
  }

  function parseValue(
    text: string,
    role: (typeof NUMERIC_ROLES)[number],
    cells: readonly string[],
  ): number | null {
    if (role === 'latitude' || role === 'longitude') return angleReaders[role](text, cells);
    const value = parseCellNumber(text, decimalSeparator);
    if (ambiguousNumber !== null || text.includes(decimalSeparator)) return value;
    // The sample had no such value, so the user has not said what its separator means.
    return value === parseCellNumber(text, decimalSeparator === '.' ? ',' : '.') ? value : null;
  }

  function readCode(cells: readonly string[]): string {
    if (!isCodeOpen || cells.length <= codeIndex + 1) return getCell(cells, columns.code);
    const parts = cells.slice(codeIndex).filter(Boolean);
    return parts.join(delimiter === ',' ? ', ' : ' ');
  }

  return ({ cells, lineNumber }, remainingCount) => {
    const name = getCell(cells, columns.name);
    if (canHaveSummary && isSummaryLabel(name || (cells.find(Boolean) ?? ''), remainingCount))
      return SUMMARY_ROW;
    if (canHaveSummary && name !== cells[0] && isSummaryLabel(cells[0], Infinity))
      return SUMMARY_ROW;
    if (isShifted(cells)) return msg('It has more values than the other rows');
    const values: (number | null)[] = [];
    for (let roleIndex = 0; roleIndex < NUMERIC_ROLES.length; roleIndex++) {
      const text = getCell(cells, numericIndices[roleIndex]);
      const value = text === '' ? null : parseValue(text, NUMERIC_ROLES[roleIndex], cells);
      if (value === null && text !== '' && !isMissingValue(text)) {
        return describeUnreadableCell(text, NUMERIC_ROLES[roleIndex]);
      }
      values.push(value);
    }
    const [e, n, latitude, longitude, height] = values;
    const hasGrid = e !== null && n !== null;
    const hasPosition = latitude !== null && longitude !== null;
    if (!hasGrid && !hasPosition) return msg('It does not have both coordinates');
    const rowSystem = getCell(cells, columns.system);
    if (hasGrid && systemCell && rowSystem && rowSystem !== systemCell) {
      return msg('It is on {rowSystem}, and the first row is on {firstSystem}', {
        rowSystem,
        firstSystem: systemCell,
      });
    }
    const rowReference = getCell(cells, columns.heightReference);
    if (referenceCell && rowReference && rowReference !== referenceCell) {
      return msg(
        'Its height reference is {rowReference}, and that of the first row is {firstReference}',
        { rowReference, firstReference: referenceCell },
      );
    }
    return {
      name: unescapeFormula(name),
      code: unescapeFormula(readCode(cells)),
      e: hasGrid ? e : null,
      n: hasGrid ? n : null,
      latitude: hasPosition ? latitude : null,
      longitude: hasPosition ? longitude : null,
      height,
      measurement: hasPosition ? readMeasurement(cells, structure) : null,
      attributes: readAttributes(cells),
      lineNumber,
    };
  };
}
