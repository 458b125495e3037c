import { completeJob, type Job } from '@/core/job';
import { bindJobLanguage, ENGLISH } from '@/core/language';
import { sortByKey } from '@/core/lists';
import { formatAsciiText } from '@/formats/csv/asciiText';
import { type CsvCell, writeCsvRecords } from '@/formats/csv/writeCsv';
import { findSuffixedName } from '@/model/pointNames';
import type { Report, ReportTable, ReportValue } from '@/model/report';
import type { Units } from '@/quantities/units';

import { orderColumns, orderTable } from './axisOrder';
import { createCsvFields } from './csv/csvFields';

type NamedCell = [name: string, cell: CsvCell];

/** Gives the cells of one row by their index in the header, with holes. */
type RowEncoder = () => CsvCell[];

const TABLE_COLUMN_NAME = 'table';

/** Stacks the tables. Columns of different tables that have the same name are merged. */
function stackTables(
  tables: ReportTable[],
  units: Units,
): { header: string[]; rowEncoders: RowEncoder[] } {
  const header = tables.length > 1 ? [TABLE_COLUMN_NAME] : [];
  const rowEncoders = tables.flatMap((source) => {
    const table = orderTable(source, units.axisOrder);
    const usedNames = new Set([TABLE_COLUMN_NAME]);
    const mappings = table.columns.flatMap((column, sourceIndex) =>
      createCsvFields(column, units).map((field) => {
        const name = findSuffixedName(field.name, (candidate) => usedNames.has(candidate));
        usedNames.add(name);
        if (!header.includes(name)) header.push(name);
        return { field, sourceIndex, targetIndex: header.indexOf(name) };
      }),
    );
    return table.rows.map((row): RowEncoder => () => {
      const cells: CsvCell[] = tables.length > 1 ? [table.key] : [];
      for (const { field, sourceIndex, targetIndex } of mappings) {
        cells[targetIndex] = field.encodeCell(row[sourceIndex]);
      }
      return cells;
    });
  });
  return { header, rowEncoders };
}

function listSummaryCells(report: Report, units: Units): NamedCell[] {
  const { csvOrder } = report;
  const getRank = ({ key }: ReportValue): number =>
    csvOrder?.includes(key) ? csvOrder.indexOf(key) - csvOrder.length : 0;
  const headline = report.headline.filter(({ key }) => csvOrder?.includes(key) ?? true);
  const values = [headline, report.values]
    .flatMap((list) => orderColumns(list, units.axisOrder))
    .filter(
      (item, index, all) =>
        all.findIndex(
          ({ key, kind, value }) =>
            key === item.key &&
            kind === item.kind &&
            JSON.stringify(value) === JSON.stringify(item.value),
        ) === index,
    );
  const warnings = report.warnings.map(({ message }) => formatAsciiText(message, units));
  return [
    ...sortByKey(values, getRank).flatMap((item) =>
      createCsvFields(item, units).map((field): NamedCell => [
        field.name,
        field.encodeCell(item.value),
      ]),
    ),
    ...report.checks.flatMap(({ key, isPassed, detail }): NamedCell[] => [
      [key, isPassed ? 'pass' : 'fail'],
      [`${key}_detail`, formatAsciiText(detail, units)],
    ]),
    ['warnings', warnings.join(' | ')],
  ];
}

function listPassageCells(report: Report, units: Units): NamedCell[] {
  return report.passages.map(({ key, text }) => [key, formatAsciiText(text, units)]);
}

/**
 * Renders a report as one rectangle: a row for each table row, followed by the single values,
 * checks and warnings, which repeat on every row so that they survive sorting and filtering.
 * Passages can be pages long and appear on the first row only. A report with no table has one row.
 */
function* writeReportRows(report: Report, units: Units): Job<string> {
  const tables = report.tables.filter((table) => table.rows.length > 0);
  const { header, rowEncoders } = stackTables(tables, units);
  const tableHeader = [...header];
  const summary = listSummaryCells(report, units);
  const passages = listPassageCells(report, units);
  const isTaken = (name: string): boolean => header.includes(name);
  for (const [name] of [...summary, ...passages]) {
    header.push(isTaken(name) ? findSuffixedName(`result_${name}`, isTaken) : name);
  }
  const encoders: RowEncoder[] = rowEncoders.length > 0 ? rowEncoders : [() => []];
  return yield* writeCsvRecords(header, encoders, (encodeRow) => {
    const cells = encodeRow();
    return tableHeader
      .map((_, index): CsvCell => cells[index] ?? null)
      .concat(
        summary.map(([, cell]) => cell),
        passages.map(([, cell]) => (encodeRow === encoders[0] ? cell : null)),
      );
  });
}

/** The file is in English whatever the interface language, because other programs read it. */
export function renderReportCsvInSlices(report: Report, units: Units): Job<string> {
  return bindJobLanguage(ENGLISH, writeReportRows(report, units));
}

export function renderReportCsv(report: Report, units: Units): string {
  return completeJob(renderReportCsvInSlices(report, units));
}
