import { readStaleness } from '@/application/dependencies/readDependencies';

import { expectPosition, openRawProject } from '../../support/rawFiles/rawProject';
import { EXPECTED_SHOT, RAW_SAMPLES, SQUARE_TRAVERSE } from '../../support/rawFiles/rawSamples';
import { buildPoint } from '../../support/records';

const { RW5 } = RAW_SAMPLES;

function formatGsiWord(prefix, value) {
  return `${prefix}+${String(value).padStart(8, '0')}`;
}

/** A level sight due north. `position` is what the instrument computed. */
function formatGsiShot(name, distance, position = []) {
  const coordinates = position.map((value, index) =>
    formatGsiWord(`${81 + index}..00`, Math.round(value * 1000)),
  );
  return `${[formatGsiWord('110001', name), '21.324+00000000 22.324+09000000', formatGsiWord('31..00', distance * 1000), ...coordinates].join(' ')}\n`;
}

describe('importing again', () => {
  test.each([...Object.entries(RAW_SAMPLES), ['a traverse', SQUARE_TRAVERSE]])(
    'adds nothing of %s',
    async (_format, text) => {
      const { store, importFile, planFile } = await openRawProject();
      await importFile(text);
      expect((await readStaleness(store, 'site')).pointIds.size).toBe(0);
      expect(await planFile(text)).toMatchObject({ book: [], points: [], missingStations: [] });
    },
  );

  test('adds only the shots by which a job has grown, on the station as it is now', async () => {
    const { store, importFile, planFile, findPoint } = await openRawProject();
    await importFile(RW5);
    await store.write('site', {
      points: { put: [{ ...(await findPoint('S1')), name: 'Renamed', z: 60 }] },
    });
    const grownText = `${RW5}SS,OPS1,FP102,AR10.0000,ZE90.0000,SD30.000`;
    const { points } = await importFile(grownText);
    expect(points.map(({ name }) => name)).toEqual(['102']);
    expectPosition(points[0], { e: 1030, n: 2000, z: 59.7 });
    expect((await planFile(grownText)).book).toEqual([]);
  });

  test.each([
    [0, 0],
    [0.1, 1],
  ])(
    'stands a new setup on a shot that was renamed and moved by %d m',
    async (shift, conflictCount) => {
      const { store, importFile, planFile, findPoint } = await openRawProject();
      const text = `${RW5}SS,OPS1,FPT,AR10.0000,ZE90.0000,SD30.000\n`;
      await importFile(text);
      const station = { ...(await findPoint('T')), name: 'STN5', e: 1030 + shift };
      await store.write('site', {
        points: { put: [station, { ...(await findPoint('B1')), name: 'RO' }] },
      });
      const { points, book, conflicts } = await planFile(
        `${text}OC,OPT,N 2000.000,E 1030.000,EL49.700\nBK,OPT,BPS1,BS,BC0\nSS,OPT,FP102,AR180,ZE90,SD5`,
        { controlAction: 'useProject' },
      );
      expect(conflicts.differences).toHaveLength(conflictCount);
      expect(book[0].setup.stationPointId).toBe(station.id);
      expect(points.map(({ name }) => name)).toEqual(['102']);
      expectPosition(points[0], { e: 1035 + shift, n: 2000, z: 49.4 });
    },
  );

  test('keeps a later survey that repeats one reading', async () => {
    const { importFile, planFile } = await openRawProject();
    const buildSurvey = (distance) =>
      `${RW5}${[1, 2].map((name) => `SS,OPS1,FP${name},AR${name},ZE90,SD${distance}\n`).join('')}`;
    await importFile(buildSurvey(30));
    expect((await planFile(buildSurvey(30.002))).book[0].pointings.map(({ name }) => name)).toEqual(
      ['B1', '101', '1', '2'],
    );
  });
});

test('a code joins the point of its own file when that point gets a suffix', async () => {
  const { importFile, findPoint } = await openRawProject();
  await importFile(RW5);
  await importFile(`${RW5.replace('SD20', 'SD40')}SS,OPS1,FP102,AR10,ZE90,SD30,--FENCE JPN101`);
  expect((await findPoint('102')).code).toBe('FENCE JPN101_2');
});

test('undo removes the setups, pointings and points', async () => {
  const { store, planFile } = await openRawProject();
  await store.write('site', await store.write('site', (await planFile(SQUARE_TRAVERSE)).changes));
  expect([
    (await store.getPoints('site')).all,
    await store.listRecords('site', 'setups'),
    await store.listRecords('site', 'pointings'),
  ]).toEqual([[], [], []]);
});

