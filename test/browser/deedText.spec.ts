import { expectAccessible } from '../support/browser/accessibility';
import {
  calculateResult,
  clickButton,
  createProject,
  expectSaved,
  fillFields,
  getDialog,
  getField,
  openCalculator,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';

const DESCRIPTION = `Beginning at an iron pin 25 feet east of the centre of Mill Road; thence North 0°00'00" East along a 50 foot road, 150.00 feet to the beginning of a curve to the right having a radius of 50.00 feet; thence along said curve 78.54 feet; thence easterly along the creek 100 feet, more or less; thence South 200.00 feet to a stone; thence westerly at right angles 150.00 feet to the point of beginning, containing 0.68 acres.`;

async function pasteDescription(page, text) {
  await clickButton(page, 'Paste a description');
  await fillFields(getDialog(page), { Text: text });
}

test('an unread course is filled in at its position, and corrected text replaces the calls', async ({
  page,
}) => {
  await page.goto('/');
  await createProject(page, 'Mill Road');
  await openCalculator(page, 'Deed check');
  await pasteDescription(page, DESCRIPTION);
  await expect(page.getByText('4 of 5 calls read')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Add 5 calls');
  await expectSaved(page);
  await page.reload();
  await expect(page.getByText('Not read. Fill it in below')).toBeVisible();
  await fillFields(page, { 'Call 3 Bearing': '90', 'Call 3 Distance': '100 ft' });
  await expect(await calculateResult(page)).toContainText('Closure: pass');

  await pasteDescription(page, DESCRIPTION.replace('easterly along the creek 100', 'East 101'));
  await clickButton(page, 'Replace all');
  await expect(getField(page, 'Call 3 Distance')).toHaveValue('101 ft');
  await expect(getField(page, 'Call 6 Distance')).toHaveCount(0);
  await clickButton(page, 'Undo');
  await expect(getField(page, 'Call 3 Distance')).toHaveValue('100 ft');
});
