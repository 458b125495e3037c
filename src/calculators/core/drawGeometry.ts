import { msg } from '@/core/message';
import {
  type DepthBand,
  type Geometry,
  type GeometryLine,
  type LineKind,
  type Polyline,
  type Relief,
  type ReliefContour,
  type Station,
} from '@/model/geometry';
import {
  type MarkerShape,
  type PathShape,
  type Shape,
  type ShapeRole,
  type Sketch,
} from '@/model/sketch';

import { createMarker } from './sketchParts';

const LINE_ROLES: Record<LineKind, ShapeRole> = {
  boundary: 'result',
  division: 'cut',
  traverse: 'result',
  centreline: 'result',
  offset: 'result',
  computed: 'result',
  reference: 'known',
  sight: 'construction',
  feature: 'known',
};
const REGION_STYLES: Partial<Record<LineKind, Pick<PathShape, 'shade' | 'isBorderless'>>> = {
  boundary: { shade: 0.1 },
  division: { shade: 0.25, isBorderless: true },
};
/** Bounds the time to lay out labels. */
const MAX_CONTOUR_LABEL_COUNT = 120;

export function drawLine({ kind, vertices, isClosed }: GeometryLine): PathShape {
  return {
    type: 'path',
    role: LINE_ROLES[kind],
    vertices,
    isClosed,
    ...(isClosed && REGION_STYLES[kind]),
  };
}

export function drawStation(station: Station): MarkerShape {
  return createMarker(station.kind === 'known' ? 'known' : 'result', station, station.name);
}

/** The lines, then the stations. A sketch adds its dimensions and construction lines to these. */
export function drawGeometry({ lines, stations }: Geometry): Shape[] {
  return [...lines.map(drawLine), ...stations.map(drawStation)];
}

export function drawContourLines(contours: readonly ReliefContour[]): PathShape[] {
  return contours.map(({ level, isMajor, vertices, isClosed }, index) => ({
    type: 'path',
    role: isMajor ? 'majorContour' : 'contour',
    vertices,
    isClosed,
    ...(index < MAX_CONTOUR_LABEL_COUNT &&
      level !== null && { label: [{ kind: 'length', value: level }] }),
  }));
}

/** The shade of a band grows with its depth. A sole band has half of the full shade. */
export function drawDepthBands(
  bands: readonly DepthBand[],
): Required<Pick<Sketch, 'shapes' | 'legend'>> {
  const depths = bands.map(({ depth }) => Math.abs(depth));
  const fullDepth = Math.max(2 * Math.min(...depths), ...depths);
  const getStyle = (depth: number): { role: 'cut' | 'fill'; shade: number } => ({
    role: depth > 0 ? 'cut' : 'fill',
    shade: Math.round((90 * Math.abs(depth)) / fullDepth) / 100,
  });
  return {
    shapes: bands.flatMap(({ depth, rings }) =>
      rings.map((vertices): PathShape => {
        return { type: 'path', ...getStyle(depth), isBorderless: true, isClosed: true, vertices };
      }),
    ),
    legend: bands.map((band) => {
      const depth = { kind: 'length', value: Math.abs(band.depth) } as const;
      const label =
        band.depth > 0 ? msg('Cut up to {depth}', { depth }) : msg('Fill up to {depth}', { depth });
      return { ...getStyle(band.depth), label };
    }),
  };
}

export function drawPolylines(role: ShapeRole, polylines: readonly Polyline[]): PathShape[] {
  return polylines.map(({ vertices, isClosed }) => ({ type: 'path', role, vertices, isClosed }));
}

/** The shades of cut and fill, under the contours. */
export function drawRelief({ depthBands, contours }: Relief): Shape[] {
  return [...drawDepthBands(depthBands).shapes, ...drawContourLines(contours)];
}
