import { createPoint, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName, getNameKey } from '@/model/pointNames';
import type { OutputLevel, OutputPoint } from '@/model/report';

import { moveToOutput } from './storedOutputs';

export type ClashPolicy = 'rename' | 'replace' | 'skip';

export interface StoreRequest {
  projectId: string;
  calculationId: string;
  points: PointList;
  /** The points that the calculation reads. Such a point can be replaced, but does not follow it. */
  inputPointIds: ReadonlySet<string>;
  time: number;
}

export interface StorePlan {
  points: SurveyPoint[];
  /** Output names that belong to points from another source. */
  clashingNames: string[];
}

/** An output that was stored before updates its point, whatever that is called now. */
export function planStoredPoints(
  outputs: readonly OutputPoint[],
  policy: ClashPolicy,
  request: StoreRequest,
): StorePlan {
  const { projectId, calculationId, points, inputPointIds, time } = request;
  const storedByKey = new Map<string, SurveyPoint>();
  for (const point of points.all) {
    if (point.positionOrigin?.calculationId === calculationId)
      storedByKey.set(point.positionOrigin.key, point);
  }
  const plan: StorePlan = { points: [], clashingNames: [] };
  const plannedNames = new Set(
    outputs.flatMap(({ key }) => storedByKey.get(key) ?? []).map(({ name }) => getNameKey(name)),
  );
  const isTaken = (name: string): boolean =>
    plannedNames.has(getNameKey(name)) || points.findByName(name) !== undefined;

  for (const output of outputs) {
    const { key, isDesign } = output;
    const positionOrigin = { calculationId, key, ...(isDesign && { isDesign }) };
    const stored = storedByKey.get(output.key);
    const clashing =
      !stored && !plannedNames.has(getNameKey(output.name)) && points.findByName(output.name);
    if (clashing) plan.clashingNames.push(output.name);
    if (clashing && policy === 'skip') continue;
    const replaced = stored ?? (policy === 'replace' && clashing);
    const point: SurveyPoint = replaced
      ? {
          ...moveToOutput(replaced, output),
          code: output.code ?? replaced.code,
          source: 'computed',
          observation: null,
          positionOrigin: inputPointIds.has(replaced.id) ? null : positionOrigin,
        }
      : createPoint({
          ...output,
          name: findSuffixedName(output.name, isTaken),
          projectId,
          source: 'computed',
          positionOrigin,
          createdAt: time,
        });
    plannedNames.add(getNameKey(point.name));
    plan.points.push(point);
  }
  return plan;
}

/** The project points named by `levels`, with their new elevations. The last level of a name wins. */
export function planStoredLevels(
  levels: readonly OutputLevel[],
  { calculationId, points, inputPointIds }: StoreRequest,
): SurveyPoint[] {
  const levelledPoints = new Map<string, SurveyPoint>();
  for (const { key, name, z } of levels) {
    const point = points.findByName(name);
    // A benchmark that the run starts or closes on keeps its published level.
    if (!point || inputPointIds.has(point.id)) continue;
    levelledPoints.set(point.id, { ...point, z, levelOrigin: { calculationId, key } });
  }
  return [...levelledPoints.values()];
}
