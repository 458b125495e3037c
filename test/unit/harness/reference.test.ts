import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compareResult } from '../../reference/harness/compareResult';
import { runSuites } from '../../reference/harness/runSuites';

describe('compareResult', () => {
  test.each([
    ['extra fields', { e: 1, n: 2 }, { e: 1 }, undefined],
    ['the default tolerance', { e: 1.5 }, { e: 1 }, { default: 0.5 }],
    ['a nested leaf tolerance', { rows: [{ e: 2 }] }, { rows: [{ e: 1 }] }, { e: 1 }],
    ['the tolerance of a number array', { angles: [1, 3] }, { angles: [1, 2] }, { angles: 1 }],
    ['{} at an index', { rows: [{ e: 9 }, { e: 1 }] }, { rows: [{}, { e: 1 }] }, undefined],
    ['equal null, text and []', { a: null, b: 'S', c: [] }, { a: null, b: 'S', c: [] }, undefined],
  ])('accepts %s', (_name, actual, expected, tolerance) => {
    expect(compareResult(actual, expected, tolerance)).toEqual([]);
  });

  test.each([
    ['any difference without a tolerance', { e: 1 + 1e-12 }, { e: 1 }, undefined],
    ['a zero leaf tolerance under a wide default', { e: 2 }, { e: 1 }, { default: 5, e: 0 }],
    ["a parent's tolerance", { left: { e: 2 } }, { left: { e: 1 } }, { left: 5 }],
    ['NaN', { e: NaN }, { e: 1 }, { default: 5 }],
    ['null for 0', { e: null }, { e: 0 }, { default: 5 }],
    ['0 for null', { e: 0 }, { e: null }, { default: 5 }],
    ['text for a number', { e: '1' }, { e: 1 }, { default: 5 }],
    ['a missing field', {}, { e: null }, undefined],
    ['a missing result', undefined, { e: 1 }, undefined],
    ['a short array', { angles: [1] }, { angles: [1, 2] }, undefined],
    ['items where [] is expected', { rows: [1] }, { rows: [] }, undefined],
    ['an expectation without values', { rows: [1] }, { rows: [{}] }, undefined],
  ])('rejects %s', (_name, actual, expected, tolerance) => {
    expect(compareResult(actual, expected, tolerance)).toHaveLength(1);
  });

  test('names the path and both values', () => {
    expect(compareResult({ rows: [{ e: 3 }] }, { rows: [{ e: 1 }] }, { default: 1 })).toEqual([
      'rows[0].e: expected 1 ± 1, received 3',
    ]);
  });
});

describe('runSuites', () => {
  const DOUBLING_RUNNER = 'exports.runCase = (item) => Promise.resolve({ value: item.input * 2 });';
  const createCases = (value) => JSON.stringify([{ id: 'a', input: 2, expected: { value } }]);
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'reference-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function runFiles(files) {
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(path.dirname(path.join(directory, name)), { recursive: true });
      writeFileSync(path.join(directory, name), content);
    }
    return runSuites(directory, path.join(directory, 'runners'));
  }

  test('succeeds on a subset and lists a file with no runner as skipped', async () => {
    const report = await runFiles({
      'cases/double.json': createCases(4),
      'cases/future.json': createCases(0),
      'runners/double.ts': DOUBLING_RUNNER,
    });
    expect(report).toMatchObject({ isSuccess: true, caseCount: 1, skippedNames: ['future'] });
  });

  test.each([
    ['a mismatch', DOUBLING_RUNNER],
    ['an exception', 'exports.runCase = () => { throw new Error("invalid input"); };'],
  ])('fails on %s', async (_name, runner) => {
    const report = await runFiles({
      'cases/double.json': createCases(5),
      'runners/double.ts': runner,
    });
    expect(report).toMatchObject({ isSuccess: false, failureCount: 1 });
  });

  test('fails when no case ran', async () => {
    const report = await runFiles({ 'cases/future.json': createCases(0) });
    expect(report).toMatchObject({ isSuccess: false, caseCount: 0 });
  });

  test("gives a file runner only the file and the user's answers", async () => {
    const report = await runFiles({
      'files/points/a.csv': 'abc',
      'files/points/expected.json': JSON.stringify([
        { file: 'a.csv', encoding: 'latin1', size: 3, options: 'a.csv,,latin1' },
      ]),
      'runners/files/points.ts': `exports.runFile = (file) => ({
        size: file.bytes.length,
        options: Object.values(file).filter((value) => value !== file.bytes).join(),
      });`,
    });
    expect(report.results).toEqual([{ name: 'files/points', caseCount: 1, failures: [] }]);
  });
});
