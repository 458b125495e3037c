import { assignNamePrefixes } from '@/calculators/core/assignNamePrefixes';
import {
  type CalculatorDefinition,
  type DraftTexts,
  type RowTexts,
} from '@/calculators/core/definition';
import { createDraft } from '@/calculators/core/draft';
import type { Fields } from '@/calculators/core/fields';
import { fillPoints } from '@/calculators/core/fillPoints';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import { isCodedLine } from '@/domain/fieldCodes/codedDrawing';
import { createCodedLineLink } from '@/domain/fieldCodes/codedLineLink';
import type { Curve } from '@/domain/geometry/arc';
import { areCoincident } from '@/domain/geometry/coincidence';
import { listSegments, locateOnSegment, type Segment } from '@/domain/geometry/segment';
import type { CodedLineLink, CopySource, Draft, SharedBoundary, SourceLine } from '@/model/draft';
import { type Polyline, type SpatialPoint } from '@/model/geometry';
import { createSnapshot } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { copyBoundary, isSharedLine } from '@/model/sharedValues';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import { getSnapName, listVertexPicks, type MapPick, type PickedLine } from './mapPick';

/** In degrees. Near a semicircle, a rounded radius fixes an arc poorly, so larger arcs are divided. */
const MAX_SWEEP = 120;

/** A position, and the arc from it to the next. */
export interface PathCorner {
  /** `sourceId` is the point id of a measured vertex of a coded line, even when that is deleted. */
  pick: SpatialPoint & Pick<MapPick, 'name' | 'point' | 'line'> & { sourceId?: string | null };
  curve?: Curve;
}

/** The positions that a selection gives a calculator. */
export interface PickPath {
  corners: PathCorner[];
  isClosed: boolean;
  sourceLine?: SourceLine;
  codedLine?: CodedLineLink;
  pickedLine?: PickedLine;
}

export function countArcParts({ arc }: Segment): number {
  return arc ? Math.ceil(Math.abs(arc.sweep) / MAX_SWEEP) : 1;
}

/** The whole of `line`, or only the side `sideIndex`. `picks` are its vertices. */
export function traceCorners(
  line: Polyline,
  name: string,
  picks: readonly PathCorner['pick'][],
  sideIndex?: number,
): PickPath {
  const segments = listSegments(line);
  const indices = (sideIndex === undefined ? [...segments.keys()] : [sideIndex]).filter(
    (index) => !areCoincident(segments[index].start, segments[index].end),
  );
  const corners = indices.flatMap((segmentIndex): PathCorner[] => {
    const segment = segments[segmentIndex];
    if (!segment.arc) return [{ pick: picks[segmentIndex] }];
    const partCount = countArcParts(segment);
    const curve = { radius: segment.arc.radius, sweep: segment.arc.sweep / partCount };
    return Array.from({ length: partCount }, (_, index) => {
      const position = locateOnSegment(segment, index / partCount);
      return {
        curve,
        pick:
          index === 0
            ? picks[segmentIndex]
            : { ...position, name: getSnapName('middle', name, segmentIndex), point: null },
      };
    });
  });
  const endPick = picks[((indices.at(-1) ?? 0) + 1) % picks.length];
  const isClosed = corners.length > 1 && areCoincident(corners[0].pick, endPick);
  return { corners: isClosed ? corners : [...corners, { pick: endPick }], isClosed };
}

export function traceCodedLine(link: CodedLineLink, points: PointList): PickPath {
  const { name, shape, vertexPointIds, segmentIndex } = link;
  const picks = shape.vertices.map(({ e, n, z = null }, index) => {
    const sourceId = vertexPointIds[index];
    const point = sourceId === null ? null : findPlottedPoint(points, sourceId);
    return { e, n, z, name: point?.name ?? getSnapName('end', name, index), point, sourceId };
  });
  return traceCorners(shape, name, picks, segmentIndex);
}

