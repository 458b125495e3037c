import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  createProject,
  expectText,
  getDialog,
  leaveScreen,
} from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';

test('persistence is requested once a project exists', async ({ page }) => {
  await page.addInitScript(() => {
    window.requestCount = 0;
    navigator.storage.persist = async () => ++window.requestCount > 0;
  });
  await page.goto('/');
  await expectText(page, 'No projects yet');
  expect(await page.evaluate(() => window.requestCount)).toBe(0);
  await createProject(page, 'Road A');
  expect(await page.evaluate(() => window.requestCount)).toBe(1);
});

test('iOS Safari is led to install the app, and to move its work there', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, {
      vendor: { value: 'Apple Computer, Inc.' },
      userAgent: { value: 'Mozilla/5.0 (iPhone)' },
    }),
  );
  await page.goto('/');
  await expectText(page, 'Install the app before real work');
  await expectAccessible(page);
  await createProject(page, 'Road A');
  await leaveScreen(page);
  await clickButton(page, 'Install the app');
  await expect(getDialog(page)).toContainText(/starts empty.+Add to Home Screen.+Restore a backup/);
  await captureDownload(page, () => clickButton(page, 'Back up all'));
  await clickButton(page, 'It is saved');
  await clickButton(page, 'Close');
  await expect(page.getByText(/^Backed up /)).toBeVisible();
});

test("Chromium's install prompt is offered until the app is installed", async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'No projects yet');
  await page.evaluate(() => {
    const prompt = async () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await clickButton(page, 'Install the app');
  await expect(page.getByText('Install the app before real work')).toBeHidden();
});
