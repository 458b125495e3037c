import { sortByKey } from '@/core/lists';
import type { PointAttribute } from '@/model/point';

import type { FileLine } from '../import/fileContents';
import { type HeaderCell, parseHeaderCell } from '../table/parseHeaderCell';

/** Returns the function that takes the name and layer of a line from its attributes, and keeps the rest. */
export function createLineLabeller(): (
  attributes: readonly PointAttribute[],
  defaultLayer: string,
) => Pick<FileLine, 'name' | 'layer' | 'attributes'> {
  const cellsByName = new Map<string, HeaderCell | null>();
  function findAttribute(
    attributes: readonly PointAttribute[],
    meaning: 'name' | 'code',
  ): PointAttribute | undefined {
    const matches = attributes.filter(([name]) => {
      if (!cellsByName.has(name)) cellsByName.set(name, parseHeaderCell(name));
      const cell = cellsByName.get(name);
      return cell?.meaning === meaning && cell.isExact;
    });
    return sortByKey(matches, ([name]) => cellsByName.get(name)?.rank ?? 0).at(0);
  }
  return (allAttributes, defaultLayer) => {
    const filledAttributes = allAttributes.filter(([, value]) => value !== '');
    const name = findAttribute(filledAttributes, 'name');
    const layer =
      filledAttributes.find(([key]) => key.toLowerCase() === 'layer') ??
      (defaultLayer ? undefined : findAttribute(filledAttributes, 'code'));
    const attributes = filledAttributes.filter(
      (attribute) => attribute !== name && attribute !== layer,
    );
    return {
      name: name?.[1] ?? '',
      layer: layer?.[1] ?? defaultLayer,
      ...(attributes.length > 0 && { attributes }),
    };
  };
}
