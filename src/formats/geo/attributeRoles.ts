import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { repeatInSlices } from '@/core/slices';

import { type FileContents, type FilePoint, ImportError } from '../import/fileContents';
import { createAttributeReader } from '../table/attributeReader';
import {
  describeUnreadableCell,
  getCell,
  inferDecimalSeparator,
  isMissingValue,
  parseCellNumber,
} from '../table/cellValues';
import { inferLabels } from '../table/inferColumns';
import type { HeaderCell } from '../table/parseHeaderCell';
import {
  type ColumnProfile,
  profileColumns,
  sampleTable,
  summarizeColumns,
} from '../table/profileColumns';
import {
  MAX_COLUMN_COUNT,
  SHOWN_ROW_COUNT,
  type TableLayout,
  type TableOptions,
} from '../table/tableLayout';

/** What this app's own files record about a point besides its attributes. */
const OWN_PROPERTIES = ['timestamp', 'figure'];
const MAX_HEIGHT_ROUNDING = 1e-4;

/** The attributes of `points` as a table. A name that one point has twice gets two columns. */
function tabulateAttributes(points: readonly FilePoint[]): { header: string[]; rows: string[][] } {
  const header: string[] = [];
  const indicesByName = new Map<string, number[]>();
  const rows = points.map(({ attributes = [] }) => {
    const cells: string[] = [];
    for (const [name, value] of attributes) {
      const indices = indicesByName.get(name) ?? [];
      let index = indices.find((candidate) => cells[candidate] === undefined);
      if (index === undefined) {
        index = header.push(name) - 1;
        if (index >= MAX_COLUMN_COUNT) {
          throw new ImportError(
            msg(
              'The points have more than {count} different attributes. Export only those you need',
              { count: MAX_COLUMN_COUNT },
            ),
          );
        }
        indicesByName.set(name, [...indices, index]);
      }
      cells[index] = value;
    }
    return Array.from(cells, (text = '') => text);
  });
  return { header, rows };
}

/** Declares the unit and reference of heights from an attribute, and returns their factor to the file's unit. */
function declareHeights(contents: FileContents, cell: HeaderCell | null): number {
  contents.heightReference = cell?.heightReference ?? null;
  if (cell?.metresPerUnit && contents.metresPerUnit)
    return cell.metresPerUnit / contents.metresPerUnit;
  if (!contents.lines.some(({ vertices }) => vertices.some(({ z }) => z))) {
    contents.metresPerHeightUnit = cell?.metresPerUnit ?? null;
    if (contents.isGeographic) contents.metresPerUnit = null;
  }
  return 1;
}

/**
 * Takes the names, codes and missing heights of the points from their attributes, with the header
 * matcher and the questions of a table. With `isLabelled`, only `name` and `code` have a role.
 */
export function* applyAttributeRoles(
  contents: FileContents,
  options: TableOptions,
  isLabelled = false,
): Job<FileContents> {
  const { header, rows } = tabulateAttributes(contents.points);
  if (header.length === 0) return contents;
  const sample = sampleTable(rows);
  const profiles = profileColumns(header, sample);
  const hasHeights = contents.points.some(({ height }) => height);
  const inference = inferLabels(
    isLabelled ? profiles.filter((column) => ['name', 'code'].includes(column.header)) : profiles,
    {},
    { assignments: { ...(hasHeights && { height: null }), ...options.assignments } },
  );
  const { columns } = inference;
  const heightColumn = columns.height === undefined ? undefined : profiles[columns.height];
  const { separator, ambiguousNumber } = inferDecimalSeparator(heightColumn?.texts ?? []);
  const repeatsHeight = ({ cell, index }: ColumnProfile): boolean =>
    cell?.meaning === 'height' &&
    contents.points.every(
      ({ height }, rowIndex) =>
        Math.abs(Number(getCell(rows[rowIndex], index)) - (height ?? 0)) < MAX_HEIGHT_ROUNDING,
    );
  const redundantIndices = profiles
    .filter((column) =>
      isLabelled ? OWN_PROPERTIES.includes(column.header) : hasHeights && repeatsHeight(column),
    )
    .map(({ index }) => index);
  const layout: TableLayout = {
    columns,
    choices: inference.choices.filter(({ subject }) => subject !== 'height' || !hasHeights),
    summaries: summarizeColumns(profiles, columns, options.ignoredIndices ?? redundantIndices),
    header,
    sampleRows: sample.slice(0, SHOWN_ROW_COUNT),
    decimalSeparator: options.decimalSeparator ?? separator,
    ambiguousNumber,
    delimiter: null,
    unlabelledPair: null,
    hasOwnGeometry: true,
  };

  const heightFactor = heightColumn ? declareHeights(contents, heightColumn.cell) : 1;
  const readAttributes = createAttributeReader(layout);
  const points: FilePoint[] = [];
  yield* repeatInSlices(rows.length, (index) => {
    const [point, cells] = [contents.points[index], rows[index]];
    point.name = getCell(cells, columns.name);
    point.code = getCell(cells, columns.code);
    point.attributes = readAttributes(cells);
    const text = getCell(cells, columns.height);
    const height = isMissingValue(text) ? null : parseCellNumber(text, layout.decimalSeparator);
    if (heightColumn) point.height = height && height * heightFactor;
    if (height !== null || isMissingValue(text)) points.push(point);
    else
      contents.unreadItems.push({
        lineNumber: point.lineNumber,
        subject: point.name,
        reason: describeUnreadableCell(text, 'height'),
      });
  });
  return { ...contents, points, layout };
}
