import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  leaveScreen,
  selectMenuItem,
} from '../support/browser/app';
import { chooseFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { getReadout, setPosition } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { encodeGtx, encodeNtv2, LONDON_GEOID, LONDON_SHIFT, TP09 } from '../support/gridFiles';
import { buildProject, buildProjectContents } from '../support/records';

const GRID_DIRECTORY = path.join(process.env.REFERENCE_DIR ?? '../shared/reference', 'grids');
const RTK_FIX = {
  latitude: TP09.latitude,
  longitude: TP09.longitude,
  altitude: TP09.height,
  accuracy: 0.014,
  altitudeAccuracy: 0.022,
};

async function openNationalGrid(page) {
  const project = buildProject({ name: 'Lambeth Bridge' });
  project.capture = { ...project.capture, receiverHeightReference: 'ellipsoid' };
  await setPosition(page, RTK_FIX);
  await openProject(page, '/capture', buildProjectContents({ project }));
  await selectMenuItem(page, 'Capture menu', 'Coordinate system');
  await clickButton(page, 'Change system');
  await getDialog(page).getByRole('textbox').fill('27700');
  await clickRow(page, 'OSGB36 / British National Grid');
  await expectText(page, 'OSTN15 is available');
  await expectText(page, 'ODN (OSGM15) is available');
}

function pickGridFile(page, name, content) {
  return chooseFile(page, () => clickButton(page, 'Choose file'), { name, content });
}

test('the datum shift counts against the accuracy limit until a grid replaces it', async ({
  page,
}) => {
  await openNationalGrid(page);
  await leaveScreen(page);
  await expectText(page, 'GPS ±2.0 m');
  await expectText(page, /Receiver ±0\.014 m/);
  await clickButton(page, 'Capture');
  await clickButton(page, 'Save');
  await clickButton(page, 'Pole 0 m, GPS settings');
  await fillFields(page, { 'Accuracy limit': '0.05' });
  await clickButton(page, 'Save');
  await clickButton(page, 'Capture');
  await expectText(page, 'Fix refused: accuracy is ±2.0 m and the limit is ±0.050 m');

  await page.getByRole('button', { name: 'Improve' }).first().click();
  await clickRow(page, 'Shift grid');
  await page.evaluate(() => (window.open = (address) => (window.openedAddress = address)));
  await clickRow(page, 'Download OSTN15');
  expect(await page.evaluate(() => window.openedAddress)).toBe(
    'https://cdn.proj.org/uk_os_OSTN15_NTv2_OSGBtoETRS.tif',
  );
  await pickGridFile(page, 'geoid.gtx', encodeGtx(LONDON_GEOID));
  await expectText(page, 'geoid.gtx is a geoid, not a shift grid.');
  await expectAccessible(page);
  await pickGridFile(page, 'shift.gsb', encodeNtv2([LONDON_SHIFT]));
  await expect(getDialog(page)).toContainText(/Use shift\.gsb\?.*1 observed point/);
  await clickButton(page, 'Apply');
  await expectText(page, 'shift.gsb is in use');
  await leaveScreen(page);
  await page.reload();
  await expectText(page, 'GPS ±0.014 m');

  await setPosition(page, { ...RTK_FIX, latitude: 53 });
  await expectText(page, 'Outside shift.gsb');
  await expect(page.getByTestId('readout-E')).not.toContainText(/\d/);
  await clickButton(page, 'Capture');
  await clickButton(page, 'Save');
  await expectText(page, 'Captured P2');
});

test('OSTN15 and OSGM15 give the published coordinates of TP09', async ({ page }) => {
  test.skip(!existsSync(GRID_DIRECTORY), 'The grids of Ordnance Survey are not in the repository');
  await openNationalGrid(page);
  for (const [title, fileName, name] of [
    ['Shift grid', 'uk_os_OSTN15_NTv2_OSGBtoETRS.tif', 'OSTN15'],
    ['Height datum', 'uk_os_OSGM15_GB.tif', 'ODN (OSGM15)'],
  ]) {
    await clickRow(page, title);
    await pickGridFile(page, fileName, readFileSync(path.join(GRID_DIRECTORY, fileName)));
    await expectText(page, `${name} is in use`);
  }
  await leaveScreen(page);
  await expect(getReadout(page)).toContainText(/Height ±0\.022 m.*Elevation ODN/);
  for (const [label, expectedValue] of Object.entries({
    E: TP09.e,
    N: TP09.n,
    Elevation: TP09.z,
  })) {
    const [text] = /[\d.]+/.exec(await page.getByTestId(`readout-${label}`).innerText());
    expect(Number(text)).toBeCloseTo(expectedValue, 2);
  }
});
