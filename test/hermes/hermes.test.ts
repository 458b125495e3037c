// Usage: HERMES_PATH=executable [REFERENCE_DIR=directory] npm run test:hermes
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { createTemporaryDirectory, readText, runExpo } from '../native/commands';
import { compareResult } from '../reference/harness/compareResult';
import { readSuites } from '../reference/harness/readSuites';
import { buildWorkbook, readGdalShapefiles, SITE_SHEETS } from '../support/archiveSamples';
import { readPdfText } from '../support/pdfText';
import { runWorkload, WORKLOAD_NAMES } from './workloads';

/** Each engine has its own trigonometric functions, which differ in the last bit. */
const TOLERANCE = { default: 1e-8 };
const COMPILER_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const readFont = (modulePath) =>
  readFileSync(require.resolve(`@expo-google-fonts/${modulePath}.ttf`), 'base64');

const fonts = {
  regular: readFont('fira-sans/400Regular/FiraSans_400Regular'),
  bold: readFont('fira-sans/600SemiBold/FiraSans_600SemiBold'),
  chinese: readFont('noto-sans-sc/400Regular/NotoSansSC_400Regular'),
};

const archives = [buildWorkbook(SITE_SHEETS), readGdalShapefiles()].map((bytes) =>
  Buffer.from(bytes).toString('base64'),
);
const workloadFiles = { fonts, archives };

/** Bundles entry.ts as an Android release, and returns what it prints on the VM. */
function runOnHermes(testInput) {
  const hermesPath = process.env.HERMES_PATH;
  assert.ok(hermesPath, 'HERMES_PATH is not set; docs/phone-builds.md says how to build the VM');
  const bundlePath = path.join(createTemporaryDirectory(), 'bundle.js');
  const options = [
    '--platform',
    'android',
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    bundlePath,
  ];
  runExpo(['export:embed', '--entry-file', path.join(__dirname, 'entry.ts'), ...options]);
  const inputLiteral = JSON.stringify(JSON.stringify(testInput));
  writeFileSync(
    bundlePath,
    `var testInput = JSON.parse(${inputLiteral});\n${readText(bundlePath)}`,
  );
  // A VM refuses the bytecode of another Hermes version.
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  const stdout = execFileSync(hermesPath, [bytecodePath], {
    encoding: 'utf8',
    maxBuffer: 256e6,
  });
  const output = JSON.parse(stdout.trimEnd().split('\n').at(-1));
  assert.ifError(output.stack);
  return output;
}

describe('Hermes', () => {
  let output;

  before(() => {
    output = runOnHermes({
      ...readSuites(process.env.REFERENCE_DIR || 'test/reference'),
      workloadFiles,
    });
  });

  test('the reference cases pass', (context) => {
    const caseCount = output.suiteResults.reduce((sum, result) => sum + result.caseCount, 0);
    context.diagnostic(`${caseCount} cases`);
    assert.ok(caseCount > 0, 'No case was run');
    assert.deepEqual(
      output.suiteResults.flatMap(({ failures }) => failures),
      [],
    );
  });

  for (const name of WORKLOAD_NAMES) {
    test(`${name}: the result is the same as on Node`, async () => {
      const { value, stack } = output.workloadResults[name];
      assert.ifError(stack);
      const expected = await runWorkload(name, workloadFiles);
      if (name === 'pdf') {
        assert.equal(await readPdfText(value), await readPdfText(expected));
      } else {
        // compareResult ignores extra fields, so it runs in both directions.
        assert.deepEqual(compareResult(value, expected, TOLERANCE), []);
        assert.deepEqual(compareResult(expected, value, TOLERANCE), []);
      }
    });
  }
});
