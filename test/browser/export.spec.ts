import { PDFDocument } from '@cantoo/pdf-lib';

import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  getDialog,
  selectMenuItem,
  selectTab,
} from '../support/browser/app';
import { confirmExport, exportFormat } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import {
  buildCrossedArea,
  buildLinework,
  buildPyramid,
  buildRoad,
  buildSitePoints,
  buildSiteProject,
  computeOnSiteGrid,
} from '../support/exportSite';
import { buildTraverseChain } from '../support/traverseChain';

function openSite(page, path, contents) {
  return openProject(page, path, { project: buildSiteProject(), ...contents });
}

async function countPages({ bytes }) {
  return (await PDFDocument.load(bytes)).getPageCount();
}

test('a project is exported in every format', async ({ page }) => {
  await openSite(page, '', {
    points: buildSitePoints().slice(0, 2),
    calculations: [computeOnSiteGrid(buildCrossedArea())],
    datasets: [buildLinework(), buildPyramid(), buildRoad()],
  });
  await selectMenuItem(page, 'Project menu', 'Export');
  await expect(page.getByText('Metres · UTM zone 56S')).toBeVisible();
  await expectAccessible(page);

  await clickRow(page, 'DXF');
  await expect(getDialog(page)).toContainText('NOZ, A, B, C, D: no elevation, so drawn at Z = 0');
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Plan/ }).click();
  const dxf = await confirmExport(page, 'DXF');
  expect(dxf.text).toMatch(/Pile-CONTOUR-MAJOR.*Polygon crosses itself/s);
  expect(dxf.text).not.toMatch(/BOUNDARY|3DFACE/);

  for (const [label, namePattern, textPattern] of [
    ['PNEZD', /_PNEZD_.*\.txt$/, /^CP1,6250948\.3454,334368\.633\d,25\.1234,CTRL\r\n/],
    ['PENZD', /_PENZD_.*\.txt$/, /^CP1,334368\.633\d,6250948\.3454,/],
    ['Full CSV', /\.csv$/, /^name,.*horizontal_accuracy/],
    ['LandXML', /\.xml$/, /<Surface name="Pile".*<Alignment name="Road"/s],
    ['KML', /\.kml$/, /<name>Lot 4<\/name>/],
    ['GeoJSON', /\.geojson$/, /"name":"Lot 4".*"Polygon"/],
    ['GPX', /\.gpx$/, /<wpt lat="-33\.868/],
  ]) {
    const { name, text } = await exportFormat(page, label);
    expect(name).toMatch(namePattern);
    expect(text).toMatch(textPattern);
  }
  expect(await countPages(await exportFormat(page, 'PDF'))).toBeGreaterThan(1);
});

test('only the selected points are exported', async ({ page }) => {
  await openSite(page, '', {
    points: buildSitePoints().slice(0, 2),
    datasets: [buildLinework()],
  });
  await selectTab(page, 'Points');
  await clickButton(page, 'Select');
  await page.getByRole('checkbox', { name: /NOZ/ }).click();
  await selectMenuItem(page, 'More', 'Export in another format');
  const { features } = JSON.parse((await exportFormat(page, 'GeoJSON')).text);
  expect(features.map(({ properties }) => properties.name)).toEqual(['NOZ']);
});

test('one calculation exports its points, but no map file from assumed coordinates', async ({
  page,
}) => {
  const chain = buildTraverseChain(2);
  await openSite(page, `/export?calculationId=${chain.calculations[1].id}`, chain);
  const { name, text } = await exportFormat(page, 'PENZD');
  expect(name).toMatch(/^Road-A_traverse-PENZD_/);
  expect(text).toMatch(/,200\.0000,0\.0000,,.*\r\n$/);
  expect(text).toMatch(/^S1,100\.0000,/);
  expect(text).not.toContain('S0');
  expect((await exportFormat(page, 'PDF')).name).toMatch(/^Road-A_traverse_.*\.pdf$/);

  await clickRow(page, 'KML');
  await expect(getDialog(page).getByRole('alert')).toContainText('Nothing here has a latitude');
});

test('a calculation whose start has moved is never exported, nor is its dataset', async ({
  page,
}) => {
  const { points, calculations } = buildTraverseChain(1);
  points[0].e = 5;
  const datasets = [{ ...buildPyramid(), calculationId: calculations[0].id }];
  // A stale point would hold up the whole export, so the traverse's station is not stored.
  await openSite(page, '/export', { points: points.slice(0, 1), calculations, datasets });
  await expect(page.getByText('Stale, so left out until calculated again: To S1')).toBeVisible();
  expect((await exportFormat(page, 'DXF')).text).not.toMatch(/To S1|Pile/);
  expect(await countPages(await exportFormat(page, 'PDF'))).toBe(2);

  await page.goto(`/project/site/export?calculationId=${calculations[0].id}`);
  await expect(page.getByText('This calculation has no current result')).toBeVisible();
});
