import { clickButton, clickRow, expectText, getDialog } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { getGuidance, moveToPosition, setPosition, SYDNEY } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildSite, getSiteCoords } from '../support/site';

test('a silent position stays current only while the browser confirms it', async ({ page }) => {
  await page.clock.install();
  await setPosition(page, SYDNEY);
  await openProject(page, '/capture', buildSite());
  await moveToPosition(page, SYDNEY);
  await page.clock.fastForward(13_000);
  await expect(page.getByText(/^Age [0-2] s$/)).toBeVisible();
  await clickButton(page, 'Capture');
  await clickButton(page, 'Save');
  await expect(page.getByText(/^Captured /)).toBeVisible();

  // Under cover, a new watch gets neither a position nor an error.
  await page.evaluate(() => (navigator.geolocation.watchPosition = () => 0));
  await page.clock.fastForward(13_000);
  await expectText(page, 'GPS signal lost');
  await expect(page.getByRole('button', { name: /^Capture.+no current GPS/ })).toBeVisible();
});

test('the compass starts at a tap, and is corrected for declination and screen rotation', async ({
  page,
}) => {
  // Safari's permission, which it grants only inside a tap.
  await page.addInitScript(() => {
    DeviceOrientationEvent.requestPermission = async () => {
      if (window.event?.type !== 'click') throw new DOMException('', 'NotAllowedError');
      return 'granted';
    };
  });
  await page.clock.setFixedTime('2026-06-01');
  await setPosition(page, getSiteCoords(-5, -12));
  await openProject(page, '/stakeout', buildSite());
  await clickRow(page, 'Point');
  await clickRow(page, 'A1 · SLAB');
  await clickButton(page, 'Direction: Tap to start the compass');
  await clickRow(getDialog(page), 'Compass');
  await expectText(page, 'North up until you walk');

  // Grid west: Sydney has a convergence of 1.0° and a declination of 12.8° east.
  const magneticHeading = 270 + 1 - 12.8;
  for (const [screenRotation, expectedGuidance] of [
    [0, /Back(4\.9|5\.0)\d+\smRight(11\.9|12\.0)/],
    [90, /Forward(11\.9|12\.0)\d+\smRight(4\.9|5\.0)/],
  ]) {
    await page.evaluate(
      ([alpha, orientation]) => {
        Object.defineProperty(window, 'orientation', { value: orientation, configurable: true });
        dispatchEvent(
          new DeviceOrientationEvent('deviceorientationabsolute', { alpha, absolute: true }),
        );
      },
      [360 - magneticHeading, screenRotation],
    );
    await expect(getGuidance(page)).toContainText(expectedGuidance);
  }
});
