import { msg } from '@/core/message';
import type { Draft } from '@/model/draft';
import type { Migrations } from '@/model/migrations';

import { DISTANCE_BASIS_OPTIONS } from '../core/commonFields';
import type { Fields, InputOf } from '../core/fields';

const POINT_COLUMN = { kind: 'point', label: msg('Point'), elevation: 'optional' } as const;

const SOURCE_OPTIONS = {
  points: { value: 'points', label: msg('Project points') },
  saved: { value: 'saved', label: msg('Saved surface') },
  typed: { value: 'typed', label: msg('Typed') },
} as const;

const visibleWhen = { source: ['points', 'typed'] } as const;

/** Where the surface comes from. A tool's own main fields go between these and `SHAPING_FIELDS`. */
export const SOURCE_FIELDS = {
  source: {
    kind: 'choice',
    label: msg('Surface from'),
    options: [SOURCE_OPTIONS.points, SOURCE_OPTIONS.saved, SOURCE_OPTIONS.typed],
  },
  // Breaklines alone can make a surface, so the count is checked when the surface is built.
  points: {
    kind: 'pointSet',
    usesCode: true,
    label: msg('Ground points'),
    minCount: 0,
    visibleWhen: { source: ['points'] },
  },
  surface: {
    kind: 'dataset',
    datasetKind: 'surface',
    label: msg('Surface'),
    hint: msg('Imported, or saved from Surface or Surface volume. Its triangles are kept.'),
    visibleWhen: { source: ['saved'] },
  },
  typedPoints: {
    kind: 'table',
    label: msg('Ground points'),
    rowLabel: msg('Point'),
    getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
    minRows: 3,
    maxRows: 500,
    visibleWhen: { source: ['typed'] },
    columns: { point: { ...POINT_COLUMN, usesCode: true } },
  },
} as const satisfies Fields;

/** Input version 1 had no code library, so its results stay as they were. */
export const SURFACE_INPUT_MIGRATIONS: Migrations<Draft> = {
  1: (draft) => ({ ...draft, values: { ...draft.values, usesCodeLibrary: false } }),
};

const BREAKLINE_FIELDS = {
  usesCodeLibrary: {
    kind: 'toggle',
    label: msg('Use the code library'),
    hint: msg(
      'Coded lines are breaklines. Excluded codes, and pegs that are not levelled, are left out.',
    ),
    defaultValue: true,
    section: msg('Breaklines'),
    visibleWhen: { source: ['points'] },
  },
  breaklineCodes: {
    kind: 'text',
    label: msg('Codes of open lines'),
    hint: msg(
      'Each code joins its ground points into one line, in name order. For example TOP, KERB1',
    ),
    section: msg('Breaklines'),
    visibleWhen,
  },
  loopCodes: {
    kind: 'text',
    label: msg('Codes of closed lines'),
    section: msg('Breaklines'),
    visibleWhen,
  },
  hasPointLines: {
    kind: 'toggle',
    label: msg('Lines through chosen points'),
    section: msg('Breaklines'),
    visibleWhen,
  },
  breaklinePoints: {
    kind: 'table',
    label: msg('Breakline points'),
    hint: msg('In order along each line. Close joins a point back to the start of its line.'),
    rowLabel: msg('Line point'),
    getRowNoun: (count) => msg('{count, plural, one {line point} other {line points}}', { count }),
    minRows: 2,
    maxRows: 500,
    section: msg('Breaklines'),
    visibleWhen: { hasPointLines: [true] },
    columns: {
      point: POINT_COLUMN,
      join: {
        kind: 'choice',
        label: msg('Line'),
        options: [
          { value: 'continue', label: msg('Continue') },
          { value: 'end', label: msg('End') },
          { value: 'close', label: msg('Close') },
        ],
      },
    },
  },
  hasImportedLines: {
    kind: 'toggle',
    label: msg('Lines from imported linework'),
    section: msg('Breaklines'),
    visibleWhen,
  },
  breaklineLinework: {
    kind: 'dataset',
    datasetKind: 'linework',
    label: msg('Breakline linework'),
    section: msg('Breaklines'),
    visibleWhen: { hasImportedLines: [true] },
  },
  breaklineLayers: {
    kind: 'text',
    label: msg('Layers or line names'),
    hint: msg('Leave blank for every line that has heights'),
    section: msg('Breaklines'),
    visibleWhen: { hasImportedLines: [true] },
  },
} as const satisfies Fields;

