import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { loadDeclaredSystem } from '@/application/import/loadDeclaredSystem';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadPrj } from '@/formats/export/shapefile/writePrj';

import { createTemporaryDirectory } from '../native/commands';
import {
  buildLinework,
  buildSitePoints,
  buildSiteProject,
  exportSite,
  KERB,
  ORIGIN,
  PARCEL_AREA,
  SPECIAL_NAMES,
} from '../support/exportSite';
import { readSource } from '../support/importFile';
import { assertNear, readFeatures, runTool } from './tools';

const outputDirectory = createTemporaryDirectory();

test('ogrinfo reads the zipped shapefiles', async () => {
  const [control, ...otherPoints] = buildSitePoints();
  const points = [
    {
      ...control,
      attributes: [
        ['Town', 'Łódź'],
        ['Girth', '0.123456789'],
      ],
    },
    ...otherPoints,
  ];
  const zipPath = path.join(outputDirectory, 'site.zip');
  writeFileSync(
    zipPath,
    (await exportSite('shapefile', { points, figures: [buildLinework()] })).value,
  );
  const readLayer = (name, args) => readFeatures(`/vsizip/${zipPath}/${name}.shp`, args);

  const [first, ...others] = [...readLayer('points'), ...readLayer('points_2d')];
  assertNear(first.positions[0], [ORIGIN.e, ORIGIN.n, 25.1234], 1e-6);
  assert.deepEqual([first.town, first.girth], ['Łódź', '0.123456789']);
  assert.deepEqual(
    SPECIAL_NAMES.filter((name) => !others.some((feature) => feature.name === name)),
    [],
  );
  assert.equal(readLayer('points_2d')[0].positions[0].length, 2);
  assertNear(
    readLayer('lines')[0].positions.flat(),
    KERB.vertices.flatMap(({ e, n, z }) => [e, n, z]),
    1e-6,
  );
  const [{ area }] = readLayer('polygons_2d', [
    '-sql',
    'SELECT OGR_GEOM_AREA AS area FROM polygons_2d',
  ]);
  assertNear([area], [PARCEL_AREA], 0.05);
  assert.match(
    runTool('ogrinfo', ['-ro', '-so', '-al', `/vsizip/${zipPath}/points.shp`]),
    /ID\["EPSG",32756\]\]/,
  );
});

/** Esri spells the names of these systems or their datums differently from EPSG. */
const UNKNOWN_ESRI_CODES = [24200, 3035, 3068, 3375, 29873, 6244, 27200];

/** One system for each projection method that is written, and two in feet. */
for (const epsgCode of [
  27700, 7856, 6428, 2222, 24200, 28992, 5070, 3035, 3068, 5880, 2056, 3375, 29873, 6244, 27200,
]) {
  test(`the .prj of EPSG:${epsgCode} agrees with PROJ in both directions`, async () => {
    const system = await loadEpsgSystem(epsgCode);
    const { wkt } = await loadPrj(buildSiteProject('m', { georeference: { system } }), {
      isCalibrated: false,
    });
    const position = `${system.area.west + 0.1} ${system.area.south + 0.1}\n`;
    // Without its code and name the WKT is judged by its parameters. Bare PROJ strings add no datum shift.
    const projectPosition = (definition) => {
      const target = runTool('gdalsrsinfo', ['-o', 'proj4', definition])
        .replace(/\+(towgs84|nadgrids)=\S+/, '')
        .trim();
      const source = `+proj=longlat ${target.match(/\+(ellps|datum|a|b|rf)=\S+/g).join(' ')}`;
      return runTool('gdaltransform', ['-output_xy', '-s_srs', source, '-t_srs', target], position)
        .split(' ')
        .map(Number);
    };
    const anonymousWkt = wkt.replace(/,AUTHORITY\[.*?\]/, '').replace(system.name, 'Unnamed');
    assertNear(projectPosition(anonymousWkt), projectPosition(`EPSG:${epsgCode}`), 0.001);

    const esriWkt = runTool('gdalsrsinfo', [
      '--single-line',
      '-o',
      'wkt_esri',
      `EPSG:${epsgCode}`,
    ]).trim();
    assert.equal((await loadDeclaredSystem(wkt, system)).epsgCode, epsgCode);
    // Null means that the user is asked.
    const esriSystem = await loadDeclaredSystem(esriWkt, system);
    assert.equal(
      esriSystem && esriSystem.epsgCode,
      UNKNOWN_ESRI_CODES.includes(epsgCode) ? null : epsgCode,
    );
  });
}

test('a workbook from ogr2ogr is read', async () => {
  const [csvPath, workbookPath] = ['marks.csv', 'marks.xlsx'].map((name) =>
    path.join(outputDirectory, name),
  );
  writeFileSync(
    csvPath,
    'Point,Easting,Northing,RL,Date\nŁódź,334368.634,6250948.345,25.1,2026-03-14\n',
  );
  runTool('ogr2ogr', ['-oo', 'AUTODETECT_TYPE=YES', workbookPath, csvPath]);
  const [{ name, e, n, height, attributes }] = (await readSource(readFileSync(workbookPath)))
    .contents.points;
  assert.deepEqual(
    [name, e, n, height, attributes],
    ['Łódź', 334368.634, 6250948.345, 25.1, [['Date', '2026-03-14']]],
  );
});
