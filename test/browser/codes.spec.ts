import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  leaveScreen,
  selectMenuItem,
  selectOption,
} from '../support/browser/app';
import { chooseFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { moveToPosition, setPosition } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { createCodedPoints } from '../support/fieldCodes';
import { buildSite, getSiteCoords, getSitePoint } from '../support/site';

function buildSurvey(rows = []) {
  const { project } = buildSite({ isQuickCapture: true });
  const gridRows = rows.map(([east, north, code]) => [
    ...Object.values(getSitePoint(east, north)),
    code,
  ]);
  return { project, points: createCodedPoints(gridRows, project.id) };
}

test('two lines, a curve and an offset tree are coded with the keys', async ({ page }) => {
  await setPosition(page, getSiteCoords(0, 0));
  await openProject(page, '/capture', buildSurvey());
  let pointCount = 0;
  async function capturePoint(east, north, expectedCode) {
    await moveToPosition(page, getSiteCoords(east, north));
    await clickButton(page, `Capture P${++pointCount}`);
    await expectText(page, `Captured P${pointCount} · ${expectedCode}`);
  }
  async function pickCode(searchText, title) {
    await clickButton(page, 'Codes');
    await fillFields(page, { 'Search codes': searchText });
    await clickRow(getDialog(page), title);
  }
  const pressCommand = (name) => page.getByRole('checkbox', { name, exact: true }).click();

  await pickCode('pave', 'EP · Edge of pavement');
  await capturePoint(0, 0, 'EP');
  await pickCode('pave', 'EP · Edge of pavement');
  await capturePoint(7, 0, 'EP1');
  await pressCommand('Start a curve');
  await capturePoint(7, 20, 'EP1 BC');
  await capturePoint(10, 27, 'EP1');
  await pressCommand('End the curve');
  await pressCommand('End the line');
  await expectAccessible(page);
  await capturePoint(17, 30, 'EP1 EC END');
  await selectOption(page, 'EP, open line');
  await capturePoint(0, 30, 'EP');

  await pickCode('tree', 'TREE · Tree');
  await clickButton(page, 'Size');
  await fillFields(page, { 'Trunk diameter': 0.3, Spread: 4, Species: 'Oak' });
  await clickButton(getDialog(page), 'Use for the next point');
  await clickButton(page, 'Offset');
  await fillFields(page, { Distance: 2.5 });
  await clickButton(page, 'Use offset');
  await capturePoint(0, 40, 'TREE 0.3 4');
  await capturePoint(0, 50, 'TREE');
  await clickButton(page, 'Points list, 8');
  await expect(getDialog(page)).toContainText(
    /P8 · TREE\D*334400\.000.*P7 · TREE 0\.3 4\D*334397\.500/,
  );
});

test('an unknown code is mapped, a bad command is corrected and a library is imported', async ({
  page,
}) => {
  const rows = [
    [0, 0, 'XK1'],
    [0, 9, 'XK1'],
    [5, 0, 'FENCE'],
    [5, 9, 'FENCE JPN99'],
  ];
  await openProject(page, '?tab=points', buildSurvey(rows));
  await clickButton(page, '1 code problem · 1 unknown code');
  await clickRow(page, 'XK');
  await clickRow(getDialog(page), 'BDY · Boundary');
  await expectText(page, 'XK is drawn as BDY');
  await expect(page.getByRole('heading', { name: 'Unknown codes' })).toBeHidden();

  await clickRow(page, '4 · FENCE JPN99');
  await expect(
    page.getByText('JPN99 is ignored: no other point is called 99').last(),
  ).toBeVisible();
  await fillFields(page, { Code: 'FENCE JPN2' });
  await leaveScreen(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Problems' })).toBeHidden();

  const file = { name: 'firm.csv', content: 'code,description,type\nAA,Gabion wall,line\n' };
  await chooseFile(page, () => selectMenuItem(page, 'Library menu', 'Import CSV'), file);
  await selectOption(page, 'Add to them');
  await clickButton(page, 'Use these codes');
  await clickRow(page, 'AA · Gabion wall');
  await fillFields(page, { Code: 'xk' });
  await clickButton(getDialog(page), 'Save');
  await expectText(page, 'XK is already used for Boundary');
  await expectAccessible(page);
  await fillFields(page, { Code: 'ab' });
  await clickButton(getDialog(page), 'Save');
  await expectText(page, 'AB saved');
  await page.reload();
  await expectText(page, 'AB · Gabion wall');
  await expectText(page, 'BOUNDARY · Excluded · XK');
});

test('a line is reordered, broken, joined and reversed on the map', async ({ page }) => {
  const positions = [
    [0, 0],
    [60, 40],
    [30, 0],
    [90, 40],
    [120, 80],
  ];
  await openProject(
    page,
    '?tab=map',
    buildSurvey(positions.map((position) => [...position, 'CL'])),
  );
  const line = page.getByTestId('map-drawing').locator('path[stroke-dasharray]').first();
  async function editLineAt(east, north) {
    const { left, bottom, width } = await line.evaluate(async (path) => {
      // A change of size reaches the map through a resize observer and then a render.
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      return path.getBoundingClientRect().toJSON();
    });
    await page.touchscreen.tap(left + (east * width) / 120, bottom - (north * width) / 120);
    await clickButton(page, 'Edit line');
  }

  await editLineAt(99, 52);
  await clickRow(getDialog(page), 'Reorder points');
  await clickButton(page, 'Sort along the line');
  await clickButton(page, 'Save');
  await expectText(page, 'CL reordered');

  await editLineAt(39, 12);
  await clickRow(getDialog(page), 'Removes the side from 3 to 2');
  await expectText(page, 'CL broken');
  await page.reload();
  await editLineAt(99, 52);
  await clickRow(getDialog(page), 'Join');
  await clickRow(getDialog(page), 'CL · 50.000 m');
  await expectText(page, 'Joined 2 to 3');

  await editLineAt(99, 52);
  await clickRow(getDialog(page), 'It now runs from 4 towards 5');
  await expectText(page, 'CL reversed');
  await editLineAt(39, 12);
  await expectText(page, 'It now runs from 2 towards 3');
  await clickRow(getDialog(page), 'Draw as coded');
  await expectText(page, 'CL is drawn as coded');
  await editLineAt(15, 10);
  await expectText(page, 'Removes the side from 1 to 2');
});
