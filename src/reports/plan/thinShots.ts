import { type Job, scaleProgress } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { computeDistance } from '@/domain/geometry/plane';

import type { PlanPoint } from './planContents';

/** With a smaller share of its shots too close together, a sheet keeps all, and leaders serve them. */
const MIN_THINNED_SHARE = 0.5;
const MIN_THINNED_COUNT = 100;
const CELL_ROW_LENGTH = 2 ** 15;
const NEIGHBOUR_OFFSETS = [0, -1, 1].flatMap((row) =>
  [0, -1, 1].map((column) => row * CELL_ROW_LENGTH + column),
);

/** A spot level or a shot on a line, which shows nothing but its level. */
function isLevelShot({ style }: PlanPoint): boolean {
  return Boolean(style.isDetail && (style.isOnLine || style.symbol === 'plus'));
}

/** Where most level shots are nearer to another than `minSpacing` metres, keeps an even spread of them. */
export function* thinShots(
  points: readonly PlanPoint[],
  minSpacing: number,
): Job<{ keptPoints: readonly PlanPoint[]; omittedPoints: PlanPoint[] }> {
  const [keptPoints, omittedPoints]: PlanPoint[][] = [[], []];
  const shotsByCell = new Map<number, PlanPoint['point']>();
  const job = repeatInSlices(points.length, (index) => {
    const { point } = points[index];
    if (!isLevelShot(points[index])) return void keptPoints.push(points[index]);
    const { e, n } = points[0].point;
    const cellKey =
      Math.floor((point.n - n) / minSpacing) * CELL_ROW_LENGTH +
      Math.floor((point.e - e) / minSpacing);
    const hasNeighbour = NEIGHBOUR_OFFSETS.some((offset) => {
      const shot = shotsByCell.get(cellKey + offset);
      return shot && (offset === 0 || computeDistance(shot, point) < minSpacing);
    });
    if (!hasNeighbour) shotsByCell.set(cellKey, point);
    (hasNeighbour ? omittedPoints : keptPoints).push(points[index]);
  });
  yield* scaleProgress(job, 0, 0);
  const shotCount = omittedPoints.length + shotsByCell.size;
  return omittedPoints.length < Math.max(MIN_THINNED_SHARE * shotCount, MIN_THINNED_COUNT)
    ? { keptPoints: points, omittedPoints: [] }
    : { keptPoints, omittedPoints };
}
