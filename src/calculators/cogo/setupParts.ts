import type { Fields, InputOf, InputPoint } from '@/calculators/core/fields';
import {
  createMarker,
  createPath,
  buildTable,
  type RowColumn,
} from '@/calculators/core/reportParts';
import type { Orientation } from '@/domain/cogo/setup';
import type { ReducedSight, Sight } from '@/domain/cogo/sight';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import type { ReportTable } from '@/reports/report';
import type { Shape } from '@/reports/sketch';

export const WITH_HEIGHTS = { isOptional: true, visibleWhen: { hasHeights: [true] } } as const;

export const SETUP_FIELDS = {
  station: { kind: 'point', label: 'Station', elevation: 'optional' },
  orientation: {
    kind: 'choice',
    label: 'Backsight',
    options: [
      { value: 'point', label: 'Point' },
      { value: 'bearing', label: 'Bearing' },
      { value: 'none', label: 'None' },
    ],
    hint: 'With no backsight, directions are grid bearings',
  },
  backsight: { kind: 'point', label: 'Backsight point', visibleWhen: { orientation: ['point'] } },
  backsightBearing: {
    kind: 'bearing',
    label: 'Bearing to the backsight',
    visibleWhen: { orientation: ['bearing'] },
  },
} as const satisfies Fields;

export const INSTRUMENT_SECTION = 'Heights and circle reading';

export const INSTRUMENT_FIELDS = {
  backsightReading: {
    kind: 'angle',
    label: 'Reading on the backsight',
    hint: 'Leave blank if the circle is zeroed on it',
    isOptional: true,
    visibleWhen: { orientation: ['point', 'bearing'] },
    section: INSTRUMENT_SECTION,
  },
  hasHeights: { kind: 'toggle', label: 'Zenith angles and heights', section: INSTRUMENT_SECTION },
  instrumentHeight: {
    kind: 'length',
    label: 'Instrument height',
    ...WITH_HEIGHTS,
    section: INSTRUMENT_SECTION,
  },
} as const satisfies Fields;

export const SLOPE_COLUMN_FIELDS = {
  zenith: {
    kind: 'angle',
    label: 'Zenith',
    hint: 'with one, the distance is a slope distance',
    sign: 'positive',
    ...WITH_HEIGHTS,
  },
  targetHeight: {
    kind: 'length',
    label: 'Target height',
    hint: 'blank repeats the one above',
    ...WITH_HEIGHTS,
  },
} as const satisfies Fields;

export const ELEVATION_COLUMN_FIELD = {
  kind: 'length',
  label: 'Elevation',
  hint: 'blank uses that of the project point',
  ...WITH_HEIGHTS,
} as const;

export const HEIGHT_METHOD = `Heights allow for curvature and refraction (k = ${DEFAULT_REFRACTION_COEFFICIENT}).`;

export const REDUCTION_COLUMNS: RowColumn<ReducedSight & Pick<Sight, 'distance' | 'zenith'>>[] = [
  ['slope_distance', 'Slope distance', 'length', (row) => row.vertical && row.distance],
  ['zenith', 'Zenith', 'angle', (row) => row.zenith],
  ['target_height', 'Target height', 'length', (row) => row.vertical?.targetHeight],
  [
    'curvature_refraction',
    'Curvature, refraction',
    'length',
    (row) => row.vertical?.curvatureAndRefraction,
  ],
  ['height_difference', 'Height difference', 'length', (row) => row.vertical?.heightDifference],
];

interface SetupRow {
  role: string;
  point: InputPoint | null;
  instrumentHeight?: number | null;
  reading?: number;
  bearing?: number;
  distance?: number | null;
}

type SetupInput = InputOf<typeof SETUP_FIELDS & typeof INSTRUMENT_FIELDS>;

/** The station, then the backsight with the values to check in the field. */
export function buildSetupTable(
  input: SetupInput,
  { backsightBearing, backsightGridDistance }: Orientation,
  scaleFactor: number,
): ReportTable {
  const { station, backsight, hasHeights, instrumentHeight } = input;
  const rows: SetupRow[] = [
    {
      role: 'Station',
      point: station,
      instrumentHeight: hasHeights ? (instrumentHeight ?? 0) : null,
    },
  ];
  if (backsightBearing !== null) {
    rows.push({
      role: 'Backsight',
      point: backsight,
      reading: input.backsightReading ?? 0,
      bearing: backsightBearing,
      distance: backsightGridDistance && backsightGridDistance / scaleFactor,
    });
  }
  return buildTable('setup', 'Setup', rows, [
    ['role', 'Role', 'text', (row) => row.role],
    ['point', 'Point', 'text', (row) => row.point?.name || null],
    ['angle', 'Reading', 'angle', (row) => row.reading],
    ['distance', 'Distance', 'length', (row) => row.distance],
    ['bearing', 'Bearing', 'bearing', (row) => row.bearing],
    ['easting', 'E', 'easting', (row) => row.point?.e],
    ['northing', 'N', 'northing', (row) => row.point?.n],
    ['elevation', 'Elevation', 'length', (row) => row.point?.z],
    ['instrument_height', 'Instrument height', 'length', (row) => row.instrumentHeight],
  ]);
}

export function drawSetup({ station, backsight }: SetupInput): Shape[] {
  const stationMarker = createMarker('known', station, station.name || 'Station');
  if (!backsight) return [stationMarker];
  return [
    createPath('known', [station, backsight]),
    stationMarker,
    createMarker('known', backsight, backsight.name || 'Backsight'),
  ];
}
