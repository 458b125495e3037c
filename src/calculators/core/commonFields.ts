import type { TableField } from './fields';

export const DISTANCE_BASIS_OPTIONS = [
  { value: 'ground', label: 'Ground' },
  { value: 'grid', label: 'Grid' },
] as const;

export const POINT_TABLE_FIELD = {
  kind: 'table',
  label: 'Points',
  rowLabel: 'Point',
  minRows: 1,
  maxRows: 500,
  columns: { point: { kind: 'point', usesElevation: true, label: 'Point' } },
} as const satisfies TableField;

/** Positions by chainage and offset from a line. */
export const OFFSET_TABLE_FIELD = {
  kind: 'table',
  label: 'Positions',
  rowLabel: 'Position',
  minRows: 1,
  maxRows: 500,
  columns: {
    chainage: { kind: 'chainage', label: 'Chainage' },
    offset: { kind: 'length', label: 'Offset', isOptional: true },
  },
} as const satisfies TableField;
