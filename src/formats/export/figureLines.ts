import { type Job, scaleProgress } from '@/core/job';
import { mapInSteps } from '@/core/slices';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { traceDefaultContours } from '@/domain/surface/contours';
import type { Polyline } from '@/model/geometry';
import { formatFixed, formatTrimmed } from '@/quantities/formatNumber';
import { LENGTH_UNIT_SYMBOLS, METRES_PER_UNIT } from '@/quantities/units';

import { EXPORT_DECIMALS } from '../csv/exportNumber';
import { type ExportFigure, type ExportLine, type ExportRequest } from './exportRequest';

/** Metres between an arc and its chords. With the arcs that replace a clothoid, the total is 1 mm. */
export const CHORD_TOLERANCE = 0.0005;

/** The figure's lines and its centreline, for formats that have no alignments. */
export function listPlanLines({ name, lines, alignment }: ExportFigure): readonly ExportLine[] {
  return alignment
    ? [...lines, { name, layer: name, ...buildAlignmentPolyline(alignment) }]
    : lines;
}

export function hasArcs({ vertices, isClosed }: Polyline): boolean {
  return vertices.some(({ bulge }, index) => bulge && (isClosed || index < vertices.length - 1));
}

export function hasAllElevations({ vertices }: Polyline): boolean {
  return vertices.every(({ z }) => typeof z === 'number');
}

export function hasPartialElevations(line: Polyline): boolean {
  return !hasAllElevations(line) && line.vertices.some(({ z }) => typeof z === 'number');
}

/** Whether `line`, flattened to `vertexCount` vertices, is written as a polygon. A closed contour is not. */
export function enclosesParcel(
  line: Polyline,
  vertexCount: number,
  { surface }: ExportFigure,
): boolean {
  return line.isClosed && vertexCount > 3 && !surface;
}

/** The `elevation` attribute of each is in a unit of `metresPerFileUnit` metres. */
export function* listContourLines(
  { name, surface, trimsContours }: ExportFigure,
  { project }: Pick<ExportRequest, 'project'>,
  metresPerFileUnit: number,
): Job<ExportLine[]> {
  if (!surface) return [];
  const { lengthUnit } = project.units;
  const unitLength = METRES_PER_UNIT[lengthUnit];
  const contourJob = traceDefaultContours(surface, unitLength, trimsContours);
  const lineJob = mapInSteps(
    yield* contourJob,
    ({ level, isMajor, vertices, isClosed }): ExportLine => ({
      name: `${formatTrimmed(level / unitLength, EXPORT_DECIMALS.length)} ${LENGTH_UNIT_SYMBOLS[lengthUnit]}`,
      layer: `${name}-CONTOUR-${isMajor ? 'MAJOR' : 'MINOR'}`,
      vertices: vertices.map(({ e, n }) => ({ e, n, z: level })),
      isClosed,
      attributes: [['elevation', formatFixed(level / metresPerFileUnit, EXPORT_DECIMALS.length)]],
    }),
  );
  return yield* scaleProgress(lineJob, 1, 1);
}
