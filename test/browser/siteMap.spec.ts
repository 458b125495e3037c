import { PDFDocument } from '@cantoo/pdf-lib';

import { expectAccessible } from '../support/browser/accessibility';
import {
  calculateResult,
  clickButton,
  leaveScreen,
  openCalculator,
  selectMenuItem,
} from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { buildPlanProject } from '../support/planProject';

/** The page position of point A and the scale, from the path that draws the dots of A and B. */
function measureMap(page) {
  return page
    .getByTestId('map-drawing')
    .locator('path[d*="h"]')
    .first()
    .evaluate(async (path) => {
      // A change of size reaches the map through a resize observer and then a render.
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
      const { left, bottom, width } = path.getBoundingClientRect();
      return { x: left, y: bottom, scale: width / 90 };
    });
}

async function tapPosition(page, e, n) {
  const { x, y, scale } = await measureMap(page);
  await page.touchscreen.tap(x + (e - 1000) * scale, y - (n - 2000) * scale);
}

/** Each step lists the position of every touch point. */
async function dispatchTouches(page, steps) {
  const session = await page.context().newCDPSession(page);
  for (const [index, positions] of steps.entries()) {
    const touchPoints = positions.map(([x, y], id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function expectMap(page, expectedValues) {
  const matchers = Object.entries(expectedValues).map(([key, value]) => [
    key,
    expect.closeTo(value, 1),
  ]);
  return expect.poll(() => measureMap(page)).toMatchObject(Object.fromEntries(matchers));
}

test('one tap shows a point, and a second the bearing, distance and grade', async ({ page }) => {
  const contents = buildPlanProject();
  const { points } = contents;
  await openProject(page, '?tab=map', contents);
  await tapPosition(page, 1000, 2000);
  await expect(page.getByText('2000.000 m')).toBeVisible();
  await tapPosition(page, 1090, 2120);
  for (const text of [`36°52'12"`, '150.000 m', '2.000%'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Reverse');
  await expect(page.getByText(`216°52'12"`)).toBeVisible();
  await clickButton(page, 'Stake out line');
  await expect(page).toHaveURL(
    new RegExp(`stakeout\\?fromPointId=${points[1].id}&toPointId=${points[0].id}`),
  );
});

test('linework is measured, stored as a point and hidden', async ({ page }) => {
  await openProject(page, '?tab=map', buildPlanProject());
  await tapPosition(page, 1025, 2060);
  await expect(page.getByRole('heading', { name: 'Lot 4, segment 3' })).toBeVisible();
  await expect(page.getByText('60.000 m')).toBeVisible();
  await tapPosition(page, 1010, 2110);
  await clickButton(page, 'Store point');
  await clickButton(page, 'Save');
  await expect(page.getByText('1 point stored')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Map of 3 points/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();

  await expect(page.getByText('Lot 4', { exact: true })).toBeVisible();
  await clickButton(page, 'Layers');
  await page.getByRole('checkbox', { name: 'BOUNDARY' }).click();
  await clickButton(page, 'Close');
  await expect(page.getByText('Lot 4', { exact: true })).toBeHidden();
});

test('drag, pinch, wheel and buttons move the map', async ({ page }) => {
  await openProject(page, '?tab=map', buildPlanProject());
  const { x, y, scale } = await measureMap(page);
  const resetView = async () => {
    await clickButton(page, 'Fit all');
    await expectMap(page, { x, y, scale });
  };

  await dispatchTouches(page, [[[200, 300]], [[220, 280]], [[240, 250]]]);
  await expectMap(page, { x: x + 40, y: y - 50, scale });
  await resetView();

  await dispatchTouches(page, [
    [
      [100, 400],
      [300, 400],
    ],
    [
      [150, 400],
      [250, 400],
    ],
  ]);
  await expectMap(page, { x: (x + 200) / 2, y: (y + 400) / 2, scale: scale / 2 });
  await resetView();

  await page.mouse.move(100, 200);
  await page.mouse.wheel(0, 300);
  await expectMap(page, { x: (x + 100) / 2, y: (y + 200) / 2, scale: scale / 2 });
  await resetView();

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(130, 220);
  await page.mouse.up();
  await expectMap(page, { x: x + 30, y: y + 20 });
  await resetView();

  await clickButton(page, 'Zoom out');
  await clickButton(page, 'Show pan buttons');
  await clickButton(page, 'Pan west');
  await expectMap(page, { x: (x + 195) / 2 + 130, scale: scale / 2 });
});

test('corners picked on the map become an area with a sketch and a PDF sheet', async ({ page }) => {
  await openProject(page, '', buildPlanProject());
  await openCalculator(page, 'Area');
  await clickButton(page, 'From project');
  await clickButton(page, 'Pick on the map');
  for (const [e, n] of [
    [1000, 2000],
    [1010, 2060],
    [1070, 2060],
  ])
    await tapPosition(page, e, n);
  await clickButton(page, 'Use 3 points');
  const result = await calculateResult(page);
  await expect(result.getByText('1800.000 m²').first()).toBeVisible();
  await expect(
    result.getByRole('img', { name: /Sketch to scale, showing A, Lot 4-1, Lot 4-3/ }),
  ).toBeVisible();

  const { name, bytes } = await captureDownload(page, () =>
    selectMenuItem(page, 'Calculation menu', 'Export PDF'),
  );
  expect(name).toMatch(/^Road-A_area_\d{8}-\d{4}\.pdf$/);
  expect((await PDFDocument.load(bytes)).getTitle()).toContain('Computation sheet: Area');
});

test('the tab, layers and view survive a restart, and a turn keeps the centre', async ({
  page,
}) => {
  await openProject(page, '', buildPlanProject());
  await page.getByRole('tab', { name: 'Map' }).click();
  await clickButton(page, 'Zoom out');
  const expectedView = await measureMap(page);
  // Leaving the tab writes the view at once.
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await clickButton(page, 'Layers');
  await expectAccessible(page);
  await clickButton(page, 'Style of BOUNDARY');
  for (const name of ['Red', 'Dashed']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }

  await page.goto('/project/site');
  await expectMap(page, expectedView);
  await expect(page.locator('path[stroke="#C21807"][stroke-dasharray]')).toBeVisible();
  await page.setViewportSize({ width: 800, height: 390 });
  await expectMap(page, { x: expectedView.x + (800 - 390) / 2, scale: expectedView.scale });
});

test('a tapped line is offset, and the offset is staked from the map', async ({ page }) => {
  await openProject(page, '?tab=map', buildPlanProject());
  await tapPosition(page, 1025, 2060);
  await clickButton(page, 'Offset');
  await page.getByRole('textbox', { name: /^Offset/ }).fill('10');
  // A parallel outside a triangle is similar to it: 188.102 m × (1 + 10 ÷ the inradius 15.949).
  await expect(await calculateResult(page)).toContainText('306.044');
  await leaveScreen(page);
  await tapPosition(page, 1022, 2050);
  await clickButton(page, 'Stake out line');
  await expect(page).toHaveURL(/stakeout\?datasetId=.*segmentIndex=2/);
});
