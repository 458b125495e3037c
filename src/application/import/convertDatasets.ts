import { type Job, scaleProgress } from '@/core/job';
import { formatLabel, t } from '@/core/message';
import { CONVERSION_BATCH_SIZE, convertDataset } from '@/domain/geodesy/change/gridConversion';
import { scaleRoad } from '@/domain/roads/scaleRoad';
import type { FileContents, FileLine, UnreadItem } from '@/formats/import/fileContents';
import type { DatasetPayload } from '@/model/dataset';
import type { Alignment, Pvi } from '@/model/datasets/alignment';
import type { Surface } from '@/model/datasets/surface';
import { type SpatialPoint, type Vertex } from '@/model/geometry';

import { convertDrawing } from './convertDrawing';
import { buildObservation, convertGridPoint, UNCONVERTIBLE_POSITION } from './convertPoints';
import type { Converter } from './loadConverter';

export type NamedPayload = DatasetPayload & { name: string };

function convertVertex(converter: Converter, { e, n, z = null }: Vertex): SpatialPoint | string {
  if (!converter.settings.isGeographic) return convertGridPoint(converter, { e, n, z });
  const position = { latitude: n, longitude: e };
  const point = converter.grid.reduceObservation(
    buildObservation(converter, position, { height: z, measurement: null }),
  );
  if (point.e === null || point.n === null) return formatLabel(UNCONVERTIBLE_POSITION);
  return { e: point.e, n: point.n, z: point.z };
}

function* convertLine(converter: Converter, line: FileLine): Job<FileLine | string> {
  const vertices: Vertex[] = [];
  for (const source of line.vertices) {
    if (vertices.length % CONVERSION_BATCH_SIZE === 0) yield vertices.length / line.vertices.length;
    const vertex = convertVertex(converter, source);
    if (typeof vertex === 'string') return vertex;
    vertices.push(source.bulge ? { ...vertex, bulge: source.bulge } : vertex);
  }
  return { ...line, vertices };
}

function* convertSurface(converter: Converter, surface: Surface): Job<Surface | string> {
  const source = surface.coordinates;
  const coordinates: number[] = [];
  for (let index = 0; index < source.length; index += 3) {
    if (index % CONVERSION_BATCH_SIZE === 0) yield index / source.length;
    const z = source[index + 2];
    const vertex = convertVertex(converter, { e: source[index], n: source[index + 1], z });
    if (typeof vertex === 'string') return vertex;
    coordinates.push(vertex.e, vertex.n, vertex.z ?? z);
  }
  return { ...surface, coordinates };
}

function scalePvi({ distance, z, curve }: Pvi, factor: number): Pvi {
  const scaledCurve =
    curve?.type === 'parabola'
      ? { ...curve, inLength: curve.inLength * factor, outLength: curve.outLength * factor }
      : curve && { ...curve, radius: curve.radius * factor };
  return { distance: distance * factor, z: z * factor, curve: scaledCurve };
}

/** The alignment as if its file had been read in a unit `factor` times as long. */
function scaleAlignment(alignment: Alignment, factor: number): Alignment {
  return {
    scaleFactor: alignment.scaleFactor,
    startChainage: alignment.startChainage * factor,
    elements: alignment.elements.map((element) => ({
      e: element.e * factor,
      n: element.n * factor,
      bearing: element.bearing,
      length: element.length * factor,
      startCurvature: element.startCurvature / factor,
      endCurvature: element.endCurvature / factor,
    })),
    equations: alignment.equations.map(({ distance, aheadChainage }) => ({
      distance: distance * factor,
      aheadChainage: aheadChainage * factor,
    })),
    profile: alignment.profile.map((pvi) => scalePvi(pvi, factor)),
    ...(alignment.road && { road: scaleRoad(alignment.road, factor) }),
  };
}

/** All lines form one dataset, `lineworkName`. What cannot be converted joins `unreadItems`. */
export function* convertDatasets(
  converter: Converter,
  contents: FileContents,
  lineworkName: string,
  unreadItems: UnreadItem[],
): Job<NamedPayload[]> {
  const payloads: NamedPayload[] = [];
  const reportItem = (subject: string, reason: string): void =>
    void unreadItems.push({ lineNumber: null, subject, reason });
  const itemCount = contents.lines.length + contents.surfaces.length;
  let itemIndex = 0;
  const trackItem = <Result>(job: Job<Result>): Job<Result> =>
    scaleProgress(job, itemIndex / itemCount, ++itemIndex / itemCount);

  const lines: FileLine[] = [];
  for (const source of contents.lines) {
    const line = yield* trackItem(convertLine(converter, source));
    if (typeof line === 'string')
      reportItem(t('Line {name}', { name: source.name || itemIndex }), line);
    else lines.push(line);
  }
  const drawingJob = convertDrawing(converter, contents.drawing, reportItem);
  const drawing = yield* scaleProgress(
    drawingJob,
    itemIndex / (itemCount || 1),
    itemIndex / (itemCount || 1),
  );
  if (lines.length > 0 || drawing.texts || drawing.instances) {
    payloads.push({ kind: 'linework', name: lineworkName, content: { lines, ...drawing } });
  }

  const { convertGrid, settings } = converter;
  const factor = settings.metresPerUnit / (contents.metresPerUnit ?? 1);
  for (const { name, content } of contents.alignments) {
    const scaledPayload = { kind: 'alignment' as const, content: scaleAlignment(content, factor) };
    const payload = convertGrid ? yield* convertDataset(scaledPayload, convertGrid) : scaledPayload;
    if (!payload) reportItem(t('Alignment {name}', { name }), formatLabel(UNCONVERTIBLE_POSITION));
    else if (settings.heightReference === 'ellipsoid' && content.profile.length > 0) {
      reportItem(
        t('Alignment {name}', { name }),
        t('A profile in ellipsoidal heights cannot be converted'),
      );
    } else payloads.push({ ...payload, name });
  }

  for (const { name, content: source } of contents.surfaces) {
    const content = yield* trackItem(convertSurface(converter, source));
    if (typeof content === 'string') reportItem(t('Surface {name}', { name }), content);
    else payloads.push({ kind: 'surface', name, content });
  }
  return payloads;
}
