import { completeReport } from '@/calculators/core/computeCalculation';
import {
  createPositionValues,
  createValue,
  omitEmptyValues,
  warnByName,
} from '@/calculators/core/reportParts';
import {
  buildTable,
  buildTableInSlices,
  createPointColumns,
  NAME_COLUMN,
  type RowColumn,
} from '@/calculators/core/reportTables';
import { type Job, runJob } from '@/core/job';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { computeSum } from '@/core/statistics';
import { getSetupReduction, locatesTarget } from '@/domain/fieldBook/reduceInstrumentSetup';
import type { InstrumentState } from '@/domain/fieldBook/reducePointing';
import type { MeanSight } from '@/domain/fieldBook/sets';
import { isUnchecked, listSightChecks } from '@/domain/fieldBook/sightChecks';
import {
  getStationName,
  getTargetName,
  type InstrumentSetup,
  type PointingOffset,
  type PointingValues,
  type SetupRecords,
  type Taping,
} from '@/model/fieldBook';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { Tolerances } from '@/model/project';
import { type Report, type ReportTable, type ReportValue } from '@/model/report';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { OFFSET_LABELS, ROLE_LABELS, SETUP_METHOD_LABELS, TURN_LABELS } from './fieldBookLabels';
import { readFieldBook } from './readFieldBook';

interface SetupRow {
  /** One-based, in the whole field book. */
  setupNumber: number;
}

const SETUP_COLUMN: RowColumn<SetupRow> = [
  'setup',
  msg('Setup'),
  'count',
  (row) => row.setupNumber,
];

const READING_COLUMNS: RowColumn<PointingValues>[] = [
  ['code', msg('Code'), 'text', (row) => row.code],
  ['hz', msg('Hz'), 'angle', (row) => row.direction],
  ['v', msg('V'), 'angle', (row) => row.zenith],
  ['distance', msg('Distance'), 'length', (row) => row.distance],
  ['target_height', msg('Target height'), 'length', (row) => row.targetHeight],
];

const INSTRUMENT_COLUMNS: RowColumn<
  InstrumentState & Pick<InstrumentSetup, 'method' | 'bearing'>
>[] = [
  ['instrument_height', msg('Instrument height'), 'length', (row) => row.instrumentHeight],
  [
    'given_bearing',
    msg('Given bearing'),
    'bearing',
    (row) => (row.method === 'bearing' ? row.bearing : null),
  ],
  ['prism_constant', msg('Prism constant'), 'length', (row) => row.corrections.prismConstant],
  ['ppm', msg('Atmosphere (ppm)'), 'number', (row) => row.corrections.ppm],
  [
    'refraction',
    msg('Refraction k'),
    'number',
    (row) => row.corrections.refractionCoefficient ?? msg('Not applied'),
  ],
];

type OffsetValues = Partial<
  Record<'out' | 'right' | 'up' | 'direction' | 'zenith' | 'distance' | 'extension', number>
>;

const OFFSET_COLUMNS: RowColumn<{ offset?: PointingOffset & OffsetValues }>[] = [
  ['offset', msg('Offset'), 'text', ({ offset }) => offset && OFFSET_LABELS[offset.kind]],
  ['offset_out', msg('Out'), 'length', ({ offset }) => offset?.out],
  ['offset_right', msg('Right'), 'length', ({ offset }) => offset?.right],
  ['offset_up', msg('Up'), 'length', ({ offset }) => offset?.up],
  ['offset_hz', msg('Second Hz'), 'angle', ({ offset }) => offset?.direction],
  ['offset_v', msg('Second V'), 'angle', ({ offset }) => offset?.zenith],
  ['offset_distance', msg('Second distance'), 'length', ({ offset }) => offset?.distance],
  ['offset_extension', msg('Prism to tip'), 'length', ({ offset }) => offset?.extension],
];

const SET_COLUMNS: RowColumn<MeanSight>[] = [
  ['pointing_count', msg('Pointings'), 'count', (row) => row.pointings.length],
  ['mean_hz', msg('Mean Hz'), 'angle', (row) => row.direction],
  ['hz_spread', msg('Hz spread'), 'smallAngle', (row) => row.statistics?.direction?.spread],
  ['hz_faces', msg('Hz FR − FL'), 'smallAngle', (row) => row.statistics?.direction?.faceDifference],
  ['mean_v', msg('Mean V'), 'angle', (row) => row.statistics?.zenith?.mean],
  ['v_spread', msg('V spread'), 'smallAngle', (row) => row.statistics?.zenith?.spread],
  ['v_faces', msg('V FR − FL'), 'smallAngle', (row) => row.statistics?.zenith?.faceDifference],
  ['mean_distance', msg('Mean SD'), 'length', (row) => row.statistics?.distance?.mean],
  ['distance_spread', msg('SD spread'), 'length', (row) => row.statistics?.distance?.spread],
  ['horizontal_distance', msg('Horizontal'), 'length', (row) => row.horizontalDistance],
  ['height_difference', msg('Height difference'), 'length', (row) => row.heightDifference],
];

