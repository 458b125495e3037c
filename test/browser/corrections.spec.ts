import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  expectText,
  fillFields,
  getDialog,
  leaveScreen,
  openCalculator,
  selectMenuItem,
  selectTab,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { chooseBackupFile, openProject } from '../support/browser/restoreProjects';
import { buildProject } from '../support/records';
import { buildTraverseChain } from '../support/traverseChain';

function openChain(page) {
  const project = buildProject({ id: 'site', georeference: { system: { kind: 'local' } } });
  return openProject(page, '?tab=points', { project, ...buildTraverseChain(2) });
}

test('a second corner is stored beside the first', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Corners');
  await openCalculator(page, 'Intersection');
  await fillFields(page, {
    'Point A E': 1000,
    'Point A N': 1000,
    'Point B E': 1030,
    'Point B N': 1000,
  });
  for (const [name, bearingA, bearingB] of [
    ['CORNER1', 45, 315],
    ['CORNER2', 135, 225],
  ]) {
    await fillFields(page, { 'Bearing from A': bearingA, 'Bearing from B': bearingB });
    await calculateResult(page);
    await clickButton(page, 'Store 1 point');
    await fillFields(getDialog(page), { Name: name });
    await clickButton(getDialog(page), 'Store');
    await expect(getDialog(page)).toBeHidden();
  }
  await leaveScreen(page);
  await selectTab(page, 'Points');
  await expect(page.getByRole('button', { name: /^CORNER1/ })).toContainText('N 1015.000');
  await expect(page.getByRole('button', { name: /^CORNER2/ })).toContainText('N 985.000');
});

test('a postponed correction is applied before an export', async ({ page }) => {
  await openChain(page);
  await clickRow(page, 'S0');
  await fillFields(page, { N: 0.25 });
  await clickButton(page, 'Save');
  await expect(getDialog(page)).toContainText('Points that would move');
  await leaveScreen(page, 'Update later');
  await expect(page.getByText('Stale', { exact: true })).toHaveCount(2);
  await page.reload();
  await clickButton(page, 'Export CSV');
  const download = page.waitForEvent('download');
  await clickButton(getDialog(page), 'Update and continue');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('S2,,200.0000,0.2500');
});

test('a deleted point is named with its users, and restored after a restart', async ({ page }) => {
  await openChain(page);
  await clickRow(page, 'S1');
  await clickButton(page, 'Delete point');
  await expect(getDialog(page)).toContainText('Used by To S2');
  await leaveScreen(page, 'Delete');
  await expectText(page, 'S1 deleted');
  await page.reload();
  await expectText(page, 'Stale');
  await selectMenuItem(page, 'Project menu', 'Recently deleted');
  await clickButton(page, 'Restore S1');
  await expectText(page, 'Nothing deleted');
  await leaveScreen(page);
  await expectText(page, 'S1');
  await expect(page.getByText('Stale', { exact: true })).toBeHidden();
});

test('a version 1 project is upgraded when it is opened, and shows what was left wrong', async ({
  page,
}) => {
  await page.goto('/backup');
  await chooseBackupFile(page, {
    name: 'backup.jsonl',
    content: gunzipSync(readFileSync('test/fixtures/upgrade/version-1.jsonl.gz')),
  });
  await clickButton(page, 'Restore 2 projects');
  await expectText(page, '2 projects restored');
  await page.goto('/');
  await clickRow(page, 'Faults');
  await clickButton(page, 'Review update');
  await leaveScreen(page, 'Update all');
  await expectText(page, 'Pyramid');
  await expect(page.getByText('Stale', { exact: true })).toBeHidden();
});
