import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import type { Calculation } from '@/model/calculation';
import type { Dataset } from '@/model/dataset';
import type { Alignment } from '@/model/datasets/alignment';
import type { Linework } from '@/model/datasets/linework';
import { type Polyline, type SpatialPoint } from '@/model/geometry';
import {
  getKnownLevel,
  hasIndependentLevel,
  type OutputLink,
  type PlottedPoint,
  type SurveyPoint,
} from '@/model/point';
import {
  type DesignLink,
  type LineDesignLink,
  type LineLink,
  type RoadLink,
} from '@/model/stakedPeg';

import type { ProjectGrid } from '../geodesy/projectGrid';
import { findLine } from '../geometry/blocks';
import { areCoincident } from '../geometry/coincidence';
import { computeCentroid } from '../geometry/similarity';
import { getTemplatedRoad } from '../roads/roadSection';
import { locateOnLine, type StakeDesign } from './design';
import { hasGnssLevel } from './deviation';
import { createPolylineStakeLine } from './polylineStakeLine';
import type { RoadTarget } from './roadTarget';
import { createAlignmentStakeLine, type StakeLine } from './stakeLine';

/** A `DesignLink` with the current geometry of what it links. */
export interface StakeTarget {
  link: DesignLink;
  /** The name of the design; a peg on a line adds its chainage and offset. */
  name: string;
  design: StakeDesign;
  /** The design levels were measured by GNSS, so they need no vertical calibration. */
  hasGnssLevels?: boolean;
}

/** A `LineLink` with the current geometry of what it links. */
export interface LinkedLine extends Pick<StakeTarget, 'name' | 'hasGnssLevels'> {
  link: LineLink;
  geometry: Polyline | Alignment;
}

/** The calculation output that holds the design level of a peg whose `z` was levelled or typed. */
export function getDesignLevelOrigin(point: SurveyPoint): OutputLink | null {
  return hasIndependentLevel(point) && point.positionOrigin?.isDesign ? point.positionOrigin : null;
}

function findDesignLevel(point: PlottedPoint, calculation?: Calculation | null): number | null {
  const origin = getDesignLevelOrigin(point);
  if (!origin) return getKnownLevel(point);
  const output = calculation?.result?.report.points.find(({ key }) => key === origin.key);
  // The output of a peg that was detached without being retyped can have moved since.
  const isKept = origin.isDetached && point.source === 'computed';
  return output && (!isKept || areCoincident(point, output)) ? output.z : null;
}

/** `calculation` is the one that `getDesignLevelOrigin` names, if any. */
export function createPointTarget(
  point: PlottedPoint,
  calculation?: Calculation | null,
): StakeTarget {
  const z = findDesignLevel(point, calculation);
  return {
    link: { kind: 'point', pointId: point.id },
    name: point.name,
    design: { kind: 'point', point: { e: point.e, n: point.n, z } },
    hasGnssLevels: hasGnssLevel(point),
  };
}

export function createPointLine(start: PlottedPoint, end: PlottedPoint): LinkedLine {
  const vertices = [start, end].map((point) => ({
    e: point.e,
    n: point.n,
    z: getKnownLevel(point),
  }));
  return {
    link: { kind: 'points', fromPointId: start.id, toPointId: end.id },
    name: `${start.name}-${end.name}`,
    geometry: { vertices, isClosed: false },
    hasGnssLevels: hasGnssLevel(start) && hasGnssLevel(end),
  };
}

export function getLineName(
  { name, layer }: Pick<Linework['lines'][number], 'name' | 'layer'>,
  lineIndex: number,
): string {
  return name.trim() || t('{layer} line {number}', { layer, number: lineIndex + 1 }).trim();
}

/** Null when `dataset` has no such line. */
export function findDatasetLine(
  dataset: Dataset,
  link: Exclude<LineLink, { kind: 'points' }>,
): LinkedLine | null {
  if (link.kind === 'alignment') {
    return dataset.kind === 'alignment'
      ? { link, name: dataset.name, geometry: dataset.content }
      : null;
  }
  return dataset.kind === 'linework' ? findLineworkLine(dataset.content, link) : null;
}

