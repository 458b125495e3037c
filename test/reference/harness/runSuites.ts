import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { compareResult } from './compareResult';

/** Values read from a sample file equal its text to this absolute tolerance. */
const FILE_TOLERANCE = { default: 1e-6 };

function listDirectory(directory) {
  return existsSync(directory) ? readdirSync(directory).sort() : [];
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** cases/<name>.json runs through <name>.ts. */
function findCaseSuites(referenceDirectory) {
  const caseDirectory = path.join(referenceDirectory, 'cases');
  return listDirectory(caseDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => ({
      name: path.basename(fileName, '.json'),
      cases: readJson(path.join(caseDirectory, fileName)).map(
        ({ id, input, unit, expected, tolerance }) => ({
          id,
          expected,
          tolerance,
          computeResult: (runner) => runner.runCase({ input, unit, referenceDirectory }),
        }),
      ),
    }));
}

/** files/<format>/expected.json runs through files/<format>.ts. */
function findFileSuites(referenceDirectory) {
  return listDirectory(path.join(referenceDirectory, 'files'))
    .map((format) => `files/${format}`)
    .filter((name) => existsSync(path.join(referenceDirectory, name, 'expected.json')))
    .map((name) => ({
      name,
      cases: readJson(path.join(referenceDirectory, name, 'expected.json')).map(
        ({
          file: fileName,
          axisOrder = null,
          encoding = null,
          tolerance = FILE_TOLERANCE,
          note: _note,
          ...expected
        }) => ({
          id: fileName,
          expected,
          tolerance,
          computeResult(runner) {
            const bytes = new Uint8Array(
              readFileSync(path.join(referenceDirectory, name, fileName)),
            );
            return runner.runFile({ fileName, bytes, axisOrder, encoding });
          },
        }),
      ),
    }));
}

async function findMismatches({ computeResult, expected, tolerance }, runner) {
  try {
    return compareResult(await computeResult(runner), expected ?? {}, tolerance);
  } catch (error) {
    return [error?.stack ?? String(error)];
  }
}

/** Runs every suite under `referenceDirectory`. A suite with no runner is skipped. */
export async function runSuites(referenceDirectory, runnerDirectory) {
  const suites = [...findCaseSuites(referenceDirectory), ...findFileSuites(referenceDirectory)];
  const results = [];
  const skippedNames = [];
  for (const { name, cases } of suites) {
    const runnerPath = path.join(runnerDirectory, `${name}.ts`);
    if (!existsSync(runnerPath)) {
      skippedNames.push(name);
      continue;
    }
    const runner = require(runnerPath);
    const failures = [];
    for (const referenceCase of cases) {
      const mismatches = await findMismatches(referenceCase, runner);
      if (mismatches.length > 0) failures.push({ id: referenceCase.id, mismatches });
    }
    results.push({ name, caseCount: cases.length, failures });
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
