import { defineCalculator } from '@/calculators/core/definition';
import { createValue } from '@/calculators/core/reportParts';
import { buildTable } from '@/calculators/core/reportTables';
import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import {
  computeTwoPegTest,
  type TwoPegInput,
  type TwoPegTest,
} from '@/domain/levelling/twoPegTest';
import type { Sketch } from '@/model/sketch';

import { buildLimitCheck } from '../closureReport';

/** The allowed error is typed in millimetres over a sight of this many metres. */
const TOLERANCE_SIGHT_LENGTH = 20;

/** The second setup in section, with heights above peg A. */
function drawTest(
  { trueDifference, correctA }: TwoPegTest,
  { pegDistance, setback, endA, endB }: TwoPegInput,
): Sketch {
  const instrument = { e: 0, n: correctA };
  const pegA = { e: setback, n: 0 };
  const pegB = { e: setback + pegDistance, n: trueDifference };
  const sightEnd = { e: pegB.e, n: pegB.n + endB };
  return {
    title: msg('Second setup'),
    frame: {
      type: 'chart',
      horizontalAxis: { label: msg('Distance from the level'), kind: 'length' },
      verticalAxis: { label: msg('Height above peg A'), kind: 'length' },
    },
    shapes: [
      createMarker('known', pegA, msg('Peg A')),
      createMarker('known', pegB, msg('Peg B')),
      createMarker('result', instrument, msg('Level')),
      createPath('result', [instrument, sightEnd], msg('Line of sight')),
      createPath('construction', [instrument, { e: pegB.e, n: correctA }]),
      createPath('known', [pegA, { e: pegA.e, n: endA }], [{ kind: 'length', value: endA }]),
      createPath('known', [pegB, sightEnd], [{ kind: 'length', value: endB }]),
    ],
  };
}

export const twoPegCalculator = defineCalculator({
  type: 'two-peg-test',
  label: msg('Two-peg test'),
  summary: msg('Find a level’s collimation error and the reading to adjust it to'),
  inputVersion: 1,
  fields: {
    pegDistance: { kind: 'length', label: msg('Distance between the pegs'), sign: 'positive' },
    middleA: { kind: 'length', label: msg('From the middle: reading on A') },
    middleB: { kind: 'length', label: msg('From the middle: reading on B') },
    setback: {
      kind: 'length',
      label: msg('Second setup: distance beyond A'),
      hint: msg('On the line of the pegs, on the side away from B'),
      sign: 'nonNegative',
    },
    endA: { kind: 'length', label: msg('Second setup: reading on A') },
    endB: { kind: 'length', label: msg('Second setup: reading on B') },
    allowedError: {
      kind: 'number',
      label: msg('Millimetres allowed in {toleranceSightLength} m', {
        toleranceSightLength: TOLERANCE_SIGHT_LENGTH,
      }),
      hint: msg('1 mm in 20 m equals 0.005 ft in 100 ft'),
      sign: 'positive',
      defaultText: '1',
      section: msg('Tolerance'),
    },
  },
  computeResult: (input) => createSuccess(computeTwoPegTest(input)),
  buildReport(test, input) {
    const limit = (input.allowedError / 1000) * (input.pegDistance / TOLERANCE_SIGHT_LENGTH);
    const setups = [
      { name: msg('Middle'), readingA: input.middleA, readingB: input.middleB },
      { name: msg('Second'), readingA: input.endA, readingB: input.endB },
      { name: msg('Corrected'), readingA: test.correctA, readingB: test.correctB },
    ];
    return {
      headline: [
        createValue('collimation_error', msg('Error between the pegs'), 'length', test.error),
        createValue('correct_reading_b', msg('Correct reading on B'), 'length', test.correctB),
      ],
      values: [
        createValue(
          'collimation_angle',
          msg('Line of sight above level'),
          'smallAngle',
          test.angle,
        ),
        createValue('true_difference', msg('True rise, A to B'), 'length', test.trueDifference),
        createValue(
          'apparent_difference',
          msg('Apparent rise, A to B'),
          'length',
          test.apparentDifference,
        ),
        createValue('peg_distance', msg('Distance between the pegs'), 'length', input.pegDistance),
        createValue('setback', msg('Second setup beyond A'), 'length', input.setback),
      ],
      checks: [
        buildLimitCheck('collimation', msg('Collimation'), 'length', { value: test.error, limit }),
      ],
      sketches: [drawTest(test, input)],
      tables: [
        buildTable('setups', msg('Readings'), setups, [
          ['setup', msg('Setup'), 'text', (setup) => setup.name],
          ['reading_a', msg('On A'), 'length', (setup) => setup.readingA],
          ['reading_b', msg('On B'), 'length', (setup) => setup.readingB],
          ['rise', msg('Rise, A to B'), 'length', (setup) => setup.readingA - setup.readingB],
        ]),
      ],
      method: msg(
        'Equal sights from the middle give the true rise. The error is the true rise minus the rise from the second setup; it is positive when the line of sight points upwards.',
      ),
    };
  },
  example: {
    title: msg('Site level check'),
    texts: {
      pegDistance: '50',
      middleA: '1.540',
      middleB: '1.268',
      setback: '5',
      endA: '1.621',
      endB: '1.351',
    },
  },
});
