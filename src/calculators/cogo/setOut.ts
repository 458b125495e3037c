import { defineCalculator } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { readRowPoint } from '@/calculators/core/outputNames';
import { createOutputPoint, createValue } from '@/calculators/core/reportParts';
import {
  buildTable,
  createGridDistanceColumn,
  NAME_COLUMN,
  POSITION_COLUMNS,
} from '@/calculators/core/reportTables';
import { includeIf } from '@/core/lists';
import { joinSentences, msg } from '@/core/message';
import { findMaximum } from '@/core/statistics';
import { computeSetOut } from '@/domain/cogo/setOut';

import { createKnownStation } from '../core/geometryParts';
import {
  ELEVATION_COLUMN_FIELD,
  INSTRUMENT_FIELDS,
  INSTRUMENT_SECTION,
  SETUP_FIELDS,
  WITH_HEIGHTS,
} from './setupFields';
import { buildSetupTable, describeSights, HEIGHT_METHOD } from './setupReport';

export const setOutCalculator = defineCalculator({
  type: 'set-out',
  label: msg('Set-out list'),
  summary: msg('Angles and distances from a station to known points'),
  inputVersion: 1,
  usesScale: 'choice',
  fields: {
    ...SETUP_FIELDS,
    ...INSTRUMENT_FIELDS,
    targetHeight: {
      kind: 'length',
      label: msg('Target height'),
      ...WITH_HEIGHTS,
      section: INSTRUMENT_SECTION,
    },
    targets: {
      kind: 'table',
      label: msg('Points to set out'),
      rowLabel: msg('Point'),
      getRowNoun: (count) => msg('{count, plural, one {point} other {points}}', { count }),
      minRows: 1,
      maxRows: 500,
      columns: {
        point: { kind: 'point', usesElevation: true, label: msg('Point') },
        elevation: ELEVATION_COLUMN_FIELD,
      },
    },
  },
  computeResult: (input, { scale }) =>
    computeSetOut(input, input.targets.map(readRowPoint), getAppliedFactor(scale)),
  buildReport({ orientation, sights }, input, { scale }) {
    const { station, hasHeights } = input;
    const scaleFactor = getAppliedFactor(scale);
    const hasBacksight = input.orientation !== 'none';
    const rows = input.targets.map((row, index) => ({
      rowId: row.rowId,
      ...readRowPoint(row, index),
      ...sights[index],
    }));
    const longest = findMaximum(rows, (row) => row.distance);
    const direction = hasBacksight
      ? createValue('sight_angle', msg('Angle'), 'angle', longest.angle)
      : createValue('sight_bearing', msg('Bearing'), 'bearing', longest.bearing);
    return {
      headline:
        rows.length === 1
          ? [
              direction,
              createValue('sight_distance', msg('Horizontal distance'), 'length', longest.distance),
            ]
          : [
              createValue('point_count', msg('Points to set out'), 'count', rows.length),
              createValue('longest_sight', msg('Longest sight'), 'length', longest.distance),
            ],
      values: includeIf(
        hasHeights,
        createValue('target_height', msg('Target height'), 'length', input.targetHeight ?? 0),
      ),
      ...describeSights(
        msg('Set-out'),
        input,
        rows.map((row) => ({ ...createKnownStation(row), kind: 'computed' })),
      ),
      tables: [
        buildTable('set_out', msg('Set-out list'), rows, [
          NAME_COLUMN,
          ['angle', msg('Angle'), 'angle', (row) => (hasBacksight ? row.angle : null)],
          ['distance', msg('Distance'), 'length', (row) => row.distance],
          ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
          ['zenith', msg('Zenith'), 'angle', (row) => (hasHeights ? row.vertical?.zenith : null)],
          [
            'slope_distance',
            msg('Slope distance'),
            'length',
            (row) => (hasHeights ? row.vertical?.slopeDistance : null),
          ],
          [
            'height_difference',
            msg('Height difference'),
            'length',
            (row) => row.vertical?.heightDifference,
          ],
          createGridDistanceColumn(scaleFactor),
          ['delta_e', msg('ΔE'), 'easting', (row) => row.e - station.e],
          ['delta_n', msg('ΔN'), 'northing', (row) => row.n - station.n],
          ...POSITION_COLUMNS,
        ]),
        buildSetupTable(input, orientation, scaleFactor),
      ],
      points: rows
        .filter((row) => !row.pointId)
        .map((row) => createOutputPoint(row.rowId, row.name, row)),
      method: joinSentences([
        hasBacksight
          ? msg(
              'Sight the backsight with its reading on the circle, then turn clockwise to each angle.',
            )
          : msg('Bearings are from grid north.'),
        msg('Distances are horizontal, and height differences are from mark to mark.'),
        ...includeIf(hasHeights, HEIGHT_METHOD),
      ]),
    };
  },
  example: {
    title: msg('Slab corners from CP1'),
    texts: {
      station: { name: 'CP1', e: '1000', n: '1000' },
      backsight: { name: 'CP2', e: '970', n: '1060' },
      targets: [
        { point: { name: 'A1', e: '1018', n: '1022' } },
        { point: { name: 'A2', e: '1042', n: '1015' } },
        { point: { name: 'B2', e: '1046.2', n: '1029.4' } },
        { point: { name: 'B1', e: '1022.2', n: '1036.4' } },
      ],
    },
  },
});
