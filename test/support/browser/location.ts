import { isDeepStrictEqual } from 'node:util';

import { expect } from '@playwright/test';

/** The position of acceptance check 9. */
export const SYDNEY = { latitude: -33.8688, longitude: 151.2093, accuracy: 4 };

/** Averaging counts a longer jump of the clock as a suspension. */
const CLOCK_STEP_MS = 2000;

const overrides = new WeakMap();

/**
 * Grants location and sets the browser's position. Unlike Playwright's `setGeolocation`, `coords`
 * may have `altitude` and `altitudeAccuracy`. Empty `coords` make the position unavailable.
 */
export async function setPosition(page, coords) {
  if (!overrides.has(page)) {
    await page.context().grantPermissions(['geolocation']);
    overrides.set(page, { session: await page.context().newCDPSession(page) });
  }
  const override = overrides.get(page);
  override.coords = coords;
  await override.session.send('Emulation.setGeolocationOverride', coords);
}

export function getReadout(page) {
  return page.getByRole('group', { name: 'Position' });
}

export function getGuidance(page) {
  return page.getByRole('group', { name: 'Guidance' });
}

/** Sets the position and waits until the capture screen shows it. */
export async function moveToPosition(page, coords) {
  // An override interrupts the watch, and an unchanged readout cannot show that it has resumed.
  if (!isDeepStrictEqual(overrides.get(page)?.coords, coords)) await setPosition(page, coords);
  await expect(getReadout(page)).toContainText(
    `Lat ${coords.latitude.toFixed(8)}°Lon ${coords.longitude.toFixed(8)}°`,
  );
}

/** Requires `page.clock.install()`. */
export async function advanceAveraging(page, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS)
    await page.clock.fastForward(CLOCK_STEP_MS);
}
