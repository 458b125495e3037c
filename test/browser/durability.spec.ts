import { once } from 'node:events';

import { chromium } from '@playwright/test';

import {
  clickButton,
  expectText,
  getField,
  leaveScreen,
  selectMenuItem,
  waitForElement,
} from '../support/browser/app';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/browser/chromium';
import { expect, test } from '../support/browser/fixtures';
import { listStoredKeys } from '../support/browser/indexedDb';
import { restoreProjects } from '../support/browser/restoreProjects';
import { buildNote, buildProject } from '../support/records';

const TRIAL_COUNT = 50;
/** Every Nth trial kills the browser, which is slow; the others reload the page. */
const KILL_INTERVAL = Number(process.env.DURABILITY_KILL_INTERVAL ?? 10);

const NOTE_URL = '/project/project/note/note';
const PROJECT = {
  project: buildProject({ id: 'project' }),
  notes: [buildNote('project', { id: 'note', body: 'Original' })],
};

const getBodyField = (page) => getField(page, 'Note');

/** Resolves as soon as the screen shows "Saved" for `text`, with no polling delay. */
async function typeAndWaitForSave(page, text) {
  await getBodyField(page).waitFor();
  const probe = await page.evaluateHandle(() => ({
    result: new Promise((resolve) => {
      let hasStarted = false;
      new MutationObserver(() => {
        hasStarted ||= document.body.innerText.includes('Saving…');
        if (hasStarted && document.body.innerText.includes('Saved')) resolve(undefined);
      }).observe(document.body, { subtree: true, childList: true, characterData: true });
    }),
  }));
  await getBodyField(page).fill(text);
  await probe.evaluate(({ result }) => result);
}

/** Runs in the page. Stores incompressible blocks in another database until none fits. */
async function fillQuota() {
  const request = indexedDB.open('padding');
  request.onupgradeneeded = () =>
    request.result.createObjectStore('blocks', { autoIncrement: true });
  await new Promise((resolve) => (request.onsuccess = resolve));
  for (let blockSize = 32_768; blockSize >= 256;) {
    const transaction = request.result.transaction('blocks', 'readwrite');
    transaction.objectStore('blocks').add(crypto.getRandomValues(new Uint8Array(blockSize)));
    await new Promise((resolve) => (transaction.oncomplete = transaction.onabort = resolve));
    if (transaction.error) blockSize /= 2;
  }
}

async function launchBrowser(profileDirectory, baseURL, guard) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    serviceWorkers: 'block',
  });
  guard.watchContext(context);
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const processId = processInfo.find(({ type }) => type === 'browser').id;
  return {
    page: context.pages()[0],
    async killBrowser() {
      const closePromise = once(context, 'close');
      // Playwright starts the browser as the leader of its own process group, except on Windows.
      process.kill(process.platform === 'win32' ? processId : -processId, 'SIGKILL');
      await closePromise;
    },
  };
}

test('text shown as saved survives a reload or a killed browser in 50 of 50 trials', async ({
  baseURL,
  guard,
}, testInfo) => {
  test.setTimeout(TRIAL_COUNT * 15_000);
  const profileDirectory = testInfo.outputPath('profile');
  let { page, killBrowser } = await launchBrowser(profileDirectory, baseURL, guard);
  await restoreProjects(page, [PROJECT]);
  await page.goto(NOTE_URL);
  for (let trial = 1; trial <= TRIAL_COUNT; trial++) {
    await typeAndWaitForSave(page, `Trial ${trial}`);
    if (trial % KILL_INTERVAL === 0) {
      await killBrowser();
      ({ page, killBrowser } = await launchBrowser(profileDirectory, baseURL, guard));
      await page.goto(NOTE_URL);
    } else {
      await page.reload();
    }
    await waitForElement(page, 'textarea');
    await expect(getBodyField(page)).toHaveValue(`Trial ${trial}`);
  }
  await page.context().close();
});

/** Restores `projects`, fills the quota, and returns the function that resets the quota. */
async function restoreAndFillStorage(page, baseURL, projects) {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize?) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  // Chromium caches the free space, so the limit must precede the first write.
  await setQuota(1e6 + 2 * JSON.stringify(projects).length);
  await restoreProjects(page, projects);
  // Once the cached space is used, no compaction can bring the usage under a quota of 1 byte.
  await setQuota(1);
  await page.evaluate(fillQuota);
  return () => setQuota();
}

async function openNoteWithFullStorage(page, baseURL) {
  const resetQuota = await restoreAndFillStorage(page, baseURL, [PROJECT]);
  await clickButton(page, 'Open project');
  await page.getByText(/^Notes/).click();
  await page.getByRole('button', { name: /^Control/ }).click();
  return resetQuota;
}

