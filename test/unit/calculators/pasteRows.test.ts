import { BLANK_POINT } from '@/calculators/core/draft';
import { listTableSlots } from '@/calculators/core/tableSlots';
import { findCalculator } from '@/calculators/registry';
import { fillRows } from '@/formats/paste/fillRows';
import { hasOpenQuestion, readPastedRows } from '@/formats/paste/readPastedRows';
import { parseEntry } from '@/quantities/parseEntry';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';
import { formatText } from '../../support/traverses/reports';

const LEG_COLUMNS = {
  bearing: { kind: 'bearing', label: 'Bearing' },
  distance: { kind: 'length', label: 'Distance' },
};
const POINT_COLUMNS = { point: { kind: 'point', label: 'Point' } };
const LEVEL_COLUMNS = findCalculator('level-book').fields.readings.columns;
const SECTION_COLUMNS = findCalculator('volume').fields.sections.columns;
const PROJECT_POINT = { ...BLANK_POINT, name: 'CP1', e: '5', n: '6', link: { pointId: 'cp1' } };

function pasteText(
  columns,
  text,
  axisOrder = 'en',
  { deviceSeparator = '.', answers = {}, ...format } = {},
) {
  const slots = listTableSlots(Object.entries(columns), axisOrder);
  const target = {
    slots,
    startIndex: 0,
    format: { ...METRIC_ENTRY_FORMAT, ...format },
    deviceSeparator,
  };
  const pasteOutcome = readPastedRows(text, target, answers);
  if (!pasteOutcome.ok) return formatText(pasteOutcome.errors[0].message);
  if (hasOpenQuestion(pasteOutcome.value, answers)) return 'question';
  const findPointValue = (name) => (name === 'CP1' ? PROJECT_POINT : null);
  return fillRows({ columns }, [], 0, pasteOutcome.value, findPointValue).map(({ cells }) => cells);
}

test.each([
  ['tabs', '90.3015\t100.5\r\n180\t50\r\n'],
  ['commas', '90.3015,100.5\n180,50'],
  ['semicolons and empty rows', '\n90.3015;100.5\n;\n180;50\n'],
  ['aligned spaces', '  90.3015   100.5\n  180       50'],
  ['a title and a header', 'Job 12 loop\t\nBearing\tDistance (m)\n90.3015\t100.5\n180\t50'],
  ['reordered and extra columns', 'Leg,DIST,bearing\n1,100.5,90.3015\n2,50,180'],
  ['mixed line ends', '90.3015,100.5\r\n180,50\n'],
  ['field book names', 'Length\tAzimuth\n100.5\t90.3015\n50\t180'],
  ['units and a total', 'Bearing;Distance\nddd.mmss;m\n90.3015;100.5\n180;50\nTotal;150.5'],
  ['an unknown header', 'Richtung;Strecke\n90.3015;100.5\n180;50'],
])('reads legs with %s', (_name, text) => {
  expect(pasteText(LEG_COLUMNS, text)).toEqual([
    { bearing: '90.3015', distance: '100.5' },
    { bearing: '180', distance: '50' },
  ]);
});

test.each([
  ['90,3015 100,5', '90.3015', '100.5'],
  ['90 30 15,100.5', '90 30 15', '100.5'],
  ['90°30\'15"\t100.5', '90°30\'15"', '100.5'],
])('keeps the cells of %s whole', (text, bearing, distance) => {
  expect(pasteText(LEG_COLUMNS, text)).toEqual([{ bearing, distance }]);
});

test.each([
  ['A\t10\t20', 'en', 'A'],
  ['A\t20\t10', 'ne', 'A'],
  ['007\t10\t20', 'en', '007'],
  ['10\t20', 'en', ''],
  ['Punkt\tHochwert\tRechtswert\nA\t20\t10', 'en', 'A'],
  ['Northing\tEasting\tPoint\n20\t10\tA', 'en', 'A'],
])('reads the point %j in a project with the order %s', (text, axisOrder, name) => {
  expect(pasteText(POINT_COLUMNS, text, axisOrder)[0].point).toMatchObject({
    name,
    e: '10',
    n: '20',
  });
});

test('links a pasted name to the project point', () => {
  expect(pasteText(POINT_COLUMNS, 'CP1\nCP9').map(({ point }) => point.link)).toEqual([
    PROJECT_POINT.link,
    null,
  ]);
});

test('refuses columns that it cannot place', () => {
  expect(pasteText(LEG_COLUMNS, '1\t90\t100')).toMatch(/3 columns. Copy only Bearing, Distance/);
});

