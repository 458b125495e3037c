import { DARK_PALETTE, LIGHT_PALETTE } from '@/features/map/style/palette';

import { expectAccessible } from '../support/browser/accessibility';
import { clickButton, toggleSwitch } from '../support/browser/app';
import { expect, test as baseTest } from '../support/browser/fixtures';
import { SYDNEY } from '../support/browser/location';
import { restoreProjects } from '../support/browser/restoreProjects';
import { buildStreetTile } from '../support/browser/streetTile';
import { buildPoint, buildProject } from '../support/records';
import { startTileServer } from '../support/tileServer';

const IMAGERY_COLOR = '#5A7D3C';
const STREET_TILE = buildStreetTile();

const project = buildProject({
  georeference: { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
});
const points = [
  buildPoint(project.id, 'BM1', { e: 334_350, n: 6_250_940 }),
  buildPoint(project.id, 'BM2', { e: 334_900, n: 6_251_400 }),
];
const CAPTURE_URL = `/project/${project.id}/capture`;

const test = baseTest.extend({
  async tileServer({ guard }, provide) {
    const server = await startTileServer(STREET_TILE);
    guard.allowTileServer(server.url);
    await provide(server);
    await server.stop();
  },
});

test.use({
  permissions: ['geolocation'],
  geolocation: SYDNEY,
});

/** Must precede turning the online map on, so that the real provider is never requested. */
async function setTileUrl(page, url, type = 'Vector') {
  await page.goto('/offline-maps');
  await clickButton(page, /^Tile address/);
  await page.getByRole('radio', { name: type }).click();
  await page.getByRole('textbox', { name: 'Tile address' }).fill(url);
  await clickButton(page, 'Save');
  await expect(page.getByRole('radio', { name: 'My tiles' })).toBeChecked();
}

/** The number of pixels on screen that have exactly the colour `#RRGGBB`. */
async function countPixels(page, color) {
  const screenshot = (await page.screenshot()).toString('base64');
  return page.evaluate(
    async ([base64, expectedValue]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      let pixelCount = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) >>> 8 === expectedValue) pixelCount++;
      }
      return pixelCount;
    },
    [screenshot, parseInt(color.slice(1), 16)],
  );
}

function expectColorDrawn(page, color) {
  return expect.poll(() => countPixels(page, color)).toBeGreaterThan(2000);
}

test('a download survives faults, a cancel and a reload, and draws without its server', async ({
  page,
  tileServer,
}) => {
  await restoreProjects(page, [{ project, points }]);
  await setTileUrl(page, tileServer.url);
  await clickButton(page, 'Choose an area');
  await clickButton(page, 'Project: frame its points');
  await clickButton(page, 'Road A');
  const summary = await page.getByText(/tiles · about/).textContent();
  const tileCount = Number(/(\d+) tiles/.exec(summary)[1]);
  await expectAccessible(page);
  expect(tileServer.requestedPaths).toEqual([]);

  tileServer.chooseReply = (index) => (index < 3 ? 'tile' : 'stalledBody');
  await clickButton(page, 'Download');
  await expect(page.getByText(`3 of ${tileCount} tiles`)).toBeVisible();
  await clickButton(page, 'Cancel');
  await page.reload();
  await expect(page.getByText('Road A is not downloaded yet')).toBeVisible();
  await expect(page.getByText('None yet.')).toBeVisible();

  tileServer.requestedPaths = [];
  tileServer.chooseReply = (index) => [404, 429, 500, 'truncated'][index] ?? 'tile';
  await clickButton(page, 'Resume');
  await expect(page.getByText('Road A is ready to use offline')).toBeVisible();
  expect(new Set(tileServer.requestedPaths).size).toBe(tileCount - 3);
  await expectAccessible(page);

  await tileServer.stop();
  await page.goto(CAPTURE_URL);
  await expect(page.getByLabel('Scale bar: 20 m')).toBeVisible();
  await clickButton(page, 'Fit all');
  await expectColorDrawn(page, LIGHT_PALETTE.vegetation);
  await expect(page.getByText('© OpenStreetMap')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectColorDrawn(page, DARK_PALETTE.vegetation);
  await expect(page.getByText('Map unavailable')).toBeHidden();

  await page.goto('/offline-maps');
  await clickButton(page, 'Actions for Road A');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete');
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('map-tiles')).keys()).length))
    .toBe(0);
});