describe('a station without coordinates', () => {
  const text = formatGsiShot('1', 10);

  test('is asked for, and takes the typed position and bearing', async () => {
    const { planFile } = await openRawProject();
    const [{ key, answer }] = (await planFile(text)).missingStations;
    expect(answer).toBeUndefined();
    const station = {
      name: 'CP1',
      position: { e: 500, n: 600, z: 7 },
      instrumentHeight: 1.6,
      bearing: 90,
    };
    const { points } = await planFile(text, { stations: { [key]: station } });
    expect(points.map(({ name }) => name)).toEqual(['CP1', '1']);
    expectPosition(points[1], { e: 510, n: 600, z: 8.6 });
  });

  test("keeps the file's name for later backsights when it is given another", async () => {
    const position = { e: 500, n: 600, z: 7 };
    const { planFile } = await openRawProject({ points: [buildPoint('site', 'CP1', position)] });
    const traverse =
      'MO,AD0,UN1\nSS,OPA,FPB,AR10,ZE90,SD10\nSS,OPB,FPA,AR30,ZE90,SD10\nSS,OPB,FPC,AR120,ZE90,SD5';
    const [{ key }] = (await planFile(traverse)).missingStations;
    const { points, warnings } = await planFile(traverse, {
      stations: { [key]: { name: 'CP1', position, instrumentHeight: 0, bearing: 90 } },
    });
    expect([points.map(({ name }) => name), warnings]).toEqual([['B', 'C'], []]);
    expectPosition(points[1], { e: 510, n: 605, z: 7 });
  });

  test('is a free station when it sights two known points', async () => {
    const { planFile } = await openRawProject();
    const { points, missingStations } = await planFile(
      `${RW5}OC,OPF\nLS,HI1.5,HR1.5\nSS,OPF,FPS1,AR0,ZE90,SD75\nSS,OPF,FPB1,AR53.07484,ZE90,SD125`,
    );
    expect(missingStations).toEqual([]);
    expectPosition(points.at(-1), { e: 1000, n: 1925, z: 50 });
  });

  test('is asked for when its record is damaged, so that its shots do not join the previous setup', async () => {
    const { planFile } = await openRawProject();
    const { missingStations } = await planFile(
      `${RAW_SAMPLES['GSI-8']}110003+000000S2 84..10+010x0000 85..10+02000000\n${text}`,
    );
    expect(missingStations.map(({ name }) => name)).toEqual(['S2']);
  });
});

test("shots that miss the instrument's coordinates are reported, and their setup can be recovered", async () => {
  const { planFile } = await openRawProject();
  const formatShots = (distances, easting) =>
    distances
      .map((distance) => formatGsiShot(distance, distance, [easting, 2000 + distance, 49.7]))
      .join('');
  const text =
    RAW_SAMPLES['GSI-8'] + formatShots([1, 2, 3], 1000) + formatShots([4, 5, 6], 1000.38);
  const { comparison, recoverableSetups } = await planFile(text);
  expect(comparison.summarizeDifferences()).toMatchObject({
    names: '4, 5, 6',
    lineNumber: '6',
    plan: { value: expect.closeTo(0.38, 3) },
  });
  expect(recoverableSetups).toHaveLength(1);
  const recoveredPlan = await planFile(text, { shouldRecoverSetups: true });
  expect(recoveredPlan.comparison).toMatchObject({ count: 6, differences: [] });
  expectPosition(recoveredPlan.points.at(-1), { e: 1000.38, n: 2006, z: 49.7 });
});

test.each([
  ['useProject', ['B1', '101'], 10],
  ['keepBoth', ['B1', 'S1_2', '101'], 0],
])(
  'control that differs from the project: %s',
  async (controlAction, expectedNames, heightChange) => {
    const { planFile } = await openRawProject({
      points: [buildPoint('site', 'S1', { e: 1000, n: 2000, z: 60 })],
    });
    const { points, conflicts } = await planFile(RW5, { controlAction });
    expect(conflicts.differences).toMatchObject([{ name: 'S1', height: 10 }]);
    expect(points.map(({ name }) => name)).toEqual(expectedNames);
    expectPosition(points.at(-1), { ...EXPECTED_SHOT, z: EXPECTED_SHOT.z + heightChange });
  },
);

