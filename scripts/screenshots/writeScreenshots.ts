// Usage: npm run screenshots [-- NAME...]. Writes the images of the README and the user guide.
import { mkdir, writeFile } from 'node:fs/promises';

import { type Browser, chromium, type Page } from '@playwright/test';
import UPNG from 'upng-js';

import { clickButton } from '../../test/support/browser/app';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../test/support/browser/chromium';
import { startSiteServer } from '../site/siteServer';
import { type Scene, SCENES } from './scenes';

const OUTPUT_DIRECTORY = 'docs/images';
/** Keeps the dates on screen the same from run to run. */
const START_TIME = '2027-01-07T09:30:01Z';
/** 21:9, which fits a result and its sketch. */
const PHONE_VIEWPORT = { width: 390, height: 910 };
const PALETTE_SIZE = 256;
const STABLE_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 50;

/** Captures until scrolling, animation and map drawing have stopped. */
async function captureStableFrame(page: Page, selector?: string): Promise<Buffer> {
  let previousFrame: Buffer | null = null;
  let equalFrameCount = 0;
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const frame = await (selector ? page.locator(selector) : page).screenshot();
    equalFrameCount = previousFrame?.equals(frame) ? equalFrameCount + 1 : 1;
    if (equalFrameCount === STABLE_FRAME_COUNT) return frame;
    previousFrame = frame;
  }
  throw new Error(`${page.url()} is still changing after ${MAX_FRAME_COUNT} frames`);
}

async function captureScene(browser: Browser, baseURL: string, scene: Scene): Promise<Buffer> {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    serviceWorkers: 'block',
    baseURL,
    ...scene.contextOptions,
  });
  await page.clock.setSystemTime(START_TIME);
  await page.goto('/');
  await clickButton(page, 'Open a sample project');
  await page.getByText('Control loop').waitFor();
  await scene.preparePage(page);
  await page.mouse.move(0, 0);
  const frame = await captureStableFrame(page, scene.selector);
  await page.close();
  return frame;
}

/** An indexed PNG is less than half the size of Chromium's. */
function quantizePng(png: Buffer): Buffer {
  const image = UPNG.decode(png);
  return Buffer.from(UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, PALETTE_SIZE));
}

async function main(): Promise<void> {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SCENES);
  const unknownName = names.find((name) => !(name in SCENES));
  if (unknownName) throw new Error(`SCENES has no key "${unknownName}"`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startSiteServer('dist');
  try {
    for (const name of names) {
      const filePath = `${OUTPUT_DIRECTORY}/${name}.png`;
      const frame = await captureScene(browser, server.origin, SCENES[name]);
      await writeFile(filePath, quantizePng(frame));
      console.log(filePath);
    }
  } finally {
    await Promise.all([browser.close(), server.stop()]);
  }
}

void main();
