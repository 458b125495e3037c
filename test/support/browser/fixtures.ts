import { expect, test as baseTest } from '@playwright/test';

import { startSiteServer } from '../../../scripts/site/siteServer';
import { createBrowserGuard } from './browserGuard';

export { expect };

export const test = baseTest.extend({
  siteServer: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startSiteServer('dist');
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ siteServer }, provide) => provide(siteServer.origin),
  guard: [
    async ({ context, baseURL }, provide) => {
      const guard = createBrowserGuard(baseURL);
      guard.watchContext(context);
      await provide(guard);
      expect(guard.listViolations()).toEqual([]);
    },
    { auto: true },
  ],
});
