import fc from 'fast-check';

import { createProseRows } from '@/calculators/core/draft';
import { deedCalculator } from '@/calculators/traverses/deed/deedCalculator';
import { readDescription } from '@/calculators/traverses/deed/prose/readDescription';

import { runCase } from '../../reference/runners/deed-text';
import { computeErrors, computeReport } from '../../support/traverses/reports';

const format = { angleFormat: 'quadrant', lengthUnit: 'ft', decimalSeparator: '.' };

const listStatuses = (text) =>
  readDescription(text, format)
    .map(({ status }) => status)
    .join(' ');
const listHighlights = (source) =>
  readDescription(source, format).map(({ text, highlights }) =>
    highlights.map(({ start, end, isUsed }) => `${isUsed ? '' : '!'}${text.slice(start, end)}`),
  );
const readCalls = (text) => runCase({ input: { text }, unit: 'ft' });
const createOptions = (text) => ({
  format,
  values: {
    calls: {
      type: 'table',
      rows: createProseRows(deedCalculator.fields.calls, readDescription(text, format)),
    },
  },
});

test('the words that were used are highlighted, also in the call that introduces a curve', () => {
  expect(
    listHighlights(`Thence North ten\ndegrees East (N 11° E record), one hundred and 50/100 feet to the beginning of a
      curve to the left having a radius of 1,050.00'; thence along said curve 20 ft; thence N 5 E 9 feet or 12 feet`),
  ).toEqual([
    ['North ten\ndegrees East', 'one hundred and 50/100 feet', 'to the left', "1,050.00'"],
    ['20 ft'],
    ['!12 feet'],
  ]);
});

test.each([
  ['Beginning at a pin 20 feet north of the corner; thence N 1 E 5 feet', 'context read'],
  ['Beginning at an oak, N 20 W 100 poles to a gum; thence N 1 E 5 feet', 'context read read'],
  ['Beginning at an oak th3nce N 20 W 100 poles; thence N 1 E 5 feet', 'unread read'],
  [
    'From the corner, and the point of beginning, run S 1 W 9 feet; thence N 1 E 9 feet to the point of beginning',
    'read read',
  ],
  [
    'thence BOOK 7 PAGE 12\n(2) N 1 E 5 feet; thence down the creek to the beginning, containing 2 acres',
    'read unread context',
  ],
  [
    'thence N 1 E 5 feet to the point of beginning. Except a strip beginning at a pin; thence N 2 E 6 feet',
    'read context omitted',
  ],
  [
    'Beginning where a pipe bears the following two (2) courses: (1) S 1 E 5 feet and (2) S 9 E 8 feet; thence N 1 E 5 feet',
    'context context context read',
  ],
  [
    'thence north to the place of beginning, and also commencing 8 chains south; thence east 12 chains',
    'unread omitted',
  ],
  [`45.3000 100\n135°30' 50.25`, 'read read'],
  [
    'thence N 80 E to a post 5 ft. long, marked 3; thence S 2 W to an oak 2 ft. thick',
    'unread unread',
  ],
  [
    'thence N 80 E to an oak, 200 feet; thence S 2 W to a pin, a distance of 9 feet in a road',
    'read read',
  ],
  ['thence (1) N 8 W, 3 chs.; to corner no. 2. A fir bears S 75 E, 0.5 ch.', 'read'],
  ['thence along the road N 1 E 5 feet, N 2 E 6 feet, N 3 E/7 feet', 'read read read'],
  ['thence N 1 E 5 feet, N 2 E 6 feet by deed', 'unread'],
  ['thence by protracted courses, west 1.00 to corner 6', 'unread'],
  ['Beginning at a pin, and from said point extend S 1 W 9 feet to a point', 'read'],
  [`thence on a curve to the left, radius 90 feet, chord S 25°50' 67 feet`, 'unread'],
  [
    'thence N 1 E 4\n20.8 feet; thence N 1 E ;6.8 feet; thence N 1 E (9 feet',
    'unread unread unread',
  ],
  [
    `thence N 27°5°8' E 9 feet; thence N 67°"4'30" E 9 feet; thence N 41'52'17' E 9 feet`,
    'unread unread read',
  ],
  ['N 0 E 30\nN 9O E 40\nS 53 W 50', 'read unread read'],
])('%s: %s', (text, expectedStatuses) => {
  expect(listStatuses(text)).toBe(expectedStatuses);
});

test.each([
  ['N 10 E 50 feet; thence easterly at right angles 20 feet', [10, 100]],
  ['N 10 E 50 feet; thence at right angles to the left 20 feet', [10, 280]],
  [
    'N 2 E along the west line of Lot 3, 50 feet; thence East 9 feet; thence South parallel with said west line 50 feet',
    [2, 90, 182],
  ],
  [
    `northeasterly along Elm Street 120 feet; thence southeasterly at an interior angle of 88°30' with Elm Street 200 feet; thence at an interior angle of 171° 40 feet; thence at an exterior angle of 90° 5 feet`,
    [45, 136.5, 145.5, 55.5],
  ],
  [
    `westerly 10 feet; thence northerly at an interior angle of 89°30' 40 feet; thence easterly parallel with the first course 10 feet; thence southerly parallel with the second course 40 feet`,
    [270, 0.5, 90, 180.5],
  ],
  ['N 10 E 50 feet; thence northerly at right angles 20 feet', [10]],
  ['N 10 E 50 feet; thence easterly parallel with Elm Street 20 feet', [10]],
  ['N 10 E 50 feet; thence at an angle of 80° to the right 20 feet', [10]],
  [
    'N 10 E along Elm Road 5 feet; thence N 20 E along Elm Road 5 feet; thence southerly parallel with Elm Road 9 feet',
    [10, 20],
  ],
])('thence %s has the azimuths %j', (words, expectedAzimuths) => {
  const { calls } = readCalls(`Beginning at a pin; thence ${words}`);
  expect(calls.map(({ azimuthDeg }) => azimuthDeg)).toEqual(expectedAzimuths);
});

