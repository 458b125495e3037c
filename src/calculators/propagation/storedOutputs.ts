import type { SurveyPoint } from '@/model/point';
import type { OutputPoint, Report } from '@/model/report';

/** A stored point follows its output only for a change above this, in metres. */
const MIN_MOVEMENT = 1e-6;

/** The points that follow each calculation, by its id. */
export function groupPointsByOrigin(points: readonly SurveyPoint[]): Map<string, SurveyPoint[]> {
  const groups = new Map<string, SurveyPoint[]>();
  for (const point of points) {
    if (!point.positionOrigin && !point.levelOrigin) continue;
    for (const calculationId of new Set(listOriginIds(point))) {
      const group = groups.get(calculationId);
      if (group) group.push(point);
      else groups.set(calculationId, [point]);
    }
  }
  return groups;
}

export function listOriginIds({ positionOrigin, levelOrigin }: SurveyPoint): string[] {
  return [positionOrigin, levelOrigin].flatMap((origin) => origin?.calculationId ?? []);
}

/** A levelled elevation outranks a computed one, and an output without one keeps the point's. */
export function moveToOutput(point: SurveyPoint, { e, n, z }: OutputPoint): SurveyPoint {
  return { ...point, e, n, z: point.levelOrigin ? point.z : (z ?? point.z) };
}

function hasMoved(before: SurveyPoint, after: SurveyPoint): boolean {
  return (['e', 'n', 'z'] as const).some((axis) => {
    const [from, to] = [before[axis], after[axis]];
    return from === null || to === null ? from !== to : Math.abs(to - from) > MIN_MOVEMENT;
  });
}

/** Those of `points` that differ from their outputs in `report`, at their new positions. */
export function listMovedPoints(
  calculationId: string,
  report: Report,
  points: readonly SurveyPoint[],
): SurveyPoint[] {
  if (points.length === 0) return [];
  const positions = new Map(report.points.map((output) => [output.key, output]));
  const levels = new Map(report.levels.map((output) => [output.key, output]));
  return points.flatMap((point) => {
    const { positionOrigin, levelOrigin } = point;
    const position =
      positionOrigin?.calculationId === calculationId && positions.get(positionOrigin.key);
    const level = levelOrigin?.calculationId === calculationId && levels.get(levelOrigin.key);
    let movedPoint = position ? moveToOutput(point, position) : point;
    if (level) movedPoint = { ...movedPoint, z: level.z };
    return hasMoved(point, movedPoint) ? movedPoint : [];
  });
}
