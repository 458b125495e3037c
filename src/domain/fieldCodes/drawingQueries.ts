import { sortByKey } from '@/core/lists';
import type { FieldCode } from '@/model/codeLibrary';
import type { Bounds } from '@/model/geometry';
import type { PointStyle } from '@/model/layer';

import { extendLayerBounds } from './buildChunk';
import {
  type CodedDrawing,
  type CodedLayer,
  type CodedLine,
  type CodeWarning,
} from './codedDrawing';
import { findCommand, parseCode } from './parseCode';

export type CodedPointStyle = Omit<PointStyle, 'isVisible'> & Pick<FieldCode, 'layer'>;

/** The points on such a layer are known by their names. */
const MARK_LAYER_PATTERN = /control|boundar|mark|peg/i;

export interface UnknownCode {
  code: string;
  pointCount: number;
}

/** Ordered by first point, then by word; a parallel follows its line, and edited lines are last. */
export function listCodedLines({ chunks }: CodedDrawing): CodedLine[] {
  return chunks.flatMap(({ geometry }) => geometry.lines);
}

export function listCodeWarnings({ chunks }: CodedDrawing): CodeWarning[] {
  return chunks.flatMap(({ warnings }) => warnings);
}

/** The most used first. */
export function listUnknownCodes({ chunks }: CodedDrawing): UnknownCode[] {
  const counts = new Map<string, number>();
  for (const { unknownCodeCounts } of chunks) {
    for (const [code, count] of unknownCodeCounts)
      counts.set(code, (counts.get(code) ?? 0) + count);
  }
  const unknownCodes = Array.from(counts, ([code, pointCount]) => ({ code, pointCount }));
  return sortByKey(unknownCodes, ({ pointCount }) => -pointCount);
}

/** The layers that hold a point or a feature, in the library's order. */
export function listCodedLayers({ library, chunks }: CodedDrawing): CodedLayer[] {
  const boundsByLayer = new Map<string, Bounds>();
  for (const { layerBounds } of chunks) {
    layerBounds.forEach((bounds, name) => extendLayerBounds(boundsByLayer, name, bounds));
  }
  return library.codes.flatMap(({ layer: name, color, lineType }) => {
    const bounds = boundsByLayer.get(name);
    boundsByLayer.delete(name);
    return bounds ? { name, color, lineType, bounds } : [];
  });
}

/** Null when `code` has no library code. Of several, the first that is not a line gives the symbol. */
export function findPointStyle(
  { library, metresPerUnit }: Pick<CodedDrawing, 'library' | 'metresPerUnit'>,
  code: string | null,
): CodedPointStyle | null {
  const { entries } = parseCode(library, code);
  const entry = entries.find(({ fieldCode }) => fieldCode.kind !== 'line') ?? entries.at(0);
  if (!entry) return null;
  const { layer, color, symbol, kind, surfaceRole, description } = entry.fieldCode;
  // The size of a tree is drawn as its spread.
  const size = kind === 'tree' ? undefined : findCommand(entry, 'size')?.distances[0];
  return {
    layer,
    color,
    symbol,
    description: description || entry.fieldCode.code,
    isOnLine: kind === 'line',
    isDetail: kind !== 'manhole' && symbol !== 'triangle' && !MARK_LAYER_PATTERN.test(layer),
    symbolSize: size && size * metresPerUnit,
    hasSpotLevel: kind !== 'line' && surfaceRole !== 'excluded',
  };
}
