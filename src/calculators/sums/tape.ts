import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { createFailure, createSuccess, requireValue } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';
import { computeRunningTotals } from '@/core/statistics';
import type { ReportValue } from '@/model/report';
import { formatAngle } from '@/quantities/formatAngle';
import { formatFeetAndInches } from '@/quantities/formatNumber';
import { BLANK_PARSE_FAILURE } from '@/quantities/parseResult';
import {
  DEGREES_PER_GON,
  getAcreArea,
  getFootLength,
  INCHES_PER_FOOT,
  type LengthUnit,
  METRES_PER_UNIT,
  SQUARE_METRES_PER_HECTARE,
} from '@/quantities/units';

import { defineCalculator } from '../core/definition';
import type { Fields } from '../core/fields';
import { createValue } from '../core/reportParts';
import { buildTable } from '../core/reportTables';

type TapeKind = 'length' | 'angle' | 'area';

const FIELDS = {
  quantity: {
    kind: 'choice',
    label: msg('Add up or convert'),
    options: [
      { value: 'length', label: msg('Lengths') },
      { value: 'angle', label: msg('Angles') },
      { value: 'area', label: msg('Areas') },
    ],
  },
  lines: {
    kind: 'table',
    label: msg('Lines'),
    hint: msg('A line can be a sum, or have its own unit. A negative line subtracts.'),
    rowLabel: msg('Line'),
    getRowNoun: (count) => msg('{count, plural, one {line} other {lines}}', { count }),
    minRows: 1,
    maxRows: 200,
    columns: {
      length: {
        kind: 'length',
        label: msg('Length'),
        isOptional: true,
        visibleWhen: { quantity: ['length'] },
      },
      angle: {
        kind: 'angle',
        label: msg('Angle'),
        isOptional: true,
        visibleWhen: { quantity: ['angle'] },
      },
      area: {
        kind: 'area',
        label: msg('Area'),
        isOptional: true,
        visibleWhen: { quantity: ['area'] },
      },
    },
  },
} as const satisfies Fields;

function listConversions(kind: TapeKind, total: number, lengthUnit: LengthUnit): ReportValue[] {
  const footLength = getFootLength(lengthUnit);
  switch (kind) {
    case 'length':
      return [
        createValue('metres', msg('Metres'), 'number', total),
        createValue(
          'feet_and_inches',
          msg('Feet and inches'),
          'text',
          formatFeetAndInches(total / footLength, 16),
        ),
        createValue(
          'international_feet',
          msg('International feet'),
          'number',
          total / METRES_PER_UNIT.ft,
        ),
        createValue(
          'us_survey_feet',
          msg('US survey feet'),
          'number',
          total / METRES_PER_UNIT['us-ft'],
        ),
        createValue('inches', msg('Inches'), 'number', (total / footLength) * INCHES_PER_FOOT),
        createValue('yards', msg('Yards'), 'number', total / footLength / 3),
        createValue('chains', msg('Chains'), 'number', total / footLength / 66),
        createValue('links', msg('Links'), 'number', total / footLength / 0.66),
      ];
    case 'angle':
      return [
        createValue('bearing', msg('As a bearing'), 'bearing', normalizeBearing(total)),
        createValue('back_bearing', msg('Back bearing'), 'bearing', normalizeBearing(total + 180)),
        // Spaces replace the symbols, because a CSV's own values are ASCII.
        createValue(
          'sexagesimal',
          msg('Degrees, minutes, seconds'),
          'text',
          formatAngle(total, 'dms', 1).replace(/[°'"]/g, ' ').trim(),
        ),
        createValue('degrees', msg('Decimal degrees'), 'factor', total),
        createValue('gon', msg('Gon'), 'factor', total / DEGREES_PER_GON),
        createValue('radians', msg('Radians'), 'factor', total * RADIANS_PER_DEGREE),
      ];
    case 'area':
      return [
        createValue('square_metres', msg('Square metres'), 'number', total),
        createValue('hectares', msg('Hectares'), 'factor', total / SQUARE_METRES_PER_HECTARE),
        createValue('square_feet', msg('Square feet'), 'number', total / footLength ** 2),
        createValue('square_yards', msg('Square yards'), 'number', total / (3 * footLength) ** 2),
        createValue('acres', msg('Acres'), 'factor', total / getAcreArea(lengthUnit)),
      ];
  }
}

export const tapeCalculator = defineCalculator({
  type: 'tape',
  label: msg('Tape calculator'),
  summary: msg('Add up angles, lengths or areas, and convert their units'),
  inputVersion: 1,
  fields: FIELDS,
  computeResult({ quantity, lines }) {
    // A line that was typed as another quantity looks blank.
    const values = lines.flatMap((line) => line[quantity] ?? []);
    return values.length > 0
      ? createSuccess(values)
      : createFailure('blank', ['lines', 0, quantity], BLANK_PARSE_FAILURE.message);
  },
  buildReport(lines, { quantity }, { format }) {
    const totals = computeRunningTotals(lines);
    const total = totals[lines.length];
    return {
      headline: [
        createValue('total', msg('Total'), quantity, total),
        ...includeIf(
          lines.length > 1,
          createValue('mean', msg('Mean'), quantity, total / lines.length),
        ),
      ],
      values: listConversions(quantity, total, format.lengthUnit),
      tables: [
        buildTable('lines', msg('Tape'), lines, [
          ['line', msg('Line'), 'count', (_, index) => index + 1],
          ['value', msg('Value'), quantity, (value) => value],
          ['running_total', msg('Running total'), quantity, (_, index) => totals[index + 1]],
        ]),
      ],
      method: msg(
        'An international foot is 0.3048 m and a US survey foot 1200/3937 m. Inches, yards, chains and acres use the US survey foot only where it is the length unit.',
      ),
    };
  },
  previewRows({ quantity, lines }) {
    const kind = requireValue(quantity, 'quantity');
    const previews = new Map<string, { label: Label; quantity: Quantity }>();
    let total = 0;
    for (const line of lines) {
      const value = line[kind];
      if (value === null) break;
      total += value;
      previews.set(line.rowId, { label: msg('Total'), quantity: { kind, value: total } });
    }
    return previews;
  },
  example: {
    title: msg('Dimensions along a wall'),
    texts: { lines: [{ length: '3 × 2.4' }, { length: '900mm' }, { length: `5' 6"` }] },
  },
});