const METHOD = msg(
  'Each distance gets the atmosphere and prism constant of its setup, is reduced to the horizontal, and is multiplied by the scale factor. Heights include curvature and refraction where a setup has a coefficient k. Each correction is applied once, with the value in the Setups table. Sets give each face half of the weight. Differences are measured minus known.',
);

function buildSetupTables(
  rows: readonly (SetupRow & { records: SetupRecords })[],
  points: PointList,
): ReportTable[] {
  const setupRows = rows.map(({ setupNumber, records }) => {
    const reduction = getSetupReduction(records);
    const frame = reduction.ok ? reduction.value : null;
    return { ...records.setup, setupNumber, frame, name: getStationName(records.setup, points) };
  });
  const originals = setupRows.flatMap((row) => (row.original ? { ...row, ...row.original } : []));
  return [
    buildTable('setups', msg('Setups'), setupRows, [
      NAME_COLUMN,
      SETUP_COLUMN,
      ['method', msg('Method'), 'text', (row) => SETUP_METHOD_LABELS[row.method]],
      ...createPointColumns(
        'station',
        [msg('E'), msg('N')],
        (row: (typeof setupRows)[number]) => row.frame?.station,
      ),
      ['station_elevation', msg('Elevation'), 'length', (row) => row.frame?.station.z],
      ['zero_bearing', msg('Bearing of Hz 0'), 'bearing', (row) => row.frame?.zeroBearing],
      ...INSTRUMENT_COLUMNS,
      ['scale_factor', msg('Scale factor'), 'factor', (row) => row.frame?.scaleFactor],
    ]),
    buildTable('original_setups', msg('Corrected setups, as first recorded'), originals, [
      NAME_COLUMN,
      SETUP_COLUMN,
      ['booked_name', msg('Booked as'), 'text', (row) => row.stationName],
      ...INSTRUMENT_COLUMNS,
      ['scale_factor', msg('Scale factor'), 'factor', (row) => row.corrections.scaleFactor],
    ]),
  ];
}

function* buildPointingTables(
  rows: readonly (SetupRow & { records: SetupRecords })[],
  points: PointList,
): Job<ReportTable[]> {
  const rowGroups = yield* mapWithJobs(rows, ({ setupNumber, records }) =>
    mapInSlices(records.pointings, (pointing) => {
      const point = points.findById(pointing.pointId);
      const label =
        point &&
        (locatesTarget(pointing, records.setup) ? point : { ...pointing, name: point.name });
      const { name, code } = label ?? pointing;
      const original =
        pointing.original ?? (name === pointing.name && code === pointing.code ? null : pointing);
      return { ...pointing, setupNumber, point, name, code, original };
    }),
  );
  const pointingRows = rowGroups.flat();
  const originals = pointingRows.flatMap(({ original, name, setupNumber }) =>
    original ? { ...original, name, setupNumber, bookedName: original.name } : [],
  );
  return [
    yield* buildTableInSlices('observations', msg('Observations'), pointingRows, [
      NAME_COLUMN,
      SETUP_COLUMN,
      ['role', msg('Sight'), 'text', (row) => ROLE_LABELS[row.role]],
      ...READING_COLUMNS,
      ['prism_constant', msg('Prism constant'), 'length', (row) => row.prismConstant],
      ...createPointColumns(
        'target',
        [msg('E'), msg('N')],
        ({ point }: (typeof pointingRows)[number]) => (point && isPlotted(point) ? point : null),
      ),
      ['target_elevation', msg('Elevation'), 'length', (row) => row.point?.z],
    ]),
    buildTable(
      'offsets',
      msg('Offsets'),
      pointingRows.filter(({ offset }) => offset),
      [NAME_COLUMN, SETUP_COLUMN, ...OFFSET_COLUMNS],
    ),
    buildTable(
      'original_observations',
      msg('Corrected observations, as first recorded'),
      originals,
      [
        NAME_COLUMN,
        SETUP_COLUMN,
        ['booked_name', msg('Booked as'), 'text', (row) => row.bookedName],
        ...READING_COLUMNS,
        ...OFFSET_COLUMNS,
      ],
    ),
  ];
}

