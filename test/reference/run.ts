// Usage: [REFERENCE_DIR=directory] npm run test:reference
import path from 'node:path';

import { runSuites } from './harness/runSuites';

function printReport({ results, skippedNames, caseCount, failureCount }) {
  for (const { name, caseCount, failures } of results) {
    const status = failures.length === 0 ? 'PASS' : 'FAIL';
    console.log(`${status} ${name}: ${caseCount - failures.length} of ${caseCount}`);
    for (const { id, mismatches } of failures) {
      for (const mismatch of mismatches) console.log(`  ${id}: ${mismatch}`);
    }
  }
  for (const name of skippedNames) console.log(`SKIP ${name}: no runners/${name}.ts`);
  console.log(
    `\n${caseCount} cases run, ${failureCount} failed, ${skippedNames.length} case files skipped`,
  );
}

async function main() {
  const referenceDirectory = path.resolve(process.env.REFERENCE_DIR || __dirname);
  const report = await runSuites(referenceDirectory, path.join(__dirname, 'runners'));
  printReport(report);
  if (report.caseCount === 0) console.error(`No case was run from ${referenceDirectory}`);
  process.exitCode = report.isSuccess ? 0 : 1;
}

void main();
