import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import type { AxisOrder } from '@/quantities/units';

import { ImportError } from '../import/fileContents';
import type { ReadOptions } from '../import/formatReader';
import { alignHeader } from '../table/alignHeader';
import { hasCoordinates, inferDecimalSeparator } from '../table/cellValues';
import { RECORD_HEADERS } from '../table/headerWords';
import { inferColumns } from '../table/inferColumns';
import { isHeaderRow, parseUnitName } from '../table/parseHeaderCell';
import {
  type ColumnProfile,
  profileColumns,
  sampleRows,
  sampleTable,
  summarizeColumns,
} from '../table/profileColumns';
import { isSummaryLabel } from '../table/rowKinds';
import {
  type ColumnInference,
  type ColumnMap,
  COORDINATE_ROLES,
  type Delimiter,
  type Rows,
  SHOWN_ROW_COUNT,
  type TableLayout,
  type TableOptions,
} from '../table/tableLayout';
import { countOwnColumns, FULL_CSV_HEADER } from './ownColumns';
import type { TableSections } from './splitSections';
import { namesSystem, parseHeightReference } from './tableDeclarations';

export interface TableStructure {
  layout: TableLayout;
  /** The number of cells in the header, or else in a typical row. */
  columnCount: number;
  /** Rows of the table, from its whole length. */
  sample: Rows;
  /** An unquoted description continues into the cells after it. */
  isCodeOpen: boolean;
}

const OWN_COLUMNS: ColumnMap = {
  name: 0,
  code: 1,
  easting: 2,
  northing: 3,
  height: 4,
  latitude: 5,
  longitude: 6,
};

/** `PNEZD`, `PENZ` and the like, as a word. In lower case, `pen` and `nez` are ordinary words. */
const ORDER_NAMES = [
  /(?:^|[^a-z])(?:p(ne|en)[zh][dc]?|(ne|en)[zh][dc])(?![a-z])/i,
  /(?:^|[^A-Za-z])(NE|EN)[ZH](?![A-Za-z])/,
];

/** The order of the coordinates that a file's name states. */
function parseOrderName(fileName: string): AxisOrder | undefined {
  const match = ORDER_NAMES.map((pattern) => pattern.exec(fileName)).find(Boolean);
  return (match?.[1] ?? match?.[2])?.toLowerCase() as AxisOrder | undefined;
}

/** The app's own columns have fixed roles, and those after them are attributes whatever their names. */
function inferOwnColumns(
  profiles: readonly ColumnProfile[],
  options: TableOptions,
): ColumnInference {
  // A point stores the receiver's accuracy. The other two columns include the datum shift and the geoid.
  const verticalAccuracy = FULL_CSV_HEADER.indexOf('receiver_vertical_accuracy');
  const receiverColumns = {
    horizontalAccuracy: FULL_CSV_HEADER.indexOf('receiver_horizontal_accuracy'),
    verticalAccuracy,
  };
  const assignments = {
    ...OWN_COLUMNS,
    ...(verticalAccuracy < profiles.length && receiverColumns),
    ...options.assignments,
  };
  return { ...inferColumns(profiles, { assignments }), choices: [] };
}

/** Removes the roles whose values the reader would not use, so that they are kept as attributes. */
function releaseRecordColumns(columns: ColumnMap, profiles: readonly ColumnProfile[]): ColumnMap {
  const isUsed = ([role, index]: [string, number]): boolean => {
    if (!(role in RECORD_HEADERS)) return true;
    const {
      header,
      texts: [text = ''],
    } = profiles[index];
    if (role === 'system') return namesSystem(header, text);
    if (role === 'unit') return parseUnitName(text) !== null;
    return role === 'heightReference'
      ? parseHeightReference(text) !== null
      : columns.latitude !== undefined;
  };
  return Object.fromEntries(Object.entries(columns).filter(isUsed));
}

export function inferLayout(
  sections: Pick<TableSections, 'header' | 'dataRows'>,
  delimiter: Delimiter | null,
  options: ReadOptions,
): TableStructure {
  const rows = sections.dataRows.map(({ cells }) => cells);
  const header = alignHeader(sections.header, sampleRows(rows), delimiter);
  const valueRows = rows.filter(
    (cells, index) =>
      hasCoordinates(cells) && (index === 0 || !isSummaryLabel(cells[0], rows.length - 1 - index)),
  );
  // Under a known header, rows without numbers are still listed, each with its reason.
  const sample = sampleTable(
    valueRows.length === 0 && isHeaderRow(header ?? []) ? rows : valueRows,
  );
  if (sample.length === 0) throw new ImportError(msg('The file has no rows with coordinates'));

  const profiles = profileColumns(header, sample);
  const ownColumnCount = countOwnColumns(header);
  const coordinateOrder = options.coordinateOrder ?? parseOrderName(options.fileName ?? '');
  const inference =
    ownColumnCount > 0
      ? inferOwnColumns(profiles.slice(0, ownColumnCount), options)
      : inferColumns(profiles, { ...options, coordinateOrder });
  const columns = releaseRecordColumns(inference.columns, profiles);
  const { separator, ambiguousNumber } = inferDecimalSeparator(
    [...COORDINATE_ROLES, 'height' as const].flatMap(
      (role) => profiles[columns[role] ?? -1]?.texts ?? [],
    ),
  );

  const widths = sample.map((cells) => cells.length).sort((first, second) => first - second);
  const columnCount = header?.length ?? widths[Math.floor((widths.length - 1) / 2)];
  const { code = -1 } = columns;
  const isCodeOpen =
    (delimiter === ',' || delimiter === ' ') &&
    code === Math.max(...Object.values(columns)) &&
    (code >= columnCount - 1 || (delimiter === ' ' && !header));

  const ignoredIndices = [...Array(ownColumnCount).keys(), ...(options.ignoredIndices ?? [])];
  const summaries = summarizeColumns(
    isCodeOpen ? profiles.slice(0, code + 1) : profiles,
    columns,
    ignoredIndices,
  );
  // Another program's accuracies and times are lost when its points are stored by their grid coordinates.
  for (const [index, summary] of summaries.entries()) {
    const isMeasurement =
      summary.use in RECORD_HEADERS && !['system', 'unit', 'heightReference'].includes(summary.use);
    if (isMeasurement && ownColumnCount === 0)
      summary.use = summary.example && !ignoredIndices.includes(index) ? 'attribute' : 'unused';
  }
  return {
    layout: {
      ...inference,
      columns,
      summaries,
      delimiter,
      decimalSeparator: options.decimalSeparator ?? separator,
      header,
      sampleRows: sortByKey(sample, (cells) => Number(!hasCoordinates(cells))).slice(
        0,
        SHOWN_ROW_COUNT,
      ),
      ambiguousNumber,
      hasOwnGeometry: false,
    },
    columnCount,
    sample,
    isCodeOpen,
  };
}
