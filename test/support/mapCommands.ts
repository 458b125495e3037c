import { planCalculation } from '@/application/calculations/planCalculationSave';
import { createPickDraft, listLineCorners } from '@/application/geometry/createPickDraft';
import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { planImport } from '@/application/import/planImport';
import { findCalculator } from '@/calculators/registry';
import { findPicks } from '@/features/map/scene/findPicks';
import { createId } from '@/model/id';

import { readContents } from './importFile';
import { buildDxf, buildEntity } from './importSamples';
import { METRIC_ENTRY_FORMAT } from './runCalculator';

/** Imports the layer "plan", or replaces it. Each entity is DXF codes and values separated by spaces. */
export async function planDrawingImport(
  { store, projectId },
  entities,
  blocks = [],
  fileName = 'plan.dxf',
) {
  const contents = readContents(
    buildDxf(
      entities.map((groups) => buildEntity(...groups.split(' '))),
      { blocks },
    ),
  );
  const answers = { readOptions: {}, metresPerUnit: 1, duplicateLayerAction: 'replace' };
  return (await planImport(store, { projectId, fileName, contents, answers, time: 1 })).changes;
}

export async function importDrawing(driver, entities, options) {
  return driver.saveCorrection(await planDrawingImport(driver, entities), options);
}

/** What a tap on the figures of the map snaps to. */
export async function pickPosition({ store, projectId }, e, n) {
  const geometry = await listProjectGeometry(store, projectId);
  const { parts } = await geometry.readView(
    { minE: e - 500, minN: n - 500, maxE: e + 500, maxN: n + 500 },
    1e4,
  );
  return findPicks([], parts, { position: { e, n }, scale: 20, disabledSnaps: [] })[0];
}

/** Sends a picked line to a calculator and computes it. Resolves to the outcome. */
export async function planLineCalculation({ store, projectId }, line, type, texts, title = type) {
  const definition = findCalculator(type);
  const points = await store.getPoints(projectId);
  const draft = createPickDraft(
    definition,
    listLineCorners(line, points, true),
    METRIC_ENTRY_FORMAT,
    points,
    texts,
  );
  const calculation = {
    id: createId(),
    projectId,
    type,
    title,
    status: 'draft',
    inputVersion: definition.inputVersion,
    draft,
    result: null,
    createdAt: 1,
    updatedAt: 1,
  };
  return draft && planCalculation(store, { calculation, definition });
}
