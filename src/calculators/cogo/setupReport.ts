import type { InputPoint } from '@/calculators/core/fields';
import { buildTable, type RowColumn } from '@/calculators/core/reportTables';
import { createPath, createPlanSketch } from '@/calculators/core/sketchParts';
import { type Label, msg, t } from '@/core/message';
import type { Orientation } from '@/domain/cogo/setup';
import type { ReducedSight, Sight } from '@/domain/cogo/sight';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import { type Geometry, type Station } from '@/model/geometry';
import type { ReportTable } from '@/model/report';
import type { Sketch } from '@/model/sketch';

import { drawGeometry } from '../core/drawGeometry';
import { createKnownStation, createLine } from '../core/geometryParts';
import type { SetupInput } from './setupFields';

export const HEIGHT_METHOD = msg(
  'Heights allow for curvature and refraction (k = {coefficient}).',
  { coefficient: DEFAULT_REFRACTION_COEFFICIENT },
);

export const REDUCTION_COLUMNS: RowColumn<ReducedSight & Pick<Sight, 'distance' | 'zenith'>>[] = [
  ['slope_distance', msg('Slope distance'), 'length', (row) => row.vertical && row.distance],
  ['zenith', msg('Zenith'), 'angle', (row) => row.zenith],
  ['target_height', msg('Target height'), 'length', (row) => row.vertical?.targetHeight],
  [
    'curvature_refraction',
    msg('Curvature, refraction'),
    'length',
    (row) => row.vertical?.curvatureAndRefraction,
  ],
  [
    'height_difference',
    msg('Height difference'),
    'length',
    (row) => row.vertical?.heightDifference,
  ],
];

interface SetupRow {
  role: Label;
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
      role: msg('Station'),
      point: station,
      instrumentHeight: hasHeights ? (instrumentHeight ?? 0) : null,
    },
  ];
  if (backsightBearing !== null) {
    rows.push({
      role: msg('Backsight'),
      point: backsight,
      reading: input.backsightReading ?? 0,
      bearing: backsightBearing,
      distance: backsightGridDistance && backsightGridDistance / scaleFactor,
    });
  }
  return buildTable('setup', msg('Setup'), rows, [
    ['role', msg('Role'), 'text', (row) => row.role],
    ['point', msg('Point'), 'text', (row) => row.point?.name || null],
    ['angle', msg('Reading'), 'angle', (row) => row.reading],
    ['distance', msg('Distance'), 'length', (row) => row.distance],
    ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
    ['easting', msg('E'), 'easting', (row) => row.point?.e],
    ['northing', msg('N'), 'northing', (row) => row.point?.n],
    ['elevation', msg('Elevation'), 'length', (row) => row.point?.z],
    ['instrument_height', msg('Instrument height'), 'length', (row) => row.instrumentHeight],
  ]);
}

/** The setup with a sight line to its backsight and to each of `targets`. */
export function describeSights(
  title: Label,
  { station, backsight }: SetupInput,
  targets: readonly Station[],
): { geometry: Geometry; sketches: Sketch[] } {
  const sightedStations = [
    ...(backsight ? [createKnownStation(backsight, t('Backsight'))] : []),
    ...targets,
  ];
  const geometry = {
    lines: sightedStations.map((target) => createLine('sight', [station, target])),
    stations: [createKnownStation(station, t('Station')), ...sightedStations],
  };
  const orientationShapes = backsight ? [createPath('known', [station, backsight])] : [];
  return {
    geometry,
    sketches: [createPlanSketch(title, [...drawGeometry(geometry), ...orientationShapes])],
  };
}
