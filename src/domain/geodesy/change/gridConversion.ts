import { normalizeSignedAngle } from '@/core/angles';
import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import type { DatasetPayload } from '@/model/dataset';
import type { Alignment } from '@/model/datasets/alignment';
import type { BlockInstance, Linework, LineworkText } from '@/model/datasets/linework';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import type { ProjectGrid } from '../projectGrid';

/** Gives the coordinates of the same position in another grid; null where either grid has none. */
export type GridConversion = (point: PlanePoint) => PlanePoint | null;

/** Conversions between two yields: a few milliseconds without a JIT. */
export const CONVERSION_BATCH_SIZE = 100;

export function createGridConversion(source: ProjectGrid, target: ProjectGrid): GridConversion {
  return (point) => {
    const position = source.convertToGeographic(point);
    return position && target.convertToGrid(position);
  };
}

/** Takes the local scale and rotation of `convertPoint` from the position one unit east. */
export function convertInstance(
  instance: BlockInstance,
  convertPoint: GridConversion,
): BlockInstance | null {
  const { e, n, ee, en, ne, nn } = instance;
  const origin = convertPoint(instance);
  const east = convertPoint({ e: e + 1, n });
  if (!origin || !east) return null;
  const [cos, sin] = [east.e - origin.e, east.n - origin.n];
  return {
    ...instance,
    e: origin.e,
    n: origin.n,
    ee: cos * ee - sin * ne,
    en: cos * en - sin * nn,
    ne: sin * ee + cos * ne,
    nn: sin * en + cos * nn,
  };
}

export function convertText(text: LineworkText, convertPoint: GridConversion): LineworkText | null {
  const origin = convertPoint(text);
  const top = convertPoint(computePolarPoint(text, -text.rotation, 1));
  if (!origin || !top) return null;
  return {
    ...text,
    e: origin.e,
    n: origin.n,
    height: text.height * computeDistance(origin, top),
    rotation: normalizeSignedAngle(-computeBearing(origin, top)),
  };
}

/** Arcs keep their bulge, which a conformal conversion preserves. */
export function* convertLinework(
  linework: Linework,
  convertPoint: GridConversion,
): Job<Linework | null> {
  const lines: Linework['lines'] = [];
  let vertexCount = 0;
  for (const line of linework.lines) {
    const vertices: typeof line.vertices = [];
    for (const vertex of line.vertices) {
      const point = convertPoint(vertex);
      if (!point) return null;
      vertices.push({ ...vertex, ...point });
      if (++vertexCount % CONVERSION_BATCH_SIZE === 0) yield lines.length / linework.lines.length;
    }
    lines.push({ ...line, vertices });
  }
  const convertedLinework = { ...linework, lines };
  if (linework.texts) {
    const job = mapInSlices(linework.texts, (text) => convertText(text, convertPoint));
    const texts = yield* scaleProgress(job, 1, 1);
    if (!texts.every((text) => text !== null)) return null;
    convertedLinework.texts = texts;
  }
  if (linework.instances) {
    const job = mapInSlices(linework.instances, (item) => convertInstance(item, convertPoint));
    const instances = yield* scaleProgress(job, 1, 1);
    if (!instances.every((instance) => instance !== null)) return null;
    convertedLinework.instances = instances;
  }
  return convertedLinework;
}

function* convertSurface(surface: Surface, convertPoint: GridConversion): Job<Surface | null> {
  const coordinates = surface.coordinates.slice();
  for (let index = 0; index < coordinates.length; index += 3) {
    const point = convertPoint({ e: coordinates[index], n: coordinates[index + 1] });
    if (!point) return null;
    coordinates[index] = point.e;
    coordinates[index + 1] = point.n;
    if (index % CONVERSION_BATCH_SIZE === 0) yield index / coordinates.length;
  }
  return { ...surface, coordinates };
}

/**
 * Moves and turns each element. The mean change of scale goes into `scaleFactor`, so chainages and
 * radii keep their design values.
 */
function convertAlignment(alignment: Alignment, convertPoint: GridConversion): Alignment | null {
  const elements: Alignment['elements'] = [];
  let designLength = 0;
  let gridLength = 0;
  for (const element of alignment.elements) {
    const tangentLength = element.length * alignment.scaleFactor;
    const start = convertPoint(element);
    const tangentEnd = convertPoint(computePolarPoint(element, element.bearing, tangentLength));
    if (!start || !tangentEnd) return null;
    elements.push({ ...element, ...start, bearing: computeBearing(start, tangentEnd) });
    designLength += element.length;
    gridLength += computeDistance(start, tangentEnd);
  }
  return { ...alignment, elements, scaleFactor: gridLength / designLength };
}

/** Null when any part of the dataset cannot be converted. Elevations do not change. */
export function* convertDataset(
  dataset: DatasetPayload,
  convertPoint: GridConversion,
): Job<DatasetPayload | null> {
  switch (dataset.kind) {
    case 'linework': {
      const content = yield* convertLinework(dataset.content, convertPoint);
      return content && { kind: dataset.kind, content };
    }
    case 'surface': {
      const content = yield* convertSurface(dataset.content, convertPoint);
      return content && { kind: dataset.kind, content };
    }
    case 'alignment': {
      const content = convertAlignment(dataset.content, convertPoint);
      return content && { kind: dataset.kind, content };
    }
  }
}
