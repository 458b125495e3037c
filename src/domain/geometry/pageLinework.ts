import type { Job } from '@/core/job';
import { sampleItems } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { repeatInSlices } from '@/core/slices';
import { computeSum } from '@/core/statistics';
import { type LineDirectory, type LinePage, type LinePageEntry } from '@/model/datasets/linePages';
import { type Block, type Linework, type LineworkText } from '@/model/datasets/linework';
import { type Bounds, type PlanePoint } from '@/model/geometry';

import { transformPosition } from './blocks';
import {
  computePolylineBounds,
  createSquareBounds,
  getBoundsCentre,
  mergeAllBounds,
  mergeBounds,
} from './bounds';
import { computeBounds, computeExtent, EMPTY_BOUNDS } from './plane';

interface PageItem {
  list: keyof LinePage['indices'];
  index: number;
  bounds: Bounds;
  vertexCount: number;
  /** An instance draws on the layers of its block too. */
  layers: readonly string[];
}

export interface PagedLinework {
  directory: LineDirectory;
  pages: LinePage[];
}

const PAGE_VERTEX_COUNT = 1000;
/** A text costs about as much to read as this many vertices. */
const TEXT_VERTEX_COUNT = 4;
/** Of a character, as a fraction of the text's height. */
const CHARACTER_WIDTH = 0.8;
/** A prime. Its multiples visit a list in an order that is unrelated to position on the ground. */
const SHUFFLE_STRIDE = 2_654_435_761;

const PAGE_SAMPLE_COUNT = 24;
/** A sample is one cell of a grid that has this many on each side of its page's bounds. */
const SAMPLE_GRID_SIZE = 256;

function encodeSample(
  layerIndex: number,
  { e, n }: PlanePoint,
  { minE, minN, maxE, maxN }: Bounds,
): number {
  const [column, row] = [(e - minE) / (maxE - minE), (n - minN) / (maxN - minN)].map((fraction) =>
    Math.round((fraction || 0) * (SAMPLE_GRID_SIZE - 1)),
  );
  return (layerIndex * SAMPLE_GRID_SIZE + row) * SAMPLE_GRID_SIZE + column;
}

export function decodeSample(
  sample: number,
  { minE, minN, maxE, maxN }: Bounds,
): PlanePoint & { layerIndex: number } {
  const getFraction = (value: number): number =>
    (Math.floor(value) % SAMPLE_GRID_SIZE) / (SAMPLE_GRID_SIZE - 1);
  return {
    layerIndex: Math.floor(sample / SAMPLE_GRID_SIZE ** 2),
    e: minE + (maxE - minE) * getFraction(sample),
    n: minN + (maxN - minN) * getFraction(sample / SAMPLE_GRID_SIZE),
  };
}

function computeTextBounds(text: LineworkText): Bounds {
  return createSquareBounds(text, text.height * CHARACTER_WIDTH * text.text.length);
}

function summarizeBlock({ lines, texts }: Block): Omit<PageItem, 'list' | 'index'> {
  const bounds = mergeAllBounds([
    ...lines.map(computePolylineBounds),
    ...texts.map(computeTextBounds),
  ]);
  return {
    bounds: bounds ?? EMPTY_BOUNDS,
    vertexCount:
      computeSum(lines, (line) => line.vertices.length) + TEXT_VERTEX_COUNT * (texts.length + 1),
    layers: [...new Set([...lines, ...texts].map(({ layer }) => layer))],
  };
}

function* listItems({ lines, texts = [], blocks = [], instances = [] }: Linework): Job<PageItem[]> {
  const items: PageItem[] = [];
  yield* repeatInSlices(lines.length, (index) => {
    const { vertices, layer } = lines[index];
    const bounds = computePolylineBounds(lines[index]) ?? items[0]?.bounds ?? EMPTY_BOUNDS;
    items.push({ list: 'lines', index, bounds, vertexCount: vertices.length, layers: [layer] });
  });
  yield* repeatInSlices(texts.length, (index) => {
    const [bounds, layers] = [computeTextBounds(texts[index]), [texts[index].layer]];
    items.push({ list: 'texts', index, bounds, vertexCount: TEXT_VERTEX_COUNT, layers });
  });
  const summaries = blocks.map(summarizeBlock);
  yield* repeatInSlices(instances.length, (index) => {
    const instance = instances[index];
    const block =
      summaries[instance.blockIndex] ?? summarizeBlock({ name: '', lines: [], texts: [] });
    const { minE, minN, maxE, maxN } = block.bounds;
    const corners = [minE, maxE].flatMap((e) =>
      [minN, maxN].map((n) => transformPosition(instance, { e, n })),
    );
    items.push({
      list: 'instances',
      index,
      bounds: requireValue(computeBounds(corners), 'bounds'),
      vertexCount: block.vertexCount,
      layers: [...new Set([instance.layer, ...block.layers.filter(Boolean)])],
    });
  });
  return items;
}

