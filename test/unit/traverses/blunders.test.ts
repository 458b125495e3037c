import { angleTraverseCalculator } from '@/calculators/traverses/angleTraverse/angleTraverseCalculator';
import { deedCalculator } from '@/calculators/traverses/deed/deedCalculator';
import { traverseCalculator } from '@/calculators/traverses/traverse/traverseCalculator';

import { createRandom } from '../../support/random';
import {
  addNoise,
  bookAngleLoop,
  formatLegs,
  generateLoop,
  packDegrees,
} from '../../support/traverses/generators';
import { computeReport, formatText } from '../../support/traverses/reports';

const START = { e: '1000', n: '1000' };
const LOOP = [
  { bearing: '63.2606', distance: '134.164' },
  { bearing: '118.1803', distance: '147.648' },
  { bearing: '201.4805', distance: '161.555' },
  { bearing: '277.0730', distance: '161.245' },
  { bearing: '347.5419', distance: '143.178' },
];

const replaceCells = (rows, rowIndex, cells) =>
  rows.map((row, index) => (index === rowIndex ? { ...row, ...cells } : row));
const findSuggestions = (legs, options) =>
  computeReport(traverseCalculator, { start: START, legs }, options).suggestions;

function listDigitIndices(text) {
  return [...text].flatMap((character, index) => (character === '.' ? [] : [index]));
}

function changeDigit(random, text) {
  const characters = [...text];
  const indices = listDigitIndices(text);
  characters[indices[random.nextInteger(0, indices.length - 1)]] = random.nextInteger(0, 9);
  return characters.join('');
}

function transposeDigits(random, text) {
  const characters = [...text];
  const indices = listDigitIndices(text);
  const [first, second] = indices.slice(random.nextInteger(0, indices.length - 2));
  [characters[first], characters[second]] = [text[second], text[first]];
  return characters.join('');
}

function isValidAngle(text) {
  return Number(text) < 360 && /^\d+\.[0-5]\d[0-5]/.test(text);
}

