import { COGO_CALCULATORS, TOTAL_STATION_CALCULATORS } from '@/calculators/cogo';
import { createDraft } from '@/calculators/core/draft';
import { fillPoints } from '@/calculators/core/fillPoints';
import { reportSchema } from '@/model/reportSchema';

import { createRandom } from '../../support/random';
import { METRIC_ENTRY_FORMAT, runCalculator } from '../../support/runCalculator';

const EXTREME_TEXTS = ['0', '1', '1', '2', '90', '180', '0.0004', '0.001', '179.5959', '359.5959'];

/** Fills every field, so that every mode is reached and equal values are common. */
function generateTexts(fields, random) {
  const pickItem = (items) => items[random.nextInteger(0, items.length - 1)];
  const pickText = () =>
    pickItem(random.nextUniform() < 0.03 ? ['-1', '999999999'] : EXTREME_TEXTS);
  const generateValue = (field) => {
    if (field.isOptional && random.nextUniform() < 0.4) return undefined;
    switch (field.kind) {
      case 'choice':
        return pickItem(field.options).value;
      case 'toggle':
        return random.nextUniform() < 0.7;
      case 'point':
        return { e: pickText(), n: pickText(), z: pickText() };
      case 'table':
        return Array.from({ length: random.nextInteger(1, 4) }, () =>
          generateTexts(field.columns, random),
        );
      default:
        return pickText();
    }
  };
  return Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, generateValue(field)]),
  );
}

const DEFINITIONS = [...COGO_CALCULATORS, ...TOTAL_STATION_CALCULATORS];

test.each(DEFINITIONS)(
  '$type gives errors or a storable result for degenerate input',
  (definition) => {
    const random = createRandom(8);
    let resultCount = 0;
    for (let run = 0; run < 600; run++) {
      const texts = generateTexts(definition.fields, random);
      try {
        const outcome = runCalculator(definition, texts, {
          combinedFactor: run % 2 ? 0.9996 : null,
        });
        if (!outcome.ok) continue;
        const { headline, values, warnings } = reportSchema.parse(outcome.result.report);
        const labels = [...headline, ...values].map(({ label }) => label);
        expect(new Set(labels).size).toBe(labels.length);
        expect(JSON.stringify(warnings)).not.toMatch(/NaN|Infinity/);
        resultCount++;
      } catch (cause) {
        throw new Error(`Failed for ${JSON.stringify(texts)}`, { cause });
      }
    }
    expect(resultCount).toBeGreaterThan(30);
  },
);

const TABLE_TARGETS = { 'set-out': ['targets'], transformation: ['points'] };

test.each([
  [
    1,
    {
      ...TABLE_TARGETS,
      inverse: ['from'],
      radiation: ['station'],
      intersection: ['pointA'],
      'line-arc': ['start'],
      circle: ['start'],
    },
  ],
  [
    2,
    {
      ...TABLE_TARGETS,
      inverse: ['from', 'to'],
      radiation: ['station', 'backsight'],
      intersection: ['pointA', 'pointB'],
      'free-station': ['sights'],
      'line-arc': ['start', 'end'],
      circle: ['start', 'middle'],
    },
  ],
  [3, { ...TABLE_TARGETS, 'free-station': ['sights'], circle: ['start', 'middle', 'end'] }],
  [30, TABLE_TARGETS],
])('%d selected points fill the expected fields', (pointCount, expectedKeys) => {
  const points = Array.from({ length: pointCount }, (_, e) => ({
    pointId: `id${e}`,
    name: `P${e}`,
    code: null,
    e,
    n: 0,
    z: null,
    sigma: null,
  }));
  const filledKeys = DEFINITIONS.flatMap(({ type, fields }) => {
    const draft = createDraft(fields, METRIC_ENTRY_FORMAT);
    const filledDraft = fillPoints(fields, draft, points);
    return filledDraft
      ? [[type, Object.keys(fields).filter((key) => filledDraft.values[key] !== draft.values[key])]]
      : [];
  });
  expect(Object.fromEntries(filledKeys)).toEqual(expectedKeys);
});