/** Largest first, to the nearest power of 2, which needs no comparison sort. */
function* orderBySize(items: readonly PageItem[]): Job<PageItem[]> {
  const itemsByOctave = new Map<number, PageItem[]>();
  const stride = SHUFFLE_STRIDE % items.length;
  yield* repeatInSlices(items.length, (step) => {
    const item = items[(step * stride) % items.length];
    // A long text is wide, but is legible only at the scale of its height.
    const divisor = item.list === 'texts' ? 16 : 1;
    const octave = Math.floor(Math.log2(computeExtent(item.bounds) / divisor || Number.EPSILON));
    const group = itemsByOctave.get(octave);
    if (group) group.push(item);
    else itemsByOctave.set(octave, [item]);
  });
  return [...itemsByOctave]
    .sort(([first], [second]) => second - first)
    .flatMap(([, group]) => group);
}

/** Two regions with about as many items each, in their order. */
function splitItems(items: PageItem[]): PageItem[][] {
  const centres = items.map(({ bounds }) => getBoundsCentre(bounds));
  const { minE, minN, maxE, maxN } = requireValue(computeBounds(centres), 'bounds');
  const axis = maxE - minE > maxN - minN ? 'e' : 'n';
  const sample = sampleItems(centres, 101).sort((first, second) => first[axis] - second[axis]);
  const median = sample[sample.length >> 1][axis];
  const lower = items.filter((_, index) => centres[index][axis] < median);
  // Items that share a centre are split by their order.
  if (lower.length < items.length / 8)
    return [items.slice(0, items.length >> 1), items.slice(items.length >> 1)];
  return [lower, items.filter((_, index) => !(centres[index][axis] < median))];
}

/** A k-d tree in which each node keeps its largest items and passes the others to its children. */
function* divideItems(items: PageItem[]): Job<{ items: PageItem[]; depth: number }[]> {
  const nodes = items.length > 0 ? [{ items, depth: 0 }] : [];
  for (const node of nodes) {
    yield 0;
    let keptCount = 0;
    for (let total = 0; total < PAGE_VERTEX_COUNT && keptCount < node.items.length; keptCount++)
      total += Math.max(node.items[keptCount].vertexCount, 1);
    if (node.items.length < 1.5 * keptCount) continue;
    for (const part of splitItems(node.items.splice(keptCount)))
      if (part.length > 0) nodes.push({ items: part, depth: node.depth + 1 });
  }
  return nodes;
}

/** Divides linework so that any view of it, at any scale, needs only a few pages. */
export function* pageLinework(linework: Linework): Job<PagedLinework> {
  const { lines, texts, instances, blocks } = linework;
  const nodes = yield* divideItems(yield* orderBySize(yield* listItems(linework)));
  let lineCount = lines.length;
  const firstLineIndices = (instances ?? []).map(({ blockIndex }) => {
    const firstIndex = lineCount;
    lineCount += blocks?.[blockIndex]?.lines.length ?? 0;
    return firstIndex;
  });
  const layers = new Map<string, { index: number; bounds: Bounds }>();
  const entries: LinePageEntry[] = [];
  const pages: LinePage[] = [];
  for (const { items, depth } of nodes) {
    yield pages.length / nodes.length;
    const indices: LinePage['indices'] = { lines: [], texts: [], instances: [] };
    const vertexCounts = new Map<number, number>();
    for (const item of items) {
      indices[item.list].push(item.index);
      for (const name of item.layers) {
        const layer = layers.get(name) ?? { index: layers.size, bounds: item.bounds };
        layer.bounds = mergeBounds(layer.bounds, item.bounds);
        layers.set(name, layer);
        const share = Math.ceil(item.vertexCount / item.layers.length);
        vertexCounts.set(layer.index, (vertexCounts.get(layer.index) ?? 0) + share);
      }
    }
    const pageBounds = requireValue(mergeAllBounds(items.map(({ bounds }) => bounds)), 'bounds');
    entries.push({
      bounds: pageBounds,
      depth,
      layerIndices: [...vertexCounts.keys()],
      vertexCounts: [...vertexCounts.values()],
      samples: items
        .slice(0, PAGE_SAMPLE_COUNT)
        .map((item) =>
          encodeSample(
            layers.get(item.layers[0])?.index ?? 0,
            getBoundsCentre(item.bounds),
            pageBounds,
          ),
        ),
    });
    pages.push({
      lines: indices.lines.map((index) => lines[index]),
      texts: indices.texts.flatMap((index) => texts?.[index] ?? []),
      instances: indices.instances.flatMap((index) => instances?.[index] ?? []),
      indices,
      instanceLineIndices: indices.instances.map((index) => firstLineIndices[index]),
    });
  }
  const directory = {
    header: {
      ...linework,
      lines: [],
      ...(texts && { texts: [] }),
      ...(instances && { instances: [] }),
    },
    layers: [...layers].map(([name, { bounds }]) => ({ name, bounds })),
    pages: entries,
  };
  return { directory, pages };
}

/** The inverse of `pageLinework`. */
export function joinLinePages({ directory: { header }, pages }: PagedLinework): Linework {
  const joinList = <List extends PageItem['list']>(list: List): LinePage[List] => {
    const items = new Array(computeSum(pages, (page) => page[list].length));
    for (const page of pages)
      page.indices[list].forEach((index, position) => (items[index] = page[list][position]));
    return items;
  };
  return {
    ...header,
    lines: joinList('lines'),
    ...(header.texts && { texts: joinList('texts') }),
    ...(header.instances && { instances: joinList('instances') }),
  };
}
