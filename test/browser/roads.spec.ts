import {
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  getResult,
  openCalculator,
} from '../support/browser/app';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { parseCsvRecords } from '../support/csvRecords';

async function chooseAlignment(page, name) {
  await clickButton(page, 'Choose Alignment');
  await clickRow(getDialog(page), name);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Road A');
});

test('a curve and a vertical curve give pegs with levels', async ({ page }) => {
  await openCalculator(page, 'Curve');
  await fillFields(page, {
    Title: 'Bend',
    'Deflection angle Δ': '30',
    'Radius R': '200',
    'PI chainage': '500',
  });
  await clickButton(page, 'Set-out table');
  await fillFields(page, { 'Peg interval': '20' });
  await clickButton(page, 'Peg coordinates');
  await fillFields(page, { 'PI E': '1000', 'PI N': '2000', 'Bearing to the PI': '0' });
  await clickButton(page, 'Calculate');
  await expect(getResult(page)).toContainText(`7°40'34"`);
  await clickButton(page, 'Back');

  await openCalculator(page, 'Vertical curve');
  await fillFields(page, {
    Title: 'Crest',
    'PVI chainage': '500',
    'PVI level': '50',
    'Grade in': '3',
    'Grade out': '-2',
    'Curve length': '100',
  });
  await clickButton(page, 'Levels for an alignment');
  await chooseAlignment(page, 'Bend');
  await clickButton(page, 'Calculate');
  await expect(getResult(page)).toContainText('49.400');
  await clickButton(page, 'Back');

  await openCalculator(page, 'Alignment pegs');
  await chooseAlignment(page, 'Crest');
  await fillFields(page, { 'Peg interval': '20' });
  await clickButton(page, 'Calculate');
  await expect(getResult(page)).toContainText('49.375');
  const file = await captureDownload(page, () => clickButton(page, 'Export CSV'));
  const rows = parseCsvRecords(file.text) as Record<string, string>[];
  // 53.590 m of arc from BC at N 1946.410, on a radius of 200.
  expect(rows.find((row) => row.peg === 'CH500')).toMatchObject({
    easting_m: '1007.1368',
    northing_m: '1999.3610',
    level_m: '49.3750',
  });
});

test('a zero section is added with one tap', async ({ page }) => {
  await openCalculator(page, 'Volume');
  await fillFields(page, {
    'Section 1 Chainage': '0',
    'Section 1 Cut area': '30',
    'Section 1 Fill area': '0',
    'Section 2 Chainage': '20',
    'Section 2 Cut area': '0',
    'Section 2 Fill area': '10',
  });
  await clickButton(page, 'Calculate');
  await clickButton(page, 'Apply: Add a zero section at 15.000 m');
  await expect(page.getByRole('textbox', { name: 'Section 2 Chainage' })).toHaveValue('15');
  await expect(getResult(page)).not.toContainText('zero section');
  await expect(getResult(page)).toContainText('225.000');
});
