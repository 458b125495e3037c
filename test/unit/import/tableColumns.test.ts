import { formatLabel } from '@/core/message';
import { parseHeaderCell } from '@/formats/table/parseHeaderCell';
import { assignColumn } from '@/formats/table/tableLayout';

import { planFile, readContents, readFile } from '../../support/importFile';

const readPoint = (text, options) => readContents(text, options).points[0];
const listChoices = (text) =>
  readContents(text).layout.choices.map(({ subject, candidates }) => [subject, candidates]);
const listUses = (text, options) =>
  readContents(text, options).layout.summaries.map(({ use }) => use);
const listUnreadLines = ({ unreadItems }) => unreadItems.map(({ lineNumber }) => lineNumber);

test.each([
  [
    'height',
    [
      'Elevation (NAVD88)',
      'RL (m AHD)',
      'elev_ft_navd88',
      'Geländehöhe',
      'Höhe ü. NN',
      'Cota (msnm)',
      'Altitude NGF',
      'Altitude ortométrica',
      'Kot',
      'Отметка, м',
      '高程(m)',
      'H (LN02)',
      'ZCOORD',
    ],
  ],
  [
    'easting',
    ['Easting MGA2020', 'UTM_E', 'Y (East)', 'Coordenada Este', 'Sağa', '东坐标', 'Восток'],
  ],
  [
    'latitude',
    ['latitude_decimal_degree', 'decimalLatitude', 'Enlem', '纬度', 'Широта', 'LAT_WGS84'],
  ],
  [
    'name',
    ['Nokta No', '点号', '№ точки', 'N° de punto', 'Punktnummer', 'Nome do ponto', 'S/N', 'Beacon'],
  ],
  ['code', ['Feature', 'Type', 'Point code', '编码', 'Açıklama', 'Descrição']],
])('the headers of the %s are understood', (meaning, headers) => {
  expect(
    headers.filter(
      (header) => parseHeaderCell(header)?.meaning !== meaning || !parseHeaderCell(header).isExact,
    ),
  ).toEqual([]);
});

test.each([
  'Height SD',
  'Antennenhöhe',
  'Hz Prec',
  'Base easting',
  'dX',
  'Geoid height',
  '仪器高',
  'url',
])('%s names no role', (header) => {
  expect(parseHeaderCell(header)).toBeNull();
});

test.each([
  ['Ground Level,Species,Height (m)', '106.4,Oak,12', 106.4],
  ['Level,Z', '2,106.4', 106.4],
  ['Invert level,Elevation', '104.1,106.4', 106.4],
  ['Z,Elevation', '106.40,106.4', 106.4],
  ['Elevation,DBH', ',0.45', null],
  ['Level,Remarks', 'Ground floor,12', null],
])('under %s the elevation needs no question', (header, cells, height) => {
  const text = `Point,E,N,${header}\nT1,1000.5,2000.5,${cells}`;
  expect(readPoint(text).height).toBe(height);
  expect(listChoices(text)).toEqual([]);
});

test.each([
  ['P,E,N,Ground Level,Height\nA,1.5,2.5,106.4,12.5', 'height', [3, 4]],
  ['P,E,N,Cover level,Invert level\nA,1.5,2.5,106.4,104.1', 'height', [3, 4]],
  ['P,E,N,Tree height\nA,1.5,2.5,12.5', 'height', [3]],
  ['P,E,N,Species,Height\nA,1.5,2.5,Oak,12.5', 'height', [4]],
  ['P,E,N,Level\nA,1.5,2.5,2', 'height', [3]],
  ['P,E,N,Urefu\nA,1.5,2.5,1650.2', 'height', [3]],
  ['A,1000.5,2000.5,47.2,1.8', 'height', [3, 4]],
  ['Point,Name,E,N\nA1,Gate,1.5,2.5', 'name', [0, 1]],
  [
    'P,Design E,Design N,Built E,Built N,Z\nA,1.5,2.5,1.6,2.6,3',
    'position',
    [
      [1, 2],
      [3, 4],
    ],
  ],
  [
    '1000,2000,50',
    'position',
    [
      [1, 2],
      [0, 1],
    ],
  ],
  [
    '334368,6250948.5,25.1,2',
    'position',
    [
      [1, 2],
      [0, 1],
    ],
  ],
  [
    '1.1,1000.5,2000.5',
    'position',
    [
      [0, 1],
      [1, 2],
    ],
  ],
])('%j asks for the %s', (text, subject, candidates) => {
  expect(listChoices(text)).toEqual([[subject, candidates]]);
});

test('an open column question blocks the import until it is answered', async () => {
  const text = 'P,E,N,Cover level,Invert level\nMH1,1.5,2.5,106.4,104.1';
  const project = { georeference: { system: { kind: 'local' } } };
  expect((await planFile(text, { project })).converter.settings.openQuestions).toEqual(['columns']);
  const plan = await planFile(text, { project, readOptions: { assignments: { height: 4 } } });
  expect(plan.converter.settings.openQuestions).toEqual([]);
  expect(plan.changes.points.put).toMatchObject([
    { z: 104.1, attributes: [['Cover level', '106.4']] },
  ]);
});

