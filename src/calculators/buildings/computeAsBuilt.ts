import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { findDominantLine, listNeighbourLines } from '@/domain/buildings/buildingAxis';
import { createNeighbourFinder, matchByProximity } from '@/domain/buildings/proximity';
import { computeBearing, computeDistance, computeLineOffset } from '@/domain/geometry/plane';
import { listSegments } from '@/domain/geometry/segment';
import type { PlanePoint } from '@/model/geometry';

import type { InputPoint } from '../core/fields';
import { readRowPoint } from '../core/outputNames';
import { warnByName } from '../core/reportParts';
import { type AsBuiltInput, DEFAULT_MATCH_RADIUS } from './asBuiltFields';

export interface AsBuiltMatch {
  design: InputPoint;
  measured: InputPoint;
  /** As built minus design: along the axis, to its right, and in all. */
  along: number;
  offset: number;
  distance: number;
}

interface AsBuiltAxis {
  name: string;
  start: PlanePoint;
  end: PlanePoint;
}

export interface AsBuiltResult {
  axis: AsBuiltAxis;
  matches: AsBuiltMatch[];
  missingPoints: InputPoint[];
  extraPoints: (InputPoint & { nearest: InputPoint })[];
}

const AXIS_FIELD_KEYS = { rows: 'axes', building: 'building', points: 'axisEnd' };

function listAxisCandidates(
  { building, axisStart, axisEnd }: AsBuiltInput,
  designPoints: InputPoint[],
): AsBuiltAxis[] {
  if (building) {
    return building.content.lines.flatMap((line) =>
      listSegments(line).flatMap(({ start, end, arc }) => (arc ? [] : { name: '', start, end })),
    );
  }
  const lines =
    axisStart && axisEnd ? [{ start: axisStart, end: axisEnd }] : listNeighbourLines(designPoints);
  return lines.map(({ start, end }) => ({
    name: start.name && end.name && `${start.name}-${end.name}`,
    start,
    end,
  }));
}

export function* computeAsBuilt(input: AsBuiltInput): Job<Outcome<AsBuiltResult>> {
  const designPoints = input.designPoints ?? (input.designRows ?? []).map(readRowPoint);
  const designIds = new Set(designPoints.flatMap(({ pointId }) => pointId ?? []));
  // A design point among the as-built points would match itself exactly.
  const measuredPoints = (
    input.measuredPoints ?? (input.measuredRows ?? []).map(readRowPoint)
  ).filter(({ pointId }) => pointId === null || !designIds.has(pointId));
  const axis = findDominantLine(listAxisCandidates(input, designPoints));
  if (!axis) {
    const message = msg('This gives no direction. Take the axes from two different points.');
    return createFailure('noAxis', [AXIS_FIELD_KEYS[input.axes]], message);
  }
  const bearing = computeBearing(axis.start, axis.end);
  const radius = input.matchRadius ?? DEFAULT_MATCH_RADIUS;
  const partners = yield* scaleProgress(
    matchByProximity(designPoints, measuredPoints, radius),
    0,
    0.7,
  );
  const matches = designPoints.flatMap((design, index) => {
    const measured = partners[index];
    if (!measured) return [];
    return {
      design,
      measured,
      ...computeLineOffset(design, bearing, measured),
      distance: computeDistance(design, measured),
    };
  });
  if (matches.length === 0) {
    const message = msg('No as-built point is within {radius} of a design point', {
      radius: { kind: 'length', value: radius },
    });
    return createFailure(
      'noMatch',
      [input.measuredPoints ? 'measuredPoints' : 'measuredRows'],
      message,
    );
  }
  const matchedPoints = new Set(partners);
  const findDesignPoints = createNeighbourFinder(designPoints);
  const missingPoints = designPoints.filter((_, index) => !partners[index]);
  const extraJob = mapInSlices(
    measuredPoints.filter((point) => !matchedPoints.has(point)),
    (point) => ({ ...point, nearest: designPoints[findDesignPoints(point, 1)[0]] }),
  );
  const extraPoints = yield* scaleProgress(extraJob, 0.7, 1);
  return createSuccess({ axis, matches, missingPoints, extraPoints }, [
    ...warnByName(
      'missingAsBuilt',
      msg('Missing, with no as-built point'),
      missingPoints.map(({ name }) => name),
    ),
    ...warnByName(
      'extraAsBuilt',
      msg('Extra, with no design point'),
      extraPoints.map(({ name }) => name),
    ),
  ]);
}
