import { isCodedLine, listLinePoints } from '@/domain/fieldCodes/codedDrawing';
import { isSamePosition } from '@/domain/geometry/coincidence';
import type { Alignment } from '@/model/datasets/alignment';
import type { FigureSummary } from '@/model/figure';
import { type Geometry, type GeometryLine, type SpatialPoint, type Vertex } from '@/model/geometry';
import { isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import type { SnapKind } from '@/model/projectView';

import type { ProjectGeometry } from './listProjectGeometry';

export interface PickedLine {
  line: GeometryLine;
  name: string;
  figure: FigureSummary;
  /** In the linework of the figure's dataset; null when it has none. */
  lineIndex: number | null;
  segmentIndex: number;
  /** Set when the line is the centreline of the figure's dataset. */
  alignment: Alignment | null;
  /** Those of the figure, which name the vertices. */
  stations: Geometry['stations'];
  /** Those of the figure, when it can have others than `line`. */
  lines?: Geometry['lines'];
}

/** A position that a tap on the map has snapped to. */
export interface MapPick extends SpatialPoint {
  snap: SnapKind;
  /** Equal for two picks of the same thing. */
  key: string;
  name: string;
  code: string | null;
  point: PlottedPoint | null;
  /** What the position derives from; empty for a project point. */
  figures: FigureSummary[];
  /** The project points that it derives from directly: its own, or those of a coded line. */
  pointIds: string[];
  /** Set for an output of the calculation `figures[0]` that is not stored yet. */
  outputKey?: string;
  /** For an `end`, `line.segmentIndex` is the index of the vertex. */
  line?: PickedLine;
  /** The second line of an `intersection`. */
  crossedLine?: PickedLine;
}

export function createPointPick(point: PlottedPoint): MapPick {
  const { id, name, code, e, n, z } = point;
  return { snap: 'point', key: id, name, code, e, n, z, point, figures: [], pointIds: [id] };
}

/** Reads project points again, and drops a pick whose figure has changed or is stale. */
export function refreshPicks(
  picks: readonly MapPick[],
  { points, figures }: ProjectGeometry,
): MapPick[] {
  const isUnchanged = ({ id, time, dataset }: FigureSummary): boolean =>
    figures.some(
      (figure) =>
        figure.id === id &&
        figure.time === time &&
        figure.dataset?.revision === dataset?.revision &&
        !figure.isStale,
    );
  return picks.flatMap((pick) => {
    if (!pick.point) return pick.figures.every(isUnchanged) ? pick : [];
    const point = points.findById(pick.point.id);
    return point && isPlotted(point) ? createPointPick(point) : [];
  });
}

/** The line that a selection is about: that of a sole pick which lies anywhere along it. */
export function findSelectedLine(picks: readonly MapPick[]): PickedLine | null {
  return (picks.length === 1 && picks[0].snap === 'nearest' && picks[0].line) || null;
}

/** Each vertex of a line, as the project point that is exactly there or else as an end. */
export function listVertexPicks(pickedLine: PickedLine, points: PointList): MapPick[] {
  const { vertices } = pickedLine.line;
  const eastings = new Set(vertices.map(({ e }) => e));
  const candidates = points.all.filter(isPlotted).filter(({ e }) => eastings.has(e));
  return vertices.map((vertex, index) => {
    const point =
      candidates.find(
        (candidate) => isSamePosition(candidate, vertex) && candidate.z === vertex.z,
      ) ?? candidates.find((candidate) => isSamePosition(candidate, vertex));
    if (point) return createPointPick(point);
    const pick = createLinePick('end', { ...pickedLine, segmentIndex: index }, vertex);
    const station = pickedLine.stations.find((candidate) => isSamePosition(candidate, vertex));
    return {
      ...pick,
      name: station?.name || pick.name,
      outputKey: station?.outputKey ?? undefined,
    };
  });
}

export function listSourcePointIds(line: GeometryLine): string[] {
  return isCodedLine(line) ? listLinePoints(line).map(({ id }) => id) : [];
}

const NAME_SUFFIXES: Record<SnapKind, string> = {
  point: '',
  end: '',
  middle: 'M',
  centre: 'C',
  intersection: 'X',
  nearest: 'N',
};

export function getSnapName(snap: SnapKind, lineName: string, segmentIndex: number): string {
  return `${lineName}-${NAME_SUFFIXES[snap]}${segmentIndex + 1}`;
}

export function createLinePick(
  snap: SnapKind,
  line: PickedLine,
  { e, n, z = null }: Vertex,
): MapPick {
  const { figure, name, segmentIndex } = line;
  return {
    snap,
    key: `${snap} ${e} ${n}`,
    name: getSnapName(snap, name, segmentIndex),
    // The layer of a coded line is no code, and its own code would extend the line.
    code: (figure.dataset && line.line.layer) || null,
    e,
    n,
    z,
    point: null,
    figures: [figure],
    pointIds: listSourcePointIds(line.line),
    line,
  };
}

/** The two ends of the picked segment. */
export function listSegmentEnds(pickedLine: PickedLine, points: PointList): MapPick[] {
  const picks = listVertexPicks(pickedLine, points);
  return [0, 1].map((step) => picks[(pickedLine.segmentIndex + step) % picks.length]);
}

/** Appends `pick` to the corners of a figure, or removes it when it is one of them. */
export function toggleCorner(picks: readonly MapPick[], pick: MapPick): MapPick[] {
  const index = picks.findIndex(({ key }) => key === pick.key);
  if (index < 0) return [...picks, pick];
  // Returning to the first corner closes a figure; it does not mean that the corner was wrong.
  return picks.filter(({ key }) => key !== pick.key || (index === 0 && picks.length > 2));
}
