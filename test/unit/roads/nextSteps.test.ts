import { createDraft } from '@/calculators/core/draft';
import { createStepDraft, listNextSteps, NEXT_STEPS } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';

import { buildPoint } from '../../support/records';

const FORMAT = { angleFormat: 'dms', lengthUnit: 'ft', decimalSeparator: '.' };

function buildSource(type, texts = {}) {
  const kind = type === 'surface' ? 'surface' : 'alignment';
  return {
    type,
    draft: createDraft(findCalculator(type).fields, FORMAT, texts),
    dataset: { id: 'source-dataset', kind, name: 'Source', revision: '1' },
    points: [buildPoint('site', 'source-points', { e: 1, n: 2, z: 3 })],
  };
}

const cases = Object.entries(NEXT_STEPS).flatMap(([type, steps]) =>
  steps.map((step) => [type, step.type, step]),
);

test.each(cases)('%s hands its output to %s', (sourceType, targetType, step) => {
  const { fields } = findCalculator(targetType);
  const draft = createStepDraft(fields, step, buildSource(sourceType));
  expect(draft.values).toMatchObject(step.texts ?? {});
  // The level book finds its pegs by name, and `readStepDraft` fills an area.
  if (step.input && !['level-book', 'area'].includes(targetType))
    expect(JSON.stringify(draft)).toContain(`source-${step.input}`);
  for (const key of step.copiedKeys ?? [])
    expect(fields[key].kind).toBe(findCalculator(sourceType).fields[key].kind);
});

test('copied text keeps its unit', () => {
  const source = buildSource('cut-sheet', { depth: '1.5', crossfall: '-2' });
  const [step] = listNextSteps(source);
  expect(createStepDraft(findCalculator(step.type).fields, step, source)).toMatchObject({
    format: { lengthUnit: 'ft' },
    values: { depth: '1.5', crossfall: '-2', centreline: 'alignment', source: 'points' },
  });
});

test.each(['curve', 'level-book'])('%s has no next step until it has an output', (type) => {
  expect(listNextSteps({ ...buildSource(type), dataset: undefined, points: [] })).toEqual([]);
});
