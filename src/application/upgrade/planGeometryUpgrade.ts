import { createCheckpoint } from '@/core/progress';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import { migrateGeometry } from '@/model/migrateGeometry';
import { skipUnreadable } from '@/storage/errors';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';

/** Gives each version 1 result its geometry, and rewrites each dataset, which divides it into pages. */
export async function planGeometryUpgrade(
  reader: ProjectReader,
  projectId: string,
): Promise<ChangeSet> {
  const passCheckpoint = createCheckpoint();
  const calculations: Calculation[] = [];
  for (const { id } of await reader.listCalculations(projectId)) {
    const calculation = await skipUnreadable(reader.getCalculation(id));
    if (!calculation?.result || calculation.result.geometry) continue;
    const { type, draft, result } = calculation;
    const geometry = migrateGeometry(type, draft, result.report);
    calculations.push({ ...calculation, result: { ...result, geometry } });
    await passCheckpoint();
  }
  const datasets = await readRecords(await reader.listDatasets(projectId), reader.getDataset);
  return { calculations: { put: calculations }, datasets: { put: datasets } };
}