/** The backsight checks and the sets. */
export function buildCheckTables(
  rows: readonly (SetupRow & { records: SetupRecords })[],
  points: PointList,
  tolerances: Tolerances,
): ReportTable[] {
  const checks = rows.flatMap(({ setupNumber, records }) =>
    listSightChecks(records, points, tolerances).map((check) => ({ ...check, setupNumber })),
  );
  const sets = rows.flatMap(({ setupNumber, records }) => {
    const reduction = getSetupReduction(records);
    return (reduction.ok ? reduction.value.backsights.concat(reduction.value.targets) : [])
      .filter(({ statistics }) => statistics)
      .map((sight) => ({ ...sight, setupNumber, name: getTargetName(sight.pointings[0], points) }));
  });
  const setupColumns = includeIf(rows.length > 1, SETUP_COLUMN);
  return [
    buildTable('checks', msg('Backsights and checks'), checks, [
      NAME_COLUMN,
      ...setupColumns,
      [
        'hz_difference',
        msg('ΔHz'),
        'smallAngle',
        (row) => (row.definesOrientation ? null : row.directionDifference),
      ],
      ['distance_difference', msg('ΔDistance'), 'length', (row) => row.distanceDifference],
      ['height_difference', msg('ΔHeight'), 'length', (row) => row.heightDifference],
      [
        'result',
        msg('Result'),
        'text',
        (row) => (isUnchecked(row) ? msg('unchecked') : row.isPassed ? msg('pass') : msg('fail')),
      ],
      ['role', msg('Sight'), 'text', (row) => ROLE_LABELS[row.pointing.role]],
    ]),
    buildTable('sets', msg('Sets'), sets, [NAME_COLUMN, ...setupColumns, ...SET_COLUMNS]),
  ];
}

function buildTapingTable(tapings: readonly Taping[], points: PointList): ReportTable {
  const getName = ({ pointId, name }: Taping['points'][number]): string =>
    points.findById(pointId)?.name ?? name;
  const rows = tapings.flatMap(({ control, measurement, points: tapedPoints }) => {
    const names = [...control, ...tapedPoints].map(getName);
    const lines =
      measurement.kind === 'faces'
        ? measurement.faces.map(({ turn, distance }) => ({ turn, distances: [null, distance] }))
        : [{ turn: measurement.side, distances: measurement.distances }];
    return lines.map((line, index) => ({
      ...line,
      first: names[index],
      second: names[index + 1],
      name: names[index + 2],
    }));
  });
  return buildTable('taped_points', msg('Taped points'), rows, [
    NAME_COLUMN,
    ['first_point', msg('First point'), 'text', (row) => row.first],
    ['second_point', msg('Second point'), 'text', (row) => row.second],
    ['turn', msg('Side or turn'), 'text', (row) => TURN_LABELS[row.turn]],
    ['first_distance', msg('From the first'), 'length', (row) => row.distances[0]],
    ['second_distance', msg('From the second'), 'length', (row) => row.distances[1]],
  ]);
}

/** The printed field book. */
export async function readFieldBookReport(
  reader: ProjectReader,
  projectId: string,
): Promise<Report> {
  const { tolerances } = await readProject(reader, projectId);
  const points = await reader.getPoints(projectId);
  const book = await readFieldBook(reader, projectId);
  const rows = book.map((records, index) => ({ records, setupNumber: index + 1 }));
  const failedNames = book
    .filter((records) =>
      listSightChecks(records, points, tolerances).some(({ isPassed }) => !isPassed),
    )
    .map(({ setup }) => getStationName(setup, points));
  const tables = [
    ...buildSetupTables(rows, points),
    ...buildCheckTables(rows, points, tolerances),
    ...(await runJob(buildPointingTables(rows, points))),
    buildTapingTable(await reader.listRecords(projectId, 'tapings'), points),
  ];
  const headline = [
    createValue('setup_count', msg('Setups'), 'count', book.length),
    createValue(
      'pointing_count',
      msg('Pointings'),
      'count',
      computeSum(book, ({ pointings }) => pointings.length),
    ),
  ];
  return completeReport(
    { headline, tables: tables.filter((table) => table.rows.length > 0), method: METHOD },
    warnByName('failedCheck', msg('A backsight or check is out of tolerance'), [
      ...new Set(failedNames),
    ]),
  );
}

/** The station of one setup, and each correction that is applied to its sights. */
export function listSetupValues(records: SetupRecords): ReportValue[] {
  const reduction = getSetupReduction(records);
  const instrumentValues = INSTRUMENT_COLUMNS.map(([key, label, kind, getCell]) =>
    createValue(key, label, kind, getCell(records.setup, 0) ?? null),
  );
  if (!reduction.ok) return omitEmptyValues(instrumentValues);
  const { station, zeroBearing, scaleFactor, freeStation } = reduction.value;
  const sigma = freeStation && Math.hypot(freeStation.sigma.e, freeStation.sigma.n);
  return omitEmptyValues([
    ...createPositionValues('station', msg('Station'), station),
    createValue('station_sigma', msg('Standard deviation of the station'), 'length', sigma),
    createValue('zero_bearing', msg('Bearing of Hz 0'), 'bearing', zeroBearing),
    ...instrumentValues,
    createValue('scale_factor', msg('Scale factor'), 'factor', scaleFactor),
  ]);
}