test('a station name that is used again 0.1 m away is another point', async () => {
  const { planFile } = await openRawProject();
  const text = RAW_SAMPLES['GSI-8'];
  const { points } = await planFile(
    text + text.replace('01000000', '01000100').replace('00000101', '00000102'),
  );
  expect(points.map(({ name }) => name)).toEqual(['S1', '101', 'S1_2', '102']);
  expectPosition(points[3], { ...EXPECTED_SHOT, e: EXPECTED_SHOT.e + 0.1 });
});

test.each([
  ['instrument height', 'LS,HI1.600\nSS,OPS1,FP102,AR100.3000,ZE60,SD20', 0.1],
  [
    'circle setting',
    'BD,OPS1,FPB1,AR10,ZE90,SD100\nBD,OPS1,FPB1,AR100,ZE90,SD100\nSS,OPS1,FP102,AR190.3000,ZE60,SD20',
    0,
  ],
])('a new %s applies only to later shots', async (_name, lines, heightChange) => {
  const { points } = await (await openRawProject()).planFile(RW5 + lines);
  expectPosition(points.at(-2), EXPECTED_SHOT);
  expectPosition(points.at(-1), { ...EXPECTED_SHOT, z: EXPECTED_SHOT.z + heightChange });
});

test.each([
  [false, EXPECTED_SHOT],
  [true, { e: 1017.3198, n: 1999.8489, z: 59.7 }],
])(
  'a Nikon backsight reading that disagrees with its station record warns; by the reading: %s',
  async (isOrientedByReading, expected) => {
    const text = RAW_SAMPLES['Nikon RAW'].replace(
      'SS,',
      'F1,B1,1.500,,90.0000,0.0000,08:59:00\nSS,',
    );
    const { points, warnings } = await (
      await openRawProject()
    ).planFile(text, { isOrientedByReading });
    expect(warnings.map(({ code }) => code)).toEqual(['circleConflict']);
    expectPosition(points.at(-1), expected);
  },
);

describe('a GSI level run', () => {
  const formatReading = (name, wordIndex, reading) =>
    `${formatGsiWord('110001', name)} 32...8+02000000 ${formatGsiWord(`${wordIndex}.08`, reading)}`;
  const formatHeight = (name, height) =>
    `${formatGsiWord('110001', name)} ${formatGsiWord('83..08', height)}`;
  const formatSetup = (from, to, backsight, foresight) => [
    formatReading(from, 331, backsight - 2),
    formatReading(to, 332, foresight),
    formatReading(to, 336, foresight),
    formatReading(from, 335, backsight + 2),
  ];
  const buildRun = (...lines) =>
    ['410001+?......2', formatHeight('BM', 1_000_000), ...lines.flat()].join('\n');
  const getHeadline = ({ levelBooks }) => levelBooks[0].result.report.headline[0];

  test('becomes a closed level book of mean readings, once', async () => {
    const { importFile, planFile } = await openRawProject();
    const text = buildRun(
      formatSetup('BM', 'CP', 150_000, 100_000),
      formatHeight('CP', 1_050_000),
      formatSetup('CP', 'BM', 120_000, 169_900),
    );
    const plan = await importFile(text);
    expect(plan.warnings).toEqual([]);
    expect(getHeadline(plan)).toMatchObject({ key: 'misclosure', value: expect.closeTo(0.001, 7) });
    expect((await planFile(text)).levelBooks).toEqual([]);
  });

  test("warns when the readings do not give the level's own height", async () => {
    const plan = await (
      await openRawProject()
    ).planFile(buildRun(formatSetup('BM', 'CP', 150_000, 100_000), formatHeight('CP', 1_116_400)));
    expect(plan.warnings.map(({ code }) => code)).toEqual(['levelMismatch']);
  });

  test("continues from the level's own height after a missing setup", async () => {
    const text = buildRun(
      formatSetup('BM', 'CP', 150_000, 100_000),
      formatHeight('CP', 1_050_000),
      formatSetup('CP', 'M', 100_000, 120_000),
      formatHeight('M', 900_000),
    );
    const { levelBooks, warnings } = await (await openRawProject()).planFile(text);
    expect(warnings.map(({ code }) => code)).toEqual(['brokenLevelRun']);
    expect(levelBooks.map(({ result }) => result.report.headline[0].value)).toEqual(
      [10.5, 9].map((level) => expect.closeTo(level, 6)),
    );
  });

  test('of 600 setups fits one level book', async () => {
    const setups = Array.from({ length: 600 }, (_, index) =>
      formatSetup(index || 'BM', index + 1, 150_000, 149_000),
    );
    expect(
      getHeadline(await (await openRawProject()).planFile(buildRun(...setups))).value,
    ).toBeCloseTo(16, 6);
  });
});
