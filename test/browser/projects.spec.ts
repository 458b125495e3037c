import {
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  getField,
  leaveScreen,
  selectMenuItem,
  selectTab,
} from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Road A');
});

test('a project is renamed, and deleted after confirmation', async ({ page }) => {
  await leaveScreen(page);
  await selectMenuItem(page, 'Actions for Road A', 'Rename');
  await fillFields(page, { 'Project name': 'x'.repeat(81) });
  await clickButton(getDialog(page), 'Rename');
  await expect(page.getByText('Use at most 80 characters (now 81)')).toBeVisible();
  await fillFields(page, { 'Project name': '<b>Lot #4</b>' });
  await clickButton(getDialog(page), 'Rename');
  await expect(page.getByText('<b>Lot #4</b>')).toBeVisible();
  await selectMenuItem(page, 'Actions for <b>Lot #4</b>', 'Delete');
  await clickButton(page, 'Delete project');
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('the menus stay short, and the four calculators are two taps away', async ({ page }) => {
  // Each count includes the sheet's Close button.
  const buttons = getDialog(page).getByRole('button');
  await clickButton(page, 'Project menu');
  await expect(buttons).toHaveCount(7 + 1);
  await clickButton(getDialog(page), 'Close');
  await clickButton(page, 'New');
  for (const name of ['Traverse', 'Area', 'Curve', 'Volume'])
    await expect(getDialog(page).getByText(name, { exact: true })).toBeInViewport();
  expect(await buttons.count()).toBeLessThan(26 + 1);
});

test('a note is saved on leaving, exported, deleted and restored', async ({ page }) => {
  await selectTab(page, 'Notes');
  await clickButton(page, 'New note');
  await fillFields(page, { Note: 'Found 5/8" rod' });
  await clickButton(page, 'Done');
  await expect(page.getByText('Enter a title')).toBeVisible();
  await fillFields(page, { Note: 'x'.repeat(20001) });
  await expect(page.getByText('this holds at most 20000 characters')).toBeVisible();
  await fillFields(page, { Title: 'North corner' });
  await leaveScreen(page);

  const file = await captureDownload(page, () => clickButton(page, 'Export'));
  expect(file.text).toMatch(/North corner\n.*\n\nFound 5\/8" rod\n$/);
  await clickRow(page, 'North corner');
  await leaveScreen(page, 'Delete note');
  await expect(page.getByText('No notes yet')).toBeVisible();
  await clickButton(page, 'Undo');
  await clickRow(page, 'North corner');
  await expect(getField(page, 'Note')).toHaveValue('Found 5/8" rod');
});
