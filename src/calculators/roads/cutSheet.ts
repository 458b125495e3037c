import { type Job, scaleProgress } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { type Label, msg, t } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { computeMaximum } from '@/core/statistics';
import { type AlignmentPosition, createCentreline } from '@/domain/alignment/centreline';
import { projectPoints } from '@/domain/alignment/projectPoints';
import type { Alignment } from '@/model/datasets/alignment';
import { getMeasuredLevel } from '@/model/point';
import type { Shape } from '@/model/sketch';

import { type CalculationContext, defineCalculator } from '../core/definition';
import { addMissingValues } from '../core/draft';
import { drawLine } from '../core/drawGeometry';
import type { Fields, InputOf, InputPoint } from '../core/fields';
import { createKnownStation } from '../core/geometryParts';
import { createValue, warnByName } from '../core/reportParts';
import { buildTable, createCutFillColumns } from '../core/reportTables';
import { createMarker, createPlanSketch } from '../core/sketchParts';
import { DESIGN_LEVEL_FIELDS, STRING_FIELD } from './alignmentFields';
import { sliceCentreline } from './alignmentSketches';
import { createZoneColumn, describeAlignment } from './alignmentValues';
import { CENTRELINE_FIELDS, EXAMPLE_CENTRELINE, resolveGradedAlignment } from './centrelineSource';
import { type DesignLevels, resolveDesignLevels } from './designLevels';

const FIELDS = {
  ...CENTRELINE_FIELDS,
  source: {
    kind: 'choice',
    label: msg('Pegs'),
    options: [
      { value: 'points', label: msg('Project points') },
      { value: 'typed', label: msg('Typed') },
    ],
  },
  points: {
    kind: 'pointSet',
    label: msg('Levelled pegs'),
    hint: msg('Points with measured levels, for example from a level run'),
    minCount: 1,
    visibleWhen: { source: ['points'] },
  },
  pegs: {
    kind: 'table',
    label: msg('Levelled pegs'),
    rowLabel: msg('Peg'),
    getRowNoun: (count) => msg('{count, plural, one {peg} other {pegs}}', { count }),
    minRows: 1,
    maxRows: 500,
    visibleWhen: { source: ['typed'] },
    columns: { point: { kind: 'point', label: msg('Peg'), elevation: 'required' } },
  },
  stringId: STRING_FIELD,
  ...DESIGN_LEVEL_FIELDS,
} as const satisfies Fields;

interface Row extends AlignmentPosition {
  name: string;
  point: InputPoint;
  level: number | null;
  designLevel: number | null;
  /** Measured minus design level: negative is fill. */
  cut: number | null;
}

/** More pegs than this merge in a sketch. */
const MAX_DRAWN_PEG_COUNT = 500;
/** A stored level this close to its design level was probably copied from it, not measured. */
const COPIED_LEVEL_TOLERANCE = 1e-7;

function listWarnings(rows: Row[]): Warning[] {
  const warnOfRows = (code: string, reason: Label, isAffected: (row: Row) => boolean): Warning[] =>
    warnByName(
      code,
      reason,
      rows.filter(isAffected).map((row) => row.name),
    );
  return [
    ...warnOfRows('noLevel', msg('No measured level'), (row) => row.level === null),
    ...warnOfRows(
      'noDesignLevel',
      msg('Outside the design, so without a cut or fill'),
      (row) => row.designLevel === null,
    ),
    ...warnOfRows(
      'notLevelled',
      msg('Exactly on the design level, so perhaps not levelled yet'),
      ({ point, cut }) =>
        point.pointId !== null && cut !== null && Math.abs(cut) < COPIED_LEVEL_TOLERANCE,
    ),
  ];
}

