import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser/chromium';

const launchOptions = getLaunchOptions();
// A page lives for seconds, so V8's optimizing compilers cost more CPU time than they save.
launchOptions.args.push('--js-flags=--no-maglev --no-turbofan');

export default defineConfig({
  testDir: 'test/browser',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test is idle for about a third of its time, in debounces and animations.
  workers: Math.min(Math.floor(1.5 * availableParallelism()), 6),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions,
    actionTimeout: 20_000,
    navigationTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Precaching the whole site in every test is slow. Offline tests set this to 'allow'.
    serviceWorkers: 'block',
  },
});
