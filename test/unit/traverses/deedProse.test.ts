import fc from 'fast-check';

import { deedCalculator } from '@/calculators/traverses/deed/deedCalculator';
import { readDescription } from '@/calculators/traverses/deed/prose/readDescription';

import { computeReport, formatText } from '../../support/traverses/reports';

const FORMAT = { angleFormat: 'quadrant', lengthUnit: 'us-ft', decimalSeparator: '.' };

const readRows = (text, format = FORMAT) =>
  readDescription(text, format).flatMap(({ cells }) => (cells?.type ? cells : []));

/** One string for each call: "bearing distance", or the turn and its named cells. */
function readCalls(text, format) {
  return readRows(text, format).map(({ type, bearing, distance, ...cells }) => {
    if (type === 'line') return `${bearing} ${distance}`;
    const elements = Object.entries(cells).filter(([key]) => key !== 'elements');
    return [type, ...elements.map(([key, value]) => `${key}=${value}`)].join(' ');
  });
}

test.each([
  [`N 45°30'15" E, 100.25 feet to an iron pin`, `N45°30'15"E 100.25`],
  ['N45°30’15”E100.25’ TO A ½” REBAR', `N45°30'15"E 100.25`],
  ['run S. 00º 12′ 30″ E. along the west line, a distance of 1,320.00 ft.', `S00°12'30"E 1320.00`],
  ['NORTH 89 DEGREES 45 MINUTES 21.5 SECONDS WEST, 389.35 FEET', `N89°45'21.5"W 389.35`],
  ['South 46 degrees, 22 minutes, 08 seconds, West, a distance of 7 .64 feet', `S46°22'08"W 7.64`],
  [`North 1 deg. 08' 52" East 519.87 feet`, `N1°08'52"E 519.87`],
  ['S 12-30-45 W 88.10 feet', `S12°30'45"W 88.10`],
  ['N 12d30m45s E 88.10 feet', `N12°30'45"E 88.10`],
  [`S88°04'37"W 169.88 to a 1/2" rebar`, `S88°04'37"W 169.88`],
  ['N 45½° E 12 chains and 50 links to a stake', 'N45.5°E 12.5 ch'],
  ['South 3 1/4 West 40 1/2 perches to a stone', 'S3.25°W 40.5 rd'],
  ['North 1/2 East 81.91 chains', 'N0.5°E 81.91 ch'],
  [
    'South 77-7/8 East 31 links to a rock that is South 87 West 3 chains from a corner',
    'S77.875°E 31 lk',
  ],
  ['North 70 E at 359 feet to a stake', 'N70°E 359'],
  ['S 21 E, a distance of269.12 feet', 'S21°E 269.12'],
  ['S 21 E parallel with the 80 chain line a distance of 482.81 feet', 'S21°E 482.81'],
  ['S 21 E 50 feet to a point that lies a distance of 9 feet inside the fence', 'S21°E 50'],
  ['north at right angles to said south line 161 1/3 feet', 'N0.0000E 161.333333'],
  ['S 10 W 20 rods 5 links', 'S10°W 20.2 rd'],
  ['N 10 E 40 feet 6 inches', 'N10°E 40.5'],
  [`N 10 E 40' 6" to a post`, 'N10°E 40.5'],
  ['north forty-five degrees west two hundred and thirty poles to a white oak', 'N45°W 230 rd'],
  ['north five degrees east one hundred and six hundredths feet', 'N5°E 100.06'],
  ['north five degrees east one hundred and twenty-six and a half feet', 'N5°E 126.5'],
  [
    'along Lot No. 10, north fifty-one (51) degrees, thirty-two (32) minutes west, one hundred eighty and seventy-two hundredths (180.72) feet',
    `N51°32'W 180.72`,
  ],
  ['due East, along the north line thereof 300.00 feet', 'N90.0000E 300.00'],
  ['West along the North line of said lot, 30 feet', 'N90.0000W 30'],
  ['along the east line of Lot 4, South 75 feet', 'S0.0000E 75'],
  ['150.00 feet N 20° W to a pipe', 'N20°W 150.00'],
  ['N 10° E, parallel with and 25 feet west of the centerline, 210.00 feet', 'N10°E 210.00'],
  [
    `along a 60-foot wide right-of-way N 10° E 210.00 feet to a point 5 feet from a well`,
    'N10°E 210.00',
  ],
  ['N 10° E, passing at 25.00 feet an iron rod, in all 210.00 feet', 'N10°E 210.00'],
  [
    'N 10° E 25.00 feet to a rod and continuing for a total distance of 210.00 feet',
    'N10°E 210.00',
  ],
  ['N 10° E (N 11° E record) 210.00 feet (209.5 feet deed)', 'N10°E 210.00'],
  ['N 10° E 210 feet to a stake from which an oak bears S 5° W 12 links', 'N10°E 210'],
  ['tangent to said curve N 10° E 210 feet', 'N10°E 210'],
  [`on a bearing of 123°45'10" for 45.72 metres`, `123°45'10" 45.72 m`],
  ['123.4567 gon 12,5 m', '123.4567 gon 12,5 m'],
])('line: thence %s', (words, expected) => {
  expect(readCalls(`thence ${words};`)).toEqual([expected]);
});

