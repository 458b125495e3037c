import { msg } from '@/core/message';

import { defineCalculator } from '../core/definition';
import { BUILDING_FIELDS } from './buildingFields';
import { buildBuildingReport } from './buildingReport';
import { computeBuilding } from './computeBuilding';

export const buildingCalculator = defineCalculator({
  type: 'building',
  label: msg('Building'),
  summary: msg('Outline, grid or drawing on the site, with profiles and as-built check'),
  inputVersion: 1,
  usesScale: 'choice',
  fields: BUILDING_FIELDS,
  computeResult: computeBuilding,
  buildReport: buildBuildingReport,
  buildDataset: ({ linework }) => ({ kind: 'linework', content: linework }),
  example: {
    title: msg('L-shaped house'),
    texts: {
      walls: [
        { length: '12', turn: 'right' },
        { length: '7', turn: 'right' },
        { length: '4', turn: 'left' },
        { length: '9', turn: 'right' },
        { length: '8', turn: 'right' },
        { length: '16', turn: 'right' },
      ],
      placement: 'points',
      pairs: [
        { mark: 'BC1', target: { name: 'P1', e: '1000', n: '2000' } },
        { mark: 'BC6', target: { name: 'P2', e: '1015.364', n: '2004.481' } },
      ],
      profileOffset: '2',
    },
  },
});
