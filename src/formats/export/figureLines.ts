import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import type { Polyline } from '@/model/geometry';

import type { ExportFigure, ExportLine } from './exportRequest';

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