function* computeCutSheet(
  input: InputOf<typeof FIELDS>,
  { scale }: CalculationContext,
): Job<Outcome<{ alignment: Alignment; rows: Row[]; design: DesignLevels }>> {
  const alignment = resolveGradedAlignment(input, scale);
  if (!alignment.ok) return alignment;
  const points = input.points ?? requireValue(input.pegs, 'pegs').map(({ point }) => point);
  const design = resolveDesignLevels(alignment.value, input);
  if (!design.ok) return design;
  const projectedPoints = yield* scaleProgress(
    projectPoints(createCentreline(alignment.value), points),
    0,
    0.5,
  );
  const rowJob = mapInSlices(
    [...projectedPoints.entries()],
    ([index, { point, position }]): Row => {
      const designLevel = position.isBeyondEnd ? null : design.value.computeLevel(position);
      const level = getMeasuredLevel(point);
      return {
        ...position,
        name: point.name || t('Peg {number}', { number: index + 1 }),
        point,
        level,
        designLevel,
        cut: level === null || designLevel === null ? null : level - designLevel,
      };
    },
  );
  const rows = yield* scaleProgress(rowJob, 0.5, 1);
  if (rows.every((row) => row.cut === null)) {
    const message = msg('None of these pegs has a measured level and lies beside the design');
    return createFailure('noCut', [input.points ? 'points' : 'pegs'], message);
  }
  // Rounding keeps the pegs of one chainage together, from left to right.
  rows.sort(
    (first, second) =>
      Math.round(first.distance) - Math.round(second.distance) || first.offset - second.offset,
  );
  return createSuccess({ alignment: alignment.value, rows, design: design.value }, [
    ...design.warnings,
    ...listWarnings(rows),
  ]);
}

function drawCut(row: Row): Shape {
  if (row.cut === null) return createMarker('known', row, row.name);
  const depth = { kind: 'length', value: Math.abs(row.cut) } as const;
  return row.cut < 0
    ? createMarker('fill', row, msg('F {depth}', { depth }))
    : createMarker('cut', row, msg('C {depth}', { depth }));
}

export const cutSheetCalculator = defineCalculator({
  type: 'cut-sheet',
  label: msg('Cut sheet'),
  summary: msg('Cut or fill at levelled pegs, against the design profile'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(FIELDS, draft) },
  fields: FIELDS,
  usesScale: 'factor',
  computeResult: computeCutSheet,
  buildReport({ alignment, rows, design }, input) {
    const geometry = {
      lines: [sliceCentreline(alignment, rows)],
      stations: rows.map(({ point, name }) => createKnownStation(point, name)),
    };
    const computeMaxDepth = (sign: number): number =>
      computeMaximum(rows, ({ cut }) => Math.max(0, sign * (cut ?? 0)));
    return {
      headline: [
        createValue('greatest_cut', msg('Greatest cut'), 'length', computeMaxDepth(1)),
        createValue('greatest_fill', msg('Greatest fill'), 'length', computeMaxDepth(-1)),
      ],
      values: [...describeAlignment(alignment, input.alignment?.name), ...design.values],
      geometry,
      sketches: [
        createPlanSketch(msg('Cut and fill'), [
          drawLine(geometry.lines[0]),
          ...sampleItems(rows, MAX_DRAWN_PEG_COUNT).map(drawCut),
        ]),
      ],
      tables: [
        buildTable('pegs', msg('Cut sheet'), rows, [
          ['peg', msg('Peg'), 'text', (row) => row.name],
          ...createCutFillColumns<Row>((row) => row.cut),
          ['peg_level', msg('Peg level'), 'length', (row) => row.level],
          ['design_level', msg('Design level'), 'length', (row) => row.designLevel],
          ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
          createZoneColumn(alignment),
          ['offset', msg('Offset'), 'length', (row) => row.offset],
        ]),
      ],
      method: msg(
        "Each peg's level minus the design level at its chainage and offset. Cut means that the design is below the peg.",
      ),
    };
  },
  example: {
    title: msg('Access road cut sheet'),
    texts: {
      ...EXAMPLE_CENTRELINE,
      source: 'typed',
      pegs: [
        { point: { name: 'CH20', e: '1016', n: '2012', z: '50.935' } },
        { point: { name: 'CH40', e: '1032', n: '2024', z: '51.020' } },
        { point: { name: 'CH60', e: '1048', n: '2036', z: '50.885' } },
        { point: { name: 'CH80', e: '1064', n: '2048', z: '51.140' } },
      ],
    },
  },
});
