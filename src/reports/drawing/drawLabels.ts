import { findMaximum } from '@/core/statistics';

import type { Graphics, ScreenPoint, Size, TextStyle } from './drawing';
import {
  clampToArea,
  type LabelPosition,
  listLeaderPositions,
  listLinePositions,
  listPointPositions,
  measurePath,
} from './labelPositions';
import { listCorners, type OccupancyGrid } from './occupancyGrid';
import { traceLine, tracePolygon } from './pathData';
import { LABEL_MASK_STYLE } from './styles';
import { drawLines, measureLine, measureLines, truncateLine, wrapText } from './text';

export type LabelTarget =
  | { type: 'marker'; anchor: ScreenPoint; clearance: number }
  | { type: 'position'; anchor: ScreenPoint }
  | { type: 'line' | 'contour'; parts: ScreenPoint[][] };

export interface LabelRequest {
  text: string;
  style: TextStyle;
  target: LabelTarget;
}

const MAX_LABEL_WIDTH = 170;
const MAX_LINE_COUNT = 3;
const HORIZONTAL_PADDING = 2;
/** With more labels than this, leader lines add clutter, and a label that has no room is dropped. */
const MAX_SPARSE_LABEL_COUNT = 30;
/** Clear space around each label of a dense figure, so that it is plain what it names. */
const DENSE_LABEL_SPACING = 7;

function breakLabel({ text, style: { fontSize } }: LabelRequest): string[] {
  const lines = wrapText(text, MAX_LABEL_WIDTH, (line) => measureLine(line, fontSize));
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const remainder = lines.slice(MAX_LINE_COUNT - 1).join(' ');
  return [
    ...lines.slice(0, MAX_LINE_COUNT - 1),
    truncateLine(remainder, fontSize, MAX_LABEL_WIDTH),
  ];
}

function listPositions(target: LabelTarget, size: Size, isSparse: boolean): LabelPosition[] {
  const listAround = (anchor: ScreenPoint, clearance: number): LabelPosition[] => [
    ...listPointPositions(anchor, size, clearance),
    ...(isSparse ? listLeaderPositions(anchor, size) : []),
  ];
  if (target.type === 'marker') return listAround(target.anchor, target.clearance);
  if (target.type === 'position') {
    const centredBox = { ...size, centre: target.anchor, rotation: 0, penalty: 0 };
    return [centredBox, ...listAround(target.anchor, 8)];
  }
  const line = findMaximum(target.parts.map(measurePath), (part) => part.length);
  const parallel = listLinePositions(line, size, target.type === 'contour');
  if (target.type === 'contour' || !isSparse) return parallel;
  const horizontal = listAround(line.locatePoint(line.length / 2), 8);
  return [...parallel, ...horizontal.map((item) => ({ ...item, penalty: item.penalty + 6 }))];
}

function findBestPosition(positions: LabelPosition[], grid: OccupancyGrid): LabelPosition | null {
  let best: LabelPosition | null = null;
  let bestCost = Infinity;
  for (const candidate of positions) {
    if (candidate.penalty >= bestCost) break;
    const position = clampToArea(candidate, grid.area);
    const cost = position.penalty + grid.measureOverlap(position);
    if (cost < bestCost) [best, bestCost] = [position, cost];
  }
  return best;
}

/**
 * Places labels in order, each where it covers the fewest lines, and masks the lines under it. A
 * label that would cover a symbol or another label, or leave the grid's area, is omitted.
 */
export function drawLabels(labels: readonly LabelRequest[], grid: OccupancyGrid): Graphics {
  const isSparse = labels.length <= MAX_SPARSE_LABEL_COUNT;
  let leaderData = '';
  let maskData = '';
  const texts = labels.flatMap((label) => {
    if (label.text.trim() === '') return [];
    const lines = breakLabel(label);
    const { width, height } = measureLines(lines, label.style.fontSize);
    const size = { width: width + 2 * HORIZONTAL_PADDING, height: height - 2 };
    const position = findBestPosition(listPositions(label.target, size, isSparse), grid);
    if (!position) return [];
    if (grid.measureOverlap(position) > 0) maskData += tracePolygon(listCorners(position));
    const spacing = isSparse ? 0 : DENSE_LABEL_SPACING;
    grid.reserveBox({
      ...position,
      width: size.width + 2 * spacing,
      height: size.height + 2 * spacing,
    });
    if (position.leader) {
      const [start, end] = position.leader;
      leaderData += traceLine(start.x, start.y, end.x, end.y);
      grid.addLine(position.leader);
    }
    return drawLines(lines, position.centre, label.style, position.rotation);
  });
  return {
    paths: [
      { ...LABEL_MASK_STYLE, data: maskData },
      { data: leaderData, stroke: 'construction', strokeWidth: 0.75 },
    ],
    texts,
  };
}
