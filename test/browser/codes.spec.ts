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
  await fillFields(page, { Code: 'ab' });
  await clickButton(getDialog(page), 'Save');
  await expectText(page, 'AB saved');
  await page.reload();
  await expectText(page, 'AB · Gabion wall');
  await expectText(page, 'BOUNDARY · Excluded · XK');
});
