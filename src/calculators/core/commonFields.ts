import { msg } from '@/core/message';

import type { TableField } from './fields';

export const DISTANCE_BASIS_OPTIONS = [
  { value: 'ground', label: msg('Ground') },
  { value: 'grid', label: msg('Grid') },
] as const;

export const POINT_TABLE_FIELD = {
  kind: 'table',
  label: msg('Points'),
  rowLabel: msg('Point'),
  getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
  minRows: 1,
  maxRows: 500,
  columns: { point: { kind: 'point', usesElevation: true, label: msg('Point') } },
} as const satisfies TableField;

/** Positions by chainage and offset from a line. */
export const OFFSET_TABLE_FIELD = {
  kind: 'table',
  label: msg('Positions'),
  rowLabel: msg('Position'),
  getRowNoun: (count) => msg('{count, plural, one {position} other {positions}}', { count }),
  minRows: 1,
  maxRows: 500,
  columns: {
    chainage: { kind: 'chainage', label: msg('Chainage') },
    offset: { kind: 'length', label: msg('Offset'), isOptional: true },
  },
} as const satisfies TableField;