test('a project can be deleted while storage is full, and restored later', async ({
  page,
  baseURL,
}) => {
  const largeProject = {
    project: buildProject({ id: 'large', name: 'Quarry' }),
    notes: Array.from({ length: 250 }, (_, index) => buildNote('large', { id: `note${index}` })),
  };
  const resetQuota = await restoreAndFillStorage(page, baseURL, [largeProject, PROJECT]);
  expect(await listStoredKeys(page, 'survey')).toContain('notes.chunk.1');
  await leaveScreen(page, 'Go to Projects');
  await selectMenuItem(page, 'Actions for Quarry', 'Delete');
  await clickButton(page, 'Delete project');
  await expect(page.getByText('Quarry')).toBeHidden();
  expect(await listStoredKeys(page, 'survey')).not.toContain('notes.chunk.1');

  await page.reload();
  await expectText(page, PROJECT.project.name);
  await expect(page.getByText('Quarry')).toBeHidden();
  await page.goto(NOTE_URL);
  await expect(getBodyField(page)).toHaveValue('Original');

  await resetQuota();
  await restoreProjects(page, [largeProject]);
  await page.goto('/project/large/note/note150');
  await expect(getBodyField(page)).toHaveValue(largeProject.notes[150].body);
});

for (const isDatabaseDeleted of [false, true]) {
  test(`a save succeeds after the ${isDatabaseDeleted ? 'stored database has vanished' : 'connection has closed'}`, async ({
    page,
  }) => {
    await page.addInitScript(() => {
      const { transaction } = IDBDatabase.prototype;
      IDBDatabase.prototype.transaction = function (...parameters) {
        if (this.name === 'survey') window.surveyConnection = this;
        return transaction.apply(this, parameters);
      };
    });
    const otherProject = {
      project: buildProject({ id: 'other', name: 'Quarry' }),
      notes: [buildNote('other', { id: 'bench', body: 'Unchanged' })],
    };
    await restoreProjects(page, [PROJECT, otherProject]);
    await page.goto(NOTE_URL);
    await getBodyField(page).waitFor();
    await page.evaluate(async (shouldDelete) => {
      window.surveyConnection.close();
      if (shouldDelete)
        await new Promise((resolve) => (indexedDB.deleteDatabase('survey').onsuccess = resolve));
    }, isDatabaseDeleted);
    await typeAndWaitForSave(page, 'Saved on a new connection');
    await page.reload();
    await expect(getBodyField(page)).toHaveValue('Saved on a new connection');
    await page.goto('/project/other/note/bench');
    await expect(getBodyField(page)).toHaveValue('Unchanged');
  });
}

// Chromium does not cache a page that holds a lock, so the test sends WebKit's event.
test('a page that returns from the back/forward cache reloads', async ({ page }) => {
  await page.goto('/');
  await expectText(page, 'No projects yet');
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }))),
  ]);
  await expectText(page, 'No projects yet');
});

test("a save that fails after the browser's Back can be repeated", async ({ page, baseURL }) => {
  const resetQuota = await openNoteWithFullStorage(page, baseURL);
  await getBodyField(page).fill('Rod missing');
  await page.goBack();
  await page.getByRole('button', { name: 'New note' }).waitFor();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await resetQuota();
  await clickButton(page, 'Try again');
  await expect(page.getByText('Rod missing')).toBeVisible();
});

test('a write beyond the quota never looks saved, and no later write stores it', async ({
  page,
  baseURL,
}) => {
  const resetQuota = await openNoteWithFullStorage(page, baseURL);

  await getBodyField(page).fill('Unsaved');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await expect(getBodyField(page)).toHaveValue('Unsaved');

  await clickButton(page, 'Done');
  await leaveScreen(page, 'Leave');
  await clickButton(page, 'New note');
  await getBodyField(page).fill('Saved on the second attempt');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await resetQuota();
  await clickButton(page, 'Try again');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.reload();
  await expect(getBodyField(page)).toHaveValue('Saved on the second attempt');
  await page.goto(NOTE_URL);
  await expect(getBodyField(page)).toHaveValue('Original');
});

test('a second tab waits for the first, then has its changes', async ({ page, context }) => {
  await restoreProjects(page, [PROJECT]);
  await page.goto(NOTE_URL);
  await getBodyField(page).waitFor();
  const secondPage = await context.newPage();
  await secondPage.goto(NOTE_URL);
  await expect(secondPage.getByText('Open in another tab')).toBeVisible();

  await typeAndWaitForSave(page, 'From the first tab');
  await page.close();
  await expect(getBodyField(secondPage)).toHaveValue('From the first tab');
});

test('without IndexedDB the app does not start in memory', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: undefined }));
  await page.goto('/');
  await expect(page.getByText('This browser does not let the app save anything')).toBeVisible();
});

test('a read error at the start erases nothing', async ({ page }) => {
  await restoreProjects(page, [PROJECT]);
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      const request = getAllKeys.call(this);
      if (this.transaction.db.name === 'survey') {
        IDBObjectStore.prototype.getAllKeys = getAllKeys;
        this.transaction.abort();
      }
      return request;
    };
  });
  await page.goto(NOTE_URL);
  await expect(page.getByText('Nothing has been erased')).toBeVisible();
  await clickButton(page, 'Try again');
  await expect(getBodyField(page)).toHaveValue('Original');
});
