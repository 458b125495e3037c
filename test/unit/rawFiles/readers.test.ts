import { readContents } from '../../support/importFile';
import { expectPosition, openRawProject } from '../../support/rawFiles/rawProject';
import { EXPECTED_SHOT, formatM5Line, RAW_SAMPLES } from '../../support/rawFiles/rawSamples';
import { buildPoint } from '../../support/records';
import { formatText } from '../../support/traverses/reports';

const CONTROL = [
  buildPoint('site', 'S1', { e: 1000, n: 2000, z: 50 }),
  buildPoint('site', 'B1', { e: 1100, n: 2000, z: 50 }),
];

async function reduceShot(text, readOptions) {
  const project = await openRawProject({ points: text.includes("_'S1") ? CONTROL : [] });
  const plan = await project.planFile(text, { readOptions });
  return { ...plan, shot: plan.points.find(({ name }) => name === '101') };
}

describe.each(Object.entries(RAW_SAMPLES))('%s', (format, text) => {
  test('reduces to the expected point', async () => {
    const { shot, missingStations, unreadItems, warnings } = await reduceShot(text);
    expectPosition(shot, EXPECTED_SHOT);
    expect([shot.code, missingStations, unreadItems, warnings]).toEqual(['EP', [], [], []]);
  });

  test('reads alike with any line ending, a byte order mark and an end-of-file mark', () => {
    const { setups } = readContents(text).survey;
    const variants = ['\n', '\r', '\r\r\r\n'].map(
      (ending) => `\ufeff${text.replaceAll('\r\n', ending)}\x1a`,
    );
    for (const variant of format === 'JobXML' ? [`\ufeff${text}`] : variants)
      expect(readContents(variant).survey.setups).toEqual(setups);
  });
});

test('GTS-6 serial blocks are joined before they are read', async () => {
  const blocks = RAW_SAMPLES['GTS-6']
    .match(/.{1,128}/g)
    .map((block, index) => `\x02${block.padEnd(128)}${index}000\x03\r\n`);
  const { shot, unreadItems } = await reduceShot(`${blocks.join('')}\x04`);
  expectPosition(shot, EXPECTED_SHOT);
  expect(unreadItems).toEqual([]);
});

test.each([
  ['an angle left', 'AR100.3000', 'AL259.3000'],
  ['a vertical angle', 'ZE60.0000', 'VA30.0000'],
  ['a horizontal distance and a change of elevation', 'ZE60.0000,SD20.000', 'HD17.32051,CE9.7'],
  ['a mode record that is commented out', 'MO,', '--MO,'],
  ['face right', 'AR100.3000,ZE60.0000', 'AR280.3000,ZE300.0000'],
])('RW5 with %s', async (_name, original, replacement) => {
  expectPosition(
    (await reduceShot(RAW_SAMPLES.RW5.replace(original, replacement))).shot,
    EXPECTED_SHOT,
  );
});

test('an M5 offset names the side on which the prism stands', async () => {
  const lines = RAW_SAMPLES.M5.replace('180.3000', '180.0000').split('\r\n');
  lines.splice(6, 0, formatM5Line(['101', 'EP'], 'Tr 0.300 m'));
  // Facing south, a prism on the right is west of the point.
  expectPosition((await reduceShot(lines.join('\n'))).shot, { e: 1000.3, n: 1982.6795, z: 59.7 });
});

test('a Nikon angle just below the horizontal keeps its sign', () => {
  const { survey } = readContents(RAW_SAMPLES['Nikon RAW'].replace('30.0000,09:00:00', '-0.3000'));
  expect(survey.setups[0].pointings[0]).toMatchObject({ zenith: 90.5, code: 'EP' });
});

test('units that the file omits are asked for', async () => {
  const text = RAW_SAMPLES.RW5.replace(/MO,.*/, '');
  expect(readContents(text).instrumentQuestions).toEqual(['lengthUnit', 'angleUnit']);
  const { shot } = await reduceShot(text, { lengthUnit: 'ft', angleUnit: 'dms' });
  expectPosition(shot, { e: 304.7539, n: 604.3209, z: 18.1966 });
  expect(readContents(RAW_SAMPLES['GTS-7'].replace('M,D', 'F,D')).instrumentQuestions).toEqual([
    'footUnit',
  ]);
});

test.each([
  ['next', [null, 'TREE 0.3']],
  ['previous', ['TREE 0.3', null]],
  ['none', [null, null]],
])('a GSI code block goes to the %s shot', (codeBlockTarget, expectedCodes) => {
  const shot = '110001+00000001 21.324+18030000 22.324+06000000 31..00+00020000';
  const { survey, instrumentQuestions } = readContents(
    [shot, '410002+0000TREE 42....+000000.3', shot].join('\n'),
    { codeBlockTarget },
  );
  expect(instrumentQuestions).toEqual(['codeBlockTarget']);
  expect(survey.setups[0].pointings.map(({ code }) => code)).toEqual(expectedCodes);
});

test('invalid and unknown records are listed by line, and the rest is read', async () => {
  const invalidLines = [
    'SS,OPS1,FP7,AR10.6100,ZE90,SD5',
    'SS,OPS1,FP8,AR10,ZE90,SD5m',
    'SS,OPS1,FP9,AR10,SD5',
    'ZZ,1',
  ];
  const { shot, unreadItems } = await reduceShot(
    `Connected\n${RAW_SAMPLES.RW5}${invalidLines.join('\n')}`,
  );
  expectPosition(shot, EXPECTED_SHOT);
  expect(unreadItems.map(({ lineNumber, reason }) => [lineNumber, formatText(reason)])).toEqual([
    [1, 'The app does not use this kind of record'],
    [9, '"10.6100" is not a valid angle'],
    [10, '"5m" is not a number'],
    [11, 'A value is missing'],
    [12, 'The app does not use this kind of record'],
  ]);
});

test('a file with coordinates alone is a list of points in its own unit', () => {
  const { survey, points, metresPerUnit } = readContents(
    'MO,AD0,UN0\nSP,PN1,N 200,E 100,EL10,--IP, found',
  );
  expect([survey, metresPerUnit]).toEqual([undefined, 0.3048]);
  expect(points).toMatchObject([{ name: '1', code: 'IP, found', e: 100, n: 200, height: 10 }]);
});
