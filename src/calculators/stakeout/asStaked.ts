import { msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';

import { defineCalculator } from '../core/definition';
import type { Fields } from '../core/fields';
import { assessPeg, buildPegReport, listPegWarnings } from './pegReport';

const AS_STAKED_FIELDS = {
  tolerance: { kind: 'length', label: msg('Tolerance'), sign: 'positive' },
  levelTolerance: {
    kind: 'length',
    label: msg('Level tolerance'),
    sign: 'positive',
    isOptional: true,
  },
  pegs: {
    kind: 'table',
    label: msg('Pegs'),
    hint: msg('For pegs measured another way. Stakeout keeps its own report.'),
    rowLabel: msg('Peg'),
    getRowNoun: (count) => msg('{count, plural, one {peg} other {pegs}}', { count }),
    minRows: 1,
    maxRows: 200,
    columns: {
      design: { kind: 'point', label: msg('Design'), elevation: 'optional' },
      staked: { kind: 'point', label: msg('Staked'), elevation: 'optional' },
      chainage: { kind: 'chainage', label: msg('Chainage'), isOptional: true },
      offset: { kind: 'length', label: msg('Offset'), isOptional: true },
      comparesLevel: { kind: 'toggle', label: msg('Cut or fill'), defaultValue: true },
      isLevelOnly: { kind: 'toggle', label: msg('Level only') },
    },
  },
} as const satisfies Fields;

export const asStakedCalculator = defineCalculator({
  type: 'as-staked',
  label: msg('As-staked report'),
  summary: msg('Staked against design positions, with cut or fill'),
  inputVersion: 1,
  fields: AS_STAKED_FIELDS,

  computeResult({ pegs: rows, tolerance, levelTolerance }, context) {
    const pegs = rows.map((row, index) => {
      const { sigma } = row.staked;
      const quality =
        sigma === null
          ? null
          : {
              horizontal: addInQuadrature(sigma, context.readTransformationAccuracy()),
              vertical: null,
              isFloat: false,
            };
      const name = row.design.name || String(index + 1);
      return assessPeg({ ...row, name, quality, tolerance, levelTolerance });
    });
    return createSuccess(pegs, listPegWarnings(pegs));
  },

  buildReport: buildPegReport,

  example: {
    title: msg('Slab corners as staked'),
    texts: {
      tolerance: '0.02',
      pegs: [
        {
          design: { name: 'A1', e: '1000', n: '2000', z: '50.25' },
          staked: { e: '1000.006', n: '1999.992', z: '50.412' },
        },
        {
          design: { name: 'A2', e: '1018', n: '2000', z: '50.25' },
          staked: { e: '1017.995', n: '2000.012', z: '50.198' },
        },
        {
          design: { name: 'B2', e: '1018', n: '2012', z: '50.25' },
          staked: { e: '1018.009', n: '2012.012', z: '49.965' },
        },
        {
          design: { name: 'B1', e: '1000', n: '2012', z: '50.25' },
          staked: { e: '999.997', n: '2012.004', z: '50.301' },
        },
      ],
    },
  },
});
