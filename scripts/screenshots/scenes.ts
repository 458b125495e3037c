import { type BrowserContextOptions, expect, type Page } from '@playwright/test';

import {
  calculateResult,
  clickButton,
  clickRow,
  expectSaved,
  fillFields,
  getField,
  getResult,
  selectMenuItem,
  selectTab,
} from '../../test/support/browser/app';
import { DESKTOP_CONTEXT_OPTIONS } from '../../test/support/browser/chromium';
import { setPosition } from '../../test/support/browser/location';

export interface Scene {
  contextOptions?: BrowserContextOptions;
  /** Starts on the Calculations tab of a new sample project. */
  preparePage(page: Page): Promise<void>;
  /** The element to capture. The default is the whole page. */
  selector?: string;
}

const RTK_ACCURACY = { accuracy: 0.014, altitudeAccuracy: 0.022 };
const STOCKPILE_FIX = { latitude: -33.8688, longitude: 151.2093, altitude: 58, ...RTK_ACCURACY };
const ROAD_FIX = {
  latitude: -33.8683701,
  longitude: 151.2089162,
  altitude: 58.74,
  ...RTK_ACCURACY,
};

async function openResult(page: Page, title: string): Promise<void> {
  // The list mounts only the rows near its viewport.
  await page.getByText('Control loop').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await page.getByText(title, { exact: true }).count()).toBe(1);
  }).toPass({ timeout: 30_000 });
  await clickRow(page, title);
  await calculateResult(page);
  await expectSaved(page);
}

/** By file name. */
export const SCENES: Record<string, Scene> = {
  project: { async preparePage() {} },
  keypad: {
    async preparePage(page) {
      await clickRow(page, 'Control loop');
      await getField(page, 'Leg 2 Bearing').tap();
      await page.getByRole('group', { name: 'Keypad' }).waitFor();
    },
  },
  traverse: {
    async preparePage(page) {
      await clickRow(page, 'Control loop');
      await calculateResult(page);
      await expectSaved(page);
      // Scrolls past the heading, so that the whole loop shows.
      await getResult(page).evaluate((result) => {
        result.style.scrollMarginTop = '-36px';
        result.scrollIntoView();
      });
    },
  },
  blunder: {
    async preparePage(page) {
      await clickRow(page, 'Control loop');
      await fillFields(page, { 'Leg 2 Distance': '29.449' });
      await calculateResult(page);
      await expectSaved(page);
      await page.getByRole('button', { name: 'Apply' }).waitFor();
    },
  },
  update: {
    async preparePage(page) {
      await selectTab(page, 'Points');
      await fillFields(page, { 'Search points': 'CP1' });
      await clickRow(page, 'CP1 · CONTROL');
      await fillFields(page, { E: '334291.796' });
      await clickButton(page, 'Save');

      await page.getByText('Largest movement').waitFor();
    },
  },
  capture: {
    async preparePage(page) {
      await setPosition(page, STOCKPILE_FIX);
      await clickButton(page, 'Measure');
      await page.getByTestId('map-drawing').waitFor();
    },
  },
  stakeout: {
    async preparePage(page) {
      await setPosition(page, ROAD_FIX);
      await clickButton(page, 'Stake out');
      await clickRow(page, 'Point');
      await fillFields(page, { 'Search points': 'CH80' });
      await clickRow(page, 'CH80 · RD');
      await page.getByRole('img', { name: /^Arrow to/ }).waitFor();
    },
  },
  plan: {
    async preparePage(page) {
      await page.getByRole('tab', { name: 'Map' }).click();
      await page.getByTestId('map-drawing').waitFor();
    },
  },
  'plan-sheet': {
    contextOptions: {
      ...DESKTOP_CONTEXT_OPTIONS,
      viewport: { width: 2416, height: 1640 },
      deviceScaleFactor: 1,
    },
    selector: '[data-testid="plan-sheet"] rect',
    async preparePage(page) {
      await selectMenuItem(page, 'Project menu', 'Export');
      await clickRow(page, 'Plan sheet');
      await page.getByRole('tab', { name: 'Title block' }).click();
      await fillFields(page, {
        Title: 'Lot 12 depot: boundary and detail survey',
        Firm: 'Sample Surveys',
        Client: 'Sample Logistics',
        'Drawing number': 'L12-001',
        Revision: 'A',
        'Level datum': 'BM1 at 32.267 m.',
      });
      await page.getByTestId('plan-sheet').getByText('BM1 at 32.267').waitFor();
    },
  },
  'stockpile-dark': {
    contextOptions: { colorScheme: 'dark' },
    preparePage: (page) => openResult(page, 'Topsoil stockpile'),
  },
  desktop: {
    contextOptions: {
      ...DESKTOP_CONTEXT_OPTIONS,
      viewport: { width: 1280, height: 944 },
      deviceScaleFactor: 1.5,
    },
    preparePage: (page) => openResult(page, 'Access road'),
  },
};