test.each([
  [
    'along a curve to the right having a radius of 50.00 feet, an arc length of 78.54 feet',
    'right radius=50.00 arc=78.54',
  ],
  [
    '78.54 feet along the arc of a 50.00 foot radius curve to the left',
    'left radius=50.00 arc=78.54',
  ],
  [
    `curving to the right with a radius of 500 feet and a delta of 17°10'00"`,
    `right radius=500 delta=17°10'00"`,
  ],
  [
    `along a curve left (R=50.00', L=78.54', Δ=90°00'00")`,
    `left radius=50.00 arc=78.54 delta=90°00'00"`,
  ],
  [
    'along the right of way on a curve to the left having a radius of 100 feet, the chord of which bears N 45° E 51.76 feet',
    'left radius=100 chord=51.76 chordBearing=N45°E',
  ],
  [
    'with a curve to the right having a radius of 285 feet, an arc length of 42.15 feet, chord bearing N 19° E, chord length 42.08 feet',
    'right radius=285 arc=42.15 chord=42.08 chordBearing=N19°E',
  ],
  [
    'Southwesterly along the arc of a curve concave Southeasterly and having a radius of 1772 feet, an arc distance of 787.70 feet to a pin, said arc being subtended by a chord bearing and distance of South 29 degrees West, 781.23 feet',
    'left radius=1772 arc=787.70 chord=781.23 chordBearing=S29°W',
  ],
  [
    'following the curvature thereof an arc distance of 184.69 feet (said arc having a chord bearing of N 87° E, a counter clockwise direction, a chord distance of 184.64 feet and a radius of 2402 feet)',
    'left radius=2402 arc=184.69 chord=184.64 chordBearing=N87°E',
  ],
  [
    'along a non-tangent curve to the right, the center of which bears S 80° E 300 feet, through a central angle of 20°',
    'right radius=300 delta=20° radialBearing=S80.0000E',
  ],
  [
    'from a tangent bearing of N 20° E along a curve to the left with a radius of 80 feet, a tangent of 10 feet, a distance of 19.9 feet',
    'left radius=80 arc=19.9 radialBearing=N70.0000W',
  ],
  [
    'along a tangent curve concave to the west having a radius of 80 feet a distance of 20 feet',
    'left radius=80 arc=20',
  ],
  [
    'with a curve to the left having a radius of 80 feet, with a curve length of 20 feet',
    'left radius=80 arc=20',
  ],
])('curve: thence %s', (words, expected) => {
  expect(readCalls(`thence N 0° E 10 feet; thence ${words};`)).toEqual(['N0°E 10', expected]);
});

test.each([
  'northerly along the creek 200 feet, more or less',
  'along the north line of Lot 3, 200 feet',
  'N 10° E to the river',
  'N 10° E to a point 25 feet from the corner',
  'N 10° E to a 3 foot oak',
  'N 10° E 950 varas',
  'North 45 degrees 100 feet',
  'North 20 degrees 10 minutes Eest 100 feet',
  'at an interior angle of 91° a distance of 100 feet',
  'along a curve having a radius of 50 feet, an arc length of 20 feet',
  'along a non-tangent curve to the left having a radius of 50 feet, an arc length of 20 feet',
  'along a curve to the left having a radius of 50 feet',
])('unread: thence %s', (words) => {
  expect(readDescription(`thence N 0° E 10 feet; thence ${words}`, FORMAT)[1]).toMatchObject({
    text: `thence ${words}`,
    status: 'unread',
  });
});

