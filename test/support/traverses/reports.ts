import { createLinkedPoint } from '@/calculators/core/draft';
import { formatRichText, getDisplayUnit } from '@/quantities/formatQuantity';
import { METRIC_UNITS } from '@/quantities/units';

import {
  METRIC_ENTRY_FORMAT,
  renderCell,
  runCalculator,
  runValidCalculator,
} from '../runCalculator';

export function formatText(text, units = {}) {
  return formatRichText(text, { ...METRIC_UNITS, decimals: 3, ...units });
}

/**
 * Runs a calculator that must succeed. Returns its report, and the report's values, table rows and
 * checks by key, in the length unit of `options.format`; small angles are in arc seconds.
 */
export function computeReport(definition, texts, options = {}) {
  const outcome = runValidCalculator(definition, texts, options);
  const { report } = outcome.result;
  const units = { ...METRIC_UNITS, lengthUnit: options.format?.lengthUnit ?? 'm' };
  const createEntry = ({ key, kind }, cell) => [
    key,
    typeof cell === 'number' ? cell / getDisplayUnit(kind, units).size : renderCell(cell),
  ];
  const readRows = ({ columns, rows }) =>
    rows.map((row) =>
      Object.fromEntries(row.map((cell, index) => createEntry(columns[index], cell))),
    );
  return {
    report,
    values: Object.fromEntries(
      [...report.headline, ...report.values].map((item) => createEntry(item, item.value)),
    ),
    tables: Object.fromEntries(report.tables.map((table) => [table.key, readRows(table)])),
    checks: Object.fromEntries(
      report.checks.map(({ key, isPassed, detail }) => [
        key,
        { isPassed, detail: formatText(detail, units) },
      ]),
    ),
    warnings: report.warnings.map(({ message }) => formatText(message, units)),
    suggestions: report.suggestions.map(({ title, detail, edits }) => ({
      title: formatText(title, units),
      detail: formatText(detail, units),
      edits,
    })),
  };
}

/** The error messages of a calculation by dotted field path; empty when it succeeds. */
export function computeErrors(definition, texts, options) {
  const { errors = [] } = runCalculator(definition, texts, options);
  return Object.fromEntries(
    errors.map(({ path, message }) => [path.join('.'), formatText(message)]),
  );
}

/** The texts of a point field; blank when `e` is null or undefined. */
export function createPointTexts(e, n, name = '') {
  return e == null ? {} : { name, e: String(e), n: String(n) };
}

/** Converts each number of a row to text. */
export function createRowTexts(row) {
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [key, String(value ?? '')]));
}

/** The draft value of a point field that links a project point. */
export function createLinkedValue(point) {
  const snapshot = { pointId: `id-${point.name}`, code: null, z: null, sigma: null, ...point };
  return createLinkedPoint(snapshot, METRIC_ENTRY_FORMAT);
}
