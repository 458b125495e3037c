import { type Label, msg } from '@/core/message';
import { MAX_BAY_COUNT } from '@/domain/buildings/buildGrid';
import { MAX_CORNER_COUNT } from '@/domain/buildings/buildingPlan';

import type { Fields, InputOf } from '../core/fields';

const OUTLINE = { visibleWhen: { shape: ['outline'] } } as const;
const GRID = { visibleWhen: { shape: ['grid'] } } as const;
const DRAWING = { visibleWhen: { shape: ['drawing'] } } as const;
const BY_POINTS = { visibleWhen: { placement: ['points'] } } as const;
const BY_SETBACKS = { visibleWhen: { placement: ['setbacks'] } } as const;

const BAY_TABLE = {
  kind: 'table',
  getRowNoun: (count: number): Label => msg('{count, plural, one {bay} other {bays}}', { count }),
  minRows: 1,
  maxRows: MAX_BAY_COUNT,
  columns: {
    size: { kind: 'length', label: msg('Size'), sign: 'positive' },
    count: {
      kind: 'number',
      label: msg('How many'),
      sign: 'positive',
      isOptional: true,
      defaultText: '1',
    },
  },
  ...GRID,
} as const;
const SHAPE_LAYER = {
  kind: 'text',
  layerSource: { datasetKey: 'drawing', content: 'lines' },
  ...DRAWING,
} as const;
const MARK = { kind: 'text', isBuildingMark: true } as const;
const OFFSET = {
  kind: 'length',
  sign: 'positive',
  isOptional: true,
  section: msg('Offset pegs and profiles'),
} as const;
const LIMIT = {
  kind: 'length',
  sign: 'positive',
  isOptional: true,
  section: msg('Options'),
} as const;

export const DEFAULT_CLOSURE_LIMIT = 0.005;
export const DEFAULT_RESIDUAL_LIMIT = 0.02;

