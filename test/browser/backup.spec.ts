import { execFileSync } from 'node:child_process';

import { wrapBytes } from '@/core/byteSource';

import { buildBackupArchive, joinParts, parseBackupFile } from '../support/backupFile';
import { expectAccessible } from '../support/browser/accessibility';
import { clickButton, expectText, selectMenuItem } from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { listStoredKeys } from '../support/browser/indexedDb';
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
    {
      ...expected,
      project: { ...expected.project, lastBackupAt: createdAt },
      records: { mergeBaselines: [expect.objectContaining({ id: 'restore:first' })] },
    },
  ]);
  await expect(page.getByText('Never backed up')).toBeVisible();
  await clickButton(page, 'It is saved');
  await expect(page.getByText('Up to date')).toBeVisible();
  await expectAccessible(page);

  await chooseBackupFile(page, { name, content: bytes });
  await clickButton(page, 'Restore 1 project');
  await clickButton(page, 'Open project');
  await expect(page.getByRole('heading', { name: 'Road A (restored)' })).toBeVisible();
});

test('a cancelled share sheet leaves the project not backed up', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async () => {
      window.isShareCancelled = true;
      throw new DOMException('Share canceled', 'AbortError');
    };
  });
  await restoreProjects(page, [{ project: buildProject() }]);
  await selectMenuItem(page, 'Back up all', 'Share');
  await page.waitForFunction(() => window.isShareCancelled);
  await captureDownload(page, () => selectMenuItem(page, 'Back up all', 'Save to device'));
  await clickButton(page, 'Not saved');
  await page.reload();
  await expectText(page, 'Never backed up');
});

test("a project's blobs go through restore and backup, and are deleted with it", async ({
  page,
}) => {
  const photo = Buffer.alloc(100_000, 'photo');
  const {
    parts,
    blobIds: [blobId],
  } = await buildBackupArchive([wrapBytes(photo)]);
  await page.goto('/backup');
  await chooseBackupFile(page, { name: 'backup.tar', content: await joinParts(parts) });
  await clickButton(page, 'Restore 1 project');
  await expectText(page, '1 project restored');
  await page.reload();

  const { name, bytes } = await captureDownload(page, () => clickButton(page, 'Back up all'));
  expect(name).toMatch(/\.tar$/);
  expect(
    execFileSync('tar', ['-xOf', '-', `blobs/${blobId}`], { input: bytes }).equals(photo),
  ).toBe(true);

  await page.goto('/');
  await selectMenuItem(page, 'Actions for Road A', 'Delete');
  await clickButton(page, 'Delete project');
  await expect.poll(() => listStoredKeys(page, 'survey-blobs')).toEqual([]);
});
