// Usage: npm run icons. The PNG files are committed, so that a build needs no browser.
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../test/support/browser/chromium';
import { drawMark, type MarkStyle } from './mark';

// Colours from LOOK.md.
const WHITE = '#FFFFFF';
const ACCENT = '#1E22C4';
const DARK_ACCENT = '#B0B8FF';

const FILLED = { color: WHITE, background: ACCENT, scale: 0.78 };
const ROUNDED = { ...FILLED, cornerRadius: 0.22 };

const IMAGES: Record<string, MarkStyle & { size: number }> = {
  'assets/icons/icon.png': { ...FILLED, size: 1024 },
  'assets/icons/icon-dark.png': { color: DARK_ACCENT, scale: 0.78, size: 1024 },
  // Android guarantees only the central 66 of 108 dp of an adaptive icon.
  'assets/icons/adaptive.png': { color: WHITE, scale: 0.54, size: 1024 },
  'assets/icons/splash.png': { color: ACCENT, scale: 0.98, size: 1024 },
  'assets/icons/splash-dark.png': { color: DARK_ACCENT, scale: 0.98, size: 1024 },
  'public/icons/favicon.png': { ...ROUNDED, isSmall: true, size: 64 },
  'public/icons/apple-touch-icon.png': { ...FILLED, size: 180 },
  'public/icons/icon-192.png': { ...ROUNDED, size: 192 },
  'public/icons/icon-512.png': { ...ROUNDED, size: 512 },
  // The safe zone of a maskable icon is the central 80%.
  'public/icons/maskable-512.png': { ...FILLED, scale: 0.66, size: 512 },
};

async function main(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const [path, { size, ...style }] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0">${drawMark(style)}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
