import type { DatasetSummary } from '@/model/dataset';
import type { DependencyEntry } from '@/model/dependency';

/**
 * The ids of the drawings that `placedDrawings` are copies of. Those keep coordinates of their own, so
 * they are not on the site and do not follow its grid.
 */
export function listPlacedSourceIds(
  placedDrawings: readonly DatasetSummary[],
  entries: readonly DependencyEntry[],
): Set<string> {
  return new Set(
    entries
      .filter(({ id }) => placedDrawings.some(({ calculationId }) => calculationId === id))
      .flatMap(({ datasetSources }) => datasetSources.map(({ datasetId }) => datasetId)),
  );
}
