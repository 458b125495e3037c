import { compareResult } from './compareResult';

async function findMismatches({ input, unit, sampleFile, expected, tolerance }, runner, gridFiles) {
  try {
    const result = await (sampleFile
      ? runner.runFile({ ...sampleFile, bytes: new Uint8Array(sampleFile.bytes) })
      : runner.runCase({ input, unit, gridFiles }));
    return compareResult(result, expected ?? {}, tolerance);
  } catch (error) {
    return [error?.stack ?? String(error)];
  }
}

/** Uses no Node API, so that it also runs on Hermes. */
export async function runSuite({ name, cases }, runner, gridFiles) {
  const failures = [];
  for (const referenceCase of cases) {
    const mismatches = await findMismatches(referenceCase, runner, gridFiles);
    if (mismatches.length > 0) failures.push({ id: referenceCase.id, mismatches });
  }
  return { name, caseCount: cases.length, failures };
}
