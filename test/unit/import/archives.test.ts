import { strToU8, unzipSync, zipSync } from 'fflate';

import { loadDeclaredSystem } from '@/application/import/loadDeclaredSystem';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';

import {
  buildWorkbook,
  readGdalShapefiles,
  SITE_SHEETS,
  zipEntries,
} from '../../support/archiveSamples';
import { planFile, readContents, readFile, readSource } from '../../support/importFile';
import { formatText } from '../../support/traverses/reports';

describe('workbook', () => {
  const workbook = buildWorkbook(SITE_SHEETS);

  test('offers the sheets that have coordinates, and reports a cell error with its row', async () => {
    const { contents } = await readSource(workbook);
    expect(contents).toMatchObject({
      sheets: [{ name: 'Control' }, { name: 'Manholes' }],
      points: [{ name: '007', e: 334368.634, n: 6250948.345, height: 25.1 }],
      unreadItems: [{ lineNumber: 5 }],
    });
    expect(formatText(contents.unreadItems[0].reason)).toBe(
      '"#REF!" cannot be read as the elevation',
    );
  });

  test('reads the chosen sheet with the questions of a table', async () => {
    const { contents } = await readSource(workbook, {
      sheetName: 'Manholes',
      assignments: { height: 3 },
    });
    expect(contents.points[0]).toMatchObject({
      name: 'MH1',
      height: 24.875,
      attributes: [
        ['Invert level', '22.41'],
        ['Pipe', '300 RCP'],
      ],
    });
  });

  const replaceParts = (texts) =>
    zipSync({
      ...unzipSync(buildWorkbook({ Marks: [] })),
      ...Object.fromEntries(Object.entries(texts).map(([path, text]) => [path, strToU8(text)])),
    });
  const buildSheet = (rows) => `<worksheet><sheetData>${rows}</sheetData></worksheet>`;

  test('reads shared and rich text, formula results, dates and cells without a reference', () => {
    const strings = ['Point', 'Easting', 'Northing', 'Code', 'Surveyed'].map(
      (text) => `<si><t>${text}</t></si>`,
    );
    const header = strings.map((_, index) => `<c t="s"><v>${index}</v></c>`).join('');
    const bytes = replaceParts({
      'xl/_rels/workbook.xml.rels':
        '<Relationships><Relationship Id="s0" Target="/xl/worksheets/sheet1.xml"/><Relationship Type="/sharedStrings" Target="strings.xml"/><Relationship Type="/styles" Target="styles.xml"/></Relationships>',
      'xl/strings.xml': `<sst>${strings.join('')}<si><r><t>Iron </t></r><r><t>pin</t></r><rPh><t>x</t></rPh></si></sst>`,
      'xl/styles.xml':
        '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0.000&quot; m&quot;;[Red]0"/></numFmts><cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>',
      'xl/worksheets/sheet1.xml': buildSheet(
        `<row>${header}</row><row><c><v>7</v></c><c s="1"><f>1000+0.1</f><v>1000.1000000000001</v></c><c><v>2E3</v></c><c t="s"><v>5</v></c><c s="2"><v>46095</v></c></row>`,
      ),
    });
    expect(readContents(bytes).points).toMatchObject([
      { name: '7', e: 1000.1, n: 2000, code: 'Iron pin', attributes: [['Surveyed', '2026-03-14']] },
    ]);
  });

  test('reports a formula that has no stored result', () => {
    const header = ['Easting', 'Northing', 'Elevation'].map(
      (text) => `<c t="str"><v>${text}</v></c>`,
    );
    const rows = ['<v>9.5</v>', '<f>9+0.6</f><v/>'].map(
      (cell) => `<row><c><v>1000.5</v></c><c><v>2000.5</v></c><c>${cell}</c></row>`,
    );
    const sheet = buildSheet(`<row>${header.join('')}</row>${rows.join('')}`);
    const { unreadItems } = readContents(replaceParts({ 'xl/worksheets/sheet1.xml': sheet }));
    expect(unreadItems.map(({ reason }) => formatText(reason))).toEqual([
      '"=9+0.6" cannot be read as the elevation',
    ]);
  });

  test('refuses sparse rows that span too many cells', () => {
    const rows = '<row><c r="XFD1"><v>1</v></c></row>'.repeat(700);
    const { failure } = readFile(replaceParts({ 'xl/worksheets/sheet1.xml': buildSheet(rows) }));
    expect(formatText(failure)).toContain('10 million cells');
  });
});

describe('shapefile', () => {
  const replaceEntries = (entries) =>
    zipEntries(
      Object.fromEntries(
        Object.entries({ ...unzipSync(readGdalShapefiles()), ...entries }).filter(
          ([, bytes]) => bytes,
        ),
      ),
    );

  test("keeps Z, attributes, rings and the exact coordinates of the project's own system", async () => {
    const project = { georeference: { system: await loadEpsgSystem(27700) } };
    const plan = await planFile(readGdalShapefiles(), { project });
    expect(plan).toMatchObject({
      warnings: [],
      converter: { convertGrid: null, settings: { openQuestions: [] } },
    });
    expect(plan.names.points).toMatchObject([
      {
        name: 'Łódź1',
        code: 'IP',
        e: 531000.125,
        n: 181000.25,
        z: 12.5,
        attributes: [
          ['Surveyed', '2026-03-14'],
          ['DBH', '0.45'],
        ],
      },
      { name: '007', code: null, z: 13 },
    ]);
    expect(plan.layers.datasets[0].content.lines).toMatchObject([
      { name: 'Lot 1', layer: 'lots', isClosed: true, vertices: { length: 4 } },
      { isClosed: true, vertices: { length: 3 } },
    ]);
    expect(plan.layers.datasets[0].content.lines[0].attributes).toEqual([['owner', 'Smith']]);
    expect(plan.notes).toEqual([]);
  });

  test('asks for the encoding without a .cpg', () => {
    expect(readFile(replaceEntries({ 'marks.cpg': null })).undecodableExcerpt).not.toBeNull();
  });

  test('leaves out a layer on another system', () => {
    expect(readContents(replaceEntries({ 'lots.prj': null }))).toMatchObject({
      lines: [],
      unreadItems: [{ subject: 'lots' }],
    });
  });

  test.each([
    [
      { 'marks.prj': strToU8('GEOGCS["GCS_North_American_1927",DATUM["D"]]') },
      'GCS_North_American_1927',
    ],
    [{ 'marks.dbf': unzipSync(readGdalShapefiles())['lots.dbf'] }, 'different numbers of records'],
    [{ 'marks.shp': unzipSync(readGdalShapefiles())['marks.shp'].slice(0, 150) }, 'damaged'],
  ])('refuses archive %#', (entries, reason) => {
    expect(formatText(readFile(replaceEntries(entries)).failure)).toContain(reason);
  });

  test('reads the WKT that Esri writes for UTM as the zone', async () => {
    const wkt =
      'PROJCS["WGS_1984_UTM_Zone_56S",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",10000000.0],PARAMETER["Central_Meridian",153.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
    expect(await loadDeclaredSystem(wkt, { kind: 'local' })).toEqual({
      kind: 'utm',
      zone: { number: 56, hemisphere: 'S' },
    });
  });
});
