import { parseBackupFile } from '../support/backupFile';
import { expectAccessible } from '../support/browser/accessibility';
import { clickButton } from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { chooseBackupFile, restoreProjects } from '../support/browser/restoreProjects';
import {
  buildCalculation,
  buildDataset,
  buildNote,
  buildPoints,
  buildProject,
} from '../support/records';

test('a project goes through restore, a reload and backup with nothing changed', async ({
  page,
}) => {
  const expected = {
    project: buildProject({ id: 'project' }),
    points: buildPoints('project', 20_000),
    notes: [buildNote('project', { body: 'Ø300 測量 📍' })],
    calculations: [buildCalculation('project')],
    datasets: [buildDataset('project')],
  };
  await restoreProjects(page, [expected]);
  await page.reload();
  await expect(page.getByText('Never backed up')).toBeVisible();

  const { name, bytes } = await captureDownload(page, () => clickButton(page, 'Back up all'));
  expect(name).toMatch(/^Road-A_backup_\d{8}-\d{4}\.jsonl$/);
  const { createdAt, projects } = parseBackupFile(bytes);
  expect(projects).toEqual([
    { ...expected, project: { ...expected.project, lastBackupAt: createdAt } },
  ]);
  await expect(page.getByText('Up to date')).toBeVisible();
  await expectAccessible(page);

  await chooseBackupFile(page, { name, content: bytes });
  await clickButton(page, 'Restore 1 project');
  await clickButton(page, 'Open project');
  await expect(page.getByRole('heading', { name: 'Road A (restored)' })).toBeVisible();
});
