import { type Linework, type LineworkLine } from '@/model/datasets/linework';
import { type Geometry, type Layered, type LineKind } from '@/model/geometry';
import { findLayerColor } from '@/model/layer';

import { listAllLines, listAllTexts } from './blocks';

type LineworkStyle = Pick<LineworkLine, 'layer' | 'color'>;

function convertStyle<Item extends LineworkStyle>({
  color,
  ...item
}: Item): Omit<Item, 'color'> & Layered {
  return color ? { ...item, color: findLayerColor(color) } : item;
}

/** Expands the instances of blocks. The lines are in the order of `listAllLines`. */
export function buildLineworkGeometry(linework: Linework, kind: LineKind = 'feature'): Geometry {
  const { blocks = [], instances = [] } = linework;
  return {
    lines: listAllLines(linework).map(({ name, layer, color, vertices, isClosed, attributes }) => ({
      kind,
      name,
      layer,
      color: color === undefined ? undefined : findLayerColor(color),
      vertices,
      isClosed,
      attributes,
    })),
    stations: [],
    texts: listAllTexts(linework).map(convertStyle),
    insertions: instances.map(({ blockIndex, layer, e, n, z }) => {
      return { name: blocks[blockIndex]?.name ?? '', layer, e, n, z };
    }),
  };
}
