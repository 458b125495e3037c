import { MAX_POINT_NAME_LENGTH, type PointAttribute } from '@/model/point';
import { findSuffixedName } from '@/model/pointNames';
import { truncateText } from '@/quantities/formatText';

import { unescapeFormula } from '../csv/formulaEscape';
import type { TableLayout } from './tableLayout';

/** Returns the function that gives the filled attribute cells of a row, or undefined when it has none. */
export function createAttributeReader({
  header,
  summaries,
}: TableLayout): (cells: readonly string[]) => PointAttribute[] | undefined {
  const takenNames = new Set<string>();
  const columns = summaries.flatMap(({ use }, index) => {
    if (use !== 'attribute') return [];
    // A stored name does not depend on the language of the interface.
    const text = truncateText(
      unescapeFormula(header?.[index] || `column_${index + 1}`),
      MAX_POINT_NAME_LENGTH,
    );
    const name = findSuffixedName(text, (candidate) => takenNames.has(candidate));
    takenNames.add(name);
    return { index, name };
  });
  return (cells) => {
    let attributes: PointAttribute[] | undefined;
    for (const { index, name } of columns) {
      if (cells[index]) (attributes ??= []).push([name, unescapeFormula(cells[index])]);
    }
    return attributes;
  };
}
