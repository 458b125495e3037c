import Flatbush from 'flatbush';

import { type Job, scaleProgress } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { computeDistance } from '@/domain/geometry/plane';
import type { PlanePoint } from '@/model/geometry';

import type { FilePoint } from '../import/fileContents';

export type DxfPoint = FilePoint & PlanePoint;
export type LabelKind = 'name' | 'height' | 'code';

export interface DxfLabel extends PlanePoint {
  text: string;
  layer: string;
  textHeight: number;
  lineNumber: number;
}

/** A label belongs to a point within this many text heights. */
const MAX_LABEL_DISTANCE = 3;
/** In text heights. Labels placed by one program repeat their offset within this. */
const OFFSET_TOLERANCE = 0.02;
const OFFSET_SAMPLE_SIZE = 300;
const OFFSET_CANDIDATE_COUNT = 16;
const LABELS_PER_STEP = 100;

/** Each matches the end of a layer name or attribute tag. */
const KIND_PATTERNS: [LabelKind, RegExp][] = [
  ['height', /(elev(ation)?|level|height|h(o|oe|ö)he|(^|[^a-z])(z|z.?coord|rl|alt|cota))s?\d?$/i],
  ['code', /(code|desc(ription)?)s?\d?$/i],
  ['name', /(name|label|number|nummer|(^|[^a-z]|pn?t)(no|nr|num|id|mat)|^(point|pn?t))s?#?$/i],
];
const HEIGHT_TEXT = /^[+-]?\d{1,7}([.,]\d+)?$/;

export function findLabelKind(layerOrTag: string): LabelKind | null {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(layerOrTag))?.[0] ?? null;
}

export function parseHeightLabel(text: string): number | null {
  return HEIGHT_TEXT.test(text) ? Number(text.replace(',', '.')) : null;
}

/** The offset from a point to its label that most of `labels` share; zero when there is none. */
function findCommonOffset(labels: DxfLabel[], points: DxfPoint[], tree: Flatbush): PlanePoint {
  const sample = sampleItems(labels, OFFSET_SAMPLE_SIZE);
  const votes = new Map<string, { offset: PlanePoint; labels: Set<DxfLabel> }>();
  for (const label of sample) {
    const { e, n, textHeight } = label;
    const cellSize = textHeight * OFFSET_TOLERANCE;
    const radius = textHeight * MAX_LABEL_DISTANCE;
    for (const index of tree.neighbors(e, n, OFFSET_CANDIDATE_COUNT, radius)) {
      const offset = { e: e - points[index].e, n: n - points[index].n };
      const key = `${Math.round(offset.e / cellSize)} ${Math.round(offset.n / cellSize)}`;
      const vote = votes.get(key) ?? { offset, labels: new Set() };
      vote.labels.add(label);
      votes.set(key, vote);
    }
  }
  let best = { offset: { e: 0, n: 0 }, count: Math.max(1, sample.length / 2) };
  for (const { offset, labels: voters } of votes.values()) {
    if (voters.size > best.count) best = { offset, count: voters.size };
  }
  return best.offset;
}

/**
 * Pairs each point with at most one of `labels`. Among dense points the nearest is often not the
 * labelled one, so distances are measured after removing the labels' common offset.
 */
function* pairLabels(
  labels: DxfLabel[],
  points: DxfPoint[],
  tree: Flatbush,
): Job<Map<number, DxfLabel>> {
  const offset = findCommonOffset(labels, points, tree);
  const labelsByPointIndex = new Map<number, DxfLabel>();
  const isFree = (index: number): boolean => !labelsByPointIndex.has(index);
  const candidates: { label: DxfLabel; pointIndex: number; distance: number }[] = [];
  for (const [index, label] of labels.entries()) {
    if (index % LABELS_PER_STEP === 0) yield index / labels.length;
    const e = label.e - offset.e;
    const n = label.n - offset.n;
    const margin = label.textHeight * OFFSET_TOLERANCE;
    const measureDistance = (pointIndex: number): number =>
      computeDistance({ e, n }, points[pointIndex]);
    // Coincident points take their labels in file order.
    const [exactIndex] = tree
      .search(e - margin, n - margin, e + margin, n + margin, isFree)
      .sort((first, second) => measureDistance(first) - measureDistance(second) || first - second);
    if (exactIndex !== undefined) {
      labelsByPointIndex.set(exactIndex, label);
      continue;
    }
    for (const pointIndex of tree.neighbors(e, n, 1, label.textHeight * MAX_LABEL_DISTANCE)) {
      candidates.push({ label, pointIndex, distance: measureDistance(pointIndex) });
    }
  }
  candidates.sort((first, second) => first.distance - second.distance);
  for (const { label, pointIndex } of candidates) {
    if (isFree(pointIndex)) labelsByPointIndex.set(pointIndex, label);
  }
  return labelsByPointIndex;
}

function groupLabels(labels: DxfLabel[]): Record<LabelKind, DxfLabel[]> {
  const groups: Record<LabelKind, DxfLabel[]> = { name: [], height: [], code: [] };
  const kindsByLayer = new Map<string, LabelKind | null>();
  for (const label of labels) {
    const { layer, text } = label;
    if (!kindsByLayer.has(layer)) {
      // A layer called POINTS holds every kind of text.
      kindsByLayer.set(layer, /^(point|pn?t)s?$/i.test(layer) ? null : findLabelKind(layer));
    }
    const isNumber = HEIGHT_TEXT.test(text);
    const kind = kindsByLayer.get(layer) ?? (isNumber && /[.,]/.test(text) ? 'height' : 'name');
    if (kind !== 'height' || isNumber) groups[kind].push(label);
  }
  return groups;
}

/**
 * Fills in the name, code and missing height of each point that has no name yet, from the text
 * beside it. Returns the labels that belong to no point, and how many heights came from text.
 */
export function* applyLabels(
  points: DxfPoint[],
  labels: DxfLabel[],
): Job<{ unusedLabels: DxfLabel[]; heightCount: number }> {
  if (points.length === 0 || labels.length === 0) return { unusedLabels: labels, heightCount: 0 };
  const tree = new Flatbush(points.length);
  for (const { e, n } of points) tree.add(e, n);
  tree.finish();
  const isNamed = points.map(({ name }) => name !== '');
  const groups = groupLabels(labels);
  const usedLabels = new Set<DxfLabel>();
  let heightCount = 0;
  for (const [index, kind] of (['name', 'height', 'code'] as const).entries()) {
    const job = pairLabels(groups[kind], points, tree);
    for (const [pointIndex, label] of yield* scaleProgress(job, index / 3, (index + 1) / 3)) {
      usedLabels.add(label);
      const point = points[pointIndex];
      if (isNamed[pointIndex]) continue;
      if (kind !== 'height') point[kind] = label.text;
      else if (point.height === null) {
        point.height = parseHeightLabel(label.text);
        heightCount++;
      }
    }
  }
  return { unusedLabels: labels.filter((label) => !usedLabels.has(label)), heightCount };
}
