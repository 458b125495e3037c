import type { Fields } from '../core/fields';

const section = 'Rule, bulking and mass haul';

/** The options of every tool that takes volumes from sections. */
export const VOLUME_OPTION_FIELDS = {
  rule: {
    kind: 'choice',
    label: 'Rule',
    section,
    options: [
      { value: 'end-area', label: 'End area' },
      { value: 'prismoidal', label: 'Prismoidal' },
    ],
  },
  bulking: {
    kind: 'percent',
    label: 'Bulking',
    hint: 'How much the cut swells when dug',
    sign: 'nonNegative',
    isOptional: true,
    section,
  },
  shrinkage: {
    kind: 'percent',
    label: 'Shrinkage',
    hint: 'How much the cut shrinks when compacted as fill',
    isOptional: true,
    section,
  },
  hasMassHaul: { kind: 'toggle', label: 'Mass-haul diagram', section },
} as const satisfies Fields;
