import type { InputPoint } from '@/calculators/core/fields';
import { buildTable, type RowColumn } from '@/calculators/core/reportTables';
import { createMarker, createPath, createPlanSketch } from '@/calculators/core/sketchParts';
import type { Orientation } from '@/domain/cogo/setup';
import type { ReducedSight, Sight } from '@/domain/cogo/sight';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import type { PlanePoint } from '@/model/geometry';
import type { ReportTable } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import type { SetupInput } from './setupFields';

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

function drawSetup({ station, backsight }: SetupInput): Shape[] {
  const stationMarker = createMarker('known', station, station.name || 'Station');
  if (!backsight) return [stationMarker];
  return [
    createPath('known', [station, backsight]),
    stationMarker,
    createMarker('known', backsight, backsight.name || 'Backsight'),
  ];
}

/** The setup with a sight line to each of `targets`. */
export function drawSights(
  title: string,
  input: SetupInput,
  targets: readonly (PlanePoint & { name: string })[],
): Sketch {
  return createPlanSketch(title, [
    ...targets.map((target) => createPath('construction', [input.station, target])),
    ...drawSetup(input),
    ...targets.map((target) => createMarker('result', target, target.name)),
  ]);
}
