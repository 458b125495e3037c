import { readContents } from '../../support/importFile';
import { buildGeoJson, buildKml, buildLandXml } from '../../support/importSamples';

const readProperties = (properties, coordinates = [151.2097, -33.8688]) =>
  readContents(buildGeoJson([['Point', coordinates, properties]]));
const readPlacemark = (content) =>
  readContents(
    buildKml(
      `<Placemark>${content}<Point><coordinates>151.2097,-33.8688</coordinates></Point></Placemark>`,
    ),
  );

test('a height property gives the elevation of a 2D point, in the unit that it names', () => {
  expect(readProperties({ name: 'CP7', elevation: 41.27, tags: { lit: true } })).toMatchObject({
    heightReference: null,
    points: [{ name: 'CP7', height: 41.27, attributes: [['tags', '{"lit":true}']] }],
  });
  expect(readProperties({ elev_ft: 100 }).points[0].height).toBeCloseTo(30.48, 9);
});

test("the geometry's Z is preferred to a height property", () => {
  expect(readProperties({ height: 12.5 }, [151.2097, -33.8688, 41.27])).toMatchObject({
    layout: { choices: [] },
    points: [{ height: 41.27, attributes: [['height', '12.5']] }],
  });
});

test("a tree's height is a question", () => {
  expect(readProperties({ species: 'Oak', height: 12.5 }).layout.choices).toMatchObject([
    { subject: 'height', candidates: [1] },
  ]);
});

test.each([
  '<ExtendedData><SchemaData><SimpleData name="id">CP7</SimpleData><SimpleData name="code">NAIL</SimpleData><SimpleData name="elevation">41.27</SimpleData></SchemaData></ExtendedData>',
  '<name>CP7</name><description><![CDATA[<table><tr><td>Type</td><td>NAIL</td></tr><tr><td>RL</td><td>41.27</td></tr></table>]]></description>',
])('KML fields give the name, code and elevation: %#', (content) => {
  expect(readPlacemark(content).points).toMatchObject([
    { name: 'CP7', code: 'NAIL', height: 41.27 },
  ]);
});

test('GPX keeps the texts that are not the name or code', () => {
  const text =
    '<gpx><wpt lat="1" lon="2"><name>A</name><cmt>bent</cmt><desc>Peg</desc><extensions><depth>3</depth></extensions></wpt></gpx>';
  expect(readContents(text).points).toMatchObject([
    {
      name: 'A',
      code: 'Peg',
      attributes: [
        ['cmt', 'bent'],
        ['depth', '3'],
      ],
    },
  ]);
});

test('an XML declaration gives the encoding', () => {
  const text = buildLandXml('<CgPoints><CgPoint name="1" code="Pylväs">1 2 3</CgPoint></CgPoints>');
  const declareEncoding = (label) => text.replace('?>', ` encoding="${label}"?>`);
  expect(readContents(Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')).points[0].code).toBe(
    'Pylväs',
  );
  expect(readContents(declareEncoding('utf-16')).points[0].code).toBe('Pylväs');
});

test("a LandXML surface's breaklines become lines, or are listed", () => {
  const { lines, unreadItems } = readContents(
    buildLandXml(`<Surfaces><Surface name="Ground"><SourceData><Breaklines>
<Breakline name="Top"><PntList3D>2000 1000 1 2000 1100 2</PntList3D></Breakline><Breakline name="Toe"/></Breaklines></SourceData>
<Definition><Pnts><P id="1">2000 1000 1</P><P id="2">2000 1100 2</P><P id="3">2100 1100 3</P></Pnts><Faces><F>1 2 3</F></Faces></Definition></Surface></Surfaces>`),
  );
  expect(lines).toEqual([
    {
      name: 'Top',
      layer: 'Ground Breaklines',
      isClosed: false,
      vertices: [
        { e: 1000, n: 2000, z: 1 },
        { e: 1100, n: 2000, z: 2 },
      ],
    },
  ]);
  expect(unreadItems).toMatchObject([{ subject: 'Breakline Toe' }]);
});
