import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup, sortByKey } from '@/core/lists';
import { mapWithJobs, repeatInSlices } from '@/core/slices';
import { computeMaximum, findMaximum } from '@/core/statistics';
import type { LineworkLine, LineworkText } from '@/model/datasets/linework';
import { getNameSortKey } from '@/model/pointNames';

import { areCoincident } from '../geometry/coincidence';
import { computeBearing, computeDistance, computeLineOffset } from '../geometry/plane';
import type { BuildingMark, BuildingPlan } from './buildingPlan';
import { iterateLineCrossings, MAX_LAYER_POSITION_COUNT } from './layerPositions';
import { createNeighbourFinder, type NeighbourFinder } from './proximity';

export interface DrawingGrid {
  lines: LineworkLine[];
  labels: LineworkText[];
  intersections: BuildingMark[];
  /** Each line that has two intersections, from the first to the last. */
  markLines: BuildingPlan['lines'];
}

type LabelledLine = LineworkLine & { labels: LineworkText[] };

/** A, AA, 12, X1, B.5 or C'. */
const GRID_LABEL = /^([A-Z]{1,2}\d{0,2}|\d{1,3}[A-Z]?)(\.\d)?'?$/i;
const GRID_LAYER_NAME = /grid|axis|axes|achs|raster|eje/i;
/** The greatest distances of a label beyond the end of its line and beside it, in text heights. */
const LABEL_RANGE = { along: 8, offset: 2 };
const LABEL_CANDIDATE_COUNT = 4;

/** Gives each text to the straight line whose extension it is nearest to. */
function* labelLines(
  lines: readonly LineworkLine[],
  texts: readonly LineworkText[],
  findTexts: NeighbourFinder,
): Job<LabelledLine[]> {
  const radius =
    computeMaximum(texts, ({ height }) => height) *
    Math.hypot(LABEL_RANGE.along, LABEL_RANGE.offset);
  const candidates: { line: LineworkLine; text: LineworkText; offset: number }[] = [];
  yield* repeatInSlices(lines.length, (lineIndex) => {
    const line = lines[lineIndex];
    line.vertices.forEach((end, endIndex) => {
      for (const index of findTexts(end, LABEL_CANDIDATE_COUNT, radius)) {
        const text = texts[index];
        const bearing = computeBearing(line.vertices[1 - endIndex], end);
        const { along, offset } = computeLineOffset(end, bearing, text);
        const isBeyondEnd = along > -text.height && along < LABEL_RANGE.along * text.height;
        if (isBeyondEnd && Math.abs(offset) < LABEL_RANGE.offset * text.height)
          candidates.push({ line, text, offset: Math.abs(offset) });
      }
    });
  });
  const labels = new Map<LineworkLine, LineworkText[]>();
  const usedTexts = new Set<LineworkText>();
  for (const { line, text } of sortByKey(candidates, ({ offset }) => offset)) {
    const firstLabel = labels.get(line)?.[0] ?? text;
    if (usedTexts.has(text) || firstLabel.text !== text.text) continue;
    usedTexts.add(text);
    appendToGroup(labels, line, text);
  }
  return lines.flatMap((line) => {
    const lineLabels = labels.get(line);
    return lineLabels ? { ...line, name: lineLabels[0].text.trim(), labels: lineLabels } : [];
  });
}

/** Letters come before numbers. */
function getLabelSortKey(label: string): string {
  return `${Number(/^\d/.test(label))}${getNameSortKey(label)}`;
}

/** A slash separates labels that would otherwise merge, as in `X1/Y2`. */
function formatIntersectionName(lines: readonly LineworkLine[]): string {
  const [first, second] = sortByKey(
    lines.map(({ name }) => name),
    getLabelSortKey,
  );
  return /\D$/.test(first) && /^\d/.test(second) ? first + second : `${first}/${second}`;
}

function buildDrawingGrid(labelledLines: readonly LabelledLine[]): DrawingGrid {
  const intersections: BuildingMark[] = [];
  const marksByLine = new Map<LabelledLine, BuildingMark[]>();
  for (const { e, n, lines } of iterateLineCrossings(labelledLines)) {
    const name = formatIntersectionName(lines);
    const mark = { key: name, name, code: 'GRID', e, n };
    for (const line of lines) appendToGroup(marksByLine, line, mark);
    if (intersections.push(mark) === MAX_LAYER_POSITION_COUNT) break;
  }
  const markLines = [...marksByLine].flatMap(([{ name, vertices }, marks]) => {
    const sortedMarks = sortByKey(marks, (mark) => computeDistance(vertices[0], mark));
    // The order of the names survives a revision that draws the line the other way.
    const [start, end] = sortByKey([sortedMarks[0], sortedMarks[marks.length - 1]], (mark) =>
      getNameSortKey(mark.name),
    );
    return areCoincident(start, end) ? [] : { key: `${name} ${start.name}`, name, start, end };
  });
  return {
    markLines: sortByKey(markLines, ({ name }) => getLabelSortKey(name)),
    lines: labelledLines.map(({ labels, ...line }) => line),
    labels: labelledLines.flatMap(({ labels }) => labels),
    intersections,
  };
}

/**
 * The straight lines of one layer that have a short label beyond an end. A layer that is named like
 * a grid is preferred, then the one with the most intersections.
 */
export function* findDrawingGrid(
  lines: readonly LineworkLine[],
  allTexts: readonly LineworkText[],
): Job<DrawingGrid> {
  const texts = allTexts.filter(({ text }) => GRID_LABEL.test(text.trim()));
  const findTexts = createNeighbourFinder(texts);
  const linesByLayer = new Map<string, LineworkLine[]>();
  for (const line of lines) {
    if (line.vertices.length === 2 && !line.vertices[0].bulge)
      appendToGroup(linesByLayer, line.layer, line);
  }
  for (const [pass, hasGridName] of [true, false].entries()) {
    const layers = [...linesByLayer].filter(([name]) => GRID_LAYER_NAME.test(name) === hasGridName);
    const job = mapWithJobs(layers, ([, layerLines]) => labelLines(layerLines, texts, findTexts));
    const grids = (yield* scaleProgress(job, pass / 2, (pass + 1) / 2))
      .map(buildDrawingGrid)
      .filter(({ intersections }) => intersections.length > 1);
    if (grids.length > 0) return findMaximum(grids, ({ intersections }) => intersections.length);
  }
  return buildDrawingGrid([]);
}
