// Runs on Hermes. hermes.test.ts declares `testInput` before the bundle and reads the printed line.
import './installGlobals';

import { runSuite } from '../reference/harness/runSuite';
import { runWorkload, WORKLOAD_NAMES } from './workloads';

// The runners of instrument files are left out, because they need SQLite for Node.
const runners = require.context(
  '../reference/runners',
  true,
  /^\.\/([^/]+|files\/(dxf|geojson|gpx|kml|landxml|points))\.ts$/,
);

async function collectOutput({ suites, gridFiles, workloadFiles }) {
  const suiteResults = [];
  for (const suite of suites) {
    const key = `./${suite.name}.ts`;
    if (runners.keys().includes(key))
      suiteResults.push(await runSuite(suite, runners(key), gridFiles));
  }
  const workloadResults = {};
  for (const name of WORKLOAD_NAMES) {
    workloadResults[name] = await runWorkload(name, workloadFiles).then(
      (value) => ({ value }),
      ({ stack }) => ({ stack }),
    );
  }
  return { suiteResults, workloadResults };
}

collectOutput(globalThis.testInput)
  .catch(({ stack }) => ({ stack }))
  .then((output) => globalThis.print(JSON.stringify(output)));
