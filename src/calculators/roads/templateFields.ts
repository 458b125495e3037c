import { msg } from '@/core/message';
import { STRING_KIND_LABELS } from '@/domain/roads/designTemplates';
import { STRING_KINDS } from '@/model/datasets/road';

import type { Fields } from '../core/fields';
import { ZONE_FIELD } from './alignmentFields';

const section = msg('Template');
const SEVERAL_TEMPLATES = { hasTemplateChanges: [true] } as const;
const NOT_BATTER = { kind: STRING_KINDS };
const SLOPE_COLUMN = {
  kind: 'number',
  sign: 'nonNegative',
  visibleWhen: { kind: ['batter'] },
} as const;
const TEMPLATE_COLUMN = {
  kind: 'text',
  label: msg('Template'),
  visibleWhen: SEVERAL_TEMPLATES,
} as const;
const CHAINAGE_COLUMN = { kind: 'chainage', label: msg('Chainage') } as const;
const STATION_TABLE = {
  kind: 'table',
  minRows: 0,
  maxRows: 5000,
} as const;

/** The cross-section of a road, and how it changes along it. */
export const TEMPLATE_FIELDS = {
  isAsymmetric: { kind: 'toggle', label: msg('The sides differ'), section },
  hasTemplateChanges: { kind: 'toggle', label: msg('It changes along the road'), section },
  strings: {
    kind: 'table',
    label: msg('Strings'),
    hint: msg(
      'Outwards from the centreline. Each string is the outer edge of its strip. A negative crossfall falls away.',
    ),
    rowLabel: msg('String'),
    getRowNoun: (count) => msg('{count, plural, one {string} other {strings}}', { count }),
    minRows: 0,
    maxRows: 500,
    section,
    columns: {
      kind: {
        kind: 'choice',
        label: msg('Type'),
        options: [...STRING_KINDS, 'batter' as const].map((value) => ({
          value,
          label: STRING_KIND_LABELS[value],
        })),
      },
      side: {
        kind: 'choice',
        label: msg('Side'),
        visibleWhen: { isAsymmetric: [true] },
        options: [
          { value: 'both', label: msg('Both') },
          { value: 'left', label: msg('Left') },
          { value: 'right', label: msg('Right') },
        ],
      },
      template: { ...TEMPLATE_COLUMN, hint: msg('Name it on its first string') },
      name: { kind: 'text', label: msg('Name'), visibleWhen: NOT_BATTER },
      width: {
        kind: 'length',
        label: msg('Width'),
        sign: 'nonNegative',
        isNarrow: true,
        visibleWhen: NOT_BATTER,
      },
      crossfall: {
        kind: 'percent',
        label: msg('Crossfall'),
        isNarrow: true,
        visibleWhen: { kind: ['lane', 'shoulder', 'verge'] },
      },
      height: {
        kind: 'length',
        label: msg('Height'),
        isNarrow: true,
        visibleWhen: { kind: ['kerb'] },
      },
      depth: {
        kind: 'length',
        label: msg('Depth'),
        isNarrow: true,
        visibleWhen: { kind: ['foreslope', 'ditch'] },
      },
      cutSlope: { ...SLOPE_COLUMN, label: msg('Cut slope, 1 in') },
      fillSlope: { ...SLOPE_COLUMN, label: msg('Fill slope, 1 in') },
    },
  },
  changes: {
    ...STATION_TABLE,
    label: msg('Changes of template'),
    hint: msg(
      'The first template applies from the start. Over a taper, strings of the same name join.',
    ),
    rowLabel: msg('Change'),
    getRowNoun: (count) => msg('{count, plural, one {change} other {changes}}', { count }),
    section,
    visibleWhen: SEVERAL_TEMPLATES,
    columns: {
      chainage: CHAINAGE_COLUMN,
      template: { kind: 'text', label: msg('Template') },
      taperLength: {
        kind: 'length',
        label: msg('Taper'),
        sign: 'nonNegative',
        isOptional: true,
        isNarrow: true,
      },
      zone: ZONE_FIELD,
    },
  },
  layers: {
    kind: 'table',
    label: msg('Layers'),
    hint: msg('From the top down. They lie under lanes, shoulders and kerbs.'),
    rowLabel: msg('Layer'),
    getRowNoun: (count) => msg('{count, plural, one {layer} other {layers}}', { count }),
    minRows: 0,
    maxRows: 200,
    section: msg('Pavement'),
    columns: {
      name: { kind: 'text', label: msg('Name') },
      thickness: { kind: 'length', label: msg('Thickness'), sign: 'positive' },
      template: { ...TEMPLATE_COLUMN, hint: msg('Blank is every template') },
    },
  },
  superelevation: {
    ...STATION_TABLE,
    label: msg('Crossfall of the lanes'),
    hint: msg(
      "It changes evenly between rows, and the first and last rows hold to the ends. Blank is the template's crossfall.",
    ),
    rowLabel: msg('Crossfall'),
    getRowNoun: (count) => msg('{count, plural, one {crossfall} other {crossfalls}}', { count }),
    section: msg('Superelevation'),
    columns: {
      chainage: CHAINAGE_COLUMN,
      left: { kind: 'percent', label: msg('Left'), isOptional: true, isNarrow: true },
      right: { kind: 'percent', label: msg('Right'), isOptional: true, isNarrow: true },
      zone: ZONE_FIELD,
    },
  },
  widening: {
    ...STATION_TABLE,
    label: msg('Extra width of the first lane'),
    hint: msg(
      'It changes evenly between rows, and the first and last rows hold to the ends. Blank is none.',
    ),
    rowLabel: msg('Widening'),
    getRowNoun: (count) => msg('{count, plural, one {widening} other {widenings}}', { count }),
    section: msg('Widening'),
    columns: {
      chainage: CHAINAGE_COLUMN,
      left: {
        kind: 'length',
        label: msg('Left'),
        sign: 'nonNegative',
        isOptional: true,
        isNarrow: true,
      },
      right: {
        kind: 'length',
        label: msg('Right'),
        sign: 'nonNegative',
        isOptional: true,
        isNarrow: true,
      },
      zone: ZONE_FIELD,
    },
  },
} as const satisfies Fields;
