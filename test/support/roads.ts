import { METRES_PER_UNIT } from '@/quantities/units';

import { createPointSet, renderCell, runCalculator, runValidCalculator } from './runCalculator';

/** Runs a calculator, and throws if it reports input errors. */
export function computeValid(definition, texts, options = {}) {
  const outcome = runValidCalculator(definition, texts, options);
  const { report } = outcome.result;
  const entries = [...report.headline, ...report.values].map(({ key, value }) => [
    key,
    renderCell(value),
  ]);
  return { report, values: Object.fromEntries(entries), dataset: outcome.dataset };
}

/** Each input error as "path: code". */
export function listErrors(definition, texts, options = {}) {
  const outcome = runCalculator(definition, texts, options);
  return outcome.ok ? [] : outcome.errors.map(({ path, code }) => `${path.join('.')}: ${code}`);
}

/** The rows of a report table as objects, by column key. */
export function getTableRows(report, tableKey) {
  const { columns, rows } = report.tables.find(({ key }) => key === tableKey);
  return rows.map((row) =>
    Object.fromEntries(columns.map(({ key }, index) => [key, renderCell(row[index])])),
  );
}

/** Options for `runCalculator` that link the `alignment` field, and optionally `points`. */
export function linkAlignment(content, points = []) {
  const link = { datasetId: 'road', name: 'Road', revision: '1' };
  return {
    values: {
      alignment: { type: 'dataset', link },
      ...(points.length > 0 && { points: createPointSet(points) }),
    },
    datasets: new Map([['road', { name: 'Road', kind: 'alignment', content }]]),
  };
}

function convertToTexts(value) {
  if (Array.isArray(value)) return value.map(convertToTexts);
  if (value === null || typeof value !== 'object') return String(value ?? '');
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, convertToTexts(item)]),
  );
}

/** Types the numbers of a reference case in its unit and in decimal degrees. */
export function computeCase(definition, input, unit) {
  const format = { angleFormat: 'decimal', lengthUnit: unit };
  return {
    ...computeValid(definition, convertToTexts(input), { format }),
    unitLength: METRES_PER_UNIT[unit],
  };
}
