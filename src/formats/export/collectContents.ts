import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import { listFigureShapes } from '@/domain/geometry/planFigure';
import type { Dataset } from '@/model/dataset';
import type { PlanePoint } from '@/model/geometry';
import { createPoint, isPlotted, type SurveyPoint } from '@/model/point';
import type { OutputPoint, Report } from '@/model/report';
import { isContourRole, type Shape } from '@/model/sketch';
import type { Units } from '@/quantities/units';

import { formatAsciiText } from '../csv/asciiText';
import type { ExportContents, ExportFigure, ExportLine, ExportPoint } from './exportRequest';
import { createNameRegistry } from './nameRegistry';

/** A current result with the dataset that it produces, or an imported dataset. */
export interface FigureSource {
  name: string;
  report: Report | null;
  dataset: Dataset | null;
  /** When the result was computed, in milliseconds since the Unix epoch. */
  time: number;
}

export interface ContentsSelection {
  points: readonly SurveyPoint[];
  /** Exported or not. A figure's marker takes the name, code and elevation of the point under it. */
  projectPoints: readonly SurveyPoint[];
  sources: readonly FigureSource[];
  /** Its output points are exported like stored points. */
  outputSource: FigureSource | null;
  /** By calculation id, for the warnings of the stored points that follow them. */
  reports: ReadonlyMap<string, Report>;
  units: Units;
}

type Station = Omit<OutputPoint, 'key'>;

/** Equal for positions that round to the same 0.1 mm. */
function getPositionKey({ e, n }: PlanePoint): string {
  return `${Math.round(e * 1e4)} ${Math.round(n * 1e4)}`;
}

function listWarnings(report: Report | null, units: Units): string[] {
  if (!report) return [];
  return [
    ...report.checks.flatMap(({ label, isPassed, detail }) =>
      isPassed ? [] : `${formatAsciiText(label, units)} FAILS: ${formatAsciiText(detail, units)}`,
    ),
    ...report.warnings.map(({ message }) => formatAsciiText(message, units)),
  ];
}

/** A loop lists its start twice, so a station that repeats a name and a position is dropped. */
function convertStations(stations: Station[], source: FigureSource, units: Units): ExportPoint[] {
  const warnings = listWarnings(source.report, units);
  const reserveName = createNameRegistry();
  const distinct = new Map<string, Station>();
  for (const station of stations) {
    const key = `${getPositionKey(station)} ${station.name}`;
    if (!distinct.has(key)) distinct.set(key, station);
  }
  return [...distinct].map(([id, { name, code, e, n, z }]) => {
    const identity = { id, projectId: '', name: reserveName(name), createdAt: source.time };
    return { ...createPoint({ ...identity, code, e, n, z, source: 'computed' }), warnings };
  });
}

/** Contours, or a colour map with no computed line: a parcel is also shaded, but has its boundary. */
function depictsSurface(shapes: Shape[]): boolean {
  const paths = shapes.filter((shape) => shape.type === 'path');
  if (paths.some(({ role }) => isContourRole(role))) return true;
  return (
    paths.some(({ isBorderless }) => isBorderless) && paths.every(({ role }) => role !== 'result')
  );
}

/** Every path in the sketch of a surface is simplified for display, including its outline. */
export function listExactShapes(report: Report): Shape[] {
  const shapes = listFigureShapes(report);
  const isSimplified = depictsSurface(shapes);
  return shapes.filter(({ type }) => type === 'marker' || (type === 'path' && !isSimplified));
}

function listStations(
  { name, report }: FigureSource,
  storedStations: ReadonlyMap<string, Station>,
  units: Units,
): Station[] {
  if (!report) return [];
  const outputs = new Map(report.points.map((point) => [getPositionKey(point), point]));
  return listFigureShapes(report)
    .filter((shape) => shape.type === 'marker')
    .map(
      ({ e, n, label }, index) =>
        outputs.get(getPositionKey({ e, n })) ??
        storedStations.get(getPositionKey({ e, n })) ?? {
          name: formatAsciiText(label ?? '', units) || `${name}-${index + 1}`,
          code: null,
          e,
          n,
          z: null,
        },
    );
}

/** The sketch of a calculation that has a dataset only depicts it. */
function listLines({ name, report, dataset }: FigureSource): readonly ExportLine[] {
  if (dataset) return dataset.kind === 'linework' ? dataset.content.lines : [];
  const reserveName = createNameRegistry();
  return (report ? listExactShapes(report) : []).flatMap((shape) => {
    if (shape.type !== 'path') return [];
    const { role, vertices, isClosed } = shape;
    const layer = role === 'result' ? name : `${name}-${role.toUpperCase()}`;
    return { name: reserveName(layer), layer, vertices, isClosed };
  });
}

function* indexByPosition(points: readonly SurveyPoint[]): Job<Map<string, Station>> {
  const stations = new Map<string, Station>();
  yield* repeatInSlices(points.length, (index) => {
    const point = points[index];
    if (isPlotted(point)) stations.set(getPositionKey(point), point);
  });
  return stations;
}

export function* collectContents(selection: ContentsSelection): Job<ExportContents> {
  const { projectPoints, sources, outputSource, reports, units } = selection;
  const warningsById = new Map(
    [...reports].map(([id, report]) => [id, listWarnings(report, units)]),
  );
  const outputs = outputSource?.report
    ? convertStations(outputSource.report.points, outputSource, units)
    : [];
  const pointJob = mapInSlices([...selection.points, ...outputs], (point): ExportPoint => {
    const { positionOrigin, levelOrigin } = point;
    if (!positionOrigin && !levelOrigin) return point;
    const originIds = new Set([positionOrigin?.calculationId, levelOrigin?.calculationId]);
    return { ...point, warnings: [...originIds].flatMap((id) => warningsById.get(id ?? '') ?? []) };
  });
  const points = yield* scaleProgress(pointJob, 0, 0.2);
  const hasStations = sources.some(({ report }) => report);
  const exportedPositions = yield* scaleProgress(
    indexByPosition(hasStations ? points : []),
    0.2,
    0.6,
  );
  const otherPoints = hasStations && projectPoints !== selection.points ? projectPoints : [];
  const storedStations = yield* scaleProgress(indexByPosition(otherPoints), 0.6, 1);
  const reserveName = createNameRegistry();
  const figures = sources.map((original): ExportFigure => {
    const source = { ...original, name: reserveName(original.name) };
    const { name, report, dataset } = source;
    const stations = listStations(source, storedStations, units).filter(
      (station) => !exportedPositions.has(getPositionKey(station)),
    );
    return {
      name,
      warnings: listWarnings(report, units),
      lines: listLines(source).filter(({ vertices }) => vertices.length > 1),
      drawing: dataset?.kind === 'linework' ? dataset.content : undefined,
      stations: convertStations(stations, source, units),
      alignment: dataset?.kind === 'alignment' ? dataset.content : null,
      surface: dataset?.kind === 'surface' ? dataset.content : null,
    };
  });
  return { points, figures };
}
