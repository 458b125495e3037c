import { msg } from '@/core/message';

import { defineCalculator } from '../core/definition';
import { AS_BUILT_FIELDS } from './asBuiltFields';
import { buildAsBuiltReport } from './asBuiltReport';
import { computeAsBuilt } from './computeAsBuilt';

/** Opens from the As-built tab of Building. */
export const asBuiltCalculator = defineCalculator({
  type: 'as-built',
  label: msg('As-built check'),
  summary: msg('Piles or columns matched to the design, with their deviations'),
  inputVersion: 1,
  fields: AS_BUILT_FIELDS,
  computeResult: computeAsBuilt,
  buildReport: buildAsBuiltReport,
  example: {
    title: msg('Four piles as built'),
    texts: {
      source: 'typed',
      tolerance: '0.075',
      designRows: [
        { point: { name: 'A1', e: '1000', n: '2000' } },
        { point: { name: 'A2', e: '1003', n: '2004' } },
        { point: { name: 'B1', e: '1008', n: '1994' } },
        { point: { name: 'B2', e: '1011', n: '1998' } },
      ],
      measuredRows: [
        { point: { name: '501', e: '1010.976', n: '1998.018' } },
        { point: { name: '502', e: '1000.030', n: '2000.040' } },
        { point: { name: '503', e: '1003.012', n: '2003.991' } },
        { point: { name: '504', e: '1007.990', n: '1993.970' } },
      ],
    },
  },
});
