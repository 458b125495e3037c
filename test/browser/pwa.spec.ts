import { cpSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listRoutePatterns } from '../../scripts/site/routes';
import { writeServiceWorker } from '../../scripts/site/serviceWorker';
import { startSiteServer } from '../../scripts/site/siteServer';
import { clickButton, waitForElement } from '../support/browser/app';
import { expect, test as baseTest } from '../support/browser/fixtures';
import { waitForPrecache } from '../support/browser/offline';

/** Files that only the host or the browser reads. */
const HOST_FILES = ['sw.js', 'metadata.json', '.nojekyll'];

/** A copy of dist/ on a static host with no rewrite rule, which the test may change or stop. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, provide, testInfo) => {
    const directory = testInfo.outputPath('site');
    cpSync('dist', directory, { recursive: true });
    const server = await startSiteServer(directory, { rewritesRoutes: false });
    await provide({ ...server, directory });
    await server.stop();
    rmSync(directory, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.origin),
});

function listAppFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => !HOST_FILES.includes(name) && !name.endsWith('.html'))
    .map((name) => ({ name, stats: statSync(path.join(directory, name)) }))
    .filter(({ stats }) => stats.isFile())
    .map(({ name, stats }) => ({ url: `/${name.replaceAll(path.sep, '/')}`, size: stats.size }));
}

function fetchFiles(page, files) {
  return page.evaluate(
    (urls) => {
      async function fetchFile(url) {
        const response = await fetch(url, { cache: 'no-store' }).catch(() => null);
        return { url, size: response?.ok ? (await response.blob()).size : null };
      }
      return Promise.all(urls.map(fetchFile));
    },
    files.map(({ url }) => url),
  );
}

async function enterProjectName(page) {
  await page.goto('/');
  await clickButton(page, 'Create project');
  await page.getByRole('textbox').fill('Road A');
}

async function submitProjectName(page) {
  await clickButton(page, 'Create');
  await page.getByText('Road A').click();
  await page.waitForURL('/project/*');
}

async function expectScreen(page) {
  await waitForElement(page, '[role=heading]');
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByText('This screen stopped working')).toHaveCount(0);
}

test('routes without parameters open on a host with no rewrite rule', async ({ page, site }) => {
  for (const url of listRoutePatterns().filter((pattern) => !pattern.includes('['))) {
    expect((await page.goto(url)).status(), url).toBe(200);
    await expectScreen(page);
  }
  const readPage = (name) => readFileSync(path.join(site.directory, name), 'utf8');
  expect(readPage('404.html')).toBe(readPage('index.html'));
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app is installable', async ({ page, context }) => {
    await page.goto('/');
    await waitForPrecache(page);

    const session = await context.newCDPSession(page);
    const { errors, data } = await session.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    const manifest = JSON.parse(data);
    expect(manifest).toMatchObject({ name: await page.title(), display: 'standalone' });
    for (const { src } of manifest.icons) await expect(await page.request.get(src)).toBeOK();
    // A Playwright context is incognito, where Chromium installs nothing.
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  });

  test('after one visit, every file and deep link opens offline', async ({
    page,
    context,
    site,
  }) => {
    await page.goto('/');
    await waitForPrecache(page);
    await site.stop();
    await context.setOffline(true);

    const files = listAppFiles(site.directory);
    expect(await fetchFiles(page, files)).toEqual(files);

    await enterProjectName(page);
    await submitProjectName(page);
    const projectId = new URL(page.url()).pathname.split('/')[2];
    for (const pattern of listRoutePatterns()) {
      await test.step(pattern, async () => {
        await page.goto(pattern.replace('[projectId]', projectId).replace(/\[\w+\]/g, 'unsavedId'));
        await expectScreen(page);
      });
    }
  });

  test('an update leaves entry untouched and applies at the next start', async ({
    page,
    context,
    site,
  }) => {
    await enterProjectName(page);
    await waitForPrecache(page);

    // The new release has another page and none of the old chunks.
    const oldFiles = listAppFiles(site.directory);
    rmSync(path.join(site.directory, '_expo'), { recursive: true });
    writeFileSync(path.join(site.directory, 'index.html'), '<title>Release 2</title>');
    await writeServiceWorker(site.directory);
    const [newWorker] = await Promise.all([
      context.waitForEvent('serviceworker'),
      page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update())),
    ]);
    const getNewWorkerState = () => newWorker.evaluate(() => self.serviceWorker.state);
    await expect.poll(getNewWorkerState).toBe('installed');

    await expect(page.getByRole('textbox')).toHaveValue('Road A');
    await submitProjectName(page);
    expect(await fetchFiles(page, oldFiles)).toEqual(oldFiles);

    await page.close();
    await expect.poll(getNewWorkerState).toBe('activated');
    const nextPage = await context.newPage();
    await nextPage.goto('/');
    await expect(nextPage).toHaveTitle('Release 2');
  });
});
