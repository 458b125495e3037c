import { type Job, runJob } from '@/core/job';
import { createCheckpoint } from '@/core/progress';
import { mapInSteps } from '@/core/slices';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { joinLinePages, pageLinework } from '@/domain/geometry/pageLinework';
import { traceSurfaceOutline } from '@/domain/surface/outline';
import type { Dataset } from '@/model/dataset';
import {
  decodeLinePage,
  encodeLinePage,
  type LineDirectory,
  type LinePage,
} from '@/model/datasets/linePages';
import type { Linework } from '@/model/datasets/linework';

import { RecordReader } from '../records/recordReader';
import { type RecordAddress, WritePlan } from '../records/writePlan';
import type { ReadContext } from './repository';

// Every dataset has a directory and pages of the lines that draw it, so the map reads only what is
// in view. A dataset of format version 1 gets them when it is next written.

function getPageId(datasetId: string, pageIndex: number): string {
  return `${datasetId}/${pageIndex}`;
}

export function readLineDirectory(
  { cache, reader }: ReadContext,
  datasetId: string,
): Promise<LineDirectory | null> {
  return cache.readValue(['lineDirectory', datasetId], () =>
    reader.findRecord('line_directories', datasetId),
  );
}

export function readLinePage(
  { cache, reader }: ReadContext,
  datasetId: string,
  pageIndex: number,
): Promise<LinePage | null> {
  const id = getPageId(datasetId, pageIndex);
  return cache.readValue(['linePage', id], async () => {
    const page = await reader.findRecord('line_pages', id);
    return page && decodeLinePage(page);
  });
}

/** Resolves to null when the dataset has no directory. */
export async function readPagedLinework(
  reader: RecordReader,
  { id, projectId }: RecordAddress,
): Promise<Linework | null> {
  const directory = await reader.findRecord('line_directories', id);
  if (!directory) return null;
  const passCheckpoint = createCheckpoint();
  const pages: LinePage[] = [];
  for (const pageIndex of directory.pages.keys()) {
    pages.push(
      decodeLinePage(await reader.requireRecord('line_pages', getPageId(id, pageIndex), projectId)),
    );
    await passCheckpoint();
  }
  return joinLinePages({ directory, pages });
}

/** The centreline of an alignment, or the edges of a surface. */
function* convertToLinework(dataset: Dataset): Job<Linework> {
  if (dataset.kind === 'linework') return dataset.content;
  const polylines =
    dataset.kind === 'alignment'
      ? [buildAlignmentPolyline(dataset.content)]
      : yield* traceSurfaceOutline(dataset.content);
  return { lines: polylines.map((polyline) => ({ ...polyline, name: '', layer: '' })) };
}

export async function planPageWrites(plan: WritePlan, dataset: Dataset): Promise<void> {
  const { id, projectId } = dataset;
  const linework = await runJob(convertToLinework(dataset));
  const { directory, pages } = await runJob(pageLinework(linework));
  plan.putRecord('line_directories', dataset, directory);
  plan.setReadResult(['lineDirectory', id], directory);
  const storedPages = await runJob(mapInSteps(pages, encodeLinePage));
  storedPages.forEach((page, pageIndex) => {
    plan.putRecord('line_pages', { id: getPageId(id, pageIndex), projectId }, page);
    plan.invalidateReadResult(['linePage', getPageId(id, pageIndex)]);
  });
}

/** Finds the pages by their rows, because the directory may be unreadable. */
export async function planPageDeletion(
  { reader }: ReadContext,
  plan: WritePlan,
  { id: datasetId, projectId }: RecordAddress,
): Promise<void> {
  plan.deleteRecord('line_directories', { id: datasetId, projectId });
  plan.setReadResult(['lineDirectory', datasetId], null);
  for (const { id } of await reader.listChildRows('line_pages', { id: datasetId, projectId })) {
    plan.deleteRecord('line_pages', { id, projectId });
    plan.invalidateReadResult(['linePage', id]);
  }
}
