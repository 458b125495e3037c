import { t } from '@/core/message';
import { findLine } from '@/domain/geometry/blocks';
import type { IndexMatcher } from '@/domain/geometry/matchRevision';
import type { Linework } from '@/model/datasets/linework';
import type { DatasetValue, Draft } from '@/model/draft';
import { getNameKey } from '@/model/pointNames';

import { formatNumberedLineName, splitList } from './lineSources';

/** The key of each field that selects lines, and that of its dataset field. */
const LINEWORK_KEYS = { boundaryLayer: 'boundaryLinework', breaklineLayers: 'breaklineLinework' };

interface LineFilters {
  fieldKey: string;
  datasetId: string;
  filters: string[];
}

function listLineFilters({ values }: Draft): LineFilters[] {
  return Object.entries(LINEWORK_KEYS).flatMap(([fieldKey, datasetKey]) => {
    const datasetId = (values[datasetKey] as DatasetValue | undefined)?.link?.datasetId;
    return datasetId ? { fieldKey, datasetId, filters: splitList(values[fieldKey] as string) } : [];
  });
}

/** The inverse of `formatNumberedLineName`. Null for any other `filter`. */
function parseLineIndex(filter: string): number | null {
  const lineIndex = Number(filter.replace(/\D/g, '')) - 1;
  return getNameKey(formatNumberedLineName(lineIndex)) === getNameKey(filter) ? lineIndex : null;
}

/** The boundary and breaklines that `draft`, of any calculator, selects by number. */
export function listNumberedLines(draft: Draft): { datasetId: string; lineIndex: number }[] {
  return listLineFilters(draft).flatMap(({ datasetId, filters }) =>
    filters
      .flatMap((filter) => parseLineIndex(filter) ?? [])
      .map((lineIndex) => ({ datasetId, lineIndex })),
  );
}

/**
 * `draft` with its numbered lines of `datasetId` as `after` numbers them. A line that is gone gets a
 * filter that matches nothing, which is an error in its field. A blank one would select every line.
 */
export function reviseNumberedLines(
  draft: Draft,
  datasetId: string,
  { before, after, matchLine }: { before: Linework; after: Linework; matchLine: IndexMatcher },
): Draft {
  const reviseFilter = (filter: string): string => {
    const oldIndex = parseLineIndex(filter);
    if (oldIndex === null || findLine(before, oldIndex)?.name !== '') return filter;
    const newIndex = matchLine(oldIndex);
    const line = findLine(after, newIndex);
    if (!line) return t('{name} deleted', { name: filter });
    return line.name || (newIndex === oldIndex ? filter : formatNumberedLineName(newIndex));
  };
  const values = { ...draft.values };
  for (const { fieldKey, filters, datasetId: linkedId } of listLineFilters(draft)) {
    const newFilters = linkedId === datasetId ? filters.map(reviseFilter) : filters;
    if (newFilters.some((filter, index) => filter !== filters[index]))
      values[fieldKey] = newFilters.join(', ');
  }
  return { ...draft, values };
}
