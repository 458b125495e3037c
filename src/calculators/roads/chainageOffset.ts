import type { Job } from '@/core/job';
import { msg, t } from '@/core/message';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import {
  type AlignmentPosition,
  type Centreline,
  createCentreline,
} from '@/domain/alignment/centreline';
import { resolveDistances } from '@/domain/alignment/chainage';
import { projectPoints } from '@/domain/alignment/projectPoints';
import type { Alignment } from '@/model/datasets/alignment';
import { type OutputPoint, type ReportValue } from '@/model/report';
import type { EntryFormat } from '@/quantities/units';

import { OFFSET_TABLE_FIELD, POINT_TABLE_FIELD } from '../core/commonFields';
import { type CalculationContext, defineCalculator } from '../core/definition';
import { addMissingValues } from '../core/draft';
import { drawGeometry } from '../core/drawGeometry';
import type { Fields, InputOf } from '../core/fields';
import { createKnownStation, createOutputStation } from '../core/geometryParts';
import { formatOffsetSuffix, readRowPoint } from '../core/outputNames';
import { createValue, omitEmptyValues, warnByName } from '../core/reportParts';
import { buildTable, COORDINATE_COLUMNS, NAME_COLUMN, type RowColumn } from '../core/reportTables';
import { createPlanSketch } from '../core/sketchParts';
import {
  DESIGN_LEVEL_FIELDS,
  STRING_FIELD,
  ZONE_FIELD,
  ZONE_TOGGLE_FIELD,
} from './alignmentFields';
import { drawOffsetLine, sliceCentreline } from './alignmentSketches';
import { createZoneColumn, describeAlignment } from './alignmentValues';
import { CENTRELINE_FIELDS, EXAMPLE_CENTRELINE, resolveAlignment } from './centrelineSource';
import { type DesignLevels, resolveDesignLevels } from './designLevels';
import { formatStationName } from './pegs';

const FIELDS = {
  ...CENTRELINE_FIELDS,
  find: {
    kind: 'choice',
    label: msg('Find'),
    options: [
      { value: 'coordinates', label: msg('Coordinates') },
      { value: 'chainage', label: msg('Chainage') },
    ],
  },
  positions: {
    ...OFFSET_TABLE_FIELD,
    hint: msg('Offsets to the left are negative. Blank is on the centreline.'),
    visibleWhen: { find: ['coordinates'] },
    columns: {
      ...OFFSET_TABLE_FIELD.columns,
      zone: ZONE_FIELD,
    },
  },
  points: {
    ...POINT_TABLE_FIELD,
    visibleWhen: { find: ['chainage'] },
  },
  stringId: STRING_FIELD,
  ...DESIGN_LEVEL_FIELDS,
  hasEquations: {
    ...ZONE_TOGGLE_FIELD,
    visibleWhen: { find: ['coordinates'], centreline: ['alignment'] },
  },
} as const satisfies Fields;

type Input = InputOf<typeof FIELDS>;
type Row = AlignmentPosition & { key: string; name: string };

function locatePositions(
  centreline: Centreline,
  positions: NonNullable<Input['positions']>,
  format: EntryFormat,
): Outcome<Row[]> {
  const distances = resolveDistances(centreline.zones, positions, 'positions');
  if (!distances.ok) return distances;
  const rows = positions.map(({ offset, rowId }, index) => {
    const position = centreline.computePosition(distances.value[index], offset ?? 0);
    return {
      ...position,
      key: rowId,
      name: formatStationName(centreline, position, format) + formatOffsetSuffix(offset, format),
    };
  });
  return createSuccess(rows);
}

function* locatePoints(
  centreline: Centreline,
  points: NonNullable<Input['points']>,
): Job<Outcome<Row[]>> {
  const projectedPoints = yield* projectPoints(
    centreline,
    points.map(({ point }) => point),
  );
  const rows = projectedPoints.map(({ point, position }, index) => ({
    ...position,
    key: points[index].rowId,
    name: point.name || t('Point {number}', { number: index + 1 }),
  }));
  const reason = msg('Beyond the end, so measured from the centreline continued straight on');
  const names = rows.filter((row) => row.isBeyondEnd).map((row) => row.name);
  return createSuccess(rows, warnByName('beyondEnd', reason, names));
}

