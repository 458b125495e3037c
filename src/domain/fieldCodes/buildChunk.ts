import type { CodeLibrary } from '@/model/codeLibrary';
import type { Bounds } from '@/model/geometry';
import { isPlotted, type SurveyPoint } from '@/model/point';

import { computeBounds } from '../geometry/plane';
import { flattenPolyline } from '../geometry/polyline';
import type {
  BuildContext,
  CodedGeometry,
  CodedLine,
  CodeWarning,
  DrawingChunk,
} from './codedDrawing';
import { hasFieldCode } from './hasFieldCode';
import { type CodeEntry, parseCode } from './parseCode';
import { addPointFeatures } from './pointFeatures';

/** Metres by which an arc may exceed the bounds of its layer. */
const BOUNDS_TOLERANCE = 0.05;

export interface BuiltLines {
  lines: CodedLine[];
  warnings: CodeWarning[];
}

export function extendLayerBounds(
  layerBounds: Map<string, Bounds>,
  layer: string,
  addedBounds: Bounds,
): void {
  const bounds = layerBounds.get(layer);
  if (!bounds) {
    layerBounds.set(layer, { ...addedBounds });
    return;
  }
  if (addedBounds.minE < bounds.minE) bounds.minE = addedBounds.minE;
  if (addedBounds.minN < bounds.minN) bounds.minN = addedBounds.minN;
  if (addedBounds.maxE > bounds.maxE) bounds.maxE = addedBounds.maxE;
  if (addedBounds.maxN > bounds.maxN) bounds.maxN = addedBounds.maxN;
}

function isExcluded({ fieldCode }: CodeEntry): boolean {
  return fieldCode.surfaceRole === 'excluded';
}

/** A note on a spot level describes the ground, and repeats too often to be drawn. */
function isNoteDrawn({ fieldCode }: CodeEntry): boolean {
  return fieldCode.kind !== 'point' || fieldCode.surfaceRole === 'excluded';
}

interface ChunkSource {
  library: CodeLibrary;
  points: readonly SurveyPoint[];
  /** The lines of the run that starts at `entry` of the point at `pointIndex`, if one does. */
  findRunLines(pointIndex: number, entry: CodeEntry): BuiltLines | undefined;
}

/** Extends `layerBounds` by the lines and circles of `geometry`, and returns it. */
function addFeatureBounds(
  layerBounds: Map<string, Bounds>,
  geometry: CodedGeometry,
): Map<string, Bounds> {
  for (const line of geometry.lines) {
    const hasArc = line.vertices.some(({ bulge }) => bulge);
    const bounds = computeBounds(hasArc ? flattenPolyline(line, BOUNDS_TOLERANCE) : line.vertices);
    if (bounds) extendLayerBounds(layerBounds, line.layer, bounds);
  }
  for (const { e, n, radius, layer = '' } of geometry.circles) {
    const bounds = { minE: e - radius, minN: n - radius, maxE: e + radius, maxN: n + radius };
    extendLayerBounds(layerBounds, layer, bounds);
  }
  return layerBounds;
}

export function buildLineChunk({ lines, warnings }: BuiltLines): DrawingChunk {
  const geometry = { lines, stations: [], circles: [], texts: [] };
  const layerBounds = addFeatureBounds(new Map(), geometry);
  return { geometry, layerBounds, warnings, unknownCodeCounts: new Map(), excludedPointIds: [] };
}

export function buildPointChunk(context: BuildContext, source: ChunkSource): DrawingChunk {
  const geometry: CodedGeometry = { lines: [], stations: [], circles: [], texts: [] };
  const layerBounds = new Map<string, Bounds>();
  const unknownCodeCounts = new Map<string, number>();
  const excludedPointIds: string[] = [];
  source.points.forEach((point, pointIndex) => {
    if (!hasFieldCode(point) || !isPlotted(point)) return;
    const { e, n } = point;
    const { entries, note, unknownCodes, warnings } = parseCode(source.library, point.code);
    for (const code of unknownCodes)
      unknownCodeCounts.set(code, (unknownCodeCounts.get(code) ?? 0) + 1);
    for (const message of warnings) context.warnings.push({ point, message });
    for (const entry of entries) {
      extendLayerBounds(layerBounds, entry.fieldCode.layer, { minE: e, minN: n, maxE: e, maxN: n });
      const runLines = source.findRunLines(pointIndex, entry);
      runLines?.lines.forEach((line) => geometry.lines.push(line));
      runLines?.warnings.forEach((warning) => context.warnings.push(warning));
      if (entry.commands.length + entry.dimensions.length > 0)
        addPointFeatures(context, geometry, { point, entry });
    }
    if (entries.length > 0 && entries.every(isExcluded)) excludedPointIds.push(point.id);
    const notedEntry = note && entries.find(isNoteDrawn);
    if (notedEntry) geometry.texts.push({ e, n, text: note, layer: notedEntry.fieldCode.layer });
  });
  addFeatureBounds(layerBounds, geometry);
  return { geometry, layerBounds, warnings: context.warnings, unknownCodeCounts, excludedPointIds };
}
