import { defineCalculator } from '@/calculators/core/definition';
import { msg } from '@/core/message';

import { computeLevelBook, previewLevels } from './computeLevelBook';
import { LEVEL_BOOK_FIELDS } from './levelBookFields';
import { buildLevelBookReport } from './levelBookReport';

export const levelBookCalculator = defineCalculator({
  type: 'level-book',
  label: msg('Level book'),
  summary: msg('Reduce and close a level run, with a cut sheet from design levels'),
  inputVersion: 1,
  fields: LEVEL_BOOK_FIELDS,
  computeResult: computeLevelBook,
  buildReport: buildLevelBookReport,
  previewRows: previewLevels,
  example: {
    title: msg('Peg levels from BM1'),
    texts: {
      startLevel: '50.000',
      design: 'typed',
      readings: [
        { name: 'BM1', backsight: '1.425' },
        { name: 'Peg 1', intermediate: '1.870', designLevel: '49.300' },
        { name: 'Peg 2', intermediate: '2.105', designLevel: '49.400' },
        { name: 'CP1', foresight: '1.960', backsight: '1.732' },
        { name: 'Peg 3', intermediate: '1.518', designLevel: '49.500' },
        { name: 'Peg 4', intermediate: '1.745', designLevel: '49.600' },
        { name: 'BM1', foresight: '1.193' },
      ],
    },
  },
});
