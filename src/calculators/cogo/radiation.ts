import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import type { Fields } from '@/calculators/core/fields';
import {
  createOutputPoint,
  createPositionValues,
  createValue,
} from '@/calculators/core/reportParts';
import {
  buildTable,
  createGridDistanceColumn,
  NAME_COLUMN,
  POSITION_COLUMNS,
} from '@/calculators/core/reportTables';
import { includeIf } from '@/core/lists';
import { joinSentences, msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { findMaximum } from '@/core/statistics';
import { computeRadiation } from '@/domain/cogo/radiation';
import { findNextName, getNameKey } from '@/model/pointNames';

import { createOutputStation } from '../core/geometryParts';
import { INSTRUMENT_FIELDS, SETUP_FIELDS, SLOPE_COLUMN_FIELDS } from './setupFields';
import { buildSetupTable, describeSights, HEIGHT_METHOD, REDUCTION_COLUMNS } from './setupReport';

const FIELDS = {
  ...SETUP_FIELDS,
  ...INSTRUMENT_FIELDS,
  shots: {
    kind: 'table',
    label: msg('Shots'),
    hint: msg('A blank name continues the numbering'),
    rowLabel: msg('Shot'),
    getRowNoun: (count) => msg('{count, plural, one {shot} other {shots}}', { count }),
    minRows: 1,
    maxRows: 500,
    columns: {
      name: { kind: 'text', label: msg('Name') },
      bearing: { kind: 'bearing', label: msg('Bearing'), visibleWhen: { orientation: ['none'] } },
      angle: {
        kind: 'angle',
        label: msg('Angle'),
        hint: msg('the clockwise circle reading'),
        visibleWhen: { orientation: ['point', 'bearing'] },
      },
      distance: { kind: 'length', label: msg('Distance'), sign: 'positive' },
      ...SLOPE_COLUMN_FIELDS,
      code: {
        kind: 'text',
        label: msg('Code'),
        isKeypadStop: true,
        visibleWhen: { hasCodes: [true] },
      },
    },
  },
  hasCodes: { kind: 'toggle', label: msg('A code for each shot'), section: msg('Options') },
} as const satisfies Fields;

/** A blank name follows the last name that ends in a number. The first series is S1, S2, and so on. */
function nameShots(shots: readonly { name: string }[]): string[] {
  const usedKeys = new Set(shots.map(({ name }) => getNameKey(name)));
  let numberedName = 'S0';
  return shots.map((shot) => {
    const name = shot.name || findNextName(numberedName, (next) => usedKeys.has(getNameKey(next)));
    usedKeys.add(getNameKey(name));
    if (/\d$/.test(name)) numberedName = name;
    return name;
  });
}

export const radiationCalculator = defineCalculator({
  type: 'radiation',
  label: msg('Radiation'),
  summary: msg('Coordinates of side shots from a station'),
  inputVersion: 1,
  outputKind: 'marks',
  usesScale: 'choice',
  fields: FIELDS,
  computeResult: (input, { scale }) =>
    computeRadiation(
      input,
      input.shots.map((shot) => ({
        ...shot,
        angle: requireValue(shot.angle ?? shot.bearing, 'angle'),
      })),
      getAppliedFactor(scale),
    ),
  buildReport({ orientation, points }, input, { scale }) {
    const { station, shots } = input;
    const scaleFactor = getAppliedFactor(scale);
    const rows = nameShots(shots).map((name, index) => ({
      ...shots[index],
      ...points[index],
      name,
    }));
    const outputs = rows.map((row) =>
      createOutputPoint(row.rowId, row.name, row, row.code || null),
    );
    const lastShot = rows[rows.length - 1];
    const longest = findMaximum(rows, (row) => row.gridDistance);
    return {
      headline: createPositionValues('shot', lastShot.name, lastShot),
      ...(rows.length > 1 && {
        values: [
          createValue('shot_count', msg('Shots'), 'count', rows.length),
          createValue('longest_shot', msg('Longest shot'), 'length', longest.horizontalDistance),
        ],
        csvOrder: ['shot_count', 'longest_shot'],
      }),
      ...describeSights(msg('Radiation'), input, outputs.map(createOutputStation)),
      tables: [
        buildTable('shots', msg('Shots'), rows, [
          NAME_COLUMN,
          ...POSITION_COLUMNS,
          ['code', msg('Code'), 'text', (row) => row.code || null],
          ['angle', msg('Angle'), 'angle', (row) => row.angle],
          ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
          ['distance', msg('Horizontal distance'), 'length', (row) => row.horizontalDistance],
          createGridDistanceColumn(scaleFactor),
          ['delta_e', msg('ΔE'), 'easting', (row) => row.e - station.e],
          ['delta_n', msg('ΔN'), 'northing', (row) => row.n - station.n],
          ...REDUCTION_COLUMNS,
        ]),
        buildSetupTable(input, orientation, scaleFactor),
      ],
      points: outputs,
      method: joinSentences([
        msg(
          'Each point is set off from the station by its bearing and horizontal distance. Nothing checks a single shot.',
        ),
        ...includeIf(
          input.orientation !== 'none',
          msg('Bearing is backsight bearing plus angle, less the reading on the backsight.'),
        ),
        ...includeIf(input.hasHeights, HEIGHT_METHOD),
      ]),
    };
  },
  example: {
    title: msg('Side shots from CP1'),
    texts: {
      station: { name: 'CP1', e: '1000', n: '1000' },
      backsight: { name: 'CP2', e: '970', n: '1060' },
      shots: [
        { name: 'S1', angle: '52.1430', distance: '48.215' },
        { angle: '88.4205', distance: '66.43' },
        { angle: '131.0750', distance: '54.872' },
        { angle: '274.2515', distance: '31.506' },
      ],
    },
  },
});
