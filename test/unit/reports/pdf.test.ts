import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { PDFDocument } from '@cantoo/pdf-lib';

import { createDraft } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';
import { JobCancelledError } from '@/core/job';
import { formatLabel } from '@/core/message';
import { createCalculationPdf, createProjectPdf } from '@/features/pdf/pdfFiles';
import { choosePrintScale } from '@/reports/drawing/printScale';

import { buildExampleProject } from '../../support/exampleProject';
import { buildCalculation, buildNote, buildPoint, buildProject } from '../../support/records';
import { buildReport } from '../../support/reports';
import { METRIC_ENTRY_FORMAT, runCalculator } from '../../support/runCalculator';

const project = buildProject();
const REQUEST = {
  project,
  settings: { decimals: 3, paperSize: 'a4' },
  readAsset: async (path) => new Uint8Array(await readFile(path)),
};
const NO_CONTENTS = { calculations: [], points: [], notes: [] };
const describeWithPoppler = spawnSync('pdftotext', ['-v']).error ? describe.skip : describe;

function runPdfToText(file, option) {
  const { stdout, stderr } = spawnSync('pdftotext', [option, '-', '-'], {
    input: file.content,
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
  expect(stderr).toBe('');
  return stdout;
}

function readPages(file) {
  return runPdfToText(file, '-layout').replace(/ +/g, ' ').split('\f').slice(0, -1);
}

function readWords(file) {
  const pattern = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;
  return runPdfToText(file, '-bbox')
    .split('<page ')
    .slice(1)
    .map((page) =>
      [...page.matchAll(pattern)].map(([, left, top, right, bottom, text]) => ({
        left: +left,
        right: +right,
        middle: (+top + +bottom) / 2,
        text,
      })),
    );
}

/** Words that leave the margins of an A4 page or run into another word. */
function findMisplacedWords(file) {
  return readWords(file).flatMap((words) =>
    words.filter(
      (word) =>
        word.left < 55 ||
        word.right > 556 ||
        word.middle > 820 ||
        words.some(
          (other) =>
            other !== word &&
            Math.abs(other.middle - word.middle) < 1 &&
            other.left < word.right - 1 &&
            word.left < other.right - 1,
        ),
    ),
  );
}

function buildSquareTraverse(lastDistance) {
  const definition = findCalculator('traverse');
  const legs = [
    [`90°00'00"`, '100'],
    ['180', '100'],
    ['270.0000', '100'],
    ['0', lastDistance],
  ].map(([bearing, distance]) => ({ bearing, distance }));
  const texts = { start: { name: 'CP1', e: '1000', n: '1000' }, legs };
  const { result } = runCalculator(definition, texts);
  return buildCalculation(project.id, {
    status: 'computed',
    draft: createDraft(definition.fields, METRIC_ENTRY_FORMAT, texts),
    result,
  });
}

test.each([
  ['a4', 595.28, 841.89],
  ['letter', 612, 792],
])('a sheet on %s has that size and subset fonts', async (paperSize, width, height) => {
  const file = await createCalculationPdf(buildSquareTraverse('100.02'), {
    ...REQUEST,
    settings: { decimals: 3, paperSize },
  });
  expect(file.name).toMatch(/^Road-A_traverse_\d{8}-\d{4}\.pdf$/);
  expect(file.content.length).toBeLessThan(60_000);
  expect((await PDFDocument.load(file.content)).getPage(0).getSize()).toEqual({ width, height });
});

test('a stale result is refused', async () => {
  await expect(
    createCalculationPdf({ ...buildSquareTraverse('100.02'), status: 'stale' }, REQUEST),
  ).rejects.toThrow('stale');
});

test('a report can be cancelled', async () => {
  const jobOptions = { signal: AbortSignal.abort() };
  await expect(createProjectPdf(NO_CONTENTS, { ...REQUEST, jobOptions })).rejects.toThrow(
    JobCancelledError,
  );
});

test('print scales are those of a scale rule', () => {
  // At 1:500 a metre is 2 mm, or 5.669 pt. At 1 in = 40 ft, 12.192 m is 72 pt.
  expect(choosePrintScale(6, 'm')).toEqual({
    label: '1:500',
    pointsPerMetre: expect.closeTo(5.6693, 4),
  });
  expect(choosePrintScale(6, 'ft')).toEqual({
    label: '1 in = 40 ft',
    pointsPerMetre: expect.closeTo(72 / 12.192, 6),
  });
});

describeWithPoppler('as Poppler reads it', () => {
  test('a sketch counts the labels that it omits', async () => {
    const calculation = buildSquareTraverse('100.02');
    const readText = async () => readPages(await createCalculationPdf(calculation, REQUEST)).join();
    expect(await readText()).not.toContain('no room');
    const [sketch] = calculation.result.report.sketches;
    const marker = sketch.shapes.find(({ type, label }) => type === 'marker' && label);
    sketch.shapes = Array.from({ length: 60 }, (_, index) => ({ ...marker, label: `ZQ${index}` }));
    const text = await readText();
    expect(text).toContain(`${60 - text.match(/ZQ\d+/g).length} labels have no room`);
  });

  test.each([
    ['100.02', /PASS Closure: 1:20001/],
    ['101', /FAIL Closure: 1:401/],
  ])(
    'a traverse that ends with %s shows its typed inputs and its verdict',
    async (lastDistance, expectedVerdict) => {
      const text = readPages(
        await createCalculationPdf(buildSquareTraverse(lastDistance), REQUEST),
      ).join('');
      expect(text).toMatch(expectedVerdict);
      for (const expectedText of [
        'Road A',
        'Coordinate system',
        'Metres',
        `1 90°00'00" 100`,
        '3 270.0000 100',
        'Bowditch',
        'Scale 1:',
      ]) {
        expect(text).toContain(expectedText);
      }
    },
  );

  test('a long, wide table keeps every cell, with its header and signatures on every page', async () => {
    const columns = Array.from({ length: 15 }, (_, index) => ({
      key: `c${index}`,
      label: `Column${index}`,
      kind: 'length',
    }));
    const rows = Array.from({ length: 70 }, (_, rowIndex) =>
      columns.map((_column, index) => 6_250_000 + rowIndex * 100 + index),
    );
    const calculation = buildSquareTraverse('100');
    calculation.result.report = buildReport({
      tables: [{ key: 'wide', title: 'Wide', columns, rows }],
    });
    const file = await createCalculationPdf(calculation, REQUEST);
    const pages = readPages(file);
    const words = new Set(pages.join('').split(/\s+/));
    expect(rows.flat().filter((value) => !words.has(`${value}.000`))).toEqual([]);
    expect(findMisplacedWords(file)).toEqual([]);
    pages.forEach((page, index) => {
      expect(page).toMatch(/Column0[^]*Computed by[^]*Checked by/);
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    });
  });

  test('a character that the font lacks is printed as an equivalent or its number', async () => {
    const notes = [buildNote(project.id, { body: 'Δ Ø300 Мария 5′6″ 한 (a\\b)' })];
    const [page] = readPages(await createProjectPdf({ ...NO_CONTENTS, notes }, REQUEST));
    expect(page).toContain(`Δ Ø300 Мария 5'6" [U+D55C] (a\\b)`);
    expect(page).toContain('printed as its Unicode number');
  });

  test('Chinese, Devanagari and Thai are printed, and only the fonts in use are read', async () => {
    const words = ['测点', '圍牆', 'किलोमीटर', 'หมุดที่ดิน'];
    const notes = [buildNote(project.id, { body: words.join(' ') })];
    const readAsset = jest.fn(REQUEST.readAsset);
    const [page] = readPages(
      await createProjectPdf({ ...NO_CONTENTS, notes }, { ...REQUEST, readAsset }),
    );
    expect(words.filter((word) => !page.includes(word))).toEqual([]);
    expect(readAsset.mock.calls.map(([path]) => /(\w+)_\d+\w+\.ttf$/.exec(path)[1])).toEqual([
      'FiraSans',
      'FiraSans',
      'NotoSansSC',
      'NotoSansDevanagari',
      'NotoSansThai',
    ]);
  });

  test('Arabic runs from right to left, and its numbers from left to right', async () => {
    const notes = [buildNote(project.id, { body: 'الطول 123.45 والعرض 67.8 متر' })];
    const [words] = readWords(await createProjectPdf({ ...NO_CONTENTS, notes }, REQUEST));
    const findWord = (expectedText) => words.find(({ text }) => text === expectedText);
    expect(findWord('123.45').left).toBeGreaterThan(findWord('67.8').right);
    expect(words.filter(({ text }) => text.includes('[U+'))).toEqual([]);
  });

  test('the longest names and codes wrap inside the margins', async () => {
    const points = [buildPoint(project.id, 'W'.repeat(80), { code: '測'.repeat(500) })];
    const request = { ...REQUEST, project: { ...project, name: '測'.repeat(80) } };
    expect(findMisplacedWords(await createProjectPdf({ ...NO_CONTENTS, points }, request))).toEqual(
      [],
    );
  });

  test('a project report has a sheet for every calculator and lists a draft without printing it', async () => {
    const contents = buildExampleProject();
    const file = await createProjectPdf(contents, { ...REQUEST, project: contents.project });
    const text = readPages(file).join('');
    for (const { type } of contents.calculations)
      expect(text).toContain(`Computation sheet: ${formatLabel(findCalculator(type).label)}`);
    expect(text).toContain('Draft: not printed');
    expect(text).not.toMatch(/NaN|undefined|\[object/);
    expect(
      readWords(file)
        .flat()
        .filter(({ left, right }) => left < 55 || right > 556),
    ).toEqual([]);
  }, 60_000);
});
