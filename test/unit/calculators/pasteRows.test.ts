import { BLANK_POINT } from '@/calculators/core/draft';
import { fillRows } from '@/calculators/core/fillRows';
import { readPastedRows } from '@/calculators/core/readPastedRows';
import { listTableSlots } from '@/calculators/core/tableSlots';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';

const LEG_COLUMNS = {
  bearing: { kind: 'bearing', label: 'Bearing' },
  distance: { kind: 'length', label: 'Distance' },
};
const POINT_COLUMNS = { point: { kind: 'point', label: 'Point' } };
const PROJECT_POINT = { ...BLANK_POINT, name: 'CP1', e: '5', n: '6', link: { pointId: 'cp1' } };

function pasteText(columns, text, axisOrder = 'en') {
  const slots = listTableSlots(Object.entries(columns), axisOrder);
  const pasted = readPastedRows(text, slots, 0, METRIC_ENTRY_FORMAT);
  if (!pasted.ok) return pasted.errors[0].message;
  const findPointValue = (name) => (name === 'CP1' ? PROJECT_POINT : null);
  return fillRows({ columns }, [], 0, pasted.value, findPointValue).map(({ cells }) => cells);
}

test.each([
  ['tabs', '90.3015\t100.5\r\n180\t50\r\n'],
  ['commas', '90.3015,100.5\n180,50'],
  ['semicolons and empty rows', '\n90.3015;100.5\n;\n180;50\n'],
  ['aligned spaces', '  90.3015   100.5\n  180       50'],
  ['a title and a header', 'Job 12 loop\t\nBearing\tDistance (m)\n90.3015\t100.5\n180\t50'],
  ['reordered and extra columns', 'Leg,DIST,bearing\n1,100.5,90.3015\n2,50,180'],
  ['an unknown header', 'Richtung;Strecke\n90.3015;100.5\n180;50'],
])('reads legs with %s', (_name, text) => {
  expect(pasteText(LEG_COLUMNS, text)).toEqual([
    { bearing: '90.3015', distance: '100.5' },
    { bearing: '180', distance: '50' },
  ]);
});

test.each([
  ['90,3015 100,5', '90,3015', '100,5'],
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
  expect(pasteText(POINT_COLUMNS, '10.25\t20.50\t5.75')).toMatch(/3 columns. Copy only E, N/);
});
