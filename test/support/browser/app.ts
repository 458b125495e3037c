import { expect } from '@playwright/test';

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Clicks a list row or menu item, whose accessible name also holds its detail lines. */
export function clickRow(scope, title) {
  const page = scope.page?.() ?? scope;
  return scope
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getDialog(page) {
  return page.getByRole('dialog');
}

export function getResult(page) {
  return page.getByRole('region', { name: 'Result' });
}

export function selectOption(scope, name) {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function selectMenuItem(page, menuName, itemTitle) {
  await clickButton(page, menuName);
  await clickRow(getDialog(page), itemTitle);
}

export function toggleSwitch(scope, name) {
  return scope.getByRole('switch', { name }).click();
}

/**
 * Clicks the button that closes the screen, and waits for the history traversal. The screen may save
 * first, and the router takes a `popstate` that is over 100 ms late for the browser's Back button,
 * which would revert the next navigation.
 */
export async function leaveScreen(page, buttonName = 'Back') {
  const pathname = await page.evaluate(() => location.pathname);
  await clickButton(page, buttonName);
  await page.waitForURL((url) => url.pathname !== pathname);
}

/** `texts` maps accessible field names to their text. */
export async function fillFields(scope, texts) {
  for (const [name, text] of Object.entries(texts)) await getField(scope, name).fill(String(text));
}

/** Creates a project from the Projects screen and opens it. */
export async function createProject(page, name) {
  await clickButton(page, 'Create project');
  await fillFields(page, { 'Project name': name });
  await clickButton(getDialog(page), 'Create');
  await clickRow(page, name);
  await expect(page.getByRole('tab', { name: 'Calculations' })).toBeVisible();
}

/** Opens a new calculation from the project's Calculations tab. `partLabel` names a part of the entry `label`. */
export async function openCalculator(page, label, partLabel) {
  await clickButton(page, 'New');
  await clickRow(getDialog(page), label);
  if (partLabel) await clickRow(page, partLabel);
  await expect(getField(page, 'Title')).toBeVisible();
}

/** Pastes rows into the table cell `fieldName`, as a spreadsheet copies them. */
export async function pasteRows(page, fieldName, rows) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const text = rows.map((cells) => `${cells.join('\t')}\r\n`).join('');
  await getField(page, fieldName).focus();
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press('ControlOrMeta+V');
}

/** Calculates and returns the result region. */
export async function calculateResult(page) {
  await clickButton(page, 'Calculate');
  await expect(getResult(page).getByText('Computed', { exact: true })).toBeVisible();
  return getResult(page);
}

/** Stores the points of the current result. */
export async function storePoints(page, pointCount) {
  await clickButton(page, `Store ${pointCount} points`);
  await clickButton(getDialog(page), 'Store');
  await expect(page.getByText(`${pointCount} points stored`)).toBeVisible();
}

/** Checks on every frame, for loops of page loads: a locator's polling backs off to 500 ms. */
export function waitForElement(page, selector) {
  return page.waitForFunction((query) => document.querySelector(query) !== null, selector);
}

export function expectText(page, text) {
  return expect(page.getByText(text, { exact: true })).toBeVisible();
}

export function expectSaved(page) {
  return expectText(page, 'Saved');
}
