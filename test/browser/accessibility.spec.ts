import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  getDialog,
  getField,
  getResult,
  leaveScreen,
  selectTab,
  waitForElement,
} from '../support/browser/app';
import { DESKTOP_CONTEXT_OPTIONS } from '../support/browser/chromium';
import { expect, test } from '../support/browser/fixtures';
import { runWithPendingSaves } from '../support/browser/indexedDb';
import { SYDNEY } from '../support/browser/location';
import { restoreProjects } from '../support/browser/restoreProjects';
import { listRouteUrls, navigateInApp } from '../support/browser/routes';
import { buildExampleProject } from '../support/exampleProject';

/** Between them, these have every kind of field and every part of a report. */
const CALCULATOR_TYPES = ['traverse', 'deed', 'level-book', 'surface-volume'];

test.use({
  permissions: ['geolocation'],
  geolocation: SYDNEY,
});

async function expectUsableScreen(page) {
  await waitForElement(page, '[role=heading]');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
}

test.describe(() => {
  test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

  test('every route passes axe at 320 dp in the dark theme', async ({ page }) => {
    test.slow();
    const contents = buildExampleProject();
    await restoreProjects(page, [contents]);
    for (const url of listRouteUrls(contents).filter((route) => route !== '/sample')) {
      await navigateInApp(page, url);
      await expectUsableScreen(page);
    }
    // This route redirects once its project is saved, which must not happen during a scan.
    await runWithPendingSaves(page, async () => {
      await navigateInApp(page, '/sample');
      await expectUsableScreen(page);
      await expect(page).toHaveURL(/\/sample$/);
    });
    await expect(page.getByRole('tab', { name: 'Calculations' })).toBeVisible();
    await expectUsableScreen(page);
  });
});

test('tabs, sheets, results, errors and the keypad pass axe', async ({ page }) => {
  const contents = buildExampleProject();
  contents.calculations = contents.calculations.filter(
    ({ type, result }) => result && CALCULATOR_TYPES.includes(type),
  );
  await restoreProjects(page, [{ ...contents, datasets: [] }]);
  await page.goto(`/project/${contents.project.id}`);
  for (const tabName of ['Notes', 'Points', 'Calculations']) {
    await selectTab(page, tabName);
    await expectUsableScreen(page);
  }
  await clickButton(page, 'New');
  await expectUsableScreen(page);
  await clickButton(page, 'Close');
  for (const { title } of contents.calculations) {
    await clickRow(page, title);
    await expect(page.getByRole('heading', { name: 'Method' })).toBeVisible();
    await expectUsableScreen(page);
    await leaveScreen(page);
  }
  await clickButton(page, 'New');
  await clickRow(getDialog(page), 'Curve');
  await clickButton(page, 'Calculate');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await getField(page, 'Radius R').tap();
  await expectUsableScreen(page);
});

test.describe(() => {
  test.use(DESKTOP_CONTEXT_OPTIONS);

  test('a curve is calculated with the keyboard alone', async ({ page }) => {
    const tabTo = async (locator) => {
      await expect(locator).toBeVisible();
      const isFocused = () => locator.evaluate((element) => element === document.activeElement);
      for (let count = 0; count < 40 && !(await isFocused()); count++)
        await page.keyboard.press('Tab');
      await expect(locator).toBeFocused();
    };
    const pressControl = async (role, name) => {
      await tabTo(page.getByRole(role, { name }));
      await page.keyboard.press('Space');
    };
    await page.goto('/');
    await pressControl('button', 'Create project');
    await expect(getField(page, 'Project name')).toBeFocused();
    await page.keyboard.type('Road A\n');
    await expect(getDialog(page)).toHaveCount(0);
    await pressControl('button', /^Road A/);
    await pressControl('button', /^New$/);
    await pressControl('button', /^Curve$/);
    await pressControl('radio', 'R+T');
    await tabTo(getField(page, 'Radius R'));
    await page.keyboard.type('200\n200');
    await pressControl('button', /^Calculate$/);
    await expect(getResult(page)).toContainText('90°00\'00"');
  });
});
