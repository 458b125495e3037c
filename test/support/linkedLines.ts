import { readCodedDrawing } from '@/application/codes/readCodedDrawing';

import { pickPosition, planLineCalculation } from './mapCommands';
import { ProjectDriver } from './projectDriver';

/** `rows` maps the name of each point to its `[e, n, code]`. */
export async function buildCodedSite(rows) {
  const driver = await ProjectDriver.create();
  for (const [name, [e, n, code]] of Object.entries(rows))
    await driver.addPoint(name, e, n, null, code);
  return driver;
}

/** Computes the line at `position` with the calculator `type`. Resolves to the calculation's id. */
export async function addLineCalculation(driver, position, type, texts) {
  const { line } = await pickPosition(driver, ...position);
  const { value } = await planLineCalculation(driver, line, type, texts);
  await driver.writeChanges(value);
  return value.calculations.put[0].id;
}

/** The vertices of each coded line as `e n`, to the centimetre. */
export async function listCodedLines({ store, projectId }) {
  const formatVertex = ({ e, n }) => [e, n].map((value) => Number(value.toFixed(2))).join(' ');
  const { chunks } = await readCodedDrawing(store, projectId);
  return chunks.flatMap(({ geometry }) =>
    geometry.lines.map(({ vertices }) => vertices.map(formatVertex)),
  );
}
