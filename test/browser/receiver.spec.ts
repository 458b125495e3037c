import { readFileSync } from 'node:fs';

import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  getField,
  leaveScreen,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import {
  addInstrument,
  configureInstrument,
  readInstrument,
  setInstrumentPresent,
} from '../support/browser/instruments';
import { getReadout, setPosition, SYDNEY } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildEpoch } from '../support/nmea';
import { buildProject, buildProjectContents } from '../support/records';

async function connectReceiver(page, transportLabel, output = buildEpoch()) {
  const project = buildProject({ name: 'Harbour Street' });
  project.capture = { ...project.capture, poleHeight: 2 };
  await addInstrument(page);
  await setPosition(page, { ...SYDNEY, latitude: -33.87 });
  await openProject(page, '/capture', buildProjectContents({ project }));
  await configureInstrument(page, { output });
  await selectMenuItem(page, 'Capture menu', 'GNSS receiver');
  await clickRow(page, transportLabel);
}

test('a lost RTK fix sounds the alarm, and a float is stored only on request', async ({ page }) => {
  await connectReceiver(page, 'Serial port');
  await expect(getDialog(page)).toContainText('RTK fix ±0.015 m');
  await fillFields(page, { 'Antenna offset': '134' });
  await clickButton(page, 'Done');
  await expectText(page, 'Too large for an antenna. Check the unit.');
  await expectAccessible(page);
  await fillFields(page, { 'Antenna offset': '0.134' });
  await clickButton(page, 'Done');
  await expect(getDialog(page)).toBeHidden();
  await expectText(page, '17 satellites · PDOP 1.4 · Corrections 1.5 s');
  // E and N are from PROJ. The elevation is 80 − 2 − 0.134 − 22.42 (EGM96).
  await expect(getReadout(page)).toContainText(/334\D?368\.634.+6\D?250\D?948\.345.+55\.4[45]\d/);

  await configureInstrument(page, { output: buildEpoch({ quality: 5, scale: 20 }) });
  await expectText(page, 'RTK float ±0.30 m');
  await expect.poll(() => readInstrument(page)).toMatchObject({ soundCount: 1, vibrationCount: 1 });
  await clickButton(page, 'Capture');
  await clickButton(page, 'Wait');

  await page.reload();
  await configureInstrument(page, { output: buildEpoch({ quality: 5, scale: 20 }) });
  await expectText(page, 'RTK float ±0.30 m');
  await clickButton(page, 'Capture');
  await clickButton(page, 'Measure anyway');
  await clickButton(page, 'Save');
  await expectText(page, 'Captured P1');
  await selectMenuItem(page, 'Capture menu', 'Correct pole height');
  await getDialog(page).getByRole('checkbox', { name: /^P1/ }).click();
  await clickButton(page, /1 point$/);
  await fillFields(page, { 'Antenna offset': '0.034' });
  await clickButton(page, 'Correct 1 point');
  await expectText(page, 'Corrected 1 point');
  // The correction reaches the receiver, and a receiver without an offset is offered that of P1.
  await selectMenuItem(page, 'Capture menu', 'GNSS receiver');
  await expect(getField(page, 'Antenna offset')).toHaveValue('0.034');
  await fillFields(page, { 'Antenna offset': '0' });
  await expectText(page, 'P1 was measured with an antenna offset.');
  await clickButton(page, /^Use 0\.034/);
  await expect(getField(page, 'Antenna offset')).toHaveValue('0.034');
  await clickButton(page, 'Done');
  await leaveScreen(page);
  await selectTab(page, 'Points');
  await clickRow(page, 'P1');
  await expect(page.getByRole('listitem').filter({ hasText: 'Fix type' })).toContainText(
    'RTK float',
  );
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Antenna offset' }).first(),
  ).toContainText('0.034 m');
});

for (const [transportLabel, name] of [
  ['Serial port', 'USB 1546:01a9'],
  ['Bluetooth LE', 'Facet Rover'],
]) {
  test(`${transportLabel}: a dropped link reconnects, and the device's GPS never replaces it`, async ({
    page,
  }) => {
    await connectReceiver(page, transportLabel);
    await clickButton(page, 'Done');
    await expect(getReadout(page)).toContainText('Lat -33.86880000°');

    await setInstrumentPresent(page, false);
    await expectText(page, `No link to ${name}`);
    await expect(getReadout(page)).toContainText('Lat –');
    await expect(
      page.getByRole('button', { name: /^Capture\. There is no current/ }),
    ).toBeVisible();
    await setInstrumentPresent(page, true);
    await expect(getReadout(page)).toContainText('Lat -33.86880000°');

    await configureInstrument(page, { portOptions: null });
    await leaveScreen(page);
    await clickButton(page, 'Measure');
    await expect(getReadout(page)).toContainText('Lat -33.86880000°');
    expect(await readInstrument(page)).toMatchObject({ portOptions: null });

    await selectMenuItem(page, 'Capture menu', 'GNSS receiver');
    await clickButton(page, 'Disconnect');
    await expectText(page, 'Used before');
    await clickButton(page, 'Close');
    await expect(getReadout(page)).toContainText('Lat -33.87000000°');
  });
}

test('garbage and silence each have a message, and the raw log holds the bytes', async ({
  page,
}) => {
  await connectReceiver(page, 'Serial port', '\x80\xfe$G\x00x*7F');
  await expect(getDialog(page)).toContainText("The receiver's data cannot be read");
  await selectOption(page, '38400');
  await configureInstrument(page, { output: buildEpoch() });
  await expect(getDialog(page)).toContainText('RTK fix');
  expect(await readInstrument(page)).toMatchObject({
    portOptions: { baudRate: 38400, parity: 'none' },
  });

  await configureInstrument(page, { output: '' });
  await expect(getDialog(page)).toContainText('The receiver sends nothing');
  await clickButton(page, 'Not yet tried on real instruments');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Save raw log'),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('< "\x80\xfe$G\\u0000x*7F"');
  await expect(getReadout(page)).toContainText('Lat –');
});