test('a curve takes the data that the previous call introduces', () => {
  const text = `Beginning at a pipe; thence N 0° E 150 feet to the beginning of a tangent curve
    concave southeasterly having a radius of 50 feet; thence northeasterly along said curve through a
    central angle of 45° a distance of 39.27 feet; thence continuing along said curve 10 feet to a
    point of reverse curvature with a radius of 30 feet; thence along said curve 12 feet; thence
    N 80° E 20 feet to a point on a non-tangent curve concave westerly having a radius of 200 feet, a
    radial line to said point bears N 85° E; thence southerly along said curve 60 feet.`;
  expect(readCalls(text)).toEqual([
    'N0°E 150',
    'right radius=50 arc=39.27 delta=45°',
    'right radius=50 arc=10',
    'left radius=30 arc=12',
    'N80°E 20',
    'right radius=200 arc=60 radialBearing=S85.0000W',
  ]);
});

test('deflections and tangents follow the previous call', () => {
  const text = `Begin at the corner of Lot 71 and run North 300 feet; thence deflect 89 degrees 35 minutes
    to the right and run 220 feet; thence along a curve to the right with a radius of 20 feet through an
    angle of 90°; thence tangent to said curve 280 feet`;
  expect(readCalls(text)).toEqual([
    'N0.0000E 300',
    'N89.3500E 220',
    'right radius=20 delta=90°',
    'S0.2500E 280',
  ]);
});

const TRIANGLE =
  'thence N 0° E 30 feet; thence N 90° E 40 feet; thence S 53° W 50 feet to the point of beginning';
const EXCEPTION =
  'EXCEPT that part beginning at a post; thence N 5° E 5 feet; thence S 5° E 5 feet to the point of beginning.';

test.each([
  `Beginning at a pin N 5° E 99 feet from the corner of Section 4; ${TRIANGLE}, containing 600 square feet.`,
  `Commencing at a monument; thence S 1° E 500 feet; thence East 33 feet to the TRUE POINT OF BEGINNING; ${TRIANGLE}.`,
  `Commence at a monument and run S 1° E 500 feet to a pin, said pin being the Point of Beginning; ${TRIANGLE}. ${EXCEPTION}`,
  `Commencing at a pin; ${TRIANGLE}. ${EXCEPTION}`,
  'Beginning at a pin; thence along the road the following two courses: (1) N 0° E 30 feet, and (2) N 90° E 40 feet; thence S 53° W 50 feet.',
  'Beginning at a pin; thence N 0° E 30 feet; N 90° E 40 feet; S 53° W 50 feet.',
  'Beginning at a pin; thence along the road N 0° E 30 feet and N 90° E 40 feet; thence S 53° W 50 feet.',
  'N 0° E 30\nN 90° E 40\r\nS 53° W 50\n',
  `L1\tN0°E\t30'\nL2\tN90°E\t40'\nL3\tS53°W\t50'`,
])('only the boundary is read from: %s', (text) => {
  expect(readCalls(text)).toEqual(['N0°E 30', 'N90°E 40', 'S53°W 50']);
});

test('feet keep their unit in a metric project', () => {
  expect(
    readCalls('thence N 1° E 100 feet; thence N 2° E 5 meters', { ...FORMAT, lengthUnit: 'm' }),
  ).toEqual(['N1°E 100 ft', 'N2°E 5']);
});

test('abbreviated calls close and give their area', () => {
  const calls = readRows(
    'N0°E 150.00; tangent curve right, radius 50.00, arc 78.54; N90°E 100.00; S0°E 200.00; S90°W 150.00.',
  );
  const { values } = computeReport(deedCalculator, { calls }, { format: FORMAT });
  expect(values.misclosure).toBeLessThan(0.01);
  expect(values.area).toBeCloseTo(29463.5, 1);
});

test.each([
  ['quadrant', 'us-ft'],
  ['dms', 'm'],
  ['decimal', 'ft'],
  ['gon', 'm'],
])('a description written in %s and %s reads back', (angleFormat, lengthUnit) => {
  const texts = {
    ...deedCalculator.example.texts,
    hasDescription: true,
    placement: 'start',
    start: { e: '500', n: '700' },
  };
  const writtenResult = computeReport(deedCalculator, texts);
  const format = { ...FORMAT, angleFormat, lengthUnit };
  const calls = readRows(formatText(writtenResult.report.passages[0].text, format), format);
  const { report, warnings } = computeReport(deedCalculator, { calls }, { format });
  expect(calls).toHaveLength(5);
  expect(report.headline[0].value).toBeCloseTo(writtenResult.values.area, 1);
  expect(warnings).toEqual([]);
});

