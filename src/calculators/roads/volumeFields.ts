import { msg } from '@/core/message';

import type { Fields } from '../core/fields';

const section = msg('Rule, bulking and mass haul');

/** The options of every tool that takes volumes from sections. */
export const VOLUME_OPTION_FIELDS = {
  rule: {
    kind: 'choice',
    label: msg('Rule'),
    section,
    options: [
      { value: 'end-area', label: msg('End area') },
      { value: 'prismoidal', label: msg('Prismoidal') },
    ],
  },
  bulking: {
    kind: 'percent',
    label: msg('Bulking'),
    hint: msg('How much the cut swells when dug'),
    sign: 'nonNegative',
    isOptional: true,
    section,
  },
  shrinkage: {
    kind: 'percent',
    label: msg('Shrinkage'),
    hint: msg('How much the cut shrinks when compacted as fill'),
    isOptional: true,
    section,
  },
  hasMassHaul: { kind: 'toggle', label: msg('Mass-haul diagram'), section },
} as const satisfies Fields;
