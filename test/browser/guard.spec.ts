import { startSiteServer } from '../../scripts/site/siteServer';
import { createBrowserGuard } from '../support/browser/browserGuard';
import { expect, test } from '../support/browser/fixtures';

test('the guard reports another origin and a page error until they are allowed', async ({
  browser,
  baseURL,
}) => {
  const otherServer = await startSiteServer('dist');
  const context = await browser.newContext();
  try {
    const guard = createBrowserGuard(baseURL);
    guard.watchContext(context);
    const page = await context.newPage();
    await page.goto(baseURL);
    await expect(page.getByText('No projects yet')).toBeVisible();
    expect(guard.listViolations()).toEqual([]);

    await page.evaluate(async (url) => {
      await fetch(url, { mode: 'no-cors' });
      reportError(new Error('deliberate error'));
    }, otherServer.origin);
    await expect
      .poll(guard.listViolations)
      .toEqual([`Request to ${otherServer.origin}/`, expect.stringContaining('deliberate error')]);

    guard.allowTileServer(otherServer.origin);
    guard.allowPageError(/deliberate error/);
    expect(guard.listViolations()).toEqual([]);
  } finally {
    await context.close();
    await otherServer.stop();
  }
});
