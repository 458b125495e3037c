import { msg } from '@/core/message';
import type { Crossfall, DesignSection } from '@/domain/earthworks/crossfall';

import type { Fields, InputOf } from '../core/fields';

export const ALIGNMENT_FIELD = {
  kind: 'dataset',
  datasetKind: 'alignment',
  label: msg('Alignment'),
  hint: msg('Imported, or saved from Alignment, Curve or Vertical curve'),
} as const;

/** Shows the fields that are spread from `ZONE_FIELD`. Its key must be `hasEquations`. */
export const ZONE_TOGGLE_FIELD = {
  kind: 'toggle',
  label: msg('Give zones for repeated chainages'),
  hint: msg('Zone 1 is before the first station equation and zone 2 is after it'),
  section: msg('Station equations'),
} as const;

export const ZONE_FIELD = {
  kind: 'number',
  label: msg('Zone'),
  sign: 'positive',
  isOptional: true,
  visibleWhen: { hasEquations: [true] },
} as const;

export const CROSSFALL_FIELDS = {
  crossfall: {
    kind: 'percent',
    label: msg('Crossfall'),
    hint: msg('Negative falls away from the centreline'),
    isOptional: true,
  },
  rightCrossfall: {
    kind: 'percent',
    label: msg('Right crossfall'),
    hint: msg('Only if it differs from the left'),
    isOptional: true,
  },
} as const satisfies Fields;

const section = msg('Design levels');

export const DESIGN_LEVEL_FIELDS = {
  crossfall: { ...CROSSFALL_FIELDS.crossfall, section },
  rightCrossfall: { ...CROSSFALL_FIELDS.rightCrossfall, section },
  edgeOffset: {
    kind: 'length',
    label: msg('Edge offset'),
    hint: msg('Pegs further out take the level of the edge'),
    sign: 'positive',
    isOptional: true,
    section,
  },
  depth: {
    kind: 'length',
    label: msg('Depth below profile'),
    hint: msg('For the formation or a pavement layer'),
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