test('a column without a role is kept as an attribute, unless the user drops it', () => {
  const text =
    'Name,Code,Code description,Easting,Northing,Elevation,Description,Photo\n1,IP,Iron pin,500100.1,4400100.1,10.1,\n2,,,500101.1,4400101.1,10.2,bent rebar do not use';
  const { points, layout } = readContents(text);
  expect(points.map(({ code, attributes }) => [code, attributes])).toEqual([
    ['IP', [['Code description', 'Iron pin']]],
    ['', [['Description', 'bent rebar do not use']]],
  ]);
  const options = assignColumn(layout, {}, 2, 'unused');
  expect(listUses(text, options)).toEqual([
    'name',
    'code',
    'unused',
    'easting',
    'northing',
    'height',
    'attribute',
    'unused',
  ]);
  expect(readPoint(text, options).attributes).toBeUndefined();
});

test('a value in one row of a long file is kept', () => {
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `P${index},1.5,2.5,3,IP,${index === 1234 ? 'bent' : ''}`,
  );
  expect(readContents(['P,E,N,Z,Code,State', ...rows].join('\n')).points[1234].attributes).toEqual([
    ['State', 'bent'],
  ]);
});

test.each([
  'Name,Lat deg,Lat min,Lat sec,NS,Lon deg,Lon min,Lon sec,EW\nA,33,52,7.68,S,70,12,33.48,W',
  'Punto;Latitud Sur;Longitud Oeste\nA;33,8688;70,2093',
  'Name,Lat (°S),Long (°W)\nA,-33.8688,-70.2093',
  'Name,Lat,,Lon,\nA,33.8688,South,70.2093,West',
])('the hemispheres of %j are applied', (text) => {
  expect(readPoint(text)).toMatchObject({
    latitude: expect.closeTo(-33.8688, 9),
    longitude: expect.closeTo(-70.2093, 9),
    attributes: undefined,
  });
  expect(listChoices(text)).toEqual([]);
});

test.each([
  'P,Easting,Northing\nA,151.209312,-33.868812\nB,151.209712,-33.868412',
  'P,Latitude,Longitude\nA,6250948.345,334368.634',
  'Alama,Mashariki,Kaskazini\nA,334368.634,6250948.345',
  'x y z\n"1" 1000.5 2000.5 3.5\n"2" 1001.5 2001.5 3.5',
])('the order is asked where the values do not confirm the header of %j', (text) => {
  expect(readContents(text)).toMatchObject({
    layout: { unlabelledPair: { indices: [1, 2], order: null } },
    unreadItems: [],
  });
});

test.each([
  'No,Pillar,E,N,Z\n1,BK1,1000.5,2000.5,3.5\n2,BK2,1001.5,2001.5,3.5',
  'Point,Coordinates,,Level\n,E,N\n,m,m,m\nBK1,1000.5,2000.5,3.5',
  '# Point ID Easting (m) Northing (m) Ground Level\nBK1 1000.5 2000.5 3.5',
  '| Point | E | N | Z |\n|---|---|---|---|\n| BK1 | 1000.5 | 2000.5 | 3.5 |',
  'DATABASE\n\tPOINTS(PointNo, PointID, East, North, Elevation, Code)\n\t\t1,\t"BK1",\t1000.5,\t2000.5,\t3.5,\t"PEG"',
])('%j gives the point BK1', (text) => {
  const contents = readContents(text);
  expect(contents.points[0]).toMatchObject({ name: 'BK1', e: 1000.5, n: 2000.5, height: 3.5 });
  expect(contents).toMatchObject({
    unreadItems: [],
    layout: { choices: [], unlabelledPair: null },
  });
});

test('a second table is listed as unread, and a repeated header is not', () => {
  const header = 'Point_ID   E            N            H';
  const contents = readContents(
    `${header}\nS1  450100.125  205200.250  51.300\n${header}\nS2  450130.500  205240.750  51.900\n\nPoint_ID   Hz   V   SD\n101  45.1020  91.0510  25.312\n102  52.3340  90.4420  31.775`,
  );
  expect(contents.points.map(({ name }) => name)).toEqual(['S1', 'S2']);
  expect(listUnreadLines(contents)).toEqual([6, 7, 8]);
});

test('a row with unreadable values does not end the table', () => {
  expect(
    listUnreadLines(readContents('P,E,N,Z\nA,1.5,2.5,3\nB,lost,lost,lost\nC,4.5,5.5,6')),
  ).toEqual([3]);
});

test.each([',4,6', ',2,3', 'Mean,2,3'])('the last row %s is a summary', (row) => {
  expect(listUnreadLines(readContents(`P,E,N\nA,1.5,2.5\nB,2.5,3.5\n${row}`))).toEqual([4]);
});

test('a # before every name is part of the name', () => {
  expect(readPoint('P,E,N\n#1,1.5,2.5\n#2,2.5,3.5').name).toBe('#1');
});

test('a file with no readable row lists each line with its reason', () => {
  const { contents, failure } = readFile('Name,E,N\nA,x,y\nA,x,y');
  expect(failure).not.toBeNull();
  expect(listUnreadLines(contents)).toEqual([2, 3]);
  expect(formatLabel(contents.unreadItems[0].reason)).toBe('"x" cannot be read as the easting');
});

test('points with no line breaks between them are refused', () => {
  const { failure } = readFile('1,1000.125,2000.250,30.5,IP,'.repeat(2000));
  expect(formatLabel(failure)).toBe('Line 1 has 10000 values. Put each point on a line of its own');
});

test.each([
  ['control_PNEZD.txt', 'ne'],
  ['design-penzd.csv', 'en'],
  ['site ENZ.txt', 'en'],
  ['Nez Perce.txt', null],
  ['Penzance.txt', null],
])('the name %s gives the order %s', (fileName, order) => {
  expect(
    readContents('11,1030.000,1120.000,100.500,COL', { fileName }).layout.unlabelledPair.order,
  ).toBe(order);
});
