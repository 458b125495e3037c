import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { msg } from '@/core/message';
import { createSuccess, type Outcome } from '@/core/outcome';
import { createCentreline } from '@/domain/alignment/centreline';
import { listPlanKeyPoints, listProfileKeyPoints } from '@/domain/alignment/keyPoints';
import { listStations } from '@/domain/alignment/stations';
import type { Alignment } from '@/model/datasets/alignment';

import { type CalculationContext, defineCalculator } from '../core/definition';
import { addMissingValues } from '../core/draft';
import { drawGeometry } from '../core/drawGeometry';
import type { Fields, InputOf } from '../core/fields';
import { createOutputStation } from '../core/geometryParts';
import { createValue, warnByName } from '../core/reportParts';
import { buildTable } from '../core/reportTables';
import { createPlanSketch } from '../core/sketchParts';
import { DESIGN_LEVEL_FIELDS, STRING_FIELD } from './alignmentFields';
import { sliceCentreline } from './alignmentSketches';
import { describeAlignment } from './alignmentValues';
import { CENTRELINE_FIELDS, EXAMPLE_CENTRELINE, resolveAlignment } from './centrelineSource';
import { RANGE_FIELDS, RANGE_ZONE_FIELDS, resolveRange } from './chainageRange';
import { type DesignLevels, resolveDesignLevels } from './designLevels';
import {
  buildPegRows,
  drawPegTies,
  listPegPoints,
  PEG_COORDINATE_COLUMNS,
  PEG_FIELDS,
  type PegRow,
} from './pegs';

/** More pegs than this merge in a sketch. */
const MAX_DRAWN_ROW_COUNT = 200;

const FIELDS = {
  ...CENTRELINE_FIELDS,
  stringId: {
    ...STRING_FIELD,
    hint: msg('Pegs it on both sides. Offsets are then outwards from it, at its level.'),
  },
  ...PEG_FIELDS,
  hasKeyPoints: {
    kind: 'toggle',
    label: msg('Peg tangent, high and low points'),
    defaultValue: true,
  },
  ...RANGE_FIELDS,
  ...DESIGN_LEVEL_FIELDS,
  ...RANGE_ZONE_FIELDS,
} as const satisfies Fields;

function* computePegs(
  input: InputOf<typeof FIELDS>,
  { format, scale }: CalculationContext,
): Job<Outcome<{ alignment: Alignment; rows: PegRow[]; design: DesignLevels }>> {
  const source = resolveAlignment(input, scale);
  if (!source.ok) return source;
  const alignment = source.value;
  const design = resolveDesignLevels(alignment, input);
  if (!design.ok) return design;
  const centreline = createCentreline(alignment);
  const range = resolveRange(centreline, input);
  if (!range.ok) return range;

  const stations = listStations({
    ...range.value,
    interval: input.interval,
    keyPoints: input.hasKeyPoints
      ? [...listPlanKeyPoints(alignment), ...listProfileKeyPoints(alignment)]
      : [],
  });
  if (!stations.ok) return stations;
  const rows = yield* buildPegRows(centreline, stations.value, {
    ...input,
    design: design.value,
    format,
  });
  const rowsWithoutLevel =
    alignment.profile.length > 0 ? rows.filter((row) => row.centre.z === null) : [];
  return createSuccess({ alignment, rows, design: design.value }, [
    ...design.warnings,
    ...warnByName(
      'noDesignLevel',
      msg('Outside the profile, so without a level'),
      rowsWithoutLevel.map((row) => row.centre.name),
    ),
  ]);
}

export const alignmentPegsCalculator = defineCalculator({
  type: 'alignment-pegs',
  label: msg('Alignment pegs'),
  summary: msg('Centreline and offset pegs at an interval, with design levels'),
  inputVersion: 2,
  inputMigrations: { 1: (draft) => addMissingValues(FIELDS, draft) },
  fields: FIELDS,
  usesScale: 'factor',
  computeResult: computePegs,
  buildReport({ alignment, rows, design }, input) {
    const drawnRows = sampleItems(rows, MAX_DRAWN_ROW_COUNT);
    const points = listPegPoints(rows);
    const geometry = {
      lines: [sliceCentreline(alignment, rows)],
      stations: rows.map(({ centre }) => createOutputStation(centre)),
    };
    return {
      headline: [createValue('peg_count', msg('Pegs'), 'count', points.length)],
      values: [...describeAlignment(alignment, input.alignment?.name), ...design.values],
      geometry,
      sketches: [
        createPlanSketch(msg('Pegs'), [
          ...drawGeometry({
            ...geometry,
            stations: sampleItems(geometry.stations, MAX_DRAWN_ROW_COUNT),
          }),
          ...drawPegTies(drawnRows),
        ]),
      ],
      tables: [
        buildTable('pegs', msg('Pegs'), rows, [
          ['peg', msg('Peg'), 'text', (row) => row.centre.name],
          ...PEG_COORDINATE_COLUMNS.slice(0, 3),
          ['chainage', msg('Chainage'), 'chainage', (row) => row.chainage],
          ...PEG_COORDINATE_COLUMNS.slice(3),
          ['left_offset', msg('Left offset'), 'length', (row) => design.string && row.left?.width],
          [
            'right_offset',
            msg('Right offset'),
            'length',
            (row) => design.string && row.right?.width,
          ],
        ]),
      ],
      points,
      method: msg(
        'Pegs at multiples of the interval, with offsets square to the centreline. Levels are design levels, from the profile and the crossfall.',
      ),
    };
  },
  example: {
    title: msg('Access road pegs'),
    texts: {
      ...EXAMPLE_CENTRELINE,
      interval: '20',
      leftOffset: '5',
      rightOffset: '5',
      crossfall: '-2.5',
    },
  },
});