export const BUILDING_FIELDS = {
  shape: {
    kind: 'choice',
    label: msg('Start from'),
    options: [
      { value: 'outline', label: msg('Outline') },
      { value: 'grid', label: msg('Grid lines') },
      { value: 'drawing', label: msg('Drawing') },
    ],
  },
  walls: {
    kind: 'table',
    label: msg('Walls'),
    hint: msg('Walk round the building, back to the first corner'),
    rowLabel: msg('Wall'),
    getRowNoun: (count) => msg('{count, plural, one {wall} other {walls}}', { count }),
    minRows: 3,
    maxRows: MAX_CORNER_COUNT,
    columns: {
      length: { kind: 'length', label: msg('Length'), sign: 'positive' },
      turn: {
        kind: 'choice',
        label: msg('Then turn'),
        options: [
          { value: 'left', label: msg('Left') },
          { value: 'right', label: msg('Right') },
        ],
      },
      angle: {
        kind: 'angle',
        label: msg('Turn by'),
        sign: 'nonNegative',
        isOptional: true,
        visibleWhen: { hasAngles: [true] },
      },
    },
    ...OUTLINE,
  },
  hasAngles: {
    kind: 'toggle',
    label: msg('Some corners are not square'),
    hint: msg('Give the change of direction. Blank is square.'),
    ...OUTLINE,
  },
  letterBays: { ...BAY_TABLE, label: msg('Bays from line A'), rowLabel: msg('Lettered bay') },
  numberBays: { ...BAY_TABLE, label: msg('Bays from line 1'), rowLabel: msg('Numbered bay') },
  letterSide: {
    kind: 'choice',
    label: msg('Looking from A1 to A2, line B is on the'),
    options: [
      { value: 'right', label: msg('Right') },
      { value: 'left', label: msg('Left') },
    ],
    ...GRID,
  },
  drawing: { kind: 'dataset', datasetKind: 'linework', label: msg('Drawing'), ...DRAWING },
  centreLayer: { ...SHAPE_LAYER, label: msg('Centres of layer') },
  intersectionLayer: { ...SHAPE_LAYER, label: msg('Intersections of layer') },
  cornerLayer: { ...SHAPE_LAYER, label: msg('Corners of layer') },
  naming: {
    kind: 'choice',
    label: msg('Name points by'),
    options: [
      { value: 'grid', label: msg('Grid') },
      { value: 'text', label: msg('Nearby text') },
      { value: 'number', label: msg('Number') },
    ],
    ...DRAWING,
  },
  textLayer: {
    kind: 'text',
    label: msg('Text of layer'),
    hint: msg('With none chosen, any text but the grid labels'),
    layerSource: { datasetKey: 'drawing', content: 'texts' },
    visibleWhen: { naming: ['text'] },
  },
  placement: {
    kind: 'choice',
    label: msg('Place on the site'),
    options: [
      { value: 'none', label: msg('As drawn') },
      { value: 'points', label: msg('By points') },
      { value: 'setbacks', label: msg('By setbacks') },
    ],
  },
  pairs: {
    kind: 'table',
    label: msg('Site points'),
    hint: msg('Corners or grid intersections, and where each is on the site'),
    rowLabel: msg('Pair'),
    getRowNoun: (count) => msg('{count, plural, one {pair} other {pairs}}', { count }),
    minRows: 2,
    maxRows: 50,
    columns: {
      mark: { ...MARK, label: msg('Building mark') },
      target: { kind: 'point', label: msg('On site') },
    },
    ...BY_POINTS,
  },
  frontStart: { kind: 'point', label: msg('Front boundary from'), ...BY_SETBACKS },
  frontEnd: { kind: 'point', label: msg('Front boundary to'), ...BY_SETBACKS },
  frontSetback: {
    kind: 'length',
    label: msg('Front setback'),
    sign: 'nonNegative',
    ...BY_SETBACKS,
  },
  wallStart: { ...MARK, label: msg('Front wall from'), ...BY_SETBACKS },
  wallEnd: {
    ...MARK,
    label: msg('Front wall to'),
    hint: msg('Two building marks, parallel to the boundary. Blank is wall 1, or line A.'),
    ...BY_SETBACKS,
  },
  sideStart: { kind: 'point', label: msg('Side boundary from'), ...BY_SETBACKS },
  sideEnd: { kind: 'point', label: msg('Side boundary to'), ...BY_SETBACKS },
  sideSetback: { kind: 'length', label: msg('Side setback'), sign: 'nonNegative', ...BY_SETBACKS },
  sideMark: {
    ...MARK,
    label: msg('Side setback to'),
    hint: msg('A building mark. Blank is the nearest corner of an outline or grid.'),
    ...BY_SETBACKS,
  },
  pegOffset: {
    ...OFFSET,
    label: msg('Peg offset'),
    hint: msg('Outside both walls at each corner'),
  },
  profileOffset: {
    ...OFFSET,
    label: msg('Profile offset'),
    hint: msg('Each wall or grid line is marked at both ends, this far clear of the building'),
  },
  level: {
    kind: 'length',
    label: msg('Design level'),
    hint: msg('Given to every point, for cut or fill'),
    isOptional: true,
    section: msg('Options'),
  },
  namePrefix: {
    kind: 'text',
    label: msg('Point names start with'),
    defaultText: 'BC',
    isNamePrefix: true,
    visibleWhen: { shape: ['outline', 'drawing'] },
    section: msg('Options'),
  },
  omitsIAndO: {
    kind: 'toggle',
    label: msg('Skip the letters I and O'),
    defaultValue: true,
    ...GRID,
    section: msg('Options'),
  },
  closureLimit: {
    ...LIMIT,
    label: msg('Allowed misclosure'),
    hint: msg('Blank is 5 mm (0.016 ft)'),
    ...OUTLINE,
  },
  residualLimit: {
    ...LIMIT,
    label: msg('Allowed residual'),
    hint: msg('Blank is 20 mm (0.066 ft)'),
    ...BY_POINTS,
  },
} as const satisfies Fields;

export type BuildingInput = InputOf<typeof BUILDING_FIELDS>;
