import {
  createLinePick,
  createPointPick,
  listSourcePointIds,
  type MapPick,
  type PickedLine,
} from '@/application/geometry/mapPick';
import { findMaximum } from '@/core/statistics';
import { createSquareBounds, intersectsBounds } from '@/domain/geometry/bounds';
import { computeDistance } from '@/domain/geometry/plane';
import {
  findCircle,
  findNearestOnSegment,
  intersectSegments,
  listSegments,
  locateOnSegment,
  type Segment,
} from '@/domain/geometry/segment';
import { getLineName } from '@/domain/stakeout/stakeTarget';
import { type FigurePart, findVisibleLayer } from '@/model/figure';
import { type PlanePoint, type SpatialPoint, type Vertex } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';
import type { SnapKind } from '@/model/projectView';
import { listUnstoredStations } from '@/reports/site/drawFigures';
import { listLineGroups } from '@/reports/site/lineGroups';

export interface Tap {
  position: PlanePoint;
  /** In dp for each metre. */
  scale: number;
  disabledSnaps: readonly SnapKind[];
}

/** In dp: half of the minimum touch target. */
const PICK_RADIUS = 24;
/** Added to the distance from the tap, in dp. A line is never farther than its own end. */
const SNAP_PENALTIES: Record<SnapKind, number> = {
  point: 1,
  centre: 2,
  end: 3,
  intersection: 4,
  middle: 6,
  nearest: 18,
};
/** In dp. On a shorter segment the middle would take taps that are meant for an end. */
const MIN_MIDDLE_LENGTH = 2 * PICK_RADIUS;
/** Bounds the pairs that are tested for a crossing in a dense drawing. */
const MAX_CROSSED_SEGMENT_COUNT = 24;
/** Points within both of these, in metres and dp, cannot be told apart by tapping. */
const COINCIDENCE = { distance: 0.1, screenDistance: 6 };

interface NearbySegment {
  segment: Segment;
  line: PickedLine;
  distance: number;
}

function listStationPicks(part: FigurePart): MapPick[] {
  const { figure, geometry } = part;
  const createPick = (
    { e, n, z, name }: SpatialPoint & { name: string },
    code: string | null,
  ): MapPick => {
    const key = `${figure.id} ${e} ${n}`;
    return {
      snap: 'point',
      key,
      name: name || figure.name,
      code,
      e,
      n,
      z,
      point: null,
      figures: [figure],
      pointIds: [],
    };
  };
  return [
    ...listUnstoredStations(part).map((station) => ({
      ...createPick(station, station.code),
      outputKey: station.outputKey ?? undefined,
    })),
    ...(geometry.insertions ?? [])
      .filter((insertion) => findVisibleLayer(figure, insertion))
      .map((insertion) => createPick(insertion, insertion.layer || null)),
  ];
}

/** The lines that can have a snap near the tap. The centre of an arc can lie outside its bounds. */
function listNearbyLines(part: FigurePart, { position, scale }: Tap): PickedLine[] {
  const { figure, geometry, lineIndices } = part;
  const searchBounds = createSquareBounds(position, PICK_RADIUS / scale);
  return listLineGroups(geometry)
    .filter((group) => group.kind !== 'sight' && findVisibleLayer(figure, group))
    .flatMap(({ items }) => items)
    .filter(
      ({ bounds, line }) =>
        intersectsBounds(bounds, searchBounds) || line.vertices.some(({ bulge }) => bulge),
    )
    .map(({ line, index }) => {
      const lineIndex = lineIndices?.[index] ?? null;
      const isImported = lineIndex !== null && figure.calculationType === null;
      const name = isImported
        ? getLineName({ name: '', layer: '', ...line }, lineIndex)
        : line.name || line.layer || figure.name;
      const alignment = line.kind === 'centreline' ? part.alignment : null;
      return {
        line,
        name,
        figure,
        lineIndex,
        segmentIndex: 0,
        alignment,
        stations: geometry.stations,
        lines: geometry.lines,
      };
    });
}

