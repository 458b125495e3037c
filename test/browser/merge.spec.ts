import { buildBackupFile } from '../support/backupFile';
import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  getField,
  selectOption,
} from '../support/browser/app';
import { chooseFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { chooseBackupFile, openProject } from '../support/browser/restoreProjects';
import { buildNote, buildPoint, buildProject } from '../support/records';

test('merges another crew’s backup, and numbers new points in the crew’s range', async ({
  page,
}) => {
  const project = buildProject({ id: 'site' });
  const createPoint = (name, e, n) => buildPoint('site', name, { e, n, z: 50 });
  const control = createPoint('CP1', 1000, 2000);
  const file = buildBackupFile([
    {
      project: { ...project, createdAt: 1 },
      notes: [buildNote('site')],
      points: [
        { ...control, z: 50.02 },
        createPoint('CP2', 1100.005, 2000.012),
        createPoint('101', 1040, 2070),
      ],
    },
  ]);
  const chooseBackup = (backup) =>
    chooseFile(page, () => clickButton(page, 'Choose backup'), backup);
  await openProject(page, '', {
    project,
    points: [control, createPoint('CP2', 1100, 2000), createPoint('101', 1010, 2010)],
  });
  await page.goto('/backup');
  await clickRow(page, 'Your crew');
  await fillFields(getDialog(page), {
    'Crew name': 'North',
    'First point number': '1000',
    'Last point number': '1999',
  });
  await clickButton(getDialog(page), 'Save');
  await expect(getDialog(page)).toBeHidden();
  await page.goto('/project/site/import');
  await clickButton(page, 'Merge another crew’s backup');
  await expectText(page, 'North · Points 1000 to 1999');

  await chooseBackup({ name: 'points.csv', content: 'A,1,2' });
  await expectText(page, 'Nothing was merged');
  await chooseBackup(file);
  for (const text of ['CP2_2', '0.013 m', '1000', '1 record needs your choice'])
    await expectText(page, text);
  await expectAccessible(page);
  await selectOption(page, 'Mine');
  await clickButton(page, 'Merge');
  await expectText(page, 'Merged the work of Other crew');
  await expectText(page, 'CP2_2');

  await page.goto('/backup');
  await chooseBackupFile(page, file);
  await clickButton(page, 'Merge instead');
  await expectText(page, 'This project already has the work in this backup.');
  await page.goto('/project/site/point/new');
  await expect(getField(page, 'Name')).toHaveValue('1001');
});
