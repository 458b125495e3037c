import { defineCalculator } from '@/calculators/core/definition';
import { msg } from '@/core/message';

import { findAngleBlunders } from './angleBlunders';
import { ANGLE_TRAVERSE_FIELDS } from './angleTraverseFields';
import { buildAngleTraverseReport } from './angleTraverseReport';
import { computeAngleResult } from './computeAngleResult';
import { findFaceBlunders } from './faceBlunders';

export const angleTraverseCalculator = defineCalculator({
  type: 'angle-traverse',
  label: msg('Angle traverse'),
  summary: msg('Reduce and adjust total-station angles, slope distances and heights'),
  inputVersion: 1,
  outputKind: 'marks',
  usesScale: 'choice',
  fields: ANGLE_TRAVERSE_FIELDS,
  computeResult: computeAngleResult,
  buildReport: buildAngleTraverseReport,
  findSuggestions: (result, _input, { tolerances }, draft) => {
    const suggestions = findFaceBlunders(result, draft, tolerances);
    if (suggestions.some(({ edits }) => edits.length > 0)) return suggestions;
    return [...suggestions, ...findAngleBlunders(result, draft, tolerances)];
  },
  example: {
    title: msg('Control loop from CP1'),
    texts: {
      start: { name: 'CP1', e: '1000', n: '1000' },
      backsight: { name: 'RO', e: '940', n: '1080' },
      setups: [
        { angle: '100.1821', distance: '134.170' },
        { angle: '234.5202', distance: '147.655' },
        { angle: '263.2958', distance: '161.551' },
        { angle: '255.1931', distance: '161.238' },
        { angle: '250.4653', distance: '143.181' },
        { angle: '155.1333' },
      ],
    },
  },
});