export function findLineworkLine(
  linework: Linework,
  link: LineLink & { kind: 'linework' },
): LinkedLine | null {
  const line = findLine(linework, link.lineIndex);
  if (!line?.vertices.length) return null;
  const name = getLineName(line, link.lineIndex);
  const vertices = line.vertices.map((vertex) => ({ ...vertex, z: getKnownLevel(vertex) }));
  const index = link.segmentIndex;
  if (index === undefined) return { link, name, geometry: { vertices, isClosed: line.isClosed } };
  const ends = [
    vertices[index],
    vertices[line.isClosed ? (index + 1) % vertices.length : index + 1],
  ];
  if (!ends.every(Boolean)) return null;
  return { link, name: `${name} S${index + 1}`, geometry: { vertices: ends, isClosed: false } };
}

export function findVertexTarget(
  dataset: Dataset,
  link: DesignLink & { kind: 'vertex' },
): StakeTarget | null {
  const line = dataset.kind === 'linework' ? findLine(dataset.content, link.lineIndex) : null;
  const vertex = line?.vertices[link.vertexIndex];
  if (!line || !vertex) return null;
  return {
    link,
    name: `${getLineName(line, link.lineIndex)} V${link.vertexIndex + 1}`,
    design: { kind: 'point', point: { e: vertex.e, n: vertex.n, z: getKnownLevel(vertex) } },
  };
}

/** Null off the grid, and for an alignment, whose design already fixes its scale. */
export function computeLineFactor({ geometry }: LinkedLine, grid: ProjectGrid): number | null {
  if ('elements' in geometry) return null;
  const { vertices } = geometry;
  return grid.getCombinedFactor({ ...computeCentroid(vertices), z: vertices[0].z ?? null });
}

/** `scaleFactor` applies to a polyline. Null when the line has no length. */
export function createStakeLine({ geometry }: LinkedLine, scaleFactor: number): StakeLine | null {
  return 'elements' in geometry
    ? createAlignmentStakeLine(geometry)
    : createPolylineStakeLine(geometry, scaleFactor);
}

/** `groundFactor` is that of a `LineDesignLink`. */
export function createGroundStakeLine(
  linkedLine: LinkedLine,
  groundFactor: number,
  grid: ProjectGrid,
): StakeLine | null {
  return createStakeLine(linkedLine, groundFactor * (computeLineFactor(linkedLine, grid) ?? 1));
}

/** Where a station equation repeats `chainage`, the occurrence nearer to `distance` is meant. */
export function findStationDistance(
  line: StakeLine,
  { chainage, distance }: NonNullable<LineDesignLink['station']>,
): number | null {
  return (
    sortByKey(line.findDistances(chainage), (candidate) => Math.abs(candidate - distance))[0] ??
    null
  );
}

function createRoadTarget(
  { geometry }: LinkedLine,
  line: StakeLine,
  link: RoadLink,
  catchPoint: SpatialPoint | null,
): RoadTarget | null {
  const road = 'elements' in geometry ? getTemplatedRoad(geometry) : null;
  if (!road || link.catchPointId === null) return road && { road, link, catchPoint: null };
  if (!catchPoint || catchPoint.z === null) return null;
  const { station, offset } = locateOnLine(line, catchPoint);
  return { road, link, catchPoint: { distance: station.distance, offset, level: catchPoint.z } };
}

/**
 * Null when the line no longer has the chainage or the template of `link`. `catchPoint` is the point
 * that the link of an offset stake names.
 */
export function createLineTarget(
  linkedLine: LinkedLine,
  line: StakeLine,
  link: LineDesignLink,
  catchPoint: SpatialPoint | null = null,
): StakeTarget | null {
  const { station, offset, crossfall, edgeOffset, depth } = link;
  const distance = station && findStationDistance(line, station);
  if (station && distance === null) return null;
  const road = link.road && createRoadTarget(linkedLine, line, link.road, catchPoint);
  if (road === null) return null;
  const { name, hasGnssLevels } = linkedLine;
  const design = {
    kind: 'line',
    line,
    distance: distance ?? road?.catchPoint?.distance ?? null,
    offset,
    crossfall,
    edgeOffset,
    depth,
    road,
  } as const;
  return { link, name, hasGnssLevels, design };
}
