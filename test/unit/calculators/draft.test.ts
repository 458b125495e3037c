import { convertDraft } from '@/calculators/core/convertDraft';
import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import { refreshLinks } from '@/calculators/core/refreshLinks';
import { openCalculation } from '@/calculators/openCalculation';
import { findCalculator } from '@/calculators/registry';
import { createSnapshot } from '@/model/point';

import { buildPoint } from '../../support/records';
import { METRIC_ENTRY_FORMAT, runCalculator } from '../../support/runCalculator';

const traverse = findCalculator('traverse');

function convertLeg(leg, change) {
  const draft = createDraft(traverse.fields, METRIC_ENTRY_FORMAT, { legs: [leg] });
  const conversion = convertDraft(traverse.fields, draft, { ...draft.format, ...change });
  return { ...conversion.draft.values.legs.rows[0].cells, blockingText: conversion.blockingText };
}

test.each([
  [{ angleFormat: 'decimal' }, '225.5', '30.48'],
  [{ angleFormat: 'gon' }, '250.55555556', '30.48'],
  [{ angleFormat: 'quadrant' }, 'S45.3000W', '30.48'],
  [{ lengthUnit: 'ft' }, '225.3', '100'],
])('switching to %j converts the typed values', (change, bearing, distance) => {
  expect(convertLeg({ bearing: '225.3', distance: '30.48' }, change)).toMatchObject({
    bearing,
    distance,
    blockingText: null,
  });
});

test('invalid text that the new format would accept blocks the switch', () => {
  expect(convertLeg({ bearing: '10.75' }, { angleFormat: 'decimal' }).blockingText).toBe('10.75');
});

test('an error path counts blank rows', () => {
  const section = { chainage: '20', cutArea: '1', fillArea: '0' };
  const outcome = runCalculator(findCalculator('volume'), { sections: [section, {}, section] });
  expect(outcome.errors[0].path).toEqual(['sections', 2, 'chainage']);
});

describe('refreshLinks', () => {
  const point = buildPoint('site', 'CP1', { e: 10, n: 20 });
  const draft = createDraft(traverse.fields, METRIC_ENTRY_FORMAT, {
    start: createLinkedPoint(createSnapshot(point), METRIC_ENTRY_FORMAT),
  });
  const refreshWith = (current) =>
    refreshLinks(traverse.fields, draft, { points: { findById: () => current } });

  test('keeps the draft when the point is unchanged or deleted', () => {
    expect(refreshWith({ ...point })).toBe(draft);
    expect(refreshWith(undefined)).toBe(draft);
  });

  test('takes the new position of a moved point', () => {
    expect(refreshWith({ ...point, e: 10.5 }).values.start).toMatchObject({
      e: '10.5',
      link: { e: 10.5 },
    });
  });
});

test('openCalculation applies each step in order, and refuses a gap or a newer version', () => {
  const definition = {
    inputVersion: 4,
    inputMigrations: { 2: (draft) => [...draft, 'to 3'], 3: (draft) => [...draft, 'to 4'] },
  };
  expect(openCalculation({ draft: [], inputVersion: 2 }, definition).calculation.draft).toEqual([
    'to 3',
    'to 4',
  ]);
  expect(() => openCalculation({ draft: [], inputVersion: 1 }, definition)).toThrow(/version 1/);
  expect(openCalculation({ draft: [], inputVersion: 5 }, definition)).toBeNull();
});
