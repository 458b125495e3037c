import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { createFailure } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';
import { type SolvedSlope, solveSlope } from '@/domain/cogo/slope';
import { ORIGIN } from '@/domain/geometry/plane';
import type { Sketch } from '@/model/sketch';

import { defineCalculator } from '../core/definition';
import { type Fields, type InputOf } from '../core/fields';
import { createValue, omitEmptyValues } from '../core/reportParts';
import { createPath } from '../core/sketchParts';

const FIELDS = {
  horizontal: {
    kind: 'length',
    label: msg('Horizontal distance'),
    hint: msg('Enter any two values, or only a grade to convert it'),
    sign: 'positive',
    isOptional: true,
  },
  rise: { kind: 'length', label: msg('Rise'), hint: msg('A fall is negative'), isOptional: true },
  slopeDistance: {
    kind: 'length',
    label: msg('Slope distance'),
    sign: 'positive',
    isOptional: true,
  },
  notation: {
    kind: 'choice',
    label: msg('Grade given as'),
    options: [
      { value: 'percent', label: msg('Percent') },
      { value: 'ratio', label: msg('1 in N') },
      { value: 'angle', label: msg('Angle') },
    ],
  },
  percent: {
    kind: 'percent',
    label: msg('Grade'),
    isOptional: true,
    visibleWhen: { notation: ['percent'] },
  },
  ratio: {
    kind: 'number',
    label: msg('Grade, 1 in'),
    hint: msg('The horizontal distance for a rise of 1'),
    isOptional: true,
    visibleWhen: { notation: ['ratio'] },
  },
  angle: {
    kind: 'angle',
    label: msg('Angle above level'),
    isOptional: true,
    visibleWhen: { notation: ['angle'] },
  },
  startLevel: {
    kind: 'length',
    label: msg('Start level'),
    isOptional: true,
    section: msg('Level at the end'),
  },
} as const satisfies Fields;

function computeGradient({ percent, ratio, angle }: InputOf<typeof FIELDS>): number | null {
  if (percent !== null) return percent / 100;
  if (ratio !== null) return 1 / ratio;
  return angle === null ? null : Math.tan(angle * RADIANS_PER_DEGREE);
}

function drawSlope({ horizontal, rise, slopeDistance }: SolvedSlope): Sketch[] {
  if (horizontal === null || rise === null || slopeDistance === null) return [];
  const corner = { e: horizontal, n: 0 };
  const end = { e: horizontal, n: rise };
  const frame: Sketch['frame'] = {
    type: 'chart',
    horizontalAxis: { label: FIELDS.horizontal.label, kind: 'length' },
    verticalAxis: { label: FIELDS.rise.label, kind: 'length' },
  };
  const shapes = [
    createPath('construction', [ORIGIN, corner, end]),
    createPath('result', [ORIGIN, end], [{ kind: 'length', value: slopeDistance }]),
  ];
  return [{ title: msg('Slope'), frame, shapes }];
}

export const slopeCalculator = defineCalculator({
  type: 'slope',
  label: msg('Slope and grade'),
  summary: msg('Rise, distances and grade from any two of them'),
  inputVersion: 1,
  fields: FIELDS,
  computeResult(input) {
    const { horizontal, rise, slopeDistance, ratio, angle } = input;
    if (ratio === 0) return createFailure('range', ['ratio'], msg('Must not be 0'));
    if (angle !== null && Math.abs(angle) >= 90) {
      const limit: Quantity = { kind: 'angle', value: 90 };
      return createFailure(
        'range',
        ['angle'],
        msg('Must be less than {limit} from level', { limit }),
      );
    }
    return solveSlope({ horizontal, rise, slopeDistance, gradient: computeGradient(input) });
  },
  buildReport(slope, input) {
    const { gradient, rise } = slope;
    const parts = [
      [
        computeGradient(input),
        createValue('grade', FIELDS.percent.label, 'percent', 100 * gradient),
      ],
      [input.rise, createValue('rise', FIELDS.rise.label, 'length', rise)],
      [
        input.horizontal,
        createValue('horizontal_distance', FIELDS.horizontal.label, 'length', slope.horizontal),
      ],
      [
        input.slopeDistance,
        createValue('slope_distance', FIELDS.slopeDistance.label, 'length', slope.slopeDistance),
      ],
    ] as const;
    const endLevel = input.startLevel === null || rise === null ? null : input.startLevel + rise;
    const values = omitEmptyValues([
      ...parts.filter(([given]) => given === null).map(([, value]) => value),
      createValue('end_level', msg('End level'), 'length', endLevel),
      createValue('one_in', FIELDS.ratio.label, 'number', gradient === 0 ? null : 1 / gradient),
      createValue('angle', FIELDS.angle.label, 'angle', Math.atan(gradient) / RADIANS_PER_DEGREE),
      ...parts.filter(([given]) => given !== null).map(([, value]) => value),
    ]);
    return {
      headline: values.slice(0, 3),
      values: values.slice(3),
      sketches: drawSlope(slope),
      method: msg(
        'Grade is rise divided by horizontal distance. Two distances alone are taken to rise.',
      ),
    };
  },
  example: {
    title: msg('Drain at 1 in 80'),
    texts: { horizontal: '24', notation: 'ratio', ratio: '-80', startLevel: '35.2' },
  },
});
