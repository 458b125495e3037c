import { type Job, scaleProgress } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { visitInSlices } from '@/core/slices';
import { computeDistance } from '@/domain/geometry/plane';
import { PointIndex } from '@/domain/geometry/pointIndex';
import type { LineworkText } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';

import type { FilePoint } from '../import/fileContents';

export type DxfPoint = FilePoint & PlanePoint;
export type LabelKind = 'name' | 'height' | 'code';

/** Coincident points, which take their labels in file order. */
interface Position extends PlanePoint {
  points: DxfPoint[];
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
const HEIGHT_TEXT = /^([+-]?\d{1,7}(?:[.,]\d+)?)$/;
/** The decimals tell "RL 30.10" from a name such as "EL5". */
const PREFIXED_HEIGHT_TEXT =
  /^(?:r\.?l|el(?:ev(?:ation)?)?|level|[ne]?gl|z|h|cota|alt)?[.:= ]{0,4}([+-]?\d{1,7}[.,]\d+) ?m?$/i;

export function findLabelKind(layerOrTag: string): LabelKind | null {
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(layerOrTag))?.[0] ?? null;
}

export function parseHeightLabel(text: string): number | null {
  const match = HEIGHT_TEXT.exec(text) ?? PREFIXED_HEIGHT_TEXT.exec(text);
  return match && Number(match[1].replace(',', '.'));
}

/** Whether `text` states `height`, to as many decimals as it has. */
export function isHeightLabelOf(text: string, height: number): boolean {
  const decimalCount = /[.,](\d+)\D{0,2}$/.exec(text.slice(-20))?.[1].length ?? 0;
  return Math.abs((parseHeightLabel(text) ?? NaN) - height) <= 10 ** -decimalCount;
}

/** The offset from a point to its label that most of `labels` share; zero when there is none. */
function findCommonOffset(
  labels: LineworkText[],
  points: PlanePoint[],
  tree: PointIndex,
): PlanePoint {
  const sample = sampleItems(labels, OFFSET_SAMPLE_SIZE);
  const votes = new Map<string, { offset: PlanePoint; labels: Set<LineworkText> }>();
  for (const label of sample) {
    const { e, n, height: textHeight } = label;
    const cellSize = textHeight * OFFSET_TOLERANCE;
    const radius = textHeight * MAX_LABEL_DISTANCE;
    for (const index of tree.findNeighbours({ e, n }, OFFSET_CANDIDATE_COUNT, radius)) {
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
  labels: LineworkText[],
  positions: Position[],
  tree: PointIndex,
): Job<Map<DxfPoint, LineworkText>> {
  const offset = findCommonOffset(labels, positions, tree);
  const labelsByPoint = new Map<DxfPoint, LineworkText>();
  const labelCounts = new Uint32Array(positions.length);
  const isFree = (index: number): boolean => labelCounts[index] < positions[index].points.length;
  const assignLabel = (index: number, label: LineworkText): void =>
    void labelsByPoint.set(positions[index].points[labelCounts[index]++], label);
  const candidates: { label: LineworkText; index: number; distance: number }[] = [];
  for (const [labelIndex, label] of labels.entries()) {
    if (labelIndex % LABELS_PER_STEP === 0) yield labelIndex / labels.length;
    const e = label.e - offset.e;
    const n = label.n - offset.n;
    const [index] = tree.findNeighbours({ e, n }, 1, label.height * MAX_LABEL_DISTANCE);
    if (index === undefined) continue;
    const distance = computeDistance({ e, n }, positions[index]);
    const margin = label.height * OFFSET_TOLERANCE;
    if (distance > margin) {
      candidates.push({ label, index, distance });
      continue;
    }
    const exactIndex = isFree(index)
      ? index
      : tree.findNeighbours({ e, n }, OFFSET_CANDIDATE_COUNT, margin).find(isFree);
    if (exactIndex !== undefined) assignLabel(exactIndex, label);
  }
  candidates.sort((first, second) => first.distance - second.distance);
  for (const { label, index } of candidates) if (isFree(index)) assignLabel(index, label);
  return labelsByPoint;
}

function* groupByPosition(points: DxfPoint[]): Job<Position[]> {
  const positions = new Map<string, Position>();
  yield* visitInSlices(points, (point) => {
    const { e, n } = point;
    const key = `${e} ${n}`;
    const position = positions.get(key);
    if (position) position.points.push(point);
    else positions.set(key, { e, n, points: [point] });
  });
  return [...positions.values()];
}

function groupLabels(labels: LineworkText[]): Record<LabelKind, LineworkText[]> {
  const groups: Record<LabelKind, LineworkText[]> = { name: [], height: [], code: [] };
  const kindsByLayer = new Map<string, LabelKind | null>();
  for (const label of labels) {
    const { layer, text } = label;
    if (!kindsByLayer.has(layer)) {
      // A layer called POINTS holds every kind of text.
      kindsByLayer.set(layer, /^(point|pn?t)s?$/i.test(layer) ? null : findLabelKind(layer));
    }
    const isNumber = parseHeightLabel(text) !== null;
    const kind = kindsByLayer.get(layer) ?? (isNumber && /[.,]/.test(text) ? 'height' : 'name');
    if (kind !== 'height' || isNumber) groups[kind].push(label);
  }
  return groups;
}

const removeSpaces = (text: string): string => text.replace(/\s/g, '');

/**
 * Fills in the name, code and missing height of each point that has no name yet, from the text
 * beside it. Returns the texts that neither give nor repeat a value.
 */
export function* applyLabels(points: DxfPoint[], labels: LineworkText[]): Job<LineworkText[]> {
  if (points.length === 0 || labels.length === 0) return labels;
  const positions = yield* scaleProgress(groupByPosition(points), 0, 0);
  const tree = new PointIndex(positions);
  yield 0;
  const namedPoints = new Set(points.filter(({ name }) => name !== ''));
  const groups = groupLabels(labels);
  const usedLabels = new Set<LineworkText>();
  for (const [index, kind] of (['name', 'height', 'code'] as const).entries()) {
    const job = pairLabels(groups[kind], positions, tree);
    for (const [point, label] of yield* scaleProgress(job, index / 3, (index + 1) / 3)) {
      if (kind !== 'height') {
        if (!namedPoints.has(point)) point[kind] = label.text.replace(/\n/g, ' ');
        else if (removeSpaces(point[kind]) !== removeSpaces(label.text)) continue;
      } else if (point.height === null && !namedPoints.has(point)) {
        point.height = parseHeightLabel(label.text);
        point.isHeightFromText = true;
      } else if (!isHeightLabelOf(label.text, point.height ?? NaN)) continue;
      usedLabels.add(label);
    }
  }
  return labels.filter((label) => !usedLabels.has(label));
}
