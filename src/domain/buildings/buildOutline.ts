import { msg, t } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { createFailure, createSuccess, type InputError, type Outcome } from '@/core/outcome';
import { computeRunningTotals } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { findCrossings } from '../area/crossings';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  ORIGIN,
} from '../geometry/plane';
import { type BuildingPlan, joinMarks } from './buildingPlan';

export interface OutlineWall {
  key: string;
  length: number;
  /** Degrees turned at the end of the wall; positive to the right. */
  deflection: number;
}

/** The start of each wall, then the end of the last. The first wall runs north from the origin. */
function traceWalls(walls: readonly OutlineWall[]): PlanePoint[] {
  const bearings = computeRunningTotals(walls.map(({ deflection }) => deflection));
  const path = [ORIGIN];
  walls.forEach(({ length }, index) =>
    path.push(computePolarPoint(path[index], bearings[index], length)),
  );
  return path;
}

export function computeOutlineMisclosure(walls: readonly OutlineWall[]): number {
  return computeDistance(ORIGIN, traceWalls(walls)[walls.length]);
}

/** An error at each turn, or failing that each length, whose change alone would close the outline. */
function listClosureCauses(walls: readonly OutlineWall[], tolerance: number): InputError[] {
  const path = traceWalls(walls);
  const turnErrors = walls.flatMap((wall, index) => {
    const trialWalls = walls.map((other) =>
      other === wall ? { ...wall, deflection: -wall.deflection } : other,
    );
    if (!isWithinLimit(computeOutlineMisclosure(trialWalls), tolerance)) return [];
    const message = msg('Turning the other way would close it');
    return { code: 'wrongTurn', path: ['walls', index, 'turn'], message };
  });
  if (turnErrors.length > 0) return turnErrors;
  return walls.flatMap((wall, index) => {
    const bearing = computeBearing(path[index], path[index + 1]);
    const { along, offset } = computeLineOffset(ORIGIN, bearing, path[walls.length]);
    if (!isWithinLimit(offset, tolerance) || wall.length - along <= tolerance) return [];
    const message = msg('{length} would close it', {
      length: { kind: 'length', value: wall.length - along },
    });
    return { code: 'wrongLength', path: ['walls', index, 'length'], message };
  });
}

/** The last wall ends on the first corner, so it absorbs a misclosure of up to `tolerance`. */
export function buildOutlinePlan(
  walls: readonly OutlineWall[],
  namePrefix: string,
  tolerance: number,
): Outcome<BuildingPlan> {
  const misclosure = computeOutlineMisclosure(walls);
  if (!isWithinLimit(misclosure, tolerance)) {
    const message = msg(
      'The outline does not close: the last wall ends {gap} from the first corner. Check the lengths and turns, and that no wall is missing.',
      { gap: { kind: 'length', value: misclosure } },
    );
    const error = { code: 'openOutline', path: ['walls'], message };
    return { ok: false, errors: [error, ...listClosureCauses(walls, tolerance)] };
  }
  const vertices = traceWalls(walls).slice(0, -1);
  const [crossing] = findCrossings(vertices);
  if (crossing) {
    const message = msg('This wall crosses wall {number}', { number: crossing[0] + 1 });
    return createFailure('crossingWalls', ['walls', crossing[1], 'length'], message);
  }
  const corners = vertices.map((vertex, index) => ({
    ...vertex,
    key: walls[index].key,
    name: `${namePrefix}${index + 1}`,
    code: 'CORNER',
  }));
  return createSuccess({
    marks: corners,
    corners,
    lines: corners.map((corner, index) => ({
      ...joinMarks(corner, corners[(index + 1) % corners.length]),
      key: corner.key,
    })),
    linework: { lines: [{ name: t('Outline'), layer: '', vertices, isClosed: true }] },
  });
}
