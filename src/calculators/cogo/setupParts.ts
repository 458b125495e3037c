import type { Fields, InputOf } from '@/calculators/core/fields';
import {
  createMarker,
  createPath,
  createValue,
  type RowColumn,
} from '@/calculators/core/reportParts';
import type { Orientation } from '@/domain/cogo/setup';
import type { ReducedSight, Sight } from '@/domain/cogo/sight';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import type { ReportValue } from '@/reports/report';
import type { Shape } from '@/reports/sketch';

import { omitEmptyValues } from './reportParts';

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

type SetupInput = InputOf<typeof SETUP_FIELDS & typeof INSTRUMENT_FIELDS>;

export function describeSetup(
  input: SetupInput,
  { backsightBearing, backsightGridDistance, zeroBearing }: Orientation,
  scaleFactor: number,
): ReportValue[] {
  return omitEmptyValues([
    createValue('station', 'Station', 'text', input.station.name || null),
    createValue('backsight', 'Backsight', 'text', input.backsight?.name || null),
    createValue('backsight_bearing', 'Backsight bearing', 'bearing', backsightBearing),
    createValue(
      'backsight_distance',
      'Backsight distance',
      'length',
      backsightGridDistance && backsightGridDistance / scaleFactor,
    ),
    createValue(
      'backsight_reading',
      'Backsight reading',
      'angle',
      backsightBearing === null ? null : (input.backsightReading ?? 0),
    ),
    createValue(
      'orientation',
      'Orientation',
      'bearing',
      input.backsightReading ? zeroBearing : null,
    ),
    createValue(
      'instrument_height',
      'Instrument height',
      'length',
      input.hasHeights ? (input.instrumentHeight ?? 0) : null,
    ),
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
