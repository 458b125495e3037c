import { defineCalculator } from '@/calculators/core/definition';
import { msg } from '@/core/message';

import { AREA_FIELDS } from './areaFields';
import { buildAreaReport } from './areaReport';
import { computeAreaResult } from './computeAreaResult';

export const areaCalculator = defineCalculator({
  type: 'area',
  label: msg('Area'),
  summary: msg('Area and perimeter from the corners, or cut off a required area'),
  inputVersion: 1,
  usesScale: 'factor',
  fields: AREA_FIELDS,
  computeResult: computeAreaResult,
  buildReport: buildAreaReport,
  example: {
    title: msg('Five-sided plot'),
    texts: {
      points: [
        { point: { name: 'A', e: '1000', n: '1000' } },
        { point: { name: 'B', e: '1012.48', n: '1061.25' } },
        { point: { name: 'C', e: '1068.9', n: '1078.64' } },
        { point: { name: 'D', e: '1104.32', n: '1031.07' } },
        { point: { name: 'E', e: '1071.55', n: '988.36' } },
      ],
    },
  },
});
