import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { listCorners, type OccupancyGrid } from '@/domain/labels/occupancyGrid';
import { type LabelRules, type LabelTarget, placeLabel } from '@/domain/labels/placeLabel';

import type { Graphics, TextStyle } from './drawing';
import { traceLine, tracePolygon } from './pathData';
import { LABEL_MASK_STYLE } from './styles';
import { drawLines, measureLine, measureLines, truncateLine, wrapText } from './text';

export interface LabelRequest {
  text: string;
  style: TextStyle;
  target: LabelTarget;
}

export const MAX_LABEL_WIDTH = 170;
const MAX_LINE_COUNT = 3;
const HORIZONTAL_PADDING = 2;
/** With more labels than this, leader lines add clutter, and a label that has no room is dropped. */
const MAX_SPARSE_LABEL_COUNT = 30;
const SPARSE_RULES: LabelRules = { leaderLengths: [22, 44], spacing: 0 };
const DENSE_RULES: LabelRules = { leaderLengths: [], spacing: 7 };

function breakLabel({ text, style: { fontSize } }: LabelRequest): string[] {
  const lines = wrapText(text, MAX_LABEL_WIDTH, (line) => measureLine(line, fontSize));
  if (lines.length <= MAX_LINE_COUNT) return lines;
  const remainder = lines.slice(MAX_LINE_COUNT - 1).join(' ');
  return [
    ...lines.slice(0, MAX_LINE_COUNT - 1),
    truncateLine(remainder, fontSize, MAX_LABEL_WIDTH),
  ];
}

export interface DrawnLabels extends Graphics {
  /** Those for which there is no room. */
  omittedLabels: LabelRequest[];
}

/**
 * Places labels in order, and masks the lines under them. `masksAll` also covers the lines that
 * `grid` does not hold.
 */
export function drawLabels(
  labels: readonly LabelRequest[],
  grid: OccupancyGrid,
  rules: LabelRules & { masksAll?: boolean } = labels.length <= MAX_SPARSE_LABEL_COUNT
    ? SPARSE_RULES
    : DENSE_RULES,
): DrawnLabels {
  const omittedLabels: LabelRequest[] = [];
  let leaderData = '';
  let maskData = '';
  const texts = labels.flatMap((label) => {
    if (label.text.trim() === '') return [];
    const lines = breakLabel(label);
    const { width, height } = measureLines(lines, label.style.fontSize);
    const size = { width: width + 2 * HORIZONTAL_PADDING, height: height - 2 };
    const position = placeLabel(label.target, size, grid, rules);
    if (!position) {
      omittedLabels.push(label);
      return [];
    }
    if (position.coversLine || rules.masksAll) maskData += tracePolygon(listCorners(position));
    if (position.leader) {
      const [start, end] = position.leader;
      leaderData += traceLine(start.x, start.y, end.x, end.y);
    }
    return drawLines(lines, position.centre, label.style, position.rotation);
  });
  return {
    paths: [
      { ...LABEL_MASK_STYLE, data: maskData },
      { data: leaderData, stroke: 'construction', strokeWidth: 0.75 },
    ],
    texts,
    omittedLabels,
  };
}

/** One sentence, or none when `count` is 0. */
export function describeOmittedLabels(count: number): string[] {
  return includeIf(
    count > 0,
    t('{count, plural, one {# label has} other {# labels have}} no room at this scale.', { count }),
  );
}
