import { readCatalog } from '../../scripts/messages/catalogFiles';
import { clickButton, clickRow, getDialog, leaveScreen } from '../support/browser/app';
import { exportPdfText } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { readPageText, replaceCatalog } from '../support/browser/languages';
import { SYDNEY } from '../support/browser/location';
import { waitForPrecache } from '../support/browser/offline';
import { restoreProjects } from '../support/browser/restoreProjects';
import { listRouteUrls, navigateInApp } from '../support/browser/routes';
import { buildExampleProject } from '../support/exampleProject';
import { buildPseudoCatalog } from '../support/pseudoLocale';

const [spanish, french] = ['es', 'fr'].map(readCatalog);
/** Proper names, notations and the months of Spanish dates. */
const INVARIANT_TEXT = `English Español Français tiles.openfreemap.org ddd.mmss
  ene feb mar abr may jun jul ago sept oct nov dic`;

const listWords = (text) => text.match(/[A-Z]?[a-z]{3,}|[A-Z][a-z]{2}/g) ?? [];

async function chooseLanguage(page, settingTitle, languageName) {
  await clickRow(page, settingTitle);
  await getDialog(page).getByText(languageName).click();
}

function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** The words of the names and notes in `contents`. */
function listDataWords(contents) {
  const texts = [INVARIANT_TEXT];
  JSON.stringify(contents, (key, value) => {
    if (/^(name|title|code|body)$/.test(key) && typeof value === 'string') texts.push(value);
    return value;
  });
  return new Set(texts.flatMap(listWords));
}

test.describe(() => {
  test.use({ locale: 'es-MX', serviceWorkers: 'allow' });

  test('the app follows the device, and another language loads offline and is kept', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await clickButton(page, spanish.Settings);
    await waitForPrecache(page);
    await context.setOffline(true);
    await chooseLanguage(page, spanish.Language, 'Français');
    await expectHeading(page, french.Settings);
    await leaveScreen(page, french.Back);
    await clickButton(page, french.Settings);
    await expectHeading(page, french.Settings);
    await page.reload();
    await expectHeading(page, french.Settings);
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });
});

test('a PDF is in the report language, and only that catalog is loaded', async ({ page }) => {
  const loadedCodes = [];
  page.on('request', (request) =>
    loadedCodes.push(...(request.url().match(/(?<=\/)(es|fr)(?=-\w+\.js)/g) ?? [])),
  );
  const contents = buildExampleProject();
  await restoreProjects(page, [contents]);
  await page.goto('/settings');
  await chooseLanguage(page, 'Report language', 'Français');
  await expect(page.getByRole('button', { name: /Report language.*Français/ })).toBeVisible();
  const { id } = contents.calculations.find(({ type, result }) => type === 'traverse' && result);
  await page.goto(`/project/${contents.project.id}/calculation/${id}`);
  const text = await exportPdfText(page);
  expect(text).toContain(french.Method);
  expect(text).not.toMatch(/Method|misclosure/i);
  await expectHeading(page, 'Method');
  expect(loadedCodes).toEqual(['fr']);
});

test.describe(() => {
  test.use({
    viewport: { width: 320, height: 640 },
    permissions: ['geolocation'],
    geolocation: SYDNEY,
  });

  for (const subject of ['route', 'calculator'])
    test(`no ${subject} has untranslated or clipped text in a pseudo-locale`, async ({ page }) => {
      test.slow();
      const catalog = buildPseudoCatalog();
      const contents = buildExampleProject();
      const dataWords = listDataWords(contents);
      await replaceCatalog(page, 'es', catalog);
      await restoreProjects(page, [contents]);
      await page.goto('/settings');
      await chooseLanguage(page, 'Language', 'Español');
      await expectHeading(page, catalog.Settings);

      // The sample's records are English.
      const urls =
        subject === 'route'
          ? listRouteUrls(contents).filter((url) => url !== '/sample')
          : contents.calculations.map(
              ({ id }) => `/project/${contents.project.id}/calculation/${id}`,
            );
      const menuNames = Object.keys(catalog).flatMap((id) =>
        /^[\w ]+ menu$/.test(id) ? catalog[id] : [],
      );
      const menuButton = page.locator(
        menuNames.map((name) => `[aria-label="${name}"]:visible`).join(),
      );
      let menuCount = 0;
      const urlsByFailure = {};
      for (const url of urls) {
        await navigateInApp(page, url);
        await page.waitForFunction(() => !document.querySelector('[role=progressbar]'));
        const hasMenu = (subject === 'route' || menuCount === 0) && (await menuButton.count()) > 0;
        if (hasMenu) {
          await menuButton.click();
          await expect(getDialog(page)).toBeVisible();
          menuCount++;
        }
        const { texts, clippedTexts } = await readPageText(page);
        if (hasMenu) await clickButton(getDialog(page), catalog.Close);
        for (const word of texts.flatMap(listWords))
          if (!dataWords.has(word)) urlsByFailure[`untranslated: ${word}`] ??= url;
        // A long name of the user's may end in an ellipsis.
        for (const text of clippedTexts)
          if (text.includes('é')) urlsByFailure[`clipped: ${text}`] ??= url;
      }
      expect(menuCount).toBeGreaterThan(0);
      expect(urlsByFailure).toEqual({});
    });
});