test('a convex side, a trailing fraction and a chord azimuth from south are read', () => {
  expect(
    readCalls(`thence N 0 E two perches and five-tenths of a perch; thence northeasterly on a curve convex to the
      northwest, with a radius of 50 feet, 20 feet`).calls,
  ).toMatchObject([{ distance: expect.closeTo(41.25, 9) }, { turn: 'right' }]);
  expect(
    readCalls(`Beginning at a pipe and running by azimuths measured clockwise from true South:
      1. 180° 00' 20.00 feet; thence on a curve to the left with a radius of 50 feet, the chord azimuth and
      distance being:\n2. 170° 00' 17.36 feet`),
  ).toMatchObject({ calls: [{ azimuthDeg: 0 }, { chordAzimuthDeg: 350 }], unreadCount: 0 });
});

test.each([
  ['north 87 degrees and 30 minutes east 2,002½ feet', 87.5, 2002.5],
  ['N 74Â°15Â´36Â´Â´ E 9 feet, crossing a road at approximately 2 feet, to a pin', 74.26, 9],
  ['N 74°15â€™ E 9â€²', 74.25, 9],
  ['S 76 E a chord distance of 245 feet', 104, 245],
  ['N 5 E 2.50 to a pin; thence N 6 E 4 chains', 5, 165],
])('thence %s is %d° and %d ft', (words, azimuth, distance) => {
  expect(readCalls(`thence ${words}`).calls[0]).toEqual({
    type: 'line',
    azimuthDeg: expect.closeTo(azimuth, 9),
    distance: expect.closeTo(distance, 9),
  });
});

test('a curve without a turn keeps its elements, and is calculated once the turn is chosen', () => {
  const options = createOptions(
    'thence N 0 E 100 feet; thence on a curve, radius 100 feet, chord N 90 E 100 feet; thence S 0 E 100 feet; thence West 100 feet',
  );
  expect(Object.keys(computeErrors(deedCalculator, {}, options))).toContain('calls.1.bearing');
  options.values.calls.rows[1].cells.type = 'right';
  expect(computeReport(deedCalculator, {}, options).values.area).toBeCloseTo(
    10_000 + 5000 * (Math.PI / 3 - Math.sqrt(3) / 2),
    6,
  );
});

test('an unread course leaves a row that must be filled in', () => {
  const options = createOptions(
    'thence N 0 E 30 feet; thence along the creek; thence S 53 W 50 feet',
  );
  expect(Object.keys(computeErrors(deedCalculator, {}, options))).toEqual([
    'calls.1.bearing',
    'calls.1.distance',
  ]);
});

test('a lot without bearings is plotted, with a warning', () => {
  const options =
    createOptions(`Beginning on the north side of 5th Street; thence northerly parallel with Avenue A
    100 feet; thence easterly parallel with 5th Street 25 feet; thence southerly parallel with Avenue A 100 feet;
    thence westerly along the northerly side of 5th Street 25 feet to the point of beginning.`);
  const { values, warnings } = computeReport(deedCalculator, {}, options);
  expect(values.area).toBeCloseTo(2500, 6);
  expect(warnings).toEqual([expect.stringMatching(/calls 1(,| and) 2 are assumed/)]);
});

test('damage to one call never removes or changes another unnoticed', () => {
  const clauses = [
    `N 10°20'30" E, 150.25 feet to a pin`,
    'along a curve to the right having a radius of 50.00 feet, an arc of 78.54 feet and a chord bearing N 55° E',
    'South eighty degrees East one hundred feet to a 30 foot road',
    'S 10° W, passing a rod at 20 feet, in all 200 feet',
    'West 150 feet to the point of beginning',
  ];
  const joinClauses = (texts) => ['Beginning at a pipe', ...texts].join('; thence ');
  const expectedCalls = readCalls(joinClauses(clauses)).calls;
  expect(expectedCalls).toHaveLength(5);
  const edits = fc.tuple(
    fc.nat(4),
    fc.noBias(fc.nat(200)),
    fc.nat(4),
    fc.constantFrom('', ' ', '\n', ...`0Ol;,.()'"°~`),
  );
  const property = fc.property(edits, ([clauseIndex, position, deleteCount, insertedText]) => {
    const clause = clauses[clauseIndex];
    const offset = position % clause.length;
    const damagedClause =
      clause.slice(0, offset) + insertedText + clause.slice(offset + deleteCount);
    const { calls, unreadCount } = readCalls(joinClauses(clauses.with(clauseIndex, damagedClause)));
    expect(calls.length + unreadCount).toBeGreaterThanOrEqual(5);
    expect(calls).toEqual(expect.arrayContaining(expectedCalls.toSpliced(clauseIndex, 1)));
  });
  fc.assert(property, { seed: 13, numRuns: 500 });
});
