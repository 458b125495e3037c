import fc from 'fast-check';

import { CALCULATORS } from '@/calculators/registry';

import { OPERATIONS } from './operations';
import { runSequence } from './runSequence';
import { createSequenceArbitrary, RUN_COUNT, SEED, TIMEOUT_PER_RUN_MS } from './sequenceArbitrary';

/** Further batches run until the rarest operation and calculator have been reached. */
const MAX_EXTRA_BATCH_COUNT = 30;
const EXTRA_BATCH_RUN_COUNT = 20;
const MAX_STEP_COUNT = 40;

const sequenceArbitrary = createSequenceArbitrary(MAX_STEP_COUNT);

test(
  'every value stays true through random sequences of commands',
  async () => {
    const coverage = new Set();
    const property = fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(steps, coverage));

    const expectedNames = [...Object.keys(OPERATIONS), ...CALCULATORS.map(({ type }) => type)];
    const listMissedNames = () => expectedNames.filter((name) => !coverage.has(name));
    for (let index = 0; index <= MAX_EXTRA_BATCH_COUNT && listMissedNames().length > 0; index++) {
      const numRuns = index === 0 ? RUN_COUNT : EXTRA_BATCH_RUN_COUNT;
      await fc.assert(property, { seed: SEED + index, numRuns, includeErrorInReport: true });
    }
    expect(listMissedNames()).toEqual([]);
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
