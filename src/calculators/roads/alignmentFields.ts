import { type Label, msg } from '@/core/message';
import type { Crossfall } from '@/domain/earthworks/crossfall';
import type { RoadDesign } from '@/model/datasets/road';

import { type ChoiceField, type Fields, type InputOf } from '../core/fields';

export const ALIGNMENT_FIELD = {
  kind: 'dataset',
  datasetKind: 'alignment',
  label: msg('Alignment'),
  hint: msg('Imported, or saved from Road, Curve or Vertical curve'),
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

export function describeLayer(name: string | undefined): Label {
  return name ? msg('Under {name}', { name }) : msg('Finished surface');
}

export function listStringOptions({ strings }: RoadDesign): ChoiceField['options'] {
  return strings.map(({ id, name }) => ({ value: id, label: name }));
}

export function listLayerOptions({ layers }: RoadDesign): ChoiceField['options'] {
  return [{ id: '', name: '' }, ...layers].map(({ id, name }) => ({
    value: id,
    label: describeLayer(name),
  }));
}

const ON_ALIGNMENT = { centreline: ['alignment'] } as const;

/** Its key must be `stringId`. */
export const STRING_FIELD = {
  kind: 'text',
  label: msg('String'),
  hint: msg('Positions on it or further out take its level'),
  listRoadOptions: (road) => [{ value: '', label: msg('None') }, ...listStringOptions(road)],
  visibleWhen: ON_ALIGNMENT,
} as const satisfies Fields[string];

const section = msg('Design levels');

export const DESIGN_LEVEL_FIELDS = {
  layerId: {
    kind: 'text',
    label: msg('Template level'),
    listRoadOptions: listLayerOptions,
    visibleWhen: ON_ALIGNMENT,
  },
  crossfall: {
    ...CROSSFALL_FIELDS.crossfall,
    hint: msg("Negative falls away from the centreline. Blank uses the road's template."),
    section,
  },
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

export const DESIGN_LEVEL_KEYS = ['stringId', ...Object.keys(DESIGN_LEVEL_FIELDS)];

export function readCrossfall(input: InputOf<typeof CROSSFALL_FIELDS>): Crossfall {
  const left = input.crossfall ?? 0;
  return { left, right: input.rightCrossfall ?? left };
}
