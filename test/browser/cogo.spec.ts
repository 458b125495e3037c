import {
  calculateResult,
  clickButton,
  clickRow,
  fillFields,
  getResult,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectMenuItem,
  selectOption,
  selectTab,
  storePoints,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { buildPoint, buildProject } from '../support/records';
import { buildSite } from '../support/site';

test('two selected points become an inverse on the ground or the grid', async ({ page }) => {
  await openProject(page, '?tab=points', buildSite());
  await clickButton(page, 'Select');
  for (const name of [/^A1/, /^A2/]) await page.getByRole('checkbox', { name }).click();
  await selectMenuItem(page, 'Calculate with 2 points', 'Inverse');
  // 20 m ÷ (0.999938 grid factor × 0.999989 for 73 m of ellipsoidal height).
  await expect(await calculateResult(page)).toContainText(
    /Bearing90°00'00"Ground distance20\.001 m.*Grid distance20\.000 m/,
  );
  await selectOption(page, 'Grid');
  await expect(await calculateResult(page)).toContainText(
    /Grid distance20\.000 m.*Ground distance20\.001 m/,
  );
});

test('a changed control point carries through a traverse and a radiation to an area', async ({
  page,
}) => {
  const points = [
    buildPoint('site', 'CP1', { e: 1000, n: 1000 }),
    buildPoint('site', 'IP', { e: 1050, n: 1000 }),
  ];
  await openProject(page, '', { project: buildProject({ id: 'site' }), points });

  await openCalculator(page, 'Traverse');
  await fillFields(page, { 'Start Name': 'CP1' });
  await pasteRows(
    page,
    'Leg 1 Bearing',
    [90, 180, 270, 0].map((bearing) => [bearing, 100]),
  );
  await calculateResult(page);
  await storePoints(page, 3);
  await leaveScreen(page);

  // T1 is at E 1100, N 1000, so the shots fall 20 m north and south of it.
  await openCalculator(page, 'Total station', 'Radiation');
  await fillFields(page, { 'Station Name': 'T1', 'Backsight point Name': 'CP1' });
  await pasteRows(
    page,
    'Shot 1 Angle',
    [90, 270].map((angle) => [angle, 20]),
  );
  await calculateResult(page);
  await storePoints(page, 2);
  await leaveScreen(page);

  // A triangle of base 40 m, whose apex IP does not depend on CP1.
  await openCalculator(page, 'Area');
  await fillFields(page, {
    Title: 'Plot',
    'Point 1 Name': 'IP',
    'Point 2 Name': 'S1',
    'Point 3 Name': 'S2',
  });
  await expect(await calculateResult(page)).toContainText('1000.000 m²');
  await leaveScreen(page);

  const expectState = async (easting, area) => {
    await selectTab(page, 'Points');
    await expect(page.getByRole('button', { name: /^S1/ })).toContainText(easting);
    await selectTab(page, 'Calculations');
    await clickRow(page, 'Plot');
    await expect(getResult(page)).toContainText(area);
    await leaveScreen(page);
  };
  const updateAll = async () => {
    await clickButton(page, 'Review update');
    await expect(page.getByText('Area: 1000.000 → 1010.000 m²')).toBeVisible();
    await clickButton(page, 'Update all');
    await expect(page.getByText('Results and points updated')).toBeVisible();
  };

  await selectTab(page, 'Points');
  await clickRow(page, 'CP1');
  await fillFields(page, { E: '1000.5' });
  await clickButton(page, 'Save');
  await leaveScreen(page, 'Update later');
  await expect(page.getByRole('button', { name: /^CP1/ })).toContainText('1000.500');
  await expect(page.getByRole('button', { name: /^S1/ })).toContainText('1100.000');

  await updateAll();
  await expect(page.getByRole('button', { name: /^S1/ })).toContainText('1100.500');
  await clickButton(page, 'Undo');
  await expectState('1100.000', '1000.000 m²');

  await updateAll();
  await expectState('1100.500', '1010.000 m²');
  await expect(page.getByRole('button', { name: 'Review update' })).toBeHidden();
});
