import {
  calculateResult,
  clickButton,
  createProject,
  fillFields,
  getDialog,
  getField,
  getResult,
  leaveScreen,
  openCalculator,
  selectMenuItem,
  selectOption,
  selectTab,
  storePoints,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile, getAnswer } from '../support/browser/importSteps';
import { buildPileDrawing } from '../support/buildings';

async function importFile(page, name, content, answers = []) {
  await selectMenuItem(page, 'Project menu', 'Import');
  await chooseImportFile(page, name, content);
  for (const answer of answers) await getAnswer(page, answer).click();
  await leaveScreen(page, 'Import');
}

test('an outline that does not close says so beside the wall', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'House');
  await openCalculator(page, 'Building');
  await clickButton(page, 'Add wall');
  await fillFields(page, {
    'Wall 1 Length': 12,
    'Wall 2 Length': 5,
    'Wall 3 Length': 12.3,
    'Wall 4 Length': 5,
  });
  await clickButton(page, 'Calculate');
  await expect(page.getByText(/12\.000.m would close it/)).toBeVisible();
  await fillFields(page, { 'Wall 3 Length': 12 });
  await expect(await calculateResult(page)).toContainText('13.000');
});

test('the piles of a drawing become points, and one tap compares the survey', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Piling');
  await importFile(page, 'plan.dxf', buildPileDrawing(), ['Local grid', 'Millimetres']);
  await importFile(
    page,
    'survey.csv',
    'name,easting,northing,code\n500,6.03,6.04,ASB\n501,0,0.01,ASB',
  );
  await openCalculator(page, 'Building');
  await selectOption(page, 'Drawing');
  await selectMenuItem(page, 'Choose Drawing', 'plan');
  await selectMenuItem(page, 'Choose Centres of layer', 'PILES');
  await calculateResult(page);
  await storePoints(page, 6);
  await selectTab(page, 'As built');
  await expect(getResult(page)).toContainText(/Largest deviation, at B2\s*0\.050/);
  await expect(getResult(page)).toContainText('A2, B1, C1, C2');
  await selectTab(page, 'Set out');
  await expect(page.getByText('6 project points came from this calculation')).toBeVisible();

  await selectOption(page, 'By points');
  await clickButton(page, 'Choose Pair 1 Building mark');
  const label = await getDialog(page).getByText('B2', { exact: true }).last().boundingBox();
  await page.mouse.click(label.x, label.y + label.height / 2);
  await clickButton(page, 'Use point');
  await expect(getField(page, 'Pair 1 Building mark')).toHaveValue('B2');
  await fillFields(page, {
    'Pair 1 On site E': 100,
    'Pair 1 On site N': 100,
    'Pair 2 On site E': 106,
    'Pair 2 On site N': 100,
    'Pair 2 Building mark': 'C2',
  });
  await calculateResult(page);
  await leaveScreen(page);
  await clickButton(page, 'Stake out');
  await expect(page.getByRole('button', { name: /Linework/ })).toHaveText([/^Building 1/]);
});
