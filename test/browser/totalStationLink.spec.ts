import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  getField,
  selectMenuItem,
  selectOption,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import {
  addInstrument,
  configureInstrument,
  readInstrument,
  setInstrumentPresent,
} from '../support/browser/instruments';
import { openProject } from '../support/browser/restoreProjects';
import { buildProject, buildProjectContents } from '../support/records';

/** Sets up on E 1000, N 5000, with the zero of the circle on north. */
async function startSetup(page, transportLabel, protocolLabel, replies) {
  await addInstrument(page);
  await page.clock.install();
  await openProject(
    page,
    '/total-station',
    buildProjectContents({ project: buildProject({ name: 'Harbour Street' }) }),
  );
  await configureInstrument(page, { replies });
  await clickButton(page, 'Set up');
  await clickButton(page, 'Connect instrument');
  await clickRow(page, transportLabel);
  await selectOption(page, protocolLabel);
  await clickButton(page, 'Done');
  await clickButton(page, 'Measure');
  await expect(getDialog(page)).toContainText('50.000 m');
  await clickButton(page, 'They match');
  await expect(getField(page, 'SD')).toHaveValue('50');
  await fillFields(page, { 'Instrument height': '1.5', 'Target height': '1.5' });
  await clickButton(page, 'Start setup');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('Measure books a shot and guides a stakeout, over GeoCOM', async ({ page }) => {
  const buildReplies = (direction, distance, code = 0) => ({
    ':1,1\r\n': '%R1P,0,0:0\r\n',
    '15000,1\r\n': `%R1P,0,0:${code},${direction},${Math.PI / 2},${distance}\r\n`,
  });
  await startSetup(page, 'Bluetooth LE', 'Leica GeoCOM', buildReplies(0, 50));

  await configureInstrument(page, { replies: buildReplies(1, 0, 1292) });
  await clickButton(page, 'Measure');
  await expectText(page, 'No distance. Aim at the prism and check the line of sight. Code 1292.');
  await configureInstrument(page, { replies: buildReplies(Math.atan2(3, 4), 25) });
  await clickButton(page, 'Measure');
  await expectText(page, /1\D?015\.000.+5\D?020\.000/);
  await expectAccessible(page);

  await clickButton(page, 'Offset');
  await clickRow(getDialog(page), 'Angle');
  await clickButton(page, 'Measure');
  await expect(getField(page, 'SD')).toHaveValue('25');
  await configureInstrument(page, {
    replies: { ':1\r\n': `%R1P,0,0:0,${Math.atan2(4, 3)},${Math.PI / 2}\r\n` },
  });
  await clickButton(page, 'Angles, without a distance');
  await expect(getField(page, 'Hz 2')).toHaveValue('53.07484');
  await clickButton(page, 'Store P2');
  await expectText(page, /1\D?020\.000.+5\D?015\.000/);

  await selectMenuItem(page, 'Total station menu', 'Stake out');
  await clickRow(page, 'Point');
  await clickRow(page, 'P1');
  await configureInstrument(page, { replies: buildReplies(Math.atan2(3, 4), 24.679) });
  await clickButton(page, 'Measure');
  await expectText(page, /0\.321/);
  await page.setViewportSize({ width: 1280, height: 800 });
});

test('a timeout, garbage and a dropped link each have a message, and store nothing', async ({
  page,
}) => {
  await startSetup(page, 'Serial port', 'Sokkia', { '\x11': '0050000 0900000 0000000 \r\n' });
  expect(await readInstrument(page)).toMatchObject({ portOptions: { baudRate: 1200 } });

  await configureInstrument(page, { replies: { '\x11': '\xf8\x80x\xfe\r\n' } });
  await clickButton(page, 'Measure');
  await expectText(page, /answer cannot be read/);

  await configureInstrument(page, { replies: {} });
  await clickButton(page, 'Measure');
  await expectText(page, 'Measuring…');
  await page.clock.fastForward(30_000);
  await expectText(page, /No answer in time/);

  await clickButton(page, 'Measure');
  await setInstrumentPresent(page, false);
  await expectText(page, /The link dropped/);
  await expect(page.getByRole('button', { name: 'Store P1' })).toBeVisible();

  await configureInstrument(page, { replies: { '\x11': '0012345 0900000 0900000 \r\n' } });
  await setInstrumentPresent(page, true);
  await clickButton(page, 'Measure');
  await expectText(page, /1\D?012\.345.+5\D?000\.000/);
});