/** The whole of a picked line, or only its tapped side. */
export function listLineCorners(
  pickedLine: PickedLine,
  points: PointList,
  isWhole: boolean,
): PickPath {
  const { line, name, figure, lineIndex } = pickedLine;
  const segmentIndex = isWhole ? undefined : pickedLine.segmentIndex;
  if (isCodedLine(line)) {
    const codedLine = createCodedLineLink(line, segmentIndex);
    const codedPath = traceCodedLine(codedLine, points);
    // The links to its two points define a straight side.
    const isPointPair =
      !isWhole && codedPath.corners.every(({ pick, curve }) => pick.point && !curve);
    return isPointPair ? codedPath : { ...codedPath, codedLine };
  }
  const picks = listVertexPicks(pickedLine, points);
  const { dataset, calculationType } = figure;
  if (dataset?.kind !== 'linework' || lineIndex === null)
    return { ...traceCorners(line, name, picks, segmentIndex), pickedLine };
  // The stored corners of computed linework can be levelled, moved or deleted without changing it.
  const cornerPicks = calculationType
    ? picks.map((pick, index) => ({ ...pick, z: line.vertices[index].z ?? null, point: null }))
    : picks;
  return {
    ...traceCorners(line, name, cornerPicks, segmentIndex),
    sourceLine: {
      datasetId: dataset.id,
      name: dataset.name,
      revision: dataset.revision,
      lineIndex,
      ...(!isWhole && { segmentIndex }),
    },
  };
}

function listCopiedBoundaries(
  pickedLines: readonly (PickedLine | undefined)[],
  { lengthUnit }: EntryFormat,
): CopySource[] {
  const boundaries = new Map<string, SharedBoundary>();
  for (const pickedLine of pickedLines) {
    if (!pickedLine?.figure.calculationType || !isSharedLine(pickedLine.line)) continue;
    const { figure, line, lines = [line], stations } = pickedLine;
    const boundary = boundaries.get(figure.id) ?? copyBoundary({ lines, stations });
    if (boundary) boundaries.set(figure.id, boundary);
  }
  return Array.from(boundaries, ([calculationId, boundary]) => ({
    calculationId,
    boundary,
    texts: {},
    lengthUnit,
  }));
}

/** Only a table of corners with arcs can hold any revision of a line. */
export function canFollowLine(fields: Fields): boolean {
  return 'hasArcs' in fields && 'points' in fields;
}

/**
 * A new draft that holds `path`. Project points are linked, and other positions typed. Null when the
 * calculator cannot take that many points, or has no input for the path's arcs.
 */
export function createPickDraft(
  { fields }: CalculatorDefinition,
  { corners, isClosed, sourceLine, codedLine, pickedLine }: PickPath,
  format: EntryFormat,
  points: PointList,
  texts: DraftTexts = {},
): Draft | null {
  const hasArcs = corners.some(({ curve }) => curve);
  if (hasArcs && !fields.hasArcs) return null;
  const blankDraft = createDraft(fields, format, {
    ...texts,
    ...(isClosed && { isClosed }),
    ...(hasArcs && { hasArcs, basis: 'grid' }),
  });
  if (sourceLine && canFollowLine(fields)) blankDraft.sourceLine = sourceLine;
  if (codedLine && canFollowLine(fields)) blankDraft.codedLine = codedLine;
  const copySources = listCopiedBoundaries(
    [pickedLine, ...corners.map(({ pick }) => pick.line)],
    format,
  );
  if (copySources.length > 0) blankDraft.copySources = copySources;
  return fillPoints(
    fields,
    assignNamePrefixes(fields, blankDraft, (name) => Boolean(points.findByName(name))),
    corners.map(({ pick }) => (pick.point ? createSnapshot(pick.point) : pick)),
    corners.map(({ curve }): RowTexts =>
      curve
        ? {
            turn: curve.sweep > 0 ? 'right' : 'left',
            radius: formatTrimmed(curve.radius / METRES_PER_UNIT[format.lengthUnit], 4),
          }
        : {},
    ),
  );
}
