import { clickButton, createProject, getDialog, leaveScreen } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';

/**
 * Taps `first`, and then the same position once `second` covers it. The events carry their own
 * times, `intervalMs` apart, so the result does not depend on the machine's speed.
 */
async function tapTwice(page, first, second, intervalMs) {
  const session = await page.context().newCDPSession(page);
  const { x, y, width, height } = await first.boundingBox();
  const position = { x: x + 0.8 * width, y: y + height / 2 };
  const sendTap = async (timeMs) => {
    for (const [type, touchPoints] of [
      ['touchStart', [position]],
      ['touchEnd', []],
    ])
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: timeMs / 1000,
      });
  };
  const startMs = Date.now();
  await sendTap(startMs);
  await expect
    .poll(() =>
      second.evaluate(
        (element, point) => element.contains(document.elementFromPoint(point.x, point.y)),
        position,
      ),
    )
    .toBe(true);
  await sendTap(startMs + intervalMs);
}

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Road A');
  await leaveScreen(page);
});

test('a double tap on Delete does not confirm it, and two separate taps do', async ({ page }) => {
  const tapDeleteTwice = async (intervalMs) => {
    await clickButton(page, 'Actions for Road A');
    await tapTwice(page, getButton(page, 'Delete'), getButton(page, 'Delete project'), intervalMs);
  };
  await tapDeleteTwice(150);
  await clickButton(getDialog(page), 'Cancel');
  await expect(getButton(page, 'Actions for Road A')).toBeVisible();

  await tapDeleteTwice(450);
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a double click on Delete does not confirm it', async ({ page }) => {
  await clickButton(page, 'Actions for Road A');
  await getButton(page, 'Delete').dblclick({ position: { x: 280, y: 32 } });
  await clickButton(getDialog(page), 'Cancel');
  await expect(getButton(page, 'Actions for Road A')).toBeVisible();
});
