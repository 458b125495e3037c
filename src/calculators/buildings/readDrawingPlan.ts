import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import type { BuildingPlan } from '@/domain/buildings/buildingPlan';
import { findDrawingGrid } from '@/domain/buildings/findDrawingGrid';
import { findDrawingOutline } from '@/domain/buildings/findDrawingOutline';
import {
  createDistinctPositionFilter,
  LAYER_POSITION_KINDS,
  listLayerPositions,
  MAX_LAYER_POSITION_COUNT,
} from '@/domain/buildings/layerPositions';
import { type CodedPosition, nameByGrid, nameByText } from '@/domain/buildings/nameDrawingMarks';
import { listAllLines, listAllTexts } from '@/domain/geometry/blocks';
import type { Linework, LineworkLine, LineworkText } from '@/model/datasets/linework';

import type { BuildingInput } from './buildingFields';

/** Blocks are expanded to find the marks of a drawing. */
const MAX_PLACED_VERTEX_COUNT = 500_000;
const NO_GRID_MESSAGE = msg('The drawing has no grid lines with a letter or number at their ends');

function countDrawnVertices({ lines, blocks = [], instances = [] }: Linework): number {
  const countLineVertices = (items: LineworkLine[]): number =>
    computeSum(items, ({ vertices }) => vertices.length);
  const blockCounts = blocks.map((block) => countLineVertices(block.lines));
  return (
    countLineVertices(lines) +
    computeSum(instances, ({ blockIndex }) => blockCounts[blockIndex] ?? 0)
  );
}

function* readPositions(linework: Linework, input: BuildingInput): Job<Outcome<CodedPosition[]>> {
  const positions: CodedPosition[] = [];
  for (const kind of LAYER_POSITION_KINDS) {
    const key = `${kind}Layer` as const;
    const layer = input[key];
    if (!layer) continue;
    const layerPositions = yield* listLayerPositions(linework, layer, kind);
    if (!layerPositions) {
      const message = msg('{layer} gives more than {count} points', {
        layer,
        count: MAX_LAYER_POSITION_COUNT,
      });
      return createFailure('tooManyPoints', [key], message);
    }
    if (layerPositions.length === 0) {
      const message = msg(
        'The drawing has no {kind, select, centre {circles, closed shapes or symbols} intersection {lines that cross} other {corners}} on {layer}',
        { kind, layer },
      );
      return createFailure('emptyLayer', [key], message);
    }
    // A space would separate two field codes.
    const code = layer.replace(/\s+/g, '_');
    for (const position of layerPositions) positions.push({ ...position, code });
  }
  return positions.length === 0 && input.placement === 'none' && !input.profileOffset
    ? createFailure(
        'blank',
        ['centreLayer'],
        msg('Choose a layer to take points from, or place the drawing on the site'),
      )
    : createSuccess(positions.filter(createDistinctPositionFilter()));
}

export function* readDrawingPlan(
  linework: Linework,
  input: BuildingInput,
): Job<Outcome<BuildingPlan>> {
  const isMoved = input.placement !== 'none';
  if (isMoved && countDrawnVertices(linework) > MAX_PLACED_VERTEX_COUNT) {
    const message = msg(
      'A drawing of over {count} vertices is too large to place. Import only the layers that you set out.',
      { count: MAX_PLACED_VERTEX_COUNT },
    );
    return createFailure('drawingTooLarge', ['drawing'], message);
  }
  const positions = yield* scaleProgress(readPositions(linework, input), 0, 0.4);
  if (!positions.ok) return positions;
  const lines = listAllLines(linework);
  const texts = listAllTexts(linework);
  const grid = yield* scaleProgress(findDrawingGrid(lines, texts), 0.4, 0.8);
  const isNamedByGrid = input.naming === 'grid' && positions.value.length > 0;
  if (isNamedByGrid && grid.intersections.length === 0)
    return createFailure('noGrid', ['naming'], NO_GRID_MESSAGE);
  if (input.profileOffset && grid.markLines.length === 0)
    return createFailure('noGrid', ['profileOffset'], NO_GRID_MESSAGE);
  const gridLabels = new Set(grid.labels);
  const isName = (text: LineworkText): boolean =>
    input.textLayer
      ? text.layer === input.textLayer
      : input.naming === 'text' && !gridLabels.has(text);
  const namingJob = isNamedByGrid
    ? nameByGrid(positions.value, grid.intersections)
    : nameByText(positions.value, texts.filter(isName), input.namePrefix ?? '');
  const marks = yield* scaleProgress(namingJob, 0.8, 1);
  const corners = findDrawingOutline(
    lines.filter(({ layer }) => input.cornerLayer && layer === input.cornerLayer),
    marks,
  );
  if (input.pegOffset && corners.length === 0) {
    const message = msg('For offset pegs, choose a layer with a closed outline of straight walls');
    return createFailure('noOutline', ['cornerLayer'], message);
  }
  // A drawing that stays where it is needs no copy, except of the lines that give its axes.
  const usedLayers = [
    grid.lines[0]?.layer,
    input.centreLayer,
    input.intersectionLayer,
    input.cornerLayer,
  ].filter(Boolean);
  return createSuccess({
    marks,
    corners,
    lines: grid.markLines,
    linework: isMoved
      ? { ...linework, isPlaced: true }
      : { lines: lines.filter(({ layer }) => usedLayers.includes(layer)) },
    gridIntersections: grid.intersections,
  });
}