describe('bearing traverse', () => {
  test.each([
    [1, { distance: '174.648' }, '147.648', 'Two digits transposed'],
    [2, { distance: '161.955' }, '161.555', 'One wrong digit'],
    [2, { bearing: '21.4805' }, '201.4805', 'Bearing reversed'],
    [1, { bearing: '18.1803' }, '118.1803', 'One wrong digit'],
    [0, { distance: '13.4164' }, '134.164', 'Decimal point misplaced'],
    [0, { distance: '134164' }, '134.164', 'Decimal point misplaced'],
    [1, { bearing: `S61°41'57"W` }, 'S61.4157E', 'Wrong quadrant'],
    [0, { bearing: '63.4350' }, '63.2606', 'Decimal degrees entered as'],
    [4, { distance: '469.744' }, '469.744 ft', 'Feet entered as metres'],
  ])('leg index %i typed as %j is corrected to %s', (rowIndex, cells, text, cause) => {
    const [suggestion] = findSuggestions(replaceCells(LOOP, rowIndex, cells));
    expect(suggestion.edits).toEqual([
      { type: 'setText', path: ['legs', rowIndex, Object.keys(cells)[0]], text },
    ]);
    expect(suggestion.detail).toContain(cause);
  });

  test('the edit addresses the row on screen when blank rows precede it', () => {
    const [suggestion] = findSuggestions([{}, ...replaceCells(LOOP, 1, { distance: '174.648' })]);
    expect(suggestion.edits[0].path).toEqual(['legs', 2, 'distance']);
  });

  test('parallel legs are reported as ambiguous', () => {
    const legs = [
      ['0', '154'],
      ['90', '80'],
      ['180', '145'],
      ['270', '80'],
    ].map(([bearing, distance]) => ({ bearing, distance }));
    const suggestions = findSuggestions(legs);
    expect(suggestions.map(({ edits }) => edits[0].path[1]).sort()).toEqual([0, 2]);
    expect(suggestions[0].detail).toMatch(/ambiguous: leg [13] is parallel/);
  });

  test('an error of no known kind names the leg and offers no edit for it', () => {
    const [suggestion] = findSuggestions(replaceCells(LOOP, 2, { distance: '175.912' }));
    expect(suggestion).toMatchObject({
      title: 'Leg 3 distance is the most likely error',
      edits: [],
    });
  });

  test('an omitted leg is given', () => {
    const [{ title, edits }] = findSuggestions(LOOP.slice(0, -1));
    expect(title).toMatch(/^A leg may be missing: 347°54'(19|20)", 143\.17\d m$/);
    expect(edits[0]).toMatchObject({ type: 'insertRow', tableKey: 'legs', rowIndex: 4 });
  });

  test('the right leg comes first for 95% of 1,000 seeded traverses', () => {
    const random = createRandom(5);
    const changeEitherCell = (changeText) => (_, texts) => {
      const key = random.nextUniform() < 0.5 ? 'bearing' : 'distance';
      return { [key]: changeText(texts[key]) };
    };
    const errorKinds = [
      changeEitherCell((text) => transposeDigits(random, text)),
      changeEitherCell((text) => changeDigit(random, text)),
      changeEitherCell((text) =>
        (Number(text) * (random.nextUniform() < 0.5 ? 10 : 0.1)).toFixed(5),
      ),
      ({ bearing }) => ({ bearing: packDegrees(bearing + 180) }),
      ({ bearing }) => ({ bearing: packDegrees(180 * random.nextInteger(1, 2) - bearing) }),
      ({ bearing }) => ({ bearing: bearing.toFixed(4) }),
      ({ distance }) => ({ distance: (distance / 0.3048).toFixed(3) }),
      // Only a curve has an arc to enter for its chord, so this kind runs in the deed check.
      ({ distance }, { bearing }) => {
        const radius = Math.ceil(distance * random.nextUniform(0.7, 3));
        const arc = 2 * radius * Math.asin(distance / 2 / radius);
        return {
          type: 'right',
          elements: 'all',
          radius: String(radius),
          chordBearing: bearing,
          chord: arc.toFixed(3),
        };
      },
    ];
    let failedCount = 0;
    let foundCount = 0;
    for (let runIndex = 0; runIndex < 1000;) {
      const legs = addNoise(random, generateLoop(random, random.nextInteger(4, 20)));
      const texts = formatLegs(legs);
      const legIndex = random.nextInteger(0, legs.length - 1);
      const rows = replaceCells(
        texts,
        legIndex,
        errorKinds[runIndex % errorKinds.length](legs[legIndex], texts[legIndex]),
      );
      const row = rows[legIndex];
      if (!isValidAngle(row.bearing) || JSON.stringify(row) === JSON.stringify(texts[legIndex]))
        continue;
      runIndex++;
      const { checks, suggestions } = row.type
        ? computeReport(deedCalculator, { calls: rows })
        : computeReport(traverseCalculator, { start: START, legs: rows });
      if (checks.closure.isPassed) {
        expect(suggestions).toEqual([]);
        continue;
      }
      failedCount++;
      if (suggestions[0].edits[0]?.path?.[1] === legIndex) foundCount++;
    }
    expect(failedCount).toBeGreaterThan(700);
    expect(foundCount / failedCount).toBeGreaterThanOrEqual(0.95);
  });
});

describe('angle traverse', () => {
  /** The legs of `LOOP` on two faces, from a backsight due north. */
  const BOOKING = {
    start: START,
    orientation: 'bearing',
    backsightBearing: '0',
    hasTwoFaces: true,
    hasSlopeDistances: true,
    setups: [
      ['63.2604', '243.2608', '85', '275', '134.676'],
      ['234.5155', '54.5159', '90', '270', '147.648'],
      ['263.3000', '83.3004', '90', '270', '161.555'],
      ['255.1923', '75.1927', '90', '270', '161.245'],
      ['250.4647', '70.4651', '90', '270', '143.178'],
      ['192.0539', '12.0543', '', '', ''],
    ].map(([angle, angleRight, zenith, zenithRight, distance]) => ({
      angle,
      angleRight,
      zenith,
      zenithRight,
      distance,
    })),
  };
  const computeChanged = (rowIndex, cells) =>
    computeReport(angleTraverseCalculator, {
      ...BOOKING,
      setups: replaceCells(BOOKING.setups, rowIndex, cells),
    });

  test('a transposed distance is proposed', () => {
    expect(computeChanged(0, {}).suggestions).toEqual([]);
    const { values, suggestions } = computeChanged(1, { distance: '174.648' });
    expect(values.misclosure).toBeCloseTo(27, 2);
    expect(suggestions).toMatchObject([
      {
        title: 'Leg 2 distance: 147.648 m instead of 174.648 m',
        edits: [{ path: ['setups', 1, 'distance'], text: '147.648' }],
      },
    ]);
  });

  test.each([
    [2, { angleRight: '38.3004' }, '83.3004'],
    [3, { angle: '155.1923' }, '255.1923'],
    [5, { angle: '192.5039' }, '192.0539'],
    [0, { zenith: '58' }, '85'],
  ])('setup index %i typed as %j is corrected from its other face', (rowIndex, cells, text) => {
    expect(computeChanged(rowIndex, cells).suggestions[0].edits).toEqual([
      { type: 'setText', path: ['setups', rowIndex, Object.keys(cells)[0]], text },
    ]);
  });

  test.each([
    [0, 63.2606, 134.164],
    [2, 263.3002, 161.555],
    [4, 250.4649, 143.178],
  ])('omitted setup index %i is given with its angle and distance', (rowIndex, angle, distance) => {
    const setups = BOOKING.setups.filter((_, index) => index !== rowIndex);
    const [{ edits }] = computeReport(angleTraverseCalculator, { ...BOOKING, setups }).suggestions;
    expect(edits).toMatchObject([{ type: 'insertRow', rowIndex, cells: { angle: String(angle) } }]);
    expect(Number(edits[0].cells.distance)).toBeCloseTo(distance, 2);
    setups.splice(rowIndex, 0, edits[0].cells);
    expect(computeReport(angleTraverseCalculator, { ...BOOKING, setups }).suggestions).toEqual([]);
  });

  test('a loop that stops one leg short is given its last leg', () => {
    const setups = BOOKING.setups.slice(0, 4);
    const [{ title, detail }] = computeReport(angleTraverseCalculator, {
      ...BOOKING,
      setups,
    }).suggestions;
    expect(title).toMatch(/^A leg may be missing: 347°54'(19|20)", 143\.17\d m$/);
    expect(detail).toMatch(/setup 5, with an angle of 250°46'(49|50)"/);
  });

  test('a wrong target on both faces names the station', () => {
    const { suggestions } = computeChanged(3, { angle: '258.4410', angleRight: '78.4414' });
    expect(suggestions).toMatchObject([
      { title: 'Setup 4 angle is the most likely error', edits: [] },
    ]);
  });

  test('seeded angle errors are found, and each proposal states the closure that it gives', () => {
    const random = createRandom(6);
    let failedCount = 0;
    let foundCount = 0;
    while (failedCount < 100) {
      const texts = bookAngleLoop(random, generateLoop(random, random.nextInteger(4, 12)));
      const rowIndex = random.nextInteger(0, texts.setups.length - 1);
      const angle = (failedCount % 2 === 0 ? changeDigit : transposeDigits)(
        random,
        texts.setups[rowIndex].angle,
      );
      if (!isValidAngle(angle)) continue;
      const setups = replaceCells(texts.setups, rowIndex, { angle });
      const [suggestion] = computeReport(angleTraverseCalculator, { ...texts, setups }).report
        .suggestions;
      if (!suggestion) continue;
      failedCount++;
      const [{ path, text }] = suggestion.edits;
      if (path[1] === rowIndex) foundCount++;
      const correctedResult = computeReport(angleTraverseCalculator, {
        ...texts,
        setups: replaceCells(setups, path[1], { [path[2]]: text }),
      });
      expect(correctedResult.suggestions).toEqual([]);
      const [, misclosure = 0] =
        /\(([\d.]+) m\)/.exec(formatText(suggestion.detail, { decimals: 6 })) ?? [];
      expect(Number(misclosure)).toBeCloseTo(correctedResult.values.misclosure, 3);
    }
    expect(foundCount).toBeGreaterThanOrEqual(95);
  });
});

describe('deed', () => {
  const CALLS = [
    { bearing: 'N0E', distance: '150' },
    { type: 'right', radius: '50', arc: '78.54' },
    { bearing: 'N90E', distance: '100' },
    { bearing: 'S0E', distance: '200' },
    { bearing: 'S90W', distance: '150' },
  ];

  test.each([
    [1, { arc: '70.711' }, 'Call 2 arc: 78.540 ft instead of 70.711 ft'],
    [
      1,
      { arc: '', elements: 'all', chord: '78.54' },
      'Call 2 chord: 70.711 ft instead of 78.540 ft',
    ],
    [1, { type: 'left' }, 'Call 2: curve right instead of left'],
    [1, { radius: '500' }, 'Call 2 radius: 50.000 ft instead of 500.000 ft'],
    [0, { bearing: 'S0E' }, `Call 1 bearing: 0°00'00" instead of 180°00'00"`],
  ])('call index %i typed as %j', (rowIndex, cells, expectedTitle) => {
    const { suggestions } = computeReport(
      deedCalculator,
      { calls: replaceCells(CALLS, rowIndex, cells) },
      { format: { lengthUnit: 'ft' } },
    );
    expect(suggestions[0].title).toBe(expectedTitle);
  });
});
