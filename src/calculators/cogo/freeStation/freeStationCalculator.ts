import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { msg } from '@/core/message';

import { computeStationResult } from './computeStationResult';
import { FREE_STATION_FIELDS } from './freeStationFields';
import { buildFreeStationReport } from './freeStationReport';

export const freeStationCalculator = defineCalculator({
  type: 'free-station',
  label: msg('Free station'),
  summary: msg('Resection or least squares from known points'),
  inputVersion: 1,
  outputKind: 'marks',
  usesScale: 'choice',
  fields: FREE_STATION_FIELDS,
  computeResult: computeStationResult,
  buildReport: (result, input, { scale }) =>
    buildFreeStationReport(result, input, getAppliedFactor(scale)),
  example: {
    title: msg('Setup by the site gate'),
    texts: {
      sights: [
        { point: { name: 'CP1', e: '1000', n: '1000' }, direction: '0', distance: '50.003' },
        { point: { name: 'CP2', e: '970', n: '1060' }, direction: '60.0415', distance: '76.154' },
        { point: { name: 'CP3', e: '1085', n: '1090' }, direction: '163.4416', distance: '75.004' },
      ],
    },
  },
});