test.each([
  ['Bearing (gon)\tDistance (ft)\n50\t100', LEG_COLUMNS, {}, [45, 30.48]],
  ['bearing_deg,distance_us_ft\n45.5,3937', LEG_COLUMNS, {}, [45.5, 1200]],
  ['Bearing\tDistance\n(DMS)\t(cm)\n45.3\t250', LEG_COLUMNS, { angleFormat: 'gon' }, [45.5, 2.5]],
  ['Bearing\tDistance (ft)\n45.3\t3937', LEG_COLUMNS, { lengthUnit: 'us-ft' }, [45.5, 1200]],
  ['Station (ft)\tCut (sq ft)\tFill ft²\n1+00\t100\t0', SECTION_COLUMNS, {}, [30.48, 9.290304, 0]],
  ['Ch;Cut (m³);Fill (m³);Cut (m²);Fill (m²)\n20;300;50;20;5', SECTION_COLUMNS, {}, [20, 20, 5]],
])('reads %j in the units of its header', (text, columns, format, expectedValues) => {
  const [cells] = pasteText(columns, text, 'en', format);
  const values = Object.entries(columns).map(
    ([key, { kind }]) => parseEntry(cells[key], kind, { ...METRIC_ENTRY_FORMAT, ...format }).value,
  );
  expect(values).toEqual(expectedValues.map((value) => expect.closeTo(value, 9)));
});

test.each(['Point\tBS\tFS\n\t1.525\t\n\t\t1.210', '1.525\t\t\n\t\t1.210'])(
  'keeps each level reading of %j in its column',
  (text) => {
    expect(pasteText(LEVEL_COLUMNS, text)).toMatchObject([
      { name: '', backsight: '1.525', foresight: '' },
      { intermediate: '', foresight: '1.210' },
    ]);
  },
);

test('keeps a single column whole', () => {
  const legs = pasteText(LEG_COLUMNS, '90,3015\r\n180\r\n', 'en', { deviceSeparator: ',' });
  expect(legs.map(({ bearing }) => bearing)).toEqual(['90.3015', '180']);
  const eastings = pasteText(POINT_COLUMNS, '1,234.56\n987.50').map(({ point }) => point.e);
  expect(eastings).toEqual(['1,234.56', '987.50']);
  const names = pasteText(POINT_COLUMNS, 'CP 1\nB\n101').map(({ point }) => point.name);
  expect(names).toEqual(['CP 1', 'B', '101']);
});

test.each([
  ['Distance\tRichtung\n100.25\t90', LEG_COLUMNS, /Distance column would go under Bearing/],
  ['1\t90.3015\t100.25', findCalculator('traverse').fields.legs.columns, /in place of names/],
  ['Name\tLat\tLon\nA\t-33.1\t151.2', POINT_COLUMNS, /takes grid coordinates/],
  ['Bearing\tDistance\r\n', LEG_COLUMNS, /no values/],
])('refuses %j', (text, columns, expectedMessage) => {
  expect(pasteText(columns, text)).toMatch(expectedMessage);
});

test('reads E, N, Z rows with one decimal as coordinates, not as names', () => {
  const rows = pasteText(POINT_COLUMNS, '1000.5 2000.5 50.1\n1040.5 2000.5 51.2');
  expect(rows.map(({ point }) => [point.name, point.e, point.n])).toEqual([
    ['', '1000.5', '2000.5'],
    ['', '1040.5', '2000.5'],
  ]);
});

test.each([
  'No.\tStation\tNorthing (m)\tEasting (m)\tRL (AHD)\n1\tST1\t20.5\t10.5\t3\nAverage\t\t20.5\t10.5',
  'Point ID   Easting   Northing   Height\nST1   10.5   20.5   3.5\n#ST2   11.5   21.5   3.5',
  'ST1,10.5,20.5,3.5,IP',
])('matches the columns of %j as an import does', (text) => {
  expect(pasteText(POINT_COLUMNS, text)).toMatchObject([
    { point: { name: 'ST1', e: '10.5', n: '20.5' } },
  ]);
});

test.each([
  ['Pt\tY\tX\nA\t2000\t1000', { coordinateOrder: 'ne' }],
  ['1000\t2000\t50', { positionIndices: [0, 1] }],
  ['A\t1,000\t2,000', { decimalSeparator: '.' }],
])('asks about %j', (text, answers) => {
  expect(pasteText(POINT_COLUMNS, text)).toBe('question');
  expect(pasteText(POINT_COLUMNS, text, 'en', { answers })).toMatchObject([
    { point: { e: '1000', n: '2000' } },
  ]);
});

test('the other values settle the separator on a decimal-comma device', () => {
  const pasteSections = (text) => pasteText(SECTION_COLUMNS, text, 'en', { deviceSeparator: ',' });
  expect(pasteSections('1.000\t10,5\t0\n1.020\t20,5\t0').map(Object.values)).toEqual([
    ['1000', '10.5', '0'],
    ['1020', '20.5', '0'],
  ]);
  expect(pasteSections('1.000\t10.5\t0').map(Object.values)).toEqual([['1.000', '10.5', '0']]);
  expect(pasteSections('1.000\t10\t0')).toBe('question');
});
