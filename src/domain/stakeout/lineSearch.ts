import { sortByKey } from '@/core/lists';
import type { LineworkLine } from '@/model/datasets/linework';
import { getNameSortKey } from '@/model/pointNames';

import { getLineName } from './stakeTarget';

/** Each layer with its number of lines, in order of name. */
export function countLinesByLayer(lines: readonly LineworkLine[]): [string, number][] {
  const counts = new Map<string, number>();
  for (const { layer } of lines) counts.set(layer, (counts.get(layer) ?? 0) + 1);
  return sortByKey([...counts], ([layer]) => getNameSortKey(layer));
}

/**
 * The indices of the lines on `layer`, or on any when it is null, for which each word of `searchText`
 * is part of the name or layer, or is the one-based line number.
 */
export function searchLines(
  lines: readonly LineworkLine[],
  layer: string | null,
  searchText: string,
): number[] {
  const defaultWords = getLineName({ name: '', layer: '' }, -1).toLowerCase().split(' ');
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  const indices: number[] = [];
  lines.forEach((line, index) => {
    if (layer !== null && line.layer !== layer) return;
    const isMatch = (word: string): boolean =>
      Number(word) === index + 1 ||
      line.layer.toLowerCase().includes(word) ||
      (line.name ? line.name.toLowerCase().includes(word) : defaultWords[0].startsWith(word));
    if (words.every(isMatch)) indices.push(index);
  });
  return indices;
}
