import {
  buildLinework,
  buildPyramid,
  buildSiteProject,
  exportSite,
  offsetOrigin,
  PARCEL,
} from '../../support/exportSite';
import { planFile, readContents } from '../../support/importFile';
import { buildPoint } from '../../support/records';

const buildSitePoint = (name, values) =>
  buildPoint('site', name, { ...offsetOrigin(0, 0), ...values });

test.each(['fullCsv', 'geoJson', 'kml'])(
  '%s returns attributes as attributes, whatever their names',
  async (writerId) => {
    const attributes = [
      ['Height', '12.5'],
      ['Description', '=1+1, "a" <b>'],
      ['__proto__', 'Łódź'],
      ['Name', 'Oak'],
    ];
    const points = [buildSitePoint('T1', { attributes }), buildSitePoint('Total')];
    const contents = readContents((await exportSite(writerId, { points })).value);
    expect(contents.layout.choices).toEqual([]);
    expect(contents.points).toMatchObject([
      {
        name: 'T1',
        code: '',
        height: null,
        attributes: [...attributes.slice(0, 3), ['Name_2', 'Oak']],
      },
      { name: 'Total', attributes: undefined },
    ]);
  },
);

test.each(['geoJson', 'kml', 'shapefile'])(
  '%s returns the attributes of a line',
  async (writerId) => {
    const attributes = [
      ['Owner', 'Łódź <b>'],
      ['Area', '1000.5'],
    ];
    const { value } = await exportSite(writerId, {
      figures: [buildLinework([{ ...PARCEL, attributes }])],
    });
    const [line] = readContents(value).lines;
    expect(line.name).toBe(PARCEL.name);
    expect(line.attributes).toEqual(expect.arrayContaining(attributes));
  },
);

test('a contour has its level as an attribute, in the unit of the file', async () => {
  const { value } = await exportSite('geoJson', {
    project: buildSiteProject('ft'),
    figures: [buildPyramid()],
  });
  const [{ properties, geometry }] = JSON.parse(value).features;
  expect(Number(properties.elevation)).toBe(geometry.coordinates[0][2]);
});

test('a shapefile returns its points exactly, and says what it cut', async () => {
  const attributes = [
    ['Trunk diameter', '0.45'],
    ['Trunk diameter 2', 'ż'.repeat(200)],
  ];
  const points = [
    buildSitePoint('007', { z: 25.12345, code: '10', attributes }),
    buildSitePoint('Łódź'),
  ];
  const { value, warnings } = await exportSite('shapefile', { points });
  expect(warnings.map(({ code }) => code)).toEqual(['fieldNames', 'longText']);
  expect(readContents(value).points).toMatchObject([
    {
      name: '007',
      code: '10',
      e: points[0].e,
      n: points[0].n,
      height: 25.12345,
      attributes: [
        ['Trunk_diam', '0.45'],
        ['Trunk_di_2', 'ż'.repeat(127)],
      ],
    },
    { name: 'Łódź', height: null },
  ]);
});

test('PNEZD numbers the points on request, and keeps each name in the description', async () => {
  const points = [
    ['CP1', 'IP'],
    ['12', 'EP'],
    ['007', null],
  ].map(([name, code]) => buildPoint('site', name, { code, z: 5 }));
  const { value } = await exportSite('pnezd', { points, shouldNumberPoints: true });
  expect(value.split('\r\n')).toEqual([
    '13,2000.0000,1000.0000,5.0000,IP CP1',
    '12,2000.0000,1000.0000,5.0000,EP',
    '14,2000.0000,1000.0000,5.0000,007',
    '',
  ]);
});

test.each([
  ['=1+1', ['formulaText']],
  ['-X', ['formulaText']],
  ['-5', []],
])('PNEZD with the name %s warns of %j', async (name, codes) => {
  const { warnings } = await exportSite('pnezd', { points: [buildPoint('site', name, { z: 5 })] });
  expect(warnings.map(({ code }) => code)).toEqual(codes);
});

test("a project's own GeoJSON adds no point to it, and asks nothing", async () => {
  const points = [buildSitePoint('CP1', { z: 25.1, code: 'CP' })];
  const { value } = await exportSite('geoJson', { points });
  const { names } = await planFile(value, { project: buildSiteProject(), points });
  expect(names).toMatchObject({ points: [], duplicates: { identical: [{ name: 'CP1' }] } });
});
