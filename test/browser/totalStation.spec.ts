import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  getField,
  getResult,
  leaveScreen,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { getGuidance } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildPoint } from '../support/records';
import { buildSite } from '../support/site';

/** Sets up on A, sighting RO 100 m to the north. */
async function startSetup(page) {
  const { project, ...contents } = buildSite();
  const points = [
    ['A', 1000, 2000, 50],
    ['RO', 1000, 2100, 50],
    ['PEG', 1020, 2000, 49.5],
  ].map(([name, e, n, z]) => buildPoint(project.id, name, { id: name, code: null, e, n, z }));
  await openProject(page, '', {
    ...contents,
    project: { ...project, georeference: { system: { kind: 'local' } } },
    points,
    datasets: [],
  });
  await selectMenuItem(page, 'New', 'Total station');
  await clickButton(page, 'Set up');
  for (const [label, name] of [
    ['Station', 'A'],
    ['Backsight', 'RO'],
  ]) {
    await clickButton(page, `${label}: Choose`);
    await clickRow(page, name);
  }
  await fillFields(page, { 'Instrument height': 1.5, 'Target height': 1.5, V: 90, SD: 100.004 });
  await clickButton(page, 'Start setup');
  await expectText(page, 'RO: Δdist 0.004 · Δheight 0.001');
}

/** Every tap of a counted step goes through the result. */
function createTapCounter(page) {
  const keypad = page.getByRole('group', { name: 'Keypad' });
  const keyNames = { '.': 'Decimal point', '>': 'Next' };
  const counter = {
    count: 0,
    async tapControl(role, name, scope = page) {
      counter.count++;
      await scope.getByRole(role, { name, exact: true }).click();
    },
    async tapKeys(keys) {
      for (const key of keys) await counter.tapControl('button', keyNames[key] ?? key, keypad);
    },
  };
  return counter;
}

async function bookPointing(page, name, [Hz, V, SD]) {
  await fillFields(page, { Name: name, Hz, V, SD });
  await clickButton(page, `Store ${name}`);
  await expect(getField(page, 'Hz')).toHaveValue('');
}

function getLastPointing(page) {
  return page.getByRole('group', { name: 'Last pointing' });
}

test('a shot, a correction and the next setup stay within their taps', async ({ page }) => {
  await startSetup(page);
  await clickButton(page, 'Codes');
  await getDialog(page).getByRole('button', { name: /^EP\b/ }).first().click();

  for (const [index, digits] of [
    ['90.3', '90', '12.5'],
    ['95', '90', '20'],
  ].entries()) {
    const shot = createTapCounter(page);
    if (index === 0) await shot.tapControl('textbox', 'Hz');
    await shot.tapKeys(`${digits.join('>')}>`);
    await expect(getLastPointing(page)).toContainText(`Stored P${index + 1} · EP`);
    await expect(getField(page, 'Hz')).toBeFocused();
    expect(shot.count - digits.join('').length).toBeLessThanOrEqual(4);
  }
  await bookPointing(page, 'P3', [180, 90, 30]);
  await expect(getLastPointing(page)).toContainText(/1000\.000.*1970\.000.*50\.000/);

  const correction = createTapCounter(page);
  await correction.tapControl('button', 'Pointings of this setup');
  await correction.tapControl('checkbox', /^P2/);
  await correction.tapControl('checkbox', /^P3/);
  await correction.tapControl('button', 'Target height');
  await correction.tapKeys('1.8');
  await correction.tapControl('button', 'Save');
  await correction.tapControl('button', 'Save and update');
  expect(correction.count).toBeLessThanOrEqual(10);
  await expect(page.getByText('Was target 1.500 m')).toHaveCount(2);
  await leaveScreen(page);
  await expect(getLastPointing(page)).toContainText('49.700');
  await expect(getField(page, 'Target height')).toHaveValue('1.8');

  await selectOption(page, 'Foresight');
  await fillFields(page, { Hz: 270 });
  await clickButton(page, 'Back');
  await expect(getDialog(page)).toContainText('The readings that you typed are not stored yet.');
  await clickButton(getDialog(page), 'Cancel');
  await bookPointing(page, 'ST1', [270, 90, 40]);
  const move = createTapCounter(page);
  await move.tapControl('button', 'Next setup');
  await move.tapKeys('1.552');
  await move.tapControl('button', 'Start setup');
  await expectText(page, 'Station ST1');
  await expectText(page, 'Backsight A is not checked: no distance');
  expect(move.count).toBeLessThanOrEqual(8);

  await page.goto('/project/site');
  await clickButton(page, 'Measure');
  await expect(getField(page, 'Name')).toHaveValue('P4');
});

test('a booked traverse is found, corrected and adjusted', async ({ page }) => {
  await startSetup(page);
  // The triangle of 120, 90 and 150 m, with the digits of the first leg swapped.
  for (const [name, direction, distance] of [
    ['B', 90, 102],
    ['C', 90, 90.01],
    ['A', 53.0748, 150],
  ]) {
    await selectOption(page, 'Foresight');
    await bookPointing(page, name, [direction, 90, distance]);
    if (name === 'C') await bookPointing(page, name, [270.0004, 270, distance]);
    await clickButton(page, 'Next setup');
    await fillFields(getDialog(page), { 'Instrument height': 1.5 });
    await clickButton(page, 'Start setup');
    await expectText(page, `Station ${name}`);
  }
  await selectOption(page, 'Foresight');
  await bookPointing(page, 'RO', [306.5212, '', '']);
  await selectMenuItem(page, 'Total station menu', 'Field book');
  await clickRow(page, 'Setup 2 on B');
  await selectTab(page, 'Checks and sets');
  await expectText(page, `90°00'02"`);
  await leaveScreen(page);
  await clickButton(page, 'Close traverse');
  await page.getByRole('button', { name: 'Correct the reading' }).first().click();
  await clickButton(page, 'Save and update');
  await clickButton(page, 'Adjust');
  await clickButton(page, 'Move points');
  await expect(getResult(page)).toContainText('Adjusted');
});

test('a peg is staked from the setup, and corners are added by offset and tape', async ({
  page,
}) => {
  await startSetup(page);
  await bookPointing(page, 'W1', [180, 90, 10]);
  await clickButton(page, 'Offset');
  await clickRow(getDialog(page), 'Distance');
  await fillFields(page, { Right: 6 });
  await bookPointing(page, 'W2', [180, 90, 10]);
  await expect(getLastPointing(page)).toContainText(/994\.000.*1990\.000/);
  await selectMenuItem(page, 'Total station menu', 'Tape');
  await selectOption(page, 'Building faces');
  await fillFields(page, { 'Length of the next face': 8 });
  await clickButton(page, 'Left');
  await expectText(page, 'The last corner is 10.000 m from W1.');
  await clickButton(page, 'Store');
  await expectText(page, 'Taped points stored');

  await page.goto('/project/site/stakeout?pointId=PEG');
  await expect(getGuidance(page)).toContainText(`Turn to Hz90°00'00"Horizontal (m)20.000`);
  await fillFields(page, { Hz: 89.5, V: 90, SD: 20.2 });
  await expect(getGuidance(page)).toContainText('In (m)0.200Right (m)0.058Cut (m)0.500');
  await fillFields(page, { Hz: 90, SD: 20.01 });
  await clickButton(page, 'Store as staked');
  await clickButton(page, 'Store');
  await expect(getDialog(page)).toBeHidden();
  await selectMenuItem(page, 'Stakeout menu', 'As-staked report');
  await expect(getResult(page)).toContainText('1 of 1 within 0.050 m');
});
