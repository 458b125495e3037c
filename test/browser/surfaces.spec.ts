import {
  calculateResult,
  clickButton,
  clickRow,
  expectSaved,
  fillFields,
  getDialog,
  getResult,
  openCalculator,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { restoreProjects } from '../support/browser/restoreProjects';
import { parseCsvRecords } from '../support/csvRecords';
import { buildPoint, buildProject, buildProjectContents } from '../support/records';
import { generateCone } from '../support/surfaces';

test('selected points give a volume, contours and a surface for other tools', async ({ page }) => {
  const project = buildProject({ name: 'Quarry' });
  const points = generateCone(59).map((point) => buildPoint(project.id, point.name, point));
  await restoreProjects(page, [buildProjectContents({ project, points })]);
  await page.goto(`/project/${project.id}`);

  await selectTab(page, 'Points');
  await clickButton(page, 'Select');
  await clickButton(page, 'Select all');
  await clickButton(page, 'Calculate with 60 points');
  await clickRow(getDialog(page), 'Surface volume');
  await fillFields(page, { Title: 'Gravel' });
  // A pyramid of height 6 on a regular polygon of 59 sides and circumradius 10.
  await expect(await calculateResult(page)).toContainText('627.132');
  await expect(getResult(page)).toContainText('Contours every 0.500 m');
  await expectSaved(page);

  await page.goto(`/project/${project.id}/plan`);
  await expect(page.getByText('Cut under 6.000 m')).toBeVisible();

  await page.goto(`/project/${project.id}`);
  await openCalculator(page, 'Surface volume');
  await selectOption(page, 'Saved surface');
  await clickButton(page, 'Choose Surface');
  await clickRow(getDialog(page), 'Gravel');
  await selectOption(page, 'Level');
  await fillFields(page, { 'Base level': '53' });
  await calculateResult(page);
  const file = await captureDownload(page, () => clickButton(page, 'Export CSV'));
  // The upper half of a pyramid holds an eighth of its volume.
  expect(parseCsvRecords(file.text)[0]).toMatchObject({ total_cut_m3: '78.3914' });
});
