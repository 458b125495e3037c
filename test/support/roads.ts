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
  if (typeof value === 'boolean') return value;
  if (Array.isArray(value)) return value.map(convertToTexts);
  if (value === null || typeof value !== 'object') return String(value ?? '');
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, convertToTexts(item)]),
  );
}

/** Types the numbers of a reference case in its unit and in decimal degrees. */
export function computeCase(definition, input, unit, options = {}) {
  const format = { angleFormat: 'decimal', lengthUnit: unit };
  return {
    ...computeValid(definition, convertToTexts(input), { ...options, format }),
    unitLength: METRES_PER_UNIT[unit],
  };
}

/** The texts of a level road that runs north from the origin, so that E is the offset and N the chainage. */
export function createStraightRoadTexts(level, length = 2000) {
  return {
    pis: [0, length].map((n) => ({ point: { e: '0', n: String(n) } })),
    profile: [0, length].map((chainage) => ({ chainage: String(chainage), level: String(level) })),
  };
}

/** A winding road with a superelevated and widened curve in every 500 m. */
export function createWindingRoadTexts(length) {
  const indices = Array.from({ length: length / 500 + 1 }, (_, index) => index);
  const isEnd = (index) => index === 0 || index === indices.length - 1;
  const listCurveRows = (getValues) =>
    indices.slice(1, -1).flatMap((index) =>
      [-150, -50, 50, 150].map((run) => ({
        chainage: index * 500 + run,
        ...(Math.abs(run) === 50 && getValues(index % 2 ? 1 : -1)),
      })),
    );
  return {
    hasTransitions: true,
    ...convertToTexts({
      pis: indices.map((index) => ({
        point: { e: (index % 2) * 60, n: index * 500 },
        ...(!isEnd(index) && { radius: 600, entryLength: 50, exitLength: 50 }),
      })),
      profile: indices.map((index) => ({
        chainage: index * 510,
        level: 49 + 2 * (index % 2),
        length: isEnd(index) ? null : 100,
      })),
      strings: [
        { kind: 'lane', width: 3.5, crossfall: -2.5 },
        { kind: 'kerb', width: 0.15, height: 0.125 },
        { kind: 'verge', width: 2, crossfall: -4 },
        { kind: 'batter', cutSlope: 1.5, fillSlope: 2 },
      ],
      layers: [{ thickness: 0.4 }],
      superelevation: listCurveRows((sign) => ({ left: 4 * sign, right: -4 * sign })),
      widening: listCurveRows(() => ({ left: 0.4, right: 0.4 })),
    }),
  };
}

/** Options that link `road` and a strip of ground under a road of `createWindingRoadTexts`. */
export function linkRoadAndGround(road, length, getLevel) {
  const [coordinates, triangles] = [[], []];
  for (let row = 0; row <= length / 20 + 4; row++) {
    for (let column = 0; column < 10; column++) {
      coordinates.push(column * 20 - 60, row * 20 - 40, getLevel());
      const index = row * 10 + column;
      if (row > 0 && column > 0)
        triangles.push(index - 11, index - 10, index, index - 11, index, index - 1);
    }
  }
  const { values, datasets } = linkAlignment(road);
  datasets.set('ground', { name: 'Ground', kind: 'surface', content: { coordinates, triangles } });
  const link = { datasetId: 'ground', name: 'Ground', revision: '1' };
  return { values: { ...values, source: 'saved', surface: { type: 'dataset', link } }, datasets };
}
