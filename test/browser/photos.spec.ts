import { unzipSync } from 'fflate';

import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  expectText,
  fillFields,
  getDialog,
  leaveScreen,
  selectMenuItem,
  selectOption,
} from '../support/browser/app';
import { captureDownload, chooseFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { readPdfText } from '../support/pdfText';
import { insertJpegSegment, renderSiteJpeg } from '../support/photos';
import { buildPoint, buildProject } from '../support/records';

/** EXIF with the one tag Orientation = 6, a quarter turn. */
const ROTATION_EXIF = Buffer.from(
  '4578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);
const SITE = {
  project: buildProject({ id: 'site' }),
  points: [
    buildPoint('site', 'BM1', { id: 'bm', z: 52.317, code: 'PEG' }),
    buildPoint('site', 'S2', { e: 1030, n: 2040 }),
    buildPoint('site', 'S3', { e: 975, n: 2010 }),
  ],
};

async function tapCanvas(page, ...fractions) {
  const canvas = page.getByTestId('annotation-canvas');
  const { width, height } = await canvas.boundingBox();
  for (const [x, y] of fractions) await canvas.tap({ position: { x: x * width, y: y * height } });
}

test('a photo is annotated, corrected, printed, deleted and restored', async ({ page }) => {
  await openProject(page, '?tab=points', SITE);
  await page.getByText('BM1 · PEG').click();
  const takePhoto = (content) =>
    chooseFile(page, () => clickButton(page, 'Take photo'), { name: 'a.jpg', content });
  await takePhoto('not a picture');
  await expectText(page, /1 file is damaged or not a picture/);
  await takePhoto(await renderSiteJpeg(page, 4000));
  await clickButton(page, 'Draw on it');
  await tapCanvas(page, [0.8, 0.9], [0.52, 0.82]);
  await selectOption(page, 'Tie');
  await tapCanvas(page, [0.15, 0.52], [0.47, 0.8]);
  await expect(page.getByRole('textbox', { name: 'Distance' })).toBeFocused();
  await fillFields(page, { Distance: '4.52', 'Measured from': 'Gate post' });
  await clickButton(getDialog(page), 'Save');
  await selectMenuItem(page, 'Details', '2 · Tie');
  await fillFields(page, { Distance: '4.25' });
  await clickButton(getDialog(page).last(), 'Save');
  await expectText(page, '4.250 m · Gate post');
  await clickButton(page, 'Close');
  await selectOption(page, 'Text');
  await tapCanvas(page, [0.85, 0.3]);
  await page.getByRole('textbox', { name: 'Text' }).fill('Barn');
  await clickButton(getDialog(page), 'Save');
  await expect(getDialog(page)).toBeHidden();
  await expectAccessible(page);
  await clickButton(page, 'Undo last change');
  await expect(page.getByText('Barn')).toHaveCount(0);
  await leaveScreen(page, 'Done');

  await clickButton(page, 'Add note');
  await fillFields(page, { Title: 'Access', Note: 'Key at the farmhouse' });
  await takePhoto(insertJpegSegment(await renderSiteJpeg(page, 800), 0xe1, ROTATION_EXIF));
  await expectText(page, 'Photo saved');
  await page.goto('/project/site/point/bm');
  const pdf = await captureDownload(page, () => clickButton(page, 'Station description'));
  expect(await readPdfText(pdf.bytes)).toMatch(
    /52\.317.+Key at the farmhouse.+Gate post.+4\.250.+S2.+50\.000/,
  );

  await clickButton(page, 'Picture 1: Photo');
  await leaveScreen(page, 'Delete picture');
  await expect(page.getByRole('button', { name: /^Picture/ })).toHaveCount(1);
  await clickButton(page, 'Undo');
  await expect(page.getByRole('button', { name: /^Picture/ })).toHaveCount(2);

  await page.goto('/project/site/photos');
  const zip = await captureDownload(page, () => selectMenuItem(page, 'Export photos', 'Zip'));
  const files = unzipSync(zip.bytes);
  const readSize = (name) =>
    page.evaluate(
      async (bytes) => {
        const { width, height } = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
        return [width, height];
      },
      [...files[name]],
    );
  expect([await readSize('photos/BM1.jpg'), await readSize('photos/BM1_2.jpg')]).toEqual([
    [2048, 1536],
    [600, 800],
  ]);
  expect(Buffer.from(files['photos/BM1_2.jpg']).includes('Exif')).toBe(false);
});
