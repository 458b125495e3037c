import {
  calculateResult,
  clickButton,
  clickRow,
  fillFields,
  getDialog,
  getResult,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { getGuidance, setPosition } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildSite, getSiteCoords } from '../support/site';

// Road A runs north at 2%. At chainage 456 its centreline is at 50.2, and a 4 m lane at -5% ends at 50.
test('a road is designed once, then pegged, sectioned and slope staked', async ({ page }) => {
  const site = buildSite();
  site.datasets = site.datasets.slice(0, 1);
  await openProject(page, '', site);

  await test.step('give the imported alignment a template', async () => {
    await openCalculator(page, 'Road');
    await selectOption(page, 'Imported or saved');
    await clickButton(page, 'Choose Alignment');
    await clickRow(getDialog(page), 'Road A');
    await clickButton(page, 'Template');
    await fillFields(page, {
      Title: 'Depot Road',
      'String 1 Name': 'Edge',
      'String 1 Width': 4,
      'String 1 Crossfall': -5,
    });
    await clickButton(page, 'Add string');
    await selectOption(page.getByRole('radiogroup', { name: 'String 2 Type' }), 'Batter');
    await fillFields(page, { 'String 2 Cut slope, 1 in': 1.5, 'String 2 Fill slope, 1 in': 2 });
    await clickButton(page, 'Pavement');
    await fillFields(page, { 'Layer 1 Name': 'Base', 'Layer 1 Thickness': 0.3 });
  });

  await test.step('peg the edge at formation level', async () => {
    await selectTab(page, 'Pegs');
    await selectOption(page, 'Edge');
    await selectOption(page, 'Under Base');
    await fillFields(page, { 'Peg interval': 20 });
    await calculateResult(page);
    await expect(
      getResult(page).getByRole('listitem', { name: /Peg CH460,.*Right level 49\.780 m/ }),
    ).toBeVisible();
  });

  await test.step('a batter that misses the ground says so', async () => {
    await selectTab(page, 'Sections');
    await clickRow(getDialog(page), 'From levels or points');
    await pasteRows(page, 'Shot 1 Chainage', [
      [456, -20, 52],
      [456, 4, 52],
      [456, 20, 70],
    ]);
    await clickButton(page, 'Calculate');
    await expect(
      page.getByText(/The right cut batter never meets the ground at chainage 456/),
    ).toBeVisible();
    await fillFields(page, { 'Shot 3 Ground': 52 });
    // 8 m at a mean depth of 1.9 + 0.3, and two batters of 3 m².
    await expect(await calculateResult(page)).toContainText('Cut area23.600 m²');
  });

  await test.step('each tab returns to its calculation', async () => {
    await selectTab(page, 'Pegs');
    await expect(getResult(page)).toContainText('Under Base');
    await selectTab(page, 'Design');
    await expect(getResult(page)).toContainText('Typical section at 446');
  });

  await test.step('stake the catch point and its offset stake', async () => {
    await setPosition(page, getSiteCoords(6, 10, 54));
    await selectTab(page, 'Stake out');
    await expect(page.getByRole('img', { name: 'Cross-section' })).toBeVisible();
    await clickButton(page, 'Any chainage, change chainage and offset');
    await selectOption(page, 'Slope stake');
    await selectOption(page, 'Right');
    await fillFields(getDialog(page), { Chainage: 456 });
    await clickButton(page, 'Apply');
    await expect(getGuidance(page)).toContainText('Distance1.000 m');

    await setPosition(page, getSiteCoords(7, 10, 54));
    await expect(getGuidance(page)).toContainText('Distance0.000 m');
    await clickButton(page, 'Store as staked');
    await expect(getDialog(page)).toContainText('C 2.00 @ 3.00 to hinge, 1 in 1.5');
    await clickButton(page, 'Store and next');
    await expect(getGuidance(page)).toContainText('Distance2.000 m');

    await setPosition(page, getSiteCoords(9, 10, 54.3));
    await expect(getGuidance(page)).toContainText('Distance0.000 m');
    await clickButton(page, 'Store as staked');
    await expect(getDialog(page)).toContainText('OS 2.00, C 0.30 to catch');
    await clickButton(page, 'Store and next');
    await expect(page.getByText('Ch 460 CATCH R')).toBeVisible();
    await leaveScreen(page);
  });
});
