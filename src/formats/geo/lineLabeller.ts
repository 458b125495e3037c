import { includeIf, sortByKey } from '@/core/lists';
import { msg, type RichText } from '@/core/message';
import type { PointAttribute } from '@/model/point';
import { formatNameList } from '@/quantities/formatText';

import { type HeaderCell, parseHeaderCell } from '../table/parseHeaderCell';

/** Returns the function that names a line and its layer from its attributes. A line keeps no others. */
export function createLineLabeller(): {
  labelLine: (
    attributes: readonly PointAttribute[],
    defaultLayer: string,
  ) => { name: string; layer: string };
  listNotes: () => RichText[];
} {
  const cellsByName = new Map<string, HeaderCell | null>();
  const unusedNames = new Set<string>();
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
  return {
    labelLine: (allAttributes, defaultLayer) => {
      const attributes = allAttributes.filter(([, value]) => value !== '');
      const name = findAttribute(attributes, 'name');
      const layer =
        attributes.find(([key]) => key.toLowerCase() === 'layer') ??
        (defaultLayer ? undefined : findAttribute(attributes, 'code'));
      for (const attribute of attributes)
        if (attribute !== name && attribute !== layer) unusedNames.add(attribute[0]);
      return { name: name?.[1] ?? '', layer: layer?.[1] ?? defaultLayer };
    },
    listNotes: () =>
      includeIf(
        unusedNames.size > 0,
        msg('Lines keep only their name and layer. Not used: {names}', {
          names: formatNameList([...unusedNames]),
        }),
      ),
  };
}
