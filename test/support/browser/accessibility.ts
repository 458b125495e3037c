import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Fails on any axe-core violation in the current state of `page`. */
export async function expectAccessible(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const messages = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
  expect(messages, `axe-core violations at ${page.url()}`).toEqual([]);
}
