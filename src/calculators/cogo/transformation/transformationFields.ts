import type { Fields, InputOf } from '@/calculators/core/fields';
import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';

const MANUAL = { visibleWhen: { method: ['manual'] } } as const;
const HELMERT = { visibleWhen: { method: ['helmert'] } } as const;

export const TRANSFORMATION_FIELDS = {
  method: {
    kind: 'choice',
    label: msg('Method'),
    options: [
      { value: 'manual', label: msg('Shift, rotate, scale') },
      { value: 'helmert', label: msg('Helmert fit') },
    ],
  },
  shiftMode: {
    kind: 'choice',
    label: msg('Shift'),
    options: [
      { value: 'delta', label: msg('By E and N') },
      { value: 'point', label: msg('To a point') },
    ],
    ...MANUAL,
  },
  shiftE: {
    kind: 'length',
    label: msg('Shift E'),
    isEastComponent: true,
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
  },
  shiftN: {
    kind: 'length',
    label: msg('Shift N'),
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
  },
  base: {
    kind: 'point',
    label: msg('Move from'),
    hint: msg('Any rotation and scale are about this point'),
    visibleWhen: { shiftMode: ['point'] },
  },
  destination: { kind: 'point', label: msg('Move to'), visibleWhen: { shiftMode: ['point'] } },
  pivot: {
    kind: 'point',
    label: msg('About'),
    isOptional: true,
    visibleWhen: { shiftMode: ['delta'] },
    section: msg('Rotate and scale'),
  },
  rotation: {
    kind: 'angle',
    label: msg('Rotation'),
    hint: msg('Clockwise is positive'),
    isOptional: true,
    ...MANUAL,
    section: msg('Rotate and scale'),
  },
  manualScale: {
    kind: 'choice',
    label: msg('Scale'),
    options: [
      { value: 'typed', label: msg('By a factor') },
      { value: 'toGrid', label: msg('Ground to grid') },
      { value: 'toGround', label: msg('Grid to ground') },
    ],
    ...MANUAL,
    section: msg('Rotate and scale'),
  },
  manualFactor: {
    kind: 'number',
    label: msg('Scale factor'),
    hint: msg('Blank is 1'),
    sign: 'positive',
    isOptional: true,
    visibleWhen: { manualScale: ['typed'] },
    section: msg('Rotate and scale'),
  },
  pairs: {
    kind: 'table',
    label: msg('Control pairs'),
    hint: msg('The same mark in the old and the new coordinates'),
    rowLabel: msg('Pair'),
    getRowNoun: (count) => msg('{count, plural, one {pair} other {pairs}}', { count }),
    minRows: 2,
    maxRows: 100,
    ...HELMERT,
    columns: {
      source: { kind: 'point', label: msg('Old') },
      target: { kind: 'point', label: msg('New') },
      isUsed: { kind: 'toggle', label: msg('Use in the fit'), defaultValue: true },
    },
  },
  fitScale: {
    kind: 'choice',
    label: msg('Scale'),
    options: [
      { value: 'free', label: msg('Free') },
      { value: 'typed', label: msg('Fixed') },
      { value: 'toGrid', label: msg('Ground to grid') },
    ],
    ...HELMERT,
  },
  fitFactor: {
    kind: 'number',
    label: msg('Scale factor'),
    hint: msg('Blank is 1'),
    sign: 'positive',
    isOptional: true,
    visibleWhen: { fitScale: ['typed'] },
  },
  points: {
    kind: 'table',
    label: msg('Points to transform'),
    rowLabel: msg('Point'),
    getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
    minRows: 0,
    maxRows: 1000,
    columns: { point: { kind: 'point', usesElevation: true, usesCode: true, label: msg('Point') } },
  },
  projectPoints: {
    kind: 'pointSet',
    label: msg('Project points'),
    hint: msg('Any number, as well as those in the table'),
    minCount: 0,
    usesCode: true,
  },
  shiftZ: {
    kind: 'length',
    label: msg('Elevation shift'),
    hint: msg('Added to project points that have an elevation'),
    isOptional: true,
    section: msg('Elevations'),
  },
} as const satisfies Fields;

export type TransformationInput = InputOf<typeof TRANSFORMATION_FIELDS>;

/** The rows of the table, then the project points that are not among them. */
export function listSourceRows({
  points,
  projectPoints,
}: TransformationInput): TransformationInput['points'] {
  const tableIds = new Set(points.map(({ point }) => point.pointId));
  return points.concat(
    projectPoints
      .filter(({ pointId }) => !tableIds.has(pointId))
      .map((point) => ({ rowId: requireValue(point.pointId, 'pointId'), point })),
  );
}
