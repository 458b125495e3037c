import { appendToGroup } from '@/core/lists';
import { t } from '@/core/message';
import { type Rectangle, type ScreenPoint } from '@/domain/labels/screenPlane';
import type { PointStyle } from '@/model/layer';
import { formatNameList } from '@/quantities/formatText';

import { type DrawnPath, type Graphics, mergeGraphics, type PathStyle } from '../drawing/drawing';
import { traceLine, traceRectangle } from '../drawing/pathData';
import { drawPointSymbols } from '../drawing/pointSymbols';
import { drawParagraph, PANEL_TEXT } from './panelText';

export interface PlanLegendEntry {
  label: string;
  sample: { line: PathStyle } | { area: PathStyle } | { point: PointStyle; radius: number };
}

const SAMPLE_WIDTH = 40;
const SAMPLE_GAP = 9;
const MAX_LABEL_COUNT = 4;
const MIN_COLUMN_WIDTH = 145;
/** From the most open setting to the most compact. */
const DENSITIES = [
  { fontSize: 12, gap: 7 },
  { fontSize: 11, gap: 3 },
  { fontSize: 10, gap: 1 },
];

function drawSample(sample: PlanLegendEntry['sample'], { x, y }: ScreenPoint): DrawnPath {
  if ('line' in sample) return { ...sample.line, data: traceLine(x, y, x + SAMPLE_WIDTH, y) };
  if ('area' in sample)
    return {
      ...sample.area,
      data: traceRectangle({ x, y: y - 5, width: SAMPLE_WIDTH, height: 10 }),
    };
  const { symbol, color } = sample.point;
  return drawPointSymbols([{ x: x + SAMPLE_WIDTH / 2, y }], symbol, color, sample.radius);
}

/** Entries that look the same become one, with their labels listed. */
function mergeEntries(entries: readonly PlanLegendEntry[]): PlanLegendEntry[] {
  const groups = new Map<string, PlanLegendEntry[]>();
  for (const entry of entries)
    appendToGroup(groups, JSON.stringify(drawSample(entry.sample, { x: 0, y: 0 })), entry);
  return Array.from(groups.values(), (group) => ({
    sample: group[0].sample,
    label: formatNameList([...new Set(group.map(({ label }) => label))], MAX_LABEL_COUNT),
  }));
}

/** As many of `entries` as fit, down each column in turn. */
function flowEntries(
  entries: PlanLegendEntry[],
  area: Rectangle,
  columnCount: number,
  { fontSize, gap }: (typeof DENSITIES)[number],
): Graphics[] {
  const columnWidth = area.width / columnCount;
  const textOffset = SAMPLE_WIDTH + SAMPLE_GAP;
  const rows: Graphics[] = [];
  let columnIndex = 0;
  let { y } = area;
  while (rows.length < entries.length && columnIndex < columnCount) {
    const { label, sample } = entries[rows.length];
    const x = area.x + columnIndex * columnWidth;
    const { texts, height } = drawParagraph(
      label,
      { ...PANEL_TEXT.body, fontSize },
      { x: x + textOffset, y, width: columnWidth - textOffset - 4 },
    );
    if (y + height > area.y + area.height) {
      [columnIndex, y] = [columnIndex + 1, area.y];
      continue;
    }
    rows.push({ paths: [drawSample(sample, { x, y: y + 0.65 * fontSize })], texts });
    y += height + gap;
  }
  return rows;
}

/** Fills `area` in the fewest columns and the largest type that hold every entry, or says how many are missing. */
export function drawPlanLegend(allEntries: readonly PlanLegendEntry[], area: Rectangle): Graphics {
  const entries = mergeEntries(allEntries);
  const maxColumnCount = Math.max(Math.floor(area.width / MIN_COLUMN_WIDTH), 1);
  for (let columnCount = 1; columnCount <= maxColumnCount; columnCount++) {
    for (const density of DENSITIES) {
      const rows = flowEntries(entries, area, columnCount, density);
      if (rows.length === entries.length) return mergeGraphics(...rows);
    }
  }
  const height = area.height - PANEL_TEXT.label.fontSize;
  const rows = flowEntries(
    entries,
    { ...area, height },
    maxColumnCount,
    DENSITIES[DENSITIES.length - 1],
  );
  const remainder = t('and {count} more', { count: entries.length - rows.length });
  return mergeGraphics(
    ...rows,
    drawParagraph(remainder, PANEL_TEXT.label, { ...area, y: area.y + height }),
  );
}
