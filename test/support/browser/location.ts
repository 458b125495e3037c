const sessions = new WeakMap();

/**
 * Grants location and sets the browser's position. Unlike Playwright's `setGeolocation`, `coords`
 * may have `altitude` and `altitudeAccuracy`. Empty `coords` make the position unavailable.
 */
export async function setPosition(page, coords) {
  if (!sessions.has(page)) {
    await page.context().grantPermissions(['geolocation']);
    sessions.set(page, await page.context().newCDPSession(page));
  }
  await sessions.get(page).send('Emulation.setGeolocationOverride', coords);
}