test('a download continues on another screen, and draws beside an area of a higher zoom', async ({
  page,
  tileServer,
}) => {
  const otherProject = { ...project, id: 'quarry', name: 'Quarry' };
  const otherPoints = [buildPoint('quarry', 'Q1', { e: 300_000, n: 6_200_000 })];
  await restoreProjects(page, [
    { project, points },
    { project: otherProject, points: otherPoints },
  ]);
  await setTileUrl(page, tileServer.url);
  const downloadSite = async (name) => {
    await clickButton(page, 'Choose an area');
    await clickButton(page, 'Project: frame its points');
    await clickButton(page, name);
    await expect(page.getByText(/tiles · about/)).toBeVisible();
    await clickButton(page, 'Download');
  };
  await downloadSite('Quarry');
  await expect(page.getByText('Quarry is ready to use offline')).toBeVisible();

  tileServer.chooseReply = (_index, path) => (Number(path.split('/')[1]) > 13 ? 404 : 'tile');
  let releaseRequests;
  const gate = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(/\/\d+\/\d+\/\d+$/, (route) => gate.then(() => route.fallback()));
  await downloadSite('Road A');
  await clickButton(page, 'Back');
  await expect(page.getByText('The map keeps downloading')).toBeVisible();
  releaseRequests();
  await expect(page.getByText('Road A is ready to use offline')).toBeVisible();

  await tileServer.stop();
  await page.goto(CAPTURE_URL);
  await expect(page.getByLabel('Scale bar: 20 m')).toBeVisible();
  await clickButton(page, 'Fit all');
  await expectColorDrawn(page, LIGHT_PALETTE.vegetation);
});

test('the online map is opt-in, and capture continues when it fails', async ({
  page,
  context,
  tileServer,
}) => {
  await restoreProjects(page, [{ project, points }]);
  await setTileUrl(page, tileServer.url);
  await page.goto(CAPTURE_URL);
  await expect(page.getByLabel('Scale bar: 20 m')).toBeVisible();
  await clickButton(page, 'Show pan buttons');
  await clickButton(page, 'Pan west');
  await expect(page.getByRole('button', { name: 'Follow my position' })).toBeVisible();
  expect(tileServer.requestedPaths).toEqual([]);

  tileServer.chooseReply = () => 500;
  await clickButton(page, 'Layers');
  await page.getByRole('tab', { name: 'Base map' }).click();
  await expect(page.getByText('Tile requests reveal the area you are viewing')).toBeVisible();
  await toggleSwitch(page, 'Online map');
  await clickButton(page, 'Close');
  await expect(page.getByText('Map unavailable')).toBeVisible();
  await clickButton(page, 'Capture');
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await clickButton(page, 'Dismiss');

  tileServer.chooseReply = () => 'tile';
  await clickButton(page, 'Fit all');
  await clickButton(page, 'Load the map again');
  await expectColorDrawn(page, LIGHT_PALETTE.vegetation);
  await expect(page.getByText('Map unavailable')).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('raster imagery downloads around the position', async ({ page, tileServer }) => {
  await page.setContent(`<body style="background: ${IMAGERY_COLOR}">`);
  tileServer.tile = await page.screenshot({ clip: { x: 0, y: 0, width: 256, height: 256 } });
  await setTileUrl(page, tileServer.url, 'Raster imagery');
  await clickButton(page, 'Choose an area');
  await clickButton(page, 'Go to my position');
  await expect(page.getByText(/tiles · about/)).toBeVisible();
  await clickButton(page, 'Zoom in');
  await clickButton(page, 'Download');
  await expect(page.getByText('Area 1 is ready to use offline')).toBeVisible();

  await tileServer.stop();
  await clickButton(page, /^Area 1/);
  await expectColorDrawn(page, IMAGERY_COLOR);
});

test('without WebGL the points show on a plain grid', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await restoreProjects(page, [{ project, points }]);
  await page.goto(CAPTURE_URL);
  await expect(page.getByText('E 334360')).toBeInViewport();
  await expect(page.getByText('BM1')).toBeInViewport();
  await clickButton(page, 'Fit all');
  await expect(page.getByText('BM2')).toBeInViewport();
});