function* computeRows(
  input: Input,
  { scale, format }: CalculationContext,
): Job<Outcome<{ alignment: Alignment; rows: Row[]; design: DesignLevels }>> {
  const alignment = resolveAlignment(input, scale);
  if (!alignment.ok) return alignment;
  const centreline = createCentreline(alignment.value);
  const locationOutcome = input.positions
    ? locatePositions(centreline, input.positions, format)
    : yield* locatePoints(centreline, requireValue(input.points, 'points'));
  if (!locationOutcome.ok) return locationOutcome;
  const design = resolveDesignLevels(alignment.value, input);
  if (!design.ok) return design;
  const rows = locationOutcome.value.map((row) => ({ ...row, z: design.value.computeLevel(row) }));
  return createSuccess({ alignment: alignment.value, rows, design: design.value }, [
    ...design.warnings,
    ...locationOutcome.warnings,
  ]);
}

const CHAINAGE_COLUMNS: RowColumn<Row>[] = [
  ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
  ['offset', msg('Offset'), 'length', (row) => row.offset],
];
const LEVEL_COLUMN: RowColumn<Row> = [
  'design_level',
  msg('Design level'),
  'length',
  (row) => row.z,
];

/** The answer itself for one position, otherwise their number. */
function buildHeadline(rows: Row[], columns: RowColumn<Row>[]): ReportValue[] {
  if (rows.length > 1)
    return [createValue('position_count', msg('Positions'), 'count', rows.length)];
  return omitEmptyValues(
    columns.map(([key, label, kind, getCell]) =>
      createValue(`result_${key}`, label, kind, getCell(rows[0], 0) ?? null),
    ),
  );
}

export const chainageOffsetCalculator = defineCalculator({
  type: 'chainage-offset',
  label: msg('Chainage and offset'),
  summary: msg('From chainage and offset to coordinates and level, and back'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(FIELDS, draft) },
  fields: FIELDS,
  usesScale: 'factor',
  computeResult: computeRows,
  buildReport({ alignment, rows, design }, input) {
    const findsCoordinates = input.find === 'coordinates';
    const points: OutputPoint[] = findsCoordinates
      ? rows.map(({ key, name, e, n, z }) => ({
          key,
          name,
          code: null,
          e,
          n,
          z,
          isDesign: true,
          hasChainageName: true,
        }))
      : [];
    const geometry = {
      lines: [sliceCentreline(alignment, rows)],
      stations:
        input.points?.map((row, index) => createKnownStation(readRowPoint(row, index))) ??
        points.map(createOutputStation),
    };
    const answerColumns = [
      ...(findsCoordinates ? COORDINATE_COLUMNS : CHAINAGE_COLUMNS),
      LEVEL_COLUMN,
    ];
    return {
      headline: buildHeadline(rows, answerColumns),
      values: [...describeAlignment(alignment, input.alignment?.name), ...design.values],
      geometry,
      sketches: [
        createPlanSketch(msg('Plan'), [
          ...drawGeometry(geometry),
          ...rows.map((row) => drawOffsetLine(alignment, row)),
        ]),
      ],
      tables: [
        buildTable('positions', msg('Positions'), rows, [
          NAME_COLUMN,
          ...answerColumns,
          ...(findsCoordinates ? CHAINAGE_COLUMNS : COORDINATE_COLUMNS),
          createZoneColumn(alignment),
          ['bearing', msg('Centreline bearing'), 'bearing', (row) => row.bearing],
        ]),
      ],
      points,
      method: msg(
        'Offsets are square to the nearest part of the centreline, and are positive to the right when facing increasing chainage.',
      ),
    };
  },
  example: {
    title: msg('Gully positions'),
    texts: {
      ...EXAMPLE_CENTRELINE,
      crossfall: '-2.5',
      positions: [
        { chainage: '25', offset: '-3.65' },
        { chainage: '62.5', offset: '3.65' },
      ],
    },
  },
});