const BOUNDARY_FIELDS = {
  boundary: {
    kind: 'choice',
    label: msg('Boundary from'),
    section: msg('Boundary'),
    options: [
      { value: 'none', label: msg('Outer edge') },
      { value: 'code', label: msg('Code') },
      { value: 'points', label: msg('Points') },
      { value: 'linework', label: msg('Linework') },
    ],
  },
  boundaryCode: {
    kind: 'text',
    label: msg('Boundary code'),
    hint: msg('Ground points with this code are joined in name order, for example TOE'),
    section: msg('Boundary'),
    visibleWhen: { boundary: ['code'] },
  },
  boundaryPoints: {
    kind: 'table',
    label: msg('Boundary points'),
    hint: msg(
      'In order round the boundary. Unless all have heights, it takes its heights from the ground.',
    ),
    rowLabel: msg('Corner'),
    getRowNoun: (count) => msg('{count, plural, one {corner} other {corners}}', { count }),
    minRows: 3,
    maxRows: 500,
    section: msg('Boundary'),
    visibleWhen: { boundary: ['points'] },
    columns: { point: POINT_COLUMN },
  },
  boundaryLinework: {
    kind: 'dataset',
    datasetKind: 'linework',
    label: msg('Boundary linework'),
    section: msg('Boundary'),
    visibleWhen: { boundary: ['linework'] },
  },
  boundaryLayer: {
    kind: 'text',
    label: msg('Layer or line name'),
    hint: msg('Only if the linework has more than one closed line'),
    section: msg('Boundary'),
    visibleWhen: { boundary: ['linework'] },
  },
} as const satisfies Fields;

export const SAVED_SOURCE_FIELDS = {
  ...SOURCE_FIELDS,
  source: {
    ...SOURCE_FIELDS.source,
    options: [SOURCE_OPTIONS.saved, SOURCE_OPTIONS.points, SOURCE_OPTIONS.typed],
  },
} as const satisfies Fields;

export const SHAPING_FIELDS = {
  ...BREAKLINE_FIELDS,
  ...BOUNDARY_FIELDS,
  boundary: { ...BOUNDARY_FIELDS.boundary, visibleWhen },
} as const satisfies Fields;

export const CONTOUR_INTERVAL_FIELD = {
  kind: 'length',
  label: msg('Contour interval'),
  hint: msg('Leave blank for one that suits the ground'),
  sign: 'positive',
  isOptional: true,
} as const;

/** The factor of a saved surface is known only once it is read, so the choice is always shown. */
export const BASIS_FIELD = {
  kind: 'choice',
  label: msg('Areas and volumes'),
  hint: msg("Ground values are scaled only on the project's grid"),
  options: DISTANCE_BASIS_OPTIONS,
} as const;

export type SurfaceInput = InputOf<typeof SOURCE_FIELDS & typeof SHAPING_FIELDS>;

export const VOLUME_FIELDS = {
  ...SOURCE_FIELDS,
  base: {
    kind: 'choice',
    label: msg('Measure to'),
    hint: msg("A stockpile's own base joins the points round its edge"),
    options: [
      { value: 'own', label: msg('Own base') },
      { value: 'level', label: msg('Level') },
      { value: 'surface', label: msg('Surface') },
    ],
  },
  baseLevel: {
    kind: 'length',
    label: msg('Base level'),
    hint: msg('Ground above it is cut, and ground below it is fill'),
    visibleWhen: { base: ['level'] },
  },
  baseSurface: {
    kind: 'dataset',
    datasetKind: 'surface',
    label: msg('Base surface'),
    hint: msg('A design or another survey. Ground above it is cut, and ground below it is fill.'),
    visibleWhen: { base: ['surface'] },
  },
  contourInterval: { ...CONTOUR_INTERVAL_FIELD, visibleWhen },
  basis: BASIS_FIELD,
  ...BREAKLINE_FIELDS,
  ...BOUNDARY_FIELDS,
} as const satisfies Fields;

export type VolumeInput = InputOf<typeof VOLUME_FIELDS>;
