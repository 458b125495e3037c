import { existsSync } from 'node:fs';
import path from 'node:path';

import { readSuites } from './readSuites';
import { runSuite } from './runSuite';

/** Runs every suite under `referenceDirectory`. A suite with no runner is skipped. */
export async function runSuites(referenceDirectory, runnerDirectory) {
  const { suites, gridFiles } = readSuites(referenceDirectory);
  const results = [];
  const skippedNames = [];
  for (const suite of suites) {
    const runnerPath = path.join(runnerDirectory, `${suite.name}.ts`);
    if (existsSync(runnerPath)) results.push(await runSuite(suite, require(runnerPath), gridFiles));
    else skippedNames.push(suite.name);
  }
  const caseCount = results.reduce((sum, result) => sum + result.caseCount, 0);
  const failureCount = results.reduce((sum, result) => sum + result.failures.length, 0);
  return {
    results,
    skippedNames,
    caseCount,
    failureCount,
    isSuccess: caseCount > 0 && failureCount === 0,
  };
}
