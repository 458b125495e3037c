import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import type {
  BlockInstance,
  Linework,
  LineworkLine,
  LineworkText,
} from '@/model/datasets/linework';
import type { PlanePoint, Vertex } from '@/model/geometry';

import { computeBounds, computeDiagonal } from './plane';
import { computeArc, flattenPolyline } from './polyline';

/** Between a stretched arc and its chords, as a fraction of the line's size. */
const RELATIVE_CHORD_TOLERANCE = 1e-4;

type Style = Pick<LineworkLine, 'layer' | 'color'>;

/** Whether `instance` maps circles to circles. */
function isConformal({ ee, en, ne, nn }: BlockInstance): boolean {
  const scale = ee * ee + ne * ne;
  return Math.abs(scale - en * en - nn * nn) + Math.abs(ee * en + ne * nn) <= 1e-6 * scale;
}

export function transformPosition(instance: BlockInstance, { e, n }: PlanePoint): PlanePoint {
  return {
    e: instance.ee * e + instance.en * n + instance.e,
    n: instance.ne * e + instance.nn * n + instance.n,
  };
}

function inheritStyle(instance: BlockInstance, item: Style): Style {
  const color = item.color ?? (item.layer ? undefined : instance.color);
  return { layer: item.layer || instance.layer, ...(color && { color }) };
}

function flattenArcs(line: LineworkLine): Vertex[] {
  const { vertices, isClosed } = line;
  const bounds = computeBounds(vertices);
  let size = bounds ? computeDiagonal(bounds) : 0;
  vertices.forEach((vertex, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const isMajorArc = vertex.bulge && Math.abs(vertex.bulge) > 1;
    if (isMajorArc) size = Math.max(size, computeArc(vertex, end, vertex.bulge ?? 1).radius);
  });
  const path = flattenPolyline(line, size * RELATIVE_CHORD_TOLERANCE);
  return isClosed ? path.slice(0, -1) : path;
}

/** A line of a block as `instance` draws it. The arcs of a stretched instance become chords. */
export function transformBlockLine(instance: BlockInstance, line: LineworkLine): LineworkLine {
  const { ee, en, ne, nn, zz } = instance;
  const turnSign = Math.sign(ee * nn - en * ne);
  const vertices = (isConformal(instance) ? line.vertices : flattenArcs(line)).map((source) => {
    const vertex: Vertex = transformPosition(instance, source);
    vertex.z = source.z == null ? instance.z : zz * source.z + (instance.z ?? 0);
    if (source.bulge) vertex.bulge = source.bulge * turnSign;
    return vertex;
  });
  return { ...line, ...inheritStyle(instance, line), vertices };
}

/** A text of a block as `instance` draws it, but never mirrored. */
export function transformBlockText(instance: BlockInstance, text: LineworkText): LineworkText {
  const { ee, en, ne, nn } = instance;
  const { sin, cos } = computeSinCos(text.rotation);
  const up = { e: en * cos - ee * sin, n: nn * cos - ne * sin };
  return {
    ...text,
    ...inheritStyle(instance, text),
    ...transformPosition(instance, text),
    height: text.height * Math.hypot(up.e, up.n),
    rotation: Math.atan2(0 - up.e, up.n) / RADIANS_PER_DEGREE,
  };
}

export function listInstanceLines(
  { blocks }: Pick<Linework, 'blocks'>,
  instance: BlockInstance,
): LineworkLine[] {
  const lines = blocks?.[instance.blockIndex]?.lines ?? [];
  return lines.map((line) => transformBlockLine(instance, line));
}

export function listInstanceTexts(
  { blocks }: Pick<Linework, 'blocks'>,
  instance: BlockInstance,
): LineworkText[] {
  const texts = blocks?.[instance.blockIndex]?.texts ?? [];
  return texts.map((text) => transformBlockText(instance, text));
}

/** `lines`, then the lines of each instance in turn. This can be millions of vertices. */
export function listAllLines(linework: Linework): LineworkLine[] {
  const { lines, instances = [] } = linework;
  return lines.concat(instances.flatMap((instance) => listInstanceLines(linework, instance)));
}

export function listAllTexts(linework: Linework): LineworkText[] {
  const { texts = [], instances = [] } = linework;
  return texts.concat(instances.flatMap((instance) => listInstanceTexts(linework, instance)));
}

/** `listAllLines(linework)[lineIndex]`, without expanding the other instances. */
export function findLine(linework: Linework, lineIndex: number): LineworkLine | undefined {
  const { lines, blocks, instances = [] } = linework;
  let remainingCount = lineIndex - lines.length;
  if (!(remainingCount >= 0)) return lines[lineIndex];
  for (const instance of instances) {
    const blockLines = blocks?.[instance.blockIndex]?.lines ?? [];
    if (remainingCount < blockLines.length) {
      return transformBlockLine(instance, blockLines[remainingCount]);
    }
    remainingCount -= blockLines.length;
  }
  return undefined;
}
