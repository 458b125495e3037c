import type { Crossfall, DesignSection } from '@/domain/earthworks/crossfall';

import type { Fields, InputOf } from '../core/fields';

export const ALIGNMENT_FIELD = {
  kind: 'dataset',
  datasetKind: 'alignment',
  label: 'Alignment',
  hint: 'Imported, or saved from Alignment, Curve or Vertical curve',
} as const;

/** Shows the fields that are spread from `ZONE_FIELD`. Its key must be `hasEquations`. */
export const ZONE_TOGGLE_FIELD = {
  kind: 'toggle',
  label: 'Give zones for repeated chainages',
  hint: 'Zone 1 is before the first station equation and zone 2 is after it',
  section: 'Station equations',
} as const;

export const ZONE_FIELD = {
  kind: 'number',
  label: 'Zone',
  sign: 'positive',
  isOptional: true,
  visibleWhen: { hasEquations: [true] },
} as const;

export const CROSSFALL_FIELDS = {
  crossfall: {
    kind: 'percent',
    label: 'Crossfall',
    hint: 'Negative falls away from the centreline',
    isOptional: true,
  },
  rightCrossfall: {
    kind: 'percent',
    label: 'Right crossfall',
    hint: 'Only if it differs from the left',
    isOptional: true,
  },
} as const satisfies Fields;

const section = 'Design levels';

export const DESIGN_LEVEL_FIELDS = {
  crossfall: { ...CROSSFALL_FIELDS.crossfall, section },
  rightCrossfall: { ...CROSSFALL_FIELDS.rightCrossfall, section },
  edgeOffset: {
    kind: 'length',
    label: 'Edge offset',
    hint: 'Pegs further out take the level of the edge',
    sign: 'positive',
    isOptional: true,
    section,
  },
  depth: {
    kind: 'length',
    label: 'Depth below profile',
    hint: 'For the formation or a pavement layer',
    isOptional: true,
    section,
  },
} as const satisfies Fields;

export function readCrossfall(input: InputOf<typeof CROSSFALL_FIELDS>): Crossfall {
  const left = input.crossfall ?? 0;
  return { left, right: input.rightCrossfall ?? left };
}

export function readDesignSection(input: InputOf<typeof DESIGN_LEVEL_FIELDS>): DesignSection {
  return { crossfall: readCrossfall(input), edgeOffset: input.edgeOffset, depth: input.depth ?? 0 };
}
