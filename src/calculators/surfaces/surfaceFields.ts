import { DISTANCE_BASIS_OPTIONS } from '../core/commonFields';
import type { Fields, InputOf } from '../core/fields';

const POINT_COLUMN = { kind: 'point', label: 'Point', elevation: 'optional' } as const;

const SOURCE_OPTIONS = {
  points: { value: 'points', label: 'Project points' },
  saved: { value: 'saved', label: 'Saved surface' },
  typed: { value: 'typed', label: 'Typed' },
} as const;

const visibleWhen = { source: ['points', 'typed'] } as const;

/** Where the surface comes from. A tool's own main fields go between these and `SHAPING_FIELDS`. */
export const SOURCE_FIELDS = {
  source: {
    kind: 'choice',
    label: 'Surface from',
    options: [SOURCE_OPTIONS.points, SOURCE_OPTIONS.saved, SOURCE_OPTIONS.typed],
  },
  // Breaklines alone can make a surface, so the count is checked when the surface is built.
  points: {
    kind: 'pointSet',
    usesCode: true,
    label: 'Ground points',
    minCount: 0,
    visibleWhen: { source: ['points'] },
  },
  surface: {
    kind: 'dataset',
    datasetKind: 'surface',
    label: 'Surface',
    hint: 'Imported, or saved from Surface or Surface volume. Its triangles are kept.',
    visibleWhen: { source: ['saved'] },
  },
  typedPoints: {
    kind: 'table',
    label: 'Ground points',
    rowLabel: 'Point',
    minRows: 3,
    maxRows: 500,
    visibleWhen: { source: ['typed'] },
    columns: { point: POINT_COLUMN },
  },
} as const satisfies Fields;

const BREAKLINE_FIELDS = {
  breaklineCodes: {
    kind: 'text',
    label: 'Codes of open lines',
    hint: 'Each code joins its ground points into one line, in name order. For example TOP, KERB1',
    section: 'Breaklines',
    visibleWhen,
  },
  loopCodes: { kind: 'text', label: 'Codes of closed lines', section: 'Breaklines', visibleWhen },
  hasPointLines: {
    kind: 'toggle',
    label: 'Lines through chosen points',
    section: 'Breaklines',
    visibleWhen,
  },
  breaklinePoints: {
    kind: 'table',
    label: 'Breakline points',
    hint: 'In order along each line. Close joins a point back to the start of its line.',
    rowLabel: 'Line point',
    minRows: 2,
    maxRows: 500,
    section: 'Breaklines',
    visibleWhen: { hasPointLines: [true] },
    columns: {
      point: POINT_COLUMN,
      join: {
        kind: 'choice',
        label: 'Line',
        options: [
          { value: 'continue', label: 'Continue' },
          { value: 'end', label: 'End' },
          { value: 'close', label: 'Close' },
        ],
      },
    },
  },
  hasImportedLines: {
    kind: 'toggle',
    label: 'Lines from imported linework',
    section: 'Breaklines',
    visibleWhen,
  },
  breaklineLinework: {
    kind: 'dataset',
    datasetKind: 'linework',
    label: 'Breakline linework',
    section: 'Breaklines',
    visibleWhen: { hasImportedLines: [true] },
  },
  breaklineLayers: {
    kind: 'text',
    label: 'Layers or line names',
    hint: 'Leave blank for every line that has heights',
    section: 'Breaklines',
    visibleWhen: { hasImportedLines: [true] },
  },
} as const satisfies Fields;

const BOUNDARY_FIELDS = {
  boundary: {
    kind: 'choice',
    label: 'Boundary from',
    section: 'Boundary',
    options: [
      { value: 'none', label: 'Outer edge' },
      { value: 'code', label: 'Code' },
      { value: 'points', label: 'Points' },
      { value: 'linework', label: 'Linework' },
    ],
  },
  boundaryCode: {
    kind: 'text',
    label: 'Boundary code',
    hint: 'Ground points with this code are joined in name order, for example TOE',
    section: 'Boundary',
    visibleWhen: { boundary: ['code'] },
  },
  boundaryPoints: {
    kind: 'table',
    label: 'Boundary points',
    hint: 'In order round the boundary. Unless all have heights, it takes its heights from the ground.',
    rowLabel: 'Corner',
    minRows: 3,
    maxRows: 500,
    section: 'Boundary',
    visibleWhen: { boundary: ['points'] },
    columns: { point: POINT_COLUMN },
  },
  boundaryLinework: {
    kind: 'dataset',
    datasetKind: 'linework',
    label: 'Boundary linework',
    section: 'Boundary',
    visibleWhen: { boundary: ['linework'] },
  },
  boundaryLayer: {
    kind: 'text',
    label: 'Layer or line name',
    hint: 'Only if the linework has more than one closed line',
    section: 'Boundary',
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
  label: 'Contour interval',
  hint: 'Leave blank for one that suits the ground',
  sign: 'positive',
  isOptional: true,
} as const;

/** The factor of a saved surface is known only once it is read, so the choice is always shown. */
export const BASIS_FIELD = {
  kind: 'choice',
  label: 'Areas and volumes',
  hint: "Ground values are scaled only on the project's grid",
  options: DISTANCE_BASIS_OPTIONS,
} as const;

export type SurfaceInput = InputOf<typeof SOURCE_FIELDS & typeof SHAPING_FIELDS>;

export const VOLUME_FIELDS = {
  ...SOURCE_FIELDS,
  base: {
    kind: 'choice',
    label: 'Measure to',
    hint: "A stockpile's own base joins the points round its edge",
    options: [
      { value: 'own', label: 'Own base' },
      { value: 'level', label: 'Level' },
      { value: 'surface', label: 'Surface' },
    ],
  },
  baseLevel: {
    kind: 'length',
    label: 'Base level',
    hint: 'Ground above it is cut, and ground below it is fill',
    visibleWhen: { base: ['level'] },
  },
  baseSurface: {
    kind: 'dataset',
    datasetKind: 'surface',
    label: 'Base surface',
    hint: 'A design or another survey. Ground above it is cut, and ground below it is fill.',
    visibleWhen: { base: ['surface'] },
  },
  contourInterval: { ...CONTOUR_INTERVAL_FIELD, visibleWhen },
  basis: BASIS_FIELD,
  ...BREAKLINE_FIELDS,
  ...BOUNDARY_FIELDS,
} as const satisfies Fields;

export type VolumeInput = InputOf<typeof VOLUME_FIELDS>;
