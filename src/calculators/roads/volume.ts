import { msg } from '@/core/message';
import { computeVolumes } from '@/domain/earthworks/volume';
import { findZeroSections } from '@/domain/earthworks/zeroSections';
import type { DraftEdit } from '@/model/report';
import { formatEntry } from '@/quantities/formatEntry';

import { defineCalculator } from '../core/definition';
import { VOLUME_OPTION_FIELDS } from './volumeFields';
import { buildVolumeReport, suggestZeroSections } from './volumeReport';
import { listVolumeSteps } from './volumeWorking';

export const volumeCalculator = defineCalculator({
  type: 'volume',
  label: msg('Volume'),
  summary: msg('Cut, fill and net volume from section areas'),
  inputVersion: 1,
  fields: {
    sections: {
      kind: 'table',
      label: msg('Sections'),
      rowLabel: msg('Section'),
      getRowNoun: (count) => msg('{count, plural, one {section} other {sections}}', { count }),
      minRows: 2,
      maxRows: 500,
      columns: {
        chainage: { kind: 'chainage', label: msg('Chainage') },
        cutArea: { kind: 'area', label: msg('Cut area'), sign: 'nonNegative', canFillZeros: true },
        fillArea: {
          kind: 'area',
          label: msg('Fill area'),
          sign: 'nonNegative',
          canFillZeros: true,
        },
      },
    },
    ...VOLUME_OPTION_FIELDS,
  },
  computeResult: (input) => computeVolumes(input.sections, input),
  buildReport(volumes, input, { format }) {
    // The last row is inserted first, so that the earlier row indices stay valid.
    const edits = findZeroSections(input.sections)
      .reverse()
      .map(({ index, distance }): DraftEdit => {
        const chainage = formatEntry(distance, 'chainage', format);
        const cells = { chainage, cutArea: '0', fillArea: '0' };
        return { type: 'insertRow', tableKey: 'sections', rowIndex: index, cells };
      });
    return {
      ...buildVolumeReport(input.sections, volumes, input),
      working: { tables: [], steps: listVolumeSteps(input.sections, volumes, input) },
      suggestions: suggestZeroSections(input.sections, input, edits),
    };
  },
  example: {
    title: msg('Access road earthworks'),
    texts: {
      sections: [
        { chainage: '0', cutArea: '10', fillArea: '0' },
        { chainage: '20', cutArea: '20', fillArea: '5' },
        { chainage: '40', cutArea: '0', fillArea: '5' },
      ],
    },
  },
});
