/** Waits until the site is precached. Requires `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForPrecache(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}
