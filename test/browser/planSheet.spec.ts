import { PDFDocument } from '@cantoo/pdf-lib';

import { expectAccessible } from '../support/browser/accessibility';
import { clickButton, clickRow, fillFields, leaveScreen } from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { buildSiteProject, offsetOrigin } from '../support/exportSite';
import { readPdfText } from '../support/pdfText';
import { CODED_SHOTS } from '../support/projectExports';
import { buildPoint } from '../support/records';

test('a plan sheet is previewed, exported and remembered', async ({ page }) => {
  const points = CODED_SHOTS.map(([e, n, z, code], index) =>
    buildPoint('site', `P${index}`, offsetOrigin(e, n, { z, code })),
  );
  await openProject(page, '/export', { project: buildSiteProject(), points });
  await clickRow(page, 'Plan sheet');
  const preview = page.getByTestId('plan-sheet');
  await expect(preview).toContainText('Scale 1:250 on A3');
  await expect(preview).toContainText('Manhole');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'A4' }).click();
  await page.getByRole('radio', { name: '1:250', exact: true }).click();
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await page.getByRole('tab', { name: 'Contents' }).click();
  await page.getByRole('checkbox', { name: /^DRAINAGE/ }).click();
  await page.getByRole('tab', { name: 'Title block' }).click();
  await fillFields(page, { Client: 'Harbour Trust' });
  await expect(preview).toContainText('Harbour Trust');
  await clickButton(page, 'Next sheet');
  await expect(preview).toContainText('Sheet2 of');

  const { name, bytes } = await captureDownload(page, () => clickButton(page, 'Export PDF'));
  expect(name).toMatch(/_plan_.*\.pdf$/);
  await expect(preview).toContainText(`2 of ${(await PDFDocument.load(bytes)).getPageCount()}`);
  const text = await readPdfText(bytes);
  expect(text).toMatch(/Fence.*UTM zone 56S.*Harbour Trust/);
  expect(text).not.toContain('Manhole');

  await leaveScreen(page);
  await clickRow(page, 'Plan sheet');
  await expect(preview).toContainText(/Scale 1:250 on A4.*Harbour Trust/);
});