test('the segments cover any text exactly', () => {
  const words = `thence N S E W north 45 1/2 0 ° ' " feet ; , ( ) \n curve left radius arc chord of to the and half one hundred beginning commencing`;
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...words.split(' ')), fc.string({ maxLength: 2 })), {
        size: 'medium',
      }),
      (parts) => {
        const text = parts.join(' ');
        expect(
          readDescription(text, FORMAT)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(text);
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});

describe('abbreviated, scanned and old descriptions', () => {
  test.each([
    [
      'COM AT NE COR, TH S 80 DEG 10 MIN W 30 FT TO POB, TH S 20 FT TH E .5 FT TO BEG.',
      ['S0.0000E 20', 'N90.0000E 0.5'],
    ],
    [
      `W 9 FT; ALONG A CURVE TO L (CHORD BEARS: N 5 DEG 3' E 10 FT, RADIUS = 30 FT); E 8 FT`,
      ['N90.0000W 9', `left radius=30 chord=10 chordBearing=N5°3'E`, 'N90.0000E 8'],
    ],
    [
      'Beginning at an elm & runs N 8 W 2 chains & 50 links thence S 5 W 4. poles + 5 links thence S 9 E two chains and a half',
      ['N8°W 2.5 ch', 'S5°W 4.2 rd', 'S9°E 2.5 ch'],
    ],
    [
      `THENCE N10¦20'30"E 12. 34 FEET; THENCES790 09' 26" W 56FT`,
      [`N10°20'30"E 12.34`, `S79°09'26"W 56`],
    ],
    [
      'thence north ten degrees west forty-\ntwo feet; south six degrees east nine and ten one-hun-\ndredths feet',
      ['N10°W 42', 'S6°E 9.1'],
    ],
    [
      '1) N 10° E, 40 feet to a rod\nset,\n2) With said curve to the left, having a radius of\n15 feet, an arc length of 16 feet,\n3) N 50° W, 9 feet',
      ['N10°E 40', 'left radius=15 arc=16', 'N50°W 9'],
    ],
    [
      'thence the following courses: North 10 degrees, East 50 feet, South 5 degrees, West 9 feet',
      ['N10°E 50', 'S5°W 9'],
    ],
    [
      'Commence at a pipe; thence N 1 E 9 feet to the point of beginning; from said point of beginning, run S 2 E 8 feet to a point of cusp on a curve to the left having a radius of 65 feet; thence along said curve 20 feet',
      ['S2°E 8'],
    ],
  ])('%s', (text, expected) => {
    expect(readCalls(text)).toEqual(expected);
  });

  test.each([
    `S 47° 4T 38" E 6 feet to a point, for reference a rod bears N 41° E for a distance of 19 feet`,
    `North 8%21'10" East, 46 feet`,
    'S 60 E 475 varas to a stone 20 feet past the creek',
    'S 85 E 34 chains & 50 [illegible] to a hickory',
    'S 77 W, at 42 feet crossing a road, in all a distance of E4.5 feet',
    'N 10 E 50 feet to a pipe TH~NCE S 20 E along the fence for 30 feet',
    'along a curve to the left of radius 20 feet, chord N 3 E 10 feet TH~NCE N 18 W for 23 feet',
    `N 27'5 1" E 150.00 feet`,
    `N 10° 30" E 150.00 feet`,
    'N 95° E 150.00 feet',
    'N 10° E one hundred (110) feet',
    'north by east 20 poles',
    'S 41 E - 722. 0 5 feet',
    'N 10 E along Elm Road 17 1.43 feet',
    'N 10 E, O,024.95 feet',
    'N 10 E sixty feet, 5/8 of an inch',
    `North S2°05' East 126 feet`,
    `N 9°2S' E 193 feet`,
    'N 3 7 W 3 poles',
    'N 10 E 50 feet to the beginning of a curve to the left with a radius of 9 feet along it 5 feet',
    'South Ol West 250 feet',
    `N 89°27'51" E 1 50.00 feet`,
    `N 89°27'51" E, a distance of 1 50.00 feet`,
  ])('stays unread instead of being misread: thence %s', (words) => {
    expect(readCalls(`thence ${words}`)).toEqual([]);
  });
});