function listLinePicks(
  pickedLine: PickedLine,
  tap: Tap,
  nearbySegments: NearbySegment[],
): MapPick[] {
  const { position, scale } = tap;
  const { kind, vertices } = pickedLine.line;
  const picks: MapPick[] = [];
  const addPick = (snap: SnapKind, segmentIndex: number, point: Vertex): void => {
    if (computeDistance(point, position) * scale <= PICK_RADIUS)
      picks.push(createLinePick(snap, { ...pickedLine, segmentIndex }, point));
  };
  const segments = listSegments(pickedLine.line);
  const circle = findCircle(segments);
  if (circle) {
    addPick('centre', 0, { ...circle.centre, z: vertices[0].z });
    // A finger covers all of a small circle, and means its centre.
    if (circle.radius * scale < PICK_RADIUS && !tap.disabledSnaps.includes('centre')) return picks;
  }
  // The vertices of a centreline only approximate its transitions; its key points are stations.
  const hasTrueVertices = !circle && kind !== 'centreline' && kind !== 'reference';
  vertices.forEach((vertex, index) => {
    const isTerminal = kind === 'centreline' && index % (vertices.length - 1) === 0;
    if (hasTrueVertices || isTerminal) addPick('end', index, vertex);
  });
  segments.forEach((segment, segmentIndex) => {
    const { start, end, arc } = segment;
    if (hasTrueVertices && arc)
      addPick('centre', segmentIndex, { ...arc.centre, z: start.z === end.z ? start.z : null });
    const nearest = findNearestOnSegment(segment, position);
    const distance = computeDistance(nearest, position);
    if (distance * scale > PICK_RADIUS) return;
    addPick('nearest', segmentIndex, nearest);
    if (hasTrueVertices && computeDistance(start, end) * scale >= MIN_MIDDLE_LENGTH)
      addPick('middle', segmentIndex, locateOnSegment(segment, 0.5));
    if (kind !== 'reference')
      nearbySegments.push({ segment, line: { ...pickedLine, segmentIndex }, distance });
  });
  return picks;
}

function listIntersectionPicks(nearbySegments: NearbySegment[]): MapPick[] {
  const candidates = nearbySegments
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_CROSSED_SEGMENT_COUNT);
  return candidates.flatMap((first, index) =>
    candidates
      .slice(index + 1)
      .filter((second) => second.line.line !== first.line.line)
      .flatMap((second) =>
        intersectSegments(first.segment, second.segment).map((point) => ({
          ...createLinePick('intersection', first.line, point),
          crossedLine: second.line,
          figures: [first.line.figure, second.line.figure],
          pointIds: [first, second].flatMap(({ line }) => listSourcePointIds(line.line)),
        })),
      ),
  );
}

function computePenalty({ point, snap, line }: MapPick): number {
  if (point) return 0;
  // Of coincident lines, one in a dataset can be staked as it is. A reference line is only a copy.
  const linePenalty = line?.line.kind === 'reference' ? 0.5 : line?.figure.dataset ? -0.25 : 0;
  return SNAP_PENALTIES[snap] + linePenalty;
}

/**
 * What a tap means: nothing, the best snap among what is drawn, or several coincident project points.
 * A stale figure has no snaps.
 */
export function findPicks(
  points: readonly PlottedPoint[],
  parts: readonly FigurePart[],
  tap: Tap,
): MapPick[] {
  const { position, scale, disabledSnaps } = tap;
  const measureDistance = (point: PlanePoint): number => computeDistance(point, position) * scale;
  const currentParts = parts.filter(({ figure }) => !figure.isStale);
  const nearbySegments: NearbySegment[] = [];
  const linePicks = currentParts
    .flatMap((part) => listNearbyLines(part, tap))
    .flatMap((line) => listLinePicks(line, tap, nearbySegments));
  const candidates = [
    ...points.map(createPointPick),
    ...currentParts.flatMap(listStationPicks),
    ...linePicks,
    ...listIntersectionPicks(nearbySegments),
  ].filter((pick) => measureDistance(pick) <= PICK_RADIUS && !disabledSnaps.includes(pick.snap));
  if (candidates.length === 0) return [];

  const best = findMaximum(candidates, (pick) => -measureDistance(pick) - computePenalty(pick));
  if (!best.point) return [best];
  const tolerance = Math.min(COINCIDENCE.distance, COINCIDENCE.screenDistance / scale);
  return candidates.filter((pick) => pick.point && computeDistance(pick, best) <= tolerance);
}
