import fc from 'fast-check';

import { OPERATION_WEIGHTS, OPERATIONS } from './operations';

export const SEED = Number(process.env.TEST_SEED ?? 1);
export const RUN_COUNT = Number(process.env.TEST_RUN_COUNT ?? 100);
export const TIMEOUT_PER_RUN_MS = 5000;

const operationNameArbitrary = fc.constantFrom(
  ...Object.keys(OPERATIONS).flatMap((name) => Array(OPERATION_WEIGHTS[name] ?? 1).fill(name)),
);
const stepArbitrary = fc.noShrink(fc.tuple(operationNameArbitrary, fc.nat()));

export function createSequenceArbitrary(maxStepCount) {
  return fc.noBias(fc.array(stepArbitrary, { maxLength: maxStepCount, size: 'max' }));
}
