import { defineCalculator } from '@/calculators/core/definition';
import { msg } from '@/core/message';

import { computeDeedResult } from './computeDeedResult';
import { findDeedBlunders } from './deedBlunders';
import { DEED_FIELDS } from './deedFields';
import { buildDeedReport } from './deedReport';

export const deedCalculator = defineCalculator({
  type: 'deed',
  label: msg('Deed check'),
  summary: msg('Closure and area of a description, and its fit to found monuments'),
  inputVersion: 1,
  usesScale: 'choice',
  fields: DEED_FIELDS,
  computeResult: computeDeedResult,
  buildReport: buildDeedReport,
  findSuggestions: ({ deed }, _input, { tolerances }, draft) =>
    findDeedBlunders(deed, draft, tolerances.closureDenominator),
  example: {
    title: msg('Corner lot'),
    texts: {
      calls: [
        { bearing: 'N12.3000E', distance: '45.72' },
        { type: 'right', radius: '15.24', arc: '23.94' },
        { bearing: 'S77.3000E', distance: '30.48' },
        { bearing: 'S12.3000W', distance: '60.95' },
        { bearing: 'N77.3000W', distance: '45.72' },
      ],
    },
  },
});
