import { type Job, scaleProgress } from '@/core/job';
import type { RecordChanges } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import { convertToColumns, convertToPoints } from '@/model/pointColumns';

import { applyPointUpdates } from '../points/applyPointUpdates';
import { createPagedPoints, type PagedPoints } from '../points/pagedPoints';
import { readPages } from '../records/pages';
import type { WritePlan } from '../records/writePlan';
import { indexChanges, type PlannedChanges, type ReadContext } from './repository';

function getPageId(projectId: string, pageIndex: number): string {
  return `${projectId}/${pageIndex}`;
}

export function readPoints(
  { cache, reader }: ReadContext,
  projectId: string,
): Promise<PagedPoints> {
  return cache.readValue(['points', projectId], async () => {
    const rows = await reader.listRows('point_pages', projectId);
    const pages = await readPages(rows, async (row) =>
      convertToPoints(await reader.decodeRow('point_pages', row)),
    );
    return createPagedPoints(pages);
  });
}

export function* planPointChanges(
  plan: WritePlan,
  projectId: string,
  previous: PagedPoints,
  changes: RecordChanges<SurveyPoint>,
): Job<PlannedChanges<SurveyPoint>> {
  const { points, inverse } = yield* scaleProgress(
    applyPointUpdates(previous, indexChanges(projectId, changes)),
    0,
    0.6,
  );
  for (const [pageIndex, page] of points.pages.entries()) {
    if (!page || page === previous.pages[pageIndex]) continue;
    const address = { id: getPageId(projectId, pageIndex), projectId };
    if (page.length === 0) plan.deleteRecord('point_pages', address);
    else plan.putRecord('point_pages', address, convertToColumns(page));
    yield 0.6 + (0.4 * pageIndex) / points.pages.length;
  }
  plan.setReadResult(['points', projectId], points);
  return { inverse, recordCount: points.list.all.length };
}
